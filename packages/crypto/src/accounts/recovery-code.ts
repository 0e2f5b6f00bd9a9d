import { base32crockford } from "@scure/base";

import type { Primitives } from "../primitives/primitives.ts";

import { concatBytes, equalBytes } from "../bytes.ts";
import { context } from "../context.ts";
import { deriveKey } from "../keys.ts";
import { KEY_BYTES, unlessRefused } from "../primitives/primitives.ts";

const CHECKSUM_BYTES = 3;

/** The account's secret key, or nothing if the code is mistyped. Case, width and spacing are free. */
export function readRecoveryCode(
    crypto: Primitives,
    code: string,
): Uint8Array | undefined {
    const symbols = code.normalize("NFKC").replace(/[\s\p{Pd}\p{Cf}]/gu, "");
    const bytes = unlessRefused(() => base32crockford.decode(symbols));
    if (!bytes) return undefined;
    const key = bytes.subarray(0, KEY_BYTES);
    const intact = equalBytes(bytes.subarray(KEY_BYTES), checksum(crypto, key));
    return intact ? key : undefined;
}

/** The account's secret key as fourteen groups of four, in an alphabet with no look-alikes. */
export function writeRecoveryCode(crypto: Primitives, key: Uint8Array): string {
    return base32crockford
        .encode(concatBytes(key, checksum(crypto, key)))
        .replace(/.{4}(?!$)/g, "$&-");
}

function checksum(crypto: Primitives, key: Uint8Array): Uint8Array {
    return deriveKey(crypto, key, context("recovery-code"), CHECKSUM_BYTES);
}
