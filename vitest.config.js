import { configDefaults, defineConfig } from "vitest/config";

import { hasProgram } from "./apps/server/test/support/programs.ts";

const leftOut = hasProgram("weed", "the tests on an S3 store")
    ? []
    : ["apps/server/test/media/s3.test.ts"];

export default defineConfig({
    test: {
        exclude: [...configDefaults.exclude, ...leftOut],
        expect: { poll: { interval: 10, timeout: 20_000 } },
        hookTimeout: 60_000,
        include: ["{packages/*,apps/bot,apps/server}/test/**/*.test.ts"],
        // Loading the server and the client anew would take longer than most files' tests.
        isolate: false,
        maxWorkers: "100%",
        restoreMocks: true,
        testTimeout: 120_000,
        unstubEnvs: true,
    },
});
