import type { Page } from "@playwright/test";

import { expect } from "@playwright/test";

import { field, openTab, press } from "./onboarding.ts";

const WALLET_PIN = "271828";

/** Waits for the prompt, and for the keypad to be free. */
export async function enterWalletPin(
    page: Page,
    prompt: RegExp | string,
    pin = WALLET_PIN,
): Promise<void> {
    await expect(page.getByText(prompt)).toBeVisible();
    await expect(
        page.getByRole("button", { exact: true, name: "1" }),
    ).toBeEnabled();
    await page.keyboard.type(pin);
}

/** The page of the mini-app on show, inside the server's frame page. */
export function miniApp(page: Page) {
    return page.frameLocator("iframe").frameLocator("iframe");
}

export async function openGallery(page: Page): Promise<void> {
    await openTab(page, "Discover");
    await page.getByRole("radio", { name: "Mini-apps" }).click();
}

/** Tops up and sets the PIN. */
export async function prepareWallet(page: Page, amount: string): Promise<void> {
    await openTab(page, "Wallet");
    await press(page, "Top up");
    await field(page, "Amount in USD").fill(amount);
    await press(page, "Add money");
    await press(page, "Set PIN");
    await enterWalletPin(page, "Choose a new wallet PIN");
    await enterWalletPin(page, "Enter the new PIN again");
    await expect(page.getByText("Wallet PIN saved")).toBeVisible();
}
