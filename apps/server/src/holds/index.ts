import {
    demand,
    equalBytes,
    holdRoutes,
    verifySuccession,
} from "@ems/protocol";

import type { DeviceLogin } from "../auth/logins.ts";
import type { TokenService } from "../auth/tokens.ts";
import type { Feature } from "../feature.ts";
import type { Services } from "../services.ts";

import { findLogin, signedOut } from "../auth/logins.ts";
import { findDeviceList } from "../devices/lists.ts";
import { endpoint } from "../http/endpoint.ts";
import { lockUser } from "../profiles/users.ts";
import { announceAccountChange } from "../socket/signals.ts";
import { createPins } from "../wallet/pin.ts";
import { findWallet, walletOf } from "../wallet/wallets.ts";
import { activeHold, deleteHold } from "./holds.ts";

export function createHolds(services: Services, tokens: TokenService): Feature {
    const { bus, crypto, database, now } = services;
    const pins = createPins(services, tokens);

    async function lift({ loginId, userId }: DeviceLogin): Promise<void> {
        await database.write(async (sql) => {
            await lockUser(sql, userId);
            // Someone who started fresh since the proof was checked must not get the benefit of it.
            if (!(await findLogin(sql, loginId))) throw signedOut();
            await deleteHold(sql, userId);
        });
        announceAccountChange(bus, userId);
    }

    return {
        endpoints: [
            endpoint(holdRoutes.hold, async (_, { userId }) => {
                const hold = await activeHold(services, userId);
                if (!hold) return { hold: null };
                const wallet = await findWallet(database.read, userId);
                return { hold: { ...hold, hasWalletPin: !!wallet?.pinHash } };
            }),

            endpoint(holdRoutes.notice, async ({ formerKey, userId }) => {
                const hold = await activeHold(services, userId);
                const isTheirs = hold && equalBytes(hold.formerKey, formerKey);
                return { until: isTheirs ? hold.until : null };
            }),

            endpoint(holdRoutes.liftByKey, async ({ signature }, login) => {
                const { userId } = login;
                const hold = await activeHold(services, userId);
                const list = await findDeviceList(database.read, userId);
                if (!hold || !list) return;
                demand(
                    verifySuccession(
                        crypto,
                        hold.formerKey,
                        { presentKey: list.accountKey, userId },
                        signature,
                    ),
                    "The former account key has not signed this",
                    "bad_signature",
                );
                await lift(login);
            }),

            endpoint(holdRoutes.liftByPin, async ({ pin }, login) => {
                if (!(await activeHold(services, login.userId))) return;
                await pins.check(await walletOf(services, login.userId), pin);
                await lift(login);
            }),
        ],
        async sweep() {
            const due = await database.read
                .selectFrom("holds")
                .select("userId")
                .where("until", "<=", now())
                .execute();
            for (const { userId } of due) {
                await activeHold(services, userId);
                announceAccountChange(bus, userId);
            }
        },
    };
}
