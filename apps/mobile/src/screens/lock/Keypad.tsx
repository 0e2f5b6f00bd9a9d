import { chunk, shuffle } from "es-toolkit";
import { type ReactElement, type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";

import { Icon, type IconName, Text, Touchable } from "../../components";
import { useT } from "../../i18n";
import { feel } from "../../lib/haptics";
import { useIsShort } from "../../lib/useIsShort";
import { palette, space } from "../../theme";

export interface CornerKey {
    icon: IconName;
    label: string;
    onPress: () => void;
}

interface Props {
    corner: CornerKey | undefined;
    disabled: boolean;
    onDelete: () => void;
    onDigit: (digit: string) => void;
    shuffled: boolean;
}

const DIGITS = ["1", "2", "3", "4", "5", "6", "7", "8", "9", "0"];

export function Keypad({
    corner,
    disabled,
    onDelete,
    onDigit,
    shuffled,
}: Props): ReactElement {
    const t = useT();
    const minHeight = useIsShort() ? 48 : 64;
    const [mixed] = useState(() => shuffle(DIGITS));

    const key = (
        label: string,
        onPress: () => void,
        face: ReactNode,
        boxed = false,
    ): ReactElement => (
        <Touchable
            aria-label={label}
            disabled={disabled}
            key={label}
            onPress={() => {
                feel("key");
                onPress();
            }}
            style={[styles.key, { minHeight }, boxed && styles.boxed]}
        >
            {face}
        </Touchable>
    );
    const digits = (shuffled ? mixed : DIGITS).map((digit) =>
        key(
            digit,
            () => {
                onDigit(digit);
            },
            <Text style={styles.digit} tone="title" variant="figure">
                {digit}
            </Text>,
            true,
        ),
    );
    const keys = [
        ...digits.slice(0, -1),
        corner ? (
            key(
                corner.label,
                corner.onPress,
                <Icon name={corner.icon} size={30} tone="accent" />,
            )
        ) : (
            <View key="gap" style={styles.key} />
        ),
        ...digits.slice(-1),
        key(
            t("lock.deleteDigit"),
            onDelete,
            <Icon name="backspace-outline" size={24} />,
        ),
    ];

    return (
        <View style={styles.keypad}>
            {chunk(keys, 3).map((row, index) => (
                <View key={index} style={styles.row}>
                    {row}
                </View>
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    boxed: { backgroundColor: palette.panel, borderColor: palette.hairline },
    digit: { fontSize: 26, lineHeight: 34 },
    key: {
        alignItems: "center",
        borderColor: "transparent",
        borderWidth: 1,
        flex: 1,
        justifyContent: "center",
    },
    keypad: {
        alignSelf: "center",
        gap: space.md,
        maxWidth: 276,
        width: "100%",
    },
    row: { flexDirection: "row", gap: space.md },
});
