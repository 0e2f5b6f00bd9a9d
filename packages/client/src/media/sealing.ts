import type { Primitives } from "@ems/crypto";

import {
    blobSize,
    chunkCount,
    chunkSpan,
    createBlobDigest,
    fromBase64,
    openChunk,
    randomKey,
    sealChunk,
    toBase64,
    unlessRefused,
} from "@ems/crypto";

import type { Attachment } from "./attachment.ts";
import type { ByteSource, Files, PlaintextFile } from "./files.ts";

import { ClientError } from "../errors.ts";

interface Tools {
    crypto: Primitives;
    files: Files;
    /** Called before each chunk with the fraction done. It throws to stop the work. */
    onStep: (fraction: number) => void;
}

/** Seals a file into a folder of chunks, under a new key. */
export async function sealFile(
    { crypto, files, onStep }: Tools,
    source: ByteSource,
    folder: string,
): Promise<Pick<Attachment, "blobId" | "key" | "size">> {
    const { size } = source;
    const key = randomKey(crypto);
    const digest = createBlobDigest(crypto);
    await eachChunk(size, onStep, async (index) => {
        const { length, offset } = chunkSpan(size, index);
        const plaintext = await source.read(offset, length);
        if (plaintext.length !== length)
            throw new ClientError("file_unreadable");
        const sealed = sealChunk(crypto, { key, size }, index, plaintext);
        digest.add(sealed);
        await files.writeChunk(folder, index, sealed);
    });
    return { blobId: digest.id(), key: toBase64(key), size };
}

export async function unsealFile(
    { crypto, files, onStep }: Tools,
    { key, size }: Attachment,
    folder: string,
    output: PlaintextFile,
): Promise<void> {
    const blob = { key: fromBase64(key), size };
    await eachChunk(size, onStep, async (index) => {
        const sealed = await files.readChunk(folder, index);
        const plaintext =
            sealed &&
            unlessRefused(() => openChunk(crypto, blob, index, sealed));
        if (!plaintext) throw new ClientError("media_damaged");
        await output.append(plaintext);
    });
}

async function eachChunk(
    size: number,
    onStep: Tools["onStep"],
    work: (index: number) => Promise<void>,
): Promise<void> {
    const count = chunkCount(blobSize(size));
    for (let index = 0; index < count; index += 1) {
        onStep(index / count);
        await work(index);
    }
    onStep(1);
}
