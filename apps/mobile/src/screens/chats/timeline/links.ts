import { LinkifyIt } from "linkify-it";

export interface Span {
    text: string;
    url?: string;
}

const INVITE_TAIL = /^\/\/join\/[\w/-]{43,87}\?server=[\w%.~-]{0,500}[\w~-]/;

const linkify = new LinkifyIt({ fuzzyLink: true })
    .add("ems:", {
        validate: (text, start) =>
            INVITE_TAIL.exec(text.slice(start))?.[0].length ?? 0,
    })
    .add("ftp:", null)
    .add("//", null);

/** Cuts text at its web, mail and invite links. No other scheme becomes one. */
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
