import type { ErrorCode } from "@ems/protocol";

import {
    BUSINESS_LIMITS,
    demand,
    documentSchema,
    MIB,
    ProtocolError,
    SECOND_MS,
} from "@ems/protocol";
import { attempt, noop } from "es-toolkit";
import { execFile } from "node:child_process";
import { fileURLToPath } from "node:url";

import type { Format, Outcome } from "./reader.ts";

const GUARD = fileURLToPath(new URL("guard.ts", import.meta.url));
const READERS_AT_ONCE = 2;

const CAUSES = {
    document_empty: "The file holds no text. A scan has to be typed out first",
    document_locked: "The file has a password, or is in an old Office format",
    document_not_utf8: "Not a PDF, a DOCX, or text saved as UTF-8",
    document_too_complex: "The file takes too long or too much memory to read",
    document_too_long: "The file holds over 200 KiB of text",
    document_unreadable: "The file is damaged, or is not a PDF or DOCX",
} satisfies Partial<Record<ErrorCode, string>>;

/** Each format's first bytes, in hex. Anything else has to be text. */
const SIGNATURES = {
    docx: /^504b0304/,
    office: /^d0cf11e0/,
    pdf: /^255044462d/,
};

interface Bounds {
    memoryBytes: number;
    timeMs: number;
}

/** Turns a text, Markdown, PDF or DOCX file into a document's text, or says why it cannot. */
export function createExtractor({
    memoryBytes = 512 * MIB,
    timeMs = BUSINESS_LIMITS.extractionMs,
}: Partial<Bounds> = {}): (file: Buffer) => Promise<string> {
    let readers = 0;

    async function read(file: Buffer): Promise<Outcome> {
        const start = file.subarray(0, 5).toString("hex");
        if (SIGNATURES.office.test(start))
            return { failure: "document_locked" };
        const format = (["docx", "pdf"] as const).find((name) =>
            SIGNATURES[name].test(start),
        );
        if (!format) return readPlainText(file);
        if (readers === READERS_AT_ONCE)
            throw new ProtocolError(
                "rate_limited",
                "Other files are being read",
                5 * SECOND_MS,
            );
        readers += 1;
        return readApart(file, format, { memoryBytes, timeMs }).finally(
            () => (readers -= 1),
        );
    }

    return async (file) => {
        const outcome = await read(file);
        if ("failure" in outcome)
            throw new ProtocolError(outcome.failure, CAUSES[outcome.failure]);
        demand(outcome.text.trim(), CAUSES.document_empty, "document_empty");
        const { data: text } = documentSchema.shape.text.safeParse(
            outcome.text,
        );
        demand(text, CAUSES.document_too_long, "document_too_long");
        return text;
    };
}

/** In a process of its own, with none of the server's settings, which can be killed at any point. */
function readApart(
    file: Buffer,
    format: Format,
    { memoryBytes, timeMs }: Bounds,
): Promise<Outcome> {
    return new Promise((resolve) => {
        const child = execFile(
            process.execPath,
            [
                GUARD,
                format,
                String(memoryBytes),
                String(BUSINESS_LIMITS.documentBytes),
            ],
            {
                env: {},
                killSignal: "SIGKILL",
                maxBuffer: 4 * MIB,
                timeout: timeMs,
            },
            (_, output) => {
                const [, outcome] = attempt(
                    () => JSON.parse(output) as Outcome,
                );
                resolve(outcome ?? { failure: "document_too_complex" });
            },
        );
        // It may be gone before it has read everything.
        child.stdin?.on("error", noop).end(file);
    });
}

function readPlainText(file: Buffer): Outcome {
    // Line ends and spaces are still to be tidied, so the exact size is checked afterwards.
    if (file.length > 2 * BUSINESS_LIMITS.documentBytes)
        return { failure: "document_too_long" };
    const [, text] = attempt(() =>
        new TextDecoder("utf-8", { fatal: true }).decode(file),
    );
    return text === null || text.includes("\0")
        ? { failure: "document_not_utf8" }
        : { text };
}
