import { z } from "zod";

import type { Route } from "../routes.ts";

import { profileSchema } from "../profiles/routes.ts";
import { nameSchema } from "../typed-input.ts";
import { base64Of, bytesSchema, idSchema, timeSchema } from "../values.ts";
import { digestSchema, markSchema } from "./documents.ts";
import { endProofSchema } from "./endings.ts";
import {
    conversationKindSchema,
    conversationProfileSchema,
} from "./entries.ts";
import { entryBytesSchema } from "./events.ts";
import { CHARTER_LIMITS } from "./limits.ts";

export const byConversation = z.object({ conversationId: digestSchema });
/** The relay passes the proof on to the devices that should clear the conversation. */
const withEndProof = byConversation.extend({
    proof: base64Of(endProofSchema).optional(),
});
const byMember = byConversation.extend({ userId: idSchema });

/** A whole number in a query string. */
export const countSchema = z.coerce.number<number>().int().min(0);
export const linkNameSchema = nameSchema(CHARTER_LIMITS.linkNameLength);

const cardBytes = base64Of(bytesSchema(CHARTER_LIMITS.cardBytes, 1));
const entryBytes = base64Of(entryBytesSchema);
const querySchema = z.string().max(CHARTER_LIMITS.queryLength);
const nothing = z.object({});

/** A member's keys to a private channel, sealed to their member key. */
export const grantBytes = base64Of(bytesSchema(CHARTER_LIMITS.grantBytes, 1));

export const applicantSchema = z.object({
    admission: cardBytes.nullable(),
    card: cardBytes,
});

const memberSchema = applicantSchema.extend({
    profile: profileSchema,
    /** When they joined, asked or were banned. */
    since: timeSchema,
    standing: z.enum(["member", "requested", "banned"]),
});

export type MemberRow = z.infer<typeof memberSchema>;

const listingSchema = conversationProfileSchema.extend({
    id: digestSchema,
    kind: conversationKindSchema,
    memberCount: z.int(),
});

export type Listing = z.infer<typeof listingSchema>;

/** What admins did that the charter does not hold, since it names no subscriber and no post. */
const deedSchema = z.object({
    /** A member key. */
    actor: digestSchema,
    at: timeSchema,
    /** Rises with time. */
    id: z.int(),
    postId: idSchema.nullable(),
    /** Who it was done to. Only managers are told. */
    subject: profileSchema.nullable(),
    type: z.enum([
        "approve",
        "ban",
        "decline",
        "delete",
        "edit",
        "pin",
        "remove",
        "unban",
        "unpin",
    ]),
});

export type Deed = z.infer<typeof deedSchema>;

export const reportReasonSchema = z.enum([
    "spam",
    "violence",
    "child_abuse",
    "illegal_goods",
    "impersonation",
    "other",
]);

export type ReportReason = z.infer<typeof reportReasonSchema>;

/** With no id, since whoever asks may hold only a sign-in code. */
const heldRoleSchema = z.object({
    kind: conversationKindSchema,
    name: z.string(),
    role: z.enum(["admin", "owner"]),
});

export type HeldRole = z.infer<typeof heldRoleSchema>;

