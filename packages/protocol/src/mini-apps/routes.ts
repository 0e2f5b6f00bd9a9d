import { z } from "zod";

import type { Route } from "../routes.ts";

import { nameSchema, normalizeTyped } from "../typed-input.ts";
import { idSchema } from "../values.ts";
import { CELLS_PER_DEGREE } from "./places.ts";

export const MINI_APP_LIMITS = {
    offersPerApp: 50,
    perDeveloper: 20,
    radiusKm: 100,
    urlLength: 500,
} as const;

/** In the gallery's order. */
export const MINI_APP_CATEGORIES = [
    "travel",
    "bills",
    "top-up",
    "crypto",
    "other",
] as const;

export const MINI_APP_PERMISSIONS = [
    "pay",
    "profile",
    "storage",
    "close",
] as const;

/** The page that holds a mini-app to its origin in a browser. */
export const MINI_APP_FRAME_PATH = "/mini-apps/:miniAppId/frame";

export type MiniAppPermission = (typeof MINI_APP_PERMISSIONS)[number];

const urlSchema = z
    .string()
    .max(MINI_APP_LIMITS.urlLength, { abort: true, error: "url_too_long" })
    .overwrite((typed) => canonicalUrl(normalizeTyped(typed)))
    // The host goes into a response header, so it is held to what a name may contain.
    .regex(/^https:\/\/[a-z\d.-]+(:\d+)?\//, "url_not_https")
    .max(MINI_APP_LIMITS.urlLength, "url_too_long");

/** What a developer fills in. */
export const miniAppFormSchema = z.object({
    category: z.enum(MINI_APP_CATEGORIES),
    name: nameSchema(40),
    permissions: z
        .array(z.enum(MINI_APP_PERMISSIONS))
        .max(MINI_APP_PERMISSIONS.length)
        .overwrite((some) =>
            MINI_APP_PERMISSIONS.filter((each) => some.includes(each)),
        ),
    url: urlSchema,
});

export type MiniAppForm = z.infer<typeof miniAppFormSchema>;

const miniAppSchema = miniAppFormSchema.extend({
    /** The developer's handle. Null for one of the server's own samples. */
    developer: z.string().nullable(),
    id: idSchema,
    /** A sample's is a path on the server. */
    url: z.string(),
});

export type MiniApp = z.infer<typeof miniAppSchema>;

export const offerSchema = z.object({
    id: idSchema,
    latitude: z.number().min(-90).max(90),
    longitude: z.number().min(-180).max(180),
    miniAppId: idSchema,
    place: nameSchema(60),
    radiusKm: z.int().min(1).max(MINI_APP_LIMITS.radiusKm),
    title: nameSchema(80),
});

export type Offer = z.infer<typeof offerSchema>;

const registrationSchema = miniAppFormSchema.extend({
    id: idSchema,
    offers: z.array(offerSchema),
    /** Why the operator rejected it. */
    reason: z.string().nullable(),
    status: z.enum(["draft", "in_review", "live", "rejected"]),
});

export type Registration = z.infer<typeof registrationSchema>;

const byMiniAppId = z.object({ miniAppId: idSchema });

const cells = (degrees: number): z.ZodInt =>
    z
        .int()
        .min(-degrees * CELLS_PER_DEGREE)
        .max(degrees * CELLS_PER_DEGREE);

export const miniAppRoutes = {
    addOffer: {
        access: "owner",
        input: offerSchema,
        method: "PUT",
        output: z.object({}),
        path: "/developer/mini-apps/:miniAppId/offers/:id",
        summary: "Add an offer, shown near its place while the app is live",
    },
    gallery: {
        access: "device",
        input: z.object({}),
        method: "GET",
        output: z.object({ miniApps: z.array(miniAppSchema) }),
        path: "/mini-apps",
        summary: "The live mini-apps",
    },
    nearbyOffers: {
        access: "anyone",
        input: z.object({ latitudeCell: cells(90), longitudeCell: cells(180) }),
        method: "POST",
        output: z.object({
            offers: z.array(offerSchema.extend({ miniAppName: z.string() })),
        }),
        path: "/offers/nearby",
        summary:
            "Offers that reach a cell, given in tenths of a degree. It takes no token",
    },
    open: {
        access: "device",
        input: byMiniAppId,
        method: "GET",
        output: miniAppSchema,
        path: "/mini-apps/:miniAppId",
        summary: "One mini-app, if it is live",
    },
    register: {
        access: "owner",
        input: miniAppFormSchema.extend({
            miniAppId: idSchema,
            submit: z.boolean(),
        }),
        method: "PUT",
        output: z.object({}),
        path: "/developer/mini-apps/:miniAppId",
        summary:
            "Register or change a mini-app. A new name, URL or permissions need a new review",
    },
    registrations: {
        access: "owner",
        input: z.object({}),
        method: "GET",
        output: z.object({ registrations: z.array(registrationSchema) }),
        path: "/developer/mini-apps",
        summary: "Your mini-apps, with their review status",
    },
    removeOffer: {
        access: "owner",
        input: byMiniAppId.extend({ id: idSchema }),
        method: "DELETE",
        output: z.object({}),
        path: "/developer/mini-apps/:miniAppId/offers/:id",
        summary: "Remove an offer",
    },
    shareProfile: {
        access: "device",
        input: byMiniAppId,
        method: "GET",
        output: z.object({
            displayName: z.string(),
            handle: z.string(),
            locale: z.string(),
        }),
        path: "/mini-apps/:miniAppId/profile",
        summary: "What this mini-app may learn of you, if you consent",
    },
    unregister: {
        access: "owner",
        input: byMiniAppId,
        method: "DELETE",
        output: z.object({}),
        path: "/developer/mini-apps/:miniAppId",
        summary: "Delete a mini-app. Its payments can still be refunded",
    },
} as const satisfies Record<string, Route>;

function canonicalUrl(text: string): string {
    try {
        return new URL(text).href;
    } catch {
        return "";
    }
}
