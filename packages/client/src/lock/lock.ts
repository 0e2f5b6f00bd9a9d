import { fromBase64 } from "@ems/crypto";

import type { Platform } from "../platform.ts";
import type { Lifetime } from "../support/lifetime.ts";
import type { ReadonlyStore } from "../support/store.ts";
import type { LockSetup } from "./setup.ts";
import type { LockState } from "./state.ts";

import { ClientError } from "../errors.ts";
import { watchAbsence } from "./absence.ts";
import { createMachine } from "./machine.ts";
import { openWithBiometrics, openWithPasscode } from "./opening.ts";
import { createSetup } from "./setup.ts";
import { describe, NO_LOCK } from "./state.ts";

/**
 * The app lock. `setPasscode` takes it from `off` to `unlocked` and `remove` takes it back. A launch,
 * `lockNow` or a long absence makes it `locked`, and the PIN or biometrics make it `unlocked`.
 */
export interface Lock extends LockSetup {
    /** Takes back a `confirm` that was not used. */
    cancelConfirmation(): void;
    /** Checks the PIN while unlocked, which allows the next action that needs it. */
    confirm(typed: string): Promise<void>;
    lockNow(): void;
    state: ReadonlyStore<LockState>;
    /** Fails with `pin_wrong`, or with `too_many_tries` during a wait. */
    unlock(typed: string): Promise<void>;
    /** A refusal is no wrong try, and shows in `biometricFailure`. */
    unlockWithBiometrics(prompt: string): Promise<void>;
}

/** The side of the lock that only the client sees. */
export interface LockKeeper {
    /** Locks now if the user has been away too long. Phones freeze timers in the background. */
    checkAbsence(): Promise<void>;
    /** Reads the vault. Returns the data key if no lock holds it. */
    load(): Promise<Uint8Array | undefined>;
    lock: Lock;
    requireOwner: () => void;
}

interface LockHooks {
    erase(): Promise<void>;
    onLock(): void;
    onUnlock(dataKey: Uint8Array): Promise<void>;
}

export function createLock(
    platform: Platform,
    lifetime: Lifetime,
    hooks: LockHooks,
): LockKeeper {
    const machine = createMachine(platform, lifetime);
    const { clearance, state } = machine;
    const isLocked = (): boolean => state.getState().phase === "locked";
    /** Counts unlocks, so that a prompt left over from before one cannot cause the next. */
    let unlocks = 0;

    function close(promptDue: boolean): void {
        if (state.getState().phase !== "unlocked") return;
        clearance.revoke();
        state.setState({
            biometricFailure: undefined,
            phase: "locked",
            promptDue,
        });
        hooks.onLock();
    }

    const checkAbsence = watchAbsence(platform, lifetime, {
        cover(covered) {
            state.setState({ covered });
        },
        isPrompting: () => machine.isPrompting(),
        onLeave() {
            clearance.revoke();
            if (isLocked()) state.setState({ promptDue: true });
        },
        onOverstay() {
            close(true);
        },
        timeoutMs: () => state.getState().settings.timeoutMs,
    });

    async function open(dataKey: Uint8Array): Promise<void> {
        if (!isLocked()) {
            dataKey.fill(0);
            return;
        }
        unlocks += 1;
        state.setState({ phase: "unlocked" });
        await hooks.onUnlock(dataKey);
        // The user may have left while the PIN was being checked.
        await checkAbsence();
    }

    async function check(typed: string): Promise<Uint8Array> {
        const outcome = await openWithPasscode(machine, typed);
        if (typeof outcome !== "string") return outcome;
        state.setState({ biometricFailure: undefined });
        if (outcome === "erase") await hooks.erase();
        throw new ClientError("pin_wrong");
    }

    const lock: Lock = {
        ...createSetup(machine),
        cancelConfirmation() {
            clearance.revoke();
        },
        async confirm(typed) {
            const dataKey = await check(typed);
            if (!isLocked()) clearance.grant(dataKey);
            dataKey.fill(0);
        },
        lockNow() {
            // No prompt: a face sensor would undo the lock at once.
            close(false);
        },
        state,
        async unlock(typed) {
            const dataKey = await check(typed);
            // The offer to turn biometrics on again needs no second PIN.
            if (state.getState().biometrics === "changed")
                clearance.grant(dataKey);
            await open(dataKey);
        },
        async unlockWithBiometrics(prompt) {
            const canPrompt =
                isLocked() &&
                state.getState().biometrics === "on" &&
                !machine.isPrompting();
            state.setState({ promptDue: false });
            if (!canPrompt) return;
            state.setState({ biometricFailure: undefined });
            const unlocksBefore = unlocks;
            const outcome = await openWithBiometrics(machine, prompt);
            const isStale = unlocks !== unlocksBefore;
            if (typeof outcome === "string") {
                if (!isStale) state.setState({ biometricFailure: outcome });
            } else if (isStale) outcome.fill(0);
            else await open(outcome);
        },
    };

    return {
        checkAbsence,
        load: () =>
            machine.inTurn(async () => {
                clearance.revoke();
                const vault = await machine.readVault();
                const standing = await machine.backOff.read();
                const isBare = "dataKey" in vault;
                state.setState({
                    ...NO_LOCK,
                    ...describe(vault),
                    ...standing,
                    covered:
                        platform.presence.getState().visibility !==
                        "foreground",
                    phase: isBare ? "off" : "locked",
                    promptDue: !isBare,
                });
                machine.showStanding(standing);
                return isBare ? fromBase64(vault.dataKey) : undefined;
            }),
        lock,
        requireOwner() {
            if (state.getState().phase !== "off") clearance.spend().fill(0);
        },
    };
}
