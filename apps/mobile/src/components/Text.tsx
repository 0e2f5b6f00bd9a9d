import type { ReactElement } from "react";

import { mapValues } from "es-toolkit";
import { Text as NativeText, StyleSheet, type TextProps } from "react-native";

import { useLanguage } from "../i18n";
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

/** Their marks stack above and below the line, and come apart when letters are spaced. */
const TALL_SCRIPTS = new Set(["km", "th"]);

/** Sets its own size and colour. For a span inside it, nest React Native's `Text`. */
export function Text({
    centered,
    style,
    tone,
    variant = "body",
    ...rest
}: Props): ReactElement {
    const color = useTone(tone ?? DEFAULT_TONES[variant] ?? "body");
    const isTall = TALL_SCRIPTS.has(useLanguage());
    return (
        <NativeText
            maxFontSizeMultiplier={2}
            {...rest}
            style={[
                (isTall ? tallVariants : variants)[variant],
                { color },
                centered && styles.centered,
                style,
            ]}
        />
    );
}

const variants = StyleSheet.create(textStyles);
const tallVariants = StyleSheet.create(
    mapValues(textStyles, (style) => ({
        ...style,
        letterSpacing: 0,
        lineHeight: Math.round(style.fontSize * 1.7),
    })),
);
const styles = StyleSheet.create({ centered: { textAlign: "center" } });
