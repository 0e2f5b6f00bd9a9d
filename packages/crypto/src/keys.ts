import type { Context } from "./context.ts";
import type { Primitives } from "./primitives/primitives.ts";

import { concatBytes, toBase64 } from "./bytes.ts";
import { CryptoError } from "./errors.ts";
import { KEY_BYTES } from "./primitives/primitives.ts";

const ID_BYTES = 16;
const NO_SALT = new Uint8Array(KEY_BYTES);

export interface KeyPair {
    publicKey: Uint8Array;
    secretKey: Uint8Array;
}

export function agree(
    crypto: Primitives,
    secretKey: Uint8Array,
    publicKey: Uint8Array,
): Uint8Array {
    const shared = crypto.x25519(secretKey, publicKey);
    if (!shared) throw new CryptoError("Unusable public key");
    return shared;
}

/** An X25519 pair: a new one, or the one that a 32-byte secret stands for. */
export function agreementKeyPair(
    crypto: Primitives,
    secretKey: Uint8Array = randomKey(crypto),
): KeyPair {
    return { publicKey: crypto.x25519PublicKey(secretKey), secretKey };
}

export function deriveKey(
    crypto: Primitives,
    secret: Uint8Array,
    purpose: Context,
    length: number = KEY_BYTES,
): Uint8Array {
    return crypto.hkdfSha256(secret, NO_SALT, purpose, length);
}

/** 128 random bits, as 22 characters that are safe in a URL. */
export function randomId(crypto: Primitives): string {
    return toBase64(crypto.randomBytes(ID_BYTES));
}

export function randomKey(crypto: Primitives): Uint8Array {
    return crypto.randomBytes(KEY_BYTES);
}

export function sign(
    crypto: Primitives,
    secretKey: Uint8Array,
    purpose: Context,
    message: Uint8Array,
): Uint8Array {
    return crypto.ed25519Sign(secretKey, concatBytes(purpose, message));
}

/** An Ed25519 pair: a new one, or the one that a 32-byte secret stands for. */
export function signingKeyPair(
    crypto: Primitives,
    secretKey: Uint8Array = randomKey(crypto),
): KeyPair {
    return { publicKey: crypto.ed25519PublicKey(secretKey), secretKey };
}

export function verify(
    crypto: Primitives,
    publicKey: Uint8Array,
    purpose: Context,
    message: Uint8Array,
    signature: Uint8Array,
): boolean {
    const signed = concatBytes(purpose, message);
    return crypto.ed25519Verify(publicKey, signed, signature);
}
