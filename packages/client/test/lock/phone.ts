import { randomBytes } from "node:crypto";
import { onTestFinished } from "vitest";
import { createStore } from "zustand/vanilla";

import { startDevice } from "../support/index.ts";

export const PIN = "482916";
export const WRONG = "000001";

/** A phone's OS: clocks that move only when told, a sensor, and storage that can fail. */
export function createPhone() {
    let wallMs = Date.now();
    let uptimeMs = 3_600_000;
    let source = 0;

    const phone = {
        adapt: (node) => ({
            ...node,
            biometrics: {
                async enrol() {
                    await phone.beforeWrite("biometrics");
                    phone.secret = randomBytes(32);
                    return phone.answer();
                },
                async forget() {
                    await phone.beforeWrite("biometrics");
                    phone.secret = undefined;
                },
                release() {
                    phone.prompts += 1;
                    return phone.answer();
                },
            },
            clock: {
                now: () => wallMs,
                uptime: async () => ({ ms: uptimeMs, source: String(source) }),
            },
            crypto: {
                ...node.crypto,
                async argon2id(password, salt, cost) {
                    await phone.beforeHash(cost);
                    return node.crypto.argon2id(
                        password,
                        salt,
                        phone.quickHash ? { ...cost, memoryKiB: 8 } : cost,
                    );
                },
            },
            preferences: guarded(node.preferences),
            presence: phone.presence,
            secrets: {
                ...guarded(node.secrets),
                async get(name) {
                    await phone.beforeRead(name);
                    return node.secrets.get(name);
                },
            },
            sqlite: { ...node.sqlite, erase: guarded(node.sqlite).erase },
        }),
        answer: async () =>
            phone.secret
                ? { secret: Uint8Array.from(phone.secret) }
                : { failure: "changed" },
        beforeHash: () => undefined,
        beforeRead: () => undefined,
        beforeWrite: () => undefined,
        pass(ms) {
            wallMs += ms;
            uptimeMs += ms;
        },
        presence: createStore(() => ({ errands: 0, visibility: "foreground" })),
        prompts: 0,
        quickHash: true,
        reboot() {
            uptimeMs = 0;
        },
        secret: undefined,
        /** Also what sleep looks like: uptime stands still. */
        shiftClock(ms) {
            wallMs += ms;
        },
        show(visibility) {
            phone.presence.setState({ visibility });
        },
        /** Another browser tab, whose stopwatch may have been running for any length of time. */
        switchTab(ms) {
            source += 1;
            uptimeMs = ms;
        },
    };

    function guarded(store) {
        const writes = ["clear", "delete", "erase", "set"].map((action) => [
            action,
            async (...args) => {
                await phone.beforeWrite(args[0] ?? action);
                return store[action](...args);
            },
        ]);
        return { ...store, ...Object.fromEntries(writes) };
    }

    return phone;
}

export function fail() {
    throw new Error("The system failed");
}

export const lockOf = (device) => device.client.lock.state.getState();
export const statusOf = (device) => device.client.state.getState().status;

/** The code that an action fails with, or "ok". */
export async function outcome(action) {
    try {
        await action();
        return "ok";
    } catch (error) {
        return error.code ?? error.message;
    }
}

/** An install with a PIN, unlocked. It never signs in, so it needs no server. */
export async function phoneWithPin({ biometrics = false, ...settings } = {}) {
    const phone = createPhone();
    const device = await startDevice("http://localhost", {
        adapt: phone.adapt,
    });
    onTestFinished(() => device.close());
    const { lock } = device.client;
    await lock.setPasscode("pin", PIN);
    await lock.confirm(PIN);
    await lock.changeSettings(settings);
    if (biometrics) {
        await lock.confirm(PIN);
        await lock.enableBiometrics("prompt");
    }
    lock.cancelConfirmation();
    return { device, phone };
}

export async function tryWrong(device, times = 1) {
    for (let count = 0; count < times; count++) {
        const code = await outcome(() => device.client.lock.unlock(WRONG));
        if (code !== "pin_wrong") throw new Error(`A wrong PIN gave ${code}`);
    }
}
