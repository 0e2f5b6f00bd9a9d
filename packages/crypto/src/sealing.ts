import type { Context } from "./context.ts";
import type { KeyPair } from "./keys.ts";
import type { AeadInput, Primitives } from "./primitives/primitives.ts";

import { concatBytes } from "./bytes.ts";
import { context } from "./context.ts";
import { CryptoError } from "./errors.ts";
import { agree, agreementKeyPair, deriveKey } from "./keys.ts";
import { KEY_BYTES, TAG_BYTES } from "./primitives/primitives.ts";

const SEAL_VERSION = 1;
const NONCE_BYTES = 12;
const HEADER_BYTES = 1 + NONCE_BYTES;

export const SEAL_OVERHEAD_BYTES = HEADER_BYTES + TAG_BYTES;

/** `version | random nonce | ChaCha20-Poly1305`. Safe for 2^32 seals under one key. */
export function seal(
    crypto: Primitives,
    key: Uint8Array,
    purpose: Context,
    plaintext: Uint8Array,
): Uint8Array {
    const nonce = crypto.randomBytes(NONCE_BYTES);
    const input: AeadInput = { associatedData: purpose, key, nonce };
    return concatBytes(
        Uint8Array.of(SEAL_VERSION),
        nonce,
        crypto.chachaEncrypt(input, plaintext),
    );
}

/** Seals for the holder of an X25519 key. It does not say who sealed it. */
export function sealTo(
    crypto: Primitives,
    publicKey: Uint8Array,
    purpose: Context,
    plaintext: Uint8Array,
): Uint8Array {
    const ephemeral = agreementKeyPair(crypto);
    const shared = agree(crypto, ephemeral.secretKey, publicKey);
    const key = boxKey(crypto, shared, ephemeral.publicKey, publicKey);
    return concatBytes(
        ephemeral.publicKey,
        seal(crypto, key, purpose, plaintext),
    );
}

export function unseal(
    crypto: Primitives,
    key: Uint8Array,
    purpose: Context,
    sealed: Uint8Array,
): Uint8Array {
    const nonce = sealed.subarray(1, HEADER_BYTES);
    const plaintext =
        sealed[0] === SEAL_VERSION &&
        crypto.chachaDecrypt(
            { associatedData: purpose, key, nonce },
            sealed.subarray(HEADER_BYTES),
        );
    if (!plaintext) throw new CryptoError("The seal does not open");
    return plaintext;
}

export function unsealWith(
    crypto: Primitives,
    recipient: KeyPair,
    purpose: Context,
    sealed: Uint8Array,
): Uint8Array {
    const ephemeralKey = sealed.subarray(0, KEY_BYTES);
    const shared = agree(crypto, recipient.secretKey, ephemeralKey);
    const key = boxKey(crypto, shared, ephemeralKey, recipient.publicKey);
    return unseal(crypto, key, purpose, sealed.subarray(KEY_BYTES));
}

function boxKey(
    crypto: Primitives,
    shared: Uint8Array,
    ephemeralKey: Uint8Array,
    recipientKey: Uint8Array,
): Uint8Array {
    const purpose = context("sealed-box", ephemeralKey, recipientKey);
    return deriveKey(crypto, shared, purpose);
}
