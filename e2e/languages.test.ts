import { readFileSync } from "node:fs";

import { expect, test } from "./support/fixtures.ts";
import { openTab, press } from "./support/onboarding.ts";

const stringsOf = (language: string) =>
    JSON.parse(
        readFileSync(
            new URL(
                `../apps/mobile/src/i18n/locales/${language}.json`,
                import.meta.url,
            ),
            "utf8",
        ),
    );

test("the app starts in the device's language", async ({ openDevice }) => {
    const page = await openDevice({ locale: "zh-TW" });
    await expect(page.getByRole("radio", { name: "繁體中文" })).toBeChecked();
    await expect(
        page.getByRole("button", {
            name: stringsOf("zh-Hant").common.continue,
        }),
    ).toBeVisible();
});

test("the language changes without a restart, brings its font, and is remembered", async ({
    signUp,
}) => {
    const { page } = await signUp("Ann");
    const khmer = stringsOf("km");
    await openTab(page, "Me");
    await press(page, /^Language/);
    await page.getByRole("radio", { name: "ខ្មែរ" }).click();
    await expect(
        page.getByRole("heading", { name: khmer.me.language }),
    ).toBeVisible();

    await page.reload();
    await expect(
        page.getByRole("tab", { name: khmer.tabs.contacts }),
    ).toBeVisible();
    await expect(page.locator("html")).toHaveAttribute("lang", "km");
    await expect
        .poll(() =>
            page.evaluate(() =>
                [...document.fonts].some(
                    (face) =>
                        face.unicodeRange.includes("1780") &&
                        face.status === "loaded",
                ),
            ),
        )
        .toBe(true);
});
