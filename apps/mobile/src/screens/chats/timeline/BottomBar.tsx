import type { ReactElement, ReactNode } from "react";

import { StyleSheet, View } from "react-native";

import { Text } from "../../../components";
import { palette, space } from "../../../theme";

/** Stands in the composer's place when the user cannot write: why not, and what they can do. */
export function BottomBar({
    children,
    text,
}: {
    children?: ReactNode;
    text?: string | undefined;
}): ReactElement {
    return (
        <View style={styles.bar}>
            {text !== undefined && (
                <Text
                    centered
                    role="status"
                    style={styles.text}
                    variant="preview"
                >
                    {text}
                </Text>
            )}
            {children}
        </View>
    );
}

const styles = StyleSheet.create({
    bar: {
        backgroundColor: palette.panel,
        borderTopColor: palette.hairline,
        borderTopWidth: 1,
        gap: space.xs,
        paddingHorizontal: space.gutter,
        paddingVertical: 6,
    },
    text: { paddingVertical: 6 },
});
