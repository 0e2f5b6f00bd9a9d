import type { ConversationSettings } from "@ems/protocol";

import { LIMITS } from "@ems/protocol";

import type { Message } from "../timeline/messages.ts";
import type { ReactionTotal } from "../timeline/reactions.ts";
import type { Channel } from "./types.ts";

/** Whether the channel allows this emoji as a reaction. */
export function allowsReaction(
    { reactions }: ConversationSettings,
    emoji: string,
): boolean {
    return (
        reactions === "all" ||
        reactions.some((allowed) => bare(allowed) === bare(emoji))
    );
}

/** What the user may do to a post. */
export function postActions(
    { can, memberKey }: Channel,
    message: Message,
    now: number,
): Record<"delete" | "edit" | "pin" | "react", boolean> {
    const own = message.authorId === memberKey;
    const published = isPublished(message);
    const hasText = published && "text" in message.content;
    return {
        delete: published && can({ own, type: "deletePost" }),
        edit: hasText && can({ own, type: "editPost" }),
        pin: published && can({ type: "pin" }),
        react: takesReactions(message, now) && can({ type: "react" }),
    };
}

/** A post's pills, most used first: the relay's totals with your own latest choice. */
export function postReactions(
    { post }: Message,
    settings: ConversationSettings,
): ReactionTotal[] {
    if (!post) return [];
    const { mine, reactions } = post.tally;
    const chosen = post.queuedReaction ? post.queuedReaction.emoji : mine;
    const totals = new Map<string, ReactionTotal>();
    function add(emoji: string, count: number): ReactionTotal {
        const total = totals.get(bare(emoji)) ?? {
            count: 0,
            emoji,
            mine: false,
        };
        total.count = Math.max(0, total.count + count);
        totals.set(bare(emoji), total);
        return total;
    }
    for (const { count, emoji } of reactions) add(emoji, count);
    if (mine !== null) add(mine, -1);
    if (chosen !== null) add(chosen, 1).mine = true;
    return [...totals.values()]
        .filter(
            ({ count, emoji }) => count > 0 && allowsReaction(settings, emoji),
        )
        .sort((a, b) => b.count - a.count || (a.emoji < b.emoji ? -1 : 1));
}

/** The relay counts reactions and views for a post's first 30 days. */
export function takesReactions(message: Message, now: number): boolean {
    return (
        isPublished(message) &&
        message.post?.reactionKey !== undefined &&
        now - message.sentAt < LIMITS.relayRetentionMs
    );
}

/** Keyboards differ on the variation selector, so ❤ and ❤️ are one reaction. */
function bare(emoji: string): string {
    return emoji.replaceAll("\ufe0f", "");
}

/** Whether the relay has the post, and it has not been deleted. */
function isPublished({ content, post }: Message): boolean {
    return post?.chainLength !== undefined && content.kind !== "deleted";
}
