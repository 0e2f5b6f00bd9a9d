import type { RouteOutput, walletRoutes, WalletTxn } from "@ems/protocol";

import type { Sql } from "../database/database.ts";
import type { Transfer } from "./tables.ts";

import { asOf } from "./ledger.ts";

const PAGE_SIZE = 50;

/** What the wallet began, however it ended, and what it received. */
export async function readHistory(
    sql: Sql,
    walletId: string,
    before: string | undefined,
    now: number,
): Promise<RouteOutput<typeof walletRoutes.history>> {
    const [time = Number.MAX_SAFE_INTEGER, id = ""] = before?.split(".") ?? [];
    const rows = await sql
        .selectFrom("transfers as t")
        .leftJoin("transfers as refund", "refund.refundOf", "t.id")
        .selectAll("t")
        .select("refund.id as refundId")
        .where((row) =>
            row.or([
                row("t.payerId", "=", walletId),
                row.and({ "t.payeeId": walletId, "t.status": "succeeded" }),
            ]),
        )
        .where((row) =>
            row(
                row.refTuple("t.createdAt", "t.id"),
                "<",
                row.tuple(Number(time), id),
            ),
        )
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
