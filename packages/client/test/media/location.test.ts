import * as fc from "fast-check";
import { crc32 } from "node:zlib";
import { expect, test } from "vitest";

import { withoutLocation } from "../../src/media/location/index.ts";
import { sourceOf } from "./support.ts";

const PLACE = "+35.6586+139.7454/";
const KEPT = "Pixels and samples";

const join = (...parts) =>
    Buffer.concat(parts.map((part) => Buffer.from(part, "latin1")));

function box(type, ...parts) {
    const body = join(...parts);
    return join(number(4, body.length + 8), type, body);
}

function number(bytes, value, little = false) {
    const buffer = Buffer.alloc(bytes);
    buffer.writeUIntBE(value, 0, bytes);
    return little ? buffer.reverse() : buffer;
}

function pngChunk(type, body) {
    return join(
        number(4, body.length),
        type,
        body,
        number(4, crc32(join(type, body))),
    );
}

/** Reads in small pieces, so that every patch straddles some. */
async function stripped(file, step = 7) {
    const source = await withoutLocation(sourceOf(file));
    const pieces = [];
    for (let offset = 0; offset < source.size; offset += step)
        pieces.push(await source.read(offset, step));
    return Buffer.concat(pieces);
}

/** An orientation, and a GPS directory with one value inside its entry and one outside. */
function tiff(little) {
    const n = (bytes, value) => number(bytes, value, little);
    const entry = (tag, type, count, value) =>
        join(n(2, tag), n(2, type), n(4, count), value);
    return join(
        little ? "II*\0" : "MM\0*",
        n(4, 8),
        n(2, 2),
        entry(0x0112, 3, 1, join(n(2, 6), "\0\0")),
        entry(0x8825, 4, 1, n(4, 38)),
        n(4, 0),
        n(2, 2),
        entry(1, 2, 4, "Nord"),
        entry(2, 5, 3, n(4, 68)),
        n(4, 0),
        PLACE.padEnd(24),
    );
}

const segment = (marker, body) =>
    join("\xff", marker, number(2, body.length + 2), body);
const jpeg = (...parts) => join("\xff\xd8", ...parts, KEPT, "\xff\xd9");
const exif = (little) => segment("\xe1", join("Exif\0\0", tiff(little)));
const xmp = `<rdf:Description exif:GPSLatitude="${PLACE}"><photoshop:City>${PLACE}</photoshop:City></rdf:Description>`;
const movie = (...parts) =>
    join(
        box("ftyp", "isom"),
        box("mdat", KEPT),
        box("moov", box("mvhd", "\0\0\0\0"), ...parts),
    );
const androidMovie = movie(box("udta", box("\xa9xyz", PLACE)));
const png = join(
    "\x89PNG\r\n\x1a\n",
    pngChunk("eXIf", tiff(false)),
    pngChunk("iTXt", join("XML:com.adobe.xmp\0\0\0\0\0", xmp)),
    pngChunk("IDAT", join(KEPT)),
    pngChunk("IEND", join()),
);

const FILES = {
    "a 3GP video": movie(box("trak", box("udta", box("loci", PLACE)))),
    "a big-endian JPEG": jpeg(exif(false)),
    "a HEIC": join(
        box("ftyp", "heic"),
        box("mdat", KEPT, "\0\0\0\x06Exif\0\0", tiff(false)),
    ),
    "a JPEG with a second picture after it": join(
        jpeg(exif(true)),
        jpeg(exif(false)),
    ),
    "a JPEG with IPTC": jpeg(
        segment(
            "\xed",
            join(
                "Photoshop 3.0\x008BIM\x04\x04\0\0",
                number(4, PLACE.length),
                PLACE,
            ),
        ),
    ),
    "a JPEG with XMP": jpeg(
        segment("\xe1", join("http://ns.adobe.com/xap/1.0/\0", xmp)),
    ),
    "a little-endian JPEG": jpeg(exif(true)),
    "a motion photo": join(jpeg(exif(true)), androidMovie),
    "an Android video": androidMovie,
    "an iPhone video": movie(
        box(
            "meta",
            box("keys", "mdtacom.apple.quicktime.location.ISO6709"),
            box("ilst", PLACE),
        ),
    ),
    "a PNG": png,
    "a raw photo": join(tiff(true), KEPT),
    "a WebP": join("RIFF\0\0\0\0WEBP", KEPT, "EXIF\0\0\0\0", tiff(true)),
};

test.each(Object.entries(FILES))(
    "%s loses its place, and keeps its length and content",
    async (_, file) => {
        expect(file.includes(PLACE)).toBe(true);
        const clean = await stripped(file);
        expect(
            [PLACE, "Nord", KEPT].map((text) => clean.includes(text)),
        ).toEqual([false, false, true]);
        expect(clean.length).toBe(file.length);
    },
);

test("a JPEG keeps its orientation, and a PNG its checksums", async () => {
    expect(
        (await stripped(jpeg(exif(false)))).includes(
            tiff(false).subarray(0, 22),
        ),
    ).toBe(true);
    const clean = await stripped(png);
    for (let offset = 8; offset < clean.length;) {
        const end = offset + 8 + clean.readUInt32BE(offset);
        expect(clean.readUInt32BE(end)).toBe(
            crc32(clean.subarray(offset + 4, end)),
        );
        offset = end + 4;
    }
});

test.each([-30, -3, 0])(
    "metadata is found %i bytes from the edge of a search window",
    async (off) => {
        const file = jpeg(
            "\xff",
            Buffer.alloc(512 * 1024 - 3 + off),
            tiff(true),
            xmp,
        );
        expect((await stripped(file, 65_536)).includes(PLACE)).toBe(false);
    },
);

test("any other file is sent exactly as it is", async () => {
    for (const file of [
        join("%PDF", exif(true), xmp),
        movie(box("udta", box("meta", "A song's title"))),
    ])
        expect(await stripped(file)).toEqual(file);
});

test("a damaged file never throws, hangs or changes length", async () => {
    const damage = fc.array(
        fc.tuple(fc.nat(), fc.constantFrom(0, 1, 8, 127, 255)),
        { maxLength: 6 },
    );
    await fc.assert(
        fc.asyncProperty(
            fc.constantFrom(...Object.values(FILES)),
            damage,
            fc.nat(40),
            async (whole, changes, cut) => {
                const file = Buffer.from(whole.subarray(0, whole.length - cut));
                for (const [at, byte] of changes) file[at % file.length] = byte;
                expect((await stripped(file, 64)).length).toBe(file.length);
            },
        ),
        { numRuns: 500, seed: 1 },
    );
});
