import { describe, test } from "vitest";

import { deliver, expectTexts } from "../support/chatting.ts";
import { createWorld } from "../support/world.ts";

/** Ann's chat with Bob, and a device that has taken Bob's account with only a sign-in code. */
async function takeOver() {
    const world = await createWorld();
    const { ann, bob } = await world.pair();
    const earlier = [
        await deliver(ann, bob, "hers"),
        await deliver(bob, ann, "his"),
    ];
    const [oldDevice] = await bob.messenger.devices.list();
    const fresh = await world.startFresh(bob);
    await fresh.messenger.chats.open(ann.id);
    return { ann, earlier, fresh, oldDevice };
}

describe("a key that has not been accepted", () => {
    test("can delete what it wrote, and nothing from before it", async () => {
        const { ann, earlier, fresh } = await takeOver();

        for (const id of [...earlier, await deliver(fresh, ann, "oops")])
            await fresh.messenger.chats.deleteForEveryone(ann.id, id);

        await expectTexts(ann, fresh.id, [
            "hers",
            "his",
            "[safety-number-changed]",
            "[deleted]",
        ]);
    });

    test("cannot write above the warning, into a gap that the relay made", async () => {
        const { ann, fresh, oldDevice } = await takeOver();
        let held;
        ann.onIncoming = (event) => {
            if (event.type !== "message.send") return [event];
            if (held) return [{ ...held, seq: event.seq }];
            held = event;
            return [{ ...event, fromDevice: oldDevice.id }];
        };

        await deliver(fresh, ann, "send money");
        await fresh.messenger.chats.sendText(ann.id, "carrier");

        await expectTexts(ann, fresh.id, [
            "hers",
            "his",
            "[safety-number-changed]",
            "send money",
        ]);
    });
});
