import { describe, expect, test } from "vitest";

import { LIMITS, MUTED_FOR_GOOD, reactionTotals } from "../../src/index.ts";
import { messagesOf, textsOf, until } from "../support/index.ts";
import { createWorld } from "../support/world.ts";

const statesOf = async (person, chatId) =>
    (await messagesOf(person, chatId)).map(({ state }) => state);
const chatOf = (person, chatId) =>
    person.messenger.timeline.list.getState().byId.get(chatId);

/** Whatever `from` queued before this has reached `to` when it resolves. */
async function flush(from, to) {
    const id = await from.messenger.chats.sendText(to.id, "flush");
    await expect
        .poll(() => to.messenger.timeline.find(from.id, id))
        .toBeDefined();
}

describe("a direct chat", () => {
    test("carries a message, and its ticks go from delivered to read", async () => {
        const { ann, bob } = await (await createWorld()).pair();
        await ann.messenger.chats.sendText(bob.id, "  hello\r\nthere ");

        await expect
            .poll(() => chatOf(bob, ann.id))
            .toMatchObject({
                lastMessage: { content: { text: "hello\nthere" } },
                title: "Ann",
                unreadCount: 1,
            });
        await expect.poll(() => statesOf(ann, bob.id)).toEqual(["delivered"]);
        await bob.messenger.timeline.markRead(ann.id);
        await expect.poll(() => statesOf(ann, bob.id)).toEqual(["read"]);
        expect(chatOf(bob, ann.id).unreadCount).toBe(0);
    });

    test.each(["ann", "bob"])(
        "sends no read receipt when %s has them off",
        async (who) => {
            const people = await (await createWorld()).pair();
            const { ann, bob } = people;
            await people[who].messenger.profile.change({ readReceipts: false });
            await ann.messenger.chats.sendText(bob.id, "hello");
            await expect
                .poll(() => statesOf(ann, bob.id))
                .toEqual(["delivered"]);

            const sent = [];
            bob.onOutgoing = (event) => (sent.push(event.type), [event]);
            await bob.messenger.timeline.markRead(ann.id);
            await flush(bob, ann);
            expect(sent).not.toContain("message.ack");
            expect(await statesOf(ann, bob.id)).toEqual([
                "delivered",
                "received",
            ]);
        },
    );

    test("carries replies and reactions, which can be changed and taken back", async () => {
        const { ann, bob } = await (await createWorld()).pair();
        const first = await ann.messenger.chats.sendText(bob.id, "tea?");
        await expect.poll(() => textsOf(bob, ann.id)).toEqual(["tea?"]);
        const pills = async () =>
            reactionTotals((await messagesOf(ann, bob.id))[0], ann.id);

        await bob.messenger.chats.react(ann.id, first, "😮");
        await bob.messenger.chats.react(ann.id, first, "👍");
        await ann.messenger.chats.react(bob.id, first, "👍");
        await expect
            .poll(pills)
            .toEqual([{ count: 2, emoji: "👍", mine: true }]);
        await bob.messenger.chats.react(ann.id, first, null);
        await bob.messenger.chats.sendText(ann.id, "yes", { replyTo: first });

        await expect
            .poll(async () => (await messagesOf(ann, bob.id))[1])
            .toMatchObject({ quoted: { content: { text: "tea?" } } });
        expect(await pills()).toEqual([{ count: 1, emoji: "👍", mine: true }]);
        await expect(
            bob.messenger.chats.react(ann.id, first, "no"),
        ).rejects.toThrow(/emoji/);
    });

    test("keeps a draft across a restart, until it is sent", async () => {
        const { ann, bob } = await (await createWorld()).pair();
        await ann.messenger.timeline.saveDraft(bob.id, { text: "half a tho" });
        await ann.restart();
        expect(chatOf(ann, bob.id).draft).toEqual({ text: "half a tho" });

        const tooLong = "x".repeat(LIMITS.messageLength + 1);
        await expect(
            ann.messenger.chats.sendText(bob.id, tooLong),
        ).rejects.toMatchObject({
            code: "message_too_long",
        });
        expect(chatOf(ann, bob.id).draft).toBeDefined();
        await ann.messenger.chats.sendText(bob.id, "half a thought");
        await expect.poll(() => chatOf(ann, bob.id).draft).toBeUndefined();
    });

    test("carries many of the longest messages, which no one frame could hold", async () => {
        const { ann, bob } = await (await createWorld()).pair();
        const texts = Array.from({ length: 60 }, (_, n) =>
            String(n).padEnd(LIMITS.messageLength, "語"),
        );
        ann.setOnline(false);
        for (const text of texts)
            await ann.messenger.chats.sendText(bob.id, text);
        ann.setOnline(true);
        await expect.poll(() => chatOf(bob, ann.id)?.unreadCount).toBe(60);
        expect(await textsOf(bob, ann.id)).toEqual(texts);
    });

    test("shows typing until the message comes", async () => {
        const { ann, bob } = await (await createWorld()).pair();
        const { state } = bob.messenger.chats.typing;
        ann.messenger.chats.typing.announce(bob.id);
        await until(state, ({ userIds }) => userIds.has(ann.id));
        await flush(ann, bob);
        expect(state.getState().userIds.size).toBe(0);
    });

    test("drops what a blocked person sends, and sends them nothing", async () => {
        const { ann, bob } = await (await createWorld()).pair();
        await bob.messenger.chats.open(ann.id);
        await bob.messenger.profile.setBlocked(ann.id, true);
        await ann.messenger.chats.sendText(bob.id, "unwanted");
        await expect.poll(() => statesOf(ann, bob.id)).toEqual(["sent"]);
        await expect(
            bob.messenger.chats.sendText(ann.id, "hm"),
        ).rejects.toMatchObject({ code: "blocked" });

        await bob.messenger.profile.setBlocked(ann.id, false);
        await flush(ann, bob);
        expect(await textsOf(bob, ann.id)).toEqual(["flush"]);
    });

    test("looks the same on both of a person's devices", async () => {
        const world = await createWorld();
        const { ann, bob } = await world.pair();
        await ann.messenger.contacts.add(
            await ann.messenger.contacts.findByHandle(" @BOB "),
        );
        await flush(ann, bob);
        const tablet = await world.addDevice(ann);
        await expect
            .poll(() => tablet.messenger.contacts.state.getState().contacts)
            .toMatchObject([{ handle: "bob" }]);

        await ann.messenger.chats.sendText(bob.id, "from the phone");
        await expect
            .poll(() => statesOf(tablet, bob.id))
            .toEqual(["delivered"]);
        await bob.messenger.chats.sendText(ann.id, "to both");
        await expect
            .poll(() => textsOf(tablet, bob.id))
            .toEqual(["from the phone", "to both"]);
        await expect.poll(() => chatOf(ann, bob.id).unreadCount).toBe(1);

        await tablet.messenger.timeline.markRead(bob.id);
        await tablet.messenger.timeline.mute(bob.id, MUTED_FOR_GOOD);
        await tablet.messenger.timeline.pin(bob.id, true);
        await expect
            .poll(() => chatOf(ann, bob.id))
            .toMatchObject({
                mutedUntil: MUTED_FOR_GOOD,
                pinnedAt: expect.any(Number),
                unreadCount: 0,
            });
        await expect.poll(() => chatOf(tablet, bob.id).title).toBe("Bob");
    });

    test("leaves its words nowhere on the server, the wire or the devices' disks", async () => {
        const world = await createWorld();
        const { ann, bob } = await world.pair();
        const marker = "periwinkle-7391-marker";
        bob.setOnline(false);
        await ann.messenger.chats.sendText(bob.id, marker);
        await ann.messenger.timeline.saveDraft(bob.id, { text: marker });
        await ann.messenger.cache.setItem("queries", marker);
        await expect.poll(() => statesOf(ann, bob.id)).toEqual(["sent"]);
        const whileQueued = await world.server.storedBytes();
        bob.setOnline(true);
        await expect.poll(() => textsOf(bob, ann.id)).toEqual([marker]);

        const places = [
            whileQueued,
            Buffer.from(String(world.server.logs())),
            Buffer.concat([...ann.frames, ...bob.frames]),
            await ann.storedBytes(),
            await bob.storedBytes(),
        ];
        for (const bytes of places) expect(bytes.includes(marker)).toBe(false);
        expect(whileQueued.includes("ann@example.com")).toBe(true);
        expect((await bob.storedBytes()).includes("ann@example.com")).toBe(
            false,
        );
        expect(await ann.messenger.cache.getItem("queries")).toBe(marker);
    });
});
