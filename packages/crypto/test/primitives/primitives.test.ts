import { ED25519_TORSION_SUBGROUP } from "@noble/curves/ed25519.js";
import * as fc from "fast-check";
import { describe, expect, test } from "vitest";

import { utf8ToBytes } from "../../src/index.ts";
import { adapters, fromHex, noble, node, toHex } from "../support/adapters.ts";

describe.each(adapters)("the %s adapter", (_, crypto) => {
    test("X25519, RFC 7748 §6.1", () => {
        const alice = fromHex(
            "77076d0a7318a57d3c16c17251b26645df4c2f87ebc0992ab177fba51db92c2a",
        );
        const bob = fromHex(
            "de9edb7d7b7dc1b4d35b61c2ece435373f8343c85b78674dadfc7e146f882b4f",
        );
        expect(toHex(crypto.x25519PublicKey(alice))).toBe(
            "8520f0098930a754748b7ddcb43ef75a0dbf3a0d26381af4eba4a98eaa9b4e6a",
        );
        expect(toHex(crypto.x25519(alice, bob))).toBe(
            "4a5d9d5ba4ce2de1728e3bf480350f25e07e21c947d19e3376f09b3c1e161742",
        );
    });

    test("Ed25519, RFC 8032 §7.1, test 2", () => {
        const secret = fromHex(
            "4ccd089b28ff96da9db6c346ec114e0f5b8a319f35aba624da8cf6ed4fb8a6fb",
        );
        const publicKey = crypto.ed25519PublicKey(secret);
        const signature = crypto.ed25519Sign(secret, fromHex("72"));
        expect(toHex(publicKey)).toBe(
            "3d4017c3e843895a92b70aa74d1b7ebc9c982ccf2ec4968cc0cd55f12af4660c",
        );
        expect(toHex(signature)).toBe(
            "92a009a9f0d4cab8720e820b5f642540a2b27b5416503f8fb3762223ebdb69da085ac1e43e15996e458f3613d0f11d8c387b2eaeb4302aeeb00d291612bb0c00",
        );
        expect(crypto.ed25519Verify(publicKey, fromHex("72"), signature)).toBe(
            true,
        );
        expect(crypto.ed25519Verify(publicKey, fromHex("73"), signature)).toBe(
            false,
        );
    });

    test("ChaCha20-Poly1305, RFC 8439 §2.8.2", () => {
        const input = {
            associatedData: fromHex("50515253c0c1c2c3c4c5c6c7"),
            key: Uint8Array.from({ length: 32 }, (_, index) => 0x80 + index),
            nonce: fromHex("070000004041424344454647"),
        };
        const plaintext = utf8ToBytes(
            "Ladies and Gentlemen of the class of '99: If I could offer you only one tip for the future, sunscreen would be it.",
        );
        const sealed = crypto.chachaEncrypt(input, plaintext);
        expect(toHex(sealed)).toMatch(
            /^d31a8d34648e60db7b86afbc53ef7ec2.*1ae10b594f09e26a7e902ecbd0600691$/,
        );
        expect(toHex(crypto.chachaDecrypt(input, sealed))).toBe(
            toHex(plaintext),
        );
    });

    test("HKDF, RFC 5869 A.1", () => {
        const key = crypto.hkdfSha256(
            fromHex("0b".repeat(22)),
            fromHex("000102030405060708090a0b0c"),
            fromHex("f0f1f2f3f4f5f6f7f8f9"),
            42,
        );
        expect(toHex(key)).toBe(
            "3cb25f25faacd57a90434f64d0362f2a2d2d0a90cf1a5a4c5db02d56ecc4c5bf34007208d5b887185865",
        );
    });

    test("HMAC, RFC 4231 §4.3, and SHA-256, RFC 6234", () => {
        const mac = crypto.hmacSha256(
            utf8ToBytes("Jefe"),
            utf8ToBytes("what do ya want for nothing?"),
        );
        expect(toHex(mac)).toBe(
            "5bdcc146bf60754e6a042426089575c75a003f089d2739839dec58b964ec3843",
        );
        expect(toHex(crypto.sha256(utf8ToBytes("abc")))).toBe(
            "ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad",
        );
    });

    // RFC 9106's own vector needs a secret and associated data, which the interface leaves out.
    test("Argon2id, a vector of the reference implementation", async () => {
        const cost = { memoryKiB: 256, parallelism: 1, passes: 2 };
        const key = await crypto.argon2id(
            utf8ToBytes("password"),
            utf8ToBytes("somesalt"),
            cost,
        );
        expect(toHex(key)).toBe(
            "9dfeb910e80bad0311fee20f9c0e2b12c17987b4cac90c2ef54d5b3021c68bfe",
        );
    });

    test("refuses keys for which anyone can sign or agree", () => {
        const identity = `01${"00".repeat(31)}`;
        const forgery = fromHex(identity + "00".repeat(32));
        const nonCanonical = [
            `ee${"ff".repeat(30)}7f`,
            `01${"00".repeat(30)}80`,
        ];
        for (const key of [...ED25519_TORSION_SUBGROUP, ...nonCanonical]) {
            for (let message = 0; message < 16; message += 1) {
                expect(
                    crypto.ed25519Verify(
                        fromHex(key),
                        Uint8Array.of(message),
                        forgery,
                    ),
                ).toBe(false);
            }
        }
        for (const key of ["00".repeat(32), identity, "09"]) {
            expect(
                crypto.x25519(crypto.randomBytes(32), fromHex(key)),
            ).toBeUndefined();
        }
    });
});

test("the adapters agree byte for byte, on views into larger buffers too", () => {
    const bytes = (minLength, maxLength = minLength) =>
        fc
            .uint8Array({ maxLength, minLength })
            .map((array) => Uint8Array.of(7, ...array, 7).subarray(1, -1));
    fc.assert(
        fc.property(
            bytes(32),
            bytes(32),
            bytes(12),
            bytes(0, 300),
            bytes(0, 40),
            (key, other, nonce, message, extra) => {
                const aead = { associatedData: extra, key, nonce };
                const results = [noble, node].map((crypto) =>
                    [
                        crypto.chachaEncrypt(aead, message),
                        crypto.chachaDecrypt(
                            aead,
                            noble.chachaEncrypt(aead, message),
                        ),
                        crypto.chachaDecrypt(aead, extra),
                        crypto.ed25519PublicKey(key),
                        crypto.ed25519Sign(key, message),
                        crypto.hkdfSha256(key, other, extra, 64),
                        crypto.hmacSha256(key, message),
                        crypto.sha256(message),
                        crypto.x25519(key, other),
                        crypto.x25519PublicKey(key),
                    ].map((result) => result && toHex(result)),
                );
                expect(results[0]).toEqual(results[1]);
            },
        ),
        { numRuns: 60, seed: 1 },
    );
});
