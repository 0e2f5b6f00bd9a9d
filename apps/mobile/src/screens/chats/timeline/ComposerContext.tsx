import type { ReactElement } from "react";

import { StyleSheet, View } from "react-native";

import { IconButton, Text } from "../../../components";
import { space, useAccent } from "../../../theme";

interface Props {
    cancelLabel: string;
    onCancel: () => void;
    text: string;
    title: string;
}

/** The strip over the composer that says what is being answered or edited. */
export function ComposerContext({
    cancelLabel,
    onCancel,
    text,
    title,
}: Props): ReactElement {
    const { accent } = useAccent();
    return (
        <View style={styles.strip}>
            <View style={[styles.text, { borderLeftColor: accent }]}>
                <Text numberOfLines={1} tone="accent" variant="small">
                    {title}
                </Text>
                <Text numberOfLines={1} variant="preview">
                    {text}
                </Text>
            </View>
            <IconButton
                icon="close"
                label={cancelLabel}
                onPress={onCancel}
                tone="secondary"
            />
        </View>
    );
}

const styles = StyleSheet.create({
    strip: {
        alignItems: "center",
        flexDirection: "row",
        paddingLeft: 10,
        paddingRight: 5,
        paddingTop: 6,
    },
    text: {
        borderLeftWidth: 2,
        flex: 1,
        paddingLeft: space.sm,
    },
});
