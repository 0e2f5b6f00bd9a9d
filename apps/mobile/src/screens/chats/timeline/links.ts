import { LinkifyIt } from "linkify-it";

export interface Span {
    text: string;
    url?: string;
}

const linkify = new LinkifyIt({ fuzzyLink: true })
    .add("ftp:", null)
    .add("//", null);

/** Cuts text at its web and mail links. No other scheme becomes one. */
export function splitLinks(text: string): Span[] {
    const spans: Span[] = [];
    let end = 0;
    for (const { index, lastIndex, raw, schema, url } of linkify.match(text) ??
        []) {
        spans.push(
            { text: text.slice(end, index) },
            { text: raw, url: schema === "" ? `https://${raw}` : url },
        );
        end = lastIndex;
    }
    spans.push({ text: text.slice(end) });
    return spans.filter((span) => span.text !== "");
}
