import type { ClientEvent, FrameEvent, ServerEvent } from "@ems/protocol";
import type { ClientOptions } from "ws";

import {
    decodeFrame,
    encodeFrame,
    ProtocolError,
    serverEventSchema,
    SOCKET_PATH,
} from "@ems/protocol";
import { once } from "node:events";
import { WebSocket } from "ws";

import type { WireLogin } from "./accounts.ts";

export interface WireSocket {
    /** Resolves to the close code. */
    closed: Promise<number>;
    /** Everything received, but for replies that a `request` took. */
    events: ServerEvent[];
    of: <Type extends ServerEvent["type"]>(
        type: Type,
    ) => (ServerEvent & { type: Type })[];
    raw: WebSocket;
    /** Resolves to the reply's result, or rejects with its refusal. */
    request: (event: ClientEvent) => Promise<unknown>;
    send: (...events: FrameEvent[]) => void;
}

/** A socket that has said hello. With `resumeAfter: "locked"`, it says so as a locked app would. */
export async function connect(
    { accessToken, url }: Pick<WireLogin, "accessToken" | "url">,
    resumeAfter: "locked" | number = 0,
    options: ClientOptions = {},
): Promise<WireSocket> {
    const socket = await openSocket(url, {}, options);
    await socket.request({
        accessToken,
        resumeAfter: resumeAfter === "locked" ? undefined : resumeAfter,
        type: "hello",
    });
    return socket;
}

export async function openSocket(
    url: string,
    headers: Record<string, string> = {},
    options: ClientOptions = {},
): Promise<WireSocket> {
    const raw = new WebSocket(url.replace(/^http/, "ws") + SOCKET_PATH, {
        ...options,
        headers,
    });
    const events: ServerEvent[] = [];
    const waiting = new Map<
        number | undefined,
        PromiseWithResolvers<unknown>
    >();
    let lastRef = 0;

    raw.on("message", (frame: Buffer) => {
        for (const item of decodeFrame(frame)) {
            const event = serverEventSchema.parse(item);
            const request = event.type === "reply" && waiting.get(event.ref);
            if (!request) events.push(event);
            else if (event.error)
                request.reject(ProtocolError.from(event.error));
            else request.resolve(event.result);
            if (request) waiting.delete(event.ref);
        }
    });
    raw.on("error", () => {
        raw.terminate();
    });
    const closed = new Promise<number>((resolve) =>
        raw.once("close", (code) => {
            for (const { reject } of waiting.values())
                reject(new Error(`The socket closed with ${code}`));
            resolve(code);
        }),
    );
    await once(raw, "open");

    const send: WireSocket["send"] = (...outgoing) => {
        raw.send(encodeFrame(outgoing));
    };
    return {
        closed,
        events,
        of: (type) =>
            events.filter(
                (event): event is ServerEvent & { type: typeof type } =>
                    event.type === type,
            ),
        raw,
        request(event) {
            const request = Promise.withResolvers();
            lastRef += 1;
            waiting.set(lastRef, request);
            send({ ...event, ref: lastRef });
            return request.promise;
        },
        send,
    };
}
