import { LIMITS } from "@ems/protocol";

import type { Database } from "../database/database.ts";
import type { Services } from "../services.ts";

import { purgeChannel } from "../channels/retention.ts";
import { sweepRows } from "../database/sweep-rows.ts";
import { purgeGroup } from "../groups/retention.ts";
import { findConversation } from "./access.ts";

const MOST_ROWS_WAITED_FOR = 10_000;

interface Purger {
    /** Deletes what an ended conversation held. A large one takes minutes, which nobody waits for. */
    clear: (id: string) => Promise<void>;
    /** What is left is found by the next sweep. */
    stop: () => Promise<void>;
    sweep: () => Promise<void>;
}

export function createPurger(services: Services): Purger {
    const { database, log, now } = services;
    const running = new Map<string, Promise<void>>();
    let isStopped = false;
    const untilStopped: Database = {
        ...database,
        write: (job) =>
            isStopped
                ? Promise.reject(new Error("The server is stopping"))
                : database.write(job),
    };

    async function clear(id: string): Promise<void> {
        const { lastSeq = 0, revision = 0 } =
            (await findConversation(database.read, id)) ?? {};
        // Everyone who ever joined may have seen every post.
        if (revision * (lastSeq + 1) <= MOST_ROWS_WAITED_FOR)
            return purge(services, id);
        if (running.has(id)) return;
        running.set(
            id,
            purge({ ...services, database: untilStopped }, id)
                .catch((err: unknown) => {
                    if (!isStopped)
                        log.error({ err }, "A conversation is not yet cleared");
                })
                .finally(() => running.delete(id)),
        );
    }

    return {
        clear,
        async stop() {
            isStopped = true;
            await Promise.all(running.values());
        },
        async sweep() {
            const unfinished = await database.read
                .selectFrom("conversations")
                .innerJoin("charters", "conversationId", "id")
                .select("id")
                .where("ending", "is not", null)
                .execute();
            for (const { id } of unfinished) await clear(id);
            await sweepRows(
                database,
                "deeds",
                ["conversationId", "id"],
                (row) => row("at", "<=", now() - LIMITS.relayRetentionMs),
            );
            await sweepRows(
                database,
                "members",
                ["conversationId", "userId"],
                (row) =>
                    row.and([
                        row("forgetAt", "<=", now()),
                        row("leaf", "is", null),
                    ]),
            );
        },
    };
}

/** The charter goes last, so an ended conversation that still has one is not finished. */
export async function purge(services: Services, id: string): Promise<void> {
    const { database } = services;
    await purgeChannel(services, id);
    await purgeGroup(services, id);
    await sweepRows(database, "members", ["conversationId", "userId"], (row) =>
        row("conversationId", "=", id),
    );
    await sweepRows(database, "reports", ["conversationId", "userId"], (row) =>
        row("conversationId", "=", id),
    );
    await sweepRows(database, "deeds", ["conversationId", "id"], (row) =>
        row("conversationId", "=", id),
    );
    await sweepRows(
        database,
        "charterEntries",
        ["conversationId", "version"],
        (row) => row("conversationId", "=", id),
    );
    await database.write(async (sql) => {
        for (const table of ["links", "admins", "charters"] as const) {
            await sql
                .deleteFrom(table)
                .where("conversationId", "=", id)
                .execute();
        }
    });
}
