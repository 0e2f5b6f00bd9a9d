import type { Logger } from "pino";

import { SECOND_MS } from "@ems/client";
import OpenAI from "openai";

import type { Passage } from "./knowledge.ts";
import type { Settings } from "./settings.ts";

const NO_ANSWER = "NO_ANSWER";
const LONGEST_ANSWER = 4000;

/** Words an answer from the passages. It says so if they hold none, or if the model let it down. */
export type Model = (
    question: string,
    passages: Passage[],
) => Promise<"failed" | "no-answer" | { text: string }>;

/** The bot calls the model itself, so that a customer's words never pass through the relay. */
export function connectModel(
    settings: Settings,
    log: Logger,
): Model | undefined {
    const {
        EMS_MODEL_KEY,
        EMS_MODEL_NAME,
        EMS_MODEL_TIMEOUT_SEC,
        EMS_MODEL_URL,
    } = settings;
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

    async function complete(
        question: string,
        passages: Passage[],
        model: string,
    ): Promise<string> {
        const chunks = await client.chat.completions.create(
            {
                messages: [
                    { content: instructionsFor(passages), role: "system" },
                    { content: question, role: "user" },
                ],
                model,
                stream: true,
            },
            {
                signal: AbortSignal.timeout(
                    Math.ceil(EMS_MODEL_TIMEOUT_SEC * SECOND_MS),
                ),
            },
        );
        let text = "";
        for await (const {
            choices: [choice],
        } of chunks) {
            text += choice?.delta.content ?? "";
            if (text.length > LONGEST_ANSWER) break;
            if (choice?.finish_reason === "stop") return text.trim();
        }
        return "";
    }

    return async (question, passages) => {
        // The error is dropped, since it may quote the question.
        const text = await complete(question, passages, EMS_MODEL_NAME).catch(
            () => "",
        );
        if (text) return text.includes(NO_ANSWER) ? "no-answer" : { text };
        log.warn("The model gave no whole answer, so a passage is quoted");
        return "failed";
    };
}

function instructionsFor(passages: Passage[]): string {
    return [
        "You answer a customer for a business, briefly, in plain text and in the customer's language.",
        `Use only these passages from its documents. If they do not answer the question, reply with ${NO_ANSWER} alone.`,
        ...passages.map(({ text, title }) => `From "${title}":\n${text}`),
    ].join("\n\n");
}
