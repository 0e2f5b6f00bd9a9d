import { textsOf } from "@ems/client/testing";

import {
    chatRow,
    message,
    reach,
    say,
    startChat,
    test,
    tick,
} from "../support/chats.ts";
import { expect } from "../support/fixtures.ts";
import { openTab, press } from "../support/onboarding.ts";

test("check 2: a message arrives, turns read once opened, and is unreadable on the server", async ({
    server,
    signUp,
}) => {
    const [ann, bob] = await Promise.all([signUp("Ann"), signUp("Bob")]);
    await startChat(ann.page, bob.handle);

    // With Bob away, the server has to keep the message.
    await bob.page.goto("about:blank");
    await say(ann.page, "hello");
    await expect(tick(ann.page, "hello")).toHaveAccessibleName("Sent");
    const stored = server.query<{ ciphertext: Buffer }>(
        "SELECT ciphertext FROM mailbox WHERE type = 'message.send'",
    );
    expect(stored).not.toEqual([]);
    expect((await server.storedBytes()).includes("hello")).toBe(false);

    await bob.page.goto(server.url);
    await expect(chatRow(bob.page, "Ann")).toHaveAccessibleName(
        /hello, .*, 1 unread/,
    );
    await expect(tick(ann.page, "hello")).toHaveAccessibleName("Delivered");

    await chatRow(bob.page, "Ann").click();
    await expect(message(bob.page, "hello")).toBeVisible();
    await expect(tick(ann.page, "hello")).toHaveAccessibleName("Read");
});

test("check 3: with read receipts off, the sender never sees read", async ({
    signUp,
}) => {
    const [ann, bob] = await Promise.all([signUp("Ann"), signUp("Bob")]);
    await openTab(bob.page, "Me");
    await press(bob.page, /^Privacy/);
    const receipts = bob.page.getByRole("switch", { name: "Read receipts" });
    await receipts.click();
    await expect(receipts).not.toBeChecked();
    await press(bob.page, "Back");
    await openTab(bob.page, "Chats");

    await startChat(ann.page, bob.handle);
    await say(ann.page, "hello");
    await chatRow(bob.page, "Ann").click();
    await expect(message(bob.page, "hello")).toBeVisible();
    await expect(
        bob.page.getByRole("tab", { includeHidden: true, name: "Chats" }),
    ).toHaveAttribute("aria-label", "Chats");

    // Bob has read it by now, and a receipt would have travelled ahead of this reply.
    await say(bob.page, "got it");
    await expect(message(ann.page, "got it")).toBeVisible();
    await expect(tick(ann.page, "hello")).toHaveAccessibleName("Delivered");
});

test("check 12: messages written offline show as sending, then arrive in order", async ({
    addPeer,
    signUp,
}) => {
    const [{ page }, bob] = await Promise.all([signUp("Ann"), addPeer("bob")]);
    const annId = await reach(bob, "ann");
    await startChat(page, "bob");

    await page.context().setOffline(true);
    await expect(
        page.getByRole("status").filter({ hasText: "You're offline" }),
    ).toBeVisible();
    const texts = ["one", "two", "three"];
    for (const text of texts) await say(page, text);
    for (const text of texts)
        await expect(tick(page, text)).toHaveAccessibleName("Sending");
    expect(await textsOf(bob, annId)).toEqual([]);

    await page.context().setOffline(false);
    for (const text of texts)
        await expect(tick(page, text)).toHaveAccessibleName("Delivered");
    expect(await textsOf(bob, annId)).toEqual(texts);
});
