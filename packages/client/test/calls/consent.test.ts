import { expect, test } from "vitest";

import { answer, callOf, callWorld, rings, sees, VOICE } from "./support.ts";

test("a relay cannot put a call to one person through to another", async () => {
    const { ann, board, bob, person } = await callWorld();
    const eve = await person("eve");
    await eve.messenger.chats.open(ann.id);
    eve.client.calls.start(ann.id, VOICE);
    await rings(ann);
    ann.onOutgoing = (event) => {
        if (event.type === "call.decline")
            return [{ ...event, conversationId: bob.id }];
        return event.type === "call.join" || event.type === "call.stay"
            ? [{ ...event, conversationId: eve.id }]
            : [event];
    };
    ann.client.calls.start(bob.id, VOICE);

    await expect.poll(() => callOf(ann)?.phase).toMatch(/connected|ended/);
    expect(callOf(ann)).toMatchObject({
        ending: { failure: "call_key_missing" },
        isEncrypted: false,
    });
    expect(board.offers).toBe(0);
});

test("a camera that is turned off while the call starts stays off", async () => {
    const { ann, bob } = await callWorld();
    ann.client.calls.start(bob.id, { video: true });
    ann.client.calls.setCamera(undefined);
    await answer(bob);

    for (const each of [ann, bob]) await sees(each, { isEncrypted: true });
    expect(callOf(ann)?.camera).toBeUndefined();
    expect(callOf(bob)?.participants[0].video).toBeUndefined();
});
