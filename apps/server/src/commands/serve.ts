import { once } from "es-toolkit";
import { parseArgs } from "node:util";

import type { Settings } from "../settings.ts";
import type { Command } from "./command.ts";

import { readSettings, startServer } from "../index.ts";

/** A node that shared only some of these would keep messages, files or calls from the others. */
const SHARED_BY_NODES = [
    "EMS_DATABASE_URL",
    "EMS_NATS_URL",
    "EMS_S3_URL",
    "EMS_TURN_SECRET",
] as const;

export const serve: Command = {
    name: "serve",
    async run(args) {
        const { values } = parseArgs({
            args,
            options: { demo: { type: "boolean" } },
        });
        const settings = readSettings(process.env, values.demo);
        const gaps = settings.demo ? [] : gapsIn(settings);
        if (gaps.length > 0) throw new Error(gaps.join("\n"));
        const server = await startServer(settings);
        const close = once(server.close);
        for (const signal of ["SIGINT", "SIGTERM"]) {
            // A signal to the process group comes twice, as the ems command passes it on.
            process.on(signal, () => void close());
        }
        process.stdout.write(`Encrypted Messaging Super is at ${server.url}\n`);
        if (settings.demo) {
            process.stdout.write(
                "This is a demo: on this machine, sign in with any address and the code 000000.\n",
            );
        }
    },
    summary: "Run the server. With --demo, it needs no mail or SMS service.",
    usage: "[--demo]",
};

/** What a real server cannot do without. */
function gapsIn(settings: Settings): string[] {
    const gaps = [];
    if (!settings.EMS_SMTP_URL && !settings.EMS_SMS_URL) {
        gaps.push(
            "Nobody could sign in. Set EMS_SMTP_URL or EMS_SMS_URL, or pass --demo.",
        );
    }
    const isNode = settings.EMS_DATABASE_URL ?? settings.EMS_NATS_URL;
    const unset = SHARED_BY_NODES.filter((name) => !settings[name]);
    if (isNode && unset.length > 0) {
        gaps.push(
            `Nodes share a database, a bus, a file store and coturn. Set ${unset.join(", ")} too.`,
        );
    }
    return gaps;
}
