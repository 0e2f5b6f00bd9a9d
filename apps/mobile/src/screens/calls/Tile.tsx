import type { ReactElement } from "react";

import { StyleSheet, View } from "react-native";

import { Avatar, type AvatarProps, Icon, Text } from "../../components";
import { useT } from "../../i18n";
import { CallVideo } from "../../platform/calls/CallVideo";
import { palette, space } from "../../theme";

export interface TileProps {
    avatar: AvatarProps;
    /** Fills the stage by itself. */
    isAlone?: boolean | undefined;
    isInset?: boolean | undefined;
    label: string;
    mirrored?: boolean | undefined;
    muted: boolean;
    /** Why they cannot be heard yet. */
    note?: string | undefined;
    video: object | undefined;
}

export function Tile({
    avatar,
    isAlone,
    isInset,
    label,
    mirrored,
    muted,
    note,
    video,
}: TileProps): ReactElement {
    const t = useT();
    return (
        <View aria-label={label} role="group" style={styles.tile}>
            {video ? (
                <CallVideo feed={video} isInset={isInset} mirrored={mirrored} />
            ) : (
                <Avatar {...avatar} size={isAlone ? 104 : 56} />
            )}
            {note !== undefined && <Text variant="detail">{note}</Text>}
            <View style={styles.label}>
                {muted && (
                    <View accessible aria-label={t("calls.muted")} role="img">
                        <Icon name="mic-off" size={13} tone="accent" />
                    </View>
                )}
                <Text numberOfLines={1} style={styles.name} variant="small">
                    {label}
                </Text>
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    label: {
        alignItems: "center",
        backgroundColor: palette.scrim,
        bottom: 0,
        flexDirection: "row",
        gap: space.xs,
        left: 0,
        maxWidth: "100%",
        paddingHorizontal: space.sm,
        paddingVertical: space.xs,
        position: "absolute",
    },
    name: { flexShrink: 1 },
    tile: {
        alignItems: "center",
        backgroundColor: palette.panel,
        borderColor: palette.hairline,
        borderWidth: 1,
        flex: 1,
        gap: space.xs,
        justifyContent: "center",
        overflow: "hidden",
    },
});
