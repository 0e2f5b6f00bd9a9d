import { expectAccessible } from "../support/axe.ts";
import { agree, back, pressRow } from "../support/channels.ts";
import { test } from "../support/chats.ts";
import { expect } from "../support/fixtures.ts";
import { PIN, setPin, typePin } from "../support/lock.ts";
import { field, openTab, press } from "../support/onboarding.ts";

test("deleting an account takes giving up its channel, and the PIN", async ({
    server,
    signUp,
}) => {
    const { page: ann } = await signUp("Ann");
    await openTab(ann, "Discover");
    await press(ann, "New channel");
    await field(ann, "Name").fill("Ferries");
    await ann.getByRole("radio", { name: /^Private/ }).click();
    await ann.getByRole("radio", { name: /30 days/ }).click();
    await press(ann, "Create channel");
    await press(ann, "Not now");
    await back(ann);
    await setPin(ann);
    await back(ann);

    await pressRow(ann, "Delete account");
    await expect(ann.getByRole("button", { name: /^Ferries/ })).toBeVisible();
    await expect(
        ann.getByRole("button", { name: "Delete my account" }),
    ).toBeDisabled();
    await expectAccessible(ann);
    await pressRow(ann, "Ferries");
    await press(ann, "Delete for everyone");
    await agree(ann, "Delete for everyone");
    await press(ann, "Delete my account");
    await agree(ann, "Delete for good");
    await typePin(ann, PIN);
    await expect(ann.getByRole("radio", { name: /English/ })).toBeVisible();
    expect(server.query("SELECT * FROM users")).toEqual([]);
});
