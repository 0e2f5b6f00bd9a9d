import { normalizeTyped } from "@ems/protocol";

import type { BiometricFailure } from "../platform.ts";
import type { Standing } from "./back-off.ts";
import type { Machine } from "./machine.ts";

import { ClientError } from "../errors.ts";
import { TRIES_BEFORE_ERASE } from "./back-off.ts";
import { unwrapKey, unwrapWithPasscode } from "./vault.ts";

/** The data key, or why there is none. */
export async function openWithBiometrics(
    machine: Machine,
    prompt: string,
): Promise<BiometricFailure | Uint8Array> {
    const { biometrics, crypto } = machine.platform;
    await machine.inTurn(() => requireNoWait(machine));
    const result = await machine.prompt(() => biometrics.release(prompt));
    if ("failure" in result && result.failure !== "changed")
        return result.failure;

    return machine.inTurn(async () => {
        // Wrong PINs may have started a wait while the prompt was up.
        await requireNoWait(machine);
        const vault = await machine.readLockedVault();
        if (typeof vault.biometricCopy === "string") return "unavailable";
        const dataKey =
            "secret" in result &&
            unwrapKey(crypto, result.secret, vault.biometricCopy);
        if (dataKey) return dataKey;
        await machine.saveVault({ ...vault, biometricCopy: "changed" });
        return "changed";
    });
}

/** Every check of the PIN comes through here, so that all are under one back-off. */
export function openWithPasscode(
    machine: Machine,
    typed: string,
): Promise<"erase" | "wrong" | Uint8Array> {
    const { backOff, platform } = machine;
    return machine.inTurn(async () => {
        const { passcodeCopy, settings } = await machine.readLockedVault();
        const standing = await backOff.charge(await requireNoWait(machine));
        const dataKey = await unwrapWithPasscode(
            platform.crypto,
            normalizeTyped(typed),
            passcodeCopy,
        );
        machine.showStanding(dataKey ? await backOff.reset() : standing);
        if (dataKey) return dataKey;
        // Only a try seen to be wrong erases: one cut short may have been right.
        return settings.eraseAfterTries &&
            standing.wrongTries >= TRIES_BEFORE_ERASE
            ? "erase"
            : "wrong";
    });
}

async function requireNoWait(machine: Machine): Promise<Standing> {
    const standing = await machine.backOff.read();
    machine.showStanding(standing);
    if (standing.waitMs > 0) throw new ClientError("too_many_tries");
    return standing;
}
