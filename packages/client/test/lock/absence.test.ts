import { afterEach, describe, expect, test, vi } from "vitest";

import { LOCK_TIMEOUTS_MS } from "../../src/index.ts";
import { until } from "../support/index.ts";
import { lockOf, phoneWithPin, PIN, statusOf } from "./phone.ts";

/** The client's status once the cover has come off. */
async function comeBack({ device, phone }) {
    phone.show("foreground");
    await until(device.client.lock.state, ({ covered }) => !covered);
    return statusOf(device);
}

afterEach(() => vi.useRealTimers());

describe("being away", () => {
    test.each(LOCK_TIMEOUTS_MS.slice(1))(
        "locks after %i ms and not before",
        async (timeoutMs) => {
            const made = await phoneWithPin({ timeoutMs });
            made.phone.show("background");
            made.phone.pass(timeoutMs - 1);
            expect(await comeBack(made)).toBe("open");

            made.phone.show("background");
            made.phone.pass(timeoutMs);
            expect(await comeBack(made)).toBe("locked");
        },
    );

    test("locks at once if so chosen, but not for a glance at the app switcher", async () => {
        const { device, phone } = await phoneWithPin({ timeoutMs: 0 });

        phone.show("inactive");
        expect(lockOf(device)).toMatchObject({
            covered: true,
            phase: "unlocked",
        });
        phone.show("background");
        expect(statusOf(device)).toBe("locked");
    });

    test("locks in the background where timers run", async () => {
        const { device, phone } = await phoneWithPin();
        vi.useFakeTimers({ toFake: ["setTimeout", "clearTimeout"] });
        phone.show("background");
        await vi.advanceTimersByTimeAsync(0);

        phone.pass(60_000);
        await vi.advanceTimersByTimeAsync(60_000);

        expect(statusOf(device)).toBe("locked");
        await vi.runOnlyPendingTimersAsync();
    });

    test.each([
        ["time asleep", 0, 60_000],
        ["a clock set back", 0, -10_000],
        ["a clock set back to hide most of the absence", 50_000, -45_000],
    ])("locks for %s", async (_, awakeMs, shiftMs) => {
        const made = await phoneWithPin();
        made.phone.show("background");
        made.phone.pass(awakeMs);
        made.phone.shiftClock(shiftMs);

        expect(await comeBack(made)).toBe("locked");
    });

    test("locks again if the user left while the PIN was being checked", async () => {
        const { device, phone } = await phoneWithPin({ timeoutMs: 0 });
        await device.restart();
        phone.beforeHash = () => phone.show("background");

        await device.client.lock.unlock(PIN);

        expect(statusOf(device)).toBe("locked");
    });
});

describe("a picker that the app opened", () => {
    async function inPicker() {
        const made = await phoneWithPin({ timeoutMs: 0 });
        made.phone.presence.setState({ errands: 1 });
        made.phone.show("background");
        return made;
    }

    test("does not lock, even if it answers before the app is back", async () => {
        const made = await inPicker();
        made.phone.pass(120_000);
        made.phone.presence.setState({ errands: 0 });
        made.phone.pass(500);

        expect(await comeBack(made)).toBe("open");
    });

    test("holds the lock off for five minutes at most", async () => {
        const made = await inPicker();
        made.phone.pass(300_000);

        expect(await comeBack(made)).toBe("locked");
    });

    test("stops holding it off once it has closed", async () => {
        const made = await inPicker();
        made.phone.presence.setState({ errands: 0 });
        made.phone.pass(10_000);

        expect(await comeBack(made)).toBe("locked");
    });
});
