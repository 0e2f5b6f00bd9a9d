import type { RouteOutput, walletRoutes, WalletTxn } from "@ems/protocol";

import type { Sql } from "../database/database.ts";
import type { Transfer, WalletRow } from "./tables.ts";

import { asOf } from "./ledger.ts";

const PAGE_SIZE = 50;

/** What the wallet began, however it ended, and what it received. */
export async function readHistory(
    sql: Sql,
    { historyAfter, id: walletId }: WalletRow,
    before: string | undefined,
    now: number,
): Promise<RouteOutput<typeof walletRoutes.history>> {
    const [time = Number.MAX_SAFE_INTEGER, id = ""] = before?.split(".") ?? [];
    // Each side is read off its own index, however long the history is.
    const newest = (which: Partial<Transfer>) =>
        sql
            .selectFrom("transfers")
            .select("id")
            .where((row) => row.and(which))
            .where((row) =>
                row(
                    row.refTuple("createdAt", "id"),
                    "<",
                    row.tuple(Number(time), id),
                ),
            )
            .orderBy("createdAt", "desc")
            .orderBy("id", "desc")
            .limit(PAGE_SIZE);
    const paid = await newest({ payerId: walletId }).execute();
    const received = await newest({
        payeeId: walletId,
        status: "succeeded",
    }).execute();
    const ids = [...paid, ...received].map((row) => row.id);
    if (ids.length === 0) return { next: null, txns: [] };
    const rows = await sql
        .selectFrom("transfers as t")
        .leftJoin("transfers as refund", "refund.refundOf", "t.id")
        .selectAll("t")
        .select("refund.id as refundId")
        .where("t.id", "in", ids)
        .where("t.createdAt", ">", historyAfter)
        .orderBy("t.createdAt", "desc")
        .orderBy("t.id", "desc")
        .limit(PAGE_SIZE)
        .execute();
    const last = rows[PAGE_SIZE - 1];
    return {
        next: last ? `${last.createdAt}.${last.id}` : null,
        // A developer who pays their own mini-app is on both sides.
        txns: rows.flatMap((row) => {
            const side = (sign: -1 | 1): WalletTxn =>
                toTxn(asOf(row, now), sign, row.refundId !== null);
            const hasReceived =
                row.payeeId === walletId && row.status === "succeeded";
            return [
                ...(hasReceived ? [side(1)] : []),
                ...(row.payerId === walletId ? [side(-1)] : []),
            ];
        }),
    };
}

/** The route's schema drops the ledger's own columns. */
export function toTxn(
    transfer: Transfer,
    sign: -1 | 1,
    isRefunded = false,
): WalletTxn {
    return {
        ...transfer,
        amountMinor: sign * transfer.amountMinor,
        isRefunded,
    };
}
