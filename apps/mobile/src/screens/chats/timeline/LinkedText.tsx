import { parseInvite } from "@ems/client";
import { openURL } from "expo-linking";
import { type ReactElement, type ReactNode, useMemo } from "react";
import {
    type GestureResponderEvent,
    Platform,
    StyleSheet,
    Text,
} from "react-native";

import { useAction } from "../../../lib/useAction";
import { useStack } from "../../../navigation/useStack";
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
        ) : parseInvite(span.url) ? (
            <InviteLink key={index} url={span.url} />
        ) : (
            <Link key={index} url={span.url}>
                {span.text}
            </Link>
        ),
    );
}

/** An invite opens inside the app, so its secret is handed to no other. */
function InviteLink({ url }: { url: string }): ReactElement {
    const stack = useStack();
    const open = (event: GestureResponderEvent) => {
        event.preventDefault();
        stack.push("ChannelPreview", { target: url });
    };
    return (
        <Text
            {...(Platform.OS === "web" && { href: url })}
            onPress={open}
            role="link"
            style={styles.link}
        >
            {url}
        </Text>
    );
}

const styles = StyleSheet.create({
    link: { color: palette.link, textDecorationLine: "underline" },
});
