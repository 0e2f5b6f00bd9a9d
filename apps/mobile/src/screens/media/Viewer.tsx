import type { Attachment } from "@ems/client";

import { useEvent } from "expo";
import { useVideoPlayer, VideoView } from "expo-video";
import { type ReactElement, useEffect, useId, useState } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { EmptyState, IconButton, Portal, Text } from "../../components";
import { useModalFocus } from "../../components/overlays/useModalFocus";
import { useT } from "../../i18n";
import { palette, size, space } from "../../theme";
import { describeAttachment } from "./describe";
import { Picture } from "./Picture";
import { SaveButton } from "./SaveButton";

const ZOOM = 2.5;

interface Props {
    attachment: Attachment;
    canSave: boolean;
    onClose: () => void;
    uri: string;
}

export function Viewer(props: Props): ReactElement {
    return (
        <Portal>
            <Stage {...props} />
        </Portal>
    );
}

function Movie({ uri }: Pick<Props, "uri">): ReactElement {
    const player = useVideoPlayer(uri);
    const { status } = useEvent(player, "statusChange", {
        status: player.status,
    });
    useEffect(() => {
        player.play();
    }, [player]);
    if (status === "error") return <Unplayable />;
    return (
        <VideoView
            contentFit="contain"
            nativeControls
            player={player}
            playsInline
            style={styles.movie}
        />
    );
}

function Photo({
    attachment,
    isZoomed,
    uri,
}: Omit<Props, "canSave" | "onClose"> & { isZoomed: boolean }): ReactElement {
    const [frame, setFrame] = useState({ height: 0, width: 0 });
    const [hasFailed, setFailed] = useState(false);
    if (hasFailed) return <Unplayable />;

    const { height = frame.height, width = frame.width } = attachment;
    const scale =
        Math.min(frame.width / width, frame.height / height) *
            (isZoomed ? ZOOM : 1) || 0;
    return (
        <ScrollView
            contentContainerStyle={styles.centered}
            maximumZoomScale={ZOOM}
            onLayout={({ nativeEvent }) => {
                setFrame(nativeEvent.layout);
            }}
        >
            <ScrollView
                contentContainerStyle={styles.centered}
                horizontal
                style={styles.strip}
            >
                <View style={{ height: height * scale, width: width * scale }}>
                    <Picture
                        attachment={attachment}
                        fit="contain"
                        onError={() => {
                            setFailed(true);
                        }}
                        uri={uri}
                    />
                </View>
            </ScrollView>
        </ScrollView>
    );
}

function Stage({ attachment, canSave, onClose, uri }: Props): ReactElement {
    const t = useT();
    const id = useId();
    const { bottom, left, right, top } = useSafeAreaInsets();
    const [isZoomed, setZoomed] = useState(false);
    const title = describeAttachment(t, attachment);
    const isVideo = attachment.type === "video";
    useModalFocus(id, onClose);

    return (
        <View
            aria-label={title}
            aria-modal
            id={id}
            onAccessibilityEscape={onClose}
            role="dialog"
            style={[
                styles.stage,
                {
                    paddingBottom: bottom,
                    paddingLeft: left,
                    paddingRight: right,
                    paddingTop: top,
                },
            ]}
            tabIndex={-1}
        >
            <View style={styles.bar}>
                <IconButton
                    icon="close"
                    label={t("common.close")}
                    onPress={onClose}
                />
                <Text numberOfLines={1} style={styles.title} variant="heading">
                    {title}
                </Text>
                {!isVideo && (
                    <IconButton
                        icon={isZoomed ? "contract-outline" : "expand-outline"}
                        label={t(isZoomed ? "media.zoomOut" : "media.zoomIn")}
                        onPress={() => {
                            setZoomed(!isZoomed);
                        }}
                    />
                )}
                {canSave && <SaveButton attachment={attachment} />}
            </View>
            {isVideo ? (
                <Movie uri={uri} />
            ) : (
                <Photo attachment={attachment} isZoomed={isZoomed} uri={uri} />
            )}
        </View>
    );
}

function Unplayable(): ReactElement {
    const t = useT();
    return (
        <EmptyState
            body={t("media.unplayable.body")}
            icon="eye-off-outline"
            title={t("media.unplayable.title")}
        />
    );
}

const styles = StyleSheet.create({
    bar: {
        alignItems: "center",
        flexDirection: "row",
        gap: space.xs,
        minHeight: size.header,
        paddingHorizontal: space.xs,
    },
    centered: { flexGrow: 1, justifyContent: "center" },
    movie: { flex: 1, minHeight: 0, width: "100%" },
    stage: {
        backgroundColor: palette.page,
        flex: 1,
        outlineStyle: "solid",
        outlineWidth: 0,
    },
    strip: { flexGrow: 0, flexShrink: 0 },
    title: { flex: 1 },
});
