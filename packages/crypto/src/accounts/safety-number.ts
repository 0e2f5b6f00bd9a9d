import type { Primitives } from "../primitives/primitives.ts";

import { context } from "../context.ts";
import { deriveKey } from "../keys.ts";
import { toDigits } from "./digits.ts";

const GROUPS_PER_PERSON = 8;
const GROUP_SIZE = 5;

interface Person {
    accountKey: Uint8Array;
    userId: string;
}

/** Sixteen groups of five digits, the same on both sides: over 128 bits for each person's key. */
export function safetyNumber(
    crypto: Primitives,
    people: [Person, Person],
): string[] {
    return [...people]
        .sort((a, b) => (a.userId < b.userId ? -1 : 1))
        .flatMap(({ accountKey, userId }) =>
            Array.from({ length: GROUPS_PER_PERSON }, (_, group) => {
                const purpose = context("safety-number", userId, group);
                const bytes = deriveKey(crypto, accountKey, purpose, 5);
                return toDigits(bytes, GROUP_SIZE);
            }),
        );
}
