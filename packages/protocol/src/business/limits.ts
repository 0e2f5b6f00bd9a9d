import { KIB, MIB, SECOND_MS } from "../limits.ts";

export const BUSINESS_LIMITS = {
    documentBytes: 200 * KIB,
    documents: 500,
    extractionMs: 30 * SECOND_MS,
    fileBytes: 10 * MIB,
    keywordLength: 64,
    knowledgeBytes: 10 * MIB,
    replyLength: 2000,
    rules: 200,
    titleLength: 120,
} as const;
