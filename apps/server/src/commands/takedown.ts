import type { Command } from "./command.ts";

import { takeDown } from "../charters/moderation.ts";
import { quote, withServices } from "./operator.ts";

export const takedown: Command = {
    name: "takedown",
    async run([name, ...extra]) {
        if (!name || extra.length > 0)
            throw new Error("Name one channel: ems takedown @handle");
        await withServices(async (services) => {
            const { profile } = await takeDown(services, name);
            services.print(
                `Took down @${profile.handle ?? ""} ${quote(profile.name)}.`,
            );
        });
    },
    summary:
        "Delete a public channel for good, and keep its handle from being used again.",
    usage: "@HANDLE",
};
