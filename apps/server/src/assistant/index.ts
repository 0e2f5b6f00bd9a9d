import type { AssistantEvent, AssistantRequest } from "@ems/protocol";

import {
    ASSISTANT_PATH,
    assistantRequestSchema,
    HOUR_MS,
    MIB,
    parseInput,
    randomId,
} from "@ems/protocol";
import { PassThrough } from "node:stream";

import type { Login } from "../auth/logins.ts";
import type { TokenService } from "../auth/tokens.ts";
import type { Feature } from "../feature.ts";
import type { Rate } from "../limits/limiter.ts";
import type { Services } from "../services.ts";

import { connectModel, standIn } from "../ai/model.ts";
import { admitLogin } from "../http/raw-route.ts";
import { toRefusal } from "../refusal.ts";
import { forgetPastDays, spendMessage } from "./allowance.ts";
import { promptFor } from "./prompt.ts";
import { readCalls, TOOLS } from "./tools.ts";

const QUESTIONS: Rate = {
    count: 300,
    perMs: HOUR_MS,
    what: "assistant messages",
};

export function createAssistant(
    services: Services,
    tokens: TokenService,
): Feature {
    const { crypto, limiter, log } = services;
    const model = connectModel(services);

    async function answer(
        request: AssistantRequest,
        onText: (text: string) => void,
        signal: AbortSignal,
    ): Promise<AssistantEvent> {
        if (!model) {
            const asked = request.turns.findLast((turn) => "text" in turn);
            onText(standIn(services, request.locale, asked?.text ?? ""));
            return { changed: [], standIn: true, type: "done" };
        }
        const { calls } = await model({
            messages: promptFor(request),
            onText,
            signal,
            tools: TOOLS,
        });
        const changed = readCalls(calls, request.tasks, () => randomId(crypto));
        return { changed, standIn: false, type: "done" };
    }

    async function stream(
        request: AssistantRequest,
        lines: PassThrough,
        refund: () => Promise<unknown>,
    ): Promise<void> {
        const send = (event: AssistantEvent): void => {
            lines.write(`${JSON.stringify(event)}\n`);
        };
        const left = new AbortController();
        lines.once("close", () => {
            left.abort();
        });
        try {
            const sendText = (text: string): void => {
                send({ text, type: "text" });
            };
            send(await answer(request, sendText, left.signal));
        } catch (error) {
            // Hanging up just before the end must not make a reply free.
            if (left.signal.aborted) return;
            await refund().catch((err: unknown) => {
                log.error({ err }, "A failed message is still counted");
            });
            send({ error: toRefusal(error, log).toDetail(), type: "error" });
        }
        lines.end();
    }

    return {
        mount(app) {
            const callers = new WeakMap<object, Login>();
            app.post(ASSISTANT_PATH, {
                bodyLimit: 2 * MIB,
                async handler(request, reply) {
                    const { userId } = callers.get(request) as Login;
                    const input = parseInput(
                        assistantRequestSchema,
                        request.body,
                    );
                    await limiter.take(QUESTIONS, userId);
                    const lines = new PassThrough();
                    void stream(
                        input,
                        lines,
                        await spendMessage(services, userId),
                    );
                    return reply
                        .type("application/x-ndjson")
                        .header("cache-control", "no-store")
                        .header("x-accel-buffering", "no")
                        .send(lines);
                },
                async onRequest(request) {
                    callers.set(
                        request,
                        await admitLogin(services, tokens, request),
                    );
                },
            });
        },
        sweep: () => forgetPastDays(services),
    };
}
