import { chunkCount, chunkLength, createBlobDigest } from "@ems/crypto";
import { MEDIA_LIMITS, mediaRoutes } from "@ems/protocol";
import { omit } from "es-toolkit";
import { createStore } from "zustand/vanilla";

import type { Core } from "../core.ts";
import type { ReadonlyStore } from "../support/store.ts";
import type { BlobRow } from "./blobs.ts";

import { ClientError, failureCode } from "../errors.ts";
import { parseBlobName } from "./attachment.ts";
import { findBlob, updateBlob } from "./blobs.ts";
import { exchangeChunk } from "./wire.ts";

/** How far each moving blob has come, from 0 to 1, by `blobNameOf`. */
export type TransferProgress = Readonly<Record<string, number>>;

/** Moves blobs a chunk at a time, going on from wherever the last try stopped. */
export interface Transfers {
    /** Resolves once the blob is stored whole, and is the one that its id names. */
    download(name: string): Promise<void>;
    progress: ReadonlyStore<TransferProgress>;
    /** Resolves once nothing more will be written. The transfer fails with `cancelled`. */
    stop(name: string): Promise<void>;
    upload(
        name: string,
        message: { conversationId: string; messageId: string },
    ): Promise<void>;
}

interface Run {
    /** Reports the chunks that are done, and throws if the transfer has been stopped. */
    reach: (chunks: number) => void;
    signal: AbortSignal;
}

export function createTransfers({
    crypto,
    http,
    lifetime,
    platform: { files },
    storage,
}: Core): Transfers {
    const progress = createStore<TransferProgress>(() => ({}));
    const running = new Map<
        string,
        { controller: AbortController; done: Promise<void> }
    >();
    lifetime.onEnd(() => {
        for (const { controller } of running.values()) controller.abort();
    });

    /** A blob has one transfer at a time, which everyone who asks for it shares. */
    function share(
        name: string,
        work: (blob: BlobRow, run: Run) => Promise<void>,
    ): Promise<void> {
        const shared = running.get(name);
        if (shared) return shared.done;
        const controller = new AbortController();
        const { signal } = controller;
        const total = chunkCount(parseBlobName(name).sizeBytes);
        function reach(chunks: number): void {
            if (signal.aborted) throw new ClientError("cancelled");
            progress.setState({ [name]: chunks / total });
        }
        async function run(): Promise<void> {
            try {
                const blob = await storage.read((r) => findBlob(r, name));
                if (!blob || blob.state === "dropped")
                    throw new ClientError("cancelled");
                await work(blob, { reach, signal });
            } catch (error) {
                if (lifetime.isOver()) throw new ClientError("closed");
                throw signal.aborted ? new ClientError("cancelled") : error;
            } finally {
                running.delete(name);
                progress.setState((all) => omit(all, [name]), true);
            }
        }
        const done = run();
        running.set(name, { controller, done });
        return done;
    }

    async function fetchChunks(
        { folder, name }: BlobRow,
        { reach, signal }: Run,
    ): Promise<void> {
        const { id, sizeBytes } = parseBlobName(name);
        const digest = createBlobDigest(crypto);
        for (let index = 0; index < chunkCount(sizeBytes); index += 1) {
            reach(index);
            const length = chunkLength(sizeBytes, index);
            let chunk = await files.readChunk(folder, index);
            if (chunk?.length !== length) {
                chunk = await exchangeChunk(http, id, index, signal);
                if (chunk.length !== length) break;
                await files.writeChunk(folder, index, chunk);
            }
            digest.add(chunk);
            if (index + 1 === chunkCount(sizeBytes) && digest.id() === id)
                return;
        }
        throw new ClientError("media_damaged");
    }

    async function download(blob: BlobRow, run: Run): Promise<void> {
        if (blob.state === "stored") return;
        const setState = (state: BlobRow["state"]): Promise<void> =>
            storage.write((tx) =>
                updateBlob(tx, blob.name, ["absent", "wanted"], { state }),
            );
        try {
            await fetchChunks(blob, run);
        } catch (error) {
            if (["media_damaged", "media_gone"].includes(failureCode(error))) {
                await files.removeFolder(blob.folder);
                await setState("absent");
            }
            throw error;
        }
        await setState("stored");
    }

    async function readOwn(folder: string, index: number): Promise<Uint8Array> {
        const chunk = await files.readChunk(folder, index);
        if (!chunk) throw new ClientError("media_damaged");
        return chunk;
    }

    return {
        download: (name) => share(name, download),
        progress,
        async stop(name) {
            const transfer = running.get(name);
            transfer?.controller.abort();
            await transfer?.done.catch(() => undefined);
        },
        upload: (name, message) =>
            share(name, async ({ folder }, { reach, signal }) => {
                const { id, sizeBytes } = parseBlobName(name);
                reach(0);
                // Asked before every try, so a blob that was purged meanwhile goes up again.
                const { storedChunks } = await http.call(mediaRoutes.upload, {
                    ...message,
                    ciphertext:
                        sizeBytes <= MEDIA_LIMITS.inlineBytes
                            ? await readOwn(folder, 0)
                            : undefined,
                    id,
                    sizeBytes,
                });
                const count = chunkCount(sizeBytes);
                for (let index = storedChunks; index < count; index += 1) {
                    reach(index);
                    const chunk = await readOwn(folder, index);
                    await exchangeChunk(http, id, index, signal, chunk);
                }
            }),
    };
}
