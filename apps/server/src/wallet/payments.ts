import type { Currency, Order, WalletTxn } from "@ems/protocol";

import { demand } from "@ems/protocol";

import type { Sql } from "../database/database.ts";
import type { Services } from "../services.ts";
import type { Pins } from "./pin.ts";
import type { Transfer } from "./tables.ts";

import { RATES } from "../limits/rates.ts";
import { requireLive } from "../mini-apps/catalog.ts";
import { toTxn } from "./history.ts";
import {
    asOf,
    beginTransfer,
    expirePending,
    failPending,
    findTransfer,
    noSuchPayment,
    refuseIfFailed,
    SAMPLES_ACCOUNT,
    settleTransfer,
} from "./ledger.ts";
import { findRefund } from "./refunds.ts";
import { findWallet, lockWallets, walletOf } from "./wallets.ts";

interface Payments {
    cancel: (userId: string, paymentId: string) => Promise<WalletTxn>;
    confirm: (
        userId: string,
        paymentId: string,
        pin: string,
    ) => Promise<WalletTxn>;
    open: (userId: string, request: Request) => Promise<WalletTxn>;
}

type Request = Order & { id: string; miniAppId: string };

export function createPayments(
    services: Services,
    currency: Currency,
    pins: Pins,
): Payments {
    const { database, limiter, now, settings } = services;

    async function ownPayment(
        walletId: string,
        paymentId: string,
    ): Promise<Transfer> {
        const payment = await findTransfer(database.read, paymentId);
        if (payment.kind !== "payment" || payment.payerId !== walletId)
            throw noSuchPayment();
        return asOf(payment, now());
    }

    /** The payment that an order already has, unless that failed. */
    async function findEarlier(
        sql: Sql,
        payerId: string,
        { amountMinor, miniAppId, orderId }: Request,
    ): Promise<Transfer | undefined> {
        await expirePending(sql, now())
            .where("payerId", "=", payerId)
            .execute();
        const earlier = await sql
            .selectFrom("transfers")
            .selectAll()
            .where((row) => row.and({ miniAppId, orderId, payerId }))
            .where("status", "<>", "failed")
            .executeTakeFirst();
        if (!earlier) return undefined;
        demand(
            earlier.amountMinor === amountMinor &&
                !(await findRefund(sql, earlier.id)),
            "That order was refunded, or has another amount",
            "id_reused",
        );
        return earlier;
    }

    return {
        async cancel(userId, paymentId) {
            const wallet = await walletOf(services, userId);
            const { id, status } = await ownPayment(wallet.id, paymentId);
            if (status === "pending") {
                await database.write((sql) =>
                    failPending(sql, "cancelled")
                        .where("id", "=", id)
                        .execute(),
                );
            }
            return toTxn(await ownPayment(wallet.id, id), -1);
        },
        async confirm(userId, paymentId, pin) {
            const wallet = await walletOf(services, userId);
            let payment = await ownPayment(wallet.id, paymentId);
            if (payment.status === "pending") {
                await pins.check(wallet, pin);
                payment = await database.write(async (sql) => {
                    const { miniAppId, payeeId, payerId } = payment;
                    // First, so that the developer's account cannot go between the check and the credit.
                    await lockWallets(sql, payerId, payeeId);
                    await requireLive(settings, sql, miniAppId ?? "", "pay");
                    return settleTransfer(sql, payment, now());
                });
            }
            refuseIfFailed(payment);
            return toTxn(payment, -1);
        },
        async open(userId, request) {
            const { currency: code, ...details } = request;
            demand(
                code === currency.code,
                `currency: This server's is ${currency.code}`,
            );
            await limiter.take(RATES.payments, userId);
            const { developerId, name } = await requireLive(
                settings,
                database.read,
                request.miniAppId,
                "pay",
            );
            const payerId = (await walletOf(services, userId)).id;
            const payeeId = developerId
                ? (await walletOf(services, developerId)).id
                : SAMPLES_ACCOUNT;

            const payment = await database.write(async (sql) => {
                await lockWallets(sql, payerId);
                const begun =
                    (await findEarlier(sql, payerId, request)) ??
                    (await beginTransfer(sql, {
                        ...details,
                        createdAt: now(),
                        kind: "payment",
                        miniAppName: name,
                        payeeId,
                        payerId,
                    }));
                // Spares typing the PIN in vain. What guards the balance is `settleTransfer`.
                const wallet = await findWallet(sql, userId);
                if ((wallet?.balanceMinor ?? 0) < begun.amountMinor) {
                    await failPending(sql, "insufficient_funds")
                        .where("id", "=", begun.id)
                        .execute();
                }
                return findTransfer(sql, begun.id);
            });
            refuseIfFailed(payment);
            return toTxn(payment, -1);
        },
    };
}
