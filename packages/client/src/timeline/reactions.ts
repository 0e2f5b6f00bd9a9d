import type { Message } from "./messages.ts";

export interface ReactionTotal {
    count: number;
    emoji: string;
    mine: boolean;
}

/** A message's pills, most used first. */
export function reactionTotals(
    { reactions = {} }: Message,
    ownId: string,
): ReactionTotal[] {
    const totals = new Map<string, ReactionTotal>();
    for (const [userId, { emoji }] of Object.entries(reactions)) {
        if (emoji === null) continue;
        const total = totals.get(emoji) ?? { count: 0, emoji, mine: false };
        total.count += 1;
        total.mine ||= userId === ownId;
        totals.set(emoji, total);
    }
    return [...totals.values()].sort((a, b) => b.count - a.count);
}

/** The later choice wins, so devices agree in whatever order choices reach them. */
export function withReaction(
    { reactions = {} }: Message,
    userId: string,
    choice: { at: number; emoji: null | string },
): Partial<Message> | undefined {
    const earlier = reactions[userId];
    const isLater =
        !earlier ||
        choice.at > earlier.at ||
        (choice.at === earlier.at &&
            (choice.emoji ?? "") > (earlier.emoji ?? ""));
    return isLater
        ? { reactions: { ...reactions, [userId]: choice } }
        : undefined;
}
