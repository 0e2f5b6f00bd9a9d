import type { SpawnOptions } from "node:child_process";

import { spawn } from "node:child_process";
import { randomInt } from "node:crypto";
import { once } from "node:events";
import { existsSync, globSync } from "node:fs";
import { createServer } from "node:net";
import { delimiter, join } from "node:path";

/** Debian keeps servers off an ordinary user's PATH. */
const FOLDERS = [
    ...(process.env["PATH"] ?? "").split(delimiter),
    ...globSync("/usr/lib/postgresql/*/bin"),
    "/usr/sbin",
];

const givenPorts = new Set<number>();

export function findProgram(name: string): string | undefined {
    return FOLDERS.map((folder) => join(folder, name)).find(existsSync);
}

/** Whether tests that need this program can run. In CI, they must. */
export function hasProgram(name: string, tests: string): boolean {
    if (findProgram(name)) return true;
    const notice = `Skipped ${tests}: ${name} is not on the PATH. See .ci/run.`;
    if (process.env["CI"] === "true") throw new Error(notice);
    process.stderr.write(`${notice}\n`);
    return false;
}

/** Below the range that the system hands out, so that nothing else is given it while a program restarts. */
export async function sparePort(): Promise<number> {
    const port = randomInt(20_000, 30_000);
    if (givenPorts.has(port)) return sparePort();
    givenPorts.add(port);
    const probe = createServer().listen(port, "127.0.0.1");
    try {
        await once(probe, "listening");
    } catch {
        return sparePort();
    }
    await once(probe.close(), "close");
    return port;
}

/** Resolves to what stops the program, once it has written `readyText`. It inherits no settings. */
export function startProgram(
    name: string,
    args: string[],
    readyText: string,
    { killSignal = "SIGKILL", ...options }: SpawnOptions = {},
): Promise<() => Promise<void>> {
    const child = spawn(findProgram(name) ?? name, args, {
        env: {},
        ...options,
        stdio: "pipe",
    });
    const kill = (): boolean => child.kill(killSignal);
    process.once("exit", kill);
    async function stop(): Promise<void> {
        process.off("exit", kill);
        if (kill()) await once(child, "exit");
    }
    return new Promise((resolve, reject) => {
        let output = "";
        let isReady = false;
        function hear(text: Buffer): void {
            if (isReady) return;
            output += String(text);
            isReady = output.includes(readyText);
            if (isReady) resolve(stop);
        }
        child.stdout.on("data", hear);
        child.stderr.on("data", hear);
        child.once("error", reject).once("close", () => {
            reject(new Error(`${name} did not start:\n${output}`));
        });
    });
}
