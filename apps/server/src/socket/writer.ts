import type { ServerEvent } from "@ems/protocol";
import type { WebSocket } from "ws";

import { encodeFrame, LIMITS, MIB, SOCKET_CLOSE } from "@ems/protocol";

/** What may wait for a client that does not read. Past it, the socket is closed. */
const MAX_BUFFERED_BYTES = 8 * MIB;

/** Events encoded once, to be sent to any number of sockets. */
export type Encoded = readonly Uint8Array[];

export interface Writer {
    /** Sends what is queued first. */
    close: (code: number) => void;
    send: (event: ServerEvent) => void;
    /** Sends what is queued first. */
    sendEncoded: (encoded: Encoded) => void;
}

/** The events of one turn of the event loop leave in one frame. */
export function createWriter(socket: WebSocket): Writer {
    let queue: ServerEvent[] = [];

    function write(frames: Encoded): void {
        if (socket.readyState !== socket.OPEN) return;
        if (socket.bufferedAmount > MAX_BUFFERED_BYTES)
            socket.close(SOCKET_CLOSE.tooSlow);
        else for (const frame of frames) socket.send(frame);
    }

    function flush(): void {
        if (queue.length === 0) return;
        const events = queue;
        queue = [];
        write(encodeOnce(events));
    }

    return {
        close(code) {
            flush();
            socket.close(code);
        },
        send(event) {
            if (queue.push(event) === 1) setImmediate(flush);
        },
        sendEncoded(encoded) {
            flush();
            write(encoded);
        },
    };
}

/** Halves the list until each part fits in a frame. */
export function encodeOnce(events: ServerEvent[]): Encoded {
    if (events.length <= LIMITS.eventsPerFrame) {
        const frame = encodeFrame(events);
        if (frame.length <= LIMITS.frameBytes || events.length === 1)
            return [frame];
    }
    const half = Math.ceil(events.length / 2);
    return [
        ...encodeOnce(events.slice(0, half)),
        ...encodeOnce(events.slice(half)),
    ];
}
