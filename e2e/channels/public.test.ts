import { CLI_PATH } from "@ems/server/testing";
import { execFile } from "node:child_process";
import { promisify } from "node:util";

import { expectAccessible } from "../support/axe.ts";
import {
    agree,
    back,
    found,
    openInfo,
    pill,
    post,
    pressRow,
    publish,
    seek,
    shown,
} from "../support/channels.ts";
import { chatRow, choose, message, reach, test } from "../support/chats.ts";
import { expect } from "../support/fixtures.ts";
import { field, openTab, press } from "../support/onboarding.ts";

test("check 10: a subscriber has no composer, and can only react", async ({
    addPeer,
    signUp,
}) => {
    const [{ page: owner }, { page }] = await Promise.all([
        signUp("Ann"),
        signUp("Bob"),
        addPeer("ferries"),
    ]);
    await openTab(owner, "Discover");
    await press(owner, "New channel");
    await field(owner, "Name").fill("Harbour Ferries");
    await owner.getByRole("radio", { name: "Public" }).click();
    for (const [handle, verdict] of [
        ["ferries", "That handle is taken"],
        ["@Harbour", "@harbour is"],
        ["ann", "That handle is taken"],
    ]) {
        await field(owner, "Handle").fill(handle);
        await expect(shown(owner, verdict)).toBeVisible();
    }
    await field(owner, "Handle").fill("harbour");
    await owner.getByRole("radio", { name: "Only new posts" }).click();
    await press(owner, "Create channel");
    await expect(shown(owner, "Keep it yours")).toBeVisible();
    await expectAccessible(owner);
    await press(owner, "Not now");
    await press(owner, "Invite subscribers");
    await expect(
        owner.getByRole("img", { name: "QR code of the link" }),
    ).toBeVisible();
    await press(owner, "Close");

    await seek(page, "HARB");
    await pressRow(page, "Harbour Ferries");
    await expect(shown(page, "Earlier posts aren't shown")).toBeVisible();
    await press(page, "Join channel");
    await expect(page.getByRole("button", { name: "Mute" })).toBeVisible();
    await post(owner, "Boats run today");

    await message(page, "Boats run today").click({ button: "right" });
    await expect(page.getByRole("textbox")).toHaveCount(0);
    await expect(
        page.getByRole("button", {
            name: /^(Send|Edit|Pin|Reply|Delete for everyone)$/,
        }),
    ).toHaveCount(0);
    await press(page, "More emoji");
    await page.getByRole("searchbox", { name: "Search emoji" }).fill("anchor");
    await press(page, "anchor");
    await expect(
        pill(owner, "Boats run today", "⚓, 1 reaction"),
    ).toBeVisible();

    await openInfo(page);
    await expect(
        page.getByRole("button", {
            name: /^(Admins|Subscribers|Admin log|Edit channel|Delete channel)/,
        }),
    ).toHaveCount(0);

    await openInfo(owner);
    await press(owner, "Edit channel");
    await field(owner, "Name").fill("Harbour Boats");
    await press(owner, "Save");
    await expect(
        page.getByRole("heading", { name: "Harbour Boats" }),
    ).toBeVisible();
    await pressRow(owner, "Reactions");
    await owner.getByRole("radio", { name: "No reactions" }).click();
    await press(owner, "Save");
    await back(page);
    await expect(pill(page, "Boats run today", "reaction")).toHaveCount(0);
});

