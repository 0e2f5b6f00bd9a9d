import { textsOf, until } from "@ems/client/testing";

import { expectAccessible } from "../support/axe.ts";
import {
    agree,
    back,
    makeLink,
    pressRow,
    seek,
    shown,
} from "../support/channels.ts";
import { chatRow, choose, message, say, test, tick } from "../support/chats.ts";
import { expect } from "../support/fixtures.ts";
import { addMember, createGroup } from "../support/groups.ts";
import { field, press } from "../support/onboarding.ts";

test("an owner adds, invites, moderates and removes", async ({
    addPeer,
    signUp,
}) => {
    const [{ page: ann }, { page: cat }, bob] = await Promise.all([
        signUp("Ann"),
        signUp("Cat"),
        addPeer("bob"),
    ]);
    await createGroup(ann, "Weekend hike");
    await press(ann, "Add members");
    await addMember(ann, "Bob");
    const { byId } = await until(
        bob.messenger.groups.state,
        (state) => state.byId.size,
    );
    const [id = ""] = byId.keys();
    await expectAccessible(ann);
    await press(ann, "Done");
    await say(ann, "Saturday at eight?");
    await expect.poll(() => textsOf(bob, id)).toEqual(["Saturday at eight?"]);
    await expect(tick(ann, "Saturday at eight?")).toHaveAccessibleName(
        "Delivered",
    );

    await press(ann, "Chat info");
    await expectAccessible(ann);
    await pressRow(ann, "Invite links");
    await seek(cat, await makeLink(ann, "Friends"));
    await back(ann, 2);
    await expect(shown(cat, "Join group")).toBeVisible();
    await expectAccessible(cat);
    await press(cat, "Join group");
    await say(cat, "Count me in");
    await bob.messenger.chats.sendText(id, "Buy my boots");
    await expect(message(cat, "Buy my boots")).toContainText("Bob");
    await expect(message(cat, "Saturday at eight?")).toHaveCount(0);
    await choose(ann, "Count me in", "Reply");
    await say(ann, "Great");
    await choose(ann, "Buy my boots", "Delete for everyone");
    await agree(ann, "Delete for everyone");
    await expect(shown(cat, "Message deleted")).toBeVisible();
    await expectAccessible(cat);

    await press(ann, "Chat info");
    await pressRow(ann, "Members");
    await press(ann, /^Bob,/);
    await expectAccessible(ann);
    await pressRow(ann, "Make admin");
    await press(ann, "Make admin");
    await until(
        bob.messenger.groups.state,
        (state) => state.byId.get(id)?.moderates,
    );
    await press(ann, /^Cat,/);
    await pressRow(ann, "Remove");
    await press(ann, "Remove");
    await expect(
        shown(cat, "An admin removed you from this group."),
    ).toBeVisible();
    await expect(field(cat, "Message")).toBeHidden();

    await back(ann);
    await pressRow(ann, "Admin log");
    await expect(shown(ann, "Ann removed Cat")).toBeVisible();
    await back(ann, 3);
    await bob.messenger.chats.sendText(id, "Just us now");
    await expect(chatRow(ann, "Weekend hike")).toContainText(
        "Bob: Just us now",
    );
    await expect(message(cat, "Just us now")).toHaveCount(0);
});

test("a public group is found in Discover, joined and left", async ({
    addPeer,
    signUp,
}) => {
    const [{ page }, bob] = await Promise.all([signUp("Ann"), addPeer("bob")]);
    const id = await bob.messenger.groups.create({
        avatarId: null,
        description: "",
        handle: "birders",
        name: "Bird watchers",
        visibility: "public",
    });
    await seek(page, "bird");
    await expect(shown(page, "@birders · 1 member")).toBeVisible();
    await press(page, /^Bird watchers/);
    await press(page, "Join group");
    await say(page, "A heron!");
    await expect.poll(() => textsOf(bob, id)).toEqual(["A heron!"]);

    await press(page, "Chat info");
    await expect(page.getByRole("button", { name: "Add members" })).toHaveCount(
        0,
    );
    await press(page, "Leave group");
    await agree(page, "Leave group");
    await expect(
        page.getByRole("button", { name: "Join Bird watchers" }),
    ).toBeVisible();
});
