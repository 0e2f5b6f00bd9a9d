import { pack } from "@ems/crypto";
import { z } from "zod";

import type { ClientEvent, ServerEvent } from "./events.ts";

import { ProtocolError } from "../errors.ts";
import { LIMITS } from "../limits.ts";
import { parsePacked } from "../values.ts";

const FRAME_VERSION = 1;

const frameSchema = z.tuple([z.int(), z.unknown()]);

/** A client event with a `ref` gets a `reply` with the same one. */
export type FrameEvent = (ClientEvent & { ref?: number }) | ServerEvent;

/** The frame's events, still unchecked: one bad event does not spoil its neighbours. */
export function decodeFrame(bytes: Uint8Array): unknown[] {
    if (bytes.length > LIMITS.frameBytes) {
        throw new ProtocolError("too_large", "The frame is over 1 MiB");
    }
    const [version, events] = parsePacked(frameSchema, bytes);
    if (version !== FRAME_VERSION) {
        throw new ProtocolError(
            "unsupported_version",
            `Frame version ${version} is not ${FRAME_VERSION}`,
        );
    }
    if (!Array.isArray(events) || events.length > LIMITS.eventsPerFrame) {
        throw new ProtocolError(
            "bad_request",
            `A frame holds a list of at most ${LIMITS.eventsPerFrame} events`,
        );
    }
    return events;
}

/** `[version, events]` in MessagePack. */
export function encodeFrame(events: readonly FrameEvent[]): Uint8Array {
    return pack([FRAME_VERSION, events]);
}
