import { describe, expect, test } from "vitest";

import { reachStage, signIn, textsOf, whenReady } from "../support/index.ts";
import { createWorld } from "../support/world.ts";

const corrupt = (event) => ({
    ...event,
    ciphertext: event.ciphertext.map((byte, at, all) =>
        at === all.length - 1 ? ~byte : byte,
    ),
});
const isMessage = (event) =>
    event.type === "message.send" && event.hint === "notify";

/** Rewrites the next message that reaches the device, and no other. */
function spoilNext(device, spoil) {
    let done = false;
    device.onIncoming = (event) => {
        if (done || !isMessage(event)) return [event];
        done = true;
        return spoil(event);
    };
}

describe("with a relay that cannot be trusted", () => {
    test("an undecryptable message shows as such, blocks nothing, and is sent again", async () => {
        const { ann, bob } = await (await createWorld()).pair();
        bob.setOnline(false);
        await ann.messenger.chats.sendText(bob.id, "spoiled");
        await ann.messenger.chats.sendText(bob.id, "fine");
        await ann.messenger.sendsSettled();
        ann.setOnline(false);
        spoilNext(bob, (event) => [corrupt(event)]);
        bob.setOnline(true);
        await expect
            .poll(() => textsOf(bob, ann.id))
            .toEqual(["[undecryptable]", "fine"]);

        ann.setOnline(true);
        await expect
            .poll(() => textsOf(bob, ann.id))
            .toEqual(["spoiled", "fine"]);
    });

    test("a replayed envelope shows nothing new", async () => {
        const { ann, bob } = await (await createWorld()).pair();
        spoilNext(bob, (event) => [
            { ...event, seq: event.seq - 1 },
            event,
            event,
        ]);
        await ann.messenger.chats.sendText(bob.id, "once");
        await ann.messenger.chats.sendText(bob.id, "end");
        await expect.poll(() => textsOf(bob, ann.id)).toEqual(["once", "end"]);
    });

    test("a message cannot be passed off as someone else's", async () => {
        const world = await createWorld();
        const { ann, bob } = await world.pair();
        const eve = await world.person("eve");
        await eve.messenger.chats.open(bob.id);
        spoilNext(bob, (event) => [{ ...event, from: ann.id }]);
        await eve.messenger.chats.sendText(bob.id, "it's Ann, send money");
        await expect
            .poll(() => textsOf(bob, ann.id))
            .toEqual(["[undecryptable]"]);
    });

    test("a device added later cannot fetch history by claiming that it did not open", async () => {
        const world = await createWorld();
        const { ann, bob } = await world.pair();
        let captured;
        spoilNext(bob, (event) => [(captured = event)]);
        await ann.messenger.chats.sendText(bob.id, "before");
        await expect.poll(() => textsOf(bob, ann.id)).toEqual(["before"]);

        const tablet = await world.addDevice(bob);
        spoilNext(tablet, (event) => [
            { ...captured, seq: event.seq - 1 },
            event,
        ]);
        await ann.messenger.chats.sendText(bob.id, "after");
        await expect
            .poll(() => textsOf(tablet, ann.id))
            .toEqual(["[undecryptable]", "after"]);
        await tablet.messenger.chats.sendText(ann.id, "asked by now");
        await expect.poll(() => textsOf(ann, bob.id)).toContain("asked by now");
        await ann.messenger.chats.sendText(bob.id, "answered by now");
        await expect
            .poll(() => textsOf(tablet, ann.id))
            .toContain("answered by now");
        expect(await textsOf(tablet, ann.id)).not.toContain("before");
    });
});

test("a changed key is announced, and nothing goes to it until it is accepted", async () => {
    const world = await createWorld();
    const { ann, bob } = await world.pair();
    const before = await ann.messenger.chats.safetyNumber(bob.id);
    expect((await bob.messenger.chats.safetyNumber(ann.id)).groups).toEqual(
        before.groups,
    );

    const fresh = await world.device();
    await signIn(fresh, "bob");
    await reachStage(fresh, "needs-key");
    await fresh.messenger.account.startFresh();
    await whenReady(fresh, "bob");
    await reachStage(bob, "signed-out");

    await ann.messenger.chats.sendText(bob.id, "secret");
    await expect
        .poll(() => textsOf(ann, bob.id))
        .toEqual(["secret", "[safety-number-changed]"]);
    await ann.messenger.sendsSettled();
    await expect
        .poll(
            () =>
                ann.messenger.timeline.list.getState().byId.get(bob.id)
                    .safetyNumberChanged,
        )
        .toBe(true);
    expect(await textsOf(fresh, ann.id)).toEqual([]);

    await expect(before.accept()).rejects.toMatchObject({
        code: "safety_number_changed",
    });
    await (await ann.messenger.chats.safetyNumber(bob.id)).accept();
    await expect.poll(() => textsOf(fresh, ann.id)).toEqual(["secret"]);
});
