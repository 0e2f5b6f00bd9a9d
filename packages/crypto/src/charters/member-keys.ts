import type { KeyPair } from "../keys.ts";
import type { Primitives } from "../primitives/primitives.ts";

import { context } from "../context.ts";
import { agreementKeyPair, deriveKey, signingKeyPair } from "../keys.ts";

/** What a member, or whoever holds an invite link, signs and opens with in one conversation. */
export interface ConversationKeys {
    sealing: KeyPair;
    signing: KeyPair;
}

export function linkKeys(
    crypto: Primitives,
    secret: Uint8Array,
    conversationId: string,
): ConversationKeys {
    return keysFrom(crypto, secret, "link", conversationId);
}

/** Derived, so that every device of the admin who made a link can show it again. */
export function linkSecret(
    crypto: Primitives,
    maker: ConversationKeys,
    conversationId: string,
    nonce: string,
): Uint8Array {
    const purpose = context("link-secret", conversationId, nonce);
    return deriveKey(crypto, maker.signing.secretKey, purpose);
}

/** `scope` is the conversation id or, for its founder, the salt in its first entry. */
export function memberKeys(
    crypto: Primitives,
    accountSecret: Uint8Array,
    scope: string,
): ConversationKeys {
    return keysFrom(crypto, accountSecret, "member", scope);
}

function keysFrom(
    crypto: Primitives,
    secret: Uint8Array,
    holder: "link" | "member",
    scope: string,
): ConversationKeys {
    const derive = (use: string): Uint8Array =>
        deriveKey(crypto, secret, context(`${holder}-${use}`, scope));
    return {
        sealing: agreementKeyPair(crypto, derive("sealing")),
        signing: signingKeyPair(crypto, derive("signing")),
    };
}
