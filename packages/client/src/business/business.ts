import type {
    BotSettings,
    KnowledgeDocument,
    RouteOutput,
    Rule,
} from "@ems/protocol";

import { randomId } from "@ems/crypto";
import {
    botRoutes,
    BUSINESS_LIMITS,
    businessRoutes,
    EXTRACTION_PATH,
    extractionSchema,
    MINUTE_MS,
} from "@ems/protocol";

import type { Core } from "../core.ts";
import type { ByteSource } from "../media/files.ts";

import { ClientError } from "../errors.ts";
import { refusalOf, sendRequest } from "../network/request.ts";

const UPLOAD_PATIENCE_MS = 2 * MINUTE_MS;

/** The console. A bot reads its owner's rules and documents through the same calls. */
export interface Business {
    bot(): Promise<RouteOutput<typeof businessRoutes.bot>>;
    deleteDocument(id: string): Promise<unknown>;
    deleteRule(id: string): Promise<unknown>;
    document(id: string): Promise<KnowledgeDocument>;
    documents(query?: string): Promise<ListedDocument[]>;
    /** The text in a text, Markdown, PDF or DOCX file. The server reads it, and keeps nothing. */
    extractText(file: ByteSource): Promise<string>;
    rules(): Promise<Rule[]>;
    saveBot(settings: BotSettings): Promise<unknown>;
    saveDocument(document: Unsaved<KnowledgeDocument>): Promise<unknown>;
    saveRule(rule: Unsaved<Rule>): Promise<unknown>;
    /** Whether an account is a bot, and whether that is answering. */
    statusOf(userId: string): Promise<"off" | "on" | "person">;
}

export type ListedDocument = RouteOutput<
    typeof businessRoutes.documents
>["documents"][number];

/** With no id, it is added. */
type Unsaved<Item> = Omit<Item, "id"> & { id?: string | undefined };

export function createBusiness({ crypto, http }: Core): Business {
    return {
        bot: () => http.call(businessRoutes.bot, {}),
        deleteDocument: (id) =>
            http.call(businessRoutes.deleteDocument, { id }),
        deleteRule: (id) => http.call(businessRoutes.deleteRule, { id }),
        document: (id) => http.call(businessRoutes.document, { id }),
        documents: async (query) =>
            (await http.call(businessRoutes.documents, { query })).documents,
        async extractText(file) {
            if (file.size > BUSINESS_LIMITS.fileBytes)
                throw new ClientError("document_too_large");
            const { buffer } = Uint8Array.from(await file.read(0, file.size));
            return http.authorized(async ({ accessToken, serverUrl }) => {
                const { data, status } = await sendRequest({
                    data: buffer,
                    headers: {
                        authorization: `Bearer ${accessToken}`,
                        "content-type": "application/octet-stream",
                    },
                    method: "POST",
                    timeout: UPLOAD_PATIENCE_MS,
                    url: serverUrl + EXTRACTION_PATH,
                });
                const { data: reply } = extractionSchema.safeParse(data);
                if (reply) return reply.text;
                throw refusalOf(status, data);
            });
        },
        rules: async () => (await http.call(businessRoutes.rules, {})).rules,
        saveBot: (settings) => http.call(businessRoutes.saveBot, settings),
        saveDocument: ({ id = randomId(crypto), ...document }) =>
            http.call(businessRoutes.saveDocument, { ...document, id }),
        saveRule: ({ id = randomId(crypto), ...rule }) =>
            http.call(businessRoutes.saveRule, { ...rule, id }),
        statusOf: async (id) =>
            (await http.call(botRoutes.status, { id })).status,
    };
}
