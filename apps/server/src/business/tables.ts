import type { Sql } from "../database/database.ts";

import { belongsTo, required } from "../database/columns.ts";

export interface BusinessTables {
    botRules: { id: string; keyword: string; ownerId: string; reply: string };
    /** `id` is the bot's own account. */
    bots: {
        enabled: number;
        escalateKeyword: string;
        greeting: string;
        id: string;
        ownerId: string;
    };
    knowledgeDocuments: {
        bytes: number;
        id: string;
        ownerId: string;
        searchText: string;
        text: string;
        title: string;
        updatedAt: number;
    };
}

export async function createBusinessTables({ schema }: Sql): Promise<void> {
    await schema
        .createTable("bots")
        .addColumn("id", "text", (column) =>
            belongsTo("users.id")(column).primaryKey(),
        )
        .addColumn("ownerId", "text", (column) =>
            belongsTo("users.id")(column).unique(),
        )
        .addColumn("enabled", "integer", required)
        .addColumn("greeting", "text", required)
        .addColumn("escalateKeyword", "text", required)
        .execute();
    await schema
        .createTable("botRules")
        .addColumn("ownerId", "text", belongsTo("users.id"))
        .addColumn("id", "text", required)
        .addColumn("keyword", "text", required)
        .addColumn("reply", "text", required)
        .addPrimaryKeyConstraint("botRulesKey", ["ownerId", "id"])
        .execute();
    await schema
        .createTable("knowledgeDocuments")
        .addColumn("ownerId", "text", belongsTo("users.id"))
        .addColumn("id", "text", required)
        .addColumn("title", "text", required)
        .addColumn("bytes", "integer", required)
        .addColumn("updatedAt", "bigint", required)
        .addColumn("text", "text", required)
        .addColumn("searchText", "text", required)
        .addPrimaryKeyConstraint("knowledgeDocumentsKey", ["ownerId", "id"])
        .execute();
}

/** The bot is switched off too, since it has nothing left to say. */
export async function eraseKnowledge(sql: Sql, ownerId: string): Promise<void> {
    for (const table of ["botRules", "knowledgeDocuments"] as const)
        await sql.deleteFrom(table).where("ownerId", "=", ownerId).execute();
    await sql
        .updateTable("bots")
        .set({ enabled: 0 })
        .where("ownerId", "=", ownerId)
        .execute();
}
