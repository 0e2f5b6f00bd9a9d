import type { ClientEvent, FrameEvent, ServerEvent } from "@ems/protocol";

import {
    checkInput,
    decodeFrame,
    encodeFrame,
    ProtocolError,
    serverEventSchema,
    SOCKET_CLOSE,
} from "@ems/protocol";

import type { Platform } from "../platform.ts";

import { ClientError } from "../errors.ts";

/** One socket, from opening to closing, with replies matched to their requests. */
export interface Link {
    close(): void;
    /** Resolves, with the reason, when the socket closes. */
    closed: Promise<Error>;
    request(event: ClientEvent): Promise<unknown>;
    send(event: ClientEvent): void;
}

export function openLink(
    platform: Platform,
    url: string,
    timeoutMs: number,
    onEvent: (event: ServerEvent) => void,
): Link {
    const waiting = new Map<number, (result: unknown, error?: Error) => void>();
    let unsent: Uint8Array[] | undefined = [];
    let lastRef = 0;
    let closedBy: Error | undefined;
    let announceClosed: (reason: Error) => void;
    const closed = new Promise<Error>((resolve) => (announceClosed = resolve));

    const socket = platform.openSocket(url, {
        onClose(code) {
            close(
                code === SOCKET_CLOSE.unauthorized
                    ? new ProtocolError("unauthorized", "The login has ended")
                    : new ClientError("offline"),
            );
        },
        onFrame(frame) {
            let events: unknown[];
            try {
                events = decodeFrame(frame);
            } catch {
                close(new ClientError("offline"));
                return;
            }
            events.forEach(receive);
        },
        onOpen() {
            const frames = unsent ?? [];
            unsent = undefined;
            if (!closedBy) for (const frame of frames) socket.send(frame);
        },
    });

    function close(reason: Error): void {
        if (closedBy) return;
        closedBy = reason;
        socket.close();
        for (const settle of waiting.values()) settle(undefined, reason);
        announceClosed(reason);
    }

    function receive(unchecked: unknown): void {
        // An event that only a newer app knows is passed over.
        const { data: event } = checkInput(serverEventSchema, unchecked);
        if (!event || closedBy) return;
        if (event.type !== "reply") onEvent(event);
        else if (event.ref !== undefined) {
            const error = event.error && ProtocolError.from(event.error);
            waiting.get(event.ref)?.(event.result, error);
        }
    }

    function send(event: FrameEvent): void {
        if (closedBy) return;
        const frame = encodeFrame([event]);
        if (unsent) unsent.push(frame);
        else socket.send(frame);
    }

    return {
        close() {
            close(new ClientError("offline"));
        },
        closed,
        request: (event) =>
            new Promise((resolve, reject) => {
                if (closedBy) throw closedBy;
                const ref = (lastRef += 1);
                // A socket that stays silent is dead, whatever the system says.
                const timer = setTimeout(() => {
                    close(new ClientError("timeout"));
                }, timeoutMs);
                waiting.set(ref, (result, error) => {
                    clearTimeout(timer);
                    waiting.delete(ref);
                    if (error) reject(error);
                    else resolve(result);
                });
                send({ ...event, ref });
            }),
        send,
    };
}
