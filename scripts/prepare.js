import { execSync } from "node:child_process";

import { unlinkClone } from "./unlink-clone.js";

/*
 * `prepare` is the one script that npm runs both for `npm pack` and for an install from git, so it
 * has to build the package. pnpm runs it after installing the workspace, which needs only the hooks.
 */

if (process.env.npm_config_user_agent?.startsWith("pnpm/")) {
    execSync("husky", { stdio: "inherit" });
} else {
    unlinkClone();
    // Whoever installs the package passes npm's flags down. These must not shape the workspace.
    const env = Object.entries(process.env).filter(
        ([name]) =>
            !/^(node_env|npm_config_(dry_run|global|json|location|omit|production))$/i.test(
                name,
            ),
    );
    execSync("npm run -s setup && npm run -s build:package", {
        env: Object.fromEntries(env),
        // Scripts read the tarball's name from stdout.
        stdio: ["ignore", process.stderr, process.stderr],
    });
}
