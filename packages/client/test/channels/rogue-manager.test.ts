import { randomKey, toBase64 } from "@ems/crypto";
import { signEntry } from "@ems/protocol";
import { expect, it } from "vitest";

import { textsOf } from "../support/index.ts";
import { copyOfDatabase, crypto, secretsOf } from "./insider.ts";
import {
    appoint,
    channelsOf,
    channelWith,
    expectTexts,
    post,
} from "./support.ts";

const junkSeal = () => toBase64(crypto.randomBytes(93));

const JUNK = {
    epoch: () => ({ openLinks: {}, previous: junkSeal() }),
    reseed: ({ admins }) => ({
        openLinks: [],
        seeds: Object.fromEntries(
            Object.keys(admins).map((key) => [key, junkSeal()]),
        ),
    }),
};

it.each(Object.keys(JUNK))(
    "removing a manager repairs the channel after their %s with keys that nobody can open",
    async (type) => {
        const { ann, bob, cat, dan, id, relay, world } = await channelWith([
            "bob",
            "cat",
            "dan",
        ]);
        const { server } = world;
        await appoint(ann, id, bob, ["manage"]);
        await post(ann, id, "before");
        await expectTexts(cat, id, ["before"]);
        await expect
            .poll(() =>
                server.query("SELECT 1 FROM members WHERE leaf IS NOT NULL"),
            )
            .toHaveLength(4);

        let authorization;
        relay.refuse = (request) => {
            if (request.path.endsWith("/members"))
                ({ authorization } = request);
        };
        await channelsOf(bob).subscribers.list(id, { standing: "member" });
        const { charter } = copyOfDatabase(server, id);
        const { signing } = secretsOf(bob, charter);
        await bob.client.close();
        const [seats] = server.query(
            "SELECT hash, length FROM seatEntries ORDER BY length DESC",
        );
        const commitment = toBase64(randomKey(crypto));
        const change = { ...JUNK[type](charter), commitment, seats, type };
        const { ok } = await fetch(`${server.url}/channels/${id}/rekey`, {
            body: JSON.stringify({
                entry: toBase64(
                    signEntry(crypto, signing, charter, change, Date.now()),
                ),
                wraps: "",
            }),
            headers: { authorization, "content-type": "application/json" },
            method: "POST",
        });
        expect(ok).toBe(true);
        // A seat to vacate is one more job that needs the keys.
        await channelsOf(dan).leave(id);

        await channelsOf(ann).refresh(id);
        await channelsOf(ann).subscribers.remove(id, bob.id);
        await post(ann, id, "after");
        await expect.poll(() => textsOf(cat, id)).toEqual(["before", "after"]);
        for (const { code } of ann.errors.splice(0))
            expect(code).toBe("untrusted_reply");
    },
);
