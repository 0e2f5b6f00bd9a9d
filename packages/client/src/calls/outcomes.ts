import type { CallStatus } from "@ems/protocol";

import type { Place } from "./joining.ts";
import type { CallResult } from "./lines.ts";
import type { CallEnding, CallView, Participant } from "./types.ts";

/** Why the relay no longer has a seat for this device. */
export function endingOf({ isGroup, reply, seats }: CallStatus): CallEnding {
    if (isGroup || seats.length > 0) return "dropped";
    return reply === "busy" || reply === "declined" ? reply : "finished";
}

export function phaseOf(
    participants: Participant[],
    { isGroup, reply }: CallStatus,
    { connectedAt }: CallView,
): CallView["phase"] {
    const has = (wanted: Participant["status"]): boolean =>
        participants.some(({ status }) => status === wanted);
    if (has("connected")) return "connected";
    if (has("reconnecting")) return "reconnecting";
    if (isGroup) return has("connecting") ? "connecting" : "waiting";
    if (connectedAt) return "reconnecting";
    return reply === "answered" ? "connecting" : "calling";
}

export function resultOf(
    { connectedAt, phase }: CallView,
    { status }: Place,
    ending: CallView["ending"],
    now: number,
): CallResult {
    if (connectedAt)
        return {
            durationMs: Math.max(0, now - connectedAt),
            outcome: "answered",
        };
    if (ending === "busy" || ending === "declined") return { outcome: ending };
    const wasAlone = phase === "calling" || phase === "waiting";
    return {
        outcome: wasAlone && status.reply !== "answered" ? "missed" : "failed",
    };
}
