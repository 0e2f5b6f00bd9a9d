import type { ReactElement } from "react";

import { StyleSheet, View } from "react-native";

import { palette, space } from "../theme";
import { CornerMarks } from "./CornerMarks";
import { Text } from "./Text";

/** A code, key or link to read out, compare or copy. */
export function CodeBlock({
    large = false,
    text,
}: {
    large?: boolean | undefined;
    text: string;
}): ReactElement {
    return (
        <View style={styles.block}>
            <Text
                centered
                selectable
                tone="title"
                variant={large ? "figure" : "code"}
            >
                {text}
            </Text>
            <CornerMarks />
        </View>
    );
}

const styles = StyleSheet.create({
    block: { backgroundColor: palette.panel, padding: space.lg },
});
