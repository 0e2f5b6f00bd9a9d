import type { ReactElement } from "react";

import { Text as NativeText, StyleSheet, type TextProps } from "react-native";

import { textStyles, type TextVariant, type Tone, useTone } from "../theme";

interface Props extends TextProps {
    centered?: boolean | undefined;
    tone?: Tone | undefined;
    variant?: TextVariant | undefined;
}

const DEFAULT_TONES: Partial<Record<TextVariant, Tone>> = {
    detail: "secondary",
    display: "title",
    heading: "title",
    preview: "secondary",
    section: "secondary",
    subtitle: "title",
    title: "title",
};

/** Sets its own size and colour. For a span inside it, nest React Native's `Text`. */
export function Text({
    centered,
    style,
    tone,
    variant = "body",
    ...rest
}: Props): ReactElement {
    const color = useTone(tone ?? DEFAULT_TONES[variant] ?? "body");
    return (
        <NativeText
            maxFontSizeMultiplier={2}
            {...rest}
            style={[
                variants[variant],
                { color },
                centered && styles.centered,
                style,
            ]}
        />
    );
}

const variants = StyleSheet.create(textStyles);
const styles = StyleSheet.create({ centered: { textAlign: "center" } });
