import type { GroupMessage } from "@ems/protocol";

import type { Sql } from "../database/database.ts";

import { belongsTo, indexBy, required } from "../database/columns.ts";

export interface GroupTables {
    groupCursors: { deviceId: string; groupId: string; seq: number };
    /** The hash of every admission that was used. It names nobody. */
    groupJoins: { groupId: string; hash: string; position: number };
    /** `version` is the charter's when it was sent. */
    groupMessages: GroupMessage & { groupId: string; version: number };
}

export async function createGroupTables({ schema }: Sql): Promise<void> {
    const inGroup = belongsTo("conversations.id");
    await schema
        .createTable("groupMessages")
        .addColumn("groupId", "text", inGroup)
        .addColumn("seq", "bigint", required)
        .addColumn("version", "integer", required)
        .addColumn("id", "text", required)
        .addColumn("hint", "text", required)
        .addColumn("from", "text", required)
        .addColumn("fromDevice", "text", required)
        .addColumn("sentAt", "bigint", required)
        .addColumn("admission", "bytea", required)
        .addColumn("ciphertext", "bytea", required)
        .addPrimaryKeyConstraint("groupMessagesKey", ["groupId", "seq"])
        .execute();
    await schema
        .createIndex("groupMessagesByAge")
        .on("groupMessages")
        .column("sentAt")
        .execute();
    await schema
        .createTable("groupCursors")
        .addColumn("deviceId", "text", belongsTo("devices.id"))
        .addColumn("groupId", "text", inGroup)
        .addColumn("seq", "bigint", required)
        .addPrimaryKeyConstraint("groupCursorsKey", ["deviceId", "groupId"])
        .execute();
    await indexBy(schema, "groupCursors", "groupId");
    await schema
        .createTable("groupJoins")
        .addColumn("groupId", "text", inGroup)
        .addColumn("position", "integer", required)
        .addColumn("hash", "text", required)
        .addPrimaryKeyConstraint("groupJoinsKey", ["groupId", "position"])
        .addUniqueConstraint("groupJoinsByHash", ["groupId", "hash"])
        .execute();
    await schema
        .createIndex("membersByRevision")
        .on("members")
        .columns(["conversationId", "revision"])
        .execute();
}
