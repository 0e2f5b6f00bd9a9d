import { RIGHTS } from "@ems/client";

import {
    agree,
    back,
    found,
    openInfo,
    post,
    pressRow,
    seek,
    shown,
} from "../support/channels.ts";
import { message, test } from "../support/chats.ts";
import { expect } from "../support/fixtures.ts";
import { field, press } from "../support/onboarding.ts";

const OPEN = { approval: false, expiresAt: null, maxUses: null, name: "Open" };

test("an admin's controls follow their rights, and key work shows its progress", async ({
    addPeer,
    signUp,
}) => {
    const [{ page }, ann, cal] = await Promise.all([
        signUp("Bob"),
        addPeer("ann"),
        addPeer("cal"),
    ]);
    const { invites, roles } = ann.messenger.channels;
    const id = await found(ann, "Crew");
    const { url = "" } = await invites.create(id, OPEN);
    await cal.messenger.channels.join(url);
    await seek(page, url);
    await press(page, "Join channel");
    await expect(page.getByRole("button", { name: "Mute" })).toBeVisible();
    const bob = await roles.findMember(id, "bob");

    await roles.appoint(id, bob.profile.id, ["post", "appoint"]);
    await openInfo(page, "Admins");
    await press(page, "Add an admin");
    await field(page, "Handle").fill("nobody");
    await press(page, "Continue");
    await expect(page.getByRole("alert")).toHaveText(
        "No subscriber has that handle.",
    );
    await field(page, "Handle").fill("@Cal");
    await press(page, "Continue");
    await expect(page.getByRole("switch", { disabled: false })).toHaveText([
        /Post/,
        /Appoint admins/,
    ]);
    await press(page, "Make admin");
    await pressRow(page, "Ann");
    await expect(page.getByRole("switch", { disabled: true })).toHaveCount(
        RIGHTS.length,
    );
    await back(page);

    for (const userId of [cal.id, bob.profile.id])
        await roles.appoint(id, userId, RIGHTS);
    await ann.close();
    await cal.close();
    const seats = Promise.withResolvers<undefined>();
    await page.route("**/seats", async (route) => {
        await seats.promise;
        await route.continue();
    });
    await press(page, /^Cal, .*Manager$/);
    await press(page, "Dismiss admin");
    await agree(page, "Dismiss admin");
    await expect(
        page.getByRole("button", { name: "Add an admin" }),
    ).toBeVisible();
    await back(page);
    await pressRow(page, "Subscribers");
    await pressRow(page, "Cal");
    await pressRow(page, "Remove");
    await press(page, "Remove");
    await expect(
        page
            .getByRole("dialog")
            .getByRole("progressbar", { name: /^Renewing keys/ }),
    ).toBeVisible();
    seats.resolve(undefined);
    await expect(shown(page, "Cal was removed")).toBeVisible();
    await expect(page.getByRole("progressbar")).toBeHidden();
    await back(page, 2);
    await post(page, "New keys");
    await expect(
        message(page, "New keys").getByRole("img", { name: "1 view" }),
    ).toBeVisible();

    await openInfo(page, "Admins");
    await pressRow(page, "Bob");
    await press(page, "Resign as admin");
    await agree(page, "Resign as admin");
    await expect(
        page.getByRole("heading", { name: "Channel info" }),
    ).toBeVisible();
    await expect(page.getByRole("button", { name: /^Admins/ })).toBeHidden();
});

test.describe("as time passes", () => {
    const clock = { ahead: 0 };
    test.use({ serverOptions: { now: () => Date.now() + clock.ahead } });

    test("a declined request and an expired invite say so", async ({
        addPeer,
        signUp,
    }) => {
        const [{ page }, ann] = await Promise.all([
            signUp("Bob"),
            addPeer("ann"),
        ]);
        const { invites, subscribers } = ann.messenger.channels;
        const id = await found(ann, "Crew");
        const { url = "" } = await invites.create(id, {
            ...OPEN,
            approval: true,
            expiresAt: Date.now() + 300_000,
        });
        await seek(page, url);
        await press(page, "Ask to join");
        await expect(shown(page, "Waiting for approval")).toBeVisible();
        await subscribers.decline(
            id,
            (await ann.messenger.contacts.findByHandle("bob")).id,
        );
        await expect(shown(page, "Request declined")).toBeVisible();
        await back(page);

        clock.ahead = 300_000;
        await seek(page, url);
        await expect(
            page.getByRole("heading", { name: "Invite expired" }),
        ).toBeVisible();
    });
});
