// Exports the web app to dist/, unless it is there already for the same sources and arguments.
// Arguments go to `expo export`: `--no-minify` is quicker and gives readable stack traces.
import { createHash } from "node:crypto";
import { existsSync, globSync, readFileSync, writeFileSync } from "node:fs";
import path from "node:path";

import { APP_ROOT, runExpo } from "./expo.mjs";
import { flattenAssets } from "./flatten-assets.mjs";
import { writeLicenses } from "./write-licenses.mjs";

const INPUTS = [
    "*.{js,json,ts}",
    "{assets,public,scripts,src}/**/*.*",
    "../../packages/{client,crypto,protocol}/{package.json,src/**/*.*}",
    "../../pnpm-lock.yaml",
    "../../scripts/licenses.js",
];
const DIST = path.join(APP_ROOT, "dist");
const STAMP = path.join(DIST, ".inputs");

const args = process.argv.slice(2);
const fingerprint = fingerprintInputs();

if (!existsSync(STAMP) || readFileSync(STAMP, "utf8") !== fingerprint) {
    process.stdout.write("Building the web app…\n");
    runExpo(["export", "--platform", "web", "--source-maps", ...args]);
    writeLicenses(DIST);
    flattenAssets(DIST);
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
