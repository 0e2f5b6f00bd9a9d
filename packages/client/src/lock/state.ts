import type { BiometricFailure } from "../platform.ts";
import type { Standing } from "./back-off.ts";
import type { LockSettings } from "./settings.ts";
import type { Vault } from "./vault.ts";

import { CLEAN_STANDING } from "./back-off.ts";
import { DEFAULT_SETTINGS } from "./settings.ts";

export interface LockState extends Standing {
    /** Why the last prompt opened nothing. */
    biometricFailure: BiometricFailure | undefined;
    /** `changed` lasts until the user has turned them on again, or declined. */
    biometrics: "changed" | "off" | "on";
    /** The app is out of use, or just back: with a lock set, show no content. */
    covered: boolean;
    /** How many digits the PIN has. A passcode has none. */
    digits: number | undefined;
    phase: "locked" | "off" | "unlocked";
    /** The lock has appeared, and has not yet had its one prompt. */
    promptDue: boolean;
    settings: LockSettings;
}

export const NO_LOCK: LockState = {
    ...CLEAN_STANDING,
    biometricFailure: undefined,
    biometrics: "off",
    covered: false,
    digits: undefined,
    phase: "off",
    promptDue: false,
    settings: DEFAULT_SETTINGS,
};

/** What screens may know of a vault. */
export function describe(
    vault: Vault,
): Pick<LockState, "biometrics" | "digits" | "settings"> {
    if ("dataKey" in vault)
        return {
            biometrics: "off",
            digits: undefined,
            settings: DEFAULT_SETTINGS,
        };
    const { biometricCopy, passcodeCopy, settings } = vault;
    return {
        biometrics: typeof biometricCopy === "string" ? biometricCopy : "on",
        digits: passcodeCopy.digits,
        settings,
    };
}
