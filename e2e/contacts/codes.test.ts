import { expectAccessible } from "../support/axe.ts";
import { back } from "../support/channels.ts";
import { chatRow, say, test } from "../support/chats.ts";
import { expect } from "../support/fixtures.ts";
import { field, openTab, press } from "../support/onboarding.ts";

test('a person is added by the link in their QR code, and is a "Deleted account" once they leave', async ({
    addPeer,
    signUp,
}) => {
    const [{ page }, bob] = await Promise.all([signUp("Ann"), addPeer("bob")]);
    await openTab(page, "Contacts");
    await press(page, "Add by QR");
    await expect(page.getByRole("img", { name: "Your QR code" })).toBeVisible();
    await field(page, "Their link").fill("https://example.com");
    await expect(page.getByText("That isn't a contact code")).toBeVisible();

    await expectAccessible(page);
    await field(page, "Their link").fill(bob.messenger.finder.ownCode());
    await expect(page.getByText("Their key matches this code.")).toBeVisible();
    await press(page, "Add and message");
    await say(page, "Found you");
    await expect
        .poll(
            () =>
                bob.messenger.timeline.list.getState().chats[0]?.lastMessage
                    ?.content,
        )
        .toEqual({ kind: "text", text: "Found you" });

    await back(page);
    await bob.messenger.deletion.deleteAccount();
    await page.getByRole("button", { name: /Found you/ }).click();
    await expect(page.getByText("This account was deleted.")).toBeVisible();
    await expect(field(page, "Message")).toBeHidden();
    await back(page);
    await expect(chatRow(page, "Deleted account")).toBeVisible();
});
