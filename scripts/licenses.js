import { globSync, readFileSync } from "node:fs";
import path from "node:path";

const PERMISSIVE = new Set([
    "0BSD",
    "Apache-2.0",
    "BlueOak-1.0.0",
    "BSD",
    "BSD-2-Clause",
    "BSD-3-Clause",
    "CC0-1.0",
    "ISC",
    "MIT",
    "MIT-0",
    "OFL-1.1",
    "Unicode-DFS-2016",
    "Unlicense",
    "Zlib",
]);

const LIBRARY_FOLDER = /^.*[\\/]node_modules[\\/](@[^\\/]+[\\/])?[^\\/]+/;
const NOTICE = /^(licen[cs]es?|copying|notices?|third.?party\w*)(\b|_)/i;
const RULE = "=".repeat(80);

/** The licence texts of the libraries that these files come from. Throws on one that may not ship. */
export function describeLicenses(files) {
    const libraries = Map.groupBy(
        files,
        (file) => LIBRARY_FOLDER.exec(file)?.[0],
    );
    libraries.delete(undefined);
    const entries = [...libraries].map(([folder, used]) =>
        describeLibrary(folder, used),
    );
    return [...new Set(entries)].sort().join("\n\n");
}

function describeLibrary(folder, files) {
    const { author, license, name, repository, version } = JSON.parse(
        readFileSync(path.join(folder, "package.json"), "utf8"),
    );
    if (!isPermissive(license))
        throw new Error(`${name} may not be shipped. Its licence: ${license}`);
    const credits = [author?.name ?? author, repository?.url ?? repository];
    return [
        [RULE, `${name} ${version} (${license})`, ...credits, RULE]
            .filter(Boolean)
            .join("\n"),
        ...readNotices(folder, files),
    ].join("\n\n");
}

/** Of a choice of licences, we take the permissive one. */
function isPermissive(expression = "") {
    const [all, any] = [/ AND /i, / OR /i];
    const terms = expression.replace(/[()]/g, "");
    return terms
        .split(all)
        .every((term) => term.split(any).some((id) => PERMISSIVE.has(id)));
}

/** A library keeps the notices of code that it has copied in beside that code. */
function readNotices(folder, files) {
    const folders = new Set([folder]);
    for (const file of files) {
        let parent = path.dirname(file);
        while (parent.length > folder.length) {
            folders.add(parent);
            parent = path.dirname(parent);
        }
    }
    const notices = [...folders]
        .flatMap((cwd) =>
            globSync(["*", "licenses/*"], { cwd, withFileTypes: true }),
        )
        .filter(
            (entry) =>
                entry.isFile() &&
                !/\.[cm]?[jt]s$/.test(entry.name) &&
                [entry.name, path.basename(entry.parentPath)].some((name) =>
                    NOTICE.test(name),
                ),
        )
        .map(({ name, parentPath }) => path.join(parentPath, name))
        .sort();
    return new Set(notices.map((file) => readFileSync(file, "utf8").trim()));
}
