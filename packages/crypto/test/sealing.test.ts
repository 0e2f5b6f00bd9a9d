import * as fc from "fast-check";
import { expect, test } from "vitest";

import {
    agreementKeyPair,
    context,
    CryptoError,
    deriveKey,
    pad,
    randomKey,
    seal,
    sealTo,
    unpad,
    unseal,
    unsealWith,
} from "../src/index.ts";
import { fromHex, noble, node, toHex } from "./support/adapters.ts";

const SEEDED = { numRuns: 40, seed: 2 };
const key = randomKey(node);
const recipient = agreementKeyPair(node);

test.each([
    [
        "a key",
        (purpose, bytes) => seal(node, key, purpose, bytes),
        (purpose, bytes) => unseal(noble, key, purpose, bytes),
    ],
    [
        "a recipient",
        (purpose, bytes) => sealTo(noble, recipient.publicKey, purpose, bytes),
        (purpose, bytes) => unsealWith(node, recipient, purpose, bytes),
    ],
])(
    "what is sealed for %s opens only whole, and in its own context",
    (_, close, open) => {
        fc.assert(
            fc.property(
                fc.uint8Array(),
                fc.nat(),
                fc.integer({ max: 255, min: 1 }),
                (plaintext, at, flip) => {
                    const purpose = context("test", "ab", "c");
                    const sealed = close(purpose, plaintext);
                    expect(toHex(open(purpose, sealed))).toBe(toHex(plaintext));
                    expect(() =>
                        open(context("test", "a", "bc"), sealed),
                    ).toThrow(CryptoError);
                    expect(() =>
                        open(purpose, sealed.subarray(0, at % sealed.length)),
                    ).toThrow(CryptoError);
                    sealed[at % sealed.length] ^= flip;
                    expect(() => open(purpose, sealed)).toThrow(CryptoError);
                },
            ),
            SEEDED,
        );
    },
);

test("contexts keep their bytes, which every stored key and seal depends on", () => {
    const parts = ["é", 300, 1_800_000_000_000];
    const bytes = "9601a5656d732f78a2c3a9cd012ccb427a3185c5000000c40101";
    expect(toHex(context("x", ...parts, Uint8Array.of(1)))).toBe(bytes);
    expect(toHex(context("x", ...parts, Buffer.of(1)))).toBe(bytes);
    expect(
        toHex(deriveKey(node, key, context("x", ...parts, Buffer.of(1)))),
    ).toBe(
        toHex(noble.hkdfSha256(key, new Uint8Array(32), fromHex(bytes), 32)),
    );
});

test("padding hides short lengths, costs little on long ones, and comes off exactly", () => {
    expect(pad(new Uint8Array(1)).length).toBe(pad(new Uint8Array(159)).length);
    fc.assert(
        fc.property(
            fc.nat(100_000),
            fc.constantFrom(0, 0x80, 7),
            (length, fill) => {
                const padded = pad(new Uint8Array(length).fill(fill));
                expect(padded.length).toBeLessThanOrEqual(length * 1.125 + 161);
                expect(unpad(padded).length).toBe(length);
            },
        ),
        SEEDED,
    );
    expect(() => unpad(new Uint8Array(160))).toThrow(CryptoError);
});
