import { defineConfig } from "@playwright/test";

import { shellLaunchOptions } from "./support/chromium.ts";

export default defineConfig({
    expect: { timeout: 20_000 },
    forbidOnly: true,
    fullyParallel: true,
    globalSetup: "../scripts/test-folder.js",
    outputDir: "results",
    reporter: "list",
    retries: 0,
    testDir: ".",
    testMatch: "**/*.test.ts",
    timeout: 120_000,
    use: {
        actionTimeout: 30_000,
        contextOptions: { reducedMotion: "reduce" },
        launchOptions: shellLaunchOptions,
        locale: "en-US",
        screenshot: "only-on-failure",
        timezoneId: "UTC",
        viewport: { height: 800, width: 390 },
    },
    workers: 2,
});
