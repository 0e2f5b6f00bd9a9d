import type { ClientEvent, GroupMessage } from "@ems/protocol";

import { randomKey } from "@ems/crypto";
import { decodeFrame, formatInvite, HOUR_MS } from "@ems/protocol";
import { seedMembers, testCrypto } from "@ems/server/testing";
import { expect, test } from "vitest";

import type { Person } from "../support/people.ts";

import { expectTexts } from "../support/chatting.ts";
import { reachStage, signIn, textsOf, whenReady } from "../support/people.ts";
import { groupOf, openLink, PROFILE, say, startGroup } from "./support.ts";

type Server = Awaited<ReturnType<typeof startGroup>>["world"]["server"];

/** The id of the chain that each of this device's messages was sealed with. */
const chainsUsedBy = (person: Person): number[] =>
    sentBy(person, "group.send").flatMap(({ messages }) =>
        messages.map(({ ciphertext }) =>
            Buffer.from(ciphertext).readUInt32BE(64),
        ),
    );

const keysSentTo = (person: Person): string[] =>
    sentBy(person, "group.keys").flatMap(({ copies }) =>
        copies.map(({ deviceId }) => deviceId),
    );

function reinstate(server: Server, id: string, userId: string): void {
    server.query(
        "update conversations set revision = revision + 1, memberCount = memberCount + 1 where id = ?",
        id,
    );
    server.query(
        "update members set standing = 'member', revision = (select revision from conversations) where userId = ?",
        userId,
    );
}

function sentBy<Type extends ClientEvent["type"]>(person: Person, type: Type) {
    const events = person.frames.flatMap((frame) =>
        decodeFrame(frame),
    ) as ClientEvent[];
    return events.filter(
        (event): event is Extract<ClientEvent, { type: Type }> =>
            event.type === type,
    );
}

test("a removed member cannot read what follows, even if the relay puts them back", async () => {
    const { ann, bob, cat, id, world } = await startGroup();
    await say(bob, id, "before", [ann, cat]);
    cat.setOnline(false);
    await ann.messenger.groups.members.remove(id, cat.id);
    reinstate(world.server, id, cat.id);
    await say(bob, id, "after", [ann]);

    cat.setOnline(true);
    await expectTexts(cat, id, ["before", "[undecryptable]"]);
    await cat.messenger.sendsSettled();
    await cat.messenger.chats.sendText(id, "let me in");
    await cat.messenger.sendsSettled();
    await say(ann, id, "later", [bob]);
    await say(bob, id, "last", [ann]);
    await expectTexts(cat, id, [
        "before",
        "[undecryptable]",
        "let me in",
        "[undecryptable]",
        "[undecryptable]",
    ]);
    expect(await textsOf(bob, id)).toEqual([
        "before",
        "after",
        "later",
        "last",
    ]);
    expect(
        (await bob.messenger.groups.members.list(id, { standing: "member" }))
            .members,
    ).toHaveLength(2);
});

test("a newcomer cannot read what came before, even if the relay hands it over", async () => {
    const { ann, bob, cat, id, world } = await startGroup();
    const dan = await world.person("dan");
    cat.setOnline(false);
    dan.setOnline(false);
    await say(ann, id, "before", [bob]);
    await ann.messenger.groups.members.add(id, [dan.id]);
    world.server.query("update members set joinedSeq = 0");
    await say(ann, id, "after", [bob]);

    dan.setOnline(true);
    await expectTexts(dan, id, ["[undecryptable]", "after"]);
    await dan.messenger.sendsSettled();
    await say(dan, id, "hello", [ann]);
    await ann.messenger.sendsSettled();
    await say(ann, id, "welcome", [dan]);
    expect(await textsOf(dan, id)).toEqual([
        "[undecryptable]",
        "after",
        "hello",
        "welcome",
    ]);
    expect(new Set(chainsUsedBy(ann)).size).toBe(1);
});

test.each(["leaves", "removes a device", "deletes their account"])(
    "the chain is replaced after a member %s",
    async (event) => {
        const { ann, bob, cat, id, world } = await startGroup();
        const laptop = await world.addDevice(cat);
        await say(ann, id, "before", [bob, laptop]);
        if (event === "leaves") await cat.messenger.groups.leave(id);
        else if (event === "deletes their account")
            await cat.messenger.deletion.deleteAccount();
        else {
            const [last] = world.server.query<{ id: string }>(
                "select id from devices order by createdAt desc",
            );
            await cat.messenger.devices.remove(last?.id ?? "");
        }
        await say(ann, id, "after", [bob]);
        const chains = chainsUsedBy(ann);
        expect(chains.at(-1)).not.toBe(chains[0]);
    },
);

