import type { ByteSource } from "../files.ts";

/** Bytes to write over a file's own. Its length never changes, so its offsets stay right. */
export interface Patch {
    /** A byte to repeat, or the bytes themselves. */
    fill: number | Uint8Array;
    length: number;
    offset: number;
}

const CODES_PER_CALL = 8192;

export function bytesOf(text: string): Uint8Array {
    return Uint8Array.from(text, (character) => character.charCodeAt(0));
}

/** One character for each byte, so that bytes can be searched as text. */
export function latin1(bytes: Uint8Array): string {
    let text = "";
    for (let start = 0; start < bytes.length; start += CODES_PER_CALL) {
        const codes = bytes.subarray(start, start + CODES_PER_CALL);
        text += Reflect.apply(String.fromCharCode, undefined, codes) as string;
    }
    return text;
}

export function patched(source: ByteSource, patches: Patch[]): ByteSource {
    return {
        async read(start, wanted) {
            const bytes = await source.read(start, wanted);
            for (const { fill, length, offset } of patches) {
                const from = Math.max(offset, start);
                const to = Math.min(offset + length, start + bytes.length);
                if (from >= to) continue;
                if (typeof fill === "number")
                    bytes.fill(fill, from - start, to - start);
                else
                    bytes.set(
                        fill.subarray(from - offset, to - offset),
                        from - start,
                    );
            }
            return bytes;
        },
        size: source.size,
    };
}

export function textIn(view: DataView, offset: number, length: number): string {
    return latin1(new Uint8Array(view.buffer, offset, length));
}

/** Exactly `length` bytes, with zeros for whatever lies past the end of the file. */
export async function viewAt(
    source: ByteSource,
    offset: number,
    length: number,
): Promise<DataView> {
    const bytes = new Uint8Array(length);
    if (offset < source.size) bytes.set(await source.read(offset, length));
    return new DataView(bytes.buffer);
}

export function zeros(offset: number, length: number): Patch {
    return { fill: 0, length, offset };
}
