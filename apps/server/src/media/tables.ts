import type { Sql } from "../database/database.ts";

import { belongsTo, primaryKey, required } from "../database/columns.ts";

export interface BlobRow {
    /** When its message was last about to be sent. Devices added later never got that. */
    announcedAt: number;
    conversationId: string;
    createdAt: number;
    expiresAt: number;
    id: string;
    /** Its name in the `BlobStore`. */
    location: string;
    messageId: string;
    /** Null once the account is deleted. The row has to outlive it, to find the chunks. */
    ownerId: null | string;
    sizeBytes: number;
    storedChunks: number;
}

export interface MediaTables {
    /** The devices that no longer need a blob. */
    blobReleases: { blobId: string; deviceId: string };
    blobs: BlobRow;
}

export async function createMediaTables({ schema }: Sql): Promise<void> {
    await schema
        .createTable("blobs")
        .addColumn("id", "text", primaryKey)
        .addColumn("ownerId", "text", (column) =>
            column.references("users.id").onDelete("set null"),
        )
        .addColumn("conversationId", "text", required)
        .addColumn("messageId", "text", required)
        .addColumn("location", "text", required)
        .addColumn("sizeBytes", "bigint", required)
        .addColumn("storedChunks", "integer", required)
        .addColumn("createdAt", "bigint", required)
        .addColumn("announcedAt", "bigint", required)
        .addColumn("expiresAt", "bigint", required)
        .execute();
    await schema
        .createIndex("blobsByOwner")
        .on("blobs")
        .columns(["ownerId", "expiresAt", "sizeBytes"])
        .execute();
    await schema
        .createIndex("blobsByMessage")
        .on("blobs")
        .columns(["conversationId", "messageId"])
        .execute();
    await schema
        .createIndex("blobsByExpiry")
        .on("blobs")
        .column("expiresAt")
        .execute();
    await schema
        .createTable("blobReleases")
        .addColumn("blobId", "text", belongsTo("blobs.id"))
        .addColumn("deviceId", "text", belongsTo("devices.id"))
        .addPrimaryKeyConstraint("blobReleasesKey", ["blobId", "deviceId"])
        .execute();
    await schema
        .createIndex("blobReleasesByDevice")
        .on("blobReleases")
        .column("deviceId")
        .execute();
}
