import type { WebSocket } from "ws";

import { decodeFrame, LIMITS, ProtocolError } from "@ems/protocol";

const MAX_WAITING_BYTES = LIMITS.frameBytes;
const MAX_WAITING_EVENTS = 2 * LIMITS.eventsPerFrame;

interface Listener {
    onBadFrame: (error: unknown) => void;
    /** Never called again before it has resolved. It must not reject. */
    onEvents: (events: unknown[]) => Promise<void>;
}

/**
 * Hands over a socket's events in order, all that are waiting at once. A client that writes faster
 * than they are applied is not read from, so its backlog stays on its own side.
 * Returns a function that resolves when nothing is being applied.
 */
export function readEvents(
    socket: WebSocket,
    { onBadFrame, onEvents }: Listener,
): () => Promise<void> {
    let waiting: unknown[] = [];
    let waitingBytes = 0;
    let draining: Promise<void> | undefined;

    async function drain(): Promise<void> {
        do {
            const events = waiting;
            waiting = [];
            waitingBytes = 0;
            if (socket.isPaused) socket.resume();
            await onEvents(events);
        } while (waitingBytes > 0);
        draining = undefined;
    }

    socket.on("message", (frame: Buffer, isBinary) => {
        if (socket.readyState !== socket.OPEN) return;
        try {
            if (!isBinary)
                throw new ProtocolError("bad_request", "Frames are binary");
            waiting.push(...decodeFrame(frame));
        } catch (error) {
            onBadFrame(error);
            return;
        }
        waitingBytes += frame.length;
        if (
            waitingBytes > MAX_WAITING_BYTES ||
            waiting.length > MAX_WAITING_EVENTS
        )
            socket.pause();
        draining ??= drain();
    });

    return async () => draining;
}
