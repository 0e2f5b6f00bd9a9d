import type { KeyPair } from "../keys.ts";
import type { Primitives } from "../primitives/primitives.ts";

import { concatBytes, pack, unpack } from "../bytes.ts";
import { type Context, context } from "../context.ts";
import { agree, deriveKey, sign, verify } from "../keys.ts";
import { pad, unpad } from "../padding.ts";
import { KEY_BYTES } from "../primitives/primitives.ts";
import { seal, unseal } from "../sealing.ts";

/** A device's key for one call, with that device's signature. */
export interface CallCard {
    publicKey: Uint8Array;
    signature: Uint8Array;
}

export interface Caller {
    deviceId: string;
    userId: string;
}

/** Known to those who were invited, and never to the relay. */
export interface CallSecret {
    callId: string;
    key: Uint8Array;
}

/** Seals what two devices in a call tell each other. Nobody else in the call can open or forge it. */
export interface LinkCipher {
    open(sealed: Uint8Array): unknown;
    seal(signal: unknown): Uint8Array;
}

export function createLinkCipher(
    crypto: Primitives,
    { callId, key }: CallSecret,
    own: KeyPair,
    theirs: Uint8Array,
): LinkCipher {
    const shared = agree(crypto, own.secretKey, theirs);
    const linkKey = deriveKey(
        crypto,
        concatBytes(key, shared),
        context("call-link", callId),
    );
    const outward = context("call-signal", own.publicKey, theirs);
    const inward = context("call-signal", theirs, own.publicKey);
    return {
        open: (sealed) =>
            unpack(unpad(unseal(crypto, linkKey, inward, sealed))),
        seal: (signal) => seal(crypto, linkKey, outward, pad(pack(signal))),
    };
}

export function isCallCardSignedBy(
    crypto: Primitives,
    signingKey: Uint8Array,
    callId: string,
    caller: Caller,
    { publicKey, signature }: CallCard,
): boolean {
    const purpose = cardContext(callId, caller);
    return verify(crypto, signingKey, purpose, publicKey, signature);
}

/** Throws unless someone who holds the call's key made it for this device. */
export function openCallCard(
    crypto: Primitives,
    { callId, key }: CallSecret,
    caller: Caller,
    sealed: Uint8Array,
): CallCard {
    const card = unseal(crypto, key, cardContext(callId, caller), sealed);
    return {
        publicKey: card.slice(0, KEY_BYTES),
        signature: card.slice(KEY_BYTES),
    };
}

export function sealCallCard(
    crypto: Primitives,
    { callId, key }: CallSecret,
    caller: Caller & { signing: KeyPair },
    publicKey: Uint8Array,
): Uint8Array {
    const purpose = cardContext(callId, caller);
    const signature = sign(
        crypto,
        caller.signing.secretKey,
        purpose,
        publicKey,
    );
    return seal(crypto, key, purpose, concatBytes(publicKey, signature));
}

function cardContext(callId: string, { deviceId, userId }: Caller): Context {
    return context("call-card", callId, userId, deviceId);
}
