import { z } from "zod";

import type { Route } from "../routes.ts";

import { MIB } from "../limits.ts";
import { idSchema, timeSchema } from "../values.ts";

/** How far an account goes without premium. */
export const FREE_LIMITS = {
    assistantMessagesPerDay: 50,
    groupMembers: 1000,
    knowledgeBytes: MIB,
} as const;

const planSchema = z.enum(["month", "quarter", "year"]);

export type Plan = z.infer<typeof planSchema>;

const subscriptionSchema = z.object({
    expiresAt: timeSchema,
    isActive: z.boolean(),
    plan: planSchema,
    receiptId: z.string(),
    renewing: z.boolean(),
});

const statusSchema = z.object({
    /** `local` grants a plan at once, and charges nothing. */
    billing: z.enum(["local", "off"]),
    hasPremium: z.boolean(),
    promotion: z.boolean(),
    /** The latest one, even if it has lapsed. */
    subscription: subscriptionSchema.nullable(),
});

export type PremiumStatus = z.infer<typeof statusSchema>;

export const premiumRoutes = {
    cancel: {
        access: "owner",
        input: z.object({}),
        method: "DELETE",
        output: statusSchema,
        path: "/premium/renewal",
        summary: "Stop renewing. The plan lasts to the end of its period",
    },
    plans: {
        access: "device",
        input: z.object({}),
        method: "GET",
        output: z.object({
            plans: z.array(z.object({ months: z.int(), plan: planSchema })),
        }),
        path: "/premium/plans",
        summary: "The plans on offer, shortest first",
    },
    purchase: {
        access: "owner",
        input: z.object({
            id: idSchema,
            plan: planSchema,
            renewing: z.boolean(),
        }),
        method: "POST",
        output: statusSchema,
        path: "/premium/purchases",
        summary: "Take a plan. It starts when the present one ends",
    },
    status: {
        access: "device",
        input: z.object({}),
        method: "GET",
        output: statusSchema,
        path: "/premium",
        summary: "Your plan, and whether you have premium",
    },
} as const satisfies Record<string, Route>;
