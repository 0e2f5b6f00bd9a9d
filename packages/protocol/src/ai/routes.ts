import { z } from "zod";

import type { Route } from "../routes.ts";

import { LIMITS, MINUTE_MS } from "../limits.ts";
import { localeSchema } from "../profiles/routes.ts";

/** The longest that a server may be set to wait for its model. The app waits a little longer. */
export const LONGEST_MODEL_WAIT_MS = 5 * MINUTE_MS;

export const aiRoutes = {
    translate: {
        access: "login",
        input: z.object({
            target: localeSchema,
            text: z.string().trim().min(1).max(LIMITS.messageLength),
        }),
        method: "POST",
        output: z.object({
            /** No model is connected, and this is the demo's stand-in. */
            standIn: z.boolean(),
            text: z.string(),
        }),
        path: "/ai/translate",
        summary: "Translate a text with this server's model. Nothing is kept",
    },
} as const satisfies Record<string, Route>;
