import type {
    ChatCompletionChunk,
    ChatCompletionMessageParam,
    ChatCompletionTool,
} from "openai/resources/chat/completions";

import { LIMITS, ProtocolError, SECOND_MS } from "@ems/protocol";
import OpenAI, { APIError } from "openai";

import type { Services } from "../services.ts";

/** Text and tool calls together. A model that goes on past it is looping. */
const LONGEST_OUTPUT = 4 * LIMITS.messageLength;

export interface Completion {
    calls: { arguments: string; name: string }[];
    text: string;
}

/** Resolves only with a whole answer, and otherwise rejects with one of the `model_` codes. */
export type Model = (prompt: Prompt) => Promise<Completion>;

interface Prompt {
    messages: ChatCompletionMessageParam[];
    onText?: (piece: string) => void;
    signal?: AbortSignal;
    tools?: ChatCompletionTool[];
}

export function brokenReply(cause: string): ProtocolError {
    return new ProtocolError("model_failed", cause);
}

/** Nothing unless the operator has named a server. */
export function connectModel({ log, settings }: Services): Model | undefined {
    const { EMS_MODEL_KEY, EMS_MODEL_NAME, EMS_MODEL_URL } = settings;
    if (!EMS_MODEL_URL || !EMS_MODEL_NAME) return undefined;
    // Whatever is left out here, the library takes from OPENAI_ variables or its hosted defaults.
    const client = new OpenAI({
        apiKey: EMS_MODEL_KEY ?? "none",
        baseURL: EMS_MODEL_URL,
        fetchOptions: { redirect: "error" },
        logLevel: "off",
        maxRetries: 0,
        organization: null,
        project: null,
    });

    return async ({ onText, signal, ...prompt }) => {
        const deadline = AbortSignal.timeout(
            Math.ceil(settings.EMS_MODEL_TIMEOUT_SEC * SECOND_MS),
        );
        try {
            const chunks = await client.chat.completions.create(
                { ...prompt, model: EMS_MODEL_NAME, stream: true },
                {
                    signal: signal
                        ? AbortSignal.any([deadline, signal])
                        : deadline,
                },
            );
            return await collect(chunks, onText);
        } catch (error) {
            const failure = deadline.aborted
                ? new ProtocolError("model_timeout", "The model took too long")
                : error instanceof ProtocolError
                  ? error
                  : brokenReply("The model could not be reached, or failed");
            // Never the error itself, which may quote the prompt.
            const status: unknown = error instanceof APIError && error.status;
            if (!signal?.aborted)
                log.warn({ status: status || undefined }, failure.message);
            throw failure;
        }
    };
}

/** What a demo answers with when it has no model. */
export function standIn(
    { settings }: Services,
    language: string,
    text: string,
): string {
    if (settings.demo) return `[${language}] ${text}`;
    throw new ProtocolError("model_off", "This server has no model");
}

async function collect(
    chunks: AsyncIterable<ChatCompletionChunk>,
    onText: Prompt["onText"],
): Promise<Completion> {
    const calls = new Map<number, Completion["calls"][number]>();
    let text = "";
    let length = 0;
    let ending: null | string = null;
    for await (const {
        choices: [choice],
    } of chunks) {
        if (!choice) continue;
        const { content, refusal, tool_calls: pieces } = choice.delta;
        ending = choice.finish_reason ?? ending;
        if (refusal || ending === "content_filter")
            throw new ProtocolError("model_refused", "The model refused");
        for (const { function: piece, index } of pieces ?? []) {
            const call = calls.get(index) ?? { arguments: "", name: "" };
            call.arguments += piece?.arguments ?? "";
            call.name ||= piece?.name ?? "";
            calls.set(index, call);
            length += 1 + (piece?.arguments?.length ?? 0);
        }
        if (typeof (content ?? "") !== "string")
            throw brokenReply("The model's reply is not text");
        length += content?.length ?? 0;
        if (length > LONGEST_OUTPUT)
            throw brokenReply("The model's reply is too long");
        if (!content) continue;
        text += content;
        onText?.(content);
    }
    if (ending !== "stop" && ending !== "tool_calls")
        throw brokenReply("The model's reply was cut off");
    if (text.trim() === "" && calls.size === 0)
        throw brokenReply("The model's reply is empty");
    return { calls: [...calls.values()], text: text.trim() };
}
