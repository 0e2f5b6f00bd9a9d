import { fromBase64, toBase64, unlessRefused } from "@ems/crypto";
import { describe, expect, it } from "vitest";

import { RIGHTS } from "../../src/index.ts";
import { signUp } from "../support/index.ts";
import {
    copyOfDatabase,
    keysWithin,
    linkOf,
    readWith,
    secretsOf,
} from "./insider.ts";
import { startRelayProxy } from "./relay-proxy.ts";
import {
    appoint,
    channelsOf,
    channelWith,
    expectTexts,
    OPEN,
    pillsOf,
    post,
    refusal,
} from "./support.ts";

describe("the server's whole database", () => {
    it.each([
        ["subscriber", []],
        ["manager", RIGHTS],
    ])(
        "does not open later posts for the relay, or for a removed %s",
        async (_, rights) => {
            const { ann, bob, cat, id, link, world } = await channelWith([
                "bob",
                "cat",
            ]);
            const { server } = world;
            await appoint(ann, id, bob, rights);
            await post(ann, id, "marker before");
            await expect
                .poll(() =>
                    server.query(
                        "SELECT 1 FROM members WHERE leaf IS NOT NULL",
                    ),
                )
                .toHaveLength(3);
            const before = copyOfDatabase(server, id);
            await channelsOf(ann).subscribers.remove(id, bob.id);
            const after = await post(ann, id, "marker after");
            await expectTexts(cat, id, ["marker before", "marker after"]);
            await channelsOf(cat).posts.react(id, after, "🦀");
            await cat.messenger.sendsSettled();

            const now = copyOfDatabase(server, id);
            const keysOf = (person) =>
                keysWithin(
                    [before, now],
                    [
                        secretsOf(person, now.charter).sealing,
                        linkOf(link).sealing,
                    ],
                );
            expect(readWith(now, keysOf(bob))).toEqual(["marker before"]);
            expect(readWith(now, keysOf(cat))).toEqual([
                "marker before",
                "marker after",
            ]);

            const held = Buffer.concat([
                await server.storedBytes(),
                Buffer.from(server.logs()),
                ...ann.frames,
                ...cat.frames,
            ]);
            const keys = keysOf(ann).flatMap((key) => [
                Buffer.from(key),
                toBase64(key),
            ]);
            for (const secret of [
                "marker",
                "🦀",
                link.split(/[/?]/)[4],
                ...keys,
            ]) {
                expect(held.includes(secret)).toBe(false);
            }
            const onDevice = await cat.storedBytes();
            for (const secret of ["marker", "Harbour", "🦀", ...keys]) {
                expect(onDevice.includes(secret)).toBe(false);
            }
        },
    );
});

describe.each(["public", "private"])(
    "a subscriber of a %s channel",
    (visibility) => {
        it("receives nothing that identifies anyone else", async () => {
            const { ann, id, link, world } = await channelWith([], {
                visibility,
            });
            const own = await startRelayProxy(world.server.url);
            const bob = await world.track(signUp(own.url, "bob"));
            const others = await Promise.all(
                ["catherine", "daniella"].map((handle) => world.person(handle)),
            );
            const [cat, dan] = others;
            const url =
                visibility === "private"
                    ? (
                          await channelsOf(ann).invites.create(id, {
                              ...OPEN,
                              name: "For Catherine",
                          })
                      ).url
                    : link;
            await channelsOf(bob).join(link);
            const postId = await post(ann, id, "news");
            await expectTexts(bob, id, ["news"]);
            channelsOf(bob).watch(id).show([postId]);
            for (const person of others) {
                await channelsOf(person).join(url);
                channelsOf(person).watch(id).show([postId]);
                await channelsOf(person).posts.react(id, postId, "👍");
            }
            await expect.poll(() => pillsOf(bob, id, postId)).toEqual(["👍2"]);
            await channelsOf(ann).subscribers.remove(id, cat.id, { ban: true });
            await channelsOf(dan).leave(id);
            await post(ann, id, "more");
            await expectTexts(bob, id, ["news", "more"]);
            await channelsOf(bob).preview(id);
            expect(
                await refusal(
                    channelsOf(bob).subscribers.list(id, {
                        standing: "member",
                    }),
                ),
            ).toBe("forbidden");

            const answers = JSON.stringify(own.answers);
            const decoded = answers
                .match(/[\w-]{40,}/g)
                .flatMap((text) => unlessRefused(() => fromBase64(text)) ?? []);
            const received = Buffer.concat([
                Buffer.from(answers),
                ...decoded,
                ...bob.frames,
            ]);
            const { charter } = copyOfDatabase(world.server, id);
            const traces = [...others, ann].flatMap((person) => {
                const { account, sealing, signing } = secretsOf(
                    person,
                    charter,
                );
                // An admin's member key is in the charter, and says nothing of who they are.
                const pairs =
                    person === ann ? [account] : [account, sealing, signing];
                return [
                    person.id,
                    ...pairs.flatMap(({ publicKey }) => [
                        Buffer.from(publicKey),
                        toBase64(publicKey),
                    ]),
                ];
            });
            expect(received.includes(charter.owner)).toBe(true);
            for (const trace of [...traces, "atherine", "aniella"])
                expect(received.includes(trace)).toBe(false);
        });
    },
);
