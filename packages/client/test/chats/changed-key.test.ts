import { describe, expect, test } from "vitest";

import { deliver, expectTexts } from "../support/chatting.ts";
import { reachStage, signIn } from "../support/index.ts";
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

    test("cannot mark as read, burn or react to what came before it", async () => {
        const world = await createWorld();
        const { ann, bob } = await world.pair();
        const id = await deliver(ann, bob, "hers", { burnAfterSec: 3600 });
        const hers = () => ann.messenger.timeline.find(bob.id, id);
        await expect.poll(hers).toMatchObject({ state: "delivered" });
        // Bob's own device comes back under a new key, so it still has the message.
        await world.startFresh(bob);
        await signIn(bob, "bob");
        await reachStage(bob, "needs-key");
        await bob.messenger.account.startFresh();
        await reachStage(bob, "ready");
        const sent = [];
        bob.onOutgoing = (event) => (sent.push(event.type), [event]);

        await bob.messenger.timeline.markRead(ann.id);
        await bob.messenger.chats.reveal(ann.id, [id]);
        await bob.messenger.chats.reportScreenshot(ann.id, [id]);
        await bob.messenger.chats.react(ann.id, id, "👍");
        await deliver(bob, ann, "done");

        expect(sent).toEqual(
            expect.arrayContaining(["message.ack", "burn.started"]),
        );
        const { burnAt, reactions, state } = await hers();
        expect({ burnAt, reactions, state }).toEqual({ state: "delivered" });
        await expectTexts(ann, bob.id, [
            "hers",
            "[safety-number-changed]",
            "done",
        ]);
    });
});
