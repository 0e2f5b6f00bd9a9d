import type { ReactElement } from "react";

import { type Message, type MessageContent, SECOND_MS } from "@ems/client";

import type { IconName } from "../../components";

import { useFormat, useT } from "../../i18n";
import { CallNotice } from "../calls/CallNotice";
import { previewOf } from "./preview";
import { Notice } from "./timeline";

const ICONS: Partial<Record<MessageContent["kind"], IconName>> = {
    "burn-default": "flame-outline",
    burned: "flame-outline",
    "safety-number-changed": "shield-half-outline",
    screenshot: "scan-outline",
};

/** `name` is whoever it is about, or null for the user. */
export function ChatNotice({
    message,
    name,
}: {
    message: Message;
    name: null | string;
}): ReactElement {
    const t = useT();
    const format = useFormat();
    const { content } = message;
    if (content.kind === "call")
        return <CallNotice at={message.sentAt} line={content} />;
    const who = name === null ? "byYou" : "byOther";

    let text = previewOf(t, message);
    if (content.kind === "screenshot")
        text = t("chats.burn.screenshot", { name: name ?? "" });
    else if (
        content.kind === "safety-number-changed" &&
        message.authorId !== message.conversationId
    )
        text = t("groups.newKey", { name: name ?? "" });
    else if (content.kind === "burn-default") {
        text = t(
            `chats.burn.${content.seconds === null ? "turnedOff" : "turnedOn"}.${who}`,
            {
                duration: format.duration((content.seconds ?? 0) * SECOND_MS),
                name: name ?? "",
            },
        );
    }
    return <Notice icon={ICONS[content.kind]} text={text} />;
}
