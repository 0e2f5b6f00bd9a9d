import type { Locator, Page } from "@playwright/test";

import { readFile } from "node:fs/promises";

import { expectAccessible } from "./support/axe.ts";
import { chatRow, message, startChat, test } from "./support/chats.ts";
import { launchOptions } from "./support/chromium.ts";
import { expect } from "./support/fixtures.ts";
import { attach, BLINKING_GIF, PLACE, shoot } from "./support/media.ts";
import { field, press } from "./support/onboarding.ts";

test.use({
    launchOptions: {
        ...launchOptions,
        args: [...launchOptions.args, "--use-fake-device-for-media-stream"],
    },
});

const SVG = Buffer.from(
    '<svg xmlns="http://www.w3.org/2000/svg" onload="alert(1)"/>',
);

const inFeed = (page: Page, name: RegExp | string) =>
    page.getByRole("article").getByRole("button", { name });

const opened = (within: Locator) => within.locator('img[src^="blob:"]');

async function saved(page: Page, button: Locator) {
    const downloading = page.waitForEvent("download");
    await button.click();
    const download = await downloading;
    return {
        bytes: await readFile(await download.path()),
        name: download.suggestedFilename(),
        url: download.url(),
    };
}

test("a photo, a file, a GIF, a video, a voice note and a sticker reach the other person", async ({
    signUp,
}) => {
    const [{ page: ann }, { page: bob }] = await Promise.all([
        signUp("Ann", { permissions: ["microphone"] }),
        signUp("Bob", { reducedMotion: "no-preference" }),
    ]);
    await startChat(ann, "bob");
    const { photo, video } = await shoot(ann);
    const sunset = {
        buffer: photo,
        mimeType: "image/jpeg",
        name: "sunset.jpg",
    };

    await test.step("a photo with a caption, which waits through a reload", async () => {
        await attach(ann, "Photo or video", sunset);
        await ann.reload();
        await chatRow(ann, "Bob").click();
        await field(ann, "Caption").fill("From the ferry");
        await press(ann, "Send");
        await expect(chatRow(bob, "Ann")).toContainText(
            "Photo · From the ferry",
        );
        await chatRow(bob, "Ann").click();
        await expect(opened(message(bob, "From the ferry"))).toHaveJSProperty(
            "naturalWidth",
            1200,
        );
        await inFeed(bob, "Photo").click();
        const viewer = bob.getByRole("dialog", { name: "Photo" });
        await expect(opened(viewer)).toBeInViewport({ ratio: 0.99 });
        await expectAccessible(bob);
        const { bytes } = await saved(
            bob,
            viewer.getByRole("button", { name: "Save or share" }),
        );
        expect(bytes.includes(PLACE)).toBe(false);
        await press(bob, "Close");
    });

    await test.step("the same photo as a file loses only its place", async () => {
        await attach(ann, "File", sunset);
        await press(ann, "Send");
        const { bytes, name } = await saved(bob, inFeed(bob, /sunset\.jpg/));
        expect([name, bytes.length, bytes.includes(PLACE)]).toEqual([
            "sunset.jpg",
            photo.length,
            false,
        ]);
        expect(bytes.subarray(80).equals(photo.subarray(80))).toBe(true);
    });

    await test.step("an SVG is only ever bytes", async () => {
        await attach(ann, "File", {
            buffer: SVG,
            mimeType: "image/svg+xml",
            name: "map.svg",
        });
        await press(ann, "Send");
        const { url } = await saved(bob, inFeed(bob, /map\.svg/));
        const type = await bob.evaluate(
            async (uri) => (await (await fetch(uri)).blob()).type,
            url,
        );
        expect(type).toBe("application/octet-stream");
    });

    await test.step("a GIF keeps its frames", async () => {
        await attach(ann, "GIF", {
            buffer: BLINKING_GIF,
            mimeType: "image/gif",
            name: "blink.gif",
        });
        await press(ann, "Send");
        const frames = await opened(inFeed(bob, "GIF")).evaluate(
            async ({ src }) => {
                const data = await (await fetch(src)).arrayBuffer();
                const { tracks } = new ImageDecoder({
                    data,
                    type: "image/gif",
                });
                await tracks.ready;
                return tracks.selectedTrack.frameCount;
            },
        );
        expect(frames).toBe(2);
    });

    await test.step("a video plays", async () => {
        await attach(ann, "Photo or video", {
            buffer: video,
            mimeType: "video/webm",
            name: "sea.webm",
        });
        await press(ann, "Send");
        await expect(inFeed(bob, /^Video/)).toBeVisible();
        await expectAccessible(bob);
        await inFeed(bob, /^Video/).click();
        await expect
            .poll(() =>
                bob.locator("video").evaluate(({ played }) => played.length),
            )
            .toBe(1);
        await press(bob, "Close");
    });

    await test.step("a voice note plays to its end", async () => {
        await press(ann, "Record a voice note");
        await expect(ann.getByRole("timer")).not.toHaveText(/^0:0[01]$/);
        await press(ann, "Stop and review");
        await expect(ann.getByRole("button", { name: "Play" })).toBeVisible();
        await press(ann, "Send");
        await inFeed(bob, "Play").click();
        await expect(inFeed(bob, "Pause")).toBeVisible();
        await expect(
            bob.getByRole("progressbar", { name: /^Voice note, 0:/ }),
        ).toBeVisible();
        await expect(inFeed(bob, "Play")).toBeEnabled();
    });

    await test.step("a sticker moves, except under reduced motion, and leaves the typed text", async () => {
        await field(ann, "Message").fill("Still typing");
        await press(ann, "Attach");
        await press(ann, "Sticker");
        await expectAccessible(ann);
        await press(ann, "Hello");
        const motions = (page: Page) =>
            page
                .getByRole("img", { name: "Sticker: Hello" })
                .evaluate(
                    (sticker) =>
                        sticker.getAnimations({ subtree: true }).length,
                );
        await expect.poll(() => motions(bob)).toBe(2);
        expect(await motions(ann)).toBe(0);
        await expectAccessible(bob);
        await expect(field(ann, "Message")).toHaveValue("Still typing");
    });

    await test.step("a refused microphone says how to allow it", async () => {
        await press(bob, "Record a voice note");
        await expect(
            bob.getByRole("dialog", {
                name: "The microphone is off for this app",
            }),
        ).toContainText("site's settings");
    });
});

test("an upload that cannot finish stays sending, and can be cancelled", async ({
    addPeer,
    server,
    signUp,
}) => {
    await addPeer("bob");
    const { page } = await signUp("Ann");
    await startChat(page, "bob");
    await page.evaluate(() => {
        FileReader.prototype.readAsDataURL = () => {
            throw new Error("A file was read whole");
        };
    });
    await page.route("**/media/*/1", () => undefined);
    await attach(page, "File", {
        buffer: Buffer.alloc(1_000_000),
        mimeType: "application/zip",
        name: "plans.zip",
    });
    await press(page, "Send");

    await expect(
        page.getByRole("progressbar", { name: "Uploading" }),
    ).toHaveAttribute("aria-valuenow", "50");
    await expect(page.getByRole("img", { name: "Sending" })).toBeVisible();
    // Hovering shows the row's menu button, which must not take the click.
    await page.getByRole("article").hover();
    await press(page, "Cancel sending");
    await expect(page.getByRole("article")).toHaveCount(0);
    await expect.poll(() => server.query("SELECT id FROM blobs")).toEqual([]);
});
