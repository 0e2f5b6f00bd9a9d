import * as fc from "fast-check";
import { expect, test } from "vitest";

import {
    agreementKeyPair,
    approvalSecrets,
    randomKey,
    readRecoveryCode,
    safetyNumber,
    writeRecoveryCode,
} from "../../src/index.ts";
import { node, toHex } from "../support/adapters.ts";

const fullWidth = (text) =>
    text.replace(/[!-~]/g, (c) =>
        String.fromCharCode(c.charCodeAt(0) + 0xfee0),
    );

test("a recovery code is read however it is typed, and a slip is noticed", () => {
    fc.assert(
        fc.property(
            fc.uint8Array({ maxLength: 32, minLength: 32 }),
            fc.nat(13),
            (key, group) => {
                const code = writeRecoveryCode(node, key);
                expect(code).toMatch(/^(\w{4}-){13}\w{4}$/);
                const spellings = [
                    code.toLowerCase(),
                    `\ufeff ${code.replaceAll("-", " ")}\r\n`,
                    fullWidth(code),
                    code.replaceAll("0", "O").replaceAll("1", "l"),
                ];
                for (const typed of spellings)
                    expect(toHex(readRecoveryCode(node, typed))).toBe(
                        toHex(key),
                    );

                const at = group * 5;
                const slip =
                    code.slice(0, at) +
                    (code[at] === "A" ? "B" : "A") +
                    code.slice(at + 1);
                for (const typed of [
                    slip,
                    code.slice(5),
                    `${code}AAAAAAAA`,
                    "",
                ]) {
                    expect(readRecoveryCode(node, typed)).toBeUndefined();
                }
            },
        ),
        { numRuns: 50, seed: 3 },
    );
});

test("a safety number is the same on both sides, and changes with either key", () => {
    const [ann, bob] = ["ann", "bob"].map((userId) => ({
        accountKey: randomKey(node),
        userId,
    }));
    const number = safetyNumber(node, [ann, bob]);
    expect(number.join(" ")).toMatch(/^(\d{5} ){15}\d{5}$/);
    expect(safetyNumber(node, [bob, ann])).toEqual(number);
    expect(
        safetyNumber(node, [{ ...ann, accountKey: randomKey(node) }, bob]),
    ).not.toEqual(number);
    expect(
        safetyNumber(node, [ann, { ...bob, accountKey: randomKey(node) }]),
    ).not.toEqual(number);
});

test("both sides of an approval get one code and key, and someone between them gets another", () => {
    const [requester, approver, relay] = [1, 2, 3].map((n) =>
        agreementKeyPair(node, new Uint8Array(32).fill(n)),
    );
    const keys = {
        approverKey: approver.publicKey,
        requesterKey: requester.publicKey,
    };
    const shown = approvalSecrets(
        node,
        "requesterKey",
        requester.secretKey,
        keys,
    );
    expect(
        approvalSecrets(node, "approverKey", approver.secretKey, keys),
    ).toEqual(shown);
    const swapped = { ...keys, requesterKey: relay.publicKey };
    expect(
        approvalSecrets(node, "approverKey", approver.secretKey, swapped).code,
    ).not.toBe(shown.code);
});
