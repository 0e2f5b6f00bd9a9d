import { pack } from "@ems/crypto";
import { setFlagsFromString } from "node:v8";
import { runInNewContext } from "node:vm";
import { expect, test } from "vitest";

import { deliver } from "../support/chatting.ts";
import { createWorld } from "../support/world.ts";
import { PIN } from "./phone.ts";

const TEXT = "meet me by the lighthouse";

setFlagsFromString("--expose-gc");
const collectGarbage = runInNewContext("gc");

async function unlockedChat() {
    const { ann, bob } = await (await createWorld()).pair();
    await ann.client.lock.setPasscode("pin", PIN);
    await deliver(ann, bob, "hello");
    return { ann, bob };
}

test("a locked client holds on to nothing that had the key", async () => {
    const { ann } = await unlockedChat();
    const parts = Object.entries(ann.messenger).map(([name, part]) => ({
        name,
        ref: new WeakRef(part),
    }));

    ann.client.lock.lockNow();

    await expect
        .poll(() => {
            collectGarbage();
            return parts
                .filter(({ ref }) => ref.deref())
                .map(({ name }) => name);
        })
        .toEqual([]);
});

test("what was last stored does not stay in the encoder's buffer", async () => {
    const { ann, bob } = await unlockedChat();
    const isInBuffer = () => Buffer.from(pack(0).buffer).includes(TEXT);
    // So that nothing more is encoded, which would move on to another buffer in the end.
    await bob.client.close();
    ann.setOnline(false);
    while (!isInBuffer())
        await ann.messenger.timeline.saveDraft(bob.id, { text: TEXT });

    await ann.messenger.close();

    expect(isInBuffer()).toBe(false);
});
