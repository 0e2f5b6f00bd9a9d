import { KIB } from "@ems/protocol";

import type { ByteSource } from "../files.ts";
import type { Patch } from "./patches.ts";

import { exifPatches } from "./exif.ts";
import { moviePatches } from "./movie.ts";
import { latin1, viewAt, zeros } from "./patches.ts";

const WINDOW_BYTES = 512 * KIB;

/** Longer than anything that is searched for, so that nothing hides across two windows. */
const OVERLAP_BYTES = 2 * KIB;

const SPACE = 0x20;
const PLACE =
    "(?:G[Pp][Ss]|Location|Sublocation|City|State|ProvinceState|Country|Latitude|Longitude)\\w{0,40}";

type Finder = (
    source: ByteSource,
    offset: number,
    found: RegExpMatchArray,
) => Patch[] | Promise<Patch[]>;

const FINDERS: [RegExp, Finder][] = [
    [/II\*\0|MM\0\*/g, exifPatches],
    // The clip of a motion photo.
    [
        /moov[^]{4}mvhd/g,
        (source, offset) =>
            moviePatches(source, Math.max(0, offset - 4), source.size),
    ],
    // An IPTC record, which names the city and street.
    [
        /8BIM[^]{2}\0\0/g,
        async (source, offset) => {
            const head = await viewAt(source, offset, 12);
            const length = head.getUint32(8);
            return head.getUint16(4) === 0x0404 && length <= 0xffff
                ? [zeros(offset + 12, length)]
                : [];
        },
    ],
    // XMP, as attributes and as elements. Only the value is blanked, so the XML stays whole.
    [new RegExp(`(:${PLACE}=")([^"<]{1,1000})"`, "g"), blankValue],
    [new RegExp(`(:${PLACE}=')([^'<]{1,1000})'`, "g"), blankValue],
    [new RegExp(`(:${PLACE}>)([^<]{1,1000})</`, "g"), blankValue],
];

/**
 * Searches the whole photo instead of following its structure. A photo often holds further ones,
 * such as a preview, a depth map or a clip, each with its own copy of the place.
 */
export async function photoPatches(source: ByteSource): Promise<Patch[]> {
    const patches: Patch[] = [];
    for (let start = 0; start < source.size; start += WINDOW_BYTES) {
        const text = latin1(
            await source.read(start, WINDOW_BYTES + OVERLAP_BYTES),
        );
        for (const [pattern, find] of FINDERS) {
            for (const found of text.matchAll(pattern)) {
                if (found.index >= WINDOW_BYTES) break;
                patches.push(
                    ...(await find(source, start + found.index, found)),
                );
            }
        }
    }
    return patches;
}

function blankValue(
    _: ByteSource,
    offset: number,
    [, before = "", value = ""]: RegExpMatchArray,
): Patch[] {
    return [
        { fill: SPACE, length: value.length, offset: offset + before.length },
    ];
}
