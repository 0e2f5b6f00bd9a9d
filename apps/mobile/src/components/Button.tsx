import type { ReactElement } from "react";

import { ActivityIndicator, StyleSheet, View } from "react-native";

import { palette, size, space, type Tone, tones } from "../theme";
import { CornerMarks } from "./CornerMarks";
import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

interface Props {
    /** A fuller name for screen readers, such as "Join Night market" for "Join". */
    accessibleName?: string | undefined;
    busy?: boolean | undefined;
    /** For a button inside a row or a banner: narrow, with no corner marks. */
    compact?: boolean | undefined;
    disabled?: boolean | undefined;
    icon?: IconName | undefined;
    label: string;
    onPress: () => void;
    variant?: undefined | Variant;
}

type Variant = "danger" | "outline" | "primary" | "quiet";

const LOOKS: Record<Variant, { marks?: string; tone: Tone }> = {
    danger: { marks: palette.accentEdge, tone: "danger" },
    outline: { marks: palette.secondary, tone: "title" },
    primary: { marks: palette.accent, tone: "onAccent" },
    quiet: { tone: "secondary" },
};

export function Button({
    accessibleName,
    busy = false,
    compact = false,
    disabled = false,
    icon,
    label,
    onPress,
    variant = "primary",
}: Props): ReactElement {
    const { marks, tone } = LOOKS[variant];
    const framed = marks !== undefined && !compact;
    return (
        <Touchable
            aria-busy={busy}
            aria-label={accessibleName ?? label}
            disabled={disabled}
            onPress={busy ? undefined : onPress}
            style={styles.frame}
        >
            <View
                style={[
                    styles.face,
                    faces[variant],
                    compact && styles.compact,
                    framed && variant === "primary" && !disabled && styles.glow,
                ]}
            >
                {busy ? (
                    <ActivityIndicator
                        aria-hidden
                        color={tones[tone]}
                        size={18}
                    />
                ) : (
                    icon && <Icon name={icon} size={18} tone={tone} />
                )}
                <Text
                    centered
                    style={styles.label}
                    tone={tone}
                    variant={compact ? "small" : "label"}
                >
                    {label}
                </Text>
            </View>
            {framed && <CornerMarks color={marks} />}
        </Touchable>
    );
}

const faces = StyleSheet.create({
    danger: {
        backgroundColor: palette.accentTint,
        borderColor: palette.accentEdge,
        borderWidth: 1,
    },
    outline: { borderColor: palette.outline, borderWidth: 1 },
    primary: { backgroundColor: palette.accent },
    quiet: { minHeight: 36 },
});

const styles = StyleSheet.create({
    compact: {
        minHeight: 36,
        paddingHorizontal: 14,
        paddingVertical: space.xs,
    },
    face: {
        alignItems: "center",
        flexDirection: "row",
        gap: space.sm,
        justifyContent: "center",
        minHeight: 46,
        paddingHorizontal: space.lg,
        paddingVertical: space.sm,
    },
    frame: { minHeight: size.target, padding: space.xs },
    glow: { boxShadow: "0 6px 22px rgba(231, 0, 0, 0.36)" },
    label: { flexShrink: 1 },
});
