import type { ReactElement } from "react";

import { StyleSheet, View } from "react-native";

import { palette, space, useAccent } from "../theme";
import { Text } from "./Text";

/** A label on a hairline, with a `+` at each end. */
export function Divider({
    accent = false,
    label,
}: {
    accent?: boolean | undefined;
    label: string;
}): ReactElement {
    const tone = accent ? "accent" : "secondary";
    const end = (
        <Text aria-hidden selectable={false} tone={tone} variant="detail">
            +
        </Text>
    );
    const accentLine = { backgroundColor: useAccent().accentEdge };
    const line = <View style={[styles.line, accent && accentLine]} />;
    return (
        <View style={styles.divider}>
            {end}
            {line}
            <Text centered style={styles.label} tone={tone} variant="section">
                {label}
            </Text>
            {line}
            {end}
        </View>
    );
}

const styles = StyleSheet.create({
    divider: { alignItems: "center", flexDirection: "row", gap: space.sm },
    label: { flexShrink: 1, fontSize: 11 },
    line: { backgroundColor: palette.outline, flex: 1, height: 1 },
});
