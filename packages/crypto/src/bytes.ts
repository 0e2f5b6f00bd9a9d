import { base64urlnopad } from "@scure/base";
import { Packr } from "msgpackr";

import { CryptoError } from "./errors.ts";
import { isPlainPack } from "./plain-pack.ts";

export { concatBytes, equalBytes, utf8ToBytes } from "@noble/ciphers/utils.js";

// Plain MessagePack only: references would let a small input unfold into a huge value.
const packr = new Packr({
    copyBuffers: true,
    mapsAsObjects: true,
    skipValues: [undefined],
    structuredClone: false,
    useRecords: false,
    variableMapSize: true,
});

/** The library holds on to what it last wrote and read, keys included, until it has other bytes. */
export function forgetPacked(): void {
    // With no room left in its buffer, it takes a new one.
    packr.position = Infinity;
    unpack(pack(null));
}

/** Reads unpadded base64url, and throws on anything else. */
export function fromBase64(text: string): Uint8Array {
    return base64urlnopad.decode(text);
}

export function pack(value: unknown): Uint8Array {
    return packr.pack(value);
}

export function toBase64(bytes: Uint8Array): string {
    return base64urlnopad.encode(bytes);
}

export function unpack(bytes: Uint8Array): unknown {
    try {
        if (isPlainPack(bytes)) return packr.unpack(bytes);
    } catch {
        // A map with a list for a key, say. The library's own message would quote the bytes.
    }
    throw new CryptoError("Not plain MessagePack");
}
