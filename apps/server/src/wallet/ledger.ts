import type { WalletTxn } from "@ems/protocol";
import type { UpdateQueryBuilder, UpdateResult } from "kysely";

import { demand, MINUTE_MS, ProtocolError } from "@ems/protocol";

import type { Sql } from "../database/database.ts";
import type { Tables } from "../database/schema.ts";
import type { Transfer } from "./tables.ts";

import { lockWallets } from "./wallets.ts";

const PENDING_MS = 15 * MINUTE_MS;

/** Accounts that are no wallet: they have entries, and no row that every transfer would wait for. */
export const CARDS_ACCOUNT = "cards";
export const SAMPLES_ACCOUNT = "samples";

type Draft = Partial<Transfer> &
    Pick<
        Transfer,
        "amountMinor" | "createdAt" | "id" | "kind" | "payeeId" | "payerId"
    >;

type TransferUpdate = UpdateQueryBuilder<
    Tables,
    "transfers",
    "transfers",
    UpdateResult
>;

/** As it stands by the clock, whether or not a sweep has been by. */
export function asOf(transfer: Transfer, now: number): Transfer {
    return transfer.status === "pending" &&
        transfer.createdAt <= now - PENDING_MS
        ? { ...transfer, failure: "expired", status: "failed" }
        : transfer;
}

/** Records a pending transfer. If the id is taken by the same request, it gives that one instead. */
export async function beginTransfer(sql: Sql, draft: Draft): Promise<Transfer> {
    await sql
        .insertInto("transfers")
        .values({
            description: "",
            miniAppName: "",
            status: "pending",
            ...draft,
        })
        .onConflict((conflict) => conflict.column("id").doNothing())
        .execute();
    const kept = await findTransfer(sql, draft.id);
    demand(
        kept.amountMinor === draft.amountMinor &&
            kept.payerId === draft.payerId &&
            kept.payeeId === draft.payeeId &&
            kept.miniAppId === (draft.miniAppId ?? null) &&
            kept.orderId === (draft.orderId ?? null),
        "That id belongs to another request",
        "id_reused",
    );
    return kept;
}

export function expirePending(sql: Sql, now: number): TransferUpdate {
    return failPending(sql, "expired").where(
        "createdAt",
        "<=",
        now - PENDING_MS,
    );
}

export function failPending(
    sql: Sql,
    failure: WalletTxn["failure"],
): TransferUpdate {
    return sql
        .updateTable("transfers")
        .set({ failure, status: "failed" })
        .where("status", "=", "pending");
}

export function findTransfer(sql: Sql, id: string): Promise<Transfer> {
    return sql
        .selectFrom("transfers")
        .selectAll()
        .where("id", "=", id)
        .executeTakeFirstOrThrow(noSuchPayment);
}

export function noSuchPayment(): ProtocolError {
    return new ProtocolError("not_found", "There is no such payment");
}

export function refuseIfFailed({ failure }: Transfer): void {
    demand(
        failure !== "insufficient_funds",
        "Insufficient funds",
        "insufficient_funds",
    );
    demand(failure === null, `It was ${failure ?? ""}`, "payment_ended");
}

/** Moves the money of a pending transfer, once, and gives the transfer as it then stands. */
export async function settleTransfer(
    sql: Sql,
    { amountMinor, id, payeeId, payerId }: Transfer,
    now: number,
): Promise<Transfer> {
    await lockWallets(sql, payerId, payeeId);
    const claimed = await sql
        .updateTable("transfers")
        .set({ status: "succeeded" })
        .where("id", "=", id)
        .where("status", "=", "pending")
        .where("createdAt", ">", now - PENDING_MS)
        .returningAll()
        .executeTakeFirst();
    if (!claimed) return asOf(await findTransfer(sql, id), now);

    const isCovered =
        payerId === CARDS_ACCOUNT ||
        (await changeBalance(sql, payerId, -amountMinor));
    if (!isCovered) {
        return sql
            .updateTable("transfers")
            .set({ failure: "insufficient_funds", status: "failed" })
            .where("id", "=", id)
            .returningAll()
            .executeTakeFirstOrThrow();
    }
    if (payeeId !== SAMPLES_ACCOUNT)
        await changeBalance(sql, payeeId, amountMinor);
    await sql
        .insertInto("ledgerEntries")
        .values([
            { accountId: payerId, amountMinor: -amountMinor, transferId: id },
            { accountId: payeeId, amountMinor, transferId: id },
        ])
        .execute();
    return claimed;
}

/** False, with nothing changed, if it would go below zero. */
async function changeBalance(
    sql: Sql,
    walletId: string,
    changeMinor: number,
): Promise<boolean> {
    const { numUpdatedRows } = await sql
        .updateTable("wallets")
        .set((row) => ({ balanceMinor: row("balanceMinor", "+", changeMinor) }))
        .where("id", "=", walletId)
        .where("balanceMinor", ">=", -changeMinor)
        .executeTakeFirstOrThrow();
    return numUpdatedRows > 0;
}
