import { execSync } from "node:child_process";
import {
    existsSync,
    readdirSync,
    realpathSync,
    renameSync,
    rmSync,
} from "node:fs";
import path from "node:path";

/**
 * To prepare a git dependency, npm runs `npm install` in a temporary clone. Under `--global` that
 * run inherits the flag, so it moves the half-installed package aside and links the clone in its
 * place, and the install then breaks when the clone is deleted. This puts the package back.
 */
export function unlinkClone() {
    const { _PACOTE_NO_PREPARE_: gitSource, npm_package_name: name } =
        process.env;
    if (!gitSource) return;
    const root = execSync("npm root", { encoding: "utf8" }).trim();
    const link = path.join(root, name);
    if (!existsSync(link) || realpathSync(link) !== process.cwd()) return;
    const aside = readdirSync(root).find((one) => one.startsWith(`.${name}-`));
    if (!aside) return;
    rmSync(link);
    renameSync(path.join(root, aside), link);
}
