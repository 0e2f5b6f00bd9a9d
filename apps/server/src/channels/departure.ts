import type { Departure } from "../feature.ts";
import type { Services } from "../services.ts";

import { sweepRows } from "../database/sweep-rows.ts";

/** Totals and posts stay with the channel, and no longer name the account. */
export function channelDeparture({ database }: Services): Departure {
    return {
        async settle(userId) {
            for (const table of ["reactions", "views"] as const) {
                await sweepRows(database, table, ["postId", "userId"], (row) =>
                    row("userId", "=", userId),
                );
            }
            await database.write((sql) =>
                sql
                    .updateTable("records")
                    .set({ announcerId: "" })
                    .where("announcerId", "=", userId)
                    .execute(),
            );
        },
    };
}
