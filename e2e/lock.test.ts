import type { Page } from "@playwright/test";

import { signUp as signUpHeadless } from "@ems/client/testing";

import { expectAccessible } from "./support/axe.ts";
import { launchOptions } from "./support/chromium.ts";
import { expect, test } from "./support/fixtures.ts";
import { expectHeading, PIN, setPin, typePin } from "./support/lock.ts";
import { expectChats, field, openTab, press } from "./support/onboarding.ts";

// For its notifications.
test.use({ launchOptions });

const WRONG = "000001";

const key = (page: Page, name: string) =>
    page.getByRole("button", { exact: true, name });

async function secondsLeft(page: Page): Promise<number> {
    const [minutes = "", seconds = ""] = (
        await page.getByRole("timer").innerText()
    ).split(":");
    return Number(minutes) * 60 + Number(seconds);
}

async function setVisibility(
    page: Page,
    value: "hidden" | "visible",
): Promise<void> {
    await page.evaluate((value) => {
        Object.defineProperty(document, "visibilityState", {
            configurable: true,
            value,
        });
        document.dispatchEvent(new Event("visibilitychange"));
    }, value);
}

/** Gives the page a stopwatch that moves only when told, however slow the machine. */
async function stopTheWatch(
    page: Page,
): Promise<(ms: number) => Promise<void>> {
    await page.addInitScript(() => {
        performance.now = () => Number(sessionStorage.getItem("elapsedMs"));
    });
    return (ms) =>
        page.evaluate((ms) => {
            sessionStorage.setItem("elapsedMs", String(performance.now() + ms));
        }, ms);
}

test("check 7: five wrong PINs block input for 30 s, and a reload does not end the wait", async ({
    signUp,
}) => {
    const { page } = await signUp("Ann");
    await setPin(page);
    const pass = await stopTheWatch(page);
    await page.reload();
    await expectHeading(page, "Enter your PIN");
    await expectAccessible(page);

    for (const left of ["4 tries", "3 tries", "2 tries", "1 try"]) {
        await typePin(page, WRONG);
        await expect(
            page.getByText(`Wrong PIN. ${left} left before a wait.`),
        ).toBeVisible();
    }
    for (const digit of WRONG) await key(page, digit).click();

    await expectHeading(page, "Too many tries");
    await expect(
        page.getByText("One more wrong PIN means a wait of 1 minute."),
    ).toBeVisible();
    expect(await secondsLeft(page)).toBe(30);
    await pass(12_000);
    await expect.poll(() => secondsLeft(page)).toBe(18);

    await page.reload();
    expect(await secondsLeft(page)).toBe(18);
    await expect(key(page, "1")).toBeDisabled();
    await page.keyboard.type(PIN);
    await pass(17_000);
    await expect.poll(() => secondsLeft(page)).toBe(1);

    await pass(1000);
    await typePin(page, PIN);
    await expectChats(page);
});

test("a passkey unlocks, and when it fails the PIN does", async ({
    signUp,
}) => {
    const { page } = await signUp("Ann");
    const browser = await page.context().newCDPSession(page);
    await browser.send("WebAuthn.enable");
    const { authenticatorId } = await browser.send(
        "WebAuthn.addVirtualAuthenticator",
        {
            options: {
                ctap2Version: "ctap2_1",
                hasPrf: true,
                hasResidentKey: true,
                hasUserVerification: true,
                isUserVerified: true,
                protocol: "ctap2",
                transport: "internal",
            },
        },
    );
    await setPin(page);
    await page.getByRole("switch", { name: /^Passkey/ }).click();
    await typePin(page, PIN);
    await expect(page.getByRole("switch", { name: /^Passkey/ })).toBeChecked();
    await expectAccessible(page);

    await page.reload();
    await expectChats(page);

    await browser.send("WebAuthn.setUserVerified", {
        authenticatorId,
        isUserVerified: false,
    });
    await press(page, "Lock now");
    await page.reload();
    await expect(
        page.getByText("Passkey not recognised. Use your PIN."),
    ).toBeVisible();
    await expect(key(page, "Unlock with Passkey")).toBeEnabled();
    await typePin(page, PIN);
    await expectChats(page);
});

