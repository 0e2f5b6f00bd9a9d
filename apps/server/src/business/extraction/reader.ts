import { parentPort, workerData } from "node:worker_threads";

export type Format = "docx" | "pdf";

export interface Job {
    file: Uint8Array;
    format: Format;
    longestText: number;
}

export type Outcome =
    | {
          failure: `document_${"locked" | "not_utf8" | "too_complex" | "too_long" | "unreadable"}`;
      }
    | { text: string };

async function read(job: Job): Promise<Outcome> {
    try {
        const text = (await (job.format === "pdf" ? readPdf : readDocx)(job))
            .replace(/\n{3,}/g, "\n\n")
            .trim();
        return text.length > job.longestText
            ? { failure: "document_too_long" }
            : { text };
    } catch (error) {
        const isLocked = (error as Error).name === "PasswordException";
        return {
            failure: isLocked ? "document_locked" : "document_unreadable",
        };
    }
}

async function readDocx({ file }: Job): Promise<string> {
    const { default: mammoth } = await import("mammoth");
    return (await mammoth.extractRawText({ buffer: Buffer.from(file) })).value;
}

/** Page by page, so that a long book is refused as soon as it is too long. */
async function readPdf({ file, longestText }: Job): Promise<string> {
    const { getDocumentProxy } = await import("unpdf");
    const pdf = await getDocumentProxy(new Uint8Array(file));
    let text = "";
    for (let number = 1; number <= pdf.numPages; number += 1) {
        const { items } = await (await pdf.getPage(number)).getTextContent();
        const page = items
            .map((item) =>
                "str" in item ? item.str + (item.hasEOL ? "\n" : "") : "",
            )
            .join("")
            .replace(/\n{3,}/g, "\n\n")
            .trim();
        if (page) text += text ? `\n\n${page}` : page;
        if (text.length > longestText) break;
    }
    return text;
}

parentPort?.postMessage(await read(workerData as Job));
