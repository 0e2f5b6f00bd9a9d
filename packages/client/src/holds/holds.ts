import type { KeyPair } from "@ems/crypto";

import { equalBytes, readRecoveryCode, signingKeyPair } from "@ems/crypto";
import { holdRoutes, signSuccession } from "@ems/protocol";

import type { Core } from "../core.ts";

import { ClientError } from "../errors.ts";

/** After "Start fresh" the server keeps the wallet and all else of value shut, until it has proof. */
export interface Hold {
    /** This device has the key from before, so taking the account back needs no recovery code. */
    hasFormerKey: boolean;
    hasWalletPin: boolean;
    until: number;
}

export interface Holds {
    current(): Promise<Hold | null>;
    liftWithRecoveryCode(formerCode: string): Promise<void>;
    liftWithWalletPin(pin: string): Promise<void>;
    /** Needs no login. If this device's key was replaced: until when it can take the account back. */
    notice(): Promise<null | number>;
}

export function createHolds(core: Core): Holds {
    const { crypto, http, identity } = core;
    return {
        async current() {
            const { hold } = await http.call(holdRoutes.hold, {});
            if (!hold) return null;
            const { formerKey, ...shown } = hold;
            const own = identity.find()?.account.publicKey;
            return {
                ...shown,
                hasFormerKey: !!own && equalBytes(own, formerKey),
            };
        },
        async liftWithRecoveryCode(formerCode) {
            const { secretKey } = await formerKeyOf(core, formerCode);
            const { account, userId } = identity.get();
            await http.call(holdRoutes.liftByKey, {
                signature: signSuccession(crypto, secretKey, {
                    presentKey: account.publicKey,
                    userId,
                }),
            });
        },
        async liftWithWalletPin(pin) {
            await http.call(holdRoutes.liftByPin, { pin });
        },
        async notice() {
            const own = identity.find();
            if (!own) return null;
            const { until } = await http.call(holdRoutes.notice, {
                formerKey: own.account.publicKey,
                userId: own.userId,
            });
            return until;
        },
    };
}

/** The account key from before the hold: this device's own, or else the one that the code spells. */
export async function formerKeyOf(
    { crypto, http, identity }: Core,
    code: string | undefined,
): Promise<KeyPair> {
    const secretKey =
        code === undefined
            ? identity.get().account.secretKey
            : readRecoveryCode(crypto, code);
    if (!secretKey) throw new ClientError("recovery_code_mistyped");
    const keys = signingKeyPair(crypto, secretKey);
    const { hold } = await http.call(holdRoutes.hold, {});
    if (!hold || !equalBytes(hold.formerKey, keys.publicKey))
        throw new ClientError("recovery_code_not_former");
    return keys;
}
