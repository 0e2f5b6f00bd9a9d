import type { Attachment } from "@ems/client";

import { type ReactElement, type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";

import { Icon, IconButton, Progress, Text } from "../../components";
import { useFormat, useT } from "../../i18n";
import { palette, space } from "../../theme";
import { describeAttachment } from "./describe";
import { Picture } from "./Picture";
import { VoiceNote } from "./VoiceNote";

/** Over the composer: what goes with the next message. Give it the blob's id as its key. */
export function DraftStrip({
    draft,
    onRemove,
}: {
    draft: Attachment;
    onRemove: () => void;
}): ReactElement {
    const t = useT();
    const format = useFormat();
    const [attachment] = useState(draft);
    return (
        <Strip onRemove={onRemove}>
            {attachment.type === "voice" ? (
                <VoiceNote attachment={attachment} canSave={false} />
            ) : (
                <View style={styles.row}>
                    <View style={styles.thumbnail}>
                        <Icon name="document-outline" size={24} tone="accent" />
                        <Picture attachment={attachment} />
                    </View>
                    <View style={styles.grow}>
                        <Text numberOfLines={1} variant="label">
                            {describeAttachment(t, attachment)}
                        </Text>
                        <Text variant="detail">
                            {format.size(attachment.size)}
                        </Text>
                    </View>
                </View>
            )}
        </Strip>
    );
}

export function SealingStrip({
    fraction,
    onRemove,
}: {
    fraction: number;
    onRemove: () => void;
}): ReactElement {
    const t = useT();
    return (
        <Strip onRemove={onRemove}>
            <Progress fraction={fraction} label={t("media.preparing")} />
        </Strip>
    );
}

function Strip({
    children,
    onRemove,
}: {
    children: ReactNode;
    onRemove: () => void;
}): ReactElement {
    const t = useT();
    return (
        <View style={[styles.row, styles.strip]}>
            <View style={styles.grow}>{children}</View>
            <IconButton
                icon="close"
                label={t("media.remove")}
                onPress={onRemove}
                tone="secondary"
            />
        </View>
    );
}

const styles = StyleSheet.create({
    grow: { flex: 1 },
    row: { alignItems: "center", flexDirection: "row", gap: 10 },
    strip: { paddingLeft: 10, paddingRight: 5, paddingTop: space.sm },
    thumbnail: {
        alignItems: "center",
        backgroundColor: palette.field,
        height: 52,
        justifyContent: "center",
        overflow: "hidden",
        width: 52,
    },
});
