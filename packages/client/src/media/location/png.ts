import type { ByteSource } from "../files.ts";
import type { Patch } from "./patches.ts";

import { bytesOf, textIn, viewAt, zeros } from "./patches.ts";

/** Exif, and the text chunks that carry Exif, IPTC or XMP, perhaps compressed. */
const CARRIERS =
    /^(eXIf|(iTXt|tEXt|zTXt)(XML:com\.adobe\.xmp|Raw profile|exif:))/;

/** Lower-case first letters make a chunk private and safe to skip. */
const BLANK_TYPE = bytesOf("blNk");

export async function pngPatches(source: ByteSource): Promise<Patch[]> {
    const patches: Patch[] = [];
    for (let offset = 8; offset + 12 <= source.size;) {
        const head = await viewAt(source, offset, 32);
        const length = Math.min(head.getUint32(0), source.size - offset - 12);
        const label = textIn(head, 4, 28);
        if (!/^[a-z]{4}/i.test(label)) break;
        if (CARRIERS.test(label)) {
            patches.push(
                { fill: BLANK_TYPE, length: 4, offset: offset + 4 },
                zeros(offset + 8, length),
                {
                    fill: blankCrc(length),
                    length: 4,
                    offset: offset + 8 + length,
                },
            );
        }
        offset += 12 + length;
    }
    return patches;
}

/** The CRC-32 of a blank chunk of this length. */
function blankCrc(length: number): Uint8Array {
    let crc = -1;
    for (let index = 0; index < BLANK_TYPE.length + length; index += 1) {
        crc ^= BLANK_TYPE[index] ?? 0;
        for (let bit = 0; bit < 8; bit += 1)
            crc = (crc >>> 1) ^ (crc & 1 ? 0xedb88320 : 0);
    }
    const bytes = new Uint8Array(4);
    new DataView(bytes.buffer).setInt32(0, ~crc);
    return bytes;
}
