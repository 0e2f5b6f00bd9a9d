import type { End } from "@ems/protocol";

import { LIMITS } from "@ems/protocol";

import type { Sql } from "../database/database.ts";
import type { Services } from "../services.ts";
import type { Visit } from "./access.ts";
import type { Edit } from "./editing.ts";
import type { Conversation } from "./tables.ts";

import { purgeChannel } from "../channels/retention.ts";
import { sweepRows } from "../database/sweep-rows.ts";
import { purgeGroup } from "../groups/retention.ts";
import { expireBlobs } from "../media/purging.ts";
import { setAvatar } from "../profiles/avatars.ts";
import { setHandle } from "../profiles/handles.ts";
import { isInside } from "./access.ts";

/** From here on every request is refused. `purge` then deletes what it held, however much that is. */
export async function endConversation(
    { conversation, sql }: Edit,
    ending: NonNullable<Conversation["ending"]>,
    endProof: null | Uint8Array = null,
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
        .set({ endProof, listing: null, searchText: null })
        .where("id", "=", id)
        .execute();
    await setAvatar(sql, id, null);
    await expireBlobs(sql, { conversationId: id });
    // The handle of one that was taken down stays taken, or it would be back in a minute.
    if (ending === "deleted") await setHandle(sql, id, null);
}

/** Why an account is not in a conversation. */
export async function endOf(
    sql: Sql,
    { conversationId, userId }: Visit,
): Promise<End> {
    const conversation = await sql
        .selectFrom("conversations")
        .select(["ending", "endProof"])
        .where("id", "=", conversationId)
        .executeTakeFirst();
    const member = await sql
        .selectFrom("members")
        .select(["standing", "endProof"])
        .where("conversationId", "=", conversationId)
        .where("userId", "=", userId)
        .executeTakeFirst();
    const { standing = "left" } = member ?? {};
    const { endProof } = (conversation?.ending ? conversation : member) ?? {};
    return {
        ending:
            conversation?.ending ?? (isInside(standing) ? "left" : standing),
        ...(endProof && { proof: endProof }),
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
