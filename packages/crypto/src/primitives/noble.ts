import { chacha20poly1305 } from "@noble/ciphers/chacha.js";
import { ed25519, x25519 } from "@noble/curves/ed25519.js";
import { argon2idAsync } from "@noble/hashes/argon2.js";
import { hkdf } from "@noble/hashes/hkdf.js";
import { hmac } from "@noble/hashes/hmac.js";
import { sha256 } from "@noble/hashes/sha2.js";

import type { Primitives } from "./primitives.ts";

import { KEY_BYTES, unlessRefused } from "./primitives.ts";

/** Pure JavaScript, for browsers. `fillRandom` is the platform's `getRandomValues`. */
export function createNoblePrimitives(
    fillRandom: (bytes: Uint8Array<ArrayBuffer>) => Uint8Array,
): Primitives {
    return {
        argon2id: (password, salt, cost) =>
            argon2idAsync(password, salt, {
                dkLen: KEY_BYTES,
                m: cost.memoryKiB,
                p: cost.parallelism,
                t: cost.passes,
            }),
        chachaDecrypt: ({ associatedData, key, nonce }, ciphertext) =>
            unlessRefused(() =>
                chacha20poly1305(key, nonce, associatedData).decrypt(
                    ciphertext,
                ),
            ),
        chachaEncrypt: ({ associatedData, key, nonce }, plaintext) =>
            chacha20poly1305(key, nonce, associatedData).encrypt(plaintext),
        ed25519PublicKey: (secretKey) => ed25519.getPublicKey(secretKey),
        ed25519Sign: (secretKey, message) => ed25519.sign(message, secretKey),
        ed25519Verify: (publicKey, message, signature) =>
            unlessRefused(() =>
                ed25519.verify(signature, message, publicKey, {
                    zip215: false,
                }),
            ) ?? false,
        hkdfSha256: (secret, salt, info, length) =>
            hkdf(sha256, secret, salt, info, length),
        hmacSha256: (key, message) => hmac(sha256, key, message),
        randomBytes: (length) => fillRandom(new Uint8Array(length)),
        sha256: (message) => sha256(message),
        x25519: (secretKey, publicKey) =>
            unlessRefused(() => x25519.getSharedSecret(secretKey, publicKey)),
        x25519PublicKey: (secretKey) => x25519.getPublicKey(secretKey),
    };
}
