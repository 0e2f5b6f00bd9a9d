import { BLOB_MIME, mediaRoutes } from "@ems/protocol";

import type { TokenService } from "../auth/tokens.ts";
import type { Feature } from "../feature.ts";
import type { Services } from "../services.ts";

import { endpoint } from "../http/endpoint.ts";
import { mountChunkRoutes } from "./chunk-routes.ts";
import { createPurger, expireBlobs, releaseBlob } from "./purging.ts";
import { createUploads, findBlob } from "./uploads.ts";

export function createMedia(services: Services, tokens: TokenService): Feature {
    const { blobs, database, now } = services;
    const uploads = createUploads(services, blobs);
    const { purge, sweep } = createPurger(services, blobs);

    return {
        departure: { settle: sweep },
        endpoints: [
            endpoint(
                mediaRoutes.upload,
                async ({ ciphertext, ...request }, caller) => {
                    const { id, sizeBytes } = request;
                    await purge(id);
                    const blob = await uploads.begin(request, caller);
                    if (ciphertext)
                        await uploads.store(blob, 0, ciphertext, caller);
                    return {
                        encryptedUrl: `/media/${id}`,
                        id,
                        mime: BLOB_MIME,
                        sizeBytes,
                        storedChunks: blob.storedChunks || (ciphertext ? 1 : 0),
                    } as const;
                },
            ),
            endpoint(mediaRoutes.release, async ({ id }, caller) => {
                await database.write(async (sql) => {
                    const blob = await findBlob(sql, id, now());
                    if (blob) await releaseBlob(sql, blob, caller);
                });
                await purge(id);
            }),
            endpoint(mediaRoutes.withdraw, async ({ id }, { userId }) => {
                await database.write((sql) =>
                    expireBlobs(sql, { id, ownerId: userId }),
                );
                await purge(id);
            }),
        ],
        mount(app) {
            mountChunkRoutes(app, services, tokens, blobs, uploads);
        },
        sweep,
    };
}
