import type { Sql } from "../database/database.ts";

import { belongsTo, primaryKey, required } from "../database/columns.ts";

export interface DeviceTables {
    approvals: {
        approverKey: null | Uint8Array;
        commitment: Uint8Array;
        createdAt: number;
        deviceName: string;
        id: string;
        /** The new device's login. */
        loginId: string;
        requesterKey: null | Uint8Array;
        sealedAccountKey: null | Uint8Array;
        userId: string;
    };
    deviceLists: {
        accountKey: Uint8Array;
        list: Uint8Array;
        signature: Uint8Array;
        userId: string;
        version: number;
    };
    devices: {
        createdAt: number;
        id: string;
        lastSeenAt: number;
        /** The last seq given out in this device's mailbox. */
        lastSeq: number;
        name: string;
        preKey: Uint8Array;
        preKeyId: number;
        preKeySignature: Uint8Array;
        signingKey: Uint8Array;
        userId: string;
    };
    oneTimePreKeys: { deviceId: string; id: number; publicKey: Uint8Array };
}

export async function createDeviceTables({ schema }: Sql): Promise<void> {
    await schema
        .createTable("deviceLists")
        .addColumn("userId", "text", (column) =>
            belongsTo("users.id")(column).primaryKey(),
        )
        .addColumn("version", "bigint", required)
        .addColumn("accountKey", "bytea", required)
        .addColumn("signature", "bytea", required)
        .addColumn("list", "bytea", required)
        .execute();
    await schema
        .createTable("devices")
        .addColumn("id", "text", primaryKey)
        .addColumn("userId", "text", belongsTo("users.id"))
        .addColumn("name", "text", required)
        .addColumn("signingKey", "bytea", required)
        .addColumn("preKeyId", "bigint", required)
        .addColumn("preKey", "bytea", required)
        .addColumn("preKeySignature", "bytea", required)
        .addColumn("lastSeq", "bigint", required)
        .addColumn("createdAt", "bigint", required)
        .addColumn("lastSeenAt", "bigint", required)
        .execute();
    await schema
        .createIndex("devicesByUser")
        .on("devices")
        .columns(["userId", "id"])
        .execute();
    await schema
        .createTable("oneTimePreKeys")
        .addColumn("deviceId", "text", belongsTo("devices.id"))
        .addColumn("id", "bigint", required)
        .addColumn("publicKey", "bytea", required)
        .addPrimaryKeyConstraint("oneTimePreKeysKey", ["deviceId", "id"])
        .execute();
    await schema
        .createTable("approvals")
        .addColumn("id", "text", primaryKey)
        .addColumn("userId", "text", belongsTo("users.id"))
        .addColumn("loginId", "text", required)
        .addColumn("deviceName", "text", required)
        .addColumn("commitment", "bytea", required)
        .addColumn("approverKey", "bytea")
        .addColumn("requesterKey", "bytea")
        .addColumn("sealedAccountKey", "bytea")
        .addColumn("createdAt", "bigint", required)
        .execute();
    await schema
        .createIndex("approvalsByUser")
        .on("approvals")
        .column("userId")
        .execute();
}
