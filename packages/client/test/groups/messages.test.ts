import { expect, test } from "vitest";

import type { Person } from "../support/people.ts";

import { reactionTotals } from "../../src/index.ts";
import { createPhone, PIN } from "../lock/phone.ts";
import {
    filesUnder,
    plaintextOf,
    received,
    sendFile,
} from "../media/support.ts";
import { expectTexts } from "../support/chatting.ts";
import { until } from "../support/people.ts";
import { groupOf, say, startGroup } from "./support.ts";

const find = (person: Person, id: string, messageId: string) =>
    person.messenger.timeline.find(id, messageId);
const kindOf = (person: Person, id: string, messageId: string) =>
    expect.poll(async () => (await find(person, id, messageId))?.content.kind);

test("everyone reads, replies and reacts, and the relay keeps nothing afterwards", async () => {
    const { ann, bob, cat, id, world } = await startGroup();
    const laptop = await world.addDevice(ann);
    await groupOf(laptop, id);
    const first = await say(ann, id, "Meet at the trailhead", [
        bob,
        cat,
        laptop,
    ]);
    const reply = await say(bob, id, "Bringing coffee", [ann, cat, laptop], {
        replyTo: first,
    });
    expect(await find(cat, id, reply)).toMatchObject({
        authorId: bob.id,
        replyTo: first,
        unread: true,
    });

    await bob.messenger.chats.react(id, first, "👍");
    await cat.messenger.chats.react(id, first, "👍");
    await expect
        .poll(async () => {
            const message = await find(ann, id, first);
            return message && reactionTotals(message, ann.id);
        })
        .toEqual([{ count: 2, emoji: "👍", mine: false }]);
    await cat.messenger.timeline.markRead(id);
    await expect
        .poll(async () => (await find(ann, id, first))?.state)
        .toBe("read");
    bob.messenger.chats.typing.announce(id);
    await expect
        .poll(() => cat.messenger.chats.typing.state.getState().userIds.has(id))
        .toBe(true);

    await expect
        .poll(() => world.server.query("select * from groupMessages"))
        .toEqual([]);
    const seen = Buffer.concat([
        await world.server.storedBytes(),
        await bob.storedBytes(),
        ...ann.frames,
    ]);
    expect(seen.includes("trailhead")).toBe(false);
});

test("someone added while offline reads what was sent since, stored once and in order", async () => {
    const { ann, bob, id, world } = await startGroup();
    const dan = await world.person("dan");
    dan.setOnline(false);
    await ann.messenger.groups.members.add(id, [dan.id]);
    await say(ann, id, "one", [bob]);
    await say(bob, id, "two", [ann]);
    await ann.messenger.groups.setProfile(id, { name: "Climbers" });
    await say(ann, id, "three", [bob]);
    expect(world.server.query("select * from groupMessages")).toHaveLength(3);

    dan.setOnline(true);
    await expectTexts(dan, id, ["one", "two", "three"]);
    await expect
        .poll(() => dan.messenger.timeline.list.getState().byId.get(id))
        .toMatchObject({ title: "Climbers", type: "group", unreadCount: 3 });
});

test("messages written offline survive a restart and go in order", async () => {
    const { ann, bob, id } = await startGroup();
    await say(ann, id, "one", [bob]);
    ann.setOnline(false);
    for (const text of ["two", "three"])
        await ann.messenger.chats.sendText(id, text);
    await ann.restart();
    await bob.restart();
    ann.setOnline(true);
    await expectTexts(bob, id, ["one", "two", "three"]);
});

test("the sender or an admin deletes, as the roles stood at the time", async () => {
    const { ann, bob, cat, id } = await startGroup();
    const [own, other] = [
        await say(bob, id, "mine", [ann, cat]),
        await say(ann, id, "hers", [bob, cat]),
    ];
    await expect(
        bob.messenger.chats.deleteForEveryone(id, other),
    ).rejects.toMatchObject({ code: "forbidden" });
    await expect(
        bob.messenger.chats.setBurnDefault(id, 10),
    ).rejects.toMatchObject({ code: "forbidden" });
    await bob.messenger.chats.deleteForEveryone(id, own);
    await kindOf(cat, id, own).toBe("deleted");

    cat.setOnline(false);
    await ann.messenger.groups.roles.appoint(id, bob.id, ["delete"]);
    const { memberKey } = await groupOf(bob, id, ({ moderates }) => moderates);
    await bob.messenger.chats.deleteForEveryone(id, other);
    await kindOf(ann, id, other).toBe("deleted");
    await ann.messenger.groups.roles.setRights(
        id,
        { memberKey, profile: null },
        [],
    );
    cat.setOnline(true);
    await kindOf(cat, id, other).toBe("deleted");
});

test("each reader's copy burns on their own timer, and the sender's from the first", async () => {
    const { ann, bob, cat, id } = await startGroup();
    const secret = await say(ann, id, "the gate code", [bob, cat], {
        burnAfterSec: 10,
    });
    await bob.messenger.chats.reveal(id, [secret]);
    await expect
        .poll(async () => (await find(ann, id, secret))?.burnAt)
        .toBeDefined();
    for (const person of [ann, bob, cat]) person.clockOffsetMs = 11_000;
    await kindOf(ann, id, secret).toBe("burned");
    await kindOf(bob, id, secret).toBe("burned");
    expect(await find(cat, id, secret)).toMatchObject({
        burnAt: undefined,
        content: { kind: "text" },
    });
});

test("a key that was lost on the way is given again, with the message", async () => {
    const { ann, bob, id } = await startGroup();
    bob.onIncoming = (event) => {
        if (event.type !== "message.send") return [event];
        bob.onIncoming = undefined;
        return [
            {
                ...event,
                ciphertext: event.ciphertext.map((byte, index) =>
                    index > 100 ? 0 : byte,
                ),
            },
        ];
    };
    await say(ann, id, "one", [bob]);
    await say(ann, id, "two", [bob]);
    await expectTexts(bob, id, ["one", "two"]);
});

test("a file reaches every member, and then leaves the relay", async () => {
    const { ann, bob, cat, id, world } = await startGroup();
    const bytes = Buffer.alloc(100_000, "trail map");
    const sent = await sendFile(ann, { id }, bytes);
    for (const reader of [bob, cat]) {
        const { content } = await received(reader, id, sent.id);
        expect(
            (await plaintextOf(reader, content.attachment)).equals(bytes),
        ).toBe(true);
    }
    await expect
        .poll(() => filesUnder(world.server.dataDir, "media"))
        .toEqual([]);
});

test("a locked app hears that something came, and reads it once unlocked", async () => {
    const { ann, bob, id, world } = await startGroup();
    const dan = await world.person("dan", { adapt: createPhone().adapt });
    await dan.client.lock.setPasscode("pin", PIN);
    await ann.messenger.groups.members.add(id, [dan.id]);
    await dan.restart();
    await until(dan.client.connection, ({ status }) => status === "online");
    const notice = new Promise((resolve) =>
        dan.client.notifications.onNotice(resolve),
    );
    await say(ann, id, "wake up", [bob]);
    expect(await notice).toEqual({ conversationId: id });
    await dan.client.lock.unlock(PIN);
    await expectTexts(dan, id, ["wake up"]);
});
