// Builds dist/, which is what `npm pack` ships. The web app must have been built.
import { cpSync, rmSync, writeFileSync } from "node:fs";
import path from "node:path";
import { build } from "rolldown";

import manifest from "../package.json" with { type: "json" };
import { describeLicenses } from "./licenses.js";

const ROOT = path.resolve(import.meta.dirname, "..");
const DIST = path.join(ROOT, "dist");

const NEIGHBOR = /new URL\(\s*"([^"]+)",\s*import\.meta\.url,?\s*\)/g;

/**
 * Our code names its threads, child processes and folders by `new URL("…", import.meta.url)`. A
 * script becomes a bundle of its own, and anything else is copied to the same path under dist/.
 */
const carryNeighbors = {
    name: "carry-neighbors",
    transform: {
        filter: { code: "import.meta.url", id: { exclude: /node_modules/ } },
        handler(code, id) {
            return code.replace(NEIGHBOR, (_, relative) => {
                const target = path.resolve(path.dirname(id), relative);
                const name = path
                    .relative(ROOT, target)
                    .split(path.sep)
                    .join("/");
                const isScript = /\.[jt]s$/.test(name);
                const fileName = isScript
                    ? name.replaceAll("/", "-").replace(/\.ts$/, ".js")
                    : name;
                if (isScript)
                    this.emitFile({ fileName, id: target, type: "chunk" });
                else cpSync(target, path.join(DIST, name), { recursive: true });
                return `new URL(${JSON.stringify(fileName)}, import.meta.url)`;
            });
        },
    },
};

rmSync(DIST, { force: true, recursive: true });
const { output } = await build({
    cwd: ROOT,
    external: Object.keys(manifest.dependencies),
    input: "scripts/ems.js",
    // Errors are told apart by name, and a person should be able to read what they run.
    output: { dir: DIST, keepNames: true, minify: false },
    platform: "node",
    plugins: [carryNeighbors],
});
writeFileSync(
    path.join(DIST, "licenses.txt"),
    describeLicenses(output.flatMap(({ moduleIds = [] }) => moduleIds)),
);
