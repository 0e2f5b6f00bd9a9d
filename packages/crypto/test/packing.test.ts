import * as fc from "fast-check";
import { expect, test } from "vitest";

import { CryptoError, pack, unpack } from "../src/index.ts";
import { isPlainPack, MAX_PACKED_DEPTH } from "../src/plain-pack.ts";
import { anyValue, damaged } from "./support/fuzz.ts";

const nested = (depth) => (depth === 0 ? 0 : [nested(depth - 1)]);

test("whatever is packed unpacks, and no part of it does", () => {
    fc.assert(
        fc.property(anyValue, fc.nat(), (value, cut) => {
            const bytes = pack(value);
            expect(isPlainPack(bytes)).toBe(true);
            expect(isPlainPack(bytes.subarray(0, cut % bytes.length))).toBe(
                false,
            );
            expect(isPlainPack(Uint8Array.of(...bytes, 0))).toBe(false);
        }),
        { numRuns: 500, seed: 1 },
    );
});

test.each([0, 15, 16, 31, 32, 255, 256, 65_535, 65_536])(
    "lists, maps, texts and bytes of length %i come back",
    (length) => {
        const list = Array.from({ length }, (_, index) => -index - 1);
        const value = [
            list,
            { ...list },
            "a".repeat(length),
            Buffer.alloc(length),
            undefined,
        ];
        const bytes = Buffer.from(pack(value));
        expect(bytes.equals(pack(unpack(bytes)))).toBe(true);
    },
);

test("nesting has a limit", () => {
    const deepest = nested(MAX_PACKED_DEPTH);
    expect(unpack(pack(deepest))).toEqual(deepest);
    expect(() => unpack(pack([deepest]))).toThrow(CryptoError);
    expect(() => unpack(Buffer.alloc(1e6, 0x91))).toThrow(CryptoError);
});

test.each([
    ["an error", [0xd4, 0x65, 0, 0x90]],
    ["a regular expression", [0xd4, 0x78, 0, 0x91, 0xa1, 0x61]],
    ["a record", [0xd4, 0x72, 0x40, 0x91, 0xa1, 0x61, 1]],
    ["a set", [0xd4, 0x73, 0, 0x90]],
    ["a date", [0xd6, 0xff, 0, 0, 0, 1]],
    ["a big integer", [0xc7, 1, 0x42, 1]],
    ["the unused type", [0xc1]],
])("%s is refused", (_, bytes) => {
    expect(() => unpack(Uint8Array.of(0x91, ...bytes))).toThrow(CryptoError);
});

test("damaged bytes leave nothing behind for the next value", () => {
    const sample = { list: [1, "two", { three: 3.5 }], text: "é".repeat(40) };
    const bytes = Buffer.from(pack(sample));
    fc.assert(
        fc.property(damaged(bytes), (input) => {
            try {
                unpack(input);
            } catch (error) {
                expect(error).toBeInstanceOf(CryptoError);
            }
            expect(unpack(bytes)).toEqual(sample);
        }),
        { numRuns: 1000, seed: 2 },
    );
});
