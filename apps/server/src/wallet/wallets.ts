import { randomId } from "@ems/protocol";

import type { Sql } from "../database/database.ts";
import type { Services } from "../services.ts";
import type { WalletRow } from "./tables.ts";

/** Keeps the money and the ledger, and drops all that could tell whose they were. */
export async function anonymiseWallet(sql: Sql, userId: string): Promise<void> {
    const wallet = await sql
        .updateTable("wallets")
        .set({ pinChoiceId: null, pinHash: null, userId: null })
        .where("userId", "=", userId)
        .returning("id")
        .executeTakeFirst();
    if (!wallet) return;
    await sql
        .updateTable("transfers")
        .set({ failure: "cancelled", status: "failed" })
        .where("payerId", "=", wallet.id)
        .where("status", "=", "pending")
        .execute();
    await sql
        .updateTable("transfers")
        .set({ description: "", orderId: null })
        .where("payerId", "=", wallet.id)
        .execute();
}

export function findWallet(
    sql: Sql,
    userId: string,
): Promise<undefined | WalletRow> {
    return sql
        .selectFrom("wallets")
        .selectAll()
        .where("userId", "=", userId)
        .executeTakeFirst();
}

/** Gives a new account key the balance, without the PIN or the history from before `since`. */
export async function handWalletOver(
    sql: Sql,
    userId: string,
    since: number,
): Promise<void> {
    await sql
        .updateTable("wallets")
        .set({
            historyAfter: since,
            pinChoiceId: null,
            pinHash: null,
            pinResetAt: null,
        })
        .where("userId", "=", userId)
        .execute();
}

/** Makes others wait for these wallets, on whichever node. Always in one order, so none deadlock. */
export async function lockWallets(sql: Sql, ...ids: string[]): Promise<void> {
    for (const id of ids.toSorted()) {
        await sql
            .updateTable("wallets")
            .set((row) => ({ balanceMinor: row.ref("balanceMinor") }))
            .where("id", "=", id)
            .execute();
    }
}

/** A person's wallet, made the first time that it is needed. */
export async function walletOf(
    { crypto, database }: Services,
    userId: string,
): Promise<WalletRow> {
    return (
        (await findWallet(database.read, userId)) ??
        database.write((sql) =>
            sql
                .insertInto("wallets")
                .values({
                    balanceMinor: 0,
                    historyAfter: 0,
                    id: randomId(crypto),
                    userId,
                    waitUntil: 0,
                    wrongTries: 0,
                })
                .onConflict((conflict) =>
                    conflict.column("userId").doUpdateSet({ userId }),
                )
                .returningAll()
                .executeTakeFirstOrThrow(),
        )
    );
}
