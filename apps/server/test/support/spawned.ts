import type { ChildProcess } from "node:child_process";

import { spawn } from "node:child_process";
import { once } from "node:events";
import { fileURLToPath } from "node:url";

import type { Environment } from "../../src/index.ts";

import {
    makeDataFolder,
    readDataFolder,
    removeDataFolder,
} from "./data-folder.ts";

export const CLI_PATH = fileURLToPath(
    new URL("../../src/cli.ts", import.meta.url),
);

export interface SpawnedServer {
    /** Stops the server and deletes its folder. */
    close: () => Promise<void>;
    dataDir: string;
    /** Ends the process, by default with SIGKILL, and keeps its folder. */
    kill: (signal?: NodeJS.Signals) => Promise<void>;
    /** Everything that it wrote to either stream, across restarts. */
    logs: () => string;
    /** Changes with each restart. */
    pid: () => number;
    /** Starts again on the same port and folder, with a SIGKILL first if need be. */
    restart: () => Promise<void>;
    /** Every file of the server, end to end. */
    storedBytes: () => Promise<Buffer>;
    url: string;
}

export interface SpawnOptions {
    /** Flags for Node itself, such as `--cpu-prof`. */
    nodeArgs?: string[];
    settings?: Environment;
}

/** `ems serve --demo` as a child process, on a temporary folder and a free loopback port. */
export async function spawnTestServer({
    nodeArgs = [],
    settings,
}: SpawnOptions = {}): Promise<SpawnedServer> {
    const dataDir = await makeDataFolder();
    let output = "";
    let child: ChildProcess | undefined;

    function start(port: string): Promise<string> {
        const started = spawn(
            process.execPath,
            [...nodeArgs, CLI_PATH, "serve", "--demo"],
            {
                env: { EMS_DATA_DIR: dataDir, PORT: port, ...settings },
            },
        );
        child = started;
        const from = output.length;
        return new Promise((resolve, reject) => {
            started.stderr.on("data", (text) => (output += String(text)));
            started.stdout.on("data", (text) => {
                output += String(text);
                const address = / is at (\S+)\n/.exec(output.slice(from))?.[1];
                if (address) resolve(address);
            });
            started.once("close", () => {
                reject(
                    new Error(
                        `The server did not start:\n${output.slice(from)}`,
                    ),
                );
            });
        });
    }

    async function kill(signal: NodeJS.Signals = "SIGKILL"): Promise<void> {
        if (child?.kill(signal)) await once(child, "close");
    }

    const killAtExit = (): void => void child?.kill("SIGKILL");
    process.once("exit", killAtExit);
    const url = await start("0");
    return {
        async close() {
            await kill("SIGTERM");
            process.off("exit", killAtExit);
            await removeDataFolder(dataDir);
        },
        dataDir,
        kill,
        logs: () => output,
        pid: () => child?.pid ?? 0,
        async restart() {
            await kill();
            await start(new URL(url).port);
        },
        storedBytes: () => readDataFolder(dataDir),
        url,
    };
}
