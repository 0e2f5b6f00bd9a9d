import { readSettings, startBots } from "@ems/bot";

import { expectAccessible } from "./support/axe.ts";
import { message, say, startChat, test } from "./support/chats.ts";
import { expect } from "./support/fixtures.ts";
import { field, openTab, press } from "./support/onboarding.ts";

const EMS_BOT_TOKEN = "t".repeat(32);

test.use({ serverOptions: { settings: { EMS_BOT_TOKEN } } });

test("check 11: a rule answers “hours?” while the operator is offline, who later takes over", async ({
    server,
    signUp,
}, testInfo) => {
    const bots = await startBots(
        readSettings({
            EMS_BOT_DATA_DIR: testInfo.outputPath("bots"),
            EMS_BOT_TOKEN,
            EMS_SERVER_URL: server.url,
        }),
    );
    try {
        const { page: ann } = await signUp("Ann");
        await subscribe(ann);
        await setUpShop(ann);
        await ann.context().setOffline(true);
        await expect(
            ann.getByText("You're offline. Changes").last(),
        ).toBeVisible();

        const { page: bob } = await signUp("Bob");
        await startChat(bob, "harbour_cafe");
        await expect(bob.getByText("This account is automated.")).toBeVisible();
        await say(bob, "hours?");
        await expect(message(bob, "We're open from 9 to 5.")).toBeVisible();
        await say(bob, "Do you give refunds?");
        await expect(
            bob.getByText(/takes five days.*Source: Policies/s).last(),
        ).toBeVisible();
        await say(bob, "human");

        await ann.context().setOffline(false);
        await press(ann, /^Inbox/);
        await press(ann, /^Bob/);
        await press(ann, "Take over");
        await say(ann, "Hello, this is Ann.");
        await expect(message(bob, "Hello, this is Ann.")).toBeVisible();
        await expectAccessible(ann);
        await press(ann, "Hand back");
        await ann
            .getByRole("alertdialog")
            .getByRole("button", { name: "Hand back" })
            .click();
        await expect(ann.getByText("Nobody is waiting")).toBeVisible();
        await expect(
            message(bob, "You're back with the automated assistant."),
        ).toBeVisible();
    } finally {
        await bots.close();
    }
});

async function setUpShop(page) {
    await openTab(page, "Me");
    await press(page, /^Business/);
    await press(page, "Create a bot");
    await field(page, "Bot name").fill("Harbour Café");
    await field(page, "Bot handle").fill("harbour_cafe");
    await expectAccessible(page);
    await press(page, "Save");

    await press(page, /^Automation rules/);
    await press(page, "Add a rule");
    await field(page, "Keyword").fill("hours");
    await field(page, "Reply").fill("We're open from 9 to 5.");
    await press(page, "Save");
    await expect(page.getByRole("button", { name: /^hours/ })).toBeVisible();
    await expectAccessible(page);
    await press(page, "Back");

    await press(page, /^Knowledge base/);
    await press(page, "Add a document");
    await upload(page, Buffer.from("Café", "latin1"));
    await expect(
        page.getByText("That isn't a PDF, a DOCX or UTF-8 text."),
    ).toBeVisible();
    await upload(page, Buffer.from("A refund takes five days."));
    await expect(field(page, "Text")).toHaveValue("A refund takes five days.");
    await expectAccessible(page);
    await press(page, "Save");
    await expect(page.getByRole("button", { name: /^Policies/ })).toBeVisible();
    await expectAccessible(page);
    await press(page, "Back");
    await expectAccessible(page);
}

async function subscribe(page) {
    await openTab(page, "Me");
    await press(page, /^Premium/);
    await page.getByRole("radio", { name: "Quarterly" }).click();
    await press(page, "Get Premium");
    await expect(page.getByText(/^Renews on/)).toBeVisible();
    await expectAccessible(page);
    await press(page, "Back");
}

async function upload(page, buffer) {
    const choosing = page.waitForEvent("filechooser");
    await press(page, "Upload a file");
    await (
        await choosing
    ).setFiles({ buffer, mimeType: "text/markdown", name: "Policies.md" });
}
