import type { OwnTally, Tally } from "@ems/protocol";

import { openReactionToken } from "@ems/crypto";
import { emojiSchema } from "@ems/protocol";
import { isEqual } from "es-toolkit";

import type { Transaction } from "../storage/storage.ts";
import type { Message } from "../timeline/messages.ts";
import type { PostDetails } from "./types.ts";

import { updateMessages } from "../timeline/messages.ts";

export function storeTallies(
    tx: Transaction,
    channelId: string,
    tallies: readonly (OwnTally | Tally)[],
): Promise<void> {
    const byPost = new Map(tallies.map((tally) => [tally.postId, tally]));
    return updateMessages(tx, channelId, [...byPost.keys()], (message) => {
        const tally = byPost.get(message.id);
        return tally && withTally(message, tally);
    });
}

/** The post with these totals, or nothing if it has them already. */
export function withTally(
    { conversationId: channelId, id: postId, post }: Message,
    counted: OwnTally | Tally,
): undefined | { post: PostDetails } {
    const reactionKey = post?.reactionKey;
    if (!reactionKey) return undefined;
    // A subscriber can send any bytes, and the relay counts them all.
    const emojiOf = (token: Uint8Array): string | undefined =>
        emojiSchema.safeParse(
            openReactionToken({ channelId, postId, reactionKey }, token),
        ).data;
    const tally = {
        mine:
            "mine" in counted
                ? ((counted.mine && emojiOf(counted.mine)) ?? null)
                : post.tally.mine,
        reactions: counted.reactions.flatMap(({ count, token }) => {
            const emoji = emojiOf(token);
            return emoji ? [{ count, emoji }] : [];
        }),
        views: counted.views,
    };
    return isEqual(tally, post.tally)
        ? undefined
        : { post: { ...post, tally } };
}
