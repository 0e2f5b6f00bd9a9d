import * as fc from "fast-check";
import { describe, expect, test } from "vitest";

import {
    agreementKeyPair,
    context,
    CryptoError,
    decryptFromDevice,
    encryptForDevice,
    MAX_SKIPPED_KEYS,
    newHandshakeIn,
    pack,
    signingKeyPair,
    signPreKey,
    startSession,
    unpack,
    utf8ToBytes,
} from "../../src/index.ts";
import { noble, node } from "../support/adapters.ts";

const PURPOSE = context("test");

function createDevice(crypto, { oneTimeKeys = true } = {}) {
    const [identity, signedPreKey] = [
        agreementKeyPair(crypto),
        agreementKeyPair(crypto),
    ];
    const signing = signingKeyPair(crypto);
    const oneTime = new Map();
    const device = {
        bundle() {
            const keys = agreementKeyPair(crypto);
            const id = oneTime.size + 1;
            oneTime.set(id, keys);
            return {
                oneTimePreKey: oneTimeKeys
                    ? { id, publicKey: keys.publicKey }
                    : undefined,
                signedPreKey: signPreKey(crypto, signing.secretKey, {
                    id: 1,
                    publicKey: signedPreKey.publicKey,
                }),
            };
        },
        listed: {
            identityKey: identity.publicKey,
            signingKey: signing.publicKey,
        },
        receive(from, message, purpose = PURPOSE) {
            const handshake = newHandshakeIn(device.sessions, message);
            const preKeys = handshake && {
                oneTimePreKey: oneTime.get(handshake.oneTimePreKeyId),
                signedPreKey,
            };
            const opened = decryptFromDevice(
                crypto,
                { identity, remote: from.listed },
                device.sessions,
                purpose,
                message,
                preKeys,
            );
            device.sessions = opened.sessions;
            return Buffer.from(opened.plaintext).toString();
        },
        restart() {
            device.sessions = unpack(pack(device.sessions));
        },
        send(to, text) {
            if (device.sessions.length === 0) device.start(to);
            const sent = encryptForDevice(
                crypto,
                device.sessions,
                PURPOSE,
                utf8ToBytes(text),
            );
            device.sessions = sent.sessions;
            return sent.message;
        },
        sessions: [],
        start(to, bundle = to.bundle()) {
            device.sessions = startSession(
                crypto,
                { identity, remote: to.listed },
                device.sessions,
                bundle,
            );
        },
    };
    return device;
}

const step = fc.record({
    action: fc.constantFrom(
        "send",
        "send",
        "send",
        "deliver",
        "deliver",
        "lose",
        "repeat",
        "tamper",
        "restart",
    ),
    pick: fc.nat(),
    side: fc.constantFrom(0, 1),
});

describe.each([
    ["node and node", node, node, 150],
    ["noble and node", noble, node, 12],
])("a conversation between %s", (_, first, second, numRuns) => {
    test("survives loss, reordering, repeats, tampering and restarts", () => {
        fc.assert(
            fc.property(
                fc.array(step, { maxLength: 60, size: "max" }),
                fc.boolean(),
                (steps, oneTimeKeys) => {
                    const sides = [first, second].map((crypto) => ({
                        device: createDevice(crypto, { oneTimeKeys }),
                        opened: [],
                        waiting: [],
                    }));
                    const refuse = (to, from, message) => {
                        const before = Buffer.from(pack(to.sessions));
                        expect(() => to.receive(from, message)).toThrow(
                            CryptoError,
                        );
                        expect(before.equals(pack(to.sessions))).toBe(true);
                    };

                    for (const [
                        count,
                        { action, pick, side },
                    ] of steps.entries()) {
                        const { device, opened, waiting } = sides[side];
                        const other = sides[1 - side];
                        const at = pick % waiting.length;
                        if (action === "restart") device.restart();
                        else if (action === "send") {
                            other.waiting.push([
                                `text ${count}`,
                                device.send(other.device, `text ${count}`),
                            ]);
                        } else if (action === "repeat") {
                            if (opened.length > 0)
                                refuse(
                                    device,
                                    other.device,
                                    opened[pick % opened.length],
                                );
                        } else if (waiting.length === 0) continue;
                        else if (action === "lose") waiting.splice(at, 1);
                        else if (action === "tamper") {
                            const forged = Uint8Array.from(waiting[at][1]);
                            forged[pick % forged.length] ^= 1 << (pick % 8);
                            refuse(device, other.device, forged);
                        } else {
                            const [[text, message]] = waiting.splice(at, 1);
                            expect(device.receive(other.device, message)).toBe(
                                text,
                            );
                            opened.push(message);
                        }
                    }
                    for (const [side, { device, waiting }] of sides.entries()) {
                        for (const [text, message] of waiting) {
                            expect(
                                device.receive(sides[1 - side].device, message),
                            ).toBe(text);
                        }
                    }
                },
            ),
            { numRuns, seed: 4 },
        );
    });
});

describe("sessions", () => {
    const pair = () => [createDevice(node), createDevice(node)];

    test("begun from both ends at once settle on one", () => {
        const [ann, bob] = pair();
        const [fromAnn, fromBob] = [ann.send(bob, "a"), bob.send(ann, "b")];
        expect([bob.receive(ann, fromAnn), ann.receive(bob, fromBob)]).toEqual([
            "a",
            "b",
        ]);
        bob.receive(ann, ann.send(bob, "settled"));
        expect(Buffer.from(ann.sessions[0].baseKey)).toEqual(
            Buffer.from(bob.sessions[0].baseKey),
        );
    });

    test("refuse a prekey that the device did not sign", () => {
        const [ann, bob] = pair();
        expect(() => ann.start(bob, createDevice(node).bundle())).toThrow(
            CryptoError,
        );
    });

    test("refuse a message from another sender, for another purpose, or sent back", () => {
        const [ann, bob] = pair();
        const message = ann.send(bob, "hello");
        expect(() => bob.receive(createDevice(node), message)).toThrow(
            CryptoError,
        );
        expect(() => bob.receive(ann, message, context("other"))).toThrow(
            CryptoError,
        );
        expect(() => ann.receive(bob, message)).toThrow(CryptoError);
        expect(bob.receive(ann, message)).toBe("hello");
    });

    test("bound the keys that they skip and keep", () => {
        const [ann, bob] = pair();
        const messages = Array.from({ length: 2 * MAX_SKIPPED_KEYS }, (_, n) =>
            ann.send(bob, `${n}`),
        );
        expect(() => bob.receive(ann, messages[MAX_SKIPPED_KEYS + 1])).toThrow(
            CryptoError,
        );
        bob.receive(ann, messages[MAX_SKIPPED_KEYS]);
        bob.receive(ann, messages.at(-1));
        expect(bob.sessions[0].ratchet.skipped).toHaveLength(MAX_SKIPPED_KEYS);
    });

    test("shut out a thief of their state once both sides have answered", () => {
        const [ann, bob] = pair();
        const exchange = () => {
            ann.receive(bob, bob.send(ann, "ping"));
            bob.receive(ann, ann.send(bob, "pong"));
        };
        bob.receive(ann, ann.send(bob, "first"));
        exchange();
        const stolen = bob.sessions;
        exchange();
        const later = ann.send(bob, "later");
        bob.sessions = stolen;
        expect(() => bob.receive(ann, later)).toThrow(CryptoError);
    });
});
