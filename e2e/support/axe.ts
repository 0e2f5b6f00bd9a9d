import type { Page } from "@playwright/test";

import { AxeBuilder } from "@axe-core/playwright";
import { expect } from "@playwright/test";

/** Fails on anything serious or critical that axe finds in what the page shows now. */
export async function expectAccessible(page: Page): Promise<void> {
    const { violations } = await new AxeBuilder({ page })
        // Otherwise each run opens a second page and loads axe into it.
        .setLegacyMode()
        .options({ iframes: false, resultTypes: ["violations"] })
        .analyze();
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
