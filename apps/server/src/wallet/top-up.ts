import type { Currency, WalletTxn } from "@ems/protocol";

import { demand, isTopUpAmount } from "@ems/protocol";

import type { Services } from "../services.ts";
import type { Settings } from "../settings.ts";

import { RATES } from "../limits/rates.ts";
import { toTxn } from "./history.ts";
import {
    beginTransfer,
    CARDS_ACCOUNT,
    refuseIfFailed,
    settleTransfer,
} from "./ledger.ts";
import { walletOf } from "./wallets.ts";

/** Takes money from a card. */
interface CardProcessor {
    /** Resolves once the money is taken. The same id must never take it twice. */
    charge: (charge: Charge, currency: Currency) => Promise<void>;
    name: "local";
}

interface Charge {
    amountMinor: number;
    id: string;
}

/** It needs no card and always succeeds, so what it adds is test money. */
const localProcessor: CardProcessor = {
    charge: () => Promise.resolve(),
    name: "local",
};

export function cardProcessor({
    demo,
    EMS_TOP_UP,
}: Settings): CardProcessor | undefined {
    return (EMS_TOP_UP ?? (demo ? "local" : "off")) === "local"
        ? localProcessor
        : undefined;
}

export async function topUp(
    services: Services,
    currency: Currency,
    userId: string,
    charge: Charge,
): Promise<WalletTxn> {
    const { database, limiter, now, settings } = services;
    const processor = cardProcessor(settings);
    demand(processor, "This server takes no top-ups", "top_up_off");
    demand(
        isTopUpAmount(charge.amountMinor, currency),
        `A top-up is from 1 to 1,000 ${currency.code}`,
    );
    await limiter.take(RATES.topUps, userId);

    const wallet = await walletOf(services, userId);
    const begun = await database.write((sql) =>
        beginTransfer(sql, {
            ...charge,
            createdAt: now(),
            kind: "topup",
            payeeId: wallet.id,
            payerId: CARDS_ACCOUNT,
        }),
    );
    if (begun.status === "pending") await processor.charge(charge, currency);
    const ended = await database.write((sql) =>
        settleTransfer(sql, begun, now()),
    );
    refuseIfFailed(ended);
    return toTxn(ended, 1);
}
