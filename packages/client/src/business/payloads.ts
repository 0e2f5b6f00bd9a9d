import { idSchema, LIMITS, timeSchema } from "@ems/protocol";
import { z } from "zod";

import type { Handling } from "../sessions/payloads.ts";

import { definePayload } from "../sessions/payloads.ts";

/* What a bot and its owner tell each other about an escalated chat, over their own sessions. */

/** The owner keeps only the latest, so the bot need follow no more than these. */
export const LINES_PER_CASE = 200;

const QUIETLY: Handling = {
    audience: "recipient",
    hint: "silent",
    type: "message.send",
};

const aboutCustomer = z.object({ customerId: idSchema });
const textSchema = z.string().max(LIMITS.messageLength);

const lineSchema = z.object({
    at: timeSchema,
    from: z.enum(["bot", "customer", "operator"]),
    id: idSchema,
    /** A message that burns is never copied, and of a file only the caption is. */
    kind: z.enum(["concealed", "media", "text"]),
    position: z.number(),
    text: textSchema,
});

export type CaseLine = z.infer<typeof lineSchema>;

export const caseChanged = definePayload(
    "case",
    aboutCustomer.extend({
        handle: z.string().max(100),
        name: z.string().max(200),
        status: z.enum(["waiting", "taken", "closed"]),
    }),
    QUIETLY,
);

export const lineAdded = definePayload(
    "case-line",
    aboutCustomer.extend({ line: lineSchema }),
    QUIETLY,
);

export const lineRemoved = definePayload(
    "case-line-removed",
    aboutCustomer.extend({ id: idSchema }),
    QUIETLY,
);

export const operatorMoved = definePayload(
    "case-move",
    aboutCustomer.extend({ move: z.enum(["take-over", "hand-back"]) }),
    QUIETLY,
);

/** Its `id` becomes the message's, so a repeat sends nothing twice. */
export const operatorWrote = definePayload(
    "case-reply",
    aboutCustomer.extend({ id: idSchema, text: textSchema.min(1) }),
    QUIETLY,
);
