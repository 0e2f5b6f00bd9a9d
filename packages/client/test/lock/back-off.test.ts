import * as fc from "fast-check";
import { describe, expect, test } from "vitest";

import { until } from "../support/index.ts";
import {
    fail,
    lockOf,
    outcome,
    phoneWithPin,
    PIN,
    statusOf,
    tryWrong,
    WRONG,
} from "./phone.ts";

const unlock = (device, pin = PIN) =>
    outcome(() => device.client.lock.unlock(pin));

async function lockedPhone(options) {
    const made = await phoneWithPin(options);
    await made.device.restart();
    return made;
}

describe("the back-off", () => {
    test("starts at the fifth wrong try, doubles, and is reset by the right PIN", async () => {
        const { device, phone } = await lockedPhone();
        await tryWrong(device, 4);
        expect(lockOf(device)).toMatchObject({ waitMs: 0, wrongTries: 4 });

        for (const waitMs of [30_000, 60_000, 120_000, 240_000]) {
            await tryWrong(device);
            expect(lockOf(device).waitMs).toBe(waitMs);
            phone.pass(waitMs - 1);
            expect(await unlock(device)).toBe("too_many_tries");
            phone.pass(1);
        }

        expect(await unlock(device)).toBe("ok");
        await device.restart();
        expect(lockOf(device)).toMatchObject({ waitMs: 0, wrongTries: 0 });
    });

    test("counts down by itself", async () => {
        const { device, phone } = await lockedPhone();
        await tryWrong(device, 5);
        phone.pass(12_000);

        const next = await until(
            device.client.lock.state,
            ({ waitMs }) => waitMs < 30_000,
        );

        expect(next.waitMs).toBe(18_000);
    });

    test("keeps what was served through a kill and a reboot, whatever the clock says", async () => {
        const { device, phone } = await lockedPhone();
        await tryWrong(device, 5);

        phone.pass(10_000);
        await device.restart();
        expect(lockOf(device)).toMatchObject({ waitMs: 20_000, wrongTries: 5 });

        phone.shiftClock(86_400_000);
        phone.reboot();
        phone.pass(5000);
        await device.restart();
        expect(lockOf(device)).toMatchObject({ waitMs: 15_000, wrongTries: 5 });
    });

    test("does not let tries made at once slip past", async () => {
        const { device } = await lockedPhone();

        const codes = await Promise.all(
            Array.from({ length: 20 }, () => unlock(device, WRONG)),
        );

        expect(codes.filter((code) => code === "pin_wrong")).toHaveLength(5);
    });

    test("checks nothing if the try cannot be saved", async () => {
        const { device, phone } = await lockedPhone();
        phone.beforeWrite = fail;
        phone.beforeHash = () => expect.unreachable();

        expect(await unlock(device)).toBe("secure_store_failed");
        expect(statusOf(device)).toBe("locked");
    });

    test("is shared with the PIN that settings ask for", async () => {
        const { device } = await phoneWithPin();
        const { lock } = device.client;
        for (let count = 0; count < 5; count++)
            await outcome(() => lock.confirm(WRONG));

        expect(await outcome(() => lock.confirm(PIN))).toBe("too_many_tries");
        lock.lockNow();
        expect(await unlock(device)).toBe("too_many_tries");
    });

    test("never allows more guesses than the schedule, through kills, reboots and clock jumps", async () => {
        const step = fc.oneof(
            { arbitrary: fc.constant(["try"]), weight: 6 },
            { arbitrary: fc.constant(["killWhileChecking"]), weight: 2 },
            {
                arbitrary: fc.tuple(fc.constant("pass"), fc.nat(70_000)),
                weight: 3,
            },
            fc.constant(["kill"]),
            fc.tuple(fc.constant("reboot"), fc.nat(20_000)),
            fc.tuple(fc.constant("switchTab"), fc.nat(10_000_000)),
            fc.tuple(
                fc.constant("shiftClock"),
                fc.integer({ max: 1e10, min: -1e10 }),
            ),
        );
        let mostGuesses = 0;

        await fc.assert(
            fc.asyncProperty(
                fc.array(step, { maxLength: 50, minLength: 25 }),
                async (steps) => {
                    const { device, phone } = await lockedPhone();
                    const guessedAt = [];
                    let realMs = 0;
                    for (const [action, ms = 0] of steps) {
                        phone.beforeHash = () => {
                            guessedAt.push(realMs);
                            if (action === "killWhileChecking") fail();
                        };
                        if (action === "try" || action === "killWhileChecking")
                            await unlock(device, WRONG);
                        if (
                            action === "reboot" ||
                            action === "switchTab" ||
                            action === "shiftClock"
                        )
                            phone[action](ms);
                        if (action === "reboot" || action === "pass") {
                            phone.pass(ms);
                            realMs += ms;
                        }
                        if (/kill|reboot|switchTab/.test(action))
                            await device.restart();
                    }
                    for (let index = 5; index < guessedAt.length; index++) {
                        expect(
                            guessedAt[index] - guessedAt[index - 1],
                        ).toBeGreaterThanOrEqual(30_000 * 2 ** (index - 5));
                    }
                    mostGuesses = Math.max(mostGuesses, guessedAt.length);
                },
            ),
            { numRuns: 15, seed: 4 },
        );

        expect(mostGuesses).toBeGreaterThan(6);
    });
});

describe("erasing after ten wrong tries", () => {
    async function afterNineWrong(eraseAfterTries) {
        const { device, phone } = await lockedPhone({ eraseAfterTries });
        for (let count = 0; count < 9; count++) {
            await tryWrong(device);
            phone.pass(lockOf(device).waitMs);
        }
        return { device, phone };
    }

    test("is off unless chosen", async () => {
        const { device } = await afterNineWrong(false);
        await tryWrong(device);

        expect(lockOf(device)).toMatchObject({
            phase: "locked",
            wrongTries: 10,
        });
    });

    test("leaves a new install", async () => {
        const { device } = await afterNineWrong(true);
        await tryWrong(device);

        expect(lockOf(device)).toMatchObject({
            phase: "off",
            waitMs: 0,
            wrongTries: 0,
        });
        expect(device.messenger.account.state.getState()).toEqual({
            holdsChats: false,
            stage: "signed-out",
        });
    });

    test("spares a right tenth try that was cut short", async () => {
        const { device, phone } = await afterNineWrong(true);
        phone.beforeHash = fail;
        await unlock(device);
        phone.beforeHash = () => undefined;

        await device.restart();
        phone.pass(lockOf(device).waitMs);

        expect(await unlock(device)).toBe("ok");
        expect(lockOf(device).phase).toBe("unlocked");
    });
});
