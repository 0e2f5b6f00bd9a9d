import type { AssistantTurn } from "@ems/protocol";

import { ASSISTANT_LIMITS, LIMITS } from "@ems/protocol";

import type { Message } from "../timeline/messages.ts";

import { textOf } from "../timeline/content.ts";

/** Leaves a small model's context with room for the notes and the answer. */
const HISTORY_LENGTH = 12_000;

/** A moment as the device's clock shows it, in the form of a task's `due`. */
export function localTime(at: number): string {
    const offsetMs = new Date(at).getTimezoneOffset() * 60_000;
    return new Date(at - offsetMs).toISOString().slice(0, 16).replace("T", " ");
}

/** The end of the chat, from one of the user's messages on. The stand-in's lines are left out. */
export function recentTurns(messages: readonly Message[]): AssistantTurn[] {
    const turns: AssistantTurn[] = [];
    let length = 0;
    for (const message of messages.slice(-ASSISTANT_LIMITS.turns).reverse()) {
        const { content, standIn, state } = message;
        const text = textOf(content).slice(0, LIMITS.messageLength);
        length += text.length;
        if (length > HISTORY_LENGTH) break;
        if (content.kind === "task")
            turns.unshift({ role: "task", task: content.task });
        else if (!standIn)
            turns.unshift({
                role: state === "received" ? "assistant" : "user",
                text,
            });
    }
    return turns.slice(turns.findIndex(({ role }) => role === "user"));
}
