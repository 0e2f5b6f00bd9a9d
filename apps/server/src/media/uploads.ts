import type { mediaRoutes, RouteInput } from "@ems/protocol";

import {
    chunkCount,
    chunkLength,
    DAY_MS,
    HOUR_MS,
    LIMITS,
    MEDIA_LIMITS,
    MIB,
    ProtocolError,
} from "@ems/protocol";
import { randomUUID } from "node:crypto";

import type { DeviceLogin } from "../auth/logins.ts";
import type { Sql } from "../database/database.ts";
import type { Rate } from "../limits/limiter.ts";
import type { Services } from "../services.ts";
import type { BlobStore } from "./blob-store.ts";
import type { BlobRow } from "./tables.ts";

import { noteRelease } from "./purging.ts";

/** Longer than a device goes on trying. After that, its retry starts from the first chunk. */
const UNFINISHED_LIFETIME_MS = 2 * DAY_MS;

const NEW_BLOBS: Rate = { count: 1000, perMs: HOUR_MS, what: "uploads" };
const CHUNKS_UP: Rate = {
    count: 20_000,
    perMs: DAY_MS,
    what: "uploaded chunks",
};

export interface Uploads {
    /** Reserves the blob's space, or finds the upload that this account began earlier. */
    begin: (request: UploadRequest, caller: DeviceLogin) => Promise<BlobRow>;
    /** Chunks come in order, and one that is already stored is left as it is. */
    store: (
        blob: BlobRow,
        index: number,
        chunk: Uint8Array,
        caller: DeviceLogin,
    ) => Promise<void>;
}

type UploadRequest = Omit<RouteInput<typeof mediaRoutes.upload>, "ciphertext">;

export function blobGone(): ProtocolError {
    return new ProtocolError("media_gone", "The blob is not on the server");
}

export function createUploads(
    { database, limiter, now, settings }: Services,
    blobs: BlobStore,
): Uploads {
    async function reserve(
        sql: Sql,
        request: UploadRequest,
        { deviceId, userId }: DeviceLogin,
    ): Promise<BlobRow> {
        const at = now();
        const { used } = await sql
            .selectFrom("blobs")
            .select(({ fn }) => fn.sum("sizeBytes").as("used"))
            .where("ownerId", "=", userId)
            .where("expiresAt", ">", at)
            .executeTakeFirstOrThrow();
        const quota = settings.EMS_MEDIA_QUOTA_MIB;
        if (Number(used) + request.sizeBytes > quota * MIB) {
            throw new ProtocolError(
                "media_quota",
                `An account may have ${quota} MiB waiting on the server`,
            );
        }
        await limiter.take(NEW_BLOBS, userId);
        const blob = {
            ...request,
            announcedAt: at,
            createdAt: at,
            expiresAt: at + UNFINISHED_LIFETIME_MS,
            location: randomUUID(),
            ownerId: userId,
            storedChunks: 0,
        };
        await sql.insertInto("blobs").values(blob).execute();
        await noteRelease(sql, blob.id, deviceId);
        return blob;
    }

    return {
        async begin(request, caller) {
            if (request.sizeBytes > MEDIA_LIMITS.blobBytes) {
                throw new ProtocolError(
                    "too_large",
                    `A file may be up to ${MEDIA_LIMITS.fileBytes / MIB} MiB`,
                );
            }
            return database.write(async (sql) => {
                const begun = await sql
                    .updateTable("blobs")
                    .set({ announcedAt: now() })
                    .where((blob) =>
                        blob.and({ ...request, ownerId: caller.userId }),
                    )
                    .returningAll()
                    .executeTakeFirst();
                if (begun) return begun;
                if (await findBlob(sql, request.id, -1)) {
                    throw new ProtocolError(
                        "forbidden",
                        "That blob belongs to another message",
                    );
                }
                return reserve(sql, request, caller);
            });
        },
        async store(blob, index, chunk, { userId }) {
            if (blob.ownerId !== userId)
                throw new ProtocolError("forbidden", "That is not your upload");
            if (index < blob.storedChunks) return;
            requireNextChunk(blob, index, chunk);
            await limiter.take(CHUNKS_UP, userId);
            await blobs.put(blob.location, index, chunk);
            const isLast = index + 1 === chunkCount(blob.sizeBytes);
            const isAlive = await database.write(async (sql) => {
                const current = await findBlob(sql, blob.id, now());
                if (current?.location !== blob.location) return false;
                await sql
                    .updateTable("blobs")
                    .set({
                        announcedAt: now(),
                        expiresAt: isLast
                            ? blob.createdAt + LIMITS.relayRetentionMs
                            : current.expiresAt,
                        storedChunks: index + 1,
                    })
                    .where("id", "=", blob.id)
                    .where("storedChunks", "=", index)
                    .execute();
                return true;
            });
            if (isAlive) return;
            // It was purged while the chunk was being written.
            await blobs.remove(blob.location);
            throw blobGone();
        },
    };
}

export function findBlob(
    sql: Sql,
    id: string,
    aliveAt: number,
): Promise<BlobRow | undefined> {
    return sql
        .selectFrom("blobs")
        .selectAll()
        .where("id", "=", id)
        .where("expiresAt", ">", aliveAt)
        .executeTakeFirst();
}

function requireNextChunk(
    { sizeBytes, storedChunks }: BlobRow,
    index: number,
    chunk: Uint8Array,
): void {
    if (index !== storedChunks || index >= chunkCount(sizeBytes)) {
        throw new ProtocolError(
            "bad_request",
            `The blob has ${storedChunks} of its ${chunkCount(sizeBytes)} chunks, so chunk ${index} is not next`,
        );
    }
    const expected = chunkLength(sizeBytes, index);
    if (chunk.length !== expected) {
        throw new ProtocolError(
            "bad_request",
            `Chunk ${index} must be ${expected} bytes`,
        );
    }
}
