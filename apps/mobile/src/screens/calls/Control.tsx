import type { ReactElement } from "react";

import { StyleSheet, View } from "react-native";

import { Icon, type IconName, Text, Touchable } from "../../components";
import { palette, radius, space, THEME_COLORS } from "../../theme";

interface Props {
    disabled?: boolean | undefined;
    /** A filled button is an action. */
    fill?: keyof typeof fills | undefined;
    icon: IconName;
    /** Set for a switch. */
    isOn?: boolean | undefined;
    label: string;
    onPress: () => void;
}

const DISC = 52;

export function Control({
    disabled,
    fill,
    icon,
    isOn,
    label,
    onPress,
}: Props): ReactElement {
    const plainTone = isOn ? "inverse" : "title";
    return (
        <Touchable
            aria-label={label}
            disabled={disabled}
            onPress={onPress}
            style={styles.control}
            {...(isOn !== undefined && {
                "aria-checked": isOn,
                role: "switch",
            })}
        >
            <View style={[styles.disc, isOn && styles.on, fill && fills[fill]]}>
                <Icon
                    name={icon}
                    size={24}
                    tone={fill ? "onAccent" : plainTone}
                />
            </View>
            <Text
                centered
                maxFontSizeMultiplier={1.3}
                numberOfLines={2}
                variant="detail"
            >
                {label}
            </Text>
        </Touchable>
    );
}

const fills = StyleSheet.create({
    accept: { backgroundColor: THEME_COLORS.forest, borderWidth: 0 },
    // The handset lies down, as on a telephone.
    end: {
        backgroundColor: palette.accent,
        borderWidth: 0,
        transform: [{ rotate: "135deg" }],
    },
});

const styles = StyleSheet.create({
    control: {
        alignItems: "center",
        flex: 1,
        gap: 6,
        maxWidth: 110,
        paddingVertical: space.xs,
    },
    disc: {
        alignItems: "center",
        backgroundColor: palette.field,
        borderColor: palette.outline,
        borderRadius: radius.round,
        borderWidth: 1,
        height: DISC,
        justifyContent: "center",
        width: DISC,
    },
    on: { backgroundColor: palette.title, borderColor: palette.title },
});
