import { execFileSync } from "node:child_process";
import { createRequire } from "node:module";
import path from "node:path";

export const APP_ROOT = path.resolve(import.meta.dirname, "..");

const CLI = createRequire(import.meta.url).resolve("expo/bin/cli");

/** Runs Expo's command line without letting it call Expo's servers. Its output shows on failure. */
export function runExpo(args, cwd = APP_ROOT) {
    try {
        execFileSync(process.execPath, [CLI, ...args], {
            cwd,
            encoding: "utf8",
            env: {
                ...process.env,
                CI: "1",
                EXPO_NO_TELEMETRY: "1",
                EXPO_OFFLINE: "1",
            },
            stdio: "pipe",
        });
    } catch (error) {
        process.stderr.write(error.stdout);
        throw new Error(`expo ${args[0]} failed:\n${error.stderr}`);
    }
}
