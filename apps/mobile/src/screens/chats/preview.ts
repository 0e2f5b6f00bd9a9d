import { foldText, type Message } from "@ems/client";

import type { Translate } from "../../i18n";

const PREVIEW_LENGTH = 200;
const LEAD_IN = 10;

/** One line of a text, from shortly before the query's first word, so that the match shows. */
export function excerpt(text: string, query: string): string {
    const [word = ""] = foldText(query).trim().split(/\s+/);
    const characters = Array.from(text);
    const folded = characters.map(foldText);
    let ahead = folded.join("").indexOf(word);
    const matchAt = folded.findIndex(({ length }) => (ahead -= length) < 0);
    if (matchAt <= 2 * LEAD_IN) return oneLine(text);
    return `…${oneLine(characters.slice(matchAt - LEAD_IN).join(""))}`;
}

/** Whether it is drawn as a `Notice`, and not as something that a person sent. */
export function isNotice({ content }: Message): boolean {
    return (
        content.kind === "deleted" || content.kind === "safety-number-changed"
    );
}

export function oneLine(text: string): string {
    return Array.from(text.replace(/\s+/g, " ").trim())
        .slice(0, PREVIEW_LENGTH)
        .join("");
}

/** A message in one line, for lists, quotes and notifications. */
export function previewOf(t: Translate, { content }: Message): string {
    switch (content.kind) {
        case "deleted":
            return t("chats.content.deleted");
        case "safety-number-changed":
            return t("chats.content.safetyNumberChanged");
        case "text":
            return oneLine(content.text);
        case "undecryptable":
            return t("chats.content.undecryptable");
        case "unsupported":
            return t("chats.content.unsupported");
    }
}
