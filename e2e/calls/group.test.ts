import {
    badge,
    callLaunchOptions,
    callScreen,
    expectMedia,
    observeCalls,
} from "../support/calls.ts";
import { chatRow } from "../support/chats.ts";
import { hasCoturn, startCoturn } from "../support/coturn.ts";
import { test as base, expect } from "../support/fixtures.ts";
import { addMember, createGroup } from "../support/groups.ts";
import { press } from "../support/onboarding.ts";

base.use({ launchOptions: callLaunchOptions });

const withCoturn = base.extend({
    async serverOptions({}, use) {
        const coturn = await startCoturn();
        await use({ settings: coturn.settings });
        await coturn.close();
    },
});

async function twoThenThree({ signUp }) {
    const people = await Promise.all(
        ["Ann", "Bob", "Cat"].map((name) => signUp(name)),
    );
    const pages = people.map(({ page }) => page);
    const [ann, bob, cat] = pages;
    for (const page of pages) await observeCalls(page);
    await createGroup(ann, "Weekend hike");
    await press(ann, "Add members");
    for (const name of ["Bob", "Cat"]) await addMember(ann, name);
    await press(ann, "Done");
    await chatRow(cat, "Weekend hike").click();

    await press(ann, "Video call");
    await press(bob, "Answer");
    await press(cat, "Decline");
    for (const page of [ann, bob]) await expectMedia(page, 1);

    await expect(cat.getByText("2 people are in a call")).toBeVisible();
    await press(cat, "Join the call");
    await cat.getByRole("switch", { name: "Camera" }).click();
    for (const page of pages) {
        await expectMedia(page, 2);
        await expect(badge(page)).toBeVisible();
        await expect(callScreen(page).getByRole("group")).toHaveCount(3);
    }

    await press(ann, "End");
    for (const page of [bob, cat]) await expectMedia(page, 1);
}

base(
    "two people and then three see and hear each other through the embedded TURN server",
    twoThenThree,
);

withCoturn.describe(() => {
    withCoturn.skip(
        !hasCoturn && !process.env["CI"],
        "coturn is not installed",
    );
    withCoturn(
        "two people and then three see and hear each other through coturn (skipped if it is not installed)",
        twoThenThree,
    );
});
