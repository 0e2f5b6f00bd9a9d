import { describe, expect, test } from "vitest";

import { HOUR_MS } from "../../src/index.ts";
import { filesUnder, newFile } from "../media/support.ts";
import { deliver, expectTexts } from "../support/chatting.ts";
import { textsOf } from "../support/index.ts";
import { readWithKey, traceSecret } from "../support/traces.ts";
import { createWorld } from "../support/world.ts";

const SECRET = "the door code is 4821, under the mat";

const isGone = (person, chatId, id) =>
    expect
        .poll(
            async () =>
                (await person.messenger.timeline.find(chatId, id))?.content
                    .kind,
        )
        .not.toBe("text");

/** What Bob does to end Ann's messages on his side. */
const ENDINGS = {
    async burned(bob, chatId, ids) {
        await bob.messenger.chats.reveal(chatId, ids);
        bob.clockOffsetMs = 2 * HOUR_MS;
    },
    async "deleted for everyone"(bob, chatId, ids) {
        for (const id of ids)
            await bob.messenger.chats.deleteForEveryone(chatId, id);
    },
    async "deleted for me"(bob, chatId, ids) {
        for (const id of ids) await bob.messenger.chats.deleteForMe(chatId, id);
    },
};

async function watchedPair() {
    const world = await createWorld();
    const trace = traceSecret(SECRET);
    const [ann, bob] = await Promise.all([
        world.person("ann", trace.watched),
        world.person("bob", trace.watched),
    ]);
    await ann.messenger.chats.open(bob.id);
    return { ann, bob, server: world.server, trace };
}

describe.each(Object.entries(ENDINGS))(
    "a message that is %s",
    (ending, end) => {
        test("leaves no trace on either device or the server", async () => {
            const { ann, bob, server, trace } = await watchedPair();
            // Enough rows, of uneven sizes and rewritten by receipts, for SQLite to move them between pages.
            const ids = [];
            for (let count = 0; count < 24; count++) {
                const filler = "x".repeat(
                    (count * count * 37) % (count % 8 ? 700 : 7000),
                );
                ids.push(
                    await ann.messenger.chats.sendText(
                        bob.id,
                        SECRET + filler,
                        { burnAfterSec: 3600 },
                    ),
                );
                await ann.messenger.chats.sendText(bob.id, `kept ${filler}`);
            }
            await deliver(ann, bob, "last");
            await bob.messenger.timeline.markRead(ann.id);
            for (const id of ids)
                await bob.messenger.chats.react(ann.id, id, "👍");
            await deliver(bob, ann, "got it", { replyTo: ids[0] });
            await bob.messenger.timeline.saveDraft(ann.id, {
                replyTo: ids[0],
                text: "and",
            });
            for (const device of [ann, bob]) {
                expect(trace.isIn(await device.storedBytes())).toBe(true);
                expect((await readWithKey(device)).includes(SECRET)).toBe(true);
            }

            await end(bob, ann.id, ids);
            if (ending === "deleted for me") await end(ann, bob.id, ids);
            ann.clockOffsetMs = bob.clockOffsetMs;
            for (const [device, chatId] of [
                [ann, bob.id],
                [bob, ann.id],
            ]) {
                for (const id of ids) await isGone(device, chatId, id);
                await expect
                    .poll(async () => trace.isIn(await device.storedBytes()))
                    .toBe(false);
                expect((await readWithKey(device)).includes(SECRET)).toBe(
                    false,
                );
            }
            await expect
                .poll(() => server.query("SELECT id FROM mailbox"))
                .toEqual([]);
            expect((await server.storedBytes()).includes(SECRET)).toBe(false);
            expect(server.logs()).not.toContain(SECRET);
        });

        test("takes its file with it", async () => {
            const { ann, bob, server } = await watchedPair();
            const attachment = await ann.messenger.media.attach(
                bob.id,
                newFile(Buffer.from(SECRET)),
            );
            const id = await ann.messenger.chats.send(
                bob.id,
                { attachment, kind: "attachment", text: "" },
                { burnAfterSec: 3600 },
            );
            await expect
                .poll(() => bob.messenger.media.isStored(attachment))
                .toBe(true);
            const mediaOf = async ({ folder }) =>
                (await filesUnder(folder)).filter(
                    (path) => !/secrets|preferences|messages\.db/.test(path),
                );
            await bob.messenger.media.open(attachment).uri;
            expect(await mediaOf(bob)).toHaveLength(2);

            await end(bob, ann.id, [id]);
            if (ending === "deleted for me") await end(ann, bob.id, [id]);
            ann.clockOffsetMs = bob.clockOffsetMs;
            for (const device of [ann, bob]) {
                await expect.poll(() => mediaOf(device)).toEqual([]);
                expect(
                    (await readWithKey(device)).includes(attachment.key),
                ).toBe(false);
            }
            await expect
                .poll(() => filesUnder(server.dataDir, "media"))
                .toEqual([]);
        });

        test("does not come back when its sender repeats it", async () => {
            const { ann, bob, trace } = await watchedPair();
            await deliver(ann, bob, "hello");
            await ann.messenger.sendsSettled();
            // The relay's answer is lost, so the message stays queued and goes again after a reconnect.
            ann.onIncoming = () => [];
            const id = await deliver(ann, bob, SECRET, { burnAfterSec: 3600 });
            bob.setOnline(false);
            await end(bob, ann.id, [id]);
            await isGone(bob, ann.id, id);

            ann.setOnline(false);
            ann.onIncoming = undefined;
            ann.setOnline(true);
            await expect
                .poll(
                    async () =>
                        (await ann.messenger.timeline.find(bob.id, id))
                            .relayedAt,
                )
                .toBeDefined();
            bob.setOnline(true);
            await deliver(ann, bob, "end");
            expect(await textsOf(bob, ann.id)).not.toContain(SECRET);
            expect(trace.isIn(await bob.storedBytes())).toBe(false);
        });
    },
);

test("a resend that is already queued goes with its message", async () => {
    const { ann, bob } = await watchedPair();
    await deliver(ann, bob, "hello");
    bob.setOnline(false);
    const id = await ann.messenger.chats.sendText(bob.id, SECRET);
    await expect
        .poll(async () => (await ann.messenger.timeline.find(bob.id, id)).state)
        .toBe("sent");
    const tried = Promise.withResolvers();
    ann.onOutgoing = (event) => {
        if (event.envelopes?.[0].id !== id) return [event];
        tried.resolve();
        return [];
    };
    bob.onIncoming = (event) => [
        event.id === id
            ? { ...event, ciphertext: event.ciphertext.slice(0, -1) }
            : event,
    ];
    bob.setOnline(true);
    await tried.promise;
    ann.setOnline(false);
    ann.onOutgoing = bob.onIncoming = undefined;

    await ann.messenger.chats.deleteForMe(bob.id, id);
    expect((await readWithKey(ann)).includes(SECRET)).toBe(false);
    ann.setOnline(true);
    await deliver(ann, bob, "end");
    await expectTexts(bob, ann.id, ["hello", "[undecryptable]", "end"]);
});
