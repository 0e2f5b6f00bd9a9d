import { afterEach, describe, expect, test, vi } from "vitest";

import {
    lockOf,
    outcome,
    phoneWithPin,
    PIN,
    statusOf,
    tryWrong,
} from "./phone.ts";

/** Opens a prompt, and leaves it up until the test answers it with the right finger. */
async function holdPrompt(phone, lock) {
    const { answer } = phone;
    const asked = Promise.withResolvers();
    const answered = Promise.withResolvers();
    phone.answer = () => {
        asked.resolve();
        return answered.promise.then(answer);
    };
    const done = outcome(() => lock.unlockWithBiometrics("prompt"));
    await asked.promise;
    return { done, touch: answered.resolve };
}

async function lockedPhone() {
    const { device, phone } = await phoneWithPin({ biometrics: true });
    await device.restart();
    return { device, lock: device.client.lock, phone };
}

afterEach(() => vi.useRealTimers());

describe("biometrics", () => {
    test("release the key", async () => {
        const { device, lock } = await lockedPhone();
        expect(lockOf(device).promptDue).toBe(true);

        await lock.unlockWithBiometrics("prompt");

        expect(statusOf(device)).toBe("open");
    });

    test("open nothing with a yes that lacks the secret", async () => {
        const { device, lock, phone } = await lockedPhone();
        phone.answer = async () => ({ secret: new Uint8Array(32) });

        await lock.unlockWithBiometrics("prompt");

        expect(statusOf(device)).toBe("locked");
    });

    test.each([
        "cancelled",
        "locked-out",
        "no-answer",
        "not-recognised",
        "unavailable",
    ])("that end in %s cost no try, and leave the PIN", async (failure) => {
        const { device, lock, phone } = await lockedPhone();
        phone.answer = async () => ({ failure });

        await lock.unlockWithBiometrics("prompt");

        expect(lockOf(device)).toMatchObject({
            biometricFailure: failure,
            biometrics: "on",
            promptDue: false,
            wrongTries: 0,
        });
        await lock.unlock(PIN);
        expect(statusOf(device)).toBe("open");
    });

    test("that never answer are given up on", async () => {
        const { device, lock, phone } = await lockedPhone();
        vi.useFakeTimers({ toFake: ["setTimeout", "clearTimeout"] });
        const { done } = await holdPrompt(phone, lock);

        vi.advanceTimersByTime(30_000);
        await done;

        expect(lockOf(device).biometricFailure).toBe("no-answer");
    });

    test("leave the keypad working, and a late answer does not undo the next lock", async () => {
        const { device, lock, phone } = await lockedPhone();
        const { done, touch } = await holdPrompt(phone, lock);
        await lock.unlock(PIN);
        expect(statusOf(device)).toBe("open");

        lock.lockNow();
        touch();
        await done;

        expect(statusOf(device)).toBe("locked");
    });

    test("are blocked by a wait, even one that began behind the prompt", async () => {
        const { device, lock, phone } = await lockedPhone();
        const { done, touch } = await holdPrompt(phone, lock);
        await tryWrong(device, 5);
        touch();

        expect(await done).toBe("too_many_tries");
        expect(await outcome(() => lock.unlockWithBiometrics("prompt"))).toBe(
            "too_many_tries",
        );
        expect([statusOf(device), phone.prompts]).toEqual(["locked", 1]);
    });

    test("do not reset the count of wrong PINs", async () => {
        const { device, lock } = await lockedPhone();
        await tryWrong(device, 3);

        await lock.unlockWithBiometrics("prompt");

        expect(lockOf(device)).toMatchObject({
            phase: "unlocked",
            wrongTries: 3,
        });
    });

    test("need the PIN after the enrolled set changes, which then lets them be turned on again", async () => {
        const { device, lock, phone } = await lockedPhone();
        phone.secret = undefined;
        await lock.unlockWithBiometrics("prompt");
        await device.restart();
        expect(lockOf(device)).toMatchObject({
            biometrics: "changed",
            phase: "locked",
        });

        await device.client.lock.unlock(PIN);
        await device.client.lock.enableBiometrics("prompt");
        await device.restart();
        await device.client.lock.unlockWithBiometrics("prompt");

        expect(statusOf(device)).toBe("open");
    });

    test("cause no loop when their prompt puts the app in the background", async () => {
        const { device, phone } = await phoneWithPin({
            biometrics: true,
            timeoutMs: 0,
        });
        await device.restart();
        const { done, touch } = await holdPrompt(phone, device.client.lock);

        phone.show("background");
        phone.pass(2000);
        touch();
        await done;

        expect(lockOf(device)).toMatchObject({
            phase: "unlocked",
            promptDue: false,
        });
    });

    test("are not prompted for by Lock now, until the user has left", async () => {
        const { device, phone } = await phoneWithPin({ biometrics: true });

        device.client.lock.lockNow();
        expect(lockOf(device).promptDue).toBe(false);
        phone.show("background");
        expect(lockOf(device).promptDue).toBe(true);
    });
});
