import { randomId } from "@ems/crypto";
import Sqlite from "better-sqlite3";
import { join } from "node:path";
import { describe, expect, test } from "vitest";
import { createStore } from "zustand/vanilla";

import { MOST_TOMBSTONES } from "../../src/chats/tombstones.ts";
import { nodePrimitives } from "../../src/node/index.ts";
import { deliver, expectTexts } from "../support/chatting.ts";
import { messagesOf, textsOf } from "../support/index.ts";
import { createWorld } from "../support/world.ts";

const isMessage = ({ hint, type }) =>
    type === "message.send" && hint === "notify";

/** Keeps the next message from the device, and lets it in later, in place of the one after. */
function delayNext(device) {
    const held = Promise.withResolvers();
    const seen = [];
    device.onIncoming = (event) => {
        if (!isMessage(event) || seen.push(event) > 2) return [event];
        held.resolve();
        return seen.length === 1 ? [] : [{ ...seen[0], seq: event.seq }];
    };
    return held.promise;
}

describe("delete for everyone", () => {
    test("works for the sender and the recipient, on all devices, and takes the reactions", async () => {
        const world = await createWorld();
        const { ann, bob } = await world.pair();
        const tablet = await world.addDevice(bob);
        const first = await deliver(ann, bob, "one");
        const second = await deliver(ann, bob, "two");
        await deliver(ann, bob, "three", { replyTo: first });
        await ann.messenger.chats.react(bob.id, first, "👍");
        await bob.messenger.chats.deleteForEveryone(ann.id, first);
        await ann.messenger.chats.deleteForEveryone(bob.id, second);

        for (const [device, chatId] of [
            [ann, bob.id],
            [bob, ann.id],
            [tablet, ann.id],
        ]) {
            await expectTexts(device, chatId, [
                "[deleted]",
                "[deleted]",
                "three",
            ]);
            const [deleted, , reply] = await messagesOf(device, chatId);
            expect(deleted.reactions).toBeUndefined();
            expect(reply.quoted.content).toEqual({ kind: "deleted" });
        }
    });

    test("is ignored unless the device signed it", async () => {
        const world = await createWorld();
        let signsBadly = false;
        const ann = await world.person("ann");
        const bob = await world.person("bob", {
            adapt: (platform) => ({
                ...platform,
                crypto: {
                    ...platform.crypto,
                    ed25519Sign: (key, message) =>
                        signsBadly
                            ? new Uint8Array(64)
                            : platform.crypto.ed25519Sign(key, message),
                },
            }),
        });
        await ann.messenger.chats.open(bob.id);
        const id = await deliver(ann, bob, "stays");
        signsBadly = true;
        await bob.messenger.chats.deleteForEveryone(ann.id, id);
        signsBadly = false;
        await deliver(bob, ann, "end");
        expect(await textsOf(ann, bob.id)).toEqual(["stays", "end"]);
    });

    test("works when it arrives before the message, which is never announced", async () => {
        const { ann, bob } = await (await createWorld()).pair();
        await deliver(ann, bob, "hello");
        const arrivals = [];
        bob.messenger.timeline.onArrival(({ content }) =>
            arrivals.push(content.text),
        );
        const held = delayNext(bob);
        const id = await ann.messenger.chats.sendText(bob.id, "late");
        await held;
        await ann.messenger.chats.deleteForEveryone(bob.id, id);
        await ann.messenger.chats.sendText(bob.id, "gives its place");
        await deliver(ann, bob, "end");
        expect(await textsOf(bob, ann.id)).toEqual([
            "hello",
            "[deleted]",
            "end",
        ]);
        expect(arrivals).toEqual(["end"]);
    });

    test("stops a message that is still queued", async () => {
        const { ann, bob } = await (await createWorld()).pair();
        ann.setOnline(false);
        const id = await ann.messenger.chats.sendText(bob.id, "oops");
        await ann.messenger.chats.deleteForEveryone(bob.id, id);
        ann.setOnline(true);
        await deliver(ann, bob, "end");
        expect(await textsOf(bob, ann.id)).toEqual(["end"]);
    });

    test("takes back the words of a notification", async () => {
        const world = await createWorld();
        const presence = createStore(() => ({
            errands: 0,
            visibility: "background",
        }));
        const ann = await world.person("ann");
        const bob = await world.person("bob", {
            adapt: (platform) => ({ ...platform, presence }),
        });
        await ann.messenger.chats.open(bob.id);
        await bob.messenger.chats.open(ann.id);
        const notices = [];
        bob.client.notifications.onNotice((notice) => notices.push(notice));
        const id = await deliver(ann, bob, "oops");
        await expect.poll(() => notices[0]?.preview.message.id).toBe(id);
        await ann.messenger.chats.deleteForEveryone(bob.id, id);
        await expect
            .poll(() => notices[1])
            .toEqual({ conversationId: ann.id, withdraws: true });
    });

    test("keeps only so many tombstones for messages that never came", async () => {
        const { ann, bob } = await (await createWorld()).pair();
        for (let count = 0; count < MOST_TOMBSTONES + 5; count++)
            await ann.messenger.chats.deleteForEveryone(
                bob.id,
                randomId(nodePrimitives),
            );
        await deliver(ann, bob, "end");
        const database = new Sqlite(join(bob.folder, "messages.db"));
        const kept = database.prepare("SELECT * FROM tombstones").all();
        database.close();
        expect(kept).toHaveLength(MOST_TOMBSTONES);
    });
});

test("delete for me clears your own devices and leaves the other person's", async () => {
    const world = await createWorld();
    const { ann, bob } = await world.pair();
    const tablet = await world.addDevice(bob);
    const id = await deliver(ann, bob, "one");
    await deliver(ann, bob, "two");
    await bob.messenger.chats.deleteForMe(ann.id, id);
    await expectTexts(tablet, ann.id, ["two"]);
    await deliver(bob, ann, "end");
    expect(await textsOf(bob, ann.id)).toEqual(["two", "end"]);
    expect(await textsOf(ann, bob.id)).toEqual(["one", "two", "end"]);
});
