import { LIMITS } from "@ems/protocol";

import type { Services } from "../services.ts";
import type { Edit } from "./editing.ts";
import type { Conversation } from "./tables.ts";

import { purgeChannel } from "../channels/retention.ts";
import { sweepRows } from "../database/sweep-rows.ts";
import { purgeGroup } from "../groups/retention.ts";
import { expireBlobs } from "../media/purging.ts";
import { setAvatar } from "../profiles/avatars.ts";
import { setHandle } from "../profiles/handles.ts";

/** From here on every request is refused. `purge` then deletes what it held, however much that is. */
export async function endConversation(
    { conversation, sql }: Edit,
    ending: NonNullable<Conversation["ending"]>,
): Promise<void> {
    const { id } = conversation;
    Object.assign(conversation, {
        ending,
        memberCount: 0,
        ownerId: null,
        requestCount: 0,
    });
    await sql
        .updateTable("conversations")
        .set({ listing: null, searchText: null })
        .where("id", "=", id)
        .execute();
    await setAvatar(sql, id, null);
    await expireBlobs(sql, { conversationId: id });
    // The handle of one that was taken down stays taken, or it would be back in a minute.
    if (ending === "deleted") await setHandle(sql, id, null);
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

export async function sweepCharters(services: Services): Promise<void> {
    const { database, now } = services;
    const unfinished = await database.read
        .selectFrom("conversations")
        .innerJoin("charters", "conversationId", "id")
        .select("id")
        .where("ending", "is not", null)
        .execute();
    for (const { id } of unfinished) await purge(services, id);
    await sweepRows(database, "deeds", ["conversationId", "id"], (row) =>
        row("at", "<=", now() - LIMITS.relayRetentionMs),
    );
    await sweepRows(database, "members", ["conversationId", "userId"], (row) =>
        row.and([row("forgetAt", "<=", now()), row("leaf", "is", null)]),
    );
}
