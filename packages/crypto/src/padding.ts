import { CryptoError } from "./errors.ts";

const MARKER = 0x80;
const SMALLEST_STEP = 160;

/** Hides a message's length: rounds it up to 160 bytes, or by up to an eighth when it is long. */
export function pad(message: Uint8Array): Uint8Array {
    const needed = message.length + 1;
    const step = Math.max(SMALLEST_STEP, 2 ** (28 - Math.clz32(needed)));
    const padded = new Uint8Array(Math.ceil(needed / step) * step);
    padded.set(message);
    padded[message.length] = MARKER;
    return padded;
}

export function unpad(padded: Uint8Array): Uint8Array {
    const end = padded.findLastIndex((byte) => byte !== 0);
    if (padded[end] !== MARKER) throw new CryptoError("Bad padding");
    return padded.subarray(0, end);
}
