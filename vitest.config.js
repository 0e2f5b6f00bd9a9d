import { configDefaults, defineConfig } from "vitest/config";

import { hasProgram } from "./apps/server/test/support/programs.ts";

const SERVER = "apps/server/test";

const shared = {
    expect: { poll: { interval: 10, timeout: 20_000 } },
    hookTimeout: 60_000,
    // Loading the server and the client anew would take longer than most files' tests.
    isolate: false,
    maxWorkers: "100%",
    restoreMocks: true,
    testTimeout: 120_000,
    unstubEnvs: true,
};

const embedded = {
    ...shared,
    exclude: [...configDefaults.exclude, "**/test/cluster/**"],
    include: ["{packages/*,apps/bot,apps/server,bench}/test/**/*.test.ts"],
    name: "embedded",
};

/** The server's tests once more, and those of several nodes. */
const postgres = {
    ...shared,
    exclude: [
        ...configDefaults.exclude,
        `${SERVER}/**/*sqlite.test.ts`,
        // These are not about the database.
        `${SERVER}/**/{broadcast,extraction,multicast,serve,turn,writer}.test.ts`,
        ...(hasProgram("nats-server", "the tests of several nodes")
            ? []
            : ["**/test/cluster/{groups,nodes,s3}.test.ts"]),
        ...(hasProgram("weed", "the tests on an S3 store")
            ? []
            : [`${SERVER}/cluster/s3.test.ts`]),
    ],
    globalSetup: `${SERVER}/cluster/setup.ts`,
    include: [
        `${SERVER}/**/*.test.ts`,
        "packages/client/test/cluster/*.test.ts",
    ],
    name: "postgres",
};

const projects = hasProgram(
    "postgres",
    "the tests on PostgreSQL, of several nodes and on an S3 store",
)
    ? [embedded, postgres]
    : [embedded];

export default defineConfig({
    test: {
        globalSetup: "scripts/test-folder.js",
        projects: projects.map((test) => ({ test })),
    },
});
