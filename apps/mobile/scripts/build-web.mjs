// Exports the web app to dist/, unless it is there already for the same sources and arguments.
// Arguments go to `expo export`: `--no-minify` is quicker and gives readable stack traces.
import { createHash } from "node:crypto";
import { existsSync, globSync, readFileSync, writeFileSync } from "node:fs";
import path from "node:path";

import { APP_ROOT, runExpo } from "./expo.mjs";

const INPUTS = [
    "*.{js,json,ts}",
    "{assets,public,src}/**/*.*",
    "../../packages/{client,crypto,protocol}/{package.json,src/**/*.*}",
    "../../pnpm-lock.yaml",
];
const STAMP = path.join(APP_ROOT, "dist/.inputs");

const args = process.argv.slice(2);
const fingerprint = fingerprintInputs();

if (!existsSync(STAMP) || readFileSync(STAMP, "utf8") !== fingerprint) {
    process.stdout.write("Building the web app…\n");
    runExpo(["export", "--platform", "web", ...args]);
    writeFileSync(STAMP, fingerprint);
}

function fingerprintInputs() {
    const settings = Object.entries(process.env).filter(([name]) =>
        name.startsWith("EXPO_PUBLIC_"),
    );
    const hash = createHash("sha256").update(
        JSON.stringify([args, settings.sort()]),
    );
    for (const file of globSync(INPUTS, { cwd: APP_ROOT }).sort()) {
        hash.update(file).update(readFileSync(path.join(APP_ROOT, file)));
    }
    return hash.digest("hex");
}