test("a public channel is found, previewed, shared, left, reported and taken down", async ({
    addPeer,
    server,
    signUp,
}) => {
    const [{ page }, ann] = await Promise.all([signUp("Bob"), addPeer("ann")]);
    const id = await found(ann, "Night market", {
        description: "夜市の屋台と営業時間",
        handle: "nightmarket",
    });
    await found(ann, "Rain alerts", { handle: "rain" });
    await publish(
        ann,
        id,
        "**Open late.** See [the map](https://market.example/map)",
    );

    await openTab(page, "Discover");
    await press(page, "Join Rain alerts");
    await expect(page.getByRole("img", { name: "Joined" })).toBeVisible();
    await expectAccessible(page);
    await page.context().setOffline(true);
    await seek(page, "rain");
    await expect(shown(page, "That didn't load")).toBeVisible();
    await page.context().setOffline(false);
    await seek(page, "屋台");
    await expect(
        page.getByRole("button", { name: "Rain alerts" }),
    ).toBeHidden();
    await pressRow(page, "Night market");
    await expect(
        page.getByRole("link", { name: "the map (market.example)" }),
    ).toHaveAttribute("href", "https://market.example/map");
    await expectAccessible(page);
    await press(page, "Join channel");

    await openInfo(page, "Share channel");
    const link = await page.getByText(/^ems:\/\/join\//).innerText();
    await press(page, "Close");
    await press(page, "Leave channel");
    await agree(page, "Leave channel");
    await seek(page, link.slice(0, 30));
    await expect(shown(page, "Incomplete link")).toBeVisible();
    expect(server.logs()).not.toContain("ems%3A");
    await ann.messenger.chats.sendText(
        await reach(ann, "bob"),
        `Come back: ${link}.`,
    );
    await openTab(page, "Chats");
    await chatRow(page, "Ann").click();
    await page.getByRole("link", { exact: true, name: link }).click();
    await press(page, "Join channel");

    await openInfo(page, "Report channel");
    await page.getByRole("radio", { name: "Spam or scam" }).click();
    await expectAccessible(page);
    await press(page, "Send report");
    await expect(shown(page, "Report sent")).toBeVisible();
    const ems = (...args: string[]) =>
        promisify(execFile)(process.execPath, [CLI_PATH, ...args], {
            env: { EMS_DATA_DIR: server.dataDir },
        });
    expect((await ems("reports")).stdout).toContain("@nightmarket");
    await ems("takedown", "@nightmarket");
    await page.reload();
    await chatRow(page, "Night market").click();
    await expect(shown(page, "operator took this channel down")).toBeVisible();
});

test("a long feed opens at the first unread post, jumps, searches and mutes", async ({
    addPeer,
    signUp,
}) => {
    const [{ page }, ann] = await Promise.all([signUp("Bob"), addPeer("ann")]);
    const id = await found(ann, "Tides", { handle: "tides" });
    await openTab(page, "Discover");
    await press(page, "Join Tides");
    await expect(page.getByRole("img", { name: "Joined" })).toBeVisible();
    await openTab(page, "Chats");
    const first = await publish(ann, id, "Winter **timetable**");
    for (let number = 2; number < 130; number += 1)
        await ann.messenger.channels.posts.sendText(id, `Tide ${number}`);
    await publish(ann, id, "The **last** tide");
    await ann.messenger.channels.posts.pin(id, first, true);

    await expect(chatRow(page, "Tides")).toHaveAccessibleName(
        /The last tide, .*130 unread/,
    );
    await chatRow(page, "Tides").click();
    await expect(shown(page, "130 new posts")).toBeInViewport();
    await press(page, "Jump to latest");
    await expect(message(page, "The last tide")).toBeInViewport();
    await press(page, /^Pinned post/);
    await expect(message(page, "Winter timetable")).toBeInViewport();

    await press(page, "Search this channel");
    await page.getByRole("searchbox").fill("tide 77");
    await expect(page.getByRole("button", { name: /^Tide 77/ })).toBeVisible();
    await expectAccessible(page);
    await pressRow(page, "Tide 77");
    await expect(message(page, "Tide 77")).toBeInViewport();
    await choose(page, "Tide 77", "React with 👍");
    await expect(pill(page, "Tide 77", "👍, 1 reaction")).toBeVisible();

    await press(page, "Mute");
    await press(page, "For 1 hour");
    await expect(page.getByRole("button", { name: "Unmute" })).toBeVisible();
    await back(page);
    await expect(chatRow(page, "Tides")).toHaveAccessibleName(/Muted$/);
});
