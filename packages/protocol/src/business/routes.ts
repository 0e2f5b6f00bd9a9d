import { utf8ToBytes } from "@ems/crypto";
import { z } from "zod";

import type { Route } from "../routes.ts";

import { authRoutes } from "../auth/routes.ts";
import { displayNameSchema } from "../profiles/routes.ts";
import { handleSchema, lineSchema, proseSchema } from "../typed-input.ts";
import { idSchema, timeSchema } from "../values.ts";
import { BUSINESS_LIMITS } from "./limits.ts";

/** Takes a file as `application/octet-stream`, answers with its text, and keeps nothing. */
export const EXTRACTION_PATH = "/business/extract";

export const extractionSchema = z.object({ text: z.string() });

const keywordSchema = lineSchema(BUSINESS_LIMITS.keywordLength).regex(
    /[\p{L}\p{N}]/u,
    "keyword_invalid",
);
const replySchema = proseSchema(BUSINESS_LIMITS.replyLength);

export const botSettingsSchema = z.object({
    displayName: displayNameSchema,
    enabled: z.boolean(),
    escalateKeyword: keywordSchema,
    greeting: replySchema,
    handle: handleSchema,
});

export const ruleSchema = z.object({
    keyword: keywordSchema,
    reply: replySchema,
});

export const documentSchema = z.object({
    text: proseSchema(
        BUSINESS_LIMITS.documentBytes,
        "document_too_long",
    ).refine(
        (text) => utf8ToBytes(text).length <= BUSINESS_LIMITS.documentBytes,
        "document_too_long",
    ),
    title: lineSchema(BUSINESS_LIMITS.titleLength),
});

/** The device chooses the id, so a request that is repeated saves nothing twice. */
const byId = z.object({ id: idSchema });
const savedRule = ruleSchema.extend(byId.shape);
const savedDocument = documentSchema.extend(byId.shape);
const savedBot = botSettingsSchema.extend(byId.shape);
const listedDocument = byId.extend({
    bytes: z.int(),
    title: z.string(),
    updatedAt: timeSchema,
});
const asService = z.object({ token: z.string().max(500) });
const nothing = z.object({});

export type Bot = z.infer<typeof savedBot>;
export type BotSettings = z.infer<typeof botSettingsSchema>;
export type KnowledgeDocument = z.infer<typeof savedDocument>;
export type Rule = z.infer<typeof savedRule>;

/** The console. Each route reaches only what belongs to the caller. */
export const businessRoutes = {
    bot: {
        access: "owner",
        input: nothing,
        method: "GET",
        output: z.object({
            /** Whether this server runs bots at all. */
            available: z.boolean(),
            bot: savedBot.nullable(),
        }),
        path: "/business/bot",
        summary: "Your support bot",
    },
    deleteDocument: {
        access: "owner",
        input: byId,
        method: "DELETE",
        output: nothing,
        path: "/business/documents/:id",
        summary: "Delete a document",
    },
    deleteRule: {
        access: "owner",
        input: byId,
        method: "DELETE",
        output: nothing,
        path: "/business/rules/:id",
        summary: "Delete a rule",
    },
    document: {
        access: "owner",
        input: byId,
        method: "GET",
        output: savedDocument,
        path: "/business/documents/:id",
        summary: "One document with its text, for its owner or their bot",
    },
    documents: {
        access: "owner",
        input: z.object({ query: z.string().max(100).optional() }),
        method: "GET",
        output: z.object({ documents: z.array(listedDocument) }),
        path: "/business/documents",
        summary: "List or search a knowledge base, for its owner or their bot",
    },
    rules: {
        access: "owner",
        input: nothing,
        method: "GET",
        output: z.object({ rules: z.array(savedRule) }),
        path: "/business/rules",
        summary: "The keyword rules, for their owner or their bot",
    },
    saveBot: {
        access: "owner",
        input: botSettingsSchema,
        method: "PUT",
        output: nothing,
        path: "/business/bot",
        summary: "Change your support bot, making its account the first time",
    },
    saveDocument: {
        access: "owner",
        input: savedDocument,
        method: "PUT",
        output: nothing,
        path: "/business/documents/:id",
        summary: "Add or change a document",
    },
    saveRule: {
        access: "owner",
        input: savedRule,
        method: "PUT",
        output: nothing,
        path: "/business/rules/:id",
        summary: "Add or change a rule",
    },
} as const satisfies Record<string, Route>;

export const botRoutes = {
    list: {
        access: "anyone",
        input: asService,
        method: "POST",
        output: z.object({ botIds: z.array(idSchema) }),
        path: "/bots/list",
        summary: "For the bot service: every bot that it should run",
    },
    orders: {
        access: "device",
        input: nothing,
        method: "GET",
        output: savedBot.extend({
            isOwnerHeld: z.boolean(),
            locale: z.string(),
            ownerId: idSchema,
        }),
        path: "/bots/self",
        summary: "For a bot: its settings, and whom it works for",
    },
    signIn: {
        access: "anyone",
        input: asService.extend(byId.shape),
        method: "POST",
        output: authRoutes.verifyCode.output,
        path: "/bots/:id/login",
        summary: "For the bot service: sign in as a bot",
    },
    status: {
        access: "device",
        input: byId,
        method: "GET",
        output: z.object({ status: z.enum(["person", "on", "off"]) }),
        path: "/bots/:id",
        summary: "Whether an account is a bot, and whether it is answering",
    },
} as const satisfies Record<string, Route>;
