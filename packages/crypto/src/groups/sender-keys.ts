import type { Context } from "../context.ts";
import type { AeadInput, Primitives } from "../primitives/primitives.ts";

import { concatBytes } from "../bytes.ts";
import { context } from "../context.ts";
import { CryptoError } from "../errors.ts";
import { randomKey, sign, verify } from "../keys.ts";
import { pad, unpad } from "../padding.ts";
import { SIGNATURE_BYTES } from "../primitives/primitives.ts";

export const MAX_CHAIN_SKIP = 5000;

const HEADER_BYTES = 8;
const MESSAGE_KEY = context("sender-message-key");
const NEXT_CHAIN_KEY = context("sender-chain-key");
// Each message key is used once.
const NONCE = new Uint8Array(12);

/** One device's chain in one group. It opens the message at `index` and those after, and none before. */
export interface SenderChain {
    id: number;
    index: number;
    key: Uint8Array;
}

/**
 * Opens a message with one of its sender's chains, oldest first, and returns what is left of them.
 * The relay keeps the order, so no key is kept for anything that was passed over.
 */
export function decryptFromSender(
    crypto: Primitives,
    chains: readonly SenderChain[],
    signingKey: Uint8Array,
    purpose: Context,
    message: Uint8Array,
): { chains: SenderChain[]; plaintext: Uint8Array } {
    const signed = message.subarray(SIGNATURE_BYTES);
    const signature = message.subarray(0, SIGNATURE_BYTES);
    // Every member has the chain, so only the signature says who wrote it.
    if (
        signed.length < HEADER_BYTES ||
        !verify(crypto, signingKey, purpose, signed, signature)
    )
        throw new CryptoError("The message is not signed by its sender");
    const view = new DataView(signed.buffer, signed.byteOffset);
    const [id, index] = [view.getUint32(0), view.getUint32(4)];
    const place = chains.findIndex((chain) => chain.id === id);
    let chain = chains[place];
    if (!chain || index < chain.index || index > chain.index + MAX_CHAIN_SKIP)
        throw new CryptoError("No chain opens the message");
    while (chain.index < index) chain = advance(crypto, chain);
    const padded = crypto.chachaDecrypt(
        cipherOf(crypto, chain, purpose),
        signed.subarray(HEADER_BYTES),
    );
    if (!padded) throw new CryptoError("The message does not open");
    return {
        chains: [advance(crypto, chain), ...chains.slice(place + 1)],
        plaintext: unpad(padded),
    };
}

/** `signature | chain id | index | ciphertext`. Store the new chain before the message leaves. */
export function encryptForGroup(
    crypto: Primitives,
    chain: SenderChain,
    signingSecret: Uint8Array,
    purpose: Context,
    plaintext: Uint8Array,
): { chain: SenderChain; message: Uint8Array } {
    const header = new DataView(new ArrayBuffer(HEADER_BYTES));
    header.setUint32(0, chain.id);
    header.setUint32(4, chain.index);
    const signed = concatBytes(
        new Uint8Array(header.buffer),
        crypto.chachaEncrypt(cipherOf(crypto, chain, purpose), pad(plaintext)),
    );
    return {
        chain: advance(crypto, chain),
        message: concatBytes(
            sign(crypto, signingSecret, purpose, signed),
            signed,
        ),
    };
}

export function newSenderChain(crypto: Primitives): SenderChain {
    const { buffer } = Uint8Array.from(crypto.randomBytes(4));
    return {
        id: new DataView(buffer).getUint32(0),
        index: 0,
        key: randomKey(crypto),
    };
}

function advance(
    crypto: Primitives,
    { id, index, key }: SenderChain,
): SenderChain {
    return {
        id,
        index: index + 1,
        key: crypto.hmacSha256(key, NEXT_CHAIN_KEY),
    };
}

function cipherOf(
    crypto: Primitives,
    { key }: SenderChain,
    purpose: Context,
): AeadInput {
    return {
        associatedData: purpose,
        key: crypto.hmacSha256(key, MESSAGE_KEY),
        nonce: NONCE,
    };
}
