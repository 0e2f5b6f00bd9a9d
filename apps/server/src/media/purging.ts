import type { SelectQueryBuilder } from "kysely";

import { MINUTE_MS } from "@ems/protocol";

import type { DeviceLogin } from "../auth/logins.ts";
import type { Sql } from "../database/database.ts";
import type { Tables } from "../database/schema.ts";
import type { Services } from "../services.ts";
import type { BlobStore } from "./blob-store.ts";
import type { BlobRow } from "./tables.ts";

const BLOBS_PER_ROUND = 200;

/** A message follows its upload at once, but a device may be added in between. */
const SENDING_SLACK_MS = MINUTE_MS;

export interface Purger {
    /** Deletes the blob if it has expired. */
    purge: (id: string) => Promise<void>;
    sweep: () => Promise<void>;
}

export function createPurger(
    { database, now }: Services,
    store: BlobStore,
): Purger {
    const dead = () =>
        database.read
            .selectFrom("blobs")
            .select(["id", "location"])
            .where((blob) =>
                blob.or([
                    blob("expiresAt", "<=", now()),
                    blob("ownerId", "is", null),
                ]),
            );

    // The chunks go first, so that a crash leaves a row to finish from.
    async function remove(
        blobs: Pick<BlobRow, "id" | "location">[],
    ): Promise<void> {
        for (const { id, location } of blobs) {
            await store.remove(location);
            await database.write((sql) =>
                sql
                    .deleteFrom("blobs")
                    .where("id", "=", id)
                    .where("location", "=", location)
                    .execute(),
            );
        }
    }

    return {
        purge: async (id) =>
            remove(await dead().where("id", "=", id).execute()),
        async sweep() {
            let blobs;
            do {
                blobs = await dead().limit(BLOBS_PER_ROUND).execute();
                await remove(blobs);
            } while (blobs.length === BLOBS_PER_ROUND);
        },
    };
}

/** The blobs are refused from this commit on, and deleted by the next sweep. */
export async function expireBlobs(
    sql: Sql,
    which: Partial<
        Pick<BlobRow, "conversationId" | "id" | "messageId" | "ownerId">
    >,
): Promise<void> {
    await sql
        .updateTable("blobs")
        .set({ expiresAt: 0 })
        .where((blob) => blob.and(which))
        .execute();
}

export async function noteRelease(
    sql: Sql,
    blobId: string,
    deviceId: string,
): Promise<void> {
    await sql
        .insertInto("blobReleases")
        .values({ blobId, deviceId })
        .onConflict((conflict) => conflict.doNothing())
        .execute();
}

/** Notes that a device is done with a blob. The last one that the message was for ends it. */
export async function releaseBlob(
    sql: Sql,
    blob: BlobRow,
    { deviceId }: DeviceLogin,
): Promise<void> {
    const audience = await audienceOf(sql, blob);
    const caller = await audience
        ?.where("devices.id", "=", deviceId)
        .executeTakeFirst();
    if (!audience || !caller) return;
    await noteRelease(sql, blob.id, deviceId);
    const waiting = await audience
        .where((device) =>
            device.not(
                device.exists(
                    device
                        .selectFrom("blobReleases")
                        .select("blobId")
                        .where("blobId", "=", blob.id)
                        .whereRef("deviceId", "=", "devices.id"),
                ),
            ),
        )
        .limit(1)
        .executeTakeFirst();
    if (!waiting) await expireBlobs(sql, { id: blob.id });
}

/** The devices that the blob's message went to. Nothing if future subscribers may read it too. */
async function audienceOf(
    sql: Sql,
    { announcedAt, conversationId, ownerId }: BlobRow,
): Promise<SelectQueryBuilder<Tables, "devices", { id: string }> | undefined> {
    const sentBy = announcedAt + SENDING_SLACK_MS;
    const devices = sql
        .selectFrom("devices")
        .select("devices.id")
        .where("devices.createdAt", "<=", sentBy);
    const conversation = await sql
        .selectFrom("conversations")
        .select("history")
        .where("id", "=", conversationId)
        .executeTakeFirst();
    if (!conversation)
        return devices.where("userId", "in", [ownerId ?? "", conversationId]);
    if (conversation.history === "last-30-days") return undefined;
    return devices
        .innerJoin("members", "members.userId", "devices.userId")
        .where("conversationId", "=", conversationId)
        .where("standing", "=", "member")
        .where("since", "<=", sentBy);
}
