import * as fc from "fast-check";
import * as nodeCrypto from "node:crypto";
import { expect, test } from "vitest";

import {
    blobSize,
    chunkCount,
    chunkLength,
    chunkSpan,
    createBlobDigest,
    createNoblePrimitives,
    createNodePrimitives,
    CryptoError,
    openChunk,
    sealChunk,
    SEALED_CHUNK_BYTES,
    TAG_BYTES,
} from "../../src/index.ts";

const node = createNodePrimitives(nodeCrypto, (bytes) => Buffer.from(bytes));
const noble = createNoblePrimitives((bytes) =>
    nodeCrypto.randomFillSync(bytes),
);

const FULL = SEALED_CHUNK_BYTES - TAG_BYTES;
const RUNS = { numRuns: 25, seed: 1 };

const keys = fc.uint8Array({ maxLength: 32, minLength: 32 });
const sizes = fc.oneof(
    fc.nat(3000),
    fc
        .tuple(fc.integer({ max: 2, min: 1 }), fc.integer({ max: 2, min: -2 }))
        .map(([chunks, off]) => chunks * FULL + off),
);
const blobs = fc.record({ key: keys, size: sizes });

const fileOf = ({ key, size }) => Buffer.alloc(size, key);

function idOf(chunks, crypto = node) {
    const digest = createBlobDigest(crypto);
    for (const chunk of chunks) digest.add(chunk);
    return digest.id();
}

function sealAll(blob, file = fileOf(blob)) {
    return Array.from(
        { length: chunkCount(blobSize(blob.size)) },
        (_, index) => {
            const { length, offset } = chunkSpan(blob.size, index);
            return sealChunk(
                node,
                blob,
                index,
                file.subarray(offset, offset + length),
            );
        },
    );
}

test("what one adapter seals, the other opens and names alike", () => {
    fc.assert(
        fc.property(blobs, (blob) => {
            const chunks = sealAll(blob);
            const opened = chunks.map((chunk, index) =>
                openChunk(noble, blob, index, chunk),
            );
            expect(Buffer.concat(opened).equals(fileOf(blob))).toBe(true);
            expect(Buffer.concat(chunks).length).toBe(blobSize(blob.size));
            expect(idOf(chunks, noble)).toBe(idOf(chunks));
        }),
        RUNS,
    );
});

test("the chunks of any size cover the file exactly, and padding costs little", () => {
    fc.assert(
        fc.property(fc.nat(2 ** 28), (size) => {
            const total = blobSize(size);
            let covered = 0;
            for (let index = 0; index < chunkCount(total); index += 1) {
                const { length, offset } = chunkSpan(size, index);
                if (
                    offset !== covered ||
                    length + TAG_BYTES > chunkLength(total, index)
                )
                    return false;
                covered += length;
            }
            return covered === size && total <= size * 1.032 + 1024 + TAG_BYTES;
        }),
        { numRuns: 500, seed: 1 },
    );
    expect(blobSize(1_000_001)).toBe(blobSize(1_009_000));
});

test("a chunk that is changed, cut short, or of another size or key does not open", () => {
    fc.assert(
        fc.property(blobs, fc.nat(), (blob, spot) => {
            const chunks = sealAll(blob);
            const index = spot % chunks.length;
            const chunk = chunks[index];
            const flipped = Buffer.from(chunk);
            flipped[spot % chunk.length] ^= 1;
            for (const [claimed, bytes] of [
                [blob, flipped],
                [blob, chunk.subarray(0, spot % chunk.length)],
                [{ ...blob, size: blob.size + 1 }, chunk],
                [{ ...blob, key: blob.key.map((byte) => byte ^ 1) }, chunk],
            ])
                expect(() => openChunk(node, claimed, index, bytes)).toThrow(
                    CryptoError,
                );
        }),
        RUNS,
    );
});

test("chunks cannot be reordered, and a file cannot be passed off as its own beginning", () => {
    const blob = { key: node.randomBytes(32), size: 3 * FULL };
    const [first, second, ...rest] = sealAll(blob);
    expect(() => openChunk(node, blob, 0, second)).toThrow(CryptoError);
    expect(() => openChunk(node, { ...blob, size: FULL }, 0, first)).toThrow(
        CryptoError,
    );
    const ids = [
        [first, second, ...rest],
        [second, first, ...rest],
        [first, second],
    ].map((chunks) => idOf(chunks));
    expect(new Set(ids).size).toBe(3);
});

test("someone with the key cannot make other bytes with the same id", () => {
    fc.assert(
        fc.property(blobs, fc.nat(), (blob, spot) => {
            fc.pre(blob.size > 0);
            const forged = fileOf(blob);
            forged[spot % blob.size] ^= 1;
            expect(idOf(sealAll(blob, forged))).not.toBe(idOf(sealAll(blob)));
        }),
        RUNS,
    );
});
