import type { Sql } from "../database/database.ts";

import { primaryKey, required } from "../database/columns.ts";

export interface DeletionTables {
    /** All that stays of an account: its random id, so that its contacts can be told. */
    deletedAccounts: { id: string; settled: number };
}

export async function createDeletionTables({ schema }: Sql): Promise<void> {
    await schema
        .createTable("deletedAccounts")
        .addColumn("id", "text", primaryKey)
        .addColumn("settled", "integer", required)
        .execute();
}

export async function isDeletedAccount(sql: Sql, id: string): Promise<boolean> {
    const row = await sql
        .selectFrom("deletedAccounts")
        .select("id")
        .where("id", "=", id)
        .executeTakeFirst();
    return row !== undefined;
}
