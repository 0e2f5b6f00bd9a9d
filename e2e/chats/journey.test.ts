import {
    reachStage,
    signIn,
    startDevice,
    textsOf,
    whenReady,
} from "@ems/client/testing";

import { expectAccessible } from "../support/axe.ts";
import {
    chatRow,
    choose,
    message,
    reach,
    say,
    startChat,
    test,
    tick,
} from "../support/chats.ts";
import { expect } from "../support/fixtures.ts";
import { field, openTab, press } from "../support/onboarding.ts";

test("adds a contact, then replies, reacts, drafts, pins, mutes and blocks", async ({
    addPeer,
    signUp,
}) => {
    const [{ page }, bob] = await Promise.all([
        signUp("Ann", { permissions: ["clipboard-read", "clipboard-write"] }),
        addPeer("bob"),
    ]);
    const annId = await reach(bob, "ann");
    const composer = field(page, "Message");
    let questionId = "";

    await test.step("finds a person by handle, however it is typed", async () => {
        await press(page, "Start a chat");
        await press(page, "Add by handle");
        for (const [typed, error] of [
            ["x", "at least 3"],
            ["nobody", "Nobody has that handle"],
            ["ann", "your own"],
        ]) {
            await field(page, "Handle").fill(typed);
            await press(page, "Find");
            await expect(page.getByRole("alert")).toContainText(error);
        }
        await field(page, "Handle").fill(" ＠Bob ");
        await press(page, "Find");
        await press(page, "Add and message");
    });

    await test.step("sends on Enter, but not with Shift or while composing", async () => {
        await composer.fill("にほん");
        await composer.dispatchEvent("keydown", {
            bubbles: true,
            isComposing: true,
            key: "Enter",
        });
        await composer.press("Shift+Enter");
        await expect(composer).toHaveValue("にほん\n");
        await composer.fill("x".repeat(8002));
        await expect(page.getByRole("alert")).toContainText(
            "Too long by 2 characters",
        );
        await say(page, "Times at https://ferries.example/live.");
        await expect(page.getByRole("link")).toHaveAttribute(
            "href",
            "https://ferries.example/live",
        );
        await expect(composer).toBeFocused();
    });

    await test.step("shows typing, and answers with a quote", async () => {
        bob.messenger.chats.typing.announce(annId);
        await expect(
            page.getByRole("button", { name: "Bob Typing…" }),
        ).toBeVisible();
        questionId = await bob.messenger.chats.sendText(
            annId,
            "Eight o'clock?",
        );
        await choose(page, "Eight o'clock?", "Reply");
        await expect(composer).toBeFocused();
        await say(page, "Yes");
        await expect(message(page, "Yes")).toContainText(
            "Bob · Eight o'clock?",
        );
    });

    await test.step("reacts and copies", async () => {
        await choose(page, "Eight o'clock?", "React with 👍");
        await expect(
            page.getByRole("button", { name: "👍, 1 reaction", pressed: true }),
        ).toBeVisible();
        await choose(page, "Eight o'clock?", "More emoji");
        await page
            .getByRole("searchbox", { name: "Search emoji" })
            .fill("ferry");
        await expectAccessible(page);
        await press(page, "ferry");
        const annsReaction = async () =>
            (await bob.messenger.timeline.find(annId, questionId))?.reactions?.[
                annId
            ]?.emoji;
        await expect.poll(annsReaction).toBe("⛴️");
        await press(page, "⛴️, 1 reaction");
        await expect.poll(annsReaction).toBeNull();
        await choose(page, "Yes", "Copy");
        await expect
            .poll(() => page.evaluate(() => navigator.clipboard.readText()))
            .toBe("Yes");
        await expectAccessible(page);
    });

    await test.step("keeps a draft through a restart", async () => {
        await composer.fill("Bring the");
        await press(page, "Back");
        await expect(chatRow(page, "Bob")).toContainText("Draft: Bring the");
        await page.reload();
        await chatRow(page, "Bob").click();
        await expect(composer).toHaveValue("Bring the");
    });

    await test.step("pins, mutes and blocks from Chat info", async () => {
        await press(page, "Chat info");
        await page.getByRole("switch", { name: "Pin to top" }).press("Space");
        await press(page, "Mute Off");
        await expectAccessible(page);
        await press(page, "For 8 hours");
        await press(page, "Block");
        await page
            .getByRole("alertdialog")
            .getByRole("button", { name: "Block" })
            .click();
        await expect(
            page.getByRole("button", { name: "Unblock" }),
        ).toBeVisible();
        await expectAccessible(page);
        await press(page, "Back");
        await expect(composer).toBeHidden();
        await press(page, "Unblock");
        await expect(composer).toHaveValue("Bring the");
        await press(page, "Back");
        await expect(
            page.getByRole("heading", { name: "Pinned" }),
        ).toBeVisible();
        await expect(chatRow(page, "Bob")).toHaveAccessibleName(/Muted/);
        await expectAccessible(page);
    });

    await test.step("removes the contact", async () => {
        await openTab(page, "Contacts");
        await page
            .getByRole("button", { name: "Bob @bob" })
            .click({ button: "right" });
        await press(page, "Remove from contacts");
        await press(page, "Remove");
        await expect(
            page.getByRole("heading", { name: "No contacts yet" }),
        ).toBeVisible();
    });
});

