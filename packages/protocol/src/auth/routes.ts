import { z } from "zod";

import type { Route } from "../routes.ts";

import { LIMITS } from "../limits.ts";
import { localeSchema } from "../profiles/routes.ts";
import { digitCodeSchema, emailSchema, phoneSchema } from "../typed-input.ts";
import { idSchema } from "../values.ts";

export const signInCodeSchema = digitCodeSchema(LIMITS.signInCodeDigits);

const addressSchema = z
    .object({ email: emailSchema.optional(), phone: phoneSchema.optional() })
    .refine(
        ({ email, phone }) => (email === undefined) !== (phone === undefined),
        "Give either email or phone",
    );

export type SignInAddress = z.infer<typeof addressSchema>;

const tokensSchema = z.object({
    accessToken: z.string(),
    loginId: idSchema,
    refreshToken: z.string(),
    userId: idSchema,
});

export type Tokens = z.infer<typeof tokensSchema>;

export const authRoutes = {
    refresh: {
        access: "anyone",
        input: z.object({ refreshToken: z.string().max(200) }),
        method: "POST",
        output: tokensSchema,
        path: "/auth/refresh",
        summary: "Trade a refresh token for a new pair of tokens",
    },
    requestCode: {
        access: "anyone",
        input: addressSchema.safeExtend({ locale: localeSchema.optional() }),
        method: "POST",
        output: z.object({
            /** In a demo: `fixed` means 000000, and `console` the server's console. */
            delivery: z.enum(["sent", "fixed", "console"]),
            expiresInMs: z.number(),
        }),
        path: "/auth/code",
        summary: "Send a sign-in code to an e-mail address or a phone",
    },
    signInMethods: {
        access: "anyone",
        input: z.object({}),
        method: "GET",
        output: z.object({ email: z.boolean(), phone: z.boolean() }),
        path: "/auth/methods",
        summary: "How this server can send codes",
    },
    signOut: {
        access: "login",
        input: z.object({}),
        method: "POST",
        output: z.object({}),
        path: "/auth/sign-out",
        summary: "End this login",
    },
    verifyCode: {
        access: "anyone",
        input: addressSchema.safeExtend({ code: signInCodeSchema }),
        method: "POST",
        output: tokensSchema,
        path: "/auth/verify",
        summary: "Trade a code for tokens, making the account if it is new",
    },
} as const satisfies Record<string, Route>;
