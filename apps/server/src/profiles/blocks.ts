import { LIMITS, profileRoutes, ProtocolError } from "@ems/protocol";

import type { Sql } from "../database/database.ts";
import type { Endpoint } from "../http/endpoint.ts";
import type { Services } from "../services.ts";

import { prepared } from "../database/prepared.ts";
import { endpoint } from "../http/endpoint.ts";
import { announceAccountChange } from "../socket/signals.ts";
import { lockUser, noSuchPerson, selectProfiles } from "./users.ts";

const selectBlock = prepared(
    (sql, { blockedId, userId }: { blockedId: string; userId: string }) =>
        sql
            .selectFrom("blocks")
            .select("userId")
            .where("userId", "=", userId)
            .where("blockedId", "=", blockedId),
);

export function blockEndpoints({ bus, database }: Services): Endpoint[] {
    return [
        endpoint(
            profileRoutes.block,
            async ({ userId: blockedId }, { userId }) => {
                if (blockedId === userId)
                    throw new ProtocolError(
                        "bad_request",
                        "You cannot block yourself",
                    );
                await database.write((sql) => block(sql, userId, blockedId));
                announceAccountChange(bus, userId);
            },
        ),

        endpoint(
            profileRoutes.unblock,
            async ({ userId: blockedId }, { userId }) => {
                await database.write((sql) =>
                    sql
                        .deleteFrom("blocks")
                        .where("userId", "=", userId)
                        .where("blockedId", "=", blockedId)
                        .execute(),
                );
                announceAccountChange(bus, userId);
            },
        ),

        endpoint(profileRoutes.blocked, async (_, { userId }) => ({
            profiles: await selectProfiles(database.read)
                .innerJoin("blocks", "blockedId", "profiles.id")
                .where("blocks.userId", "=", userId)
                .orderBy("handle")
                .execute(),
        })),
    ];
}

export async function hasBlocked(
    sql: Sql,
    userId: string,
    blockedId: string,
): Promise<boolean> {
    return (await selectBlock(sql, { blockedId, userId })).length > 0;
}

async function block(
    sql: Sql,
    userId: string,
    blockedId: string,
): Promise<void> {
    await lockUser(sql, userId);
    await sql
        .selectFrom("users")
        .select("id")
        .where("id", "=", blockedId)
        .executeTakeFirstOrThrow(noSuchPerson);
    await sql
        .insertInto("blocks")
        .values({ blockedId, userId })
        .onConflict((conflict) => conflict.doNothing())
        .execute();
    const { count } = await sql
        .selectFrom("blocks")
        .select(({ fn }) => fn.countAll<number>().as("count"))
        .where("userId", "=", userId)
        .executeTakeFirstOrThrow();
    if (count > LIMITS.blockedAccounts) {
        throw new ProtocolError(
            "too_many_blocked",
            `At most ${LIMITS.blockedAccounts} people can be blocked`,
        );
    }
}
