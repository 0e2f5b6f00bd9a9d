import * as fc from "fast-check";
import { expect, test } from "vitest";

import {
    agreementKeyPair,
    createLinkCipher,
    isCallCardSignedBy,
    openCallCard,
    randomKey,
    sealCallCard,
    signingKeyPair,
} from "../../src/index.ts";
import { node as crypto } from "../support/adapters.ts";

const secret = { callId: "call", key: randomKey(crypto) };
const [ann, bob, cat] = [1, 2, 3].map(() => agreementKeyPair(crypto));
const cipher = (own, theirs, call = secret) =>
    createLinkCipher(crypto, call, own, theirs.publicKey);

test("a signal opens at the other end, and not after any one bit has changed", () => {
    const [sender, receiver] = [cipher(ann, bob), cipher(bob, ann)];
    fc.assert(
        fc.property(fc.string(), fc.nat(), (sdp, bit) => {
            const sealed = sender.seal({ sdp });
            expect(receiver.open(sealed)).toEqual({ sdp });
            sealed[(bit >> 3) % sealed.length] ^= 1 << (bit & 7);
            expect(() => receiver.open(sealed)).toThrow();
        }),
        { seed: 1 },
    );
});

test("a signal cannot be sent back, read by a third person in the call, or moved to another call", () => {
    const sealed = cipher(ann, bob).seal("offer");
    const others = [
        cipher(ann, bob),
        cipher(cat, ann),
        cipher(bob, ann, { ...secret, callId: "other" }),
        cipher(bob, ann, { ...secret, key: randomKey(crypto) }),
    ];
    for (const other of others) expect(() => other.open(sealed)).toThrow();
});

test("a card opens only in its own seat, and the call's key cannot sign one", () => {
    const seat = { deviceId: "phone", userId: "ann" };
    const signing = signingKeyPair(crypto);
    const isAnns = (sealed) =>
        isCallCardSignedBy(
            crypto,
            signing.publicKey,
            "call",
            seat,
            openCallCard(crypto, secret, seat, sealed),
        );
    const genuine = sealCallCard(
        crypto,
        secret,
        { ...seat, signing },
        ann.publicKey,
    );
    const forged = sealCallCard(
        crypto,
        secret,
        { ...seat, signing: signingKeyPair(crypto) },
        cat.publicKey,
    );

    expect([isAnns(genuine), isAnns(forged)]).toEqual([true, false]);
    expect(() =>
        openCallCard(crypto, secret, { ...seat, userId: "bob" }, genuine),
    ).toThrow();
});
