import type {
    Order,
    RouteOutput,
    WalletSummary,
    WalletTxn,
} from "@ems/protocol";

import { randomId } from "@ems/crypto";
import {
    parseInput,
    signPinChoice,
    walletPinSchema,
    walletRoutes,
} from "@ems/protocol";

import type { Core } from "../core.ts";
import type { Deletion } from "../deletion/deletion.ts";

import { createRequestIds } from "./request-ids.ts";

export interface Wallet {
    /** The payment may turn out to have succeeded already. */
    cancelPayment(paymentId: string): Promise<WalletTxn>;
    confirmPayment(paymentId: string, pin: string): Promise<WalletTxn>;
    history(before?: string): Promise<WalletHistoryPage>;
    /** Pending, or succeeded if this order was paid before. */
    openPayment(miniAppId: string, order: Order): Promise<WalletTxn>;
    refund(paymentId: string, pin: string): Promise<WalletTxn>;
    /** Allows a new PIN in 24 hours. With an app lock set, it needs that lock's PIN. */
    resetPin(): Promise<void>;
    setPin(pin: string, currentPin?: string): Promise<void>;
    summary(): Promise<WalletSummary>;
    topUp(amountMinor: number): Promise<WalletTxn>;
}

export type WalletHistoryPage = RouteOutput<typeof walletRoutes.history>;

export function createWallet(core: Core, deletion: Deletion): Wallet {
    const { crypto, http, identity } = core;
    const withId = createRequestIds(crypto);
    const summary = (): Promise<WalletSummary> =>
        http.call(walletRoutes.wallet, {});

    deletion.warnOf(async () => {
        const { balanceMinor, currency } = await summary();
        if (balanceMinor === 0) return [];
        const { code, decimals } = currency;
        const amount = (balanceMinor / 10 ** decimals).toFixed(decimals);
        return [{ id: "wallet", kind: "balance", name: `${amount} ${code}` }];
    });

    return {
        cancelPayment: (paymentId) =>
            http.call(walletRoutes.cancelPayment, { paymentId }),
        confirmPayment: (paymentId, pin) =>
            http.call(walletRoutes.confirmPayment, { paymentId, pin }),
        history: (before) => http.call(walletRoutes.history, { before }),
        openPayment: (miniAppId, order) =>
            http.call(walletRoutes.openPayment, {
                ...order,
                id: randomId(crypto),
                miniAppId,
            }),
        refund: (paymentId, pin) =>
            http.call(walletRoutes.refund, { paymentId, pin }),
        async resetPin() {
            core.requireOwner();
            await http.call(walletRoutes.resetPin, {});
        },
        async setPin(typed, currentPin) {
            const { account, userId } = identity.get();
            const id = randomId(crypto);
            const pin = parseInput(walletPinSchema, typed);
            await http.call(walletRoutes.setPin, {
                currentPin,
                id,
                pin,
                signature: signPinChoice(crypto, account.secretKey, {
                    id,
                    pin,
                    userId,
                }),
            });
        },
        summary,
        topUp: (amountMinor) =>
            withId({ amountMinor }, (id) =>
                http.call(walletRoutes.topUp, { amountMinor, id }),
            ),
    };
}
