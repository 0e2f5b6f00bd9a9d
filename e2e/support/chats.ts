import type { Person as HeadlessPerson } from "@ems/client/testing";
import type { Page } from "@playwright/test";

import { signUp } from "@ems/client/testing";

import { test as base, expect } from "./fixtures.ts";
import { field, press } from "./onboarding.ts";

export const test = base.extend<{
    /** A real client with no screen, for the other end of a chat. "bob" is named Bob. */
    addPeer: (handle: string) => Promise<HeadlessPerson>;
}>({
    async addPeer({ server }, use) {
        const people: HeadlessPerson[] = [];
        await use(async (handle) => {
            const person = await signUp(server.url, handle);
            people.push(person);
            return person;
        });
        await Promise.all(people.map((person) => person.close()));
    },
});

export function chatRow(page: Page, name: string) {
    return page.getByRole("button", { name: new RegExp(`^${name},`) });
}

/** Picks an action from a message's long-press card. */
export async function choose(
    page: Page,
    text: string,
    action: string,
): Promise<void> {
    await message(page, text).click({ button: "right" });
    await page
        .getByRole("dialog")
        .getByRole("button", { exact: true, name: action })
        .click();
}

/** The row whose whole text is this, and not one that only quotes it. */
export function message(page: Page, text: string) {
    return page
        .getByRole("article")
        .filter({ has: page.getByText(text, { exact: true }) });
}

/** Has a headless person open their chat with someone, and resolves with its id. */
export async function reach(
    { messenger }: HeadlessPerson,
    handle: string,
): Promise<string> {
    const { id } = await messenger.contacts.findByHandle(handle);
    await messenger.chats.open(id);
    return id;
}

export async function say(page: Page, text: string): Promise<void> {
    await field(page, "Message").fill(text);
    await field(page, "Message").press("Enter");
    await expect(message(page, text)).toBeInViewport();
}

/** From Chats to the conversation with this person. */
export async function startChat(page: Page, handle: string): Promise<void> {
    await press(page, "New chat");
    await press(page, "Add by handle");
    await field(page, "Handle").fill(handle);
    await press(page, "Find");
    await press(page, "Add and message");
    await expect(field(page, "Message")).toBeVisible();
}

export function tick(page: Page, text: string) {
    return message(page, text).getByRole("img", {
        name: /^(Sending|Sent|Delivered|Read|Failed)$/,
    });
}
