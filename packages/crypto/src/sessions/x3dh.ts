import type { KeyPair } from "../keys.ts";
import type { Primitives } from "../primitives/primitives.ts";

import { concatBytes } from "../bytes.ts";
import { context } from "../context.ts";
import { agree, agreementKeyPair, deriveKey, sign, verify } from "../keys.ts";
import { KEY_BYTES } from "../primitives/primitives.ts";

// X3DH §2.2 puts these bytes before the key material.
const DISCONTINUITY = new Uint8Array(KEY_BYTES).fill(0xff);

export interface PreKey {
    /** From 1 up. */
    id: number;
    publicKey: Uint8Array;
}

/** What starts a session with a device that may be offline. */
export interface PreKeyBundle {
    oneTimePreKey?: PreKey | undefined;
    signedPreKey: SignedPreKey;
}

export interface PreKeySecrets {
    oneTimePreKey?: KeyPair | undefined;
    signedPreKey: KeyPair;
}

export interface SignedPreKey extends PreKey {
    signature: Uint8Array;
}

export function initiateX3dh(
    crypto: Primitives,
    identity: KeyPair,
    remoteIdentityKey: Uint8Array,
    { oneTimePreKey, signedPreKey }: PreKeyBundle,
): { baseKey: Uint8Array; sharedSecret: Uint8Array } {
    const base = agreementKeyPair(crypto);
    const sharedSecret = combine(crypto, [
        agree(crypto, identity.secretKey, signedPreKey.publicKey),
        agree(crypto, base.secretKey, remoteIdentityKey),
        agree(crypto, base.secretKey, signedPreKey.publicKey),
        oneTimePreKey && agree(crypto, base.secretKey, oneTimePreKey.publicKey),
    ]);
    return { baseKey: base.publicKey, sharedSecret };
}

export function respondToX3dh(
    crypto: Primitives,
    identity: KeyPair,
    remoteIdentityKey: Uint8Array,
    baseKey: Uint8Array,
    { oneTimePreKey, signedPreKey }: PreKeySecrets,
): Uint8Array {
    return combine(crypto, [
        agree(crypto, signedPreKey.secretKey, remoteIdentityKey),
        agree(crypto, identity.secretKey, baseKey),
        agree(crypto, signedPreKey.secretKey, baseKey),
        oneTimePreKey && agree(crypto, oneTimePreKey.secretKey, baseKey),
    ]);
}

export function signPreKey(
    crypto: Primitives,
    signingSecret: Uint8Array,
    { id, publicKey }: PreKey,
): SignedPreKey {
    const purpose = context("signed-prekey", id);
    const signature = sign(crypto, signingSecret, purpose, publicKey);
    return { id, publicKey, signature };
}

export function verifyPreKey(
    crypto: Primitives,
    signingKey: Uint8Array,
    { id, publicKey, signature }: SignedPreKey,
): boolean {
    const purpose = context("signed-prekey", id);
    return verify(crypto, signingKey, purpose, publicKey, signature);
}

function combine(
    crypto: Primitives,
    agreements: (Uint8Array | undefined)[],
): Uint8Array {
    const secrets = agreements.filter((secret) => secret !== undefined);
    const material = concatBytes(DISCONTINUITY, ...secrets);
    return deriveKey(crypto, material, context("x3dh"));
}
