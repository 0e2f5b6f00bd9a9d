import { bytesToHex } from "@noble/ciphers/utils.js";

import type { AeadInput, Primitives } from "../primitives/primitives.ts";

import { context } from "../context.ts";
import { CryptoError } from "../errors.ts";
import { TAG_BYTES } from "../primitives/primitives.ts";

export const SEALED_CHUNK_BYTES = 512 * 1024;

const PLAIN_CHUNK_BYTES = SEALED_CHUNK_BYTES - TAG_BYTES;
const SMALLEST_PADDING_STEP = 1024;

/** Takes a blob's sealed chunks in order, and gives its id. */
export interface BlobDigest {
    add(sealed: Uint8Array): void;
    id(): string;
}

/** A key is random and seals one file, once: the nonces are the chunks' numbers. */
export interface BlobKey {
    key: Uint8Array;
    /** Of the file, before padding. */
    size: number;
}

/** The size of the blob that a file becomes: padded by up to a thirty-second, with a tag a chunk. */
export function blobSize(size: number): number {
    const padded = paddedSize(size);
    return padded + Math.ceil(padded / PLAIN_CHUNK_BYTES) * TAG_BYTES;
}

export function chunkCount(blobBytes: number): number {
    return Math.ceil(blobBytes / SEALED_CHUNK_BYTES);
}

export function chunkLength(blobBytes: number, index: number): number {
    return Math.min(SEALED_CHUNK_BYTES, blobBytes - index * SEALED_CHUNK_BYTES);
}

/** The part of the file that a chunk holds. One that is all padding holds nothing. */
export function chunkSpan(
    size: number,
    index: number,
): { length: number; offset: number } {
    const offset = Math.min(size, index * PLAIN_CHUNK_BYTES);
    return { length: Math.min(PLAIN_CHUNK_BYTES, size - offset), offset };
}

/** Everyone who gets a message has its key, so only the id can prove that the bytes are its author's. */
export function createBlobDigest(crypto: Primitives): BlobDigest {
    let chain: Uint8Array = new Uint8Array();
    return {
        add(sealed) {
            chain = crypto.sha256(
                context("blob-id", chain, crypto.sha256(sealed)),
            );
        },
        id: () => bytesToHex(chain),
    };
}

/** Throws unless this is that very chunk of a file of that very size. */
export function openChunk(
    crypto: Primitives,
    blob: BlobKey,
    index: number,
    sealed: Uint8Array,
): Uint8Array {
    const padded =
        sealed.length === chunkLength(blobSize(blob.size), index) &&
        crypto.chachaDecrypt(inputFor(blob, index), sealed);
    if (!padded) throw new CryptoError("The chunk does not open");
    return padded.subarray(0, chunkSpan(blob.size, index).length);
}

/** `plaintext` is the file's `chunkSpan`. */
export function sealChunk(
    crypto: Primitives,
    blob: BlobKey,
    index: number,
    plaintext: Uint8Array,
): Uint8Array {
    const padded = new Uint8Array(
        chunkLength(blobSize(blob.size), index) - TAG_BYTES,
    );
    padded.set(plaintext);
    return crypto.chachaEncrypt(inputFor(blob, index), padded);
}

function inputFor({ key, size }: BlobKey, index: number): AeadInput {
    const nonce = new Uint8Array(12);
    new DataView(nonce.buffer).setUint32(8, index);
    return { associatedData: context("blob-chunk", size), key, nonce };
}

function paddedSize(size: number): number {
    const step = Math.max(SMALLEST_PADDING_STEP, 2 ** (26 - Math.clz32(size)));
    return Math.max(1, Math.ceil(size / step)) * step;
}
