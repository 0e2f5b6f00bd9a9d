import type {
    ConversationProfile,
    RouteInput,
    RouteOutput,
} from "@ems/protocol";

import {
    CHARTER_LIMITS,
    charterRoutes,
    demand,
    handleSchema,
} from "@ems/protocol";
import { sortBy, uniq } from "es-toolkit";
import { sql as raw } from "kysely";

import type { Sql } from "../database/database.ts";
import type { Endpoint } from "../http/endpoint.ts";
import type { Services } from "../services.ts";

import { matchesQuery } from "../database/search.ts";
import { firstMatches } from "../database/stretches.ts";
import { endpoint } from "../http/endpoint.ts";
import { RATES } from "../limits/rates.ts";
import { findHandleOwner } from "../profiles/handles.ts";
import { approach, requireVisible } from "./access.ts";
import { toPage } from "./paging.ts";

/** What anyone can do with public conversations: find them, and report them. */
export function discoverEndpoints({
    database,
    limiter,
    now,
}: Services): Endpoint[] {
    return [
        endpoint(charterRoutes.discover, async (request, { userId }) => {
            await limiter.take(RATES.searches, userId);
            return findListings(database.read, request);
        }),

        endpoint(
            charterRoutes.report,
            async ({ conversationId, note, reason }, { userId }) => {
                await limiter.take(RATES.reports, userId);
                await database.write(async (sql) => {
                    const access = await approach(sql, {
                        conversationId,
                        userId,
                    });
                    requireVisible(access);
                    demand(
                        access.charter.visibility === "public",
                        "The operator cannot read a private conversation",
                    );
                    const report = { at: now(), note, reason };
                    await sql
                        .insertInto("reports")
                        .values({ ...report, conversationId, userId })
                        .onConflict((conflict) =>
                            conflict
                                .columns(["conversationId", "userId"])
                                .doUpdateSet(report),
                        )
                        .execute();
                });
            },
        ),
    ];
}

async function findListings(
    sql: Sql,
    { kind, offset = 0, query = "" }: RouteInput<typeof charterRoutes.discover>,
): Promise<RouteOutput<typeof charterRoutes.discover>> {
    let listed = sql
        .selectFrom("conversations")
        .select("id")
        .where("searchText", "is not", null);
    if (kind) listed = listed.where("kind", "=", kind);

    // Whoever types a whole handle means that one, however small it is.
    const handle = handleSchema.safeParse(query).data;
    const exactId = handle && (await findHandleOwner(sql, handle));
    const exact = exactId
        ? await listed.where("id", "=", exactId).execute()
        : [];
    const largest = await firstMatches(
        listed,
        { columns: ["memberCount", "id"], direction: "desc" },
        matchesQuery(raw.ref("searchText"), query),
        offset + CHARTER_LIMITS.page + 1,
    );
    // One that shrinks between two stretches is met twice.
    const { more, rows: ids } = toPage(
        uniq([...exact, ...largest].map(({ id }) => id)).slice(offset),
    );
    if (ids.length === 0) return { listings: [], more };

    const rows = await sql
        .selectFrom("conversations")
        .select(["id", "kind", "memberCount", "listing"])
        .where("id", "in", ids)
        .execute();
    const listings = sortBy(rows, [({ id }) => ids.indexOf(id)]).flatMap(
        ({ listing, ...row }) =>
            listing
                ? { ...(JSON.parse(listing) as ConversationProfile), ...row }
                : [],
    );
    return { listings, more };
}
