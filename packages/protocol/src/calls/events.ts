import { KEY_BYTES, SEAL_OVERHEAD_BYTES, SIGNATURE_BYTES } from "@ems/crypto";
import { z } from "zod";

import { KIB, SECOND_MS } from "../limits.ts";
import { bytesSchema, idSchema } from "../values.ts";

export const CALL_LIMITS = {
    /** Each device sends its own copy of the media to every other. */
    participants: 6,
    /** In a larger group a call rings nobody, and waits in the chat to be joined. */
    ringingGroup: 32,
    ringMs: 45 * SECOND_MS,
    /** A device that has not been heard from for this long has left. */
    seatMs: 60 * SECOND_MS,
    signalBytes: 32 * KIB,
} as const;

const CARD_BYTES = SEAL_OVERHEAD_BYTES + KEY_BYTES + SIGNATURE_BYTES;

const cardSchema = bytesSchema(CARD_BYTES, CARD_BYTES);
const signalSchema = bytesSchema(CALL_LIMITS.signalBytes, 1);
const replySchema = z.enum(["answered", "busy", "declined"]);

/** A group's id, or the other person's. */
const conversationId = z.string().min(1).max(64);

export type CallReply = z.infer<typeof replySchema>;

const seatSchema = z.object({
    card: cardSchema,
    deviceId: idSchema,
    userId: idSchema,
});

export type CallSeat = z.infer<typeof seatSchema>;

/** A conversation's latest call, as one account sees it. */
export const callStatusSchema = z.object({
    id: idSchema,
    isGroup: z.boolean(),
    /** In a direct call, that of the person called. In a group, your own. */
    reply: replySchema.nullable(),
    /** How much longer it rings for you, by the relay's clock. */
    ringMs: z.int(),
    /** Empty once the call is over. */
    seats: z.array(seatSchema).max(CALL_LIMITS.participants),
});

export type CallStatus = z.infer<typeof callStatusSchema>;

/** All but `call.relay` are answered with the conversation's `CallStatus`, or null. A locked app may send them. */
export const callClientEvents = [
    z.object({
        callId: idSchema,
        card: cardSchema,
        conversationId,
        /** Starts the call. If another is under way there, nothing changes and that one is returned. */
        opens: z.boolean(),
        type: z.literal("call.join"),
    }),
    z.object({
        callId: idSchema,
        conversationId,
        type: z.literal("call.leave"),
    }),
    z.object({
        callId: idSchema,
        conversationId,
        reply: replySchema.exclude(["answered"]),
        type: z.literal("call.decline"),
    }),
    z.object({ conversationId, type: z.literal("call.look") }),
    /** Keeps this device's seat. */
    z.object({
        callId: idSchema,
        conversationId,
        type: z.literal("call.stay"),
    }),
    /** Passed on at once to another device in the call, or lost. It is never stored. */
    z.object({
        callId: idSchema,
        signal: signalSchema,
        toDevice: idSchema,
        type: z.literal("call.relay"),
    }),
] as const;

/** Sent to locked apps too. */
export const callServerEvents = [
    z.object({ conversationId, type: z.literal("call.changed") }),
    z.object({
        callId: idSchema,
        fromDevice: idSchema,
        signal: signalSchema,
        type: z.literal("call.relay"),
    }),
] as const;
