import { emojiSchema, idSchema, timeSchema } from "@ems/protocol";
import { z } from "zod";

import { definePayload } from "../sessions/payloads.ts";
import { sentContentSchema } from "../timeline/content.ts";

export const IDS_PER_PAYLOAD = 500;

const idsSchema = z.array(idSchema).max(IDS_PER_PAYLOAD);

/** Its id is the envelope's. */
export const chatMessage = definePayload(
    "message",
    z.object({
        content: sentContentSchema,
        replyTo: idSchema.optional(),
        wantsReceipt: z.boolean(),
    }),
    { audience: "both", hint: "notify", type: "message.send" },
);

export const reaction = definePayload(
    "reaction",
    z.object({
        at: timeSchema,
        emoji: emojiSchema.nullable(),
        messageId: idSchema,
    }),
    { audience: "both", hint: "silent", type: "message.send" },
);

export const receipt = definePayload(
    "receipt",
    z.object({ ids: idsSchema, state: z.enum(["delivered", "read"]) }),
    { audience: "recipient", hint: "silent", type: "message.ack" },
);

/** These envelopes did not open. It travels on a new session, which the answer then uses. */
export const resendRequest = definePayload(
    "resend",
    z.object({
        messages: z
            .array(z.object({ chatId: idSchema, id: idSchema }))
            .max(IDS_PER_PAYLOAD / 2),
    }),
    { audience: "recipient", hint: "silent", type: "message.ack" },
);
