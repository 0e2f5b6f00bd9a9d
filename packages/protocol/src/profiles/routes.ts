import { z } from "zod";

import type { Route } from "../routes.ts";

import { LIMITS } from "../limits.ts";
import { handleSchema, nameSchema } from "../typed-input.ts";
import { base64Of, bytesSchema, idSchema } from "../values.ts";

export const displayNameSchema = nameSchema(LIMITS.displayNameLength);

export const localeSchema = z
    .string()
    .regex(/^[a-z]{2,3}(-[A-Za-z0-9]{2,8}){0,2}$/, "Not a language tag");

/** What any signed-in person may see. */
export const profileSchema = z.object({
    avatarId: idSchema.nullable(),
    displayName: z.string(),
    handle: z.string(),
    id: idSchema,
});

export type Profile = z.infer<typeof profileSchema>;

/** Name and handle are null until the profile is set up. */
const ownAccountSchema = profileSchema.extend({
    displayName: z.string().nullable(),
    email: z.string().nullable(),
    handle: z.string().nullable(),
    locale: z.string(),
    phone: z.string().nullable(),
    readReceipts: z.boolean(),
});

export type OwnAccount = z.infer<typeof ownAccountSchema>;

export const profileChangeSchema = z
    .object({
        avatarId: idSchema.nullable(),
        displayName: displayNameSchema,
        handle: handleSchema,
        locale: localeSchema,
        readReceipts: z.boolean(),
    })
    .partial();

export type ProfileChange = z.infer<typeof profileChangeSchema>;

/** Where an uploaded avatar is served. Its id cannot be guessed, so it takes no token. */
export const AVATAR_PATH = "/avatars/:avatarId";

const byUserId = z.object({ userId: idSchema });

export const profileRoutes = {
    block: {
        access: "device",
        input: byUserId,
        method: "PUT",
        output: z.object({}),
        path: "/blocks/:userId",
        summary: "Silently drop whatever this person sends",
    },
    blocked: {
        access: "device",
        input: z.object({}),
        method: "GET",
        output: z.object({ profiles: z.array(profileSchema) }),
        path: "/blocks",
        summary: "The people you have blocked",
    },
    changeProfile: {
        access: "login",
        input: profileChangeSchema,
        method: "PATCH",
        output: ownAccountSchema,
        path: "/me",
        summary:
            "Change your profile. Once the account has keys, only a device may",
    },
    checkHandle: {
        access: "login",
        input: z.object({ handle: handleSchema }),
        method: "GET",
        output: z.object({ available: z.boolean() }),
        path: "/handles/:handle",
        summary: "Whether a handle is free, or already yours",
    },
    findByHandle: {
        access: "device",
        input: z.object({ handle: handleSchema }),
        method: "GET",
        output: profileSchema,
        path: "/users",
        summary: "Find a person by their exact handle",
    },
    me: {
        access: "login",
        input: z.object({}),
        method: "GET",
        output: ownAccountSchema,
        path: "/me",
        summary: "Your own account",
    },
    profile: {
        access: "device",
        input: byUserId,
        method: "GET",
        output: profileSchema,
        path: "/users/:userId",
        summary: "A person's profile",
    },
    unblock: {
        access: "device",
        input: byUserId,
        method: "DELETE",
        output: z.object({}),
        path: "/blocks/:userId",
        summary: "Accept this person's messages again",
    },
    uploadAvatar: {
        access: "login",
        input: z.object({ image: base64Of(bytesSchema(LIMITS.avatarBytes)) }),
        method: "POST",
        output: z.object({ avatarId: idSchema }),
        path: "/avatars",
        summary: "Upload a JPEG, PNG or WebP picture, kept while it is in use",
    },
} as const satisfies Record<string, Route>;
