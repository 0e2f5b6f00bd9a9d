import type { ReactElement } from "react";

import { StyleSheet, View } from "react-native";

import { palette } from "../theme";

/** Marks the four corners of its parent. */
export function CornerMarks({
    color = palette.accent,
}: {
    color?: string;
}): ReactElement {
    return (
        <>
            {Object.entries(corners).map(([name, corner]) => (
                <View
                    key={name}
                    style={[styles.mark, corner, { borderColor: color }]}
                />
            ))}
        </>
    );
}

const corners = StyleSheet.create({
    northEast: { borderRightWidth: 1, borderTopWidth: 1, right: 0, top: 0 },
    northWest: { borderLeftWidth: 1, borderTopWidth: 1, left: 0, top: 0 },
    southEast: {
        borderBottomWidth: 1,
        borderRightWidth: 1,
        bottom: 0,
        right: 0,
    },
    southWest: { borderBottomWidth: 1, borderLeftWidth: 1, bottom: 0, left: 0 },
});

const styles = StyleSheet.create({
    mark: { height: 9, pointerEvents: "none", position: "absolute", width: 9 },
});