export const charterRoutes = {
    admins: {
        access: "device",
        input: byConversation,
        method: "GET",
        output: z.object({
            admins: z.array(
                z.object({
                    lastRecord: markSchema,
                    memberKey: digestSchema,
                    /** Null once the account is deleted. */
                    profile: profileSchema.nullable(),
                }),
            ),
        }),
        path: "/conversations/:conversationId/admins",
        summary: "For admins: who holds each key that is or was an admin's",
    },
    append: {
        access: "device",
        input: byConversation.extend({
            entry: entryBytes,
            /** For a `link` entry. It may name a person, so only managers see it. */
            linkName: linkNameSchema.optional(),
        }),
        method: "POST",
        output: nothing,
        path: "/conversations/:conversationId/charter",
        summary: "Add an entry to the charter, if it follows the last one",
    },
    charter: {
        access: "device",
        input: byConversation.extend({
            /** The version that the device has. */
            after: countSchema,
            /** Signed by an invite link, for someone who is not in a private conversation. */
            pass: cardBytes.optional(),
        }),
        method: "GET",
        output: z.object({
            entries: z.array(entryBytes),
            memberCount: z.int(),
            more: z.boolean(),
        }),
        path: "/conversations/:conversationId/charter",
        summary: "A page of the charter",
    },
    create: {
        access: "device",
        input: z.object({
            /** For a group. */
            admission: cardBytes.optional(),
            card: cardBytes,
            entry: entryBytes,
            grant: grantBytes.optional(),
        }),
        method: "POST",
        output: nothing,
        path: "/conversations",
        summary: "Found a channel or group. Its id is the entry's hash",
    },
    deeds: {
        access: "device",
        input: byConversation.extend({ before: countSchema.optional() }),
        method: "GET",
        output: z.object({ deeds: z.array(deedSchema), more: z.boolean() }),
        path: "/conversations/:conversationId/deeds",
        summary: "For admins: what was done to members and posts, newest first",
    },
    delete: {
        access: "owner",
        input: withEndProof,
        method: "DELETE",
        output: nothing,
        path: "/conversations/:conversationId",
        summary: "For the owner's account: delete it for everyone",
    },
    discover: {
        access: "device",
        input: z.object({
            kind: conversationKindSchema.optional(),
            offset: countSchema.max(10_000).optional(),
            query: querySchema.optional(),
        }),
        method: "GET",
        output: z.object({
            listings: z.array(listingSchema),
            more: z.boolean(),
        }),
        path: "/discover",
        summary: "Public conversations that match, the largest first",
    },
    dismiss: {
        access: "device",
        input: byMember.extend({ ban: z.boolean() }),
        method: "POST",
        output: nothing,
        path: "/conversations/:conversationId/members/:userId/dismiss",
        summary: "Decline a request, or remove a public channel's subscriber",
    },
    join: {
        access: "device",
        input: byConversation.extend({
            admission: cardBytes.optional(),
            card: cardBytes,
            /** The head that the grant was made at. */
            charterHead: digestSchema,
            grant: grantBytes.optional(),
        }),
        method: "POST",
        output: z.object({ standing: z.enum(["member", "requested"]) }),
        path: "/conversations/:conversationId/members",
        summary: "Join, or ask to",
    },
    leave: {
        access: "device",
        input: withEndProof,
        method: "DELETE",
        output: nothing,
        path: "/conversations/:conversationId/membership",
        summary: "Leave, or take back a join request. An admin resigns first",
    },
    links: {
        access: "device",
        input: byConversation,
        method: "GET",
        output: z.object({
            links: z.array(
                z.object({
                    createdAt: timeSchema,
                    expiresAt: timeSchema.nullable(),
                    key: digestSchema,
                    maxUses: z.int().nullable(),
                    name: z.string(),
                    revokedAt: timeSchema.nullable(),
                    uses: z.int(),
                }),
            ),
        }),
        path: "/conversations/:conversationId/links",
        summary: "For managers: the charter's links, and the 100 last revoked",
    },
    member: {
        access: "device",
        input: byMember,
        method: "GET",
        output: memberSchema,
        path: "/conversations/:conversationId/members/:userId",
        summary: "One person's card, to appoint, approve or remove them",
    },
    members: {
        access: "device",
        input: byConversation.extend({
            /** The `next` of the page before. */
            after: z.string().max(100).optional(),
            query: querySchema.optional(),
            standing: memberSchema.shape.standing,
        }),
        method: "GET",
        output: z.object({
            members: z.array(memberSchema),
            next: z.string().nullable(),
        }),
        path: "/conversations/:conversationId/members",
        summary: "For managers: a page of members, requests or bans",
    },
    ownRoles: {
        access: "login",
        input: nothing,
        method: "GET",
        output: z.object({ roles: z.array(heldRoleSchema) }),
        path: "/me/roles",
        summary: "The roles that you would lose by starting fresh",
    },
    report: {
        access: "device",
        input: byConversation.extend({
            note: z.string().trim().max(CHARTER_LIMITS.reportLength),
            reason: reportReasonSchema,
        }),
        method: "POST",
        output: nothing,
        path: "/conversations/:conversationId/reports",
        summary: "Report a public conversation to the server's operator",
    },
    setPreferences: {
        access: "device",
        input: byConversation.extend({
            mutedUntil: timeSchema.nullable().optional(),
            /** It only rises. */
            readSeq: z.int().min(0).optional(),
        }),
        method: "PATCH",
        output: nothing,
        path: "/conversations/:conversationId/membership",
        summary: "Mute, or mark as read, on all your devices",
    },
    unban: {
        access: "device",
        input: byMember,
        method: "DELETE",
        output: nothing,
        path: "/conversations/:conversationId/bans/:userId",
        summary: "Let a banned person join again",
    },
} as const satisfies Record<string, Route>;
