import { concatBytes } from "../bytes.ts";
import { CryptoError } from "../errors.ts";
import { KEY_BYTES } from "../primitives/primitives.ts";

// The high four bits are the format version.
const ORDINARY = 0x10;
const WITH_HANDSHAKE = 0x11;
const HANDSHAKE_BYTES = 1 + KEY_BYTES + 8;

/** Goes with every message until the other side has replied. */
export interface Handshake {
    baseKey: Uint8Array;
    /** 0 when the device had none left. */
    oneTimePreKeyId: number;
    signedPreKeyId: number;
}

export function readPreamble(bytes: Uint8Array): {
    body: Uint8Array;
    handshake?: Handshake;
    preamble: Uint8Array;
} {
    if (bytes[0] === ORDINARY) {
        return { body: bytes.subarray(1), preamble: bytes.subarray(0, 1) };
    }
    if (bytes[0] !== WITH_HANDSHAKE || bytes.length < HANDSHAKE_BYTES) {
        throw new CryptoError("Unknown message format");
    }
    const ids = new DataView(bytes.buffer, bytes.byteOffset + 1 + KEY_BYTES);
    return {
        body: bytes.subarray(HANDSHAKE_BYTES),
        handshake: {
            baseKey: bytes.subarray(1, 1 + KEY_BYTES),
            oneTimePreKeyId: ids.getUint32(4),
            signedPreKeyId: ids.getUint32(0),
        },
        preamble: bytes.subarray(0, HANDSHAKE_BYTES),
    };
}

export function writePreamble(handshake: Handshake | undefined): Uint8Array {
    if (!handshake) return Uint8Array.of(ORDINARY);
    const ids = new DataView(new ArrayBuffer(8));
    ids.setUint32(0, handshake.signedPreKeyId);
    ids.setUint32(4, handshake.oneTimePreKeyId);
    return concatBytes(
        Uint8Array.of(WITH_HANDSHAKE),
        handshake.baseKey,
        new Uint8Array(ids.buffer),
    );
}
