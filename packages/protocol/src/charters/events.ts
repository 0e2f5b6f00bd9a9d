import { z } from "zod";

import { bytesSchema } from "../values.ts";
import { digestSchema } from "./documents.ts";
import { CHARTER_LIMITS } from "./limits.ts";

export const entryBytesSchema = bytesSchema(CHARTER_LIMITS.entryBytes, 1);

export const charterServerEvents = [
    /** To every member, in order with the records. `version` counts this entry. */
    z.object({
        conversationId: digestSchema,
        entry: entryBytesSchema,
        type: z.literal("charter.entry"),
        version: z.int(),
    }),
    /** To an account's devices: its membership began, changed or ended, or it got a new grant. */
    z.object({
        conversationId: digestSchema,
        type: z.literal("membership.changed"),
    }),
    /** To managers, at most once a second: someone joined, asked, left or was dealt with. */
    z.object({
        conversationId: digestSchema,
        type: z.literal("members.changed"),
    }),
] as const;
