import type { Context } from "../context.ts";
import type { KeyPair } from "../keys.ts";
import type { Primitives } from "../primitives/primitives.ts";
import type { Ratchet } from "./ratchet.ts";
import type { Handshake } from "./wire.ts";
import type { PreKeyBundle, PreKeySecrets } from "./x3dh.ts";

import { concatBytes, equalBytes } from "../bytes.ts";
import { CryptoError } from "../errors.ts";
import { pad, unpad } from "../padding.ts";
import {
    initiatorRatchet,
    ratchetDecrypt,
    ratchetEncrypt,
    responderRatchet,
} from "./ratchet.ts";
import { readPreamble, writePreamble } from "./wire.ts";
import { initiateX3dh, respondToX3dh, verifyPreKey } from "./x3dh.ts";

const MAX_SESSIONS = 5;

/** The two ends of a session, from this device's side. */
export interface DevicePair {
    identity: KeyPair;
    remote: { identityKey: Uint8Array; signingKey: Uint8Array };
}

/**
 * Every session with one other device, the one to send on first. Whichever last decrypted a
 * message moves to the front, so two devices that start at the same moment settle on one.
 */
export type Sessions = readonly Session[];

interface Session {
    baseKey: Uint8Array;
    /** The initiator's identity key, then the responder's. */
    identities: Uint8Array;
    ratchet: Ratchet;
    unanswered?: Handshake;
}

/** Throws `CryptoError`, with nothing changed, unless the message is authentic and new. */
export function decryptFromDevice(
    crypto: Primitives,
    pair: DevicePair,
    sessions: Sessions,
    purpose: Context,
    message: Uint8Array,
    preKeys: PreKeySecrets | undefined,
): { plaintext: Uint8Array; sessions: Sessions } {
    const { body, handshake, preamble } = readPreamble(message);
    const candidates = handshake
        ? [answerHandshake(crypto, pair, sessions, handshake, preKeys)]
        : sessions;
    for (const candidate of candidates) {
        const { unanswered, ...session } = candidate;
        const bound = concatBytes(session.identities, purpose, preamble);
        try {
            const opened = ratchetDecrypt(crypto, session.ratchet, bound, body);
            return {
                plaintext: unpad(opened.plaintext),
                sessions: promote(
                    { ...session, ratchet: opened.ratchet },
                    sessions.filter((other) => other !== candidate),
                ),
            };
        } catch (error) {
            if (!(error instanceof CryptoError)) throw error;
        }
    }
    throw new CryptoError("No session opens the message");
}

export function encryptForDevice(
    crypto: Primitives,
    [session, ...older]: Sessions,
    purpose: Context,
    plaintext: Uint8Array,
): { message: Uint8Array; sessions: Sessions } {
    if (!session) throw new CryptoError("There is no session yet");
    const preamble = writePreamble(session.unanswered);
    const { message, ratchet } = ratchetEncrypt(
        crypto,
        session.ratchet,
        concatBytes(session.identities, purpose, preamble),
        pad(plaintext),
    );
    return {
        message: concatBytes(preamble, message),
        sessions: [{ ...session, ratchet }, ...older],
    };
}

/** The handshake that a message would start a new session with: it names the prekeys to look up. */
export function newHandshakeIn(
    sessions: Sessions,
    message: Uint8Array,
): Handshake | undefined {
    const { handshake } = readPreamble(message);
    return handshake && !startedBy(sessions, handshake) ? handshake : undefined;
}

/** The newer sessions come first, and the oldest go if there are too many. */
export function putAhead(newer: Sessions, earlier: Sessions): Sessions {
    return [...newer, ...earlier].slice(0, MAX_SESSIONS);
}

export function startSession(
    crypto: Primitives,
    { identity, remote }: DevicePair,
    sessions: Sessions,
    bundle: PreKeyBundle,
): Sessions {
    if (!verifyPreKey(crypto, remote.signingKey, bundle.signedPreKey)) {
        throw new CryptoError("The prekey is not signed by its device");
    }
    const { baseKey, sharedSecret } = initiateX3dh(
        crypto,
        identity,
        remote.identityKey,
        bundle,
    );
    const { id, publicKey } = bundle.signedPreKey;
    const session: Session = {
        baseKey,
        identities: concatBytes(identity.publicKey, remote.identityKey),
        ratchet: initiatorRatchet(crypto, sharedSecret, publicKey),
        unanswered: {
            baseKey,
            oneTimePreKeyId: bundle.oneTimePreKey?.id ?? 0,
            signedPreKeyId: id,
        },
    };
    return promote(session, sessions);
}

function answerHandshake(
    crypto: Primitives,
    { identity, remote }: DevicePair,
    sessions: Sessions,
    handshake: Handshake,
    preKeys: PreKeySecrets | undefined,
): Session {
    const known = startedBy(sessions, handshake);
    if (known) return known;
    if (!preKeys) throw new CryptoError("The prekey is gone");
    const { baseKey } = handshake;
    const sharedSecret = respondToX3dh(
        crypto,
        identity,
        remote.identityKey,
        baseKey,
        preKeys,
    );
    return {
        baseKey,
        identities: concatBytes(remote.identityKey, identity.publicKey),
        ratchet: responderRatchet(sharedSecret, preKeys.signedPreKey),
    };
}

function promote(session: Session, others: Sessions): Sessions {
    return putAhead([session], others);
}

function startedBy(
    sessions: Sessions,
    handshake: Handshake,
): Session | undefined {
    return sessions.find(({ baseKey }) =>
        equalBytes(baseKey, handshake.baseKey),
    );
}
