import type { Attachment, Message } from "@ems/client";

import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";

import { Text } from "../../components";
import { useT } from "../../i18n";
import { space } from "../../theme";
import { describeSticker } from "./describe";
import { FileCard } from "./FileCard";
import { isStickerName } from "./stickers/pack";
import { Sticker } from "./stickers/Sticker";
import { Tile } from "./Tile";
import { Transfer } from "./Transfer";
import { VoiceNote } from "./VoiceNote";

const STICKER_SIZE = 128;

interface Props {
    message: Pick<
        Message,
        | "burnAfterSec"
        | "content"
        | "conversationId"
        | "id"
        | "sentAt"
        | "state"
    >;
    onMenu?: (() => void) | undefined;
}

export function isMedia({ kind }: Message["content"]): boolean {
    return kind === "attachment" || kind === "sticker";
}

/** A message's attachment or sticker, for `MessageRow`'s `above`. The caption is the row's text. */
export function MessageMedia({ message, onMenu }: Props): null | ReactElement {
    const t = useT();
    const { content } = message;
    if (content.kind === "attachment") {
        const { attachment } = content;
        return (
            <View key={attachment.blobId + attachment.key} style={styles.media}>
                <Face
                    attachment={attachment}
                    canSave={message.burnAfterSec === undefined}
                    onMenu={onMenu}
                />
                <Transfer attachment={attachment} message={message} />
            </View>
        );
    }
    if (content.kind !== "sticker") return null;
    const name = describeSticker(t, content.sticker);
    if (!isStickerName(content.sticker))
        return <Text variant="preview">{name}</Text>;
    return (
        <View accessible aria-label={name} role="img" style={styles.sticker}>
            <Sticker name={content.sticker} size={STICKER_SIZE} />
        </View>
    );
}

function Face({
    attachment: latest,
    canSave,
    onMenu,
}: Pick<Props, "onMenu"> & {
    attachment: Attachment;
    canSave: boolean;
}): ReactElement {
    // Each tick or reaction reads the message afresh, which must not open its file again.
    const [attachment] = useState(latest);
    switch (attachment.type) {
        // Saving is the only way to read a file, so even one that burns allows it.
        case "file":
            return <FileCard attachment={attachment} onMenu={onMenu} />;
        case "voice":
            return <VoiceNote attachment={attachment} canSave={canSave} />;
        default:
            return (
                <Tile
                    attachment={attachment}
                    canSave={canSave}
                    onMenu={onMenu}
                />
            );
    }
}

const styles = StyleSheet.create({
    media: { gap: space.xs, paddingVertical: 2 },
    sticker: { alignSelf: "flex-start" },
});
