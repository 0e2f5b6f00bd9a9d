import { expect, test } from "vitest";

import { deliver } from "../support/chatting.ts";
import { createWorld } from "../support/world.ts";

const END_OF_TIME = 8.64e15;

test("nobody can date their burn default so late that it can never be changed", async () => {
    let frozenAt;
    const world = await createWorld();
    const [ann, bob] = await Promise.all([
        world.person("ann"),
        world.person("bob", {
            adapt: (platform) => ({
                ...platform,
                clock: { ...platform.clock, now: () => frozenAt ?? Date.now() },
            }),
        }),
    ]);
    await ann.messenger.chats.open(bob.id);
    await deliver(ann, bob, "hello");
    frozenAt = END_OF_TIME;
    await bob.messenger.chats.setBurnDefault(ann.id, 5);
    frozenAt = undefined;
    await deliver(bob, ann, "stuck?");

    await ann.messenger.chats.setBurnDefault(bob.id, 60);

    await expect
        .poll(() => ann.messenger.timeline.list.getState().byId.get(bob.id))
        .toMatchObject({ burnDefault: { seconds: 60 } });
});
