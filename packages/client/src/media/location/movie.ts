import { KIB } from "@ems/protocol";

import type { ByteSource } from "../files.ts";
import type { Patch } from "./patches.ts";

import { bytesOf, latin1, textIn, viewAt, zeros } from "./patches.ts";

const CONTAINERS = ["moov", "trak", "udta"];
const DEEPEST = 3;
const PLACES = ["\u00a9xyz", "loci", "XMP_"];
const XMP_UUID = "\xbe\x7a\xcf\xcb\x97\xa9\x42\xe8";

/** A `meta` box names its keys before any of their values. */
const KEYS_BYTES = 16 * KIB;

/** Turns the boxes of an MP4 or QuickTime file that say where it was made into free space. */
export async function moviePatches(
    source: ByteSource,
    start: number,
    end: number,
    depth = 0,
): Promise<Patch[]> {
    const patches: Patch[] = [];
    for (let offset = start; offset + 8 <= end;) {
        const head = await viewAt(source, offset, 16);
        const type = textIn(head, 4, 4);
        const isLong = head.getUint32(0) === 1;
        const stated = isLong
            ? head.getUint32(8) * 2 ** 32 + head.getUint32(12)
            : head.getUint32(0) || Infinity;
        const body = offset + (isLong ? 16 : 8);
        const next = Math.min(offset + stated, end);
        if (next < body) break;
        if (CONTAINERS.includes(type) && depth < DEEPEST) {
            patches.push(
                ...(await moviePatches(source, body, next, depth + 1)),
            );
        } else if (await tellsPlace(source, type, body, next)) {
            patches.push(
                { fill: bytesOf("free"), length: 4, offset: offset + 4 },
                zeros(body, next - body),
            );
        }
        offset = next;
    }
    return patches;
}

async function tellsPlace(
    source: ByteSource,
    type: string,
    start: number,
    end: number,
): Promise<boolean> {
    if (type !== "meta" && type !== "uuid") return PLACES.includes(type);
    const text = latin1(
        await source.read(start, Math.min(KEYS_BYTES, end - start)),
    );
    return type === "uuid"
        ? text.startsWith(XMP_UUID)
        : /location|\u00a9xyz/.test(text);
}
