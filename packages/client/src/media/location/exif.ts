import type { ByteSource } from "../files.ts";
import type { Patch } from "./patches.ts";

import { viewAt, zeros } from "./patches.ts";

const GPS_DIRECTORY_TAG = 0x8825;
const ENTRY_BYTES = 12;
const MOST_ENTRIES = 512;
const LONG_TYPES = [4, 13];

/** The bytes in one value of each TIFF type. */
const TYPE_BYTES = [0, 1, 1, 2, 4, 8, 1, 1, 2, 4, 8, 4, 8, 4];

interface Entry {
    count: number;
    tag: number;
    type: number;
    value: number;
}

/** Empties the GPS directory of the TIFF structure at `base`. Orientation and the rest stay. */
export async function exifPatches(
    source: ByteSource,
    base: number,
): Promise<Patch[]> {
    const header = await viewAt(source, base, 8);
    const little = header.getUint8(0) === 0x49;

    async function entriesAt(offset: number): Promise<Entry[]> {
        const head = await viewAt(source, base + offset, 2);
        const length = Math.min(head.getUint16(0, little), MOST_ENTRIES);
        const table = await viewAt(
            source,
            base + offset + 2,
            length * ENTRY_BYTES,
        );
        return Array.from({ length }, (_, index) => {
            const at = index * ENTRY_BYTES;
            return {
                count: table.getUint32(at + 4, little),
                tag: table.getUint16(at, little),
                type: table.getUint16(at + 2, little),
                value: table.getUint32(at + 8, little),
            };
        });
    }

    const pointer = (await entriesAt(header.getUint32(4, little))).find(
        ({ count, tag, type }) =>
            tag === GPS_DIRECTORY_TAG &&
            count === 1 &&
            LONG_TYPES.includes(type),
    );
    if (!pointer?.value) return [];
    const entries = await entriesAt(pointer.value);
    const outside = entries
        .map(({ count, type, value }) =>
            zeros(base + value, count * (TYPE_BYTES[type] ?? 0)),
        )
        // Up to four bytes lie in the entry itself, and no real value is this long.
        .filter(({ length }) => length > 4 && length <= 0xffff);
    return [
        ...outside,
        zeros(base + pointer.value, 2 + entries.length * ENTRY_BYTES),
    ];
}
