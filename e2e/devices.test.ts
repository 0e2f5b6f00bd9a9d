import type { Page } from "@playwright/test";

import { expectAccessible } from "./support/axe.ts";
import { test as base, expect } from "./support/fixtures.ts";
import {
    expectChats,
    field,
    openTab,
    press,
    signIn,
} from "./support/onboarding.ts";

/** Ann's first device, on its list of devices, and a second that has just entered the code. */
const test = base.extend<{ pair: { added: Page; first: Page } }>({
    async pair({ openDevice, signUp }, use) {
        const { email, page: first } = await signUp("Ann");
        await openDevices(first);
        const added = await openDevice();
        await press(added, "Continue");
        await signIn(added, email);
        await use({ added, first });
    },
});

async function openDevices(page: Page): Promise<void> {
    await openTab(page, "Me");
    await press(page, /^Devices/);
}

test("a second device is refused, approved by its code, then removed", async ({
    pair: { added, first },
}) => {
    const shownCode = added.getByText(/^\d{3} \d{3}$/);
    const typedCode = field(first, "Code on the new device");
    await press(added, /^Approve from another device/);
    await expect(
        added.getByText("Waiting for your other device"),
    ).toBeVisible();
    await expectAccessible(first);
    await press(first, /^Review Chrome/);
    await expect(shownCode).toBeVisible();
    await press(first, "Refuse");
    await expect(first.getByText("Waiting for approval")).toBeHidden();

    await press(added, "Ask again");
    await press(first, /^Review Chrome/);
    const code = await shownCode.innerText();
    await typedCode.fill(
        code.replace(/\d/g, (digit) => String((Number(digit) + 1) % 10)),
    );
    await press(first, "Approve");
    await expect(
        first.getByText("That isn't the code on the new device"),
    ).toBeVisible();
    await typedCode.fill(code);
    await press(first, "Approve");
    await press(added, "It was approved");
    await expectChats(added);

    await press(first, /^Remove Chrome/);
    await press(first, "Remove");
    await expect(
        first.getByRole("button", { name: /^Remove Chrome/ }),
    ).toBeHidden();
    await expect(
        added.getByRole("heading", { name: "Sign in again" }),
    ).toBeVisible();
});

test("the recovery code adds a device, however it is spaced, and a typo is caught", async ({
    pair: { added, first },
}) => {
    await press(first, /^Recovery code/);
    await press(first, "Show the code");
    const code = await first.getByText(/^\w{4}-\w{4}-/).innerText();
    await press(added, /^Use your recovery code/);

    await field(added, "Recovery code").fill(
        (code.startsWith("A") ? "B" : "A") + code.slice(1),
    );
    await press(added, "Continue");
    await expect(added.getByRole("alert")).toHaveText(/has a mistake/);
    await field(added, "Recovery code").fill(
        code.toLowerCase().replaceAll("-", " "),
    );
    await press(added, "Continue");

    await openDevices(added);
    await expect(added.getByText("Chrome (")).toHaveCount(2);
    await press(added, "Back");
    await press(added, /^Erase this device/);
    await press(added, "Erase");
    await expect(added.getByRole("radio", { name: "English" })).toBeVisible();
    await press(first, "Back");
    await expect(first.getByText("Chrome (")).toHaveCount(1);
});

test("Start fresh says what is lost and holds the wallet, until the owner takes the account back", async ({
    pair: { added, first },
}) => {
    await press(added, /^Start fresh/);
    await expect(
        added.getByText("You have to be let back into private"),
    ).toBeVisible();
    await press(added, "Start fresh");

    await expectChats(added);
    await openTab(added, "Wallet");
    await expect(added.getByRole("heading", { name: "On hold" })).toBeVisible();
    await expect(first.getByText("Someone started fresh")).toBeVisible();
    await signIn(first, "ann@example.com");
    await press(first, /^Take the account back/);
    await press(first, "Take the account back");

    await expectChats(first);
    await openTab(first, "Wallet");
    await expect(first.getByText("Every payment needs")).toBeVisible();
    await expect(added.getByRole("heading", { name: "On hold" })).toBeHidden();
});
