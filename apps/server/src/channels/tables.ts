import type { SeatHead, StoredRecord } from "@ems/protocol";

import type { Sql } from "../database/database.ts";

import {
    belongsTo,
    indexBy,
    primaryKey,
    required,
} from "../database/columns.ts";

export interface ChannelTables {
    /** How far each device has stored a channel whose history is `new-posts`. */
    cursors: {
        conversationId: string;
        deviceId: string;
        seq: number;
        userId: string;
    };
    posts: {
        conversationId: string;
        deleted: number;
        id: string;
        /** Reactions and views count until then. */
        openUntil: number;
        revision: number;
        /** The time of its last record. */
        /** When its totals last changed. */
        talliedAt: number;
        touchedAt: number;
        views: number;
    };
    reactionCounts: { count: number; postId: string; token: Uint8Array };
    reactions: { postId: string; token: Uint8Array; userId: string };
    records: StoredRecord & {
        /** The author's account, if this is a new post that is not silent. */
        announcerId: null | string;
        conversationId: string;
        postId: string;
    };
    /** Each entry, with the log's head after it. */
    seatEntries: SeatHead & { bytes: Uint8Array; conversationId: string };
    views: { postId: string; userId: string };
    wraps: {
        conversationId: string;
        first: number;
        last: number;
        wrap: Uint8Array;
    };
}

const inConversation = belongsTo("conversations.id");
const ofPost = belongsTo("posts.id");

export async function createChannelTables(database: Sql): Promise<void> {
    await createFeeds(database);
    await createTallies(database);
    await createSeats(database);
}

async function createFeeds({ schema }: Sql): Promise<void> {
    await schema
        .createTable("records")
        .addColumn("conversationId", "text", inConversation)
        .addColumn("seq", "bigint", required)
        .addColumn("at", "bigint", required)
        .addColumn("postId", "text", required)
        .addColumn("announcerId", "text")
        .addColumn("header", "bytea", required)
        .addColumn("body", "bytea")
        .addPrimaryKeyConstraint("recordsKey", ["conversationId", "seq"])
        .execute();
    await indexBy(schema, "records", "announcerId");
    await schema
        .createIndex("recordsByPost")
        .on("records")
        .column("postId")
        .execute();
    await schema
        .createIndex("recordsByAge")
        .on("records")
        .column("at")
        .execute();
    await schema
        .createTable("cursors")
        .addColumn("conversationId", "text", required)
        .addColumn("userId", "text", required)
        .addColumn("deviceId", "text", belongsTo("devices.id"))
        .addColumn("seq", "bigint", required)
        .addPrimaryKeyConstraint("cursorsKey", [
            "conversationId",
            "userId",
            "deviceId",
        ])
        .addForeignKeyConstraint(
            "cursorsMember",
            ["conversationId", "userId"],
            "members",
            ["conversationId", "userId"],
            (key) => key.onDelete("cascade"),
        )
        .execute();
    await schema
        .createIndex("cursorsByDevice")
        .on("cursors")
        .column("deviceId")
        .execute();
}

async function createSeats({ schema }: Sql): Promise<void> {
    await schema
        .createTable("seatEntries")
        .addColumn("conversationId", "text", inConversation)
        .addColumn("length", "bigint", required)
        .addColumn("hash", "text", required)
        .addColumn("leaves", "bigint", required)
        .addColumn("bytes", "bytea", required)
        .addPrimaryKeyConstraint("seatEntriesKey", ["conversationId", "length"])
        .execute();
    await schema
        .createTable("wraps")
        .addColumn("conversationId", "text", inConversation)
        .addColumn("first", "bigint", required)
        .addColumn("last", "bigint", required)
        .addColumn("wrap", "bytea", required)
        .addPrimaryKeyConstraint("wrapsKey", ["conversationId", "first"])
        .execute();
}

async function createTallies({ schema }: Sql): Promise<void> {
    await schema
        .createTable("posts")
        .addColumn("id", "text", primaryKey)
        .addColumn("conversationId", "text", inConversation)
        .addColumn("revision", "bigint", required)
        .addColumn("deleted", "integer", required)
        .addColumn("views", "integer", required)
        .addColumn("openUntil", "bigint", required)
        .addColumn("talliedAt", "bigint", required)
        .addColumn("touchedAt", "bigint", required)
        .execute();
    await schema
        .createIndex("postsByConversation")
        .on("posts")
        .column("conversationId")
        .execute();
    await schema
        .createIndex("postsByClosing")
        .on("posts")
        .column("openUntil")
        .execute();
    await schema
        .createTable("reactions")
        .addColumn("postId", "text", ofPost)
        .addColumn("userId", "text", required)
        .addColumn("token", "bytea", required)
        .addPrimaryKeyConstraint("reactionsKey", ["postId", "userId"])
        .execute();
    await indexBy(schema, "reactions", "userId");
    await schema
        .createTable("reactionCounts")
        .addColumn("postId", "text", ofPost)
        .addColumn("token", "bytea", required)
        .addColumn("count", "integer", required)
        .addPrimaryKeyConstraint("reactionCountsKey", ["postId", "token"])
        .execute();
    await schema
        .createIndex("reactionCountsBySize")
        .on("reactionCounts")
        .columns(["postId", "count", "token"])
        .execute();
    await schema
        .createTable("views")
        .addColumn("postId", "text", ofPost)
        .addColumn("userId", "text", required)
        .addPrimaryKeyConstraint("viewsKey", ["postId", "userId"])
        .execute();
    await indexBy(schema, "views", "userId");
}
