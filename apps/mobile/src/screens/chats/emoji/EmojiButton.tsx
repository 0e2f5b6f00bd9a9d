import type { ReactElement } from "react";

import { StyleSheet } from "react-native";

import { Text, Touchable } from "../../../components";
import { palette, radius, size } from "../../../theme";
import { toggled } from "../timeline/ReactionPills";

interface Props {
    chosen?: boolean | undefined;
    emoji: string;
    label: string;
    onPick: (emoji: string) => void;
}

export function EmojiButton({
    chosen,
    emoji,
    label,
    onPick,
}: Props): ReactElement {
    return (
        <Touchable
            aria-label={label}
            {...(chosen !== undefined && toggled(chosen))}
            onPress={() => {
                onPick(emoji);
            }}
            style={[styles.button, chosen && styles.chosen]}
        >
            <Text allowFontScaling={false} style={styles.emoji}>
                {emoji}
            </Text>
        </Touchable>
    );
}

const styles = StyleSheet.create({
    button: {
        alignItems: "center",
        alignSelf: "center",
        borderRadius: radius.round,
        height: size.target,
        justifyContent: "center",
        width: size.target,
    },
    chosen: {
        backgroundColor: palette.accentTint,
        borderColor: palette.accentEdge,
        borderWidth: 1,
    },
    emoji: { fontSize: 25, lineHeight: 34 },
});
