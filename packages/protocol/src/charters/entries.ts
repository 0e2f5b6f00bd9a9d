import type { KeyPair, Primitives } from "@ems/crypto";

import { context } from "@ems/crypto";
import { z } from "zod";

import { emojiSchema, handleSchema, nameSchema } from "../typed-input.ts";
import { idSchema, timeSchema } from "../values.ts";
import {
    digestSchema,
    markSchema,
    openDocument,
    readDocument,
    sealedKeySchema,
    signDocument,
} from "./documents.ts";
import { CHARTER_LIMITS } from "./limits.ts";

export const RIGHTS = [
    "post",
    "edit",
    "delete",
    "manage",
    "settings",
    "appoint",
] as const;

/** `edit` covers pinning too; `manage` covers subscribers, requests and links. */
export type Right = (typeof RIGHTS)[number];

export const conversationKindSchema = z.enum(["channel", "group"]);
const historySchema = z.enum(["new-posts", "last-30-days"]);
const visibilitySchema = z.enum(["private", "public"]);

export const conversationProfileSchema = z.object({
    avatarId: idSchema.nullable(),
    description: z
        .string()
        .overwrite((text) => text.replace(/\r\n?/g, "\n").trim())
        .max(CHARTER_LIMITS.descriptionLength, "description_too_long"),
    /** A public conversation has one, and a private one has none. */
    handle: handleSchema.nullable(),
    name: nameSchema(CHARTER_LIMITS.nameLength),
});

export type ConversationProfile = z.infer<typeof conversationProfileSchema>;

const conversationSettingsSchema = z.object({
    /** An empty list turns reactions off. */
    reactions: z.union([
        z.literal("all"),
        z.array(emojiSchema).max(CHARTER_LIMITS.allowedReactions),
    ]),
    showAuthors: z.boolean(),
});

export type ConversationSettings = z.infer<typeof conversationSettingsSchema>;

export const FIRST_SETTINGS: ConversationSettings = {
    reactions: "all",
    showAuthors: false,
};

const linkSchema = z.object({
    approval: z.boolean(),
    /** The epoch key, for an open link of a private channel. */
    epochKey: sealedKeySchema.nullable(),
    expiresAt: timeSchema.nullable(),
    maxUses: z.int().min(1).max(CHARTER_LIMITS.linkUses).nullable(),
    /** With the maker's member key, this gives the link's secret. */
    nonce: idSchema,
    sealingKey: digestSchema,
});

export type LinkTerms = z.infer<typeof linkSchema>;

const sealedToEach = z.record(digestSchema, sealedKeySchema);

const foundingSchema = z.object({
    history: historySchema,
    /** Null for a group. */
    keys: z
        .union([
            z.object({ published: digestSchema }),
            z.object({
                epochCommitment: digestSchema,
                seed: sealedKeySchema,
                seedCommitment: digestSchema,
            }),
        ])
        .nullable(),
    kind: conversationKindSchema,
    profile: conversationProfileSchema,
    salt: idSchema,
    sealingKey: digestSchema,
    type: z.literal("found"),
    visibility: visibilitySchema,
});

const changeSchema = z.discriminatedUnion("type", [
    foundingSchema,
    z.object({
        profile: conversationProfileSchema,
        type: z.literal("profile"),
    }),
    z.object({
        settings: conversationSettingsSchema,
        type: z.literal("settings"),
    }),
    z.object({
        /** The member's last post, edit, pin or deletion that counts under their old rights. */
        lastRecord: markSchema,
        member: digestSchema,
        /** None makes an ordinary member. */
        rights: z.array(z.enum(RIGHTS)).max(RIGHTS.length),
        sealingKey: digestSchema,
        /** When a private channel loses a manager: the end of its seat log. */
        seats: markSchema.nullable(),
        /** When a private channel gains a manager: their copy of the seed. */
        seed: sealedKeySchema.nullable(),
        type: z.literal("role"),
    }),
    /** Null withdraws the offer or, from the heir, declines it. */
    z.object({ heir: digestSchema.nullable(), type: z.literal("offer") }),
    z.object({ type: z.literal("accept") }),
    /** Removes a member of a group, named by `personIn`. */
    z.object({ person: digestSchema, type: z.literal("expel") }),
    z.object({ key: digestSchema, link: linkSchema, type: z.literal("link") }),
    z.object({
        keys: z.array(digestSchema).min(1).max(CHARTER_LIMITS.links),
        type: z.literal("revoke"),
    }),
    z.object({
        commitment: digestSchema,
        /** The new key for each link that stays open. The others need approval from now on. */
        openLinks: sealedToEach,
        /** The key before, sealed under the new one. */
        previous: sealedKeySchema,
        seats: markSchema,
        type: z.literal("epoch"),
    }),
    /** Posts wait from here until the next epoch, while every seat gets new path keys. */
    z.object({
        commitment: digestSchema,
        openLinks: z.array(digestSchema).max(CHARTER_LIMITS.links),
        seats: markSchema,
        /** The new seed for each manager. */
        seeds: sealedToEach,
        type: z.literal("reseed"),
    }),
]);

export type Change = z.infer<typeof changeSchema>;
export type ChangeOf<Type> = Extract<Change, { type: Type }>;

const entrySchema = z.object({
    /** By the signer's clock. */
    at: timeSchema,
    change: changeSchema,
    /** When a private group loses an open link or a manager: the end of its join log. */
    joins: markSchema.optional(),
    previous: digestSchema.nullable(),
    signer: digestSchema,
});

export type Entry = z.infer<typeof entrySchema>;

/** The first entry has no conversation id to cover: its hash becomes the id. */
export function openEntry(
    crypto: Primitives,
    conversationId: string | undefined,
    bytes: Uint8Array,
): Entry {
    const purpose = context("charter-entry", conversationId ?? "");
    return openDocument(crypto, entrySchema, purpose, bytes);
}

/** What an entry says, unchecked. */
export function readEntry(bytes: Uint8Array): Entry {
    return readDocument(entrySchema, bytes);
}

export function signEntry(
    crypto: Primitives,
    signer: KeyPair,
    charter: undefined | { head: string; id: string },
    change: Change,
    at: number,
    joins?: Entry["joins"],
): Uint8Array {
    const purpose = context("charter-entry", charter?.id ?? "");
    const previous = charter?.head ?? null;
    return signDocument(crypto, signer, purpose, {
        at,
        change,
        joins,
        previous,
    });
}
