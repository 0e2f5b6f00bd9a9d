import { type Attachment, fileNameOf, type SentContent } from "@ems/client";

import type { Translate } from "../../i18n";

import { clock } from "../../i18n/format";
import { isStickerName } from "./stickers/pack";

/** "Photo", "Voice note, 0:14", or a file's name. */
export function describeAttachment(
    t: Translate,
    attachment: Attachment,
): string {
    const { durationMs, type } = attachment;
    if (type === "file") return fileNameOf(attachment);
    const what = t(`media.type.${type}`);
    return durationMs === undefined
        ? what
        : t("media.timed", { time: clock(durationMs), what });
}

/** For chat lists, quotes and notifications: what it is, then its caption. */
export function describeMedia(
    t: Translate,
    content: Exclude<SentContent, { kind: "text" }>,
    caption: string,
): string {
    if (content.kind === "sticker") return describeSticker(t, content.sticker);
    const what = describeAttachment(t, content.attachment);
    return caption ? t("media.line", { text: caption, what }) : what;
}

export function describeSticker(t: Translate, sticker: string): string {
    return isStickerName(sticker)
        ? t("media.sticker.named", {
              name: t(`media.sticker.names.${sticker}`),
          })
        : t("media.sticker.one");
}
