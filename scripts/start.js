import { spawn } from "node:child_process";
import { randomBytes } from "node:crypto";
import { createInterface } from "node:readline";
import { fileURLToPath } from "node:url";

/* Runs a demo server and, once it listens, the bot service. Stopping this stops both. */

const { EMS_BOT_DATA_DIR, EMS_BOT_TOKEN, EMS_DATA_DIR } = process.env;
const env = {
    ...process.env,
    // Beside the server's folder, so that two demos never share bots.
    EMS_BOT_DATA_DIR:
        EMS_BOT_DATA_DIR ||
        (EMS_DATA_DIR && `${EMS_DATA_DIR.replace(/[\\/]+$/, "")}-bots`),
    EMS_BOT_TOKEN: EMS_BOT_TOKEN || randomBytes(32).toString("base64url"),
};

function run(app, args, options) {
    const cli = fileURLToPath(
        new URL(`../apps/${app}/src/cli.ts`, import.meta.url),
    );
    return spawn(process.execPath, [cli, ...args], options);
}

const server = run("server", ["serve", "--demo"], {
    env,
    stdio: ["ignore", "pipe", "inherit"],
});
let bots;

createInterface(server.stdout).on("line", (line) => {
    process.stdout.write(`${line}\n`);
    const url = / is at (\S+)$/.exec(line)?.[1];
    if (url)
        bots ??= run("bot", [], {
            env: { ...env, EMS_SERVER_URL: url },
            stdio: "inherit",
        });
});
server.once("close", (code) => {
    process.exitCode = code ?? 0;
    bots?.kill();
});
for (const signal of ["SIGINT", "SIGTERM"])
    process.on(signal, () => server.kill());
