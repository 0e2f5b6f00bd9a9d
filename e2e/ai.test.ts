import { startScriptedModel } from "@ems/server/testing";

import { expectAccessible } from "./support/axe.ts";
import {
    test as base,
    chatRow,
    choose,
    message,
    reach,
    say,
} from "./support/chats.ts";
import { expect } from "./support/fixtures.ts";
import { field, press } from "./support/onboarding.ts";

const JAPANESE = "明日の朝、港で会いましょう";
const ENGLISH = "Let's meet at the harbour tomorrow morning.";

const test = base.extend({
    async model({}, use) {
        const model = await startScriptedModel(ENGLISH);
        await use(model);
        await model.close();
    },
    serverOptions: ({ model }, use) => use({ settings: model.settings }),
});

test("check 8: Translate shows English under a Japanese message, and is disabled offline", async ({
    addPeer,
    model,
    signUp,
}) => {
    const { page } = await signUp("Ann", { locale: "it-IT" });
    const yui = await addPeer("yui");
    await yui.messenger.chats.sendText(await reach(yui, "ann"), JAPANESE);
    await chatRow(page, "Yui").click();
    await press(page, "Chat info");
    await press(page, /^Translate into/);
    await page.getByRole("radio", { exact: true, name: "English" }).click();
    await press(page, "Back");

    await choose(page, JAPANESE, "Translate");
    await expect(page.getByRole("alertdialog")).toContainText(
        "leaves your device unencrypted",
    );
    await press(page, "Cancel");
    await choose(page, JAPANESE, "Translate");
    model.script = ({ raw }) => raw.writeHead(500).end();
    await press(page, "Agree and send");
    await expect(message(page, JAPANESE)).toContainText(
        "The model gave no usable answer.",
    );
    model.script = ENGLISH;
    await press(page, "Try again");
    await expect(message(page, JAPANESE)).toContainText(
        new RegExp(`${JAPANESE}.*English${ENGLISH}`),
    );
    expect(model.requests).toHaveLength(2);
    expect(model.requests[1].messages[0].content).toContain("into English");

    await page.context().setOffline(true);
    await message(page, JAPANESE).click({ button: "right" });
    await expect(
        page.getByRole("button", { exact: true, name: "Translate" }),
    ).toBeDisabled();
});

test("the assistant streams a reply shaped by a note, and adds a task that can be edited", async ({
    model,
    signUp,
}) => {
    const { page } = await signUp("Ann");
    await press(page, "New chat");
    await press(page, /^Assistant/);
    await press(page, "Training");
    await press(page, "Add a note");
    await field(page, "Note").fill("I commute by ferry.");
    await press(page, "Save");
    await expect(
        page.getByRole("button", { name: /I commute by ferry/ }),
    ).toBeVisible();
    await expectAccessible(page);
    await press(page, "Back");

    const [rest, end] = [Promise.withResolvers(), Promise.withResolvers()];
    model.script = async ({ call, finish, say: write }) => {
        write("Of course,");
        await rest.promise;
        for (let line = 1; line <= 60; line += 1) write(`\nStep ${line}.`);
        await end.promise;
        call("add_task", { due: "2031-05-09", title: "Renew the ferry pass" });
        finish();
    };
    await field(page, "Message").fill("Remind me about my pass");
    await press(page, "Send");
    await press(page, "Agree and send");
    await expect(message(page, "Of course,")).toBeVisible();
    rest.resolve();
    // The view follows a reply that outgrows it.
    const reply = page.getByRole("article").filter({ hasText: "Step 60." });
    await expect
        .poll(async () => {
            const { height, y } = await reply.boundingBox();
            return y + height;
        })
        .toBeLessThan(800);
    end.resolve();
    await expect(page.getByText(/^Task added/)).toBeInViewport();
    expect(model.requests[0].messages[0].content).toContain(
        "I commute by ferry.",
    );
    model.script = "You're **welcome**.";
    await say(page, "Thanks");
    await expect(message(page, "You're welcome.")).toBeVisible();
    await expectAccessible(page);

    await press(page, "Tasks");
    await press(page, "Renew the ferry pass May 9, 2031");
    await field(page, "Due date").fill("2031/6/1");
    await expectAccessible(page);
    await press(page, "Save");
    await page.getByRole("checkbox", { name: "Renew the ferry pass" }).click();
    await expect(page.getByRole("checkbox", { checked: true })).toBeVisible();
    await expect(page.getByText("Jun 1, 2031")).toBeVisible();
    await expectAccessible(page);
});
