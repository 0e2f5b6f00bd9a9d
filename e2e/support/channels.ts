import type { NewChannel } from "@ems/client";
import type { Person } from "@ems/client/testing";
import type { Page } from "@playwright/test";

import { until } from "@ems/client/testing";
import { expect } from "@playwright/test";

import { message } from "./chats.ts";
import { field, openTab, press } from "./onboarding.ts";

export async function agree(page: Page, action: string): Promise<void> {
    await page
        .getByRole("alertdialog")
        .getByRole("button", { exact: true, name: action })
        .click();
}

export async function back(page: Page, times = 1): Promise<void> {
    for (let step = 0; step < times; step += 1) await press(page, "Back");
}

/** Has a headless person make a channel: public if it has a handle. Resolves with its id. */
export function found(
    { messenger }: Person,
    name: string,
    terms: Partial<NewChannel> = {},
): Promise<string> {
    return messenger.channels.create({
        avatarId: null,
        description: "",
        handle: null,
        history: "last-30-days",
        name,
        visibility: terms.handle ? "public" : "private",
        ...terms,
    });
}

/** From the list of invite links and back to it. Resolves with the link. */
export async function makeLink(
    page: Page,
    name: string,
    { approval = false, limit = "" } = {},
): Promise<string> {
    await press(page, "New invite link");
    await field(page, "Link name").fill(name);
    await field(page, "Use limit").fill(limit);
    if (approval)
        await page.getByRole("switch", { name: "Approve each person" }).click();
    await press(page, "Create link");
    await expect(
        page.getByRole("img", { name: "QR code of the link" }),
    ).toBeVisible();
    const link = await page.getByText(/^ems:\/\/join\//).innerText();
    await press(page, "Close");
    return link;
}

/** From a feed to its channel's info, and on to one of its rows. */
export async function openInfo(page: Page, row?: string): Promise<void> {
    await press(page, "Channel info");
    if (row) await pressRow(page, row);
}

export function pill(page: Page, text: string, emoji: string) {
    return message(page, text).getByRole("button", { name: emoji });
}

/** Posts from the composer. `shown` is the text without its marks. */
export async function post(
    page: Page,
    typed: string,
    shown = typed,
): Promise<void> {
    const composer = page.getByRole("textbox", {
        name: /^(Post|Silent post)$/,
    });
    await composer.fill(typed);
    await composer.press("Enter");
    await expect(message(page, shown)).toBeInViewport();
}

export async function pressRow(page: Page, label: string): Promise<void> {
    await press(page, new RegExp(`^${label}\\b`));
}

/** Has a headless admin post, and resolves with the post's id once the relay has it. */
export async function publish(
    { messenger }: Person,
    channelId: string,
    text: string,
): Promise<string> {
    const postId = await messenger.channels.posts.sendText(channelId, text);
    await until(messenger.timeline.list, ({ byId }) => {
        const last = byId.get(channelId)?.lastMessage;
        return last?.id === postId && last.state !== "sending";
    });
    return postId;
}

/** Types or pastes into Discover, from any tab. */
export async function seek(page: Page, text: string): Promise<void> {
    await openTab(page, "Discover");
    await page
        .getByRole("searchbox", { name: "Name, @handle or invite link" })
        .fill(text);
}

/** Screens further down the stack stay in the page, hidden. */
export function shown(page: Page, text: RegExp | string) {
    return page.getByText(text).filter({ visible: true });
}
