import type { Sql } from "../database/database.ts";

import { belongsTo, required } from "../database/columns.ts";

export interface Hold {
    /** The last account key that was known to be the owner's. */
    formerKey: Uint8Array;
    since: number;
    until: number;
    userId: string;
}

export interface HoldTables {
    holds: Hold;
}

export async function createHoldTables({ schema }: Sql): Promise<void> {
    await schema
        .createTable("holds")
        .addColumn("userId", "text", (column) =>
            belongsTo("users.id")(column).primaryKey(),
        )
        .addColumn("formerKey", "bytea", required)
        .addColumn("since", "bigint", required)
        .addColumn("until", "bigint", required)
        .execute();
}

/** Also one whose time is up, until it has been ended. */
export function findHold(sql: Sql, userId: string): Promise<Hold | undefined> {
    return sql
        .selectFrom("holds")
        .selectAll()
        .where("userId", "=", userId)
        .executeTakeFirst();
}
