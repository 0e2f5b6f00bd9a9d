import {
    BUSINESS_LIMITS,
    businessRoutes,
    demand,
    FREE_LIMITS,
    HOUR_MS,
    ProtocolError,
} from "@ems/protocol";
import { sumBy } from "es-toolkit";
import { sql as raw } from "kysely";

import type { Sql } from "../database/database.ts";
import type { Endpoint } from "../http/endpoint.ts";
import type { Rate } from "../limits/limiter.ts";
import type { Services } from "../services.ts";

import { matchesQuery, searchable } from "../database/search.ts";
import { endpoint } from "../http/endpoint.ts";
import { RATES } from "../limits/rates.ts";
import { requirePremium } from "../premium/access.ts";
import { lockUser } from "../profiles/users.ts";
import { ownerFor } from "./bots.ts";

const SAVES: Rate = { count: 1000, perMs: HOUR_MS, what: "saved documents" };

export function documentEndpoints(services: Services): Endpoint[] {
    const { database, limiter, now } = services;

    /** A document may always shrink, so a lapsed plan never stops its owner from tidying up. */
    async function requireRoom(
        sql: Sql,
        ownerId: string,
        id: string,
        bytes: number,
    ): Promise<void> {
        const held = await sql
            .selectFrom("knowledgeDocuments")
            .select(["id", "bytes"])
            .where("ownerId", "=", ownerId)
            .execute();
        const others = held.filter((document) => document.id !== id);
        const total = sumBy(others, (document) => document.bytes) + bytes;
        if (total <= sumBy(held, (document) => document.bytes)) return;
        demand(
            others.length < BUSINESS_LIMITS.documents &&
                total <= BUSINESS_LIMITS.knowledgeBytes,
            "A knowledge base holds at most 500 documents and 10 MiB",
            "knowledge_full",
        );
        if (total > FREE_LIMITS.knowledgeBytes)
            await requirePremium(
                services,
                sql,
                ownerId,
                "Knowledge bases over 1 MB",
            );
    }

    return [
        endpoint(
            businessRoutes.documents,
            async ({ query = "" }, { userId }) => {
                if (query) await limiter.take(RATES.searches, userId);
                const documents = await database.read
                    .selectFrom("knowledgeDocuments")
                    .select(["id", "title", "bytes", "updatedAt"])
                    .where(
                        "ownerId",
                        "=",
                        await ownerFor(database.read, userId),
                    )
                    .$if(query !== "", (all) =>
                        all.where(matchesQuery(raw.ref("searchText"), query)),
                    )
                    .orderBy("updatedAt", "desc")
                    .execute();
                return { documents };
            },
        ),
        endpoint(businessRoutes.document, async ({ id }, { userId }) =>
            database.read
                .selectFrom("knowledgeDocuments")
                .select(["id", "title", "text"])
                .where("ownerId", "=", await ownerFor(database.read, userId))
                .where("id", "=", id)
                .executeTakeFirstOrThrow(
                    () =>
                        new ProtocolError(
                            "not_found",
                            "There is no such document",
                        ),
                ),
        ),
        endpoint(
            businessRoutes.saveDocument,
            async ({ id, text, title }, { userId: ownerId }) => {
                await limiter.take(SAVES, ownerId);
                const document = {
                    bytes: Buffer.byteLength(text),
                    searchText: searchable(`${title} ${text}`),
                    text,
                    title,
                };
                await database.write(async (sql) => {
                    await lockUser(sql, ownerId);
                    await requireRoom(sql, ownerId, id, document.bytes);
                    const saved = { ...document, updatedAt: now() };
                    await sql
                        .insertInto("knowledgeDocuments")
                        .values({ ...saved, id, ownerId })
                        .onConflict((conflict) =>
                            conflict
                                .columns(["ownerId", "id"])
                                .doUpdateSet(saved),
                        )
                        .execute();
                });
            },
        ),
        endpoint(businessRoutes.deleteDocument, async ({ id }, { userId }) => {
            await database.write((sql) =>
                sql
                    .deleteFrom("knowledgeDocuments")
                    .where("ownerId", "=", userId)
                    .where("id", "=", id)
                    .execute(),
            );
        }),
    ];
}
