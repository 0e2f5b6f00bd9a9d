import type { ConversationProfile } from "@ems/protocol";

import {
    CHARTER_LIMITS,
    charterRoutes,
    demand,
    handleSchema,
} from "@ems/protocol";

import type { Endpoint } from "../http/endpoint.ts";
import type { Services } from "../services.ts";

import { matchesQuery } from "../database/search.ts";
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
        endpoint(
            charterRoutes.discover,
            async ({ kind, offset = 0, query = "" }, { userId }) => {
                await limiter.take(RATES.searches, userId);
                let select = database.read
                    .selectFrom("conversations")
                    .select(["id", "kind", "memberCount", "listing"])
                    .where("searchText", "is not", null)
                    .where((row) => matchesQuery(row.ref("searchText"), query));
                if (kind) select = select.where("kind", "=", kind);

                // Whoever types a whole handle means that one, however small it is.
                const handle = handleSchema.safeParse(query).data;
                const exactId =
                    handle && (await findHandleOwner(database.read, handle));
                if (exactId)
                    select = select.orderBy(
                        (row) => row("id", "=", exactId),
                        "desc",
                    );

                const { more, rows } = toPage(
                    await select
                        .orderBy("memberCount", "desc")
                        .orderBy("id", "desc")
                        .limit(CHARTER_LIMITS.page + 1)
                        .offset(offset)
                        .$narrowType<{ listing: string }>()
                        .execute(),
                );
                const listings = rows.map(({ listing, ...row }) => ({
                    ...(JSON.parse(listing) as ConversationProfile),
                    ...row,
                }));
                return { listings, more };
            },
        ),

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
