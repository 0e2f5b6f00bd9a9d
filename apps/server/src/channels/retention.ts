import type {
    Expression,
    ExpressionBuilder,
    SelectQueryBuilder,
    SqlBool,
} from "kysely";

import { LIMITS } from "@ems/protocol";
import { LRUCache } from "lru-cache";
import { setImmediate as nextTurn } from "node:timers/promises";

import type { Member } from "../charters/tables.ts";
import type { Database, Sql } from "../database/database.ts";
import type { Tables } from "../database/schema.ts";
import type { Services } from "../services.ts";

import { findConversation } from "../charters/access.ts";
import { stretchesOf } from "../database/stretches.ts";
import { sweepRows } from "../database/sweep-rows.ts";

type PostFilter = (
    post: ExpressionBuilder<Tables, "posts">,
) => Expression<SqlBool>;

/** For each channel, the account that last held its records back. It is only where to look first. */
const laggards = new LRUCache<string, string>({ max: 100_000 });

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

    const members = sql
        .selectFrom("members")
        .select(["conversationId", "userId", "joinedSeq", "standing"])
        .where("conversationId", "=", id);
    // In a large channel someone is nearly always behind, and it is mostly who it was last time.
    const suspect = members.where("userId", "=", laggards.get(id) ?? "");
    if (((await slowestOf(sql, suspect))?.seq ?? Infinity) < oldest.seq) return;

    let through = conversation.lastSeq;
    for await (const some of stretchesOf(members, { columns: ["userId"] })) {
        const slowest = await slowestOf(sql, some);
        if (!slowest || slowest.seq >= through) continue;
        laggards.set(id, slowest.userId);
        through = slowest.seq;
        if (through < oldest.seq) return;
    }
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
    const all = database.read.selectFrom("conversations").select("id");
    for await (const some of stretchesOf(all, { columns: ["id"] })) {
        const undelivered = await some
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
}

/** The device that is furthest behind, among these accounts' devices. */
function slowestOf(
    sql: Sql,
    members: SelectQueryBuilder<
        Tables,
        "members",
        Pick<Member, "conversationId" | "joinedSeq" | "standing" | "userId">
    >,
): Promise<undefined | { seq: number; userId: string }> {
    return sql
        .selectFrom(members.clearOrderBy().as("members"))
        .innerJoin("devices", "devices.userId", "members.userId")
        .leftJoin("cursors", (join) =>
            join
                .onRef("cursors.conversationId", "=", "members.conversationId")
                .onRef("cursors.userId", "=", "members.userId")
                .onRef("cursors.deviceId", "=", "devices.id"),
        )
        .select((row) => [
            "members.userId",
            row
                .case()
                .when("seq", ">", row.ref("joinedSeq"))
                .then(row.ref("seq"))
                .else(row.ref("joinedSeq"))
                .end()
                .$notNull()
                .as("seq"),
        ])
        .where("standing", "=", "member")
        .orderBy("seq")
        .limit(1)
        .executeTakeFirst();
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
