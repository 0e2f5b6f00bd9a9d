import type { RouteInput, walletRoutes } from "@ems/protocol";

import {
    DAY_MS,
    demand,
    equalBytes,
    ProtocolError,
    SECOND_MS,
    verifyPinChoice,
} from "@ems/protocol";
import { scrypt } from "node:crypto";

import type { TokenService } from "../auth/tokens.ts";
import type { Sql } from "../database/database.ts";
import type { Services } from "../services.ts";
import type { WalletRow } from "./tables.ts";

import { findDeviceList } from "../devices/lists.ts";
import { RATES } from "../limits/rates.ts";
import { lockWallets, walletOf } from "./wallets.ts";

const TRIES_BEFORE_WAIT = 5;
const FIRST_WAIT_MS = 30 * SECOND_MS;
const LONGEST_WAIT_MS = DAY_MS;
const RESET_DELAY_MS = DAY_MS;
const HASH_VERSION = "1";
const CLEAN_STANDING = { pinResetAt: null, waitUntil: 0, wrongTries: 0 };

export interface Pins {
    /** Resolves if the PIN is right. */
    check: (wallet: WalletRow, pin: string) => Promise<void>;
    choose: (userId: string, choice: Choice) => Promise<void>;
    startReset: (userId: string) => Promise<void>;
}

type Choice = RouteInput<typeof walletRoutes.setPin>;

export function createPins(services: Services, tokens: TokenService): Pins {
    const { crypto, database, limiter, now } = services;

    /** Keyed by the server's secret, since no hash alone is slow enough for six digits. */
    async function hash(walletId: string, pin: string): Promise<string> {
        await limiter.take(RATES.walletPins, walletId);
        const keyed = tokens.digest("wallet-pin", pin);
        return new Promise((resolve, reject) => {
            scrypt(keyed, walletId, 32, { N: 2 ** 13 }, (error, key) => {
                if (error) reject(error);
                else resolve(`${HASH_VERSION}.${key.toString("base64url")}`);
            });
        });
    }

    /** The refusal is returned and not thrown, which would take the counted try back. */
    async function spendTry(
        sql: Sql,
        { id, pinHash, waitUntil, wrongTries }: WalletRow,
        tried: string,
    ): Promise<ProtocolError | undefined> {
        if (pinHash === null)
            return new ProtocolError("wallet_pin_unset", "Set a PIN first");
        if (waitUntil > now()) return mustWait(waitUntil - now());

        const waitMs = waitAfter(wrongTries + 1);
        await update(sql, id, {
            waitUntil: waitMs && now() + waitMs,
            wrongTries: wrongTries + 1,
        });
        if (equalBytes(Buffer.from(tried), Buffer.from(pinHash))) {
            await update(sql, id, CLEAN_STANDING);
            return undefined;
        }
        return waitMs > 0
            ? mustWait(waitMs)
            : new ProtocolError("wallet_pin_wrong", "That is not the PIN");
    }

    /** Tries take turns on the wallet's row, and none is answered before it is counted on disk. */
    async function inTurn(
        walletId: string,
        job: (sql: Sql, row: WalletRow) => Promise<ProtocolError | undefined>,
    ): Promise<void> {
        const refusal = await database.write(async (sql) => {
            await lockWallets(sql, walletId);
            const row = await sql
                .selectFrom("wallets")
                .selectAll()
                .where("id", "=", walletId)
                .executeTakeFirstOrThrow();
            return job(sql, row);
        });
        if (refusal) throw refusal;
    }

    return {
        async check({ id }, pin) {
            const tried = await hash(id, pin);
            await inTurn(id, (sql, row) => spendTry(sql, row, tried));
        },
        async choose(userId, { currentPin, id, pin, signature }) {
            const list = await findDeviceList(database.read, userId);
            const choice = { id, pin, userId };
            demand(
                list &&
                    verifyPinChoice(crypto, list.accountKey, choice, signature),
                "The account key has not signed this",
                "bad_signature",
            );
            const wallet = await walletOf(services, userId);
            const pinHash = await hash(wallet.id, pin);
            const tried = currentPin ? await hash(wallet.id, currentPin) : "";

            await inTurn(wallet.id, async (sql, row) => {
                if (row.pinChoiceId === id) return undefined;
                const isFree =
                    row.pinHash === null ||
                    (row.pinResetAt !== null && row.pinResetAt <= now());
                const refusal = isFree
                    ? undefined
                    : await spendTry(sql, row, tried);
                if (refusal) return refusal;
                await update(sql, row.id, {
                    ...CLEAN_STANDING,
                    pinChoiceId: id,
                    pinHash,
                });
                return undefined;
            });
        },
        async startReset(userId) {
            await database.write((sql) =>
                sql
                    .updateTable("wallets")
                    .set({ pinResetAt: now() + RESET_DELAY_MS })
                    .where("userId", "=", userId)
                    .where("pinHash", "is not", null)
                    .where("pinResetAt", "is", null)
                    .execute(),
            );
        },
    };
}

function mustWait(waitMs: number): ProtocolError {
    return new ProtocolError("wallet_pin_wait", "Too many wrong PINs", waitMs);
}

async function update(
    sql: Sql,
    walletId: string,
    change: Partial<WalletRow>,
): Promise<void> {
    await sql
        .updateTable("wallets")
        .set(change)
        .where("id", "=", walletId)
        .execute();
}

function waitAfter(wrongTries: number): number {
    const doublings = wrongTries - TRIES_BEFORE_WAIT;
    return doublings < 0
        ? 0
        : Math.min(LONGEST_WAIT_MS, FIRST_WAIT_MS * 2 ** doublings);
}
