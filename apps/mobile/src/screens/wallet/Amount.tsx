import type { ReactElement, ReactNode } from "react";

import { StyleSheet, View } from "react-native";

import { CornerMarks, Text } from "../../components";
import { palette, space } from "../../theme";

interface Props {
    children?: ReactNode;
    label: string;
    text: string;
}

/** A sum of money between corner marks, with what it is above and any detail below. */
export function Amount({ children, label, text }: Props): ReactElement {
    return (
        <View style={styles.card}>
            <CornerMarks color={palette.accent} />
            <Text centered variant="section">
                {label}
            </Text>
            <Text centered tone="title" variant="figure">
                {text}
            </Text>
            {children}
        </View>
    );
}

const styles = StyleSheet.create({
    card: {
        alignItems: "center",
        backgroundColor: palette.accentWash,
        gap: space.xs,
        padding: space.lg,
    },
});
