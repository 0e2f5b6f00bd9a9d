import type { WalletTxn } from "@ems/protocol";

import { demand, randomId } from "@ems/protocol";

import type { Sql } from "../database/database.ts";
import type { Services } from "../services.ts";
import type { Pins } from "./pin.ts";
import type { Transfer } from "./tables.ts";

import { toTxn } from "./history.ts";
import {
    beginTransfer,
    findTransfer,
    noSuchPayment,
    refuseIfFailed,
    settleTransfer,
} from "./ledger.ts";
import { lockWallets, walletOf } from "./wallets.ts";

export function findRefund(
    sql: Sql,
    paymentId: string,
): Promise<Transfer | undefined> {
    return sql
        .selectFrom("transfers")
        .selectAll()
        .where("refundOf", "=", paymentId)
        .executeTakeFirst();
}

/** A refund that the balance does not cover leaves no row, so it can be tried again. */
export async function refund(
    services: Services,
    pins: Pins,
    userId: string,
    { paymentId, pin }: { paymentId: string; pin: string },
): Promise<WalletTxn> {
    const { crypto, database, now } = services;
    const wallet = await walletOf(services, userId);
    const payment = await findTransfer(database.read, paymentId);
    const { kind, payeeId, payerId, status } = payment;
    if (kind !== "payment" || status !== "succeeded" || payeeId !== wallet.id)
        throw noSuchPayment();
    await pins.check(wallet, pin);

    return database.write(async (sql) => {
        await lockWallets(sql, payerId, payeeId);
        const earlier = await findRefund(sql, paymentId);
        if (earlier) return toTxn(earlier, -1);
        const payer = await sql
            .selectFrom("wallets")
            .select("userId")
            .where("id", "=", payerId)
            .executeTakeFirstOrThrow();
        demand(payer.userId, "The payer has left", "account_deleted");

        const begun = await beginTransfer(sql, {
            amountMinor: payment.amountMinor,
            createdAt: now(),
            id: randomId(crypto),
            kind: "refund",
            miniAppId: payment.miniAppId,
            miniAppName: payment.miniAppName,
            payeeId: payerId,
            payerId: payeeId,
            refundOf: paymentId,
        });
        const ended = await settleTransfer(sql, begun, now());
        refuseIfFailed(ended);
        return toTxn(ended, -1);
    });
}
