import { type ReactElement, type ReactNode, useState } from "react";
import { Platform, Pressable, StyleSheet, View } from "react-native";

import {
    Avatar,
    type AvatarProps,
    IconButton,
    Text,
} from "../../../components";
import { useFormat, useT } from "../../../i18n";
import { feel } from "../../../lib/haptics";
import { palette, size, space } from "../../../theme";

interface Props {
    /** Over the text: a quote, a picture, a player. */
    above?: ReactNode;
    at: number;
    author: AvatarProps;
    /** Under the text: a translation, reactions, a failure. */
    below?: ReactNode;
    /** The text. Screen readers take it as one item, so controls go in the other slots. */
    children?: ReactNode;
    /** Shown as "You", in the accent. */
    mine?: boolean | undefined;
    /** Follows the time in the heading, such as "edited". */
    note?: string | undefined;
    onMenu?: (() => void) | undefined;
    startsRun: boolean;
    /** Ticks: in the heading, or in the margin further down a run. */
    status?: ReactNode;
}

const AVATAR_SIZE = 32;

export function MessageRow({
    above,
    at,
    author,
    below,
    children,
    mine = false,
    note,
    onMenu,
    startsRun,
    status,
}: Props): ReactElement {
    const t = useT();
    const format = useFormat();
    const [hovered, setHovered] = useState(false);
    const [menuFocused, setMenuFocused] = useState(false);

    const browserProps = Platform.OS === "web" && {
        onContextMenu(event: { preventDefault(): void }) {
            if (!onMenu) return;
            event.preventDefault();
            onMenu();
        },
        onPointerEnter(event: { nativeEvent: { pointerType: string } }) {
            setHovered(event.nativeEvent.pointerType === "mouse");
        },
        onPointerLeave() {
            setHovered(false);
        },
    };

    return (
        <Pressable
            accessible={false}
            onLongPress={
                onMenu &&
                (() => {
                    feel("hold");
                    onMenu();
                })
            }
            role="article"
            style={({ pressed }) => [
                styles.row,
                startsRun && styles.firstOfRun,
                (hovered || pressed) && styles.active,
            ]}
            tabIndex={-1}
            {...browserProps}
        >
            <View style={styles.margin}>
                {startsRun ? (
                    <Avatar {...author} size={AVATAR_SIZE} />
                ) : (
                    <View style={styles.marginStatus}>{status}</View>
                )}
            </View>
            <View style={styles.body}>
                {startsRun && (
                    <View style={styles.heading}>
                        <Text
                            numberOfLines={1}
                            style={styles.name}
                            tone={mine ? "accent" : "body"}
                            variant="small"
                        >
                            {mine ? t("common.you") : author.name}
                        </Text>
                        <Text style={styles.time} variant="detail">
                            {note === undefined
                                ? format.time(at)
                                : `${format.time(at)} · ${note}`}
                        </Text>
                        {status}
                    </View>
                )}
                {above}
                {children ? (
                    <View
                        accessibilityActions={
                            onMenu
                                ? [
                                      {
                                          label: t("timeline.actions"),
                                          name: "menu",
                                      },
                                  ]
                                : []
                        }
                        accessible
                        onAccessibilityAction={onMenu}
                    >
                        {children}
                    </View>
                ) : null}
                {below}
            </View>
            {Platform.OS === "web" && onMenu && (
                <View
                    onBlur={() => {
                        setMenuFocused(false);
                    }}
                    onFocus={() => {
                        setMenuFocused(true);
                    }}
                    style={[
                        styles.menu,
                        !hovered && !menuFocused && styles.hidden,
                    ]}
                >
                    <IconButton
                        icon="ellipsis-horizontal"
                        label={t("timeline.actions")}
                        onPress={onMenu}
                        tone="secondary"
                        variant="outline"
                    />
                </View>
            )}
        </Pressable>
    );
}

const styles = StyleSheet.create({
    active: { backgroundColor: palette.hover },
    body: { flex: 1, gap: 2 },
    firstOfRun: { marginTop: space.sm, paddingTop: space.xs },
    heading: { alignItems: "center", flexDirection: "row", gap: 6 },
    hidden: { opacity: 0, transform: [{ scale: 0 }] },
    margin: { width: AVATAR_SIZE },
    marginStatus: {
        alignItems: "flex-end",
        height: 21,
        justifyContent: "center",
    },
    // Over the margin, the one place where it can cover no text and no control.
    menu: {
        bottom: 0,
        justifyContent: "center",
        left: space.md - (size.target - AVATAR_SIZE) / 2,
        maxHeight: AVATAR_SIZE + 2 * space.xs,
        position: "absolute",
        top: 0,
    },
    name: { flexShrink: 1 },
    row: {
        cursor: "auto",
        flexDirection: "row",
        gap: 10,
        outlineStyle: "solid",
        outlineWidth: 0,
        paddingHorizontal: space.md,
        paddingVertical: 2,
    },
    time: { flexShrink: 0 },
});
