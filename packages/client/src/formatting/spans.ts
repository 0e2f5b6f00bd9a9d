export interface TextSpan {
    bold: boolean;
    code: boolean;
    italic: boolean;
    text: string;
    /** Set for a labelled link, whose text then ends with the host that it opens. */
    url?: string | undefined;
}

type Mark = "*" | "**" | "_";

interface Piece {
    code?: boolean;
    text: string;
    /** Set once a mark has found its partner. */
    toggles?: Mark;
    url?: string | undefined;
}

/** Each alternative stops at the next character that could start it again, so a scan is linear. */
const TOKEN = new RegExp(
    [
        /```\n?([^`]+)```/,
        /`([^`\n]+)`/,
        /\[([^[\]\n]+)\]\((https?:\/\/([a-z\d.-]+)(?::\d+)?(?:[/?#](?:[^\s()[]|\([^\s()[]*\))*)?)\)/,
        // Marks inside an address belong to it.
        /:\/\/[!-~]*[\da-z/=]|:\/\/[!-~]*/,
        /\*+|_+|\n\n/,
    ]
        .map(({ source }) => source)
        .join("|"),
    "gi",
);

const MARKS = new Map<string, Mark[]>([
    ["*", ["*"]],
    ["**", ["**"]],
    ["***", ["**", "*"]],
    ["_", ["_"]],
]);

/** Slashes, digits, and the letters of scripts that put spaces between words. */
const INSIDE_WORD = /[a-z\d/\\\u00c0-\u0dff\u1e00-\u1fff]/i;

/** They could make an address read backwards. */
const DIRECTION_OVERRIDES = /[\u202d\u202e]/g;

/**
 * Reads `**bold**`, `_italic_` or `*italic*`, code between backticks and `[label](https://…)`.
 * A mark with no partner in its paragraph stays as it was typed.
 */
export function formatSpans(source: string): TextSpan[] {
    const spans: TextSpan[] = [];
    const on = { "*": false, "**": false, _: false };
    const pieces = cut(source.replace(DIRECTION_OVERRIDES, ""));
    for (const { code = false, text, toggles, url } of pieces) {
        if (toggles) on[toggles] = !on[toggles];
        if (toggles || text === "") continue;
        const span = {
            bold: on["**"],
            code,
            italic: on["*"] || on._,
            text,
            url,
        };
        const last = spans.at(-1);
        if (last && looksAlike(last, span)) last.text += text;
        else spans.push(span);
    }
    return spans;
}

/** The text as it reads, for previews, notifications and search results. */
export function withoutMarks(source: string): string {
    return formatSpans(source)
        .map(({ text }) => text)
        .join("");
}

/** Read from right to left, the same rule says whether a mark can close. */
function canOpen(mark: Mark, outside: string, inside: string): boolean {
    return /\S/.test(inside) && (mark === "**" || !INSIDE_WORD.test(outside));
}

function cut(source: string): Piece[] {
    const pieces: Piece[] = [];
    const waiting = new Map<Mark, Piece>();

    function addMark(mark: Mark, before: string, after: string): void {
        const piece: Piece = { text: mark };
        const opener = waiting.get(mark);
        if (opener && canOpen(mark, after, before)) {
            opener.toggles = mark;
            piece.toggles = mark;
            waiting.delete(mark);
        } else if (canOpen(mark, before, after)) {
            waiting.set(mark, piece);
        }
        pieces.push(piece);
    }

    let end = 0;
    for (const match of source.matchAll(TOKEN)) {
        const [token, block, inline, label, url, host = ""] = match;
        pieces.push({ text: source.slice(end, match.index) });
        end = match.index + token.length;
        const code = block?.replace(/(.)\n$/, "$1") ?? inline;
        const marks = MARKS.get(token);
        if (code !== undefined) pieces.push({ code: true, text: code });
        else if (label !== undefined)
            pieces.push({ text: `${label} (${host.toLowerCase()})`, url });
        else if (marks)
            for (const mark of marks)
                addMark(
                    mark,
                    source.charAt(match.index - 1),
                    source.charAt(end),
                );
        else pieces.push({ text: token });
        if (token === "\n\n") waiting.clear();
    }
    pieces.push({ text: source.slice(end) });
    return pieces;
}

function looksAlike(a: TextSpan, b: TextSpan): boolean {
    return (
        a.bold === b.bold &&
        a.italic === b.italic &&
        a.code === b.code &&
        a.url === undefined &&
        b.url === undefined
    );
}
