import {
    emojiSchema,
    idSchema,
    signatureSchema,
    timeSchema,
} from "@ems/protocol";
import { z } from "zod";

import type { PayloadKind } from "../sessions/payloads.ts";

import { burnAfterSchema } from "../burn/timers.ts";
import { definePayload, OWN_DEVICES_ONLY } from "../sessions/payloads.ts";
import { sentContentSchema } from "../timeline/content.ts";

export const IDS_PER_PAYLOAD = 500;

/** A note goes to the author of some messages alone, over a session, in any kind of chat. */
const noteSchema = z.object({
    /** As the note's sender knows it. */
    conversationId: z.string().max(64),
    /** To the author of a group message, its `proof` goes in place of its id. */
    ids: z.array(idSchema).max(IDS_PER_PAYLOAD),
});

export type Note = z.infer<typeof noteSchema>;

/** Its id is the envelope's. */
export const chatMessage = definePayload(
    "message",
    z.object({
        burnAfterSec: burnAfterSchema.optional(),
        content: sentContentSchema,
        proof: idSchema.optional(),
        replyTo: idSchema.optional(),
        wantsReceipt: z.boolean(),
    }),
    { audience: "both", hint: "notify", type: "message.send" },
);

const reactionSchema = z.object({
    at: timeSchema,
    emoji: emojiSchema.nullable(),
    messageId: idSchema,
});

export const reaction: PayloadKind<z.infer<typeof reactionSchema>> = {
    ...definePayload("reaction", reactionSchema, {
        audience: "both",
        hint: "silent",
        isKept: true,
        type: "message.send",
    }),
    withoutContent: (body) => ({ ...body, emoji: null }),
};

export const deletion = definePayload(
    "delete",
    z.object({ messageId: idSchema, signature: signatureSchema }),
    { audience: "both", hint: "silent", isKept: true, type: "message.delete" },
);

export const deletedHere = definePayload(
    "delete-for-me",
    z.object({ conversationId: z.string(), messageId: idSchema }),
    { ...OWN_DEVICES_ONLY, isKept: true },
);

export const burnDefault = definePayload(
    "burn-default",
    z.object({ at: timeSchema, seconds: burnAfterSchema.nullable() }),
    { audience: "both", hint: "silent", isKept: true, type: "message.send" },
);

export const receipt = definePayload(
    "receipt",
    noteSchema.extend({ state: z.enum(["delivered", "read"]) }),
    {
        audience: "recipient",
        canWait: true,
        hint: "silent",
        isKept: true,
        type: "message.ack",
    },
);

export const burnStarted = definePayload(
    "burn-started",
    noteSchema.extend({ at: timeSchema }),
    {
        audience: "recipient",
        hint: "silent",
        isKept: true,
        type: "burn.started",
    },
);

export const screenshot = definePayload("screenshot", noteSchema, {
    audience: "recipient",
    hint: "silent",
    isKept: true,
    type: "message.ack",
});

/** These envelopes did not open. It travels on a new session, which the answer then uses. */
export const resendRequest = definePayload(
    "resend",
    z.object({
        messages: z
            .array(z.object({ chatId: idSchema, id: idSchema }))
            .max(IDS_PER_PAYLOAD / 2),
    }),
    { audience: "recipient", hint: "silent", type: "session.repair" },
);
