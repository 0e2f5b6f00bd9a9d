import type { Envelope } from "@ems/protocol";

import type { Sql } from "../database/database.ts";

import { belongsTo, required } from "../database/columns.ts";

export interface ChatTables {
    /** One copy of an envelope, waiting for one device. */
    mailbox: Envelope & { deviceId: string };
}

export async function createChatTables({ schema }: Sql): Promise<void> {
    await schema
        .createTable("mailbox")
        .addColumn("deviceId", "text", belongsTo("devices.id"))
        .addColumn("seq", "bigint", required)
        .addColumn("id", "text", required)
        .addColumn("type", "text", required)
        .addColumn("hint", "text", required)
        .addColumn("from", "text", required)
        .addColumn("fromDevice", "text", required)
        .addColumn("to", "text", required)
        .addColumn("sentAt", "bigint", required)
        .addColumn("ciphertext", "bytea", required)
        .addPrimaryKeyConstraint("mailboxKey", ["deviceId", "seq"])
        .execute();
    await schema
        .createIndex("mailboxByAge")
        .on("mailbox")
        .column("sentAt")
        .execute();
}
