import { idSchema, keySchema } from "@ems/protocol";
import { z } from "zod";

import { definePayload } from "../sessions/payloads.ts";
import { callResultSchema } from "./lines.ts";

export const callInvitation = definePayload(
    "call",
    z.object({ callId: idSchema, key: keySchema, video: z.boolean() }),
    { audience: "both", hint: "ring", type: "call.signal" },
);

/** A direct call's goes to both people. A group call's is personal, and goes to your own devices. */
export const callReport = definePayload(
    "call-result",
    z.object({
        callId: idSchema,
        conversationId: z.string().max(64),
        result: callResultSchema,
    }),
    { audience: "both", hint: "stop-ringing", type: "call.signal" },
);
