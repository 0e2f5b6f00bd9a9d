import { z } from "zod";

import { LIMITS } from "../limits.ts";
import { bytesSchema, idSchema, timeSchema } from "../values.ts";

/** The events that carry ciphertext from one device to others. The relay treats them alike. */
const envelopeTypeSchema = z.enum([
    "message.send",
    "message.ack",
    "message.delete",
    "burn.started",
    "call.signal",
    "session.repair",
]);

export type EnvelopeType = z.infer<typeof envelopeTypeSchema>;

/** The one thing about a message that a locked app may know. */
export const hintSchema = z.enum(["notify", "silent", "ring", "stop-ringing"]);

export type Hint = z.infer<typeof hintSchema>;

const ciphertextSchema = bytesSchema(LIMITS.ciphertextBytes, 1);

const sendEnvelopesSchema = z.object({
    envelopes: z
        .array(
            z.object({
                /** For the recipient's devices, and for the sender's other ones. */
                copies: z
                    .array(
                        z.object({
                            ciphertext: ciphertextSchema,
                            deviceId: idSchema,
                        }),
                    )
                    .max(2 * LIMITS.devicesPerAccount),
                hint: hintSchema,
                id: idSchema,
            }),
        )
        .min(1)
        .max(LIMITS.envelopesPerSend),
    /** The device lists that the copies were made for. If one is old: `devices_changed`. */
    listVersions: z.object({ recipient: z.int(), sender: z.int() }),
    to: idSchema,
    type: envelopeTypeSchema,
});

export type SendEnvelopes = z.infer<typeof sendEnvelopesSchema>;

const envelopeSchema = z.object({
    ciphertext: ciphertextSchema,
    from: idSchema,
    fromDevice: idSchema,
    hint: hintSchema,
    id: idSchema,
    sentAt: timeSchema,
    /** Rises within a device's mailbox, with gaps. */
    seq: z.int(),
    to: idSchema,
    type: envelopeTypeSchema,
});

export type Envelope = z.infer<typeof envelopeSchema>;

/** The result of `mailbox.end`: the seq of the last envelope that is waiting, or 0. */
export const mailboxEndSchema = z.int();

export const chatClientEvents = [
    /** Stored whole or not at all, and answered only after a durable commit. */
    sendEnvelopesSchema,
    /** This device has stored everything up to `seq`, so the relay deletes it. */
    z.object({ seq: z.int(), type: z.literal("mailbox.ack") }),
    z.object({ type: z.literal("mailbox.end") }),
    z.object({ to: idSchema, type: z.literal("typing") }),
] as const;

export const chatServerEvents = [
    envelopeSchema,
    z.object({ from: idSchema, type: z.literal("typing") }),
] as const;
