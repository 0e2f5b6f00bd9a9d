import type { ByteSource } from "../files.ts";
import type { Patch } from "./patches.ts";

import { moviePatches } from "./movie.ts";
import { latin1, patched } from "./patches.ts";
import { photoPatches } from "./photo.ts";
import { pngPatches } from "./png.ts";

/** By their first bytes, since a name or a stated type may be wrong. The first match counts. */
const FORMATS: [RegExp, (source: ByteSource) => Promise<Patch[]>][] = [
    [/^\x89PNG/, pngPatches],
    // JPEG; TIFF and the raw formats built on it; WebP; GIF; JPEG XL; HEIF and AVIF.
    [
        /^(\xff\xd8\xff|II\*\0|MM\0\*|RIFF[^]{4}WEBP|GIF8|[^]{4}JXL |[^]{4}ftyp(hei.|hev.|mif.|msf1|avi[fs]))/,
        photoPatches,
    ],
    [
        /^[^]{4}(ftyp|moov|mdat|wide)/,
        (source) => moviePatches(source, 0, source.size),
    ],
];

/** The same file with the place where it was taken blanked out. Its picture and sound are untouched. */
export async function withoutLocation(source: ByteSource): Promise<ByteSource> {
    const start = latin1(await source.read(0, 12));
    const format = FORMATS.find(([signature]) => signature.test(start));
    return format ? patched(source, await format[1](source)) : source;
}
