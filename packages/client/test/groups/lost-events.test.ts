import { expect, test } from "vitest";

import { say, startGroup } from "./support.ts";

function loseNextKey(reader, sender) {
    reader.onIncoming = (event) => {
        if (event.type !== "message.send" || event.from !== sender.id)
            return [event];
        reader.onIncoming = undefined;
        return [{ ...event, ciphertext: event.ciphertext.slice(0, -1) }];
    };
}

test("a deletion whose sender key was lost on a broken session is sent again", async () => {
    const { ann, bob, cat, id } = await startGroup();
    const messageId = await say(bob, id, "against the rules", [ann, cat]);
    loseNextKey(cat, ann);

    await ann.messenger.chats.deleteForEveryone(id, messageId);

    await expect
        .poll(() => cat.messenger.timeline.find(id, messageId))
        .toMatchObject({ content: { kind: "deleted" } });
    expect(cat.onIncoming).toBeUndefined();
});

test("so is a reaction", async () => {
    const { ann, bob, cat, id } = await startGroup();
    const messageId = await say(bob, id, "summit at noon", [ann, cat]);
    loseNextKey(cat, ann);

    await ann.messenger.chats.react(id, messageId, "👍");

    await expect
        .poll(() => cat.messenger.timeline.find(id, messageId))
        .toMatchObject({ reactions: { [ann.id]: { emoji: "👍" } } });
    expect(cat.onIncoming).toBeUndefined();
});
