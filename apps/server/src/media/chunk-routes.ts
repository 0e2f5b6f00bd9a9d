import type { FastifyInstance, FastifyRequest } from "fastify";

import {
    BLOB_MIME,
    blobIdSchema,
    CHUNK_PATH,
    chunkCount,
    DAY_MS,
    parseInput,
} from "@ems/protocol";
import { z } from "zod";

import type { DeviceLogin } from "../auth/logins.ts";
import type { TokenService } from "../auth/tokens.ts";
import type { Rate } from "../limits/limiter.ts";
import type { Services } from "../services.ts";
import type { BlobStore } from "./blob-store.ts";
import type { Uploads } from "./uploads.ts";

import { requireDevice } from "../auth/logins.ts";
import { bearerToken } from "../http/endpoint.ts";
import { RATES } from "../limits/rates.ts";
import { blobGone, findBlob } from "./uploads.ts";

const CALLER = "caller";

const CHUNKS_DOWN: Rate = {
    count: 100_000,
    perMs: DAY_MS,
    what: "downloaded chunks",
};

const paramsSchema = z.object({
    id: blobIdSchema,
    index: z
        .string()
        .regex(/^\d{1,6}$/, "Not a chunk's number")
        .transform(Number),
});

const chunkSchema = z.instanceof(Uint8Array, {
    error: `The body must be ${BLOB_MIME}`,
});

/** Whoever is signed in and knows a blob's id may fetch it. Only its message says the id. */
export function mountChunkRoutes(
    app: FastifyInstance,
    { database, limiter, now }: Services,
    tokens: TokenService,
    blobs: BlobStore,
    uploads: Uploads,
): void {
    async function read(request: FastifyRequest) {
        const { id, index } = parseInput(paramsSchema, request.params);
        const blob = await findBlob(database.read, id, now());
        if (!blob) throw blobGone();
        return {
            blob,
            caller: request.getDecorator<DeviceLogin>(CALLER),
            index,
        };
    }

    // A scope of its own, so that no other route takes a body of bytes.
    void app.register((scope, _, done) => {
        scope.decorateRequest(CALLER);
        scope.addContentTypeParser(
            BLOB_MIME,
            { parseAs: "buffer" },
            (_, body, parsed) => {
                parsed(null, body);
            },
        );
        scope.addHook("onRequest", async (request, reply) => {
            const login = await tokens.authenticate(bearerToken(request));
            await limiter.take(RATES.requests, login.userId);
            request.setDecorator(CALLER, requireDevice(login));
            reply.header("cache-control", "no-store");
        });
        scope.put(CHUNK_PATH, async (request) => {
            const { blob, caller, index } = await read(request);
            const chunk = parseInput(chunkSchema, request.body);
            await uploads.store(blob, index, chunk, caller);
            return {};
        });
        scope.get(CHUNK_PATH, async (request, reply) => {
            const { blob, caller, index } = await read(request);
            await limiter.take(CHUNKS_DOWN, caller.userId);
            const chunk =
                blob.storedChunks === chunkCount(blob.sizeBytes) &&
                (await blobs.get(blob.location, index));
            if (!chunk) throw blobGone();
            return reply.type(BLOB_MIME).send(chunk);
        });
        done();
    });
}
