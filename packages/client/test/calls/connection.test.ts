import { MINUTE_MS, SECOND_MS } from "@ems/protocol";
import { expect, test } from "vitest";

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
import { HOME_ADDRESS } from "./switchboard.ts";

const PIN = "482916";

test("each side sees the other's name, mute and camera", async () => {
    const { ann, bob } = await callWorld();
    await connect(ann, bob, { video: true });
    await sees(bob, {
        participants: [
            {
                muted: false,
                profile: { displayName: "Ann" },
                video: expect.anything(),
            },
        ],
    });

    ann.client.calls.setMuted(true);
    ann.client.calls.setCamera(undefined);
    await sees(bob, { participants: [{ muted: true, video: undefined }] });
});

test("the relay sees no description, and neither person the other's address", async () => {
    const { ann, board, bob, server } = await callWorld();
    await connect(ann, bob);

    const seen = Buffer.concat([
        ...ann.frames,
        ...bob.frames,
        await server.storedBytes(),
    ]);
    expect(seen.includes("fingerprint")).toBe(false);
    expect(board.heard.join()).toContain("typ relay");
    expect(board.heard.join()).not.toContain(HOME_ADDRESS);
});

test("a swapped certificate ends the call, and the badge never shows", async () => {
    const { ann, board, bob } = await callWorld();
    const badges: boolean[] = [];
    for (const { client } of [ann, bob])
        client.calls.state.subscribe(({ call }) =>
            badges.push(!!call?.isEncrypted),
        );
    board.isIntercepted = true;
    ann.client.calls.start(bob.id, VOICE);
    await answer(bob);

    for (const each of [ann, bob]) await sees(each, { phase: "ended" });
    expect([callOf(ann)?.ending, callOf(bob)?.ending]).toContain("intercepted");
    expect(badges).not.toContain(true);
});

test("signals that the relay changes are ignored, and lost ones are sent again", async () => {
    const { ann, board, bob } = await callWorld();
    let changed = 0;
    ann.onIncoming = bob.onIncoming = (event) => {
        if (event.type !== "call.relay") return [event];
        changed += 1;
        return [
            {
                ...event,
                signal: event.signal.map((byte, at) =>
                    at === 40 ? byte ^ 1 : byte,
                ),
            },
        ];
    };
    ann.client.calls.start(bob.id, VOICE);
    await answer(bob);
    await expect.poll(() => board.offers > 0 && changed > 3).toBe(true);
    expect(board.heard).toEqual([]);

    ann.onIncoming = bob.onIncoming = (event) =>
        event.type === "call.relay" ? [event, event] : [event];
    for (const each of [ann, bob]) await sees(each, { isEncrypted: true });
});

test("a drop shows as reconnecting, and an ICE restart brings the call back", async () => {
    const { ann, board, bob } = await callWorld();
    await connect(ann, bob);
    const { connectedAt } = callOf(ann) ?? {};
    board.cut();
    ann.setOnline(false);
    for (const each of [ann, bob])
        await sees(each, { isEncrypted: false, phase: "reconnecting" });

    board.mend();
    ann.setOnline(true);
    ann.clockOffsetMs = bob.clockOffsetMs = 10 * SECOND_MS;
    await sees(ann, { connectedAt, isEncrypted: true, phase: "connected" });
    expect(board.offers).toBeGreaterThan(1);
});

test("a drop that does not mend ends the call", async () => {
    const { ann, board, bob } = await callWorld();
    await connect(ann, bob);
    board.cut();
    await sees(ann, { phase: "reconnecting" });
    ann.clockOffsetMs += MINUTE_MS;

    await sees(ann, { ending: "dropped" });
    await sees(bob, { phase: "ended" });
    await expectLines(bob, ann.id, ["answered+"]);
    expect(board.openMicrophones).toBe(0);
});

test("a call outlives a restart of the server", async () => {
    const { ann, bob, server } = await callWorld();
    await connect(ann, bob);
    await server.restart();
    ann.client.calls.setMuted(true);

    await sees(bob, { participants: [{ muted: true }], phase: "connected" });
});

test("a locked app rings, says when it was missed, and answers after unlock", async () => {
    const { ann, bob } = await callWorld();
    const missed: string[] = [];
    bob.client.calls.onMissed((id) => missed.push(id));
    await bob.client.lock.setPasscode("pin", PIN);
    bob.client.lock.lockNow();

    ann.client.calls.start(bob.id, VOICE);
    await rings(bob);
    await sees(ann, { phase: "calling" });
    ann.client.calls.hangUp();
    await stopsRinging(bob);
    expect(missed).toEqual([ann.id]);

    ann.client.calls.start(bob.id, VOICE);
    await rings(bob);
    await bob.client.lock.unlock(PIN);
    await answer(bob);
    await sees(bob, { isEncrypted: true, phase: "connected" });
    await expectLines(bob, ann.id, ["missed", "answered"]);
});

test("a call goes on under the lock, with no names, and can even reconnect there", async () => {
    const { ann, board, bob } = await callWorld();
    await bob.client.lock.setPasscode("pin", PIN);
    await connect(ann, bob);
    bob.client.lock.lockNow();
    await sees(bob, {
        participants: [{ profile: undefined }],
        phase: "connected",
    });

    board.cut();
    await sees(bob, { phase: "reconnecting" });
    board.mend();
    ann.clockOffsetMs = bob.clockOffsetMs = 10 * SECOND_MS;
    await sees(bob, { isEncrypted: true, phase: "connected" });
    expect(bob.client.state.getState().status).toBe("locked");

    bob.client.calls.hangUp();
    await sees(ann, { ending: "finished" });
    await bob.client.lock.unlock(PIN);
    await expectLines(bob, ann.id, ["answered+"]);
    await until(bob.messenger.calls.state, ({ live }) => live.size === 0);
});

test("controls pressed before the microphone has opened are kept", async () => {
    const { ann, bob } = await callWorld();
    ann.client.calls.start(bob.id, VOICE);
    ann.client.calls.setCamera("back");
    ann.client.calls.setMuted(true);
    await answer(bob);

    await sees(ann, { camera: "back", ownVideo: { camera: "back" } });
    await sees(bob, {
        participants: [{ muted: true, video: expect.anything() }],
    });
});
