import type { Attachment } from "@ems/client";

import { type ReactElement, useState } from "react";
import { ActivityIndicator, StyleSheet, View } from "react-native";

import { Icon, Text, Touchable } from "../../components";
import { errorText, useFormat, useT } from "../../i18n";
import { palette, radius, size, space } from "../../theme";
import { describeAttachment } from "./describe";
import { Picture } from "./Picture";
import { useViewing } from "./useViewing";
import { Viewer } from "./Viewer";

export const MEDIA_WIDTH = 324;

/** A larger picture waits for a tap. */
const SHOWN_AT_ONCE_BYTES = 10 * 2 ** 20;

interface Props {
    attachment: Attachment;
    canSave: boolean;
    onMenu: (() => void) | undefined;
}

/** A photo, GIF or video in a timeline. A tap opens it over the whole screen. */
export function Tile({ attachment, canSave, onMenu }: Props): ReactElement {
    const t = useT();
    const format = useFormat();
    const { durationMs, height = 3, size: bytes, type, width = 4 } = attachment;
    const isVideo = type === "video";
    const { error, isOpening, open, uri } = useViewing(
        attachment,
        !isVideo && bytes <= SHOWN_AT_ONCE_BYTES,
    );
    const [isViewing, setViewing] = useState(false);
    const aspectRatio = Math.min(2.2, Math.max(0.6, width / height));
    const name = describeAttachment(t, attachment);
    const tag = [
        type === "gif" && t("media.type.gif"),
        durationMs !== undefined && format.clock(durationMs),
        !uri && format.size(bytes),
    ].filter(Boolean);

    return (
        <>
            <Touchable
                aria-label={uri ? name : `${name} · ${format.size(bytes)}`}
                onMenu={onMenu}
                onPress={() => {
                    open();
                    setViewing(isVideo || isOpening || uri !== undefined);
                }}
                style={[
                    styles.tile,
                    {
                        aspectRatio,
                        maxWidth: MEDIA_WIDTH * Math.min(1, aspectRatio),
                    },
                ]}
            >
                <Picture
                    attachment={attachment}
                    uri={isVideo ? undefined : uri}
                />
                {(isVideo || !uri) && (
                    <View aria-hidden style={styles.disc}>
                        {isOpening ? (
                            <ActivityIndicator color={palette.title} />
                        ) : (
                            <Icon
                                name={
                                    error
                                        ? "refresh"
                                        : isVideo
                                          ? "play"
                                          : "arrow-down"
                                }
                                size={22}
                                tone="title"
                            />
                        )}
                    </View>
                )}
                {tag.length > 0 && (
                    <Text style={styles.tag} tone="title" variant="detail">
                        {tag.join(" · ")}
                    </Text>
                )}
            </Touchable>
            {error !== undefined && (
                <Text role="alert" tone="danger" variant="detail">
                    {errorText(t, error)}
                </Text>
            )}
            {isViewing && uri && (
                <Viewer
                    attachment={attachment}
                    canSave={canSave}
                    onClose={() => {
                        setViewing(false);
                    }}
                    uri={uri}
                />
            )}
        </>
    );
}

const styles = StyleSheet.create({
    disc: {
        alignItems: "center",
        backgroundColor: palette.scrim,
        borderRadius: radius.round,
        height: size.target,
        justifyContent: "center",
        width: size.target,
    },
    tag: {
        backgroundColor: palette.scrim,
        bottom: space.xs,
        left: space.xs,
        paddingHorizontal: 6,
        paddingVertical: 2,
        position: "absolute",
    },
    tile: {
        alignItems: "center",
        backgroundColor: palette.field,
        borderColor: palette.hairline,
        borderWidth: 1,
        justifyContent: "center",
        overflow: "hidden",
        width: "100%",
    },
});
