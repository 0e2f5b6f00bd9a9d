import { expect, test } from "vitest";

import { deliver, expectTexts } from "../support/chatting.ts";
import { createWorld } from "../support/world.ts";

/** Damages the next envelope of this type that reaches the device. Gives how many it has damaged. */
function spoilNext(device, type) {
    let spoiled = 0;
    device.onIncoming = (event) => {
        if (event.type !== type || spoiled > 0) return [event];
        spoiled += 1;
        return [{ ...event, ciphertext: event.ciphertext.slice(0, -1) }];
    };
    return () => spoiled;
}

const find = (person, chatId, id) => () =>
    person.messenger.timeline.find(chatId, id);

test("a receipt, a reaction and a screenshot notice that did not open are sent again", async () => {
    const { ann, bob } = await (await createWorld()).pair();
    let spoiled = spoilNext(ann, "message.ack");
    const id = await deliver(ann, bob, "hello", { burnAfterSec: 3600 });
    await expect
        .poll(find(ann, bob.id, id))
        .toMatchObject({ state: "delivered" });
    expect(spoiled()).toBe(1);

    spoiled = spoilNext(ann, "message.send");
    await bob.messenger.chats.react(ann.id, id, "👍");
    await expect
        .poll(find(ann, bob.id, id))
        .toMatchObject({ reactions: { [bob.id]: { emoji: "👍" } } });
    expect(spoiled()).toBe(1);

    spoiled = spoilNext(ann, "message.ack");
    await bob.messenger.chats.reveal(ann.id, [id]);
    await bob.messenger.chats.reportScreenshot(ann.id, [id]);
    await expectTexts(ann, bob.id, ["hello", "[screenshot]"]);
    expect(spoiled()).toBe(1);
});

test("a device added later cannot fetch a receipt or a reaction by claiming that it did not open", async () => {
    const world = await createWorld();
    const { ann, bob } = await world.pair();
    const captured = [];
    ann.onIncoming = (event) => {
        if (event.from === bob.id && event.ciphertext) captured.push(event);
        return [event];
    };
    const id = await deliver(ann, bob, "hello");
    await bob.messenger.chats.react(ann.id, id, "👍");
    await expect.poll(find(ann, bob.id, id)).toMatchObject({
        reactions: { [bob.id]: { emoji: "👍" } },
        state: "delivered",
    });
    const earlier = [...captured];
    expect(earlier).toHaveLength(2);

    const tablet = await world.addDevice(ann);
    const received = [];
    tablet.onIncoming = (event) => {
        if (event.from !== bob.id || !event.ciphertext) return [event];
        received.push(event.id);
        if (received.length > 1) return [event];
        const replayed = earlier.map((envelope, index) => ({
            ...envelope,
            seq: event.seq - earlier.length + index,
        }));
        return [...replayed, event];
    };
    await deliver(bob, tablet, "after");
    await deliver(tablet, bob, "asked by now");
    await deliver(bob, tablet, "answered by now");

    for (const envelope of earlier) expect(received).not.toContain(envelope.id);
});
