import type { Locator, Page } from "@playwright/test";

import { chatRow, message, reach, test } from "./support/chats.ts";
import { expect } from "./support/fixtures.ts";
import { expectChats, field } from "./support/onboarding.ts";

const button = (page: Page, name: RegExp | string) =>
    page.getByRole("button", { exact: true, name });

/** Presses the key until the control has the focus, and checks that this shows. */
async function moveTo(control: Locator, key = "Tab"): Promise<void> {
    await expect(async () => {
        await control.page().keyboard.press(key);
        expect(await control.evaluate((it) => it.matches(":focus"))).toBe(true);
    }).toPass({ intervals: [0], timeout: 60_000 });
    await expect(control).toHaveCSS("outline-width", "2px");
}

test("the keyboard and the browser's Back button are enough to chat", async ({
    addPeer,
    signUp,
}) => {
    const [{ page }, bob, cat] = await Promise.all([
        signUp("Ann"),
        addPeer("bob"),
        addPeer("cat"),
    ]);
    const { keyboard } = page;
    const address = page.url();
    const composer = field(page, "Message");
    const dialog = page.getByRole("dialog");
    async function use(control: Locator, key?: string) {
        await moveTo(control, key);
        await keyboard.press("Enter");
    }
    async function goBack() {
        await page.evaluate(
            () =>
                new Promise<void>((resolve) => {
                    addEventListener("popstate", ({ state }) => {
                        if (state === "ahead") resolve();
                    });
                    history.back();
                }),
        );
    }

    await test.step("Tab follows the list as it is drawn", async () => {
        await cat.messenger.chats.sendText(await reach(cat, "ann"), "Hello");
        await expect(chatRow(page, "Cat")).toBeVisible();
        await bob.messenger.chats.sendText(await reach(bob, "ann"), "Eight?");
        await expect(chatRow(page, "Bob")).toContainText("Eight?");
        await moveTo(chatRow(page, "Cat"));
        await keyboard.press("Shift+Tab");
        await expect(chatRow(page, "Bob")).toBeFocused();
        await keyboard.press("Enter");
        await expect(composer).toBeFocused();
    });

    await test.step("a message's card takes the focus, and gives it back", async () => {
        const opener = button(page, "Message actions");
        await use(opener, "Shift+Tab");
        await expect(dialog).toBeFocused();
        await keyboard.press("Escape");
        await expect(opener).toBeFocused();
        await keyboard.press("Enter");
        await use(button(page, "Reply"));
        await expect(composer).toBeFocused();
        await keyboard.type("Yes\n");
        await expect(message(page, "Yes")).toContainText("Bob · Eight?");
    });

    await test.step("Back closes a sheet and then each screen, and history learns nothing", async () => {
        await use(button(page, "Chat info"), "Shift+Tab");
        await use(button(page, /^Mute/));
        await expect(dialog).toBeFocused();
        expect([page.url(), await page.evaluate(() => history.state)]).toEqual([
            address,
            "ahead",
        ]);
        for (const focused of [
            button(page, /^Mute/),
            button(page, "Chat info"),
            chatRow(page, "Bob"),
        ]) {
            await goBack();
            await expect(focused).toBeFocused();
        }
    });

    await test.step("Back asks before typing is lost, and leaves the app from Chats", async () => {
        await use(page.getByRole("tab", { name: "Me" }));
        await use(button(page, /^Profile/), "Shift+Tab");
        await field(page, "Name").pressSequentially("X");
        await goBack();
        await use(button(page, "Discard"));
        await expect(button(page, /^Profile/)).toBeFocused();
        await goBack();
        await expectChats(page);
        await page.evaluate(() => history.back());
        await expect(page).toHaveURL("about:blank");
    });
});
