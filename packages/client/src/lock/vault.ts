import type { Argon2Cost, Primitives } from "@ems/crypto";

import {
    context,
    fromBase64,
    randomKey,
    seal,
    toBase64,
    unlessRefused,
    unseal,
    utf8ToBytes,
} from "@ems/crypto";
import { z } from "zod";

import type { KeyValueStore } from "../platform.ts";
import type { LockMethod } from "./passcodes.ts";
import type { SecretSlot } from "./secret-slot.ts";

import { secretSlot } from "./secret-slot.ts";
import { lockSettingsSchema } from "./settings.ts";

const COST: Argon2Cost = { memoryKiB: 19 * 1024, parallelism: 1, passes: 2 };

const passcodeCopySchema = z.object({
    cost: z.object({
        memoryKiB: z.int(),
        parallelism: z.int(),
        passes: z.int(),
    }),
    /** Salts the hash and never leaves the secure store, so the app's files alone allow no guess. */
    deviceSecret: z.string(),
    /** How many digits the PIN has. A passcode has none. */
    digits: z.int().optional(),
    wrappedKey: z.string(),
});

const lockedVaultSchema = z.object({
    biometricCopy: z.union([
        z.enum(["changed", "off"]),
        z.object({ wrappedKey: z.string() }),
    ]),
    passcodeCopy: passcodeCopySchema,
    settings: lockSettingsSchema,
});

const vaultSchema = z.union([
    z.object({ dataKey: z.string() }),
    lockedVaultSchema,
]);

export type LockedVault = z.infer<typeof lockedVaultSchema>;

/** The data key, bare or wrapped. It is one value, so a change is never half made. */
export type Vault = z.infer<typeof vaultSchema>;

type PasscodeCopy = z.infer<typeof passcodeCopySchema>;

export function bareVault(dataKey: Uint8Array): Vault {
    return { dataKey: toBase64(dataKey) };
}

export function unwrapKey(
    crypto: Primitives,
    secret: Uint8Array,
    { wrappedKey }: { wrappedKey: string },
): Uint8Array | undefined {
    const sealed = fromBase64(wrappedKey);
    const dataKey = unlessRefused(() =>
        unseal(crypto, secret, context("data-key"), sealed),
    );
    secret.fill(0);
    return dataKey;
}

/** Nothing for a wrong passcode, which is the only check that there is. */
export async function unwrapWithPasscode(
    crypto: Primitives,
    passcode: string,
    copy: PasscodeCopy,
): Promise<Uint8Array | undefined> {
    const secret = await crypto.argon2id(
        utf8ToBytes(passcode),
        fromBase64(copy.deviceSecret),
        copy.cost,
    );
    return unwrapKey(crypto, secret, copy);
}

export function vaultSlot(secrets: KeyValueStore): SecretSlot<Vault> {
    return secretSlot(secrets, "vault.v1", vaultSchema);
}

/** Like `unwrapKey`, it wipes `secret`. */
export function wrapKey(
    crypto: Primitives,
    secret: Uint8Array,
    dataKey: Uint8Array,
): { wrappedKey: string } {
    const sealed = seal(crypto, secret, context("data-key"), dataKey);
    secret.fill(0);
    return { wrappedKey: toBase64(sealed) };
}

export async function wrapWithPasscode(
    crypto: Primitives,
    method: LockMethod,
    passcode: string,
    dataKey: Uint8Array,
): Promise<PasscodeCopy> {
    const deviceSecret = randomKey(crypto);
    const secret = await crypto.argon2id(
        utf8ToBytes(passcode),
        deviceSecret,
        COST,
    );
    return {
        ...wrapKey(crypto, secret, dataKey),
        cost: COST,
        deviceSecret: toBase64(deviceSecret),
        digits: method === "pin" ? passcode.length : undefined,
    };
}
