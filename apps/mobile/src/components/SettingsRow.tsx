import type { ReactElement, ReactNode } from "react";

import { StyleSheet, View } from "react-native";

import { feel } from "../lib/haptics";
import { palette, radius, space } from "../theme";
import { Badge } from "./Badge";
import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

interface Label {
    danger?: boolean | undefined;
    disabled?: boolean | undefined;
    help?: string | undefined;
    icon: IconName;
    label: string;
}

interface SettingsRowProps extends Label {
    badge?: number | undefined;
    /** Without it the row only informs. */
    onPress?: (() => void) | undefined;
    /** Takes the chevron's place. */
    trailing?: ReactNode;
    value?: string | undefined;
}

interface SwitchRowProps extends Label {
    onChange: (value: boolean) => void;
    value: boolean;
}

export function SettingsRow({
    badge = 0,
    onPress,
    trailing,
    value,
    ...label
}: SettingsRowProps): ReactElement {
    const content = (
        <>
            <RowLabel {...label} />
            {value !== undefined && (
                <Text
                    maxFontSizeMultiplier={1.3}
                    numberOfLines={2}
                    style={styles.value}
                    variant="preview"
                >
                    {value}
                </Text>
            )}
            <Badge count={badge} />
            {trailing ??
                (onPress && (
                    <Icon name="chevron-forward" size={16} tone="secondary" />
                ))}
        </>
    );
    if (!onPress) return <View style={styles.row}>{content}</View>;
    return (
        <Touchable
            disabled={label.disabled}
            onPress={onPress}
            style={styles.row}
        >
            {content}
        </Touchable>
    );
}

/** The whole row is the switch. */
export function SwitchRow({
    onChange,
    value,
    ...label
}: SwitchRowProps): ReactElement {
    return (
        <Touchable
            aria-checked={value}
            disabled={label.disabled}
            onPress={() => {
                feel("key");
                onChange(!value);
            }}
            role="switch"
            style={styles.row}
        >
            <RowLabel {...label} />
            <View style={[styles.track, value && styles.trackOn]}>
                <View style={styles.thumb} />
            </View>
        </Touchable>
    );
}

function RowLabel({ danger, help, icon, label }: Label): ReactElement {
    const tone = danger ? "danger" : "body";
    return (
        <>
            <View style={[styles.tile, danger && styles.dangerTile]}>
                <Icon name={icon} size={18} tone={tone} />
            </View>
            <View style={styles.text}>
                <Text tone={tone} variant="label">
                    {label}
                </Text>
                {help !== undefined && <Text variant="detail">{help}</Text>}
            </View>
        </>
    );
}

const styles = StyleSheet.create({
    dangerTile: {
        backgroundColor: palette.accentTint,
        borderColor: palette.accentEdge,
    },
    row: {
        alignItems: "center",
        backgroundColor: palette.card,
        borderColor: palette.cardEdge,
        borderRadius: radius.panel,
        borderWidth: 1,
        flexDirection: "row",
        gap: space.md,
        minHeight: 56,
        paddingHorizontal: space.md,
        paddingVertical: space.sm,
    },
    text: { flex: 1 },
    thumb: {
        backgroundColor: palette.onAccent,
        borderRadius: radius.round,
        height: 18,
        width: 18,
    },
    tile: {
        alignItems: "center",
        backgroundColor: palette.field,
        borderColor: palette.outline,
        borderRadius: radius.tile,
        borderWidth: 1,
        height: 34,
        justifyContent: "center",
        width: 34,
    },
    track: {
        backgroundColor: palette.outline,
        borderRadius: radius.round,
        padding: 3,
        width: 42,
    },
    trackOn: { alignItems: "flex-end", backgroundColor: palette.accent },
    value: { maxWidth: "40%", textAlign: "right" },
});
