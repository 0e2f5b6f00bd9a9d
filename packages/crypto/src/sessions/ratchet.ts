import type { KeyPair } from "../keys.ts";
import type { AeadInput, Primitives } from "../primitives/primitives.ts";

import { concatBytes, equalBytes } from "../bytes.ts";
import { context } from "../context.ts";
import { CryptoError } from "../errors.ts";
import { agree, agreementKeyPair } from "../keys.ts";
import { KEY_BYTES } from "../primitives/primitives.ts";

/** The longest gap that one message may jump, and how many skipped keys are kept. */
export const MAX_SKIPPED_KEYS = 2000;

const HEADER_BYTES = KEY_BYTES + 8;
const ROOT_STEP = context("ratchet-root");
const MESSAGE_KEY = Uint8Array.of(1);
const NEXT_CHAIN_KEY = Uint8Array.of(2);
// A message key encrypts one message, so the nonce need not vary.
const FIXED_NONCE = new Uint8Array(12);

/** The Double Ratchet's state. Never changed in place, so a failed message leaves no trace. */
export interface Ratchet {
    ownKey: KeyPair;
    previousLength: number;
    receiving?: Chain;
    remoteKey?: Uint8Array;
    rootKey: Uint8Array;
    /** Absent after a turn: the next key pair is made when there is something to send. */
    sending?: Chain;
    skipped: readonly SkippedKey[];
}

interface Chain {
    index: number;
    key: Uint8Array;
}

interface Header {
    index: number;
    previousLength: number;
    ratchetKey: Uint8Array;
}

interface SkippedKey {
    index: number;
    messageKey: Uint8Array;
    ratchetKey: Uint8Array;
}

export function initiatorRatchet(
    crypto: Primitives,
    sharedSecret: Uint8Array,
    remoteKey: Uint8Array,
): Ratchet {
    const start = { previousLength: 0, remoteKey, rootKey: sharedSecret };
    return startSendingChain(crypto, { ...start, skipped: [] });
}

export function ratchetDecrypt(
    crypto: Primitives,
    ratchet: Ratchet,
    associatedData: Uint8Array,
    message: Uint8Array,
): { plaintext: Uint8Array; ratchet: Ratchet } {
    const headerBytes = message.subarray(0, HEADER_BYTES);
    const header = readHeader(headerBytes);
    const [messageKey, next] =
        takeSkippedKey(ratchet, header) ?? advanceTo(crypto, ratchet, header);
    const plaintext = crypto.chachaDecrypt(
        aeadInput(messageKey, associatedData, headerBytes),
        message.subarray(HEADER_BYTES),
    );
    if (!plaintext) throw new CryptoError("The message is not authentic");
    return { plaintext, ratchet: next };
}

export function ratchetEncrypt(
    crypto: Primitives,
    current: Ratchet,
    associatedData: Uint8Array,
    plaintext: Uint8Array,
): { message: Uint8Array; ratchet: Ratchet } {
    const ratchet = current.sending
        ? { ...current, sending: current.sending }
        : startSendingChain(crypto, current);
    const header = writeHeader({
        index: ratchet.sending.index,
        previousLength: ratchet.previousLength,
        ratchetKey: ratchet.ownKey.publicKey,
    });
    const [messageKey, sending] = stepChain(crypto, ratchet.sending);
    const input = aeadInput(messageKey, associatedData, header);
    return {
        message: concatBytes(header, crypto.chachaEncrypt(input, plaintext)),
        ratchet: { ...ratchet, sending },
    };
}

export function responderRatchet(
    sharedSecret: Uint8Array,
    ownKey: KeyPair,
): Ratchet {
    return { ownKey, previousLength: 0, rootKey: sharedSecret, skipped: [] };
}

function advanceTo(
    crypto: Primitives,
    current: Ratchet,
    header: Header,
): [Uint8Array, Ratchet] {
    const onCurrentChain =
        current.remoteKey && equalBytes(current.remoteKey, header.ratchetKey);
    const turned = onCurrentChain ? current : turn(crypto, current, header);
    const ratchet = skipTo(crypto, turned, header.index);
    if (ratchet.receiving?.index !== header.index) {
        throw new CryptoError("The message's key is used up");
    }
    const [messageKey, receiving] = stepChain(crypto, ratchet.receiving);
    return [messageKey, { ...ratchet, receiving }];
}

