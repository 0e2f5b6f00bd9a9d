import { type ReactElement, type ReactNode, useLayoutEffect } from "react";
import { Keyboard, Platform, ScrollView, StyleSheet, View } from "react-native";

import { useT } from "../../i18n";
import { space } from "../../theme";
import { IconButton } from "../IconButton";
import { Text } from "../Text";
import { Panel } from "./Panel";
import { Portal } from "./Portal";

interface Props {
    /** Drops the heading and the padding. The title still names the sheet for screen readers. */
    bare?: boolean | undefined;
    children: ReactNode;
    onClose: () => void;
    /** False for a sheet that brings its own list. */
    scroll?: boolean | undefined;
    title: string;
}

/** A card at the foot of the screen. It is open for as long as it is mounted. */
export function Sheet({
    bare = false,
    children,
    onClose,
    scroll = true,
    title,
}: Props): ReactElement {
    const t = useT();
    // On the web that would take the focus from what should get it back afterwards.
    useLayoutEffect(() => {
        if (Platform.OS !== "web") Keyboard.dismiss();
    }, []);

    return (
        <Portal>
            <Panel label={title} onClose={onClose} place="bottom">
                {!bare && (
                    <View style={styles.heading}>
                        <Text
                            aria-level={2}
                            role="heading"
                            style={styles.title}
                            variant="heading"
                        >
                            {title}
                        </Text>
                        <IconButton
                            icon="close"
                            label={t("common.close")}
                            onPress={onClose}
                            tone="secondary"
                        />
                    </View>
                )}
                {scroll ? (
                    <ScrollView
                        contentContainerStyle={!bare && styles.content}
                        keyboardShouldPersistTaps="handled"
                    >
                        {children}
                    </ScrollView>
                ) : (
                    children
                )}
            </Panel>
        </Portal>
    );
}

const styles = StyleSheet.create({
    content: { gap: space.md, padding: space.gutter, paddingTop: space.xs },
    heading: {
        alignItems: "center",
        flexDirection: "row",
        padding: space.xs,
        paddingLeft: space.gutter,
    },
    title: { flex: 1 },
});
