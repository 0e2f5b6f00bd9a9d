import * as fc from "fast-check";

const filled = (unit: number[], length: number): Buffer =>
    Buffer.alloc(length - (length % unit.length), Uint8Array.from(unit));

/** Headers that promise four billion of something, and those of msgpackr's extensions. */
const TRAPS = [
    ...[0xc6, 0xc9, 0xdb, 0xdd, 0xdf].map((type) => [type, 255, 255, 255, 255]),
    ...[0x42, 0x62, 0x65, 0x69, 0x70, 0x72, 0x73, 0x74, 0x78, 0xff].map(
        (extension) => [0xd4, extension, 0x40],
    ),
    [...filled([0x91], 500)],
].map((trap) => Uint8Array.from(trap));

/** Any value that MessagePack can carry, with the field names that trip up careless code. */
export const anyValue: fc.Arbitrary<unknown> = fc.anything({
    key: fc.constantFrom("__proto__", "constructor", "length", "type", "a"),
    maxDepth: 3,
    values: [
        fc.constantFrom(null, true, "__proto__", 2 ** 53, -(2n ** 63n)),
        fc.double(),
        fc.integer(),
        fc.string({ unit: "binary" }),
        fc.uint8Array(),
    ],
});

/** Random bytes, or a sample with a few pieces changed, cut out or put in. Never a sample itself. */
export function damaged(...samples: Uint8Array[]): fc.Arbitrary<Uint8Array> {
    const edit = fc.record({
        at: fc.nat(),
        cut: fc.constantFrom(0, 1, 1, 4, Infinity),
        put: fc.oneof(
            fc.uint8Array({ maxLength: 1 }),
            fc.uint8Array({ maxLength: 8 }),
            fc.constantFrom(...TRAPS),
        ),
    });
    const edited = fc
        .tuple(
            fc.constantFrom(...samples),
            fc.array(fc.noBias(edit), { maxLength: 3, minLength: 1 }),
        )
        .map(([sample, edits]) =>
            edits.reduce((bytes, { at, cut, put }) => {
                const from = at % (bytes.length + 1);
                return Buffer.concat([
                    bytes.subarray(0, from),
                    put,
                    bytes.subarray(from + cut),
                ]);
            }, sample),
        );
    return fc
        .oneof(
            { arbitrary: edited, weight: 4 },
            {
                arbitrary: fc.uint8Array({ maxLength: 300, size: "max" }),
                weight: 1,
            },
        )
        .filter((bytes) =>
            samples.every((s) => Buffer.compare(s, bytes) !== 0),
        );
}

/** A sample with one field or item, at any depth, replaced by any value. */
export function misshapen(...samples: unknown[]): fc.Arbitrary<unknown> {
    return fc
        .tuple(
            fc.constantFrom(...samples),
            fc.array(fc.nat(), { maxLength: 6, minLength: 1 }),
            anyValue,
        )
        .map(([sample, path, value]) => replaceAt(sample, path, value));
}

function replaceAt(old: unknown, path: number[], value: unknown): unknown {
    const [step, ...rest] = path;
    const isLeaf = typeof old !== "object" || !old || old instanceof Uint8Array;
    if (step === undefined || isLeaf) return value;
    const entries = Object.entries(old).map(
        ([key, inner], index, all): [string, unknown] => [
            key,
            index === step % all.length ? replaceAt(inner, rest, value) : inner,
        ],
    );
    return Array.isArray(old)
        ? entries.map(([, item]) => item)
        : Object.fromEntries(entries);
}
