import { defineConfig } from "vitest/config";

export default defineConfig({
    test: {
        expect: { poll: { interval: 10, timeout: 20_000 } },
        hookTimeout: 60_000,
        include: ["{packages/*,apps/bot,apps/server}/test/**/*.test.ts"],
        testTimeout: 120_000,
    },
});
