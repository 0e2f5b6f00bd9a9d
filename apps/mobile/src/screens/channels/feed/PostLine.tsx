import type { Message } from "@ems/client";
import type { ReactElement } from "react";

import { StyleSheet } from "react-native";

import { Text, Touchable } from "../../../components";
import { useFormat } from "../../../i18n";
import { palette, space } from "../../../theme";

/** A post in a list of pins or search results. */
export function PostLine({
    message,
    onPress,
    text,
}: {
    message: Message;
    onPress: () => void;
    text: string;
}): ReactElement {
    const format = useFormat();
    return (
        <Touchable onPress={onPress} style={styles.line}>
            <Text numberOfLines={2}>{text}</Text>
            <Text variant="detail">{format.dateTime(message.sentAt)}</Text>
        </Touchable>
    );
}

const styles = StyleSheet.create({
    line: {
        backgroundColor: palette.card,
        borderColor: palette.cardEdge,
        borderWidth: 1,
        gap: 2,
        padding: space.md,
    },
});
