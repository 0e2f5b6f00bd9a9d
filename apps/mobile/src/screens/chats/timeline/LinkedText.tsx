import { openURL } from "expo-linking";
import { type ReactElement, type ReactNode, useMemo } from "react";
import { Platform, StyleSheet, Text } from "react-native";

import { useAction } from "../../../lib/useAction";
import { palette } from "../../../theme";
import { splitLinks } from "./links";

/** A span that opens an address outside the app. */
export function Link({
    children,
    url,
}: {
    children: ReactNode;
    url: string;
}): ReactElement {
    const open = useAction(() => openURL(url));
    const behaviour =
        Platform.OS === "web"
            ? {
                  href: url,
                  hrefAttrs: { rel: "noopener noreferrer", target: "_blank" },
              }
            : { onPress: open.run };
    return (
        <Text role="link" style={styles.link} {...behaviour}>
            {children}
        </Text>
    );
}

/** Spans to put inside a `Text`, with the addresses among them tappable. */
export function LinkedText({ text }: { text: string }): ReactNode {
    const spans = useMemo(() => splitLinks(text), [text]);
    return spans.map((span, index) =>
        span.url === undefined ? (
            span.text
        ) : (
            <Link key={index} url={span.url}>
                {span.text}
            </Link>
        ),
    );
}

const styles = StyleSheet.create({
    link: { color: palette.link, textDecorationLine: "underline" },
});
