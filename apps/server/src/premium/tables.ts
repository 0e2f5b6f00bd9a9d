import type { Plan } from "@ems/protocol";

import type { Sql } from "../database/database.ts";

import { belongsTo, primaryKey, required } from "../database/columns.ts";

export interface PremiumTables {
    /** One row a purchase. The one that ends last is the account's plan. */
    subscriptions: SubscriptionRow;
}

export interface SubscriptionRow {
    expiresAt: number;
    plan: Plan;
    receiptId: string;
    renewing: number;
    startsAt: number;
    userId: string;
}

export async function createPremiumTables({ schema }: Sql): Promise<void> {
    await schema
        .createTable("subscriptions")
        .addColumn("receiptId", "text", primaryKey)
        .addColumn("userId", "text", belongsTo("users.id"))
        .addColumn("plan", "text", required)
        .addColumn("renewing", "integer", required)
        .addColumn("startsAt", "bigint", required)
        .addColumn("expiresAt", "bigint", required)
        .execute();
    await schema
        .createIndex("subscriptionsByUser")
        .on("subscriptions")
        .columns(["userId", "expiresAt"])
        .execute();
}
