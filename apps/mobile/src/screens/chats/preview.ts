import {
    concealed,
    foldText,
    isNotice as isNoticeContent,
    type Message,
    plainTextOf,
} from "@ems/client";

import type { Translate } from "../../i18n";

import { describeCall } from "../calls/describe";
import { describeMedia } from "../media/describe";

const PREVIEW_LENGTH = 200;
const LEAD_IN = 10;

/** One line of a text, from shortly before the query's first word, so that the match shows. */
export function excerpt(text: string, query: string): string {
    const [word = ""] = foldText(query).trim().split(/\s+/);
    const characters = Array.from(text);
    const folded = characters.map(foldText);
    let ahead = folded.join("").indexOf(word);
    const matchAt = folded.findIndex(({ length }) => {
        ahead -= length;
        return ahead < 0;
    });
    if (matchAt <= 2 * LEAD_IN) return oneLine(text);
    return `…${oneLine(characters.slice(matchAt - LEAD_IN).join(""))}`;
}

/** Whether it is drawn as a `Notice`, and not as something that a person sent. */
export function isNotice({ content }: Message): boolean {
    return isNoticeContent(content);
}

export function oneLine(text: string): string {
    return Array.from(text.replace(/\s+/g, " ").trim())
        .slice(0, PREVIEW_LENGTH)
        .join("");
}

/** A message in one line, for lists, quotes and notifications. */
export function previewOf(t: Translate, message: Message): string {
    const { content } = concealed(message);
    switch (content.kind) {
        case "attachment":
        case "sticker":
            return oneLine(describeMedia(t, content, plainTextOf(message)));
        case "burn-default":
            return t("chats.content.burnDefault");
        case "burned":
            return t("chats.content.burned");
        case "call":
            return describeCall(t, content);
        case "concealed":
            return t("chats.content.concealed");
        case "deleted":
            return t("chats.content.deleted");
        case "safety-number-changed":
            return t("chats.content.safetyNumberChanged");
        case "screenshot":
            return t("chats.content.screenshot");
        case "task":
            return t(
                content.task.done
                    ? "assistant.tasks.completedPreview"
                    : "assistant.tasks.addedPreview",
                { title: content.task.title },
            );
        case "text":
            return oneLine(plainTextOf(message));
        case "undecryptable":
            return t("chats.content.undecryptable");
        case "unsupported":
            return t("chats.content.unsupported");
    }
}