test("opens a long chat at the first unread, pages it, and jumps about", async ({
    addPeer,
    signUp,
}) => {
    const [{ page }, bob] = await Promise.all([signUp("Ann"), addPeer("bob")]);
    const annId = await reach(bob, "ann");
    const ids: string[] = [];
    for (let n = 1; n <= 160; n++)
        ids.push(await bob.messenger.chats.sendText(annId, `Stop ${n}.`));
    const lastId = await bob.messenger.chats.sendText(annId, "About that", {
        replyTo: ids[1],
    });
    // A message counts as read only once it has stayed on screen for a moment.
    const isRead = async (id: string) =>
        (await bob.messenger.timeline.find(annId, id))?.state === "read";
    const hasDrawn = async (wanted: (stop: number) => boolean) =>
        (await page.getByText(/^Stop \d+\.$/).allTextContents()).some((text) =>
            wanted(Number(/\d+/.exec(text))),
        );
    async function scrollUntil(step: number, holds: () => Promise<boolean>) {
        await page.mouse.move(200, 400);
        await expect
            .poll(async () => (await holds()) || page.mouse.wheel(0, step), {
                intervals: [400],
            })
            .toBe(true);
    }

    await expect(chatRow(page, "Bob")).toHaveAccessibleName(/161 unread/);
    await expectAccessible(page);
    await chatRow(page, "Bob").click();
    await expect(page.getByText("161 new messages")).toBeInViewport();
    await scrollUntil(400, () => hasDrawn((stop) => stop >= 105));
    await expect.poll(() => isRead(ids[61])).toBe(true);
    await press(page, "Back");
    await expect(chatRow(page, "Bob")).toHaveAccessibleName(/, \d\d unread/);

    await chatRow(page, "Bob").click();
    await press(page, "Jump to latest");
    await expect(message(page, "About that")).toBeInViewport();
    await expect.poll(() => isRead(lastId)).toBe(true);
    await press(page, "Back");
    await expect(chatRow(page, "Bob")).not.toHaveAccessibleName(/unread/);

    await chatRow(page, "Bob").click();
    await press(page, "Bob · Stop 2.");
    await expect(message(page, "Stop 2.")).toBeInViewport();
    await say(page, "Back at the end");
    await expect(message(page, "Back at the end")).toBeInViewport();
    await scrollUntil(-800, () => hasDrawn((stop) => stop <= 90));
    await press(page, "Back");

    await page.getByRole("searchbox").fill("STOP ４２.");
    await page.getByRole("button", { name: "Stop 42." }).click();
    await expect(message(page, "Stop 42.")).toBeInViewport();
    await press(page, "Chat info");
    await press(page, "Back");
    await expect(message(page, "Stop 42.")).toBeInViewport();
});

test("holds a chat until a changed safety number is accepted", async ({
    addPeer,
    server,
    signUp,
}) => {
    const [{ page }, bob] = await Promise.all([signUp("Ann"), addPeer("bob")]);
    await startChat(page, "bob");
    await say(page, "Before");
    await expect(tick(page, "Before")).toHaveAccessibleName("Delivered");

    const device = await startDevice(server.url);
    try {
        await signIn(device, bob.handle);
        await reachStage(device, "needs-key");
        await device.messenger.account.startFresh();
        const annId = await reach(await whenReady(device, bob.handle), "ann");
        await device.messenger.chats.sendText(annId, "New phone");

        await expect(
            page.getByRole("region").getByText("Safety number changed"),
        ).toBeVisible();
        await expect(field(page, "Message")).toBeHidden();
        await press(page, "Review safety number");
        const { groups } = await device.messenger.chats.safetyNumber(annId);
        await expect(page.getByText(groups.join(" "))).toBeVisible();
        await press(page, "Accept new number");
        await say(page, "After");
        await expect.poll(() => textsOf(device, annId)).toContain("After");
    } finally {
        await device.close();
    }
});

test("offers a retry for a message that waited a day", async ({
    addPeer,
    signUp,
}) => {
    const [{ page }] = await Promise.all([signUp("Ann"), addPeer("bob")]);
    await startChat(page, "bob");
    await page.context().setOffline(true);
    await expect(
        page.getByRole("status").filter({ hasText: "You're offline" }),
    ).toBeVisible();
    await say(page, "Late");
    await page.clock.setSystemTime(Date.now() + 25 * 3_600_000);
    await page.context().setOffline(false);

    await expect(tick(page, "Late")).toHaveAccessibleName("Failed");
    await press(page, "Retry");
    await expect(tick(page, "Late")).toHaveAccessibleName("Delivered");
});
