import type { Page } from "@playwright/test";

import { expect } from "@playwright/test";

import { field, press } from "./onboarding.ts";

/** On the Add members screen. */
export async function addMember(page: Page, name: string): Promise<void> {
    await page
        .getByRole("searchbox", { name: "Name or @handle" })
        .fill(`@${name}`);
    await press(page, `Add ${name}`);
}

/** From Chats into a new private group. */
export async function createGroup(page: Page, name: string): Promise<void> {
    await press(page, "New chat");
    await press(page, "New group");
    await field(page, "Name").fill(name);
    await press(page, "Create group");
    await expect(field(page, "Message")).toBeVisible();
}
