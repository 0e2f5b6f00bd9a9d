import type { Sql } from "../database/database.ts";

import {
    belongsTo,
    indexBy,
    primaryKey,
    required,
} from "../database/columns.ts";

export interface AuthTables {
    logins: {
        deviceId: null | string;
        /** Counts refreshes. The newest refresh token carries this number. */
        generation: number;
        id: string;
        refreshedAt: number;
        userId: string;
    };
    secrets: { name: string; value: string };
    signInCodes: {
        addressHash: string;
        attempts: number;
        codeHash: string;
        expiresAt: number;
        locale: string;
    };
}

export async function createAuthTables({ schema }: Sql): Promise<void> {
    await schema
        .createTable("secrets")
        .addColumn("name", "text", primaryKey)
        .addColumn("value", "text", required)
        .execute();
    await schema
        .createTable("signInCodes")
        .addColumn("addressHash", "text", primaryKey)
        .addColumn("codeHash", "text", required)
        .addColumn("attempts", "integer", required)
        .addColumn("expiresAt", "bigint", required)
        .addColumn("locale", "text", required)
        .execute();
    await schema
        .createTable("logins")
        .addColumn("id", "text", primaryKey)
        .addColumn("userId", "text", belongsTo("users.id"))
        .addColumn("deviceId", "text", (column) =>
            column.unique().references("devices.id").onDelete("cascade"),
        )
        .addColumn("generation", "integer", required)
        .addColumn("refreshedAt", "bigint", required)
        .execute();
    await indexBy(schema, "logins", "refreshedAt");
    await schema
        .createIndex("loginsByUser")
        .on("logins")
        .column("userId")
        .execute();
}
