import type { AssistantEvent, AssistantRequest } from "@ems/protocol";

import {
    ASSISTANT_PATH,
    assistantEventSchema,
    ProtocolError,
} from "@ems/protocol";
import { attempt } from "es-toolkit";

import type { Login } from "../auth/logins.ts";

import { ClientError } from "../errors.ts";
import { refusalOf } from "../network/request.ts";

export type Reply = Extract<AssistantEvent, { type: "done" }> & {
    text: string;
};

/**
 * Calls `onText` with the reply so far, each time that it grows. It uses `fetch`, since axios
 * cannot stream an answer on a phone.
 */
export async function requestReply(
    { accessToken, serverUrl }: Login,
    request: AssistantRequest,
    signal: AbortSignal,
    onText: (text: string) => void,
): Promise<Reply> {
    const response = await fetch(serverUrl + ASSISTANT_PATH, {
        body: JSON.stringify(request),
        headers: {
            authorization: `Bearer ${accessToken}`,
            "content-type": "application/json",
        },
        method: "POST",
        redirect: "error",
        signal,
    }).catch(unreachable);
    if (!response.ok || !response.body)
        throw refusalOf(
            response.status,
            await response.json().catch(() => undefined),
        );

    const reader = (response.body as ReadableStream<Uint8Array>).getReader();
    const decoder = new TextDecoder();
    let unfinished = "";
    let text = "";
    for (;;) {
        const { done, value } = await reader.read().catch(unreachable);
        if (done) unreachable();
        const lines = (
            unfinished + decoder.decode(value, { stream: true })
        ).split("\n");
        unfinished = lines.pop() ?? "";
        for (const event of lines.map(readEvent)) {
            if (event.type === "error") throw ProtocolError.from(event.error);
            if (event.type === "done") return { ...event, text: text.trim() };
            text += event.text;
        }
        onText(text);
    }
}

function readEvent(line: string): AssistantEvent {
    const [, event] = attempt(() =>
        assistantEventSchema.parse(JSON.parse(line)),
    );
    if (event) return event;
    throw new ClientError("untrusted_reply");
}

function unreachable(): never {
    throw new ClientError("offline");
}
