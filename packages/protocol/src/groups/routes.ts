import { z } from "zod";

import type { Route } from "../routes.ts";

import { entryBytesSchema } from "../charters/events.ts";
import { CHARTER_LIMITS } from "../charters/limits.ts";
import { byConversation, charterRoutes } from "../charters/routes.ts";
import { profileSchema } from "../profiles/routes.ts";
import { base64Of, bytesSchema, idSchema, timeSchema } from "../values.ts";
import { GROUP_LIMITS } from "./limits.ts";

const documentBytes = base64Of(bytesSchema(CHARTER_LIMITS.cardBytes, 1));

export const groupRoutes = {
    add: {
        access: "device",
        input: byConversation.extend({
            admissions: z
                .array(documentBytes)
                .min(1)
                .max(GROUP_LIMITS.addedAtOnce),
        }),
        method: "POST",
        output: z.object({}),
        path: "/groups/:conversationId/admissions",
        summary:
            "For managers: add people or approve their requests, all or none",
    },
    join: {
        access: "device",
        input: byConversation.extend({
            admission: documentBytes.optional(),
            card: documentBytes,
        }),
        method: "POST",
        output: charterRoutes.join.output,
        path: "/groups/:conversationId/members",
        summary: "Join, ask to, or hand in a card after being added",
    },
    members: {
        access: "device",
        input: charterRoutes.members.input
            .omit({ standing: true })
            .extend({ userId: idSchema.optional() }),
        method: "GET",
        output: z.object({
            members: z.array(
                z.object({
                    admission: documentBytes,
                    hasCard: z.boolean(),
                    profile: profileSchema,
                    since: timeSchema,
                }),
            ),
            next: z.string().nullable(),
        }),
        path: "/groups/:conversationId/members",
        summary: "For members: a page of members, or one of them",
    },
    remove: {
        access: "device",
        input: byConversation.extend({
            ban: z.boolean(),
            entry: base64Of(entryBytesSchema),
            userId: idSchema,
        }),
        method: "POST",
        output: z.object({}),
        path: "/groups/:conversationId/members/:userId/remove",
        summary:
            "For managers: remove a member, with the entry that voids their admissions",
    },
} as const satisfies Record<string, Route>;
