import { z } from "zod";

import type { Route } from "../routes.ts";

const turnAccessSchema = z.object({
    credential: z.string(),
    urls: z.array(z.string().regex(/^turns?:/)).min(1),
    username: z.string(),
});

export type TurnAccess = z.infer<typeof turnAccessSchema>;

export const callRoutes = {
    turn: {
        access: "device",
        input: z.object({}),
        method: "POST",
        output: turnAccessSchema,
        path: "/calls/turn",
        summary: "A short-lived credential for the TURN server",
    },
} as const satisfies Record<string, Route>;
