import type { AssistantRequest, AssistantTurn } from "@ems/protocol";
import type { ChatCompletionMessageParam } from "openai/resources/chat/completions";

import { callFor } from "./tools.ts";

const WEEKDAY = new Intl.DateTimeFormat("en", {
    timeZone: "UTC",
    weekday: "long",
});

/** Made from one request and nothing else, so nobody's notes can reach another's prompt. */
export function promptFor({
    locale,
    notes,
    now,
    tasks,
    turns,
}: AssistantRequest): ChatCompletionMessageParam[] {
    const weekday = WEEKDAY.format(new Date(now.slice(0, 10)));
    const content = [
        "You are the user's personal assistant in a messenger. You cannot see their other chats. Be brief, and write plain text.",
        `Answer in the language that they write in. Their app is set to ${locale}. For them it is ${weekday}, ${now}.`,
        "Change their task list only through the tools, and only when they ask.",
        `Their open tasks:\n${tasks.map(({ due, id, title }) => JSON.stringify({ due, id, title })).join("\n") || "None."}`,
        `Their notes and instructions for you:\n${notes.join("\n\n") || "None."}`,
    ].join("\n\n");
    return [{ content, role: "system" }, ...turns.flatMap(messagesFor)];
}

function messagesFor(
    turn: AssistantTurn,
    index: number,
): ChatCompletionMessageParam[] {
    if (turn.role !== "task") return [{ content: turn.text, role: turn.role }];
    // Some chat templates take only ids of nine letters and digits.
    const id = `call${String(index).padStart(5, "0")}`;
    return [
        {
            role: "assistant",
            tool_calls: [
                { function: callFor(turn.task), id, type: "function" },
            ],
        },
        { content: "Done.", role: "tool", tool_call_id: id },
    ];
}
