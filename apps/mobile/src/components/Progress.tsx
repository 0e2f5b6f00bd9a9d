import type { ReactElement } from "react";

import { StyleSheet, View } from "react-native";

import { palette, space } from "../theme";
import { Text } from "./Text";

/** `fraction` runs from 0 to 1. */
export function Progress({
    fraction,
    label,
}: {
    fraction: number;
    label: string;
}): ReactElement {
    const percent = Math.round(Math.min(1, Math.max(0, fraction)) * 100);
    return (
        <View
            accessible
            aria-label={label}
            aria-valuemax={100}
            aria-valuemin={0}
            aria-valuenow={percent}
            role="progressbar"
            style={styles.progress}
        >
            <Text variant="detail">{label}</Text>
            <View style={styles.track}>
                <View style={[styles.fill, { width: `${percent}%` }]} />
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    fill: { backgroundColor: palette.accent, height: 3 },
    progress: { gap: space.xs },
    track: { backgroundColor: palette.hairline },
});
