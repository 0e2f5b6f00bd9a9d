import { timeSchema } from "@ems/protocol";
import { z } from "zod";

import type { Transaction } from "../storage/storage.ts";
import type { Message } from "../timeline/messages.ts";

import { findMessage, saveMessages } from "../timeline/messages.ts";

/** Each overrules those before it, so devices agree in whatever order they hear. */
const OUTCOMES = ["missed", "busy", "declined", "answered", "failed"] as const;

export const callResultSchema = z.object({
    durationMs: timeSchema.optional(),
    outcome: z.enum(OUTCOMES),
});

/** A call's line in the chat. Its author is the caller, and it has no result while it rings. */
export interface CallLine {
    isOwn: boolean;
    kind: "call";
    result?: CallResult;
    video: boolean;
}

export type CallResult = z.infer<typeof callResultSchema>;

/** Resolves with the line if that made it a missed call, which deserves a notification. */
export async function settleLine(
    tx: Transaction,
    conversationId: string,
    callId: string,
    result: CallResult,
): Promise<Message | undefined> {
    const line = await findMessage(tx, conversationId, callId);
    if (line?.content.kind !== "call") return undefined;
    const { content } = line;
    if (content.result && weight(content.result) >= weight(result))
        return undefined;
    const isMissed =
        !content.isOwn &&
        (result.outcome === "missed" || result.outcome === "busy");
    const isNews = isMissed && !content.result;
    const settled = {
        ...line,
        content: { ...content, result },
        unread: isNews || (isMissed && line.unread),
    };
    await saveMessages(tx, [settled]);
    return isNews ? settled : undefined;
}

function weight({ durationMs, outcome }: CallResult): number {
    return durationMs === undefined
        ? OUTCOMES.indexOf(outcome)
        : OUTCOMES.length + durationMs;
}
