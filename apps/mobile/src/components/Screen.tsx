import type { ReactElement, ReactNode } from "react";

import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import {
    KeyboardAvoidingView,
    KeyboardAwareScrollView,
} from "../platform/containers";
import { palette, space } from "../theme";
import { Backdrop } from "./Backdrop";
import { Column } from "./Column";
import { Header, type HeaderProps, useIsTab } from "./Header";

interface Props extends HeaderProps {
    /** Stands the screen on the grid and glow, with its content centred. */
    backdrop?: boolean | undefined;
    /** Stays under the header while the content scrolls. */
    banner?: ReactNode;
    children: ReactNode;
    /** The main buttons, which stay at the bottom and above the keyboard. */
    footer?: ReactNode;
    /** False for a screen that brings its own list, which then gets no padding either. */
    scroll?: boolean | undefined;
}

/** Room for the footer between a focused field and the keyboard. */
const FIELD_CLEARANCE = 110;

export function Screen({
    backdrop = false,
    banner,
    children,
    footer,
    scroll = true,
    ...header
}: Props): ReactElement {
    const insets = useSafeAreaInsets();
    const bottom = useIsTab() ? 0 : insets.bottom;
    const safeArea = {
        paddingBottom: bottom,
        paddingLeft: insets.left,
        paddingRight: insets.right,
        paddingTop: insets.top,
    };

    return (
        <View style={[styles.page, safeArea]}>
            {backdrop && <Backdrop />}
            <Column
                role="main"
                style={[styles.fill, backdrop && styles.narrow]}
            >
                <Header {...header} ruled={!backdrop} />
                {banner}
                <KeyboardAvoidingView
                    automaticOffset
                    behavior="padding"
                    style={styles.fill}
                >
                    {scroll ? (
                        <KeyboardAwareScrollView
                            bottomOffset={FIELD_CLEARANCE}
                            contentContainerStyle={[
                                styles.content,
                                backdrop && styles.centered,
                            ]}
                            keyboardShouldPersistTaps="handled"
                        >
                            {children}
                        </KeyboardAwareScrollView>
                    ) : (
                        children
                    )}
                    {footer ? (
                        <View style={styles.footer}>{footer}</View>
                    ) : null}
                </KeyboardAvoidingView>
            </Column>
        </View>
    );
}

const styles = StyleSheet.create({
    centered: { justifyContent: "center", paddingHorizontal: space.xl },
    content: { flexGrow: 1, gap: space.lg, padding: space.gutter },
    fill: { flex: 1 },
    footer: {
        gap: space.xs,
        paddingBottom: space.lg,
        paddingHorizontal: 20,
        paddingTop: space.sm,
    },
    narrow: { borderLeftWidth: 0, borderRightWidth: 0, maxWidth: 440 },
    page: { backgroundColor: palette.page, flex: 1 },
});
