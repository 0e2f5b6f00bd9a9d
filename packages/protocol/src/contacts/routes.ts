import { z } from "zod";

import type { Route } from "../routes.ts";

import { profileSchema } from "../profiles/routes.ts";

export const ADDRESS_LIMITS = { perBook: 10_000, perRequest: 1000 } as const;

/** A phone number in E.164, or an e-mail address in lower case. */
const addressSchema = z.string().max(254);

export const contactRoutes = {
    match: {
        access: "device",
        input: z.object({
            addresses: z
                .array(addressSchema)
                .min(1)
                .max(ADDRESS_LIMITS.perRequest),
        }),
        method: "POST",
        output: z.object({
            matches: z.array(
                z.object({ address: addressSchema, profile: profileSchema }),
            ),
        }),
        path: "/contacts/match",
        summary: "Who signs in with these addresses. Nothing is stored",
    },
} as const satisfies Record<string, Route>;
