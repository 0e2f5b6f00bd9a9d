import type { ReactElement } from "react";

import { StyleSheet, View } from "react-native";

import { useFormat } from "../i18n";
import { palette, radius, type Tone, tones } from "../theme";
import { Text } from "./Text";
import { WordGap } from "./WordGap";

/** A count of things that wait. It draws nothing at zero. */
export function Badge({
    count,
    quiet = false,
}: {
    count: number;
    quiet?: boolean | undefined;
}): null | ReactElement {
    const format = useFormat();
    if (count === 0) return null;
    return (
        <View style={[styles.badge, quiet && styles.quiet]}>
            <WordGap />
            <Text
                maxFontSizeMultiplier={1.4}
                style={styles.count}
                tone="onAccent"
                variant="small"
            >
                {format.count(count)}
            </Text>
        </View>
    );
}

/** One word in an outline, such as a role or a status. */
export function Tag({
    label,
    tone = "accent",
}: {
    label: string;
    tone?: Tone | undefined;
}): ReactElement {
    return (
        <View style={[styles.tag, { borderColor: `${tones[tone]}80` }]}>
            <Text style={styles.word} tone={tone} variant="section">
                {label}
            </Text>
        </View>
    );
}

const styles = StyleSheet.create({
    badge: {
        alignItems: "center",
        backgroundColor: palette.accent,
        borderRadius: radius.round,
        minWidth: 20,
        paddingHorizontal: 6,
    },
    count: { fontSize: 11, lineHeight: 20 },
    quiet: { backgroundColor: palette.outline },
    tag: { borderWidth: 1, paddingHorizontal: 5 },
    word: { fontSize: 10, letterSpacing: 0.8, lineHeight: 15 },
});
