import type { Page } from "@playwright/test";

import { expect } from "@playwright/test";

import { press } from "./onboarding.ts";

export const PLACE = "35.6586N 139.7454E      ";

/** One pixel, red and then blue, for ever. */
export const BLINKING_GIF = Buffer.from(
    "47494638396101000100800000ff00000000ff21ff0b4e45545343415045322e300301000000" +
        "21f904000a0000002c000000000100010000020244010021f904000a0000002c00000000010001000002024c01003b",
    "hex",
);

/** Picks a file through the composer's attach sheet, and waits until it is sealed. */
export async function attach(
    page: Page,
    source: string,
    file: { buffer: Buffer; mimeType: string; name: string },
): Promise<void> {
    await press(page, "Attach");
    const choosing = page.waitForEvent("filechooser");
    await page
        .getByRole("dialog")
        .getByRole("button", { exact: true, name: source })
        .click();
    await (await choosing).setFiles(file);
    await expect(page.getByRole("textbox", { name: "Caption" })).toBeVisible();
    await expect(
        page.getByRole("progressbar", { name: "Encrypting" }),
    ).toBeHidden();
}

/** A JPEG of 1200 by 800 whose Exif holds `PLACE`, and a short video of the same scene. */
export async function shoot(
    page: Page,
): Promise<{ photo: Buffer; video: Buffer }> {
    const [jpeg, webm] = await page.evaluate(async () => {
        const canvas = Object.assign(document.createElement("canvas"), {
            height: 800,
            width: 1200,
        });
        const pen = canvas.getContext("2d");
        function paint(sunY) {
            const sky = pen.createLinearGradient(0, 0, 0, 560);
            sky.addColorStop(0, "#283c86");
            sky.addColorStop(1, "#ff9a56");
            pen.fillStyle = sky;
            pen.fillRect(0, 0, 1200, 800);
            pen.fillStyle = "#ffe9a8";
            pen.beginPath();
            pen.arc(800, sunY, 110, 0, 7);
            pen.fill();
            pen.fillStyle = "#12264a";
            pen.fillRect(0, 560, 1200, 240);
        }
        const recorder = new MediaRecorder(canvas.captureStream(), {
            mimeType: "video/webm;codecs=vp8",
        });
        const parts = [];
        recorder.ondataavailable = ({ data }) => parts.push(data);
        recorder.start(100);
        for (
            let frame = 0;
            parts.filter(({ size }) => size > 100).length < 4;
            frame += 1
        ) {
            paint(440 + (frame % 60));
            await new Promise(requestAnimationFrame);
        }
        await new Promise((resolve) => {
            recorder.onstop = resolve;
            recorder.stop();
        });
        const still = await new Promise((resolve) =>
            canvas.toBlob(resolve, "image/jpeg"),
        );
        return Promise.all(
            [still, new Blob(parts)].map(async (blob) => [
                ...new Uint8Array(await blob.arrayBuffer()),
            ]),
        );
    });
    const exif = Buffer.from(
        "ffe1004c4578696600004d4d002a00000008" +
            "000188250004000000010000001a00000000" +
            "000100020005000000030000002c00000000",
        "hex",
    );
    return {
        photo: Buffer.concat([
            Buffer.from(jpeg.slice(0, 2)),
            exif,
            Buffer.from(PLACE),
            Buffer.from(jpeg.slice(2)),
        ]),
        video: Buffer.from(webm),
    };
}
