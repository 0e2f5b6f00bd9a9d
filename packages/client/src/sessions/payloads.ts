import type { Context } from "@ems/crypto";
import type { Envelope, EnvelopeType, Hint } from "@ems/protocol";

import { context, unlessRefused, unpack } from "@ems/crypto";
import { z } from "zod";

export interface Handling {
    /**
     * `own-devices` is accepted from nobody else. `recipient` leaves the sender's other devices
     * out, and `both` gives them a copy.
     */
    audience: "both" | "own-devices" | "recipient";
    /** Worth a moment's wait, so that a run of them goes out together. */
    canWait?: boolean;
    hint: Hint;
    /** Stored, to be sent again after a broken session. Never for content or keys. */
    isKept?: boolean;
    type: EnvelopeType;
}

/** One kind of thing that devices tell each other over their sessions. */
export interface PayloadKind<Body> extends Handling {
    /** Travels inside the ciphertext. */
    name: string;
    schema: z.ZodType<Body>;
    /** What is kept of it, where the rest must go when its message does. */
    withoutContent?(body: Body): Body;
}

export const OWN_DEVICES_ONLY: Handling = {
    audience: "own-devices",
    hint: "silent",
    type: "message.send",
};

const plaintextSchema = z.tuple([z.string(), z.unknown()]);

export function definePayload<Body>(
    name: string,
    schema: z.ZodType<Body>,
    handling: Handling,
): PayloadKind<Body> {
    return { ...handling, name, schema };
}

/** Everything the relay sees of an envelope is authenticated, so it cannot redirect or relabel one. */
export function envelopeContext(
    envelope: Omit<Envelope, "ciphertext" | "sentAt" | "seq">,
    toDevice: string,
): Context {
    const { from, fromDevice, hint, id, to, type } = envelope;
    return context("envelope", from, fromDevice, to, toDevice, id, type, hint);
}

/** A payload's name and its unchecked body, or neither. */
export function readPlaintext(
    plaintext: Uint8Array,
): [name?: string, body?: unknown] {
    return (
        plaintextSchema.safeParse(unlessRefused(() => unpack(plaintext)))
            .data ?? []
    );
}
