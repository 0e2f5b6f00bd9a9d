import { spawn } from "node:child_process";
import { once } from "node:events";
import { existsSync } from "node:fs";
import { delimiter, join } from "node:path";

/** Whether tests that need this program can run. In CI, they must. */
export function hasProgram(name: string, tests: string): boolean {
    if (findProgram(name)) return true;
    const notice = `Skipped ${tests}: ${name} is not on the PATH. See .ci/run.`;
    if (process.env["CI"] === "true") throw new Error(notice);
    process.stderr.write(`${notice}\n`);
    return false;
}

/** Resolves to what stops the program, once it has written `readyText`. It inherits no settings. */
export function startProgram(
    name: string,
    args: string[],
    readyText: string,
    cwd: string,
): Promise<() => Promise<void>> {
    const child = spawn(findProgram(name) ?? name, args, { cwd, env: {} });
    const kill = (): boolean => child.kill("SIGKILL");
    process.once("exit", kill);
    async function stop(): Promise<void> {
        process.off("exit", kill);
        if (kill()) await once(child, "exit");
    }
    return new Promise((resolve, reject) => {
        let output = "";
        function hear(text: Buffer): void {
            output += String(text);
            if (output.includes(readyText)) resolve(stop);
        }
        child.stdout.on("data", hear);
        child.stderr.on("data", hear);
        child.once("error", reject).once("close", () => {
            reject(new Error(`${name} did not start:\n${output}`));
        });
    });
}

function findProgram(name: string): string | undefined {
    return (process.env["PATH"] ?? "")
        .split(delimiter)
        .map((folder) => join(folder, name))
        .find(existsSync);
}
