#!/usr/bin/env node
import { spawn } from "node:child_process";
import { randomBytes } from "node:crypto";
import { existsSync } from "node:fs";
import { createRequire } from "node:module";
import path from "node:path";
import { createInterface } from "node:readline";
import { fileURLToPath } from "node:url";

/*
 * The `ems` command. It starts the server or the bot service, and for a demo both. This file alone
 * has to run on Node 20: the others run on the Node that is installed with the package.
 */

const NEEDED_NODE = 24;

const BOTS = new URL("../apps/bot/src/cli.ts", import.meta.url);
const SERVER = new URL("../apps/server/src/cli.ts", import.meta.url);
const TETHER = new URL("tether.js", import.meta.url);

const args = process.argv.slice(2);
const [command = "help"] = args;
const node = findNode();

// A reader that has gone, such as `head`, is no reason to crash.
process.stdout.on("error", () => undefined);

if (command === "bots") follow(start(BOTS, []));
else if (command === "serve" && args.includes("--demo")) startDemo();
else if (["--help", "-h", "help"].includes(command)) printHelp();
else follow(start(SERVER, args));

function findNode() {
    if (Number.parseInt(process.versions.node) >= NEEDED_NODE)
        return process.execPath;
    const require = createRequire(import.meta.url);
    const manifest = require.resolve("node/package.json");
    const program = path.join(manifest, "..", require(manifest).bin.node);
    if (existsSync(program)) return program;
    process.stderr.write(
        `This is Node ${process.versions.node}, and ems needs ${NEEDED_NODE}. Upgrade Node, or install ems again and let npm run the install script of the package "node".\n`,
    );
    process.exit(1);
}

/** A signal to this process stops the child, and the child's end is this one's. */
function follow(child) {
    for (const signal of ["SIGINT", "SIGTERM"])
        process.on(signal, () => child.kill(signal));
    return child.once("close", (code) => (process.exitCode = code ?? 1));
}

function printHelp() {
    follow(start(SERVER, args)).once("close", () => {
        process.stdout.write(
            "  ems bots\n      Run the support bots of the server at EMS_SERVER_URL.\n",
        );
    });
}

function start(program, programArgs, { env, stdout = "inherit" } = {}) {
    return spawn(
        node,
        [fileURLToPath(TETHER), fileURLToPath(program), ...programArgs],
        { env, stdio: ["ignore", stdout, "inherit", "ipc"] },
    );
}

function startDemo() {
    const { EMS_BOT_DATA_DIR, EMS_BOT_TOKEN, EMS_DATA_DIR } = process.env;
    const env = {
        ...process.env,
        // Beside the server's folder, so that two demos never share bots.
        EMS_BOT_DATA_DIR:
            EMS_BOT_DATA_DIR ||
            (EMS_DATA_DIR && `${EMS_DATA_DIR.replace(/[\\/]+$/, "")}-bots`),
        EMS_BOT_TOKEN: EMS_BOT_TOKEN || randomBytes(32).toString("base64url"),
    };
    const server = follow(start(SERVER, args, { env, stdout: "pipe" }));
    let bots;

    createInterface(server.stdout).on("line", (line) => {
        process.stdout.write(`${line}\n`);
        const url = / is at (\S+)$/.exec(line)?.[1];
        if (url)
            bots ??= start(BOTS, [], { env: { ...env, EMS_SERVER_URL: url } });
    });
    server.once("close", () => bots?.kill());
}
