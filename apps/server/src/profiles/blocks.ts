import { LIMITS, profileRoutes, ProtocolError } from "@ems/protocol";

import type { Login } from "../auth/logins.ts";
import type { Sql } from "../database/database.ts";
import type { Endpoint } from "../http/endpoint.ts";
import type { Services } from "../services.ts";

import { prepared } from "../database/prepared.ts";
import { holdOver } from "../holds/holds.ts";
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

export function blockEndpoints({ bus, database, now }: Services): Endpoint[] {
    return [
        endpoint(
            profileRoutes.block,
            async ({ userId: blockedId }, { userId }) => {
                if (blockedId === userId)
                    throw new ProtocolError(
                        "bad_request",
                        "You cannot block yourself",
                    );
                await database.write((sql) =>
                    block(sql, userId, blockedId, now()),
                );
                announceAccountChange(bus, userId);
            },
        ),

        endpoint(
            profileRoutes.unblock,
            async ({ userId: blockedId }, login) => {
                await database.write((sql) => unblock(sql, login, blockedId));
                announceAccountChange(bus, login.userId);
            },
        ),

        endpoint(profileRoutes.blocked, async (_, login) => {
            // Earlier blocks still work during a hold, but whom they name is private.
            const { since = 0 } = (await holdOver(database.read, login)) ?? {};
            const profiles = await selectProfiles(database.read)
                .innerJoin("blocks", "blockedId", "profiles.id")
                .where("blocks.userId", "=", login.userId)
                .where("blocks.renewedAt", ">=", since)
                .orderBy("handle")
                .execute();
            return { profiles };
        }),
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
    createdAt: number,
): Promise<void> {
    await lockUser(sql, userId);
    await sql
        .selectFrom("users")
        .select("id")
        .where("id", "=", blockedId)
        .executeTakeFirstOrThrow(noSuchPerson);
    await sql
        .insertInto("blocks")
        .values({ blockedId, createdAt, renewedAt: createdAt, userId })
        .onConflict((conflict) =>
            conflict
                .columns(["userId", "blockedId"])
                .doUpdateSet({ renewedAt: createdAt }),
        )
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

/** A block from before a hold stays, hidden again. To refuse would say whom the owner had blocked. */
async function unblock(
    sql: Sql,
    login: Login,
    blockedId: string,
): Promise<void> {
    const { userId } = login;
    await lockUser(sql, userId);
    const { since = 0 } = (await holdOver(sql, login)) ?? {};
    await sql
        .deleteFrom("blocks")
        .where((row) => row.and({ blockedId, userId }))
        .where("createdAt", ">=", since)
        .execute();
    await sql
        .updateTable("blocks")
        .set((row) => ({ renewedAt: row.ref("createdAt") }))
        .where((row) => row.and({ blockedId, userId }))
        .execute();
}
