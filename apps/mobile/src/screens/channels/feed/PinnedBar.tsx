import type { Channel } from "@ems/client";

import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";

import { IconButton, Sheet, Text, Touchable } from "../../../components";
import { useT } from "../../../i18n";
import { palette, space } from "../../../theme";
import { previewOf } from "../../chats/preview";
import { useMessage } from "../../chats/useMessage";
import { PostLine } from "./PostLine";

/** Each press goes to the pin that it shows, and then shows the one before. */
export function PinnedBar({
    channel,
    onOpen,
}: {
    channel: Channel;
    onOpen: (postId: string) => void;
}): null | ReactElement {
    const t = useT();
    const [steps, setSteps] = useState(0);
    const [listing, setListing] = useState(false);
    const newestFirst = [...channel.pinnedIds].reverse();
    const total = newestFirst.length;
    const index = steps % total;
    const shownId = newestFirst[index];
    const shown = useMessage(channel.id, shownId);
    if (shownId === undefined) return null;

    function open(postId: string): void {
        setListing(false);
        setSteps((newestFirst.indexOf(postId) + 1) % total);
        onOpen(postId);
    }

    return (
        <View style={styles.bar}>
            <Touchable
                onPress={() => {
                    open(shownId);
                }}
                style={styles.step}
            >
                <View style={styles.text}>
                    <Text numberOfLines={1} tone="accent" variant="small">
                        {total === 1
                            ? t("channels.pins.only")
                            : t("channels.pins.oneOf", {
                                  number: index + 1,
                                  total,
                              })}
                    </Text>
                    <Text numberOfLines={1} tone="body" variant="preview">
                        {shown ? previewOf(t, shown) : " "}
                    </Text>
                </View>
            </Touchable>
            {total > 1 && (
                <IconButton
                    icon="list-outline"
                    label={t("channels.pins.all")}
                    onPress={() => {
                        setListing(true);
                    }}
                    tone="secondary"
                />
            )}
            {listing && (
                <Sheet
                    onClose={() => {
                        setListing(false);
                    }}
                    title={t("channels.pins.all")}
                >
                    {newestFirst.map((postId) => (
                        <PinnedLine
                            channelId={channel.id}
                            key={postId}
                            onOpen={open}
                            postId={postId}
                        />
                    ))}
                </Sheet>
            )}
        </View>
    );
}

function PinnedLine({
    channelId,
    onOpen,
    postId,
}: {
    channelId: string;
    onOpen: (postId: string) => void;
    postId: string;
}): ReactElement | undefined {
    const t = useT();
    const message = useMessage(channelId, postId);
    return (
        message && (
            <PostLine
                message={message}
                onPress={() => {
                    onOpen(postId);
                }}
                text={previewOf(t, message)}
            />
        )
    );
}

const styles = StyleSheet.create({
    bar: {
        alignItems: "center",
        backgroundColor: palette.panel,
        borderBottomColor: palette.hairline,
        borderBottomWidth: 1,
        flexDirection: "row",
        paddingRight: space.xs,
    },
    step: {
        flex: 1,
        paddingHorizontal: space.gutter,
        paddingVertical: space.sm,
    },
    text: {
        borderLeftColor: palette.accent,
        borderLeftWidth: 2,
        paddingLeft: 10,
    },
});
