import type { StoreApi } from "zustand/vanilla";

import { SECOND_MS } from "@ems/protocol";
import { createStore } from "zustand/vanilla";

import type { BiometricResult, Platform } from "../platform.ts";
import type { Lifetime } from "../support/lifetime.ts";
import type { Serial } from "../support/serial.ts";
import type { BackOff, Standing } from "./back-off.ts";
import type { Clearance } from "./clearance.ts";
import type { LockState } from "./state.ts";
import type { LockedVault, Vault } from "./vault.ts";

import { ClientError } from "../errors.ts";
import { createSerial } from "../support/serial.ts";
import { createBackOff } from "./back-off.ts";
import { createClearance } from "./clearance.ts";
import { describe, NO_LOCK } from "./state.ts";
import { vaultSlot } from "./vault.ts";

const PROMPT_TIMEOUT_MS = 30 * SECOND_MS;

/** What the lock's actions share. */
export interface Machine {
    backOff: BackOff;
    clearance: Clearance;
    /** Whatever touches the vault or the count takes turns, so no two tries overlap. */
    inTurn: Serial;
    isPrompting(): boolean;
    platform: Platform;
    /** Waits for the sensor, but not for ever. It takes no turn, so the keypad works meanwhile. */
    prompt(ask: () => Promise<BiometricResult>): Promise<BiometricResult>;
    readLockedVault(): Promise<LockedVault>;
    readVault(): Promise<Vault>;
    saveVault(vault: Vault): Promise<void>;
    /** Publishes the count, and keeps counting down while there is a wait. */
    showStanding(standing: Standing): void;
    state: StoreApi<LockState>;
}

export function createMachine(platform: Platform, lifetime: Lifetime): Machine {
    const state = createStore(() => NO_LOCK);
    const slot = vaultSlot(platform.secrets);
    const backOff = createBackOff(platform);
    const inTurn = createSerial();
    let cancelTick: (() => void) | undefined;
    let prompts = 0;

    function showStanding(standing: Standing): void {
        state.setState(standing);
        cancelTick?.();
        if (standing.waitMs === 0) return;
        cancelTick = lifetime.after(
            standing.waitMs % SECOND_MS || SECOND_MS,
            () =>
                inTurn(async () => {
                    // While the store fails the wait stands still, and the next tick asks again.
                    showStanding(await backOff.read().catch(() => standing));
                }),
        );
    }

    async function readVault(): Promise<Vault> {
        const vault = await slot.read();
        if (vault) return vault;
        throw new ClientError("data_key_missing");
    }

    return {
        backOff,
        clearance: createClearance(platform.clock),
        inTurn,
        isPrompting: () => prompts > 0,
        platform,
        async prompt(ask) {
            let cancelTimeout: (() => void) | undefined;
            const silence = new Promise<BiometricResult>((resolve) => {
                cancelTimeout = lifetime.after(PROMPT_TIMEOUT_MS, () => {
                    resolve({ failure: "no-answer" });
                });
            });
            prompts += 1;
            try {
                return await Promise.race([ask(), silence]);
            } finally {
                prompts -= 1;
                cancelTimeout?.();
            }
        },
        async readLockedVault() {
            const vault = await readVault();
            if ("dataKey" in vault) throw new ClientError("no_lock");
            return vault;
        },
        readVault,
        async saveVault(vault) {
            await slot.write(vault);
            state.setState(describe(vault));
        },
        showStanding,
        state,
    };
}
