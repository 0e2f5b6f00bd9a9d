import type { Page } from "@playwright/test";

import { expectAccessible } from "./support/axe.ts";
import { expect, test } from "./support/fixtures.ts";
import { field, openTab, press } from "./support/onboarding.ts";

const LOCATION = "GPS 11.5564N 104.9282E";

async function choosePicture(page: Page, buffer: Buffer): Promise<void> {
    const chooser = page.waitForEvent("filechooser");
    await press(page, "Add a picture");
    await (
        await chooser
    ).setFiles({ buffer, mimeType: "image/jpeg", name: "me.jpg" });
}

/** A JPEG with a metadata segment, as a camera writes one. */
async function photoWithLocation(page: Page): Promise<Buffer> {
    const photo = await page.screenshot({ type: "jpeg" });
    const header = Buffer.of(0xff, 0xe1, 0, LOCATION.length + 2);
    return Buffer.concat([
        photo.subarray(0, 2),
        header,
        Buffer.from(LOCATION),
        photo.subarray(2),
    ]);
}

test("a profile is edited, and its picture is uploaded square and without its location", async ({
    signUp,
}) => {
    const { page } = await signUp("Ann");
    await openTab(page, "Me");
    await press(page, /^Profile/);

    await choosePicture(page, Buffer.from("not a picture"));
    await expect(
        page.getByText("Choose a JPEG, PNG or WebP picture."),
    ).toBeVisible();
    await choosePicture(page, await photoWithLocation(page));
    await expect(
        page.getByRole("button", { name: "Change picture" }),
    ).toBeVisible();
    await field(page, "Name").fill("Ann Lee");
    await press(page, "Back");
    await expectAccessible(page);
    await press(page, "Cancel");

    const served = page.waitForResponse(/\/avatars\/./);
    await press(page, "Save");
    const picture = await (await served).body();
    expect(picture.includes("JFIF")).toBe(true);
    expect(picture.includes(LOCATION)).toBe(false);
    await expect(page.getByRole("button", { name: "Save" })).toBeDisabled();
    await press(page, "Back");
    await expect(page.getByRole("heading", { name: "Ann Lee" })).toBeVisible();
    await expect(page.locator("img[src*=avatars]")).toHaveJSProperty(
        "naturalHeight",
        512,
    );
});

test("settings and the list of devices are still there with the API out of reach", async ({
    signUp,
}) => {
    const { page } = await signUp("Ann");
    const receipts = page.getByRole("switch", { name: "Read receipts" });
    const storedCache = () =>
        page.evaluate(() => localStorage.getItem("cache.queries")?.length ?? 0);
    await openTab(page, "Me");
    await press(page, /^Privacy/);
    await receipts.click();
    await expect(receipts).not.toBeChecked();
    await expectAccessible(page);
    await press(page, "Back");
    await press(page, /^Devices/);
    // An empty cache is about 150 characters.
    await expect.poll(storedCache).toBeGreaterThan(400);

    await page.route(/\/(me|devices|approvals|blocks)$/, (route) =>
        route.abort(),
    );
    await page.routeWebSocket(/./, (socket) => socket.close());
    await page.reload();

    await openTab(page, "Me");
    await press(page, /^Devices/);
    await expect(
        page.getByText("Changes here need a connection."),
    ).toBeVisible();
    await expect(page.getByText("This one")).toBeVisible();
    await press(page, "Back");
    await press(page, /^Privacy/);
    await receipts.click();
    await expect(page.getByText("The server can't be reached")).toBeVisible();
    await expect(receipts).not.toBeChecked();
});
