import { once } from "es-toolkit";
import { parseArgs } from "node:util";

import type { Command } from "./command.ts";

import { readSettings, startServer } from "../index.ts";

export const serve: Command = {
    name: "serve",
    async run(args) {
        const { values } = parseArgs({
            args,
            options: { demo: { type: "boolean" } },
        });
        const settings = readSettings(process.env, values.demo);
        if (!settings.demo && !settings.EMS_SMTP_URL && !settings.EMS_SMS_URL) {
            throw new Error(
                "Nobody could sign in. Set EMS_SMTP_URL or EMS_SMS_URL, or pass --demo.",
            );
        }
        const server = await startServer(settings);
        const close = once(server.close);
        for (const signal of ["SIGINT", "SIGTERM"]) {
            process.once(signal, () => void close());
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
