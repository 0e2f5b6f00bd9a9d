import { walletRoutes } from "@ems/protocol";

import type { TokenService } from "../auth/tokens.ts";
import type { Feature } from "../feature.ts";
import type { Services } from "../services.ts";

import { endpoint } from "../http/endpoint.ts";
import { openCurrency } from "./currency.ts";
import { readHistory } from "./history.ts";
import { asOf, expirePending, findTransfer, noSuchPayment } from "./ledger.ts";
import { createPayments } from "./payments.ts";
import { createPins } from "./pin.ts";
import { findRefund, refund } from "./refunds.ts";
import { cardProcessor, topUp } from "./top-up.ts";
import { anonymiseWallet, walletOf } from "./wallets.ts";

export async function createWallet(
    services: Services,
    tokens: TokenService,
): Promise<Feature> {
    const { database, now, settings } = services;
    const currency = await openCurrency(services);
    const pins = createPins(services, tokens);
    const payments = createPayments(services, currency, pins);

    return {
        departure: { erase: anonymiseWallet },
        endpoints: [
            endpoint(walletRoutes.currency, () => Promise.resolve(currency)),
            endpoint(walletRoutes.wallet, async (_, { userId }) => {
                const wallet = await walletOf(services, userId);
                const at = wallet.pinResetAt;
                return {
                    balanceMinor: wallet.balanceMinor,
                    currency,
                    hasPin: wallet.pinHash !== null,
                    pinReset: at === null ? null : { at, isDue: at <= now() },
                    topUp: cardProcessor(settings)?.name ?? ("off" as const),
                };
            }),
            endpoint(walletRoutes.history, async ({ before }, { userId }) => {
                const wallet = await walletOf(services, userId);
                return readHistory(database.read, wallet, before, now());
            }),
            endpoint(walletRoutes.setPin, (choice, { userId }) =>
                pins.choose(userId, choice),
            ),
            endpoint(walletRoutes.resetPin, (_, { userId }) =>
                pins.startReset(userId),
            ),
            endpoint(walletRoutes.topUp, (charge, { userId }) =>
                topUp(services, currency, userId, charge),
            ),
            endpoint(walletRoutes.openPayment, (request, { userId }) =>
                payments.open(userId, request),
            ),
            endpoint(
                walletRoutes.confirmPayment,
                ({ paymentId, pin }, { userId }) =>
                    payments.confirm(userId, paymentId, pin),
            ),
            endpoint(walletRoutes.cancelPayment, ({ paymentId }, { userId }) =>
                payments.cancel(userId, paymentId),
            ),
            endpoint(walletRoutes.refund, (request, { userId }) =>
                refund(services, pins, userId, request),
            ),
            endpoint(
                walletRoutes.verifyPayment,
                async ({ miniAppId, paymentId }) => {
                    const { read } = database;
                    const found = await findTransfer(read, paymentId);
                    if (
                        found.kind !== "payment" ||
                        found.miniAppId !== miniAppId
                    )
                        throw noSuchPayment();
                    return {
                        amountMinor: found.amountMinor,
                        currency: currency.code,
                        orderId: found.orderId,
                        status: (await findRefund(read, paymentId))
                            ? ("refunded" as const)
                            : asOf(found, now()).status,
                    };
                },
            ),
        ],
        async sweep() {
            await database.write((sql) => expirePending(sql, now()).execute());
        },
    };
}
