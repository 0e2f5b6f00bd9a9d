#!/usr/bin/env node
import { readSettings, startBots } from "./index.ts";

try {
    const service = await startBots(readSettings(process.env));
    for (const signal of ["SIGINT", "SIGTERM"]) {
        process.on(
            signal,
            () => void service.close().then(() => process.exit()),
        );
    }
} catch (error) {
    process.stderr.write(
        `${error instanceof Error ? error.message : String(error)}\n`,
    );
    process.exitCode = 1;
}
