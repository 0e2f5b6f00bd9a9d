import * as fc from "fast-check";
import { expect, test } from "vitest";

import { fileNameOf, inertMimeOf } from "../../src/media/attachment.ts";

const nameOf = (name, type = "file", mime = "text/plain") =>
    fileNameOf({ mime, name, type });

test.each([
    ["Résumé 2027 (final).pdf", "Résumé 2027 (final).pdf"],
    ["港の写真.tar.gz", "港の写真.tar.gz"],
    ["../../messages.db", "_.._messages.db"],
    ["C:\\Windows\\a.dll", "C__Windows_a.dll"],
    ["photo\u202egpj.exe", "photo_gpj.exe"],
    ["..", "file"],
    ["", "file"],
])("%j is saved as %j", (name, saved) => {
    expect(nameOf(name)).toBe(saved);
});

test("any name is one plain path segment that fits a file system", () => {
    const unit = fc.oneof(
        fc.constantFrom(".", "/", "\\", " ", "\0", "😀"),
        fc.string({ maxLength: 1, unit: "binary" }),
    );
    fc.assert(
        fc.property(
            fc.string({ maxLength: 255, size: "max", unit }),
            (name) => {
                const saved = nameOf(name);
                expect(saved).toMatch(/^[^./\\\0][^/\\\0]*$/);
                expect(Buffer.byteLength(saved)).toBeLessThanOrEqual(255);
            },
        ),
        { numRuns: 300, seed: 1 },
    );
});

test.each([
    "image/svg+xml",
    "text/html",
    "application/xhtml+xml",
    "application/pdf",
    "text/xml",
])("%s is opened as mere bytes, even when it is called a photo", (mime) => {
    expect(inertMimeOf({ mime })).toBe("application/octet-stream");
    expect(nameOf("cat.html", "photo", mime)).toBe("cat.bin");
});
