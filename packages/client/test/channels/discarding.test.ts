import { expect, test } from "vitest";

import {
    channelsOf,
    channelWith,
    expectTexts,
    goOffline,
    goOnline,
    post,
    postsOf,
} from "./support.ts";

test("discarding a post whose answer was lost takes it back from subscribers", async () => {
    const { ann, bob, id } = await channelWith(["bob"]);
    await post(ann, id, "first");
    ann.onIncoming = () => [];
    const postId = await channelsOf(ann).posts.sendText(id, "regretted");
    await expectTexts(bob, id, ["first", "regretted"]);
    await goOffline(ann);
    ann.onIncoming = undefined;

    await ann.messenger.timeline.discard(id, postId);
    await ann.restart();
    await goOnline(ann);

    await expectTexts(bob, id, ["first", "[deleted]"]);
    await expect.poll(() => postsOf(ann, id)).toHaveLength(1);
});

test("discarding a post that never left publishes nothing, and holds up no other", async () => {
    const { ann, bob, id } = await channelWith(["bob"]);
    await goOffline(ann);
    const postId = await channelsOf(ann).posts.sendText(id, "regretted");
    await ann.messenger.timeline.discard(id, postId);
    await goOnline(ann);

    await post(ann, id, "next");

    for (const device of [ann, bob]) await expectTexts(device, id, ["next"]);
});
