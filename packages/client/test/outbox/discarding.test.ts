import { expect, test } from "vitest";

import { deliver, expectTexts } from "../support/chatting.ts";
import { createWorld } from "../support/world.ts";

test("discarding a message whose answer was lost takes it back from the recipient", async () => {
    const { ann, bob } = await (await createWorld()).pair();
    ann.onIncoming = () => [];
    const id = await deliver(ann, bob, "regretted");
    ann.setOnline(false);
    ann.onIncoming = undefined;
    expect((await ann.messenger.timeline.find(bob.id, id)).state).toBe(
        "sending",
    );

    await ann.messenger.timeline.discard(bob.id, id);
    ann.setOnline(true);

    await expectTexts(bob, ann.id, ["[deleted]"]);
    await expectTexts(ann, bob.id, []);
});
