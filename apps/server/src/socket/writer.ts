import type { ServerEvent } from "@ems/protocol";
import type { Duplex } from "node:stream";
import type { WebSocket } from "ws";

import { encodeFrame, LIMITS, MIB, SOCKET_CLOSE } from "@ems/protocol";

/** What may wait for a client that does not read. Past it, the socket is closed. */
const MAX_BUFFERED_BYTES = 8 * MIB;

/** Events encoded once, to be sent to any number of sockets. */
export type Encoded = Buffer;

export interface Outlet {
    /** Sends what is queued first. If then nothing waits, the socket may be written to directly. */
    idleDescriptor: () => number | undefined;
    /** Sends what is queued first. */
    sendEncoded: (encoded: Encoded) => void;
}

export interface Writer extends Outlet {
    /** Sends what is queued first. */
    close: (code: number) => void;
    send: (event: ServerEvent) => void;
}

/**
 * The events of one turn of the event loop leave in one frame. `stream` is the socket's own: with
 * no compression `ws` writes its pings and closes to it at once, so the order holds.
 */
export function createWriter(socket: WebSocket, stream: Duplex): Writer {
    let queue: ServerEvent[] = [];

    function write(encoded: Encoded): void {
        if (socket.readyState !== socket.OPEN) return;
        if (stream.writableLength > MAX_BUFFERED_BYTES)
            socket.close(SOCKET_CLOSE.tooSlow);
        else stream.write(encoded);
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
        idleDescriptor() {
            flush();
            return socket.readyState === socket.OPEN &&
                stream.writableLength === 0
                ? descriptorOf(stream)
                : undefined;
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

/**
 * With the WebSocket headers in place. `ws` would make one for each socket and write it apart from
 * the payload, which makes a post to many cost about half as much again.
 */
export function encodeOnce(events: ServerEvent[]): Encoded {
    return Buffer.concat(
        toFrames(events).flatMap((frame) => [
            binaryHeader(frame.length),
            frame,
        ]),
    );
}

/** Of one whole, unmasked binary message: RFC 6455, section 5.2. */
function binaryHeader(length: number): Uint8Array {
    if (length < 126) return Uint8Array.of(0x82, length);
    if (length < 65_536) return Uint8Array.of(0x82, 126, length >> 8, length);
    return Uint8Array.of(
        0x82,
        127,
        0,
        0,
        0,
        0,
        length >> 24,
        length >> 16,
        length >> 8,
        length,
    );
}

/** Node has no public way to ask. Windows gives -1, and bytes for a TLS socket must go through it. */
function descriptorOf(stream: Duplex): number | undefined {
    const { _handle, encrypted } = stream as {
        _handle?: null | { fd?: number };
        encrypted?: true;
    };
    const descriptor = _handle?.fd ?? -1;
    return descriptor < 0 || encrypted ? undefined : descriptor;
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
