import type { ServerEvent } from "@ems/protocol";
import type { WebSocket } from "ws";

import { encodeFrame, LIMITS, MIB, SOCKET_CLOSE } from "@ems/protocol";

/** What may wait for a client that does not read. Past it, the socket is closed. */
const MAX_BUFFERED_BYTES = 8 * MIB;

export interface Writer {
    /** Sends what is queued first. */
    close: (code: number) => void;
    send: (event: ServerEvent) => void;
}

/** The events of one turn of the event loop leave in one frame. */
export function createWriter(socket: WebSocket): Writer {
    let queue: ServerEvent[] = [];

    function flush(): void {
        const events = queue;
        queue = [];
        if (events.length === 0 || socket.readyState !== socket.OPEN) return;
        if (socket.bufferedAmount > MAX_BUFFERED_BYTES) {
            socket.close(SOCKET_CLOSE.tooSlow);
            return;
        }
        for (const frame of toFrames(events)) socket.send(frame);
    }

    return {
        close(code) {
            flush();
            socket.close(code);
        },
        send(event) {
            if (queue.push(event) === 1) setImmediate(flush);
        },
    };
}

/** Halves the list until each part fits in a frame. */
function toFrames(events: ServerEvent[]): Uint8Array[] {
    if (events.length <= LIMITS.eventsPerFrame) {
        const frame = encodeFrame(events);
        if (frame.length <= LIMITS.frameBytes || events.length === 1)
            return [frame];
    }
    const half = Math.ceil(events.length / 2);
    return [
        ...toFrames(events.slice(0, half)),
        ...toFrames(events.slice(half)),
    ];
}
