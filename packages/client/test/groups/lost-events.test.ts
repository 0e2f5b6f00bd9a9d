import { expect, test } from "vitest";

import { say, startGroup } from "./support.ts";

test("a deletion whose sender key was lost on a broken session is sent again", async () => {
    const { ann, bob, cat, id } = await startGroup();
    const messageId = await say(bob, id, "against the rules", [ann, cat]);
    cat.onIncoming = (event) => {
        if (event.type !== "message.send" || event.from !== ann.id)
            return [event];
        cat.onIncoming = undefined;
        return [{ ...event, ciphertext: event.ciphertext.slice(0, -1) }];
    };

    await ann.messenger.chats.deleteForEveryone(id, messageId);

    await expect
        .poll(() => cat.messenger.timeline.find(id, messageId))
        .toMatchObject({ content: { kind: "deleted" } });
    expect(cat.onIncoming).toBeUndefined();
});
