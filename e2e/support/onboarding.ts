import type { Page } from "@playwright/test";

import { expect } from "@playwright/test";

const DEMO_CODE = "000000";

export interface Account {
    email: string;
    handle: string;
    name: string;
}

export function accountFor(name: string): Account {
    const handle = name.toLowerCase().replaceAll(" ", "_");
    return { email: `${handle}@example.com`, handle, name };
}

/** From the first screen to Chats. */
export async function createAccount(
    page: Page,
    { email, handle, name }: Account,
): Promise<void> {
    await press(page, "Continue");
    await signIn(page, email);
    await field(page, "Name").fill(name);
    await field(page, "Handle").fill(handle);
    await press(page, "Create account");
    await expectChats(page);
}

export async function expectChats(page: Page): Promise<void> {
    await expect(
        page.getByRole("tab", { name: "Chats", selected: true }),
    ).toBeVisible();
}

export function field(page: Page, name: string) {
    return page.getByRole("textbox", { exact: true, name });
}

export async function openTab(page: Page, name: string): Promise<void> {
    await page.getByRole("tab", { name }).click();
}

export async function press(page: Page, name: RegExp | string): Promise<void> {
    await page.getByRole("button", { exact: true, name }).click();
}

/** From the screen that asks for an address, through the code. */
export async function signIn(page: Page, email: string): Promise<void> {
    await field(page, "E-mail address").fill(email);
    await press(page, "Send code");
    await field(page, "Code").fill(DEMO_CODE);
}
