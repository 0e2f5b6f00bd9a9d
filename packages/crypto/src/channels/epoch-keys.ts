import type { Context } from "../context.ts";
import type { Primitives } from "../primitives/primitives.ts";

import { toBase64 } from "../bytes.ts";
import { context } from "../context.ts";
import { deriveKey } from "../keys.ts";
import { pad, unpad } from "../padding.ts";
import { seal, unseal } from "../sealing.ts";

export interface PostScope {
    channelId: string;
    epochKey: Uint8Array;
    postId: string;
    revision: number;
}

/** Goes in the charter, so that a key can be checked whoever hands it over. */
export function commitToKey(crypto: Primitives, key: Uint8Array): string {
    return toBase64(deriveKey(crypto, key, context("key-commitment")));
}

export function openPost(
    crypto: Primitives,
    scope: PostScope,
    body: Uint8Array,
): Uint8Array {
    const key = postKey(crypto, scope);
    return unpad(unseal(crypto, key, postPurpose(scope), body));
}

export function openPreviousKey(
    crypto: Primitives,
    channelId: string,
    epochKey: Uint8Array,
    sealed: Uint8Array,
): Uint8Array {
    const purpose = context("previous-epoch", channelId);
    const key = deriveKey(crypto, epochKey, purpose);
    return unseal(crypto, key, purpose, sealed);
}

export function sealPost(
    crypto: Primitives,
    scope: PostScope,
    plaintext: Uint8Array,
): Uint8Array {
    const key = postKey(crypto, scope);
    return seal(crypto, key, postPurpose(scope), pad(plaintext));
}

/** Each epoch key wraps the one before, so the newest is all that a device has to fetch. */
export function sealPreviousKey(
    crypto: Primitives,
    channelId: string,
    epochKey: Uint8Array,
    previousKey: Uint8Array,
): Uint8Array {
    const purpose = context("previous-epoch", channelId);
    const key = deriveKey(crypto, epochKey, purpose);
    return seal(crypto, key, purpose, previousKey);
}

function postKey(crypto: Primitives, scope: PostScope): Uint8Array {
    const purpose = context("post-key", scope.channelId);
    return crypto.hmacSha256(scope.epochKey, purpose);
}

function postPurpose({ channelId, postId, revision }: PostScope): Context {
    return context("post-body", channelId, postId, revision);
}
