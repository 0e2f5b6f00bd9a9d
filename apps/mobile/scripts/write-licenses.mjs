import { globSync, readFileSync, rmSync, writeFileSync } from "node:fs";
import path from "node:path";

import { describeLicenses } from "../../../scripts/licenses.js";
import { APP_ROOT } from "./expo.mjs";

/** Trades the source maps, which name every bundled file, for the licences of those files. */
export function writeLicenses(web) {
    const sources = globSync("**/*.js.map", { cwd: web }).flatMap((name) => {
        const map = path.join(web, name);
        const script = map.replace(/\.map$/, "");
        const { sections } = JSON.parse(readFileSync(map, "utf8"));
        rmSync(map);
        writeFileSync(
            script,
            readFileSync(script, "utf8").replace(
                /^\/\/# sourceMappingURL=.*\n/m,
                "",
            ),
        );
        return sections.flatMap((section) => section.map.sources);
    });
    writeFileSync(
        path.join(web, "licenses.txt"),
        describeLicenses(
            sources.map((source) => path.join(APP_ROOT, "../..", source)),
        ),
    );
}
