import type { Currency, WalletTxn } from "@ems/protocol";

import { sql } from "kysely";

import type { Sql } from "../database/database.ts";

import { primaryKey, required, unique } from "../database/columns.ts";

/** `payerId` and `payeeId` are ledger accounts, and never people. */
export interface Transfer {
    amountMinor: number;
    createdAt: number;
    description: string;
    failure: WalletTxn["failure"];
    id: string;
    kind: WalletTxn["kind"];
    miniAppId: null | string;
    /** As it was at the time, since a receipt outlives its mini-app. */
    miniAppName: string;
    orderId: null | string;
    payeeId: string;
    payerId: string;
    refundOf: null | string;
    status: WalletTxn["status"];
}

export interface WalletRow {
    balanceMinor: number;
    /** Transfers up to this time were those of a former account key, and are not shown. */
    historyAfter: number;
    id: string;
    /** The request that chose the PIN, so that its repeat is no wrong try. */
    pinChoiceId: null | string;
    pinHash: null | string;
    pinResetAt: null | number;
    /** Null once the account is deleted. */
    userId: null | string;
    waitUntil: number;
    wrongTries: number;
}

export interface WalletTables {
    /** One row, with the id 1. */
    ledgerCurrency: Currency & { id: number };
    /** Two for each transfer that succeeded, which sum to zero. They never change. */
    ledgerEntries: {
        accountId: string;
        amountMinor: number;
        transferId: string;
    };
    transfers: Transfer;
    wallets: WalletRow;
}

export async function createWalletTables({ schema }: Sql): Promise<void> {
    await schema
        .createTable("ledgerCurrency")
        .addColumn("id", "integer", primaryKey)
        .addColumn("code", "text", required)
        .addColumn("decimals", "integer", required)
        .execute();
    await schema
        .createTable("wallets")
        .addColumn("id", "text", primaryKey)
        .addColumn("userId", "text", (column) =>
            column.unique().references("users.id").onDelete("set null"),
        )
        .addColumn("balanceMinor", "bigint", required)
        .addColumn("historyAfter", "bigint", required)
        .addColumn("pinHash", "text")
        .addColumn("pinChoiceId", "text")
        .addColumn("pinResetAt", "bigint")
        .addColumn("wrongTries", "integer", required)
        .addColumn("waitUntil", "bigint", required)
        .addCheckConstraint("neverOverdrawn", sql`"balanceMinor" >= 0`)
        .execute();
    await schema
        .createTable("transfers")
        .addColumn("id", "text", primaryKey)
        .addColumn("kind", "text", required)
        .addColumn("status", "text", required)
        .addColumn("failure", "text")
        .addColumn("payerId", "text", required)
        .addColumn("payeeId", "text", required)
        .addColumn("amountMinor", "bigint", required)
        .addColumn("miniAppId", "text")
        .addColumn("miniAppName", "text", required)
        .addColumn("orderId", "text")
        .addColumn("description", "text", required)
        .addColumn("refundOf", "text", unique)
        .addColumn("createdAt", "bigint", required)
        .addCheckConstraint("movesForward", sql`"amountMinor" > 0`)
        .execute();
    for (const [name, columns] of Object.entries({
        transfersByPayee: ["payeeId", "status", "createdAt", "id"],
        transfersByPayer: ["payerId", "createdAt", "id"],
        transfersByStatus: ["status", "createdAt"],
    })) {
        await schema
            .createIndex(name)
            .on("transfers")
            .columns(columns)
            .execute();
    }
    await schema
        .createIndex("orderPaidOnce")
        .on("transfers")
        .unique()
        .columns(["payerId", "miniAppId", "orderId"])
        .where(sql.ref("status"), "<>", "failed")
        .execute();
    await schema
        .createTable("ledgerEntries")
        .addColumn("transferId", "text", (column) =>
            column.notNull().references("transfers.id"),
        )
        .addColumn("accountId", "text", required)
        .addColumn("amountMinor", "bigint", required)
        .addPrimaryKeyConstraint("postedOnce", ["transferId", "amountMinor"])
        .execute();
}
