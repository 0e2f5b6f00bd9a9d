import { charterRoutes, profileRoutes } from "@ems/protocol";
import { expect, test } from "vitest";

import { ROWS_PER_STRETCH } from "../../src/database/stretches.ts";
import { ownServer } from "../fixtures.ts";
import { outcomeOf, publish } from "../support/index.ts";
import { ask, publicChannel } from "./helpers.ts";

const CROWD = 2 * ROWS_PER_STRETCH;

/** The crowd's ids sort before anyone else's. They have no devices, and so wait for nothing. */
async function largeChannel() {
    const server = await ownServer();
    const made = await publicChannel(server.url, 1, { history: "new-posts" });
    await server.query(
        `with recursive n (i) as (select 1 union all select i + 1 from n where i < ${CROWD})
        insert into members ("conversationId", "userId", standing, since, revision, "joinedSeq", "readSeq",
            "memberKey", "accountKey", "cardHash", card, "searchText")
        select "conversationId", '!' || i, 'member', 0, 10 + i, 0, 0, '!' || i, "accountKey", '', card, 'crowd'
        from n, members where revision = 1`,
    );
    await server.query(`update conversations set revision = ${CROWD + 10}`);
    const count = async (table) =>
        (await server.query(`select 1 from ${table}`)).length;
    return { ...made, count, server };
}

test("a subscriber behind a crowd is found by their present name, and holds a post back until they have it", async () => {
    const { channel, count, owner, server, subscribers } = await largeChannel();
    const [last] = subscribers;
    await server.query(
        `update members set revision = ${CROWD + 11} where "userId" = '${last.userId}'`,
    );
    const search = async (query) =>
        (
            await owner.call(charterRoutes.members, {
                conversationId: channel.id,
                query,
                standing: "member",
            })
        ).members.map(({ profile }) => profile.id);
    for (const displayName of ["Zoë", "Yusuf"]) {
        await last.call(profileRoutes.changeProfile, { displayName });
        expect(await search(displayName)).toEqual([last.userId]);
    }
    expect(await search("zoe")).toEqual([]);

    await publish(channel, owner);
    const cursors = [{ channelId: channel.id, seq: 1 }];
    for (const member of [owner, last]) {
        await server.sweep();
        expect(await count("records")).toBe(1);
        await ask(member, { cursors, type: "channel.ack" });
    }
    await server.sweep();
    expect(await count("records")).toBe(0);
});

test("a large channel is refused as soon as it is deleted, and is cleared in the background, across a restart", async () => {
    const { channel, count, owner, server } = await largeChannel();
    const conversationId = channel.id;
    for (const body of ["one", "two"]) await publish(channel, owner, { body });
    await owner.call(charterRoutes.delete, { conversationId });
    expect(
        await outcomeOf(owner.call(charterRoutes.deeds, { conversationId })),
    ).toBe("not_found");

    await server.restart();
    await expect.poll(() => count("charters"), { timeout: 30_000 }).toBe(0);
    expect([await count("members"), await count("records")]).toEqual([0, 0]);
    expect(server.logs()).not.toContain("not yet cleared");
});
