import { expectAccessible } from "../support/axe.ts";
import {
    agree,
    back,
    makeLink,
    openInfo,
    pill,
    post,
    pressRow,
    seek,
    shown,
} from "../support/channels.ts";
import { chatRow, choose, message } from "../support/chats.ts";
import { expect, test } from "../support/fixtures.ts";
import { attach, shoot } from "../support/media.ts";
import { field, openTab, press } from "../support/onboarding.ts";

const NOTICE = "Pier 3 is closed until noon.";
const ROTA = "The winter rota is up";

test("an owner, an admin and two subscribers run a private channel", async ({
    server,
    signUp,
}) => {
    test.slow();
    const [{ page: owner }, { page: admin }, { page: yui }, { page: minh }] =
        await Promise.all([
            signUp("Sophea"),
            signUp("Dara"),
            signUp("Yui"),
            signUp("Minh"),
        ]);
    const links = { approval: "", open: "", single: "" };

    await test.step("the owner creates it, and has to choose its history", async () => {
        await openTab(owner, "Discover");
        await press(owner, "New channel");
        await field(owner, "Name").fill("Crew notices");
        await field(owner, "Description").fill(
            "Rotas and closures for the ferry crew.",
        );
        await press(owner, "Create channel");
        await expect(owner.getByRole("alert")).toHaveText(
            "Choose which posts new subscribers see.",
        );
        await expectAccessible(owner);
        await owner.getByRole("radio", { name: "The last 30 days" }).click();
        await press(owner, "Create channel");
        await press(owner, "Save recovery code");
        await expect(
            owner.getByRole("heading", { name: "Recovery code" }).first(),
        ).toBeVisible();
        await back(owner);
    });

    await test.step("the owner makes invite links", async () => {
        await press(owner, "Invite subscribers");
        links.single = await makeLink(owner, "For Dara", { limit: "１" });
        links.open = await makeLink(owner, "Noticeboard");
        links.approval = await makeLink(owner, "Temps", { approval: true });
        await expectAccessible(owner);
        await back(owner);
        await post(owner, "**Pier 3** is closed until _noon_.", NOTICE);
        await expect(
            message(owner, NOTICE).getByRole("img", { name: "1 view" }),
        ).toBeVisible();
    });

    await test.step("two join while the owner is offline, and one has to ask", async () => {
        await owner.context().setOffline(true);
        for (const [page, link] of [
            [admin, links.single],
            [yui, links.open],
        ] as const) {
            await seek(page, `Join us: ${link}`);
            await expect(
                shown(page, "Private · end-to-end encrypted"),
            ).toBeVisible();
            await press(page, "Join channel");
            await expect(message(page, NOTICE)).toBeVisible();
        }
        await owner.context().setOffline(false);

        await seek(minh, "Crew");
        await expect(shown(minh, "No channels found")).toBeVisible();
        await seek(minh, links.single);
        await expect(
            minh.getByRole("heading", { name: "Invite used up" }),
        ).toBeVisible();
        await back(minh);
        await seek(minh, links.approval);
        await press(minh, "Ask to join");
        await expect(
            minh.getByRole("heading", { name: "Waiting for approval" }),
        ).toBeVisible();

        await openInfo(owner);
        await expect(
            owner.getByRole("button", { name: "Invite links 2 active" }),
        ).toBeVisible();
        await expectAccessible(owner);
        await pressRow(owner, "Join requests");
        await expect(shown(owner, "@minh")).toBeVisible();
        await expectAccessible(owner);
        await press(owner, "Approve Minh");
        await expect(message(minh, NOTICE)).toBeVisible();
        await expect(shown(owner, "No requests")).toBeVisible();
        await back(owner);
    });

    await test.step("an editor is appointed, and gets a composer at once", async () => {
        await expect(field(admin, "Post")).toBeHidden();
        await owner.getByRole("switch", { name: "Show who posted" }).click();
        await pressRow(owner, "Admins");
        await press(owner, "Add an admin");
        await pressRow(owner, "Dara");
        await owner.getByRole("radio", { name: "Editor" }).click();
        await expectAccessible(owner);
        await press(owner, "Make admin");
        await expect(
            owner.getByRole("button", { name: /^Dara, .*Editor$/ }),
        ).toBeVisible();
        await expectAccessible(owner);
        await back(owner);

        await press(admin, "Post silently");
        await post(admin, ROTA);
        await expect(message(yui, ROTA)).toContainText("Dara");
        await expect(
            message(yui, ROTA).getByRole("img", { name: "Silent post" }),
        ).toBeVisible();
    });

    await test.step("the editor edits, pins and deletes", async () => {
        await post(admin, "Wrong channel");
        await choose(admin, "Wrong channel", "Edit");
        await field(admin, "Edit post").fill("Sorry, **wrong** channel");
        await field(admin, "Edit post").press("Enter");
        await expect(message(yui, "Sorry, wrong channel")).toContainText(
            "edited",
        );
        await choose(admin, "Sorry, wrong channel", "Delete for everyone");
        await agree(admin, "Delete");
        await expect(message(yui, "Sorry, wrong channel")).toBeHidden();

        await choose(admin, NOTICE, "Pin");
        await choose(admin, ROTA, "Pin");
        await press(yui, `Pinned post 1 of 2 ${ROTA}`);
        await expect(
            yui.getByRole("button", { name: `Pinned post 2 of 2 ${NOTICE}` }),
        ).toBeVisible();
        await expectAccessible(yui);
    });

    await test.step("a photo goes out with its caption", async () => {
        const { photo } = await shoot(admin);
        await attach(admin, "Photo or video", {
            buffer: photo,
            mimeType: "image/jpeg",
            name: "dusk.jpg",
        });
        await field(admin, "Caption").fill("The **evening** crossing is back");
        await press(admin, "Send");
        await expect(
            message(minh, "The evening crossing is back")
                .locator("img[src^='blob:']")
                .last(),
        ).toHaveJSProperty("naturalWidth", 1200);
    });

    await test.step("subscribers react, and totals agree", async () => {
        await choose(yui, NOTICE, "React with 👍");
        await pill(minh, NOTICE, "👍, 1 reaction").click();
        await expect(pill(admin, NOTICE, "👍, 2 reactions")).toBeVisible();
        await expect(
            message(admin, NOTICE).getByRole("img", { name: "4 views" }),
        ).toBeVisible();

        await yui.context().setOffline(true);
        await choose(yui, NOTICE, "React with 🙏");
        await expect(pill(yui, NOTICE, "🙏, 1 reaction")).toHaveAttribute(
            "aria-pressed",
            "true",
        );
        await yui.context().setOffline(false);
        await expect(pill(minh, NOTICE, "🙏, 1 reaction")).toBeVisible();
        await pill(minh, NOTICE, "👍, 1 reaction").click();
        await expect(pill(admin, NOTICE, "👍")).toBeHidden();

        await pressRow(owner, "Reactions");
        await owner.getByRole("radio", { name: "A chosen set" }).click();
        for (const emoji of ["🎉", "🙏"]) await press(owner, emoji);
        await expectAccessible(owner);
        await press(owner, "Save");
        await pill(minh, ROTA, "Add a reaction").click();
        await expect(
            minh.getByRole("button", { name: /^React with|More emoji/ }),
        ).toHaveText(["🎉", "🙏"]);
        await expectAccessible(minh);
        await press(minh, "React with 🎉");
        await expect(pill(yui, ROTA, "🎉, 1 reaction")).toBeVisible();
    });

    await test.step("a dismissed admin's queued post fails, and keeps its text", async () => {
        await admin.context().setOffline(true);
        await post(admin, "Written on the water");
        await pressRow(owner, "Admins");
        await pressRow(owner, "Dara");
        await press(owner, "Dismiss admin");
        await agree(owner, "Dismiss admin");
        await expect(
            owner.getByRole("button", { name: "Add an admin" }),
        ).toBeVisible();
        await back(owner);
        await admin.context().setOffline(false);
        await expect(message(admin, "Written on the water")).toContainText(
            "you no longer have the right to post",
        );
        await expect(admin.getByRole("textbox")).toBeHidden();
    });

    await test.step("a ban shuts a subscriber out, and closes the open link", async () => {
        await pressRow(owner, "Subscribers");
        await owner
            .getByRole("searchbox", { name: "Name or @handle" })
            .fill("MIN");
        await expect(owner.getByRole("button", { name: /^Yui/ })).toBeHidden();
        await expectAccessible(owner);
        await pressRow(owner, "Minh");
        await pressRow(owner, "Ban");
        await expect(
            owner.getByRole("switch", {
                name: "Make open links need approval",
            }),
        ).toBeChecked();
        await expectAccessible(owner);
        await press(owner, "Ban");
        await expect(shown(minh, "An admin banned you")).toBeVisible();
        await back(owner, 2);
        await post(owner, "The gate code is `4821`", "The gate code is 4821");
        await expect(message(yui, "The gate code is 4821")).toBeVisible();
        await expect(minh.getByText("4821")).toHaveCount(0);
        expect((await server.storedBytes()).includes("gate code")).toBe(false);

        await press(minh, "Remove from Chats");
        await agree(minh, "Remove from Chats");
        await seek(minh, links.open);
        await expect(
            minh.getByRole("heading", { name: "You can't join" }),
        ).toBeVisible();
        await back(minh);
        await openInfo(owner, "Subscribers");
        await owner.getByRole("radio", { name: "Banned" }).click();
        await press(owner, "Unban Minh");
        await expect(shown(owner, "Nobody is banned")).toBeVisible();
        await back(owner);
        await seek(minh, links.open);
        await expect(
            minh.getByRole("button", { name: "Ask to join" }),
        ).toBeVisible();
    });

    await test.step("a link revoked while it is open says so", async () => {
        await pressRow(owner, "Invite links");
        await pressRow(owner, "Noticeboard");
        await expectAccessible(owner);
        await press(owner, "Revoke link");
        await agree(owner, "Revoke");
        await expect(shown(owner, /^Revoked$/)).toBeVisible();
        await back(owner);
        await press(minh, "Ask to join");
        await expect(
            minh.getByRole("heading", { name: "Invite revoked" }),
        ).toBeVisible();
    });

    await test.step("the log shows who did what", async () => {
        await pressRow(owner, "Admin log");
        for (const line of [
            "Sophea banned Minh",
            "Dara deleted a post",
            "Sophea dismissed Dara as an admin",
            "Reactions: 🎉 🙏",
            "Show who posted: On",
        ])
            await expect(shown(owner, line)).toBeVisible();
        await expectAccessible(owner);
        await back(owner);
    });

    await test.step("the owner hands over and leaves, and the new owner deletes it", async () => {
        await expect(
            owner.getByRole("button", { name: "Leave channel" }),
        ).toBeHidden();
        await pressRow(owner, "Admins");
        await pressRow(owner, "Transfer ownership");
        await pressRow(owner, "Yui");
        await agree(owner, "Offer ownership");
        await expect(
            shown(yui, "The owner wants to hand Crew notices over to you"),
        ).toBeVisible();
        await press(yui, "Accept ownership");
        await expect(
            owner.getByRole("button", { name: /^Yui, .*Owner$/ }),
        ).toBeVisible();
        await back(owner);
        await press(owner, "Leave channel");
        await agree(owner, "Leave channel");
        await openTab(owner, "Chats");
        await expect(chatRow(owner, "Crew notices")).toBeHidden();

        await post(yui, "Under new keys");
        await expect(message(admin, "Under new keys")).toBeVisible();
        await openInfo(yui, "Delete channel");
        await agree(yui, "Delete");
        await expect(
            shown(admin, "The owner deleted this channel."),
        ).toBeVisible();
    });
});
