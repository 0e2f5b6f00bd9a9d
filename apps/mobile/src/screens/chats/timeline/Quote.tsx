import type { ReactElement } from "react";

import { StyleSheet, View } from "react-native";

import { Text, Touchable } from "../../../components";
import { space, useAccent } from "../../../theme";

interface Props {
    /** Given while the quoted message can be jumped to. */
    onPress?: (() => void) | undefined;
    text: string;
}

/** One line of the message that a reply answers. */
export function Quote({ onPress, text }: Props): ReactElement {
    const { accent } = useAccent();
    const line = (
        <Text
            numberOfLines={1}
            style={[styles.line, { borderLeftColor: accent }]}
            variant="detail"
        >
            {text}
        </Text>
    );
    if (!onPress) return <View style={styles.quote}>{line}</View>;
    return (
        <Touchable onPress={onPress} reach={space.md} style={styles.quote}>
            {line}
        </Touchable>
    );
}

const styles = StyleSheet.create({
    line: {
        borderLeftWidth: 2,
        paddingLeft: space.sm,
    },
    quote: {
        alignSelf: "flex-start",
        maxWidth: "100%",
        paddingVertical: space.xs,
    },
});
