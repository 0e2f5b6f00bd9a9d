import { fromBase64 } from "@ems/crypto";

import type { BiometricFailure } from "../platform.ts";
import type { Machine } from "./machine.ts";
import type { LockMethod } from "./passcodes.ts";
import type { LockSettings } from "./settings.ts";

import { checkedPasscode } from "./passcodes.ts";
import { DEFAULT_SETTINGS, lockSettingsSchema, needsPin } from "./settings.ts";
import { bareVault, wrapKey, wrapWithPasscode } from "./vault.ts";

/** Whatever weakens or replaces a lock fails with `pin_required`, unless it follows `confirm`. */
export interface LockSetup {
    changeSettings(change: Partial<LockSettings>): Promise<void>;
    disableBiometrics(): Promise<void>;
    /** Returns why not, if the sensor refused. */
    enableBiometrics(prompt: string): Promise<BiometricFailure | undefined>;
    remove(): Promise<void>;
    /** Turns the lock on, or changes its PIN or passcode. */
    setPasscode(method: LockMethod, typed: string): Promise<void>;
}

export function createSetup(machine: Machine): LockSetup {
    const { clearance, inTurn, platform, state } = machine;
    const { biometrics, crypto } = platform;

    return {
        changeSettings: (change) =>
            inTurn(async () => {
                const vault = await machine.readLockedVault();
                const settings = lockSettingsSchema.parse({
                    ...vault.settings,
                    ...change,
                });
                if (needsPin(vault.settings, settings))
                    clearance.spend().fill(0);
                await machine.saveVault({ ...vault, settings });
            }),
        disableBiometrics: () =>
            inTurn(async () => {
                const vault = await machine.readLockedVault();
                await machine.saveVault({ ...vault, biometricCopy: "off" });
                await biometrics.forget();
            }),
        enableBiometrics: async (prompt) =>
            withKey(clearance.spend(), async (dataKey) => {
                const result = await machine.prompt(() =>
                    biometrics.enrol(prompt),
                );
                if ("failure" in result) return result.failure;
                const biometricCopy = wrapKey(crypto, result.secret, dataKey);
                await inTurn(async () => {
                    const vault = await machine.readLockedVault();
                    await machine.saveVault({ ...vault, biometricCopy });
                });
                return undefined;
            }),
        remove: () =>
            inTurn(async () => {
                await withKey(clearance.spend(), (dataKey) =>
                    machine.saveVault(bareVault(dataKey)),
                );
                state.setState({ phase: "off" });
                await biometrics.forget();
            }),
        setPasscode: (method, typed) =>
            inTurn(async () => {
                const passcode = checkedPasscode(method, typed);
                const vault = await machine.readVault();
                const isNew = "dataKey" in vault;
                const passcodeCopy = await withKey(
                    isNew ? fromBase64(vault.dataKey) : clearance.spend(),
                    (dataKey) =>
                        wrapWithPasscode(crypto, method, passcode, dataKey),
                );
                await machine.saveVault(
                    isNew
                        ? {
                              biometricCopy: "off",
                              passcodeCopy,
                              settings: DEFAULT_SETTINGS,
                          }
                        : { ...vault, passcodeCopy },
                );
                if (isNew) state.setState({ phase: "unlocked" });
            }),
    };
}

async function withKey<T>(
    dataKey: Uint8Array,
    work: (dataKey: Uint8Array) => Promise<T>,
): Promise<T> {
    try {
        return await work(dataKey);
    } finally {
        dataKey.fill(0);
    }
}
