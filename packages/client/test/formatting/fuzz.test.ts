import { toBase64 } from "@ems/crypto";
import { damaged } from "@ems/crypto/testing";
import { formatInvite, parseInvite } from "@ems/protocol";
import * as fc from "fast-check";
import { describe, expect, test } from "vitest";

import {
    formatContactCode,
    parseContactCode,
} from "../../src/contacts/contact-code.ts";
import { formatSpans } from "../../src/formatting/spans.ts";

const RUNS = { numRuns: 2000, seed: 1 };
const key = new Uint8Array(32).fill(9);

const garbled = (text) =>
    fc.oneof(
        {
            arbitrary: damaged(Buffer.from(text)).map((bytes) =>
                Buffer.from(bytes).toString(),
            ),
            weight: 4,
        },
        {
            arbitrary: fc.string({
                unit: fc.nat(0xffff).map(String.fromCharCode),
            }),
            weight: 1,
        },
    );

describe.each([
    {
        format: formatInvite,
        name: "an invite",
        parse: parseInvite,
        sample: {
            conversationId: toBase64(key),
            secret: key,
            server: "https://é.example:8443",
        },
    },
    {
        format: formatContactCode,
        name: "a contact code",
        parse: parseContactCode,
        sample: { accountKey: key, userId: "a".repeat(22) },
    },
])("$name", ({ format, parse, sample }) => {
    const link = format(sample);

    test("when garbled, is nothing or a link that reads the same again", () => {
        expect(parse(link)).toEqual(sample);
        fc.assert(
            fc.property(garbled(link), (text) => {
                const found = parse(text);
                if (found) expect(parse(format(found))).toEqual(found);
            }),
            RUNS,
        );
    });

    test("is not found in a flood of its beginnings", () => {
        expect(parse(link.slice(0, 40).repeat(100_000))).toBeUndefined();
    });
});

test("garbled formatting gives spans of text, whose links are web addresses", () => {
    const source =
        "**a _b_** `c` [d](https://e.example/(f)?g) ```\nh\n``` *i*\n\nhttp://j_k_";
    fc.assert(
        fc.property(garbled(source), (text) => {
            for (const span of formatSpans(text)) {
                expect(span.text).not.toBe("");
                if (span.url) expect(span.url).toMatch(/^https?:\/\/\S+$/i);
            }
        }),
        RUNS,
    );
});

test("marks that nest without end do not exhaust the stack", () => {
    const source = `${"**_*[".repeat(10_000)}a${"]*_**".repeat(10_000)}`;
    expect(formatSpans(source).some(({ text }) => text.includes("a"))).toBe(
        true,
    );
});
