import type { ReactElement } from "react";

import { type Attachment, LIMITS, type Message } from "@ems/client";
import { useQuery } from "@tanstack/react-query";
import { StyleSheet, View } from "react-native";

import { useMessenger } from "../../app/hooks";
import { IconButton, Progress, Text } from "../../components";
import { useFormat, useT } from "../../i18n";
import { useAction } from "../../lib/useAction";
import { MEDIA_WIDTH } from "./Tile";
import { useProgress } from "./useViewing";

interface Props {
    attachment: Attachment;
    message: Pick<Message, "conversationId" | "id" | "sentAt" | "state">;
}

/** Under an attachment: how far it has come and a way to stop it, or how long the server keeps it. */
export function Transfer({ attachment, message }: Props): null | ReactElement {
    const t = useT();
    const format = useFormat();
    const { media, timeline } = useMessenger();
    const fraction = useProgress(attachment);
    const isMoving = fraction !== undefined;
    const isSending = message.state === "sending";
    const { data: isStored = true } = useQuery({
        enabled: !isMoving,
        gcTime: 0,
        networkMode: "always",
        queryFn: () => media.isStored(attachment),
        queryKey: ["media", attachment.blobId, isMoving],
    });
    const stop = useAction(() =>
        isSending
            ? timeline.discard(message.conversationId, message.id)
            : media.stopDownload(attachment),
    );

    if (!isSending && !isMoving) {
        const date = format.date(message.sentAt + LIMITS.relayRetentionMs);
        return isStored ? null : (
            <Text variant="detail">{t("media.kept", { date })}</Text>
        );
    }
    const upward = isMoving ? "media.uploading" : "media.waiting";
    return (
        <View style={styles.transfer}>
            <View style={styles.progress}>
                <Progress
                    fraction={fraction ?? 0}
                    label={t(isSending ? upward : "media.downloading")}
                />
            </View>
            <IconButton
                icon="close"
                label={t(
                    isSending ? "media.cancelUpload" : "media.cancelDownload",
                )}
                onPress={stop.run}
                tone="secondary"
            />
        </View>
    );
}

const styles = StyleSheet.create({
    progress: { flex: 1 },
    transfer: {
        alignItems: "center",
        flexDirection: "row",
        maxWidth: MEDIA_WIDTH,
    },
});
