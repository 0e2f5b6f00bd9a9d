import { formatSpans } from "@ems/client";
import { type ReactElement, useMemo } from "react";
import { Text as Span, StyleSheet } from "react-native";

import { Text } from "../../../components";
import { fonts, palette } from "../../../theme";
import { Link, LinkedText } from "../../chats/timeline";

export function PostText({
    lines,
    text,
}: {
    lines?: number;
    text: string;
}): ReactElement {
    const spans = useMemo(() => formatSpans(text), [text]);
    return (
        <Text numberOfLines={lines} variant="message">
            {spans.map(({ bold, code, italic, text: words, url }, index) => (
                <Span
                    key={index}
                    style={[
                        bold && styles.bold,
                        italic && styles.italic,
                        code && styles.code,
                    ]}
                >
                    {url !== undefined ? (
                        <Link url={url}>{words}</Link>
                    ) : code ? (
                        words
                    ) : (
                        <LinkedText text={words} />
                    )}
                </Span>
            ))}
        </Text>
    );
}

const styles = StyleSheet.create({
    bold: { color: palette.title, fontFamily: fonts.strong },
    code: {
        backgroundColor: palette.hairline,
        fontFamily: fonts.mono,
        fontSize: 14,
    },
    italic: { fontStyle: "italic" },
});
