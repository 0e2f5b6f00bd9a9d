import * as fc from "fast-check";
import { expect, test } from "vitest";

import type { SenderChain } from "../../src/index.ts";

import {
    context,
    CryptoError,
    decryptFromSender,
    encryptForGroup,
    MAX_CHAIN_SKIP,
    newSenderChain,
    signingKeyPair,
} from "../../src/index.ts";
import { node as crypto } from "../support/adapters.ts";

const sender = signingKeyPair(crypto);
const purpose = context("test");
const TEXT = Uint8Array.of(1, 2, 3);

const encrypt = (
    chain: SenderChain,
    plaintext: Uint8Array = TEXT,
    key = sender,
) => encryptForGroup(crypto, chain, key.secretKey, purpose, plaintext);
const decrypt = (chains: SenderChain[], message: Uint8Array) =>
    decryptFromSender(crypto, chains, sender.publicKey, purpose, message);

test("messages open in order, whichever are lost, and none opens twice", () => {
    const messages = fc.array(
        fc.record({
            isLost: fc.boolean(),
            plaintext: fc.uint8Array({ maxLength: 400 }),
        }),
        { maxLength: 6 },
    );
    fc.assert(
        fc.property(messages, (sent) => {
            let own = newSenderChain(crypto);
            let theirs = [own];
            for (const { isLost, plaintext } of sent) {
                const { chain, message } = encrypt(own, plaintext);
                own = chain;
                if (isLost) continue;
                const opened = decrypt(theirs, message);
                expect([...opened.plaintext]).toEqual([...plaintext]);
                theirs = opened.chains;
                expect(() => decrypt(theirs, message)).toThrow(CryptoError);
            }
        }),
        { numRuns: 15, seed: 1 },
    );
});

test("a changed or shortened message is refused", () => {
    const chain = newSenderChain(crypto);
    const { message } = encrypt(chain);
    fc.assert(
        fc.property(fc.nat(message.length - 1), (at) => {
            expect(() =>
                decrypt(
                    [chain],
                    message.map((byte, index) =>
                        index === at ? byte ^ 1 : byte,
                    ),
                ),
            ).toThrow(CryptoError);
            expect(() => decrypt([chain], message.subarray(0, at))).toThrow(
                CryptoError,
            );
        }),
        { numRuns: 30, seed: 1 },
    );
});

test("another member, who has the chain, cannot write with it", () => {
    const chain = newSenderChain(crypto);
    expect(() =>
        decrypt([chain], encrypt(chain, TEXT, signingKeyPair(crypto)).message),
    ).toThrow(CryptoError);
});

test("a newer chain retires the older, and skipping is bounded", () => {
    const [older, newer] = [newSenderChain(crypto), newSenderChain(crypto)];
    expect(
        decrypt([older, newer], encrypt(newer).message).chains,
    ).toMatchObject([{ id: newer.id, index: 1 }]);
    expect(() =>
        decrypt(
            [older],
            encrypt({ ...older, index: MAX_CHAIN_SKIP + 1 }).message,
        ),
    ).toThrow("No chain");
});
