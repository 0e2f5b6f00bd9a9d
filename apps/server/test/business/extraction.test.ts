import { KIB, MIB } from "@ems/protocol";
import { expect, test } from "vitest";

import { createExtractor } from "../../src/business/extraction/index.ts";
import { outcomeOf } from "../support/index.ts";
import { docxOf, pdfOf, zipOf } from "./files.ts";

const UNHURRIED = { timeMs: 100_000 };
const extract = createExtractor(UNHURRIED);

test("text comes out the same with a BOM and Windows line ends", async () => {
    expect(
        await extract(Buffer.from("\ufeff# Hours\r\n\r\nเปิด 9 โมง\r\n")),
    ).toBe("# Hours\n\nเปิด 9 โมง");
});

test("a DOCX and a PDF give their text", async () => {
    expect(await extract(docxOf("Returns", "ដូរវិញក្នុង ៣០ ថ្ងៃ"))).toBe(
        "Returns\n\nដូរវិញក្នុង ៣០ ថ្ងៃ",
    );
    expect(
        await extract(pdfOf(["Returns", "Within 30 days."], ["Page two."])),
    ).toBe("Returns\nWithin 30 days.\n\nPage two.");
});

test.each([
    ["an empty file", "document_empty", Buffer.alloc(0)],
    ["a PDF with no text", "document_empty", pdfOf([])],
    ["UTF-16", "document_not_utf8", Buffer.from("Hours", "utf16le")],
    ["Latin-1", "document_not_utf8", Buffer.from("Café", "latin1")],
    [
        "an old Word file",
        "document_locked",
        Buffer.from("d0cf11e0a1b11ae1", "hex"),
    ],
    ["half a DOCX", "document_unreadable", docxOf("Hours").subarray(0, 80)],
    [
        "another kind of zip",
        "document_unreadable",
        zipOf("photo.jpg", Buffer.alloc(9)),
    ],
    ["too much text", "document_too_long", Buffer.from("あ".repeat(70 * KIB))],
    [
        "a long PDF",
        "document_too_long",
        pdfOf(...Array(40).fill(Array(70).fill("word ".repeat(20)))),
    ],
])("%s is refused with %s", async (_, code, file) => {
    expect(await outcomeOf(extract(file))).toBe(code);
});

test("a file that swells, or takes too long, is given up on", async () => {
    const swelling = zipOf("word/document.xml", Buffer.alloc(200 * MIB, " "));
    const tight = createExtractor({ ...UNHURRIED, memoryBytes: 200 * MIB });
    expect(await outcomeOf(tight(swelling))).toBe("document_too_complex");
    expect(await tight(docxOf("Hours"))).toBe("Hours");
    expect(
        await outcomeOf(createExtractor({ timeMs: 1 })(docxOf("Hours"))),
    ).toBe("document_too_complex");
});

test("two files are read at once, and a third is asked to wait", async () => {
    const hurried = createExtractor({ timeMs: 1 });
    const outcomes = await Promise.all(
        [1, 2, 3].map(() => outcomeOf(hurried(docxOf("Hours")))),
    );
    expect(outcomes[2]).toBe("rate_limited");
});
