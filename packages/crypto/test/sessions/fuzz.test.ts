import * as fc from "fast-check";
import { expect, test } from "vitest";

import {
    agreementKeyPair,
    context,
    CryptoError,
    decryptFromDevice,
    decryptFromSender,
    encryptForDevice,
    encryptForGroup,
    newHandshakeIn,
    newSenderChain,
    seal,
    sealTo,
    signingKeyPair,
    signPreKey,
    startSession,
    unseal,
    unsealWith,
} from "../../src/index.ts";
import { node as crypto } from "../support/adapters.ts";
import { damaged } from "../support/fuzz.ts";

const purpose = context("test");
const TEXT = Buffer.from("hello");

function createDevice() {
    const identity = agreementKeyPair(crypto);
    const signing = signingKeyPair(crypto);
    const listed = {
        identityKey: identity.publicKey,
        signingKey: signing.publicKey,
    };
    return { identity, listed, signing };
}

const [ann, bob] = [createDevice(), createDevice()];
const signedPreKey = agreementKeyPair(crypto);

function receive(device, from, sessions, message) {
    const preKeys = newHandshakeIn(sessions, message) && { signedPreKey };
    const parties = { identity: device.identity, remote: from.listed };
    return decryptFromDevice(
        crypto,
        parties,
        sessions,
        purpose,
        message,
        preKeys,
    );
}

const started = startSession(
    crypto,
    { identity: ann.identity, remote: bob.listed },
    [],
    {
        signedPreKey: signPreKey(crypto, bob.signing.secretKey, {
            id: 1,
            publicKey: signedPreKey.publicKey,
        }),
    },
);
const first = encryptForDevice(crypto, started, purpose, TEXT);
const { sessions } = receive(bob, ann, [], first.message);
const chain = newSenderChain(crypto);

test.each([
    [
        "first message",
        first.message,
        (bytes) => receive(bob, ann, [], bytes).plaintext,
    ],
    [
        "reply",
        encryptForDevice(crypto, sessions, purpose, TEXT).message,
        (bytes) => receive(ann, bob, first.sessions, bytes).plaintext,
    ],
    [
        "group message",
        encryptForGroup(crypto, chain, ann.signing.secretKey, purpose, TEXT)
            .message,
        (bytes) =>
            decryptFromSender(
                crypto,
                [chain],
                ann.signing.publicKey,
                purpose,
                bytes,
            ).plaintext,
    ],
    [
        "seal",
        seal(crypto, chain.key, purpose, TEXT),
        (bytes) => unseal(crypto, chain.key, purpose, bytes),
    ],
    [
        "sealed box",
        sealTo(crypto, bob.identity.publicKey, purpose, TEXT),
        (bytes) => unsealWith(crypto, bob.identity, purpose, bytes),
    ],
])(
    "a damaged %s is refused, and the true one still opens",
    (_, message, open) => {
        const shortened = fc
            .nat(message.length - 1)
            .map((length) => Uint8Array.from(message.subarray(0, length)));
        fc.assert(
            fc.property(fc.oneof(damaged(message), shortened), (bytes) => {
                expect(() => open(bytes)).toThrow(CryptoError);
            }),
            { numRuns: 300, seed: 1 },
        );
        expect(TEXT.equals(open(message))).toBe(true);
    },
);