test("a lock hides everything, says only New message, and gives back the screen and the draft", async ({
    server,
    signUp,
}) => {
    const { handle, page } = await signUp("Ann", {
        permissions: ["notifications"],
    });
    await page.evaluate(() => {
        const shown: Notification[] = [];
        class Recorded extends Notification {
            constructor(...args: ConstructorParameters<typeof Notification>) {
                super(...args);
                shown.push(this);
            }
        }
        Object.assign(window, { Notification: Recorded, shown });
    });
    const notifications = () =>
        page.evaluate<string[]>(
            "shown.map(({ title, body }) => `${title}|${body}`)",
        );
    const [bob, cat] = await Promise.all([
        signUpHeadless(server.url, "bob"),
        signUpHeadless(server.url, "cat"),
    ]);
    const ann = await bob.messenger.contacts.findByHandle(handle);
    await Promise.all(
        [bob, cat].map(({ messenger }) => messenger.chats.open(ann.id)),
    );
    await bob.messenger.chats.sendText(ann.id, "at the lighthouse");

    await setPin(page);
    await press(page, /^Lock after/);
    await page.getByRole("radio", { name: "Immediately" }).click();
    await press(page, "Back");
    await openTab(page, "Chats");
    await press(page, /^Bob/);
    await field(page, "Message").fill("half a thought");
    await setVisibility(page, "hidden");

    await expectHeading(page, "Enter your PIN");
    expect(await page.content()).not.toMatch(
        /lighthouse|half a thought|\bBob\b/,
    );
    await cat.messenger.chats.sendText(ann.id, "while you were out");
    await expect.poll(notifications).toEqual(["New message|"]);
    await page.evaluate("shown[0].onclick()");
    await setVisibility(page, "visible");
    await typePin(page, PIN);

    await expect(
        page.getByText("while you were out").filter({ visible: true }),
    ).toBeVisible();
    await press(page, "Back");
    await expect(field(page, "Message")).toHaveValue("half a thought");
    await Promise.all([bob.close(), cat.close()]);
});

test("the PIN guards the recovery code and its own change, and Forgot erases", async ({
    signUp,
}) => {
    const { page } = await signUp("Ann");
    await setPin(page);

    await press(page, "Change PIN");
    await typePin(page, PIN);
    await expectHeading(page, "Choose a PIN");
    await typePin(page, "1234\n");
    await expect(page.getByText("That is easy to guess")).toBeVisible();
    await press(page, "Cancel");
    await press(page, "Use a passcode instead");
    for (const typed of ["tidal otter lamp", "tidal otter lump"])
        await enterPasscode(page, typed);
    await expect(
        page.getByText("Those didn't match. Start again."),
    ).toBeVisible();
    for (const typed of ["tidal otter lamp", "tidal otter lamp"])
        await enterPasscode(page, typed);

    await press(page, "Lock now");
    await enterPasscode(page, "tidal otter lamp");
    await expectHeading(page, "App lock");
    await press(page, "Back");
    await press(page, /^Devices/);
    await press(page, /^Recovery code/);
    await press(page, "Show the code");
    await enterPasscode(page, "tidal otter lamp");
    await expect(page.getByText(/^\w{4}-\w{4}-/)).toBeVisible();

    await page.reload();
    await press(page, "Forgot passcode?");
    await expect(
        page.getByText(
            /Every chat, file and key on this device will be erased/,
        ),
    ).toBeVisible();
    await press(page, "Erase this device");
    await press(page, "Continue");
    await expect(field(page, "E-mail address")).toBeVisible();
});

async function enterPasscode(page: Page, typed: string): Promise<void> {
    await expect(field(page, "Passcode")).toHaveValue("");
    await field(page, "Passcode").fill(typed);
    await page.keyboard.press("Enter");
}
