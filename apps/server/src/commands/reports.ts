import { parseArgs } from "node:util";

import type { Services } from "../services.ts";
import type { Command } from "./command.ts";

import { clearReports, listReports } from "../charters/moderation.ts";
import { quote, withServices } from "./operator.ts";

export const reports: Command = {
    name: "reports",
    async run(args) {
        const { clear } = parseArgs({
            args,
            options: { clear: { type: "string" } },
        }).values;
        await withServices(async (services) => {
            if (clear === undefined) return printReports(services);
            const { profile } = await clearReports(services, clear);
            services.print(`Cleared the reports of @${profile.handle ?? ""}.`);
        });
    },
    summary:
        "List reported channels, the most reported first, or clear one's reports.",
    usage: "[--clear @HANDLE]",
};

async function printReports(services: Services): Promise<void> {
    const { print } = services;
    const byChannel = Map.groupBy(
        await listReports(services),
        ({ handle, memberCount }) => `@${handle}  members: ${memberCount}`,
    );
    if (byChannel.size === 0) print("There are no reports.");
    for (const [channel, all] of [...byChannel].sort(
        ([, a], [, b]) => b.length - a.length,
    )) {
        print(`${channel}  reports: ${all.length}`);
        for (const { at, note, reason } of all) {
            print(`  ${new Date(at).toISOString()}  ${reason}  ${quote(note)}`);
        }
    }
}
