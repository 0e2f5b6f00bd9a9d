import { CALL_LIMITS } from "@ems/protocol";
import { expect, test } from "vitest";

import { MUTED_FOR_GOOD } from "../../src/index.ts";
import { until } from "../support/people.ts";
import {
    answer,
    callOf,
    callWorld,
    connect,
    expectLines,
    rings,
    sees,
    stopsRinging,
    VOICE,
} from "./support.ts";

test("every device rings, and the rest stop when one answers", async () => {
    const { addDevice, ann, board, bob } = await callWorld();
    const tablet = await addDevice(bob);
    ann.client.calls.start(bob.id, VOICE);
    await rings(tablet);
    await answer(bob);
    await stopsRinging(tablet);
    await sees(ann, { phase: "connected" });

    tablet.client.calls.start(ann.id, VOICE);
    await sees(tablet, { ending: { failure: "call_elsewhere" } });
    await sees(bob, { phase: "connected" });
    bob.client.calls.hangUp();

    await sees(ann, { ending: "finished" });
    await expectLines(ann, bob.id, ["answered+"]);
    for (const device of [bob, tablet])
        await expectLines(device, ann.id, ["answered+"]);
    expect(board.openMicrophones).toBe(0);
});

test("declining ends the call for the caller and on every device", async () => {
    const { addDevice, ann, bob } = await callWorld();
    const tablet = await addDevice(bob);
    ann.client.calls.start(bob.id, VOICE);
    await Promise.all([rings(bob), rings(tablet)]);
    bob.client.calls.decline();

    await sees(ann, { ending: "declined" });
    await stopsRinging(tablet);
    await expectLines(ann, bob.id, ["declined"]);
    await expectLines(tablet, ann.id, ["declined"]);
});

test("a call that rings out is missed, and counts as unread", async () => {
    const { ann, bob } = await callWorld();
    ann.client.calls.start(bob.id, VOICE);
    await rings(bob);
    await sees(ann, { phase: "calling" });
    ann.clockOffsetMs += CALL_LIMITS.ringMs;

    await sees(ann, { ending: "unanswered" });
    await stopsRinging(bob);
    await expectLines(ann, bob.id, ["missed"]);
    await expectLines(bob, ann.id, ["missed"]);
    await expect
        .poll(
            () =>
                bob.messenger.timeline.list.getState().byId.get(ann.id)
                    ?.unreadCount,
        )
        .toBe(1);
});

test("a ring that is delivered late is a missed call, whatever the device's clock says", async () => {
    const { ann, bob, relay } = await callWorld();
    const rang: unknown[] = [];
    bob.client.calls.state.subscribe(({ ring }) => ring && rang.push(ring));
    bob.setOnline(false);
    ann.client.calls.start(bob.id, VOICE);
    await sees(ann, { phase: "calling" });
    await ann.messenger.sendsSettled();
    relay.aheadMs += CALL_LIMITS.ringMs;
    bob.clockOffsetMs -= 10 * CALL_LIMITS.ringMs;
    bob.setOnline(true);

    await expectLines(bob, ann.id, ["missed"]);
    expect(rang).toEqual([]);
});

test("a device that comes online in time still rings", async () => {
    const { ann, bob } = await callWorld();
    bob.setOnline(false);
    ann.client.calls.start(bob.id, VOICE);
    await sees(ann, { phase: "calling" });
    bob.setOnline(true);
    await answer(bob);

    await sees(ann, { phase: "connected" });
});

test("someone on a call is busy, and their call goes on", async () => {
    const { ann, bob, person } = await callWorld();
    const cat = await person("cat");
    await connect(ann, bob);
    await cat.messenger.chats.open(bob.id);
    cat.client.calls.start(bob.id, VOICE);

    await sees(cat, { ending: "busy" });
    await expectLines(bob, cat.id, ["busy"]);
    expect(callOf(bob)).toMatchObject({
        conversationId: ann.id,
        phase: "connected",
    });
});

test("two people who call each other at once are put through, in one call", async () => {
    const { ann, bob } = await callWorld();
    await bob.messenger.chats.open(ann.id);
    ann.client.calls.start(bob.id, VOICE);
    bob.client.calls.start(ann.id, VOICE);
    for (const each of [ann, bob])
        await sees(each, { isEncrypted: true, phase: "connected" });
    ann.client.calls.hangUp();

    await expectLines(ann, bob.id, ["answered+"]);
    await expectLines(bob, ann.id, ["answered+"]);
});

test("a muted chat does not ring, and still gets its line", async () => {
    const { ann, bob } = await callWorld();
    await bob.messenger.chats.open(ann.id);
    await bob.messenger.timeline.mute(ann.id, MUTED_FOR_GOOD);
    ann.client.calls.start(bob.id, VOICE);
    await until(bob.messenger.calls.state, ({ live }) => live.has(ann.id));

    expect(bob.client.calls.state.getState().ring).toBeUndefined();
    ann.client.calls.hangUp();
    await expectLines(bob, ann.id, ["missed"]);
});

test("a refused microphone rings nobody, and a refused camera leaves a voice call", async () => {
    const { ann, board, bob, server } = await callWorld();
    board.refused = "microphone";
    ann.client.calls.start(bob.id, VOICE);
    await sees(ann, { ending: { failure: "microphone_refused" } });
    expect(server.query("select * from calls")).toEqual([]);

    board.refused = "camera";
    await connect(ann, bob, { video: true });
    expect(callOf(ann)).toMatchObject({
        camera: undefined,
        cameraTrouble: "camera_refused",
    });
});

test("calling offline says so, and lets go of the microphone", async () => {
    const { ann, board, bob } = await callWorld();
    ann.setOnline(false);
    ann.client.calls.start(bob.id, VOICE);

    await sees(ann, { ending: { failure: "offline" } });
    expect(board.openMicrophones).toBe(0);
});
