import { describe, expect, test } from "vitest";

import { deliver, expectTexts } from "../support/chatting.ts";
import { createWorld } from "../support/world.ts";

/** The next envelope of this type that reaches the device will not open. */
function spoilNext(device, type) {
    device.onIncoming = (event) => {
        if (event.type !== type) return [event];
        device.onIncoming = undefined;
        return [{ ...event, ciphertext: event.ciphertext.slice(0, -1) }];
    };
}

describe("an event lost on a broken session is sent again", () => {
    test("a deletion, to the other person and to your own device", async () => {
        const world = await createWorld();
        const { ann, bob } = await world.pair();
        const tablet = await world.addDevice(ann);
        const id = await deliver(ann, bob, "regretted");
        await expectTexts(tablet, bob.id, ["regretted"]);
        spoilNext(bob, "message.delete");
        spoilNext(tablet, "message.delete");

        await ann.messenger.chats.deleteForEveryone(bob.id, id);

        await expectTexts(bob, ann.id, ["[deleted]"]);
        await expectTexts(tablet, bob.id, ["[deleted]"]);
    });

    test("the start of a burn timer", async () => {
        const { ann, bob } = await (await createWorld()).pair();
        const id = await deliver(ann, bob, "brief", { burnAfterSec: 3600 });
        spoilNext(ann, "burn.started");

        await bob.messenger.chats.reveal(ann.id, [id]);

        await expect
            .poll(() => ann.messenger.timeline.find(bob.id, id))
            .toMatchObject({ burnAt: expect.any(Number) });
    });

    test("a chat's burn default", async () => {
        const { ann, bob } = await (await createWorld()).pair();
        await deliver(ann, bob, "hello");
        spoilNext(bob, "message.send");

        await ann.messenger.chats.setBurnDefault(bob.id, 60);

        await expectTexts(bob, ann.id, ["hello", "[burn-default]"]);
    });
});
