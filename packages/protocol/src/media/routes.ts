import { blobSize } from "@ems/crypto";
import { z } from "zod";

import type { Route } from "../routes.ts";

import { digestSchema } from "../charters/documents.ts";
import { KIB, MIB } from "../limits.ts";
import { base64Of, bytesSchema, idSchema } from "../values.ts";

const FILE_BYTES = 256 * MIB;

export const MEDIA_LIMITS = {
    blobBytes: blobSize(FILE_BYTES),
    fileBytes: FILE_BYTES,
    /** The largest blob that `POST /media` carries itself. */
    inlineBytes: 32 * KIB,
    nameLength: 255,
    /** In base64. With the longest caption, the message still fits in an envelope. */
    thumbnailLength: 5000,
} as const;

export const BLOB_MIME = "application/octet-stream";

/** `PUT` and `GET` carry one sealed chunk as the whole body. */
export const CHUNK_PATH = "/media/:id/:index";

/** The digest of the blob's chunks, in hex. */
export const blobIdSchema = z.string().regex(/^[\da-f]{64}$/, "Not a blob id");

const byId = z.object({ id: blobIdSchema });

const blobSchema = byId.extend({
    /** On this server. Chunk `n` is at `<encryptedUrl>/<n>`. */
    encryptedUrl: z.string(),
    /** Always that of sealed bytes. The file's own type is inside the message. */
    mime: z.literal(BLOB_MIME),
    sizeBytes: z.int(),
    /** An upload goes on from here. */
    storedChunks: z.int().min(0),
});

export const mediaRoutes = {
    release: {
        access: "device",
        input: byId,
        method: "POST",
        output: z.object({}),
        path: "/media/:id/release",
        summary: "This device has the blob, or no longer wants it",
    },
    upload: {
        access: "device",
        input: byId.extend({
            ciphertext: base64Of(
                bytesSchema(MEDIA_LIMITS.inlineBytes, 1),
            ).optional(),
            /** The recipient's user id, or the channel's or group's id. */
            conversationId: z.union([idSchema, digestSchema]),
            messageId: idSchema,
            sizeBytes: z.int().min(1),
        }),
        method: "POST",
        output: blobSchema,
        path: "/media",
        summary:
            "Upload a small encrypted blob, or start or resume a larger one, whose chunks follow by PUT",
    },
    withdraw: {
        access: "device",
        input: byId,
        method: "DELETE",
        output: z.object({}),
        path: "/media/:id",
        summary: "Delete a blob that you uploaded",
    },
} as const satisfies Record<string, Route>;
