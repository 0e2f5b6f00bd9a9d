import type { IncomingHttpHeaders, ServerResponse } from "node:http";
import type { AddressInfo } from "node:net";

import { once } from "node:events";
import { createServer } from "node:http";
import { json } from "node:stream/consumers";

export interface ModelRequest {
    headers: IncomingHttpHeaders;
    messages: { content?: string; role: string }[];
    model: string;
    stream?: boolean;
}

/** A local server that speaks the OpenAI chat API, and says what a test tells it to. */
export interface ScriptedModel {
    close: () => Promise<void>;
    requests: ModelRequest[];
    /** A text is a whole reply. A function writes its own, well or badly. */
    script: ((reply: ModelReply) => unknown) | string;
    /** What connects the server or the bot to it. */
    settings: Record<string, string>;
}

interface ModelReply {
    /** Sends a tool call, with its arguments split in two as real servers do. */
    call: (name: string, input: object | string) => void;
    delta: (delta: object) => void;
    finish: (reason?: string) => void;
    raw: ServerResponse;
    say: (text: string) => void;
}

export async function startScriptedModel(
    script: ScriptedModel["script"] = "OK",
): Promise<ScriptedModel> {
    const server = createServer((request, response) => {
        void json(request).then((body) => {
            model.requests.push({
                ...(body as ModelRequest),
                headers: request.headers,
            });
            const reply = replyOn(response);
            if (typeof model.script !== "string") return model.script(reply);
            reply.say(model.script);
            reply.finish();
            return undefined;
        });
    });
    await once(server.listen(0, "127.0.0.1"), "listening");
    const { port } = server.address() as AddressInfo;
    const model: ScriptedModel = {
        async close() {
            server.closeAllConnections();
            await once(server.close(), "close");
        },
        requests: [],
        script,
        settings: {
            EMS_MODEL_NAME: "scripted",
            EMS_MODEL_URL: `http://127.0.0.1:${port}/v1`,
        },
    };
    return model;
}

function replyOn(raw: ServerResponse): ModelReply {
    let calls = 0;
    function send(delta: object, reason: null | string = null): void {
        if (!raw.headersSent)
            raw.writeHead(200, { "content-type": "text/event-stream" });
        const choice = {
            delta: { role: "assistant", ...delta },
            finish_reason: reason,
            index: 0,
        };
        raw.write(
            `data: ${JSON.stringify({ choices: [choice], id: "reply" })}\n\n`,
        );
    }
    return {
        call(name, input) {
            const text =
                typeof input === "string" ? input : JSON.stringify(input);
            const index = calls++;
            for (const piece of [
                { arguments: text.slice(0, 3), name },
                { arguments: text.slice(3) },
            ])
                send({ tool_calls: [{ function: piece, index }] });
        },
        delta: send,
        finish(reason = calls > 0 ? "tool_calls" : "stop") {
            send({}, reason);
            raw.end("data: [DONE]\n\n");
        },
        raw,
        say(content) {
            send({ content });
        },
    };
}