function aeadInput(
    key: Uint8Array,
    associatedData: Uint8Array,
    header: Uint8Array,
): AeadInput {
    return {
        associatedData: concatBytes(associatedData, header),
        key,
        nonce: FIXED_NONCE,
    };
}

function readHeader(bytes: Uint8Array): Header {
    if (bytes.length < HEADER_BYTES) throw new CryptoError("Short message");
    const view = new DataView(bytes.buffer, bytes.byteOffset + KEY_BYTES);
    return {
        index: view.getUint32(4),
        previousLength: view.getUint32(0),
        ratchetKey: bytes.subarray(0, KEY_BYTES),
    };
}

function skipTo(crypto: Primitives, ratchet: Ratchet, index: number): Ratchet {
    const { remoteKey: ratchetKey } = ratchet;
    let chain = ratchet.receiving;
    if (!chain || !ratchetKey || chain.index >= index) return ratchet;
    if (index - chain.index > MAX_SKIPPED_KEYS) {
        throw new CryptoError("Too many messages were skipped");
    }
    const skipped = [...ratchet.skipped];
    while (chain.index < index) {
        const [messageKey, next] = stepChain(crypto, chain);
        skipped.push({ index: chain.index, messageKey, ratchetKey });
        chain = next;
    }
    return {
        ...ratchet,
        receiving: chain,
        skipped: skipped.slice(-MAX_SKIPPED_KEYS),
    };
}

function startSendingChain(
    crypto: Primitives,
    ratchet: Omit<Ratchet, "ownKey">,
): Ratchet & { sending: Chain } {
    if (!ratchet.remoteKey) throw new CryptoError("Nothing to reply to yet");
    const ownKey = agreementKeyPair(crypto);
    const shared = agree(crypto, ownKey.secretKey, ratchet.remoteKey);
    const [rootKey, sending] = stepRoot(crypto, ratchet.rootKey, shared);
    return { ...ratchet, ownKey, rootKey, sending };
}

function stepChain(crypto: Primitives, chain: Chain): [Uint8Array, Chain] {
    const key = crypto.hmacSha256(chain.key, NEXT_CHAIN_KEY);
    const messageKey = crypto.hmacSha256(chain.key, MESSAGE_KEY);
    return [messageKey, { index: chain.index + 1, key }];
}

function stepRoot(
    crypto: Primitives,
    rootKey: Uint8Array,
    shared: Uint8Array,
): [Uint8Array, Chain] {
    const keys = crypto.hkdfSha256(shared, rootKey, ROOT_STEP, 2 * KEY_BYTES);
    const chain = { index: 0, key: keys.subarray(KEY_BYTES) };
    return [keys.subarray(0, KEY_BYTES), chain];
}

function takeSkippedKey(
    ratchet: Ratchet,
    header: Header,
): [Uint8Array, Ratchet] | undefined {
    const found = ratchet.skipped.find(
        ({ index, ratchetKey }) =>
            index === header.index && equalBytes(ratchetKey, header.ratchetKey),
    );
    if (!found) return undefined;
    const skipped = ratchet.skipped.filter((key) => key !== found);
    return [found.messageKey, { ...ratchet, skipped }];
}

function turn(crypto: Primitives, current: Ratchet, header: Header): Ratchet {
    const { sending, ...ratchet } = skipTo(
        crypto,
        current,
        header.previousLength,
    );
    const shared = agree(crypto, ratchet.ownKey.secretKey, header.ratchetKey);
    const [rootKey, receiving] = stepRoot(crypto, ratchet.rootKey, shared);
    return {
        ...ratchet,
        previousLength: sending?.index ?? 0,
        receiving,
        remoteKey: header.ratchetKey,
        rootKey,
    };
}

function writeHeader(header: Header): Uint8Array {
    const bytes = new Uint8Array(HEADER_BYTES);
    bytes.set(header.ratchetKey);
    const view = new DataView(bytes.buffer, KEY_BYTES);
    view.setUint32(0, header.previousLength);
    view.setUint32(4, header.index);
    return bytes;
}
