import { BUSINESS_LIMITS, businessRoutes, demand } from "@ems/protocol";

import type { Endpoint } from "../http/endpoint.ts";
import type { Services } from "../services.ts";

import { endpoint } from "../http/endpoint.ts";
import { lockUser } from "../profiles/users.ts";
import { ownerFor } from "./bots.ts";

export function ruleEndpoints({ database }: Services): Endpoint[] {
    return [
        endpoint(businessRoutes.rules, async (_, { userId }) => ({
            rules: await database.read
                .selectFrom("botRules")
                .select(["id", "keyword", "reply"])
                .where("ownerId", "=", await ownerFor(database.read, userId))
                .orderBy("keyword")
                .execute(),
        })),
        endpoint(
            businessRoutes.saveRule,
            ({ id, ...rule }, { userId: ownerId }) =>
                database.write(async (sql) => {
                    await lockUser(sql, ownerId);
                    const others = await sql
                        .selectFrom("botRules")
                        .select("id")
                        .where("ownerId", "=", ownerId)
                        .where("id", "!=", id)
                        .execute();
                    demand(
                        others.length < BUSINESS_LIMITS.rules,
                        `There can be at most ${BUSINESS_LIMITS.rules} rules`,
                        "too_many_rules",
                    );
                    await sql
                        .insertInto("botRules")
                        .values({ ...rule, id, ownerId })
                        .onConflict((conflict) =>
                            conflict
                                .columns(["ownerId", "id"])
                                .doUpdateSet(rule),
                        )
                        .execute();
                }),
        ),
        endpoint(businessRoutes.deleteRule, async ({ id }, { userId }) => {
            await database.write((sql) =>
                sql
                    .deleteFrom("botRules")
                    .where("ownerId", "=", userId)
                    .where("id", "=", id)
                    .execute(),
            );
        }),
    ];
}
