import { ED25519_TORSION_SUBGROUP } from "@noble/curves/ed25519.js";
import { bytesToHex } from "@noble/hashes/utils.js";

import type {
    AeadStream,
    Curve,
    ExportableKey,
    NodeCryptoApi,
} from "./node-api.ts";
import type { Primitives } from "./primitives.ts";

import { concatBytes } from "../bytes.ts";
import { KEY_BYTES, TAG_BYTES, unlessRefused } from "./primitives.ts";

const CHACHA = "chacha20-poly1305";
const TAGGED = { authTagLength: TAG_BYTES };

// Little-endian y coordinates of 2^255 - 19 and above.
const NON_CANONICAL_Y = /^(e[d-f]|f.)(ff){30}7f$/;

/** Native crypto: pass `node:crypto` in Node, and react-native-quick-crypto on a phone. */
export function createNodePrimitives<
    Key extends ExportableKey,
    Buffer,
    SecretKey = Key,
>(
    api: NodeCryptoApi<Key, NoInfer<Buffer>, SecretKey>,
    toBuffer: (bytes: Uint8Array) => Buffer,
): Primitives {
    // Importing a secret key costs as much as using it. Entries die with the bytes they belong to.
    const imported = {
        ed25519: new WeakMap<Uint8Array, SecretKey>(),
        x25519: new WeakMap<Uint8Array, SecretKey>(),
    };

    function importSecret(curve: Curve, key: Uint8Array): SecretKey {
        const keyObject =
            imported[curve].get(key) ??
            api.createPrivateKey({
                asymmetricKeyType: curve,
                format: "raw-private",
                key: toBuffer(key),
            });
        imported[curve].set(key, keyObject);
        return keyObject;
    }

    const importPublic = (curve: Curve, key: Uint8Array): Key =>
        api.createPublicKey({
            asymmetricKeyType: curve,
            format: "raw-public",
            key: toBuffer(key),
        });

    const publicKeyOf = (curve: Curve, secretKey: Uint8Array): Uint8Array =>
        api
            .createPublicKey(importSecret(curve, secretKey))
            .export({ format: "raw-public" });

    return {
        argon2id: (password, salt, cost) =>
            new Promise((resolve, reject) => {
                const parameters = {
                    memory: cost.memoryKiB,
                    message: password,
                    nonce: salt,
                    parallelism: cost.parallelism,
                    passes: cost.passes,
                    tagLength: KEY_BYTES,
                };
                api.argon2("argon2id", parameters, (error, key) => {
                    if (error) reject(error);
                    else resolve(key);
                });
            }),
        chachaDecrypt: ({ associatedData, key, nonce }, ciphertext) =>
            unlessRefused(() => {
                const body = ciphertext.subarray(0, -TAG_BYTES);
                const cipher = api.createDecipheriv(CHACHA, key, nonce, TAGGED);
                cipher.setAuthTag(ciphertext.subarray(-TAG_BYTES));
                return runCipher(cipher, associatedData, body);
            }),
        chachaEncrypt({ associatedData, key, nonce }, plaintext) {
            const cipher = api.createCipheriv(CHACHA, key, nonce, TAGGED);
            const body = runCipher(cipher, associatedData, plaintext);
            return concatBytes(body, cipher.getAuthTag());
        },
        ed25519PublicKey: (secretKey) => publicKeyOf("ed25519", secretKey),
        ed25519Sign: (secretKey, message) =>
            api.sign(null, message, importSecret("ed25519", secretKey)),
        ed25519Verify: (publicKey, message, signature) =>
            !isWeakSigningKey(publicKey) &&
            (unlessRefused(() =>
                api.verify(
                    null,
                    message,
                    importPublic("ed25519", publicKey),
                    signature,
                ),
            ) ??
                false),
        hkdfSha256: (secret, salt, info, length) =>
            new Uint8Array(api.hkdfSync("sha256", secret, salt, info, length)),
        hmacSha256: (key, message) =>
            api.createHmac("sha256", key).update(message).digest(),
        randomBytes: (length) => api.randomBytes(length),
        sha256: (message) => api.createHash("sha256").update(message).digest(),
        x25519(secretKey, publicKey) {
            const shared = unlessRefused(() =>
                api.diffieHellman({
                    privateKey: importSecret("x25519", secretKey),
                    publicKey: importPublic("x25519", publicKey),
                }),
            );
            return shared?.some((byte) => byte !== 0) ? shared : undefined;
        },
        x25519PublicKey: (secretKey) => publicKeyOf("x25519", secretKey),
    };
}

/** OpenSSL accepts these keys, for which anyone can sign; strict @noble does not. */
function isWeakSigningKey(publicKey: Uint8Array): boolean {
    const withoutSign = Uint8Array.from(publicKey, (byte, index) =>
        index === KEY_BYTES - 1 ? byte & 0x7f : byte,
    );
    const y = bytesToHex(withoutSign);
    return NON_CANONICAL_Y.test(y) || ED25519_TORSION_SUBGROUP.includes(y);
}

/**
 * An empty buffer can reach OpenSSL as a null pointer on a phone, which some versions read as
 * "finish now", so empty parts are left out.
 */
function runCipher(
    cipher: AeadStream,
    associatedData: Uint8Array,
    input: Uint8Array,
): Uint8Array {
    if (associatedData.length > 0) {
        cipher.setAAD(associatedData, { plaintextLength: input.length });
    }
    const output = input.length > 0 ? cipher.update(input) : new Uint8Array(0);
    cipher.final();
    return output;
}
