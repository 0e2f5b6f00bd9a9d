import { crc32, deflateRawSync } from "node:zlib";

const WORD = "http://schemas.openxmlformats.org/wordprocessingml/2006/main";

export function docxOf(...paragraphs) {
    const body = paragraphs
        .map((text) => `<w:p><w:r><w:t>${text}</w:t></w:r></w:p>`)
        .join("");
    return zipOf(
        "word/document.xml",
        Buffer.from(
            `<w:document xmlns:w="${WORD}"><w:body>${body}</w:body></w:document>`,
        ),
    );
}

/** Each page is a list of lines. */
export function pdfOf(...pages) {
    const objects = [
        "<< /Type /Catalog /Pages 2 0 R >>",
        `<< /Type /Pages /Count ${pages.length} /Kids [${pages.map((_, index) => `${4 + 2 * index} 0 R`).join(" ")}] >>`,
        "<< /Type /Font /Subtype /Type1 /BaseFont /Helvetica >>",
        ...pages.flatMap((lines, index) => {
            const stream = `BT /F 8 Tf 10 TL 20 780 Td ${lines.map((line) => `(${line}) '`).join(" ")} ET`;
            return [
                `<< /Type /Page /Parent 2 0 R /MediaBox [0 0 600 800] /Resources << /Font << /F 3 0 R >> >> /Contents ${5 + 2 * index} 0 R >>`,
                `<< /Length ${stream.length} >>\nstream\n${stream}\nendstream`,
            ];
        }),
    ];
    const body = objects
        .map((object, index) => `${index + 1} 0 obj\n${object}\nendobj\n`)
        .join("");
    return Buffer.from(`%PDF-1.4\n${body}trailer\n<< /Root 1 0 R >>\n%%EOF`);
}

export function zipOf(name, content) {
    const packed = deflateRawSync(content, { level: 1 });
    const entry = Buffer.alloc(26);
    entry.writeUInt16LE(20, 0);
    entry.writeUInt16LE(8, 4);
    entry.writeUInt32LE(crc32(content), 10);
    entry.writeUInt32LE(packed.length, 14);
    entry.writeUInt32LE(content.length, 18);
    entry.writeUInt16LE(name.length, 22);
    const local = Buffer.concat([
        Buffer.from("PK\x03\x04"),
        entry,
        Buffer.from(name),
        packed,
    ]);
    const central = Buffer.concat([
        Buffer.from("PK\x01\x02\x14\0"),
        entry,
        Buffer.alloc(14),
        Buffer.from(name),
    ]);
    const end = Buffer.alloc(18);
    end.writeUInt16LE(1, 4);
    end.writeUInt16LE(1, 6);
    end.writeUInt32LE(central.length, 8);
    end.writeUInt32LE(local.length, 12);
    return Buffer.concat([local, central, Buffer.from("PK\x05\x06"), end]);
}
