import { z } from "zod";

import { timeSchema } from "../values.ts";
import { digestSchema, markSchema } from "./documents.ts";

/** An account's own place in a conversation. All its devices share it. */
export const membershipSchema = z.object({
    /** The end of this member key's chain of records. */
    lastRecord: markSchema,
    memberCount: z.int(),
    /** From the card. After "Start fresh" it is not the key that the account derives. */
    memberKey: digestSchema,
    mutedUntil: timeSchema.nullable(),
    /** Whether the relay has this account as the owner, even if its key is lost. */
    owns: z.boolean(),
    /** Records up to here have been read. At a join it is the newest record's seq. */
    readSeq: z.int(),
    /** Join requests that wait. Zero unless the member is a manager. */
    requests: z.int(),
    standing: z.enum(["member", "requested"]),
});

export type Membership = z.infer<typeof membershipSchema>;