test("a member whom the relay invents gets no key and is not listed", async () => {
    const { ann, bob, id, world } = await startGroup();
    const { dataDir, url: server } = world.server;
    const link = await openLink(ann, id);
    const [genuine] = seedMembers(dataDir, link, 1);
    const [invented] = seedMembers(
        dataDir,
        formatInvite({
            conversationId: id,
            secret: randomKey(testCrypto),
            server,
        }),
        1,
    );
    const [invite] = await ann.messenger.groups.invites.list(id);
    await ann.messenger.groups.invites.revoke(id, invite?.key ?? "");
    await bob.messenger.groups.refresh(id);
    // Someone who still has the link helps the relay, after it was revoked.
    const [backdated] = seedMembers(dataDir, link, 1);

    await say(bob, id, "members only", [ann]);
    const listed = (
        await bob.messenger.groups.members.list(id, { standing: "member" })
    ).members.map(({ profile }) => profile.id);
    expect(keysSentTo(bob)).toContain(genuine?.deviceId);
    expect(listed).toContain(genuine?.userId);
    for (const intruder of [invented, backdated]) {
        expect(keysSentTo(bob)).not.toContain(intruder?.deviceId);
        expect(listed).not.toContain(intruder?.userId);
    }
});

test("nor can the relay let someone in by an expired link, once a manager has been online", async () => {
    const { ann, bob, id, world } = await startGroup();
    const { url } = await ann.messenger.groups.invites.create(id, {
        approval: false,
        expiresAt: Date.now() + HOUR_MS,
        maxUses: null,
        name: "For an hour",
    });
    const [genuine] = seedMembers(world.server.dataDir, url, 1);
    ann.setOnline(false);
    ann.clockOffsetMs = HOUR_MS;
    ann.setOnline(true);
    await expect
        .poll(() => world.server.query('select "revokedAt" from links'))
        .toEqual([{ revokedAt: expect.any(Number) }]);
    await bob.messenger.groups.refresh(id);
    const [late] = seedMembers(world.server.dataDir, url, 1);

    await say(bob, id, "members only", [ann]);

    expect(keysSentTo(bob)).toContain(genuine?.deviceId);
    expect(keysSentTo(bob)).not.toContain(late?.deviceId);
});

test("the relay cannot put one member's message under another's name", async () => {
    const { ann, bob, cat, id, world } = await startGroup();
    cat.setOnline(false);
    await say(ann, id, "from Ann", [bob]);
    await say(bob, id, "from Bob", [ann]);
    const [{ admission, from, fromDevice }] = world.server.query<GroupMessage>(
        "select * from groupMessages where seq = 1",
    ) as [GroupMessage];
    world.server.query(
        'update groupMessages set admission = ?, "from" = ?, fromDevice = ? where seq = 2',
        admission,
        from,
        fromDevice,
    );
    cat.setOnline(true);
    await groupOf(cat, id);
    await expectTexts(cat, id, ["from Ann", "[undecryptable]"]);
});

test("a removal also voids the admission of an earlier stay", async () => {
    const { ann, bob, cat, id, world } = await startGroup();
    const [first] = world.server.query<{ admission: Uint8Array }>(
        "select admission from members where userId = ?",
        cat.id,
    );
    await cat.messenger.groups.leave(id);
    await ann.messenger.groups.members.add(id, [cat.id]);
    await ann.messenger.groups.members.remove(id, cat.id);
    world.server.query(
        "update members set admission = ? where userId = ?",
        first?.admission,
        cat.id,
    );
    reinstate(world.server, id, cat.id);
    await bob.messenger.groups.refresh(id);
    await say(bob, id, "after", [ann]);
    expect(keysSentTo(bob)).toHaveLength(1);
});

test("whoever starts fresh on an admin's account does not moderate", async () => {
    const { ann, bob, world } = await startGroup();
    const id = await ann.messenger.groups.create({
        ...PROFILE,
        handle: "hikers",
        visibility: "public",
    });
    await bob.messenger.groups.join(id);
    const device = await world.device();
    await signIn(device, "ann");
    await reachStage(device, "needs-key");
    await device.messenger.account.startFresh();
    const taker = await whenReady(device, "ann");
    await groupOf(taker, id, ({ standing }) => standing === "member");
    const mine = await say(bob, id, "mine", [taker]);
    expect((await groupOf(taker, id)).moderates).toBe(false);
    await expect(
        taker.messenger.chats.deleteForEveryone(id, mine),
    ).rejects.toMatchObject({ code: "forbidden" });
    const { members } = await bob.messenger.groups.members.list(id, {
        standing: "member",
    });
    expect(members.flatMap(({ rights }) => rights)).toEqual([]);
});

test("only a member's own leaving clears the group from their devices", async () => {
    const { ann, bob, cat, id, world } = await startGroup();
    const laptop = await world.addDevice(cat);
    await groupOf(laptop, id);
    await say(ann, id, "kept", [bob, laptop]);

    world.server.query(
        "UPDATE members SET standing = 'left' WHERE userId = ? RETURNING 1",
        bob.id,
    );
    await bob.messenger.groups.refresh(id);
    expect(await textsOf(bob, id)).toEqual(["kept"]);

    await cat.messenger.groups.leave(id);
    await expect.poll(() => textsOf(laptop, id)).toEqual([]);
});
