import type { Page } from "@playwright/test";

import { expect } from "@playwright/test";

import { openTab, press } from "./onboarding.ts";

export const PIN = "482916";

export async function expectHeading(page: Page, name: string): Promise<void> {
    await expect(
        page.getByRole("heading", { exact: true, name }),
    ).toBeVisible();
}

/** From any tab, to the lock's settings with a PIN set. */
export async function setPin(page: Page): Promise<void> {
    await openTab(page, "Me");
    await press(page, /^App lock/);
    await page.getByRole("switch", { name: /^PIN/ }).click();
    await expectHeading(page, "Choose a PIN");
    await typePin(page, PIN);
    await press(page, "Continue");
    await expectHeading(page, "Enter the PIN again");
    await typePin(page, PIN);
    await expect(page.getByRole("switch", { name: /^PIN/ })).toBeChecked();
}

/** On a hardware keyboard, once the keypad is ready. */
export async function typePin(page: Page, pin: string): Promise<void> {
    await expect(
        page.getByRole("status", { name: "0 digits entered" }),
    ).toBeVisible();
    await page.keyboard.type(pin);
}
