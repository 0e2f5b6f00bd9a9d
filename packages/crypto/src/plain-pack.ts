/** Ours nest about ten deep. */
export const MAX_PACKED_DEPTH = 64;

const UNDEFINED = 0xd4;

/** For each type from 0xc4 to 0xdf: what its header holds, and in how many bytes. */
const LONG_TYPES: Partial<
    Record<number, ["bytes" | "items" | "number" | "pairs", number]>
> = {
    0xc4: ["bytes", 1],
    0xc5: ["bytes", 2],
    0xc6: ["bytes", 4],
    0xca: ["number", 4],
    0xcb: ["number", 8],
    0xcc: ["number", 1],
    0xcd: ["number", 2],
    0xce: ["number", 4],
    0xcf: ["number", 8],
    0xd0: ["number", 1],
    0xd1: ["number", 2],
    0xd2: ["number", 4],
    0xd3: ["number", 8],
    0xd9: ["bytes", 1],
    0xda: ["bytes", 2],
    0xdb: ["bytes", 4],
    0xdc: ["items", 2],
    0xdd: ["items", 4],
    0xde: ["pairs", 2],
    0xdf: ["pairs", 4],
};

/**
 * Whether the bytes are one whole MessagePack value, within the depth and with no extension but
 * `undefined`. msgpackr cannot be told to leave its extensions unread, and they make a sender's
 * bytes into errors, regular expressions and compiled readers: seconds of work for one frame.
 */
export function isPlainPack(bytes: Uint8Array): boolean {
    const outerLeft: number[] = [];
    let left = 1;
    let at = 0;
    while (at < bytes.length && left > 0) {
        const type = bytes[at] ?? 0;
        let inner = 0;
        at += 1;
        left -= 1;
        if (type >= 0x80 && type < 0x90) inner = 2 * (type - 0x80);
        else if (type >= 0x90 && type < 0xa0) inner = type - 0x90;
        else if (type >= 0xa0 && type < 0xc0) at += type - 0xa0;
        else if (type === UNDEFINED && bytes[at] === 0) at += 2;
        else if (type === 0xc1 || (type >= 0xc4 && type < 0xe0)) {
            const header = LONG_TYPES[type];
            if (!header) return false;
            const [holds, width] = header;
            let size = 0;
            for (const end = at + width; at < end; at += 1)
                size = size * 256 + (bytes[at] ?? 0);
            if (holds === "bytes") at += size;
            else if (holds === "items") inner = size;
            else if (holds === "pairs") inner = 2 * size;
        }
        if (inner > 0) {
            if (outerLeft.push(left) > MAX_PACKED_DEPTH) return false;
            left = inner;
        }
        while (left === 0 && outerLeft.length > 0) left = outerLeft.pop() ?? 0;
    }
    return left === 0 && at === bytes.length;
}
