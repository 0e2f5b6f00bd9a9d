import type { CallReply } from "@ems/protocol";

import type { Sql } from "../database/database.ts";

import {
    belongsTo,
    indexBy,
    primaryKey,
    required,
} from "../database/columns.ts";

export interface CallTables {
    callReplies: { callId: string; reply: CallReply; userId: string };
    /** A conversation's latest call. It is swept soon after it ends. */
    calls: {
        /** Null in a group. */
        calleeId: null | string;
        callerId: string;
        id: string;
        ringsUntil: number;
        /** A group's id, or two people's joined. */
        room: string;
        seenAt: number;
    };
    callSeats: {
        callId: string;
        card: Uint8Array;
        deviceId: string;
        seenAt: number;
        userId: string;
    };
}

export async function createCallTables({ schema }: Sql): Promise<void> {
    await schema
        .createTable("calls")
        .addColumn("id", "text", primaryKey)
        .addColumn("room", "text", (column) => required(column).unique())
        .addColumn("callerId", "text", required)
        .addColumn("calleeId", "text")
        .addColumn("ringsUntil", "bigint", required)
        .addColumn("seenAt", "bigint", required)
        .execute();
    await schema
        .createIndex("callsByRing")
        .on("calls")
        .column("ringsUntil")
        .execute();
    await schema
        .createTable("callSeats")
        .addColumn("callId", "text", belongsTo("calls.id"))
        .addColumn("userId", "text", required)
        .addColumn("deviceId", "text", belongsTo("devices.id"))
        .addColumn("card", "bytea", required)
        .addColumn("seenAt", "bigint", required)
        .addPrimaryKeyConstraint("callSeatsKey", ["callId", "userId"])
        .execute();
    await indexBy(schema, "callSeats", "deviceId");
    await schema
        .createTable("callReplies")
        .addColumn("callId", "text", belongsTo("calls.id"))
        .addColumn("userId", "text", belongsTo("users.id"))
        .addColumn("reply", "text", required)
        .addPrimaryKeyConstraint("callRepliesKey", ["callId", "userId"])
        .execute();
    await indexBy(schema, "callReplies", "userId");
}
