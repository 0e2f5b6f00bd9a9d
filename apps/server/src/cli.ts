#!/usr/bin/env node
import type { Command } from "./commands/command.ts";

import { backup } from "./commands/backup.ts";
import { miniApps } from "./commands/mini-apps.ts";
import { reports } from "./commands/reports.ts";
import { restore } from "./commands/restore.ts";
import { serve } from "./commands/serve.ts";
import { takedown } from "./commands/takedown.ts";

const COMMANDS: Command[] = [
    serve,
    backup,
    restore,
    reports,
    takedown,
    miniApps,
];

const [name = "help", ...args] = process.argv.slice(2);
const command = COMMANDS.find((candidate) => candidate.name === name);
const usage = COMMANDS.map(
    ({ name, summary, usage }) => `  ems ${name} ${usage}\n      ${summary}\n`,
).join("");

try {
    if (command) await command.run(args);
    else if (["--help", "-h", "help"].includes(name))
        process.stdout.write(`Usage:\n${usage}`);
    else
        throw new Error(
            `There is no command "${name}". Usage:\n${usage.trimEnd()}`,
        );
} catch (error) {
    process.stderr.write(
        `${error instanceof Error ? error.message : String(error)}\n`,
    );
    process.exitCode = 1;
}
