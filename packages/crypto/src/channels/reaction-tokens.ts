import { gcmsiv } from "@noble/ciphers/aes.js";

import { utf8ToBytes } from "../bytes.ts";
import { context } from "../context.ts";
import { CryptoError } from "../errors.ts";
import { TAG_BYTES, unlessRefused } from "../primitives/primitives.ts";

// The longest emoji takes 35 bytes.
const PADDED_BYTES = 48;
// Fixed on purpose: equal emoji must give equal tokens. AES-GCM-SIV then leaks only that equality.
const NONCE = new Uint8Array(12);

export const REACTION_TOKEN_BYTES = PADDED_BYTES + TAG_BYTES;

export interface ReactionScope {
    channelId: string;
    postId: string;
    /** Random, and carried inside the post. */
    reactionKey: Uint8Array;
}

/** Nothing for a token that was not made for this post. */
export function openReactionToken(
    scope: ReactionScope,
    token: Uint8Array,
): string | undefined {
    const padded = unlessRefused(() => cipherFor(scope).decrypt(token));
    return padded && new TextDecoder().decode(padded).replace(/\0+$/, "");
}

/** What the relay counts in place of the emoji. */
export function reactionToken(scope: ReactionScope, emoji: string): Uint8Array {
    const text = utf8ToBytes(emoji);
    if (text.length > PADDED_BYTES) throw new CryptoError("Not one emoji");
    const padded = new Uint8Array(PADDED_BYTES);
    padded.set(text);
    return cipherFor(scope).encrypt(padded);
}

function cipherFor(scope: ReactionScope): ReturnType<typeof gcmsiv> {
    const purpose = context("reaction", scope.channelId, scope.postId);
    return gcmsiv(scope.reactionKey, NONCE, purpose);
}
