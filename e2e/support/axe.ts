import type { Page } from "@playwright/test";

import { AxeBuilder } from "@axe-core/playwright";
import { expect } from "@playwright/test";

import { miniApp } from "./wallet.ts";

/** Fails on anything serious or critical that axe finds in what the page shows now. */
export async function expectAccessible(page: Page): Promise<void> {
    await expectNothingSerious(
        new AxeBuilder({ page })
            // Otherwise each run opens a second page and loads axe into it.
            .setLegacyMode()
            .options({ iframes: false, resultTypes: ["violations"] }),
    );
}

/** The same for a sample mini-app, which is two frames down. */
export async function expectSampleAccessible(page: Page): Promise<void> {
    await expect(miniApp(page).getByRole("heading")).toBeVisible();
    await expectNothingSerious(
        new AxeBuilder({ page })
            .include(["iframe", "iframe", "html"])
            // Preloading adds a style element, which the sample's policy forbids.
            .options({ preload: false, resultTypes: ["violations"] }),
    );
}

async function expectNothingSerious(axe: AxeBuilder): Promise<void> {
    const { violations } = await axe.analyze();
    expect(
        violations
            .filter(
                ({ impact }) => impact === "serious" || impact === "critical",
            )
            .flatMap(({ id, nodes }) =>
                nodes.map(({ html }) => `${id}: ${html}`),
            ),
    ).toEqual([]);
}
