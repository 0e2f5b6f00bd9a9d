import { describe, expect, test } from "vitest";

import { isGuessable } from "../../src/index.ts";
import { reachStage, signIn } from "../support/index.ts";
import { createWorld } from "../support/world.ts";
import {
    createPhone,
    lockOf,
    outcome,
    phoneWithPin,
    PIN,
    statusOf,
} from "./phone.ts";

describe("choosing a PIN or passcode", () => {
    test.each([
        ["pin", "123"],
        ["pin", "1234567"],
        ["pin", "12a4"],
        ["passcode", "short"],
        ["passcode", "x".repeat(129)],
    ])("refuses the %s %s", async (method, typed) => {
        const { device } = await phoneWithPin();

        expect(
            await outcome(() => device.client.lock.setPasscode(method, typed)),
        ).toBe(`${method}_invalid`);
    });

    test.each([
        ["pin", "４８２９", "4829"],
        ["pin", "4829", "๔๘๒๙"],
        ["passcode", "cafe\u0301 au lait ", "caf\u00e9 au lait"],
    ])(
        "takes the %s %s however a keyboard writes it",
        async (method, chosen, typed) => {
            const { device } = await phoneWithPin();
            await device.client.lock.confirm(PIN);
            await device.client.lock.setPasscode(method, chosen);
            await device.restart();

            expect(await outcome(() => device.client.lock.unlock(PIN))).toBe(
                "pin_wrong",
            );
            await device.client.lock.unlock(typed);
            expect(statusOf(device)).toBe("open");
        },
    );

    test("knows which are guessable", () => {
        const easy = [
            "1234",
            "654321",
            "0000",
            "1212",
            "123123",
            "1122",
            "2580",
            "0852",
            "1987",
            "１２３４",
            "Password1",
            "qwertyui",
        ];

        expect(easy.filter((typed) => !isGuessable(typed))).toEqual([]);
        expect([PIN, "7305", "tidal otter lamp"].filter(isGuessable)).toEqual(
            [],
        );
    });

    test("hashes with Argon2id at 19 MiB and two passes", async () => {
        const { device, phone } = await phoneWithPin();
        const costs = [];
        await device.client.lock.confirm(PIN);
        Object.assign(phone, {
            beforeHash: (cost) => costs.push(cost),
            quickHash: false,
        });

        await device.client.lock.setPasscode("pin", "7305");
        await device.restart();
        await device.client.lock.unlock("7305");

        expect(costs).toEqual(
            Array(2).fill({ memoryKiB: 19_456, parallelism: 1, passes: 2 }),
        );
    });
});

describe("the current PIN", () => {
    test.each([
        ["changing it", (lock) => lock.setPasscode("pin", "7305")],
        ["removing the lock", (lock) => lock.remove()],
        ["adding biometrics", (lock) => lock.enableBiometrics("prompt")],
        [
            "a longer timeout",
            (lock) => lock.changeSettings({ timeoutMs: 300_000 }),
        ],
        [
            "an unshuffled keypad",
            (lock) => lock.changeSettings({ shuffleKeypad: false }),
        ],
        [
            "arming the erase",
            (lock) => lock.changeSettings({ eraseAfterTries: true }),
        ],
    ])("is needed for %s", async (_, act) => {
        const { lock } = (await phoneWithPin({ shuffleKeypad: true })).device
            .client;

        expect(await outcome(() => act(lock))).toBe("pin_required");
        await lock.confirm(PIN);
        expect(await outcome(() => act(lock))).toBe("ok");
    });

    test("is not needed to tighten the lock", async () => {
        const { device } = await phoneWithPin({ biometrics: true });

        await device.client.lock.changeSettings({
            shuffleKeypad: true,
            timeoutMs: 0,
        });
        await device.client.lock.disableBiometrics();

        expect(lockOf(device)).toMatchObject({
            biometrics: "off",
            settings: { shuffleKeypad: true, timeoutMs: 0 },
        });
    });

    test.each([
        ["two minutes", ({ phone }) => phone.pass(120_001)],
        ["leaving the app", ({ phone }) => phone.show("background")],
        ["locking", ({ device }) => device.client.lock.lockNow()],
        [
            "one use",
            ({ device }) =>
                device.client.lock.changeSettings({ timeoutMs: 300_000 }),
        ],
    ])("is needed again after %s", async (_, meanwhile) => {
        const made = await phoneWithPin();
        await made.device.client.lock.confirm(PIN);

        await meanwhile(made);

        expect(await outcome(() => made.device.client.lock.remove())).toBe(
            "pin_required",
        );
    });

    test("guards both ways to the account key", async () => {
        const world = await createWorld();
        const ann = await world.person("ann", { adapt: createPhone().adapt });
        const { devices } = ann.messenger;
        const code = devices.recoveryCode();
        await ann.client.lock.setPasscode("pin", PIN);
        const laptop = await world.device();
        await signIn(laptop, "ann");
        await reachStage(laptop, "needs-key");
        const shown = Promise.withResolvers();
        const joined = laptop.messenger.account.requestApproval(shown.resolve);
        await expect
            .poll(() => devices.pendingApprovals(), { timeout: 20_000 })
            .toHaveLength(1);
        const [{ id }] = await devices.pendingApprovals();

        expect(await outcome(() => devices.recoveryCode())).toBe(
            "pin_required",
        );
        expect(await outcome(() => devices.approve(id))).toBe("pin_required");

        await ann.client.lock.confirm(PIN);
        expect(devices.recoveryCode()).toBe(code);
        await ann.client.lock.confirm(PIN);
        await (await devices.approve(id)).confirm(await shown.promise);
        await joined;
        await reachStage(laptop, "ready");
    });
});
