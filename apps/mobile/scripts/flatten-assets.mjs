import {
    globSync,
    readdirSync,
    readFileSync,
    renameSync,
    rmSync,
    writeFileSync,
} from "node:fs";
import path from "node:path";

const NESTED = "assets/__node_modules";

/**
 * Expo exports a library's fonts and pictures under the `node_modules` path that they came from,
 * which some versions of npm leave out of a tarball. Their names hold a hash, so one folder will do.
 */
export function flattenAssets(web) {
    const nested = path.join(web, NESTED);
    const entries = readdirSync(nested, {
        recursive: true,
        withFileTypes: true,
    });
    for (const { name, parentPath } of entries.filter((one) => one.isFile()))
        renameSync(path.join(parentPath, name), path.join(web, "assets", name));
    rmSync(nested, { recursive: true });

    const folder = new RegExp(`${NESTED}/[^"\`]*/`, "g");
    for (const name of globSync("**/*.js", { cwd: web })) {
        const script = path.join(web, name);
        writeFileSync(
            script,
            readFileSync(script, "utf8").replace(folder, "assets/"),
        );
    }
}
