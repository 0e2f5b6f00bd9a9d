import type { Expression, ExpressionBuilder, SqlBool } from "kysely";

import { LIMITS } from "@ems/protocol";
import { setImmediate as nextTurn } from "node:timers/promises";

import type { Database } from "../database/database.ts";
import type { Tables } from "../database/schema.ts";
import type { Services } from "../services.ts";

import { findConversation } from "../charters/access.ts";
import { sweepRows } from "../database/sweep-rows.ts";

type PostFilter = (
    post: ExpressionBuilder<Tables, "posts">,
) => Expression<SqlBool>;

/** For a `new-posts` channel: drops the records that every member's device has. */
export async function dropDelivered(
    { database }: Services,
    id: string,
): Promise<void> {
    const sql = database.read;
    // Read first: whoever joins later is not served anything up to its last seq.
    const conversation = await findConversation(sql, id);
    const oldest = await sql
        .selectFrom("records")
        .select("seq")
        .where("conversationId", "=", id)
        .orderBy("seq")
        .limit(1)
        .executeTakeFirst();
    if (!conversation || !oldest) return;

    const positions = sql.selectFrom(
        sql
            .selectFrom("members")
            .innerJoin("devices", "devices.userId", "members.userId")
            .leftJoin("cursors", (join) =>
                join
                    .onRef(
                        "cursors.conversationId",
                        "=",
                        "members.conversationId",
                    )
                    .onRef("cursors.userId", "=", "members.userId")
                    .onRef("cursors.deviceId", "=", "devices.id"),
            )
            .select((row) =>
                row
                    .case()
                    .when("seq", ">", row.ref("joinedSeq"))
                    .then(row.ref("seq"))
                    .else(row.ref("joinedSeq"))
                    .end()
                    .$notNull()
                    .as("seq"),
            )
            .where("members.conversationId", "=", id)
            .where("standing", "=", "member")
            .as("positions"),
    );
    // In a large channel someone is nearly always behind, and the first one found settles it.
    const behind = await positions
        .select("seq")
        .where("seq", "<", conversation.lastSeq)
        .limit(1)
        .executeTakeFirst();
    if (behind && behind.seq < oldest.seq) return;
    const least =
        behind &&
        (await positions
            .select("seq")
            .orderBy("seq")
            .limit(1)
            .executeTakeFirst());
    const through = Math.min(least?.seq ?? Infinity, conversation.lastSeq);
    await sweepRows(database, "records", ["conversationId", "seq"], (row) =>
        row.and([row("conversationId", "=", id), row("seq", "<=", through)]),
    );
}

export async function purgeChannel(
    { database }: Services,
    id: string,
): Promise<void> {
    const isOwn: PostFilter = (post) => post("conversationId", "=", id);
    await sweepRows(database, "records", ["conversationId", "seq"], (row) =>
        row("conversationId", "=", id),
    );
    await sweepTallies(database, isOwn);
    await sweepRows(database, "posts", ["id"], isOwn);
    await sweepRows(
        database,
        "seatEntries",
        ["conversationId", "length"],
        (row) => row("conversationId", "=", id),
    );
    await sweepRows(database, "wraps", ["conversationId", "first"], (row) =>
        row("conversationId", "=", id),
    );
}

export async function sweepChannels(services: Services): Promise<void> {
    const { database } = services;
    const now = services.now();
    const expired = now - LIMITS.relayRetentionMs;
    const isClosed: PostFilter = (post) => post("openUntil", "<=", now);
    await sweepRows(database, "records", ["conversationId", "seq"], (row) =>
        row("at", "<=", expired),
    );
    await sweepTallies(database, isClosed);
    await sweepRows(database, "posts", ["id"], (post) =>
        post.and([isClosed(post), post("touchedAt", "<=", expired)]),
    );

    // The last device that was behind may have left or been removed, which brings no ack.
    const undelivered = await database.read
        .selectFrom("conversations")
        .select("id")
        .where("history", "=", "new-posts")
        .where((row) =>
            row.exists(
                row
                    .selectFrom("records")
                    .select("seq")
                    .whereRef("conversationId", "=", "conversations.id"),
            ),
        )
        .execute();
    for (const { id } of undelivered) {
        await dropDelivered(services, id);
        await nextTurn();
    }
}

async function sweepTallies(
    database: Database,
    which: PostFilter,
): Promise<void> {
    const postIds = database.read.selectFrom("posts").select("id").where(which);
    await sweepRows(database, "reactions", ["postId", "userId"], (row) =>
        row("postId", "in", postIds),
    );
    await sweepRows(database, "views", ["postId", "userId"], (row) =>
        row("postId", "in", postIds),
    );
    await sweepRows(database, "reactionCounts", ["postId", "token"], (row) =>
        row("postId", "in", postIds),
    );
}
