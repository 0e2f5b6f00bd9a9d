import { expectAccessible } from "../support/axe.ts";
import { agree, back, pressRow } from "../support/channels.ts";
import {
    chatRow,
    choose,
    message,
    reach,
    say,
    startChat,
    test,
} from "../support/chats.ts";
import { expect } from "../support/fixtures.ts";
import { press } from "../support/onboarding.ts";

const SECRET = "The door code is 4821";

test("check 4: a burn message set to 10 s disappears on both devices 10 s after it is opened", async ({
    signUp,
}) => {
    const [{ page: ann }, { page: bob }] = await Promise.all([
        signUp("Ann"),
        signUp("Bob"),
    ]);
    await startChat(ann, "bob");
    await press(ann, "Burn timer");
    await ann.getByRole("radio", { name: "10 seconds" }).click();
    await say(ann, SECRET);

    await expect(chatRow(bob, "Ann")).toContainText("Burn message");
    await expect(bob.getByText(SECRET)).toHaveCount(0);
    await expect(message(ann, SECRET).getByRole("timer")).toContainText(
        "Burns 10 seconds after it's opened",
    );

    const beforeOpening = Date.now();
    await chatRow(bob, "Ann").click();
    await Promise.all(
        [ann, bob].map(async (page) => {
            await expect(message(page, SECRET)).toContainText(
                /Burns in 0:\d\d/,
            );
            await expect(
                page.getByRole("region").getByText("Message burned"),
            ).toBeVisible();
            expect(Date.now() - beforeOpening).toBeGreaterThanOrEqual(10_000);
            await expect(page.getByText(SECRET)).toHaveCount(0);
        }),
    );

    await bob.reload();
    await expect(chatRow(bob, "Ann")).toContainText("Message burned");
});

test('check 5: B deletes A\'s message for everyone, and A sees "Message deleted"', async ({
    signUp,
}) => {
    const [{ page: ann }, { page: bob }] = await Promise.all([
        signUp("Ann"),
        signUp("Bob"),
    ]);
    await startChat(ann, "bob");
    await say(ann, "Only Bob drops this");
    await say(ann, SECRET);
    await chatRow(bob, "Ann").click();
    await choose(bob, "Only Bob drops this", "Delete for me");
    await agree(bob, "Delete for me");
    await choose(bob, SECRET, "Delete for everyone");
    await agree(bob, "Delete for everyone");

    for (const page of [ann, bob]) {
        await expect(
            page.getByRole("region").getByText("Message deleted"),
        ).toBeVisible();
        await expect(page.getByText(SECRET)).toHaveCount(0);
    }
    await expect(message(ann, "Only Bob drops this")).toBeVisible();
    await expect(bob.getByText("Only Bob drops this")).toHaveCount(0);
});

test("Chat info sets a theme and the burn default, and a sticker that burns waits for a tap", async ({
    addPeer,
    signUp,
}) => {
    const [{ page }, bob] = await Promise.all([signUp("Ann"), addPeer("bob")]);
    const annId = await reach(bob, "ann");
    await startChat(page, "bob");
    await press(page, "Chat info");
    await pressRow(page, "Theme");
    await page.getByRole("textbox", { name: "Custom accent" }).fill("blue");
    await press(page, "Use this colour");
    await expect(page.getByText("Use six hex digits")).toBeVisible();
    await expectAccessible(page);
    await page.getByRole("textbox", { name: "Custom accent" }).fill("66CCFF");
    await press(page, "Use this colour");
    await pressRow(page, "Burn default");
    await page.getByRole("radio", { name: "1 hour" }).click();
    await back(page);

    await say(page, "Hello");
    await expect(message(page, "Hello").getByText("You")).toHaveCSS(
        "color",
        "rgb(102, 204, 255)",
    );
    await expect(message(page, "Hello")).toContainText("Burns 1 hour after");
    await expect
        .poll(
            () =>
                bob.messenger.timeline.list.getState().byId.get(annId)
                    ?.burnDefault?.seconds,
        )
        .toBe(3600);

    await bob.messenger.chats.send(annId, {
        kind: "sticker",
        sticker: "heart",
    });
    await press(page, "Open burn message");
    await expect(page.getByText(/Burns in \d/)).toBeVisible();
});
