import { WRAP_BYTES } from "@ems/crypto";
import { z } from "zod";

import type { Route } from "../routes.ts";

import { digestSchema } from "../charters/documents.ts";
import { entryBytesSchema } from "../charters/events.ts";
import {
    applicantSchema,
    byConversation,
    countSchema,
    grantBytes,
} from "../charters/routes.ts";
import { KIB } from "../limits.ts";
import { base64Of, bytesSchema, idSchema } from "../values.ts";
import { CHANNEL_LIMITS } from "./limits.ts";

const seatEntryBytes = base64Of(bytesSchema(64 * KIB, 1));

/** Only a private channel has these. All but `keys` are for its managers. */
export const channelRoutes = {
    chores: {
        access: "device",
        input: byConversation,
        method: "GET",
        /** Each list holds at most `seatsPerEntry`. */
        output: z.object({
            /** Accounts that have a seat and are no longer members. */
            departed: z.array(idSchema),
            /** Seated members whose grant is from an earlier seed. */
            stale: z.array(applicantSchema),
            staleCount: z.int(),
            /** Members whose card has no seat, the earliest first. */
            unseated: z.array(applicantSchema),
        }),
        path: "/channels/:conversationId/chores",
        summary: "The seats that need a manager's device",
    },
    keys: {
        access: "device",
        input: byConversation,
        method: "GET",
        output: z.object({
            /** The current epoch, which `wrap` is for. */
            epoch: z.int(),
            grant: grantBytes.nullable(),
            wrap: base64Of(bytesSchema(WRAP_BYTES, WRAP_BYTES)).nullable(),
        }),
        path: "/channels/:conversationId/keys",
        summary: "Your own grant, and the one wrap that covers your seat",
    },
    rekey: {
        access: "device",
        input: byConversation.extend({
            /** An `epoch` or `reseed` entry. It names the seat log's end, `seatEntry` included. */
            entry: base64Of(entryBytesSchema),
            remove: z.object({ ban: z.boolean(), userId: idSchema }).optional(),
            /** It only vacates. */
            seatEntry: seatEntryBytes.optional(),
            /** Empty for a `reseed`. */
            wraps: base64Of(bytesSchema(CHANNEL_LIMITS.wrapsBytes)),
        }),
        method: "POST",
        output: z.object({}),
        path: "/channels/:conversationId/rekey",
        summary: "Start a new epoch or seed, and remove someone, in one step",
    },
    seat: {
        access: "device",
        input: byConversation.extend({
            /** The head that the grants were made at. */
            charterHead: digestSchema,
            /** One for each card that `seatEntry` seats, or with no entry, for stale seats. */
            grants: z
                .array(
                    z.object({
                        card: digestSchema,
                        grant: grantBytes,
                        userId: idSchema,
                    }),
                )
                .max(CHANNEL_LIMITS.seatsPerEntry),
            seatEntry: seatEntryBytes.optional(),
        }),
        method: "POST",
        output: z.object({}),
        path: "/channels/:conversationId/seats",
        summary: "Seat members, approve requests, vacate seats or renew grants",
    },
    seatLog: {
        access: "device",
        input: byConversation.extend({ after: countSchema }),
        method: "GET",
        output: z.object({
            entries: z.array(seatEntryBytes),
            more: z.boolean(),
        }),
        path: "/channels/:conversationId/seats",
        summary: "A page of the seat log",
    },
} as const satisfies Record<string, Route>;
