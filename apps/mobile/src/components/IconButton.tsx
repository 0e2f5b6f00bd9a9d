import type { ReactElement } from "react";

import { StyleSheet, View } from "react-native";

import { palette, radius, size, type Tone, useAccent } from "../theme";
import { Icon, type IconName } from "./Icon";
import { Touchable } from "./Touchable";

interface Props {
    disabled?: boolean | undefined;
    icon: IconName;
    label: string;
    onPress: () => void;
    tone?: Tone | undefined;
    variant?: "filled" | keyof typeof faces | undefined;
}

export function IconButton({
    disabled,
    icon,
    label,
    onPress,
    tone = "title",
    variant = "plain",
}: Props): ReactElement {
    const fill = { backgroundColor: useAccent().accent };
    return (
        <Touchable
            aria-label={label}
            disabled={disabled}
            onPress={onPress}
            style={styles.target}
        >
            <View
                style={[
                    styles.face,
                    variant === "filled" ? fill : faces[variant],
                ]}
            >
                <Icon
                    name={icon}
                    size={22}
                    tone={variant === "filled" ? "onAccent" : tone}
                />
            </View>
        </Touchable>
    );
}

const faces = StyleSheet.create({
    outline: {
        backgroundColor: palette.panel,
        borderColor: palette.outline,
        borderWidth: 1,
    },
    plain: {},
});

const styles = StyleSheet.create({
    face: {
        alignItems: "center",
        borderRadius: radius.round,
        flex: 1,
        justifyContent: "center",
    },
    target: {
        borderRadius: radius.round,
        height: size.target,
        padding: 3,
        width: size.target,
    },
});
