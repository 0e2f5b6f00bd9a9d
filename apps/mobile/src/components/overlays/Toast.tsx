import { type ReactElement, useEffect, useEffectEvent } from "react";
import { AccessibilityInfo, Animated, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import type { ToastTone } from "./context";

import { palette, size, space } from "../../theme";
import { Icon } from "../Icon";
import { Text } from "../Text";
import { useEntrance } from "./useEntrance";

const SHOWN_MS = { danger: 6000, success: 2500 };

/** Shows under the header, where neither the keyboard nor a sheet can hide it. */
export function Toast({
    onDone,
    text,
    tone,
}: {
    onDone: () => void;
    text: string;
    tone: ToastTone;
}): ReactElement {
    const top = useSafeAreaInsets().top + size.header + space.sm;
    const entrance = useEntrance(-space.md);
    const done = useEffectEvent(onDone);
    useEffect(() => {
        AccessibilityInfo.announceForAccessibility(text);
        const timer = setTimeout(() => {
            done();
        }, SHOWN_MS[tone]);
        return () => {
            clearTimeout(timer);
        };
    }, [text, tone]);

    return (
        <View style={[styles.place, { top }]}>
            <Animated.View role="alert" style={[styles.toast, entrance]}>
                <Icon
                    name={
                        tone === "danger" ? "alert-circle" : "checkmark-circle"
                    }
                    size={18}
                    tone={tone}
                />
                <Text style={styles.text} tone="title">
                    {text}
                </Text>
            </Animated.View>
        </View>
    );
}

const styles = StyleSheet.create({
    place: {
        alignItems: "center",
        left: space.gutter,
        pointerEvents: "none",
        position: "absolute",
        right: space.gutter,
    },
    text: { flexShrink: 1 },
    toast: {
        alignItems: "center",
        backgroundColor: palette.field,
        borderColor: palette.outline,
        borderWidth: 1,
        boxShadow: "0 8px 24px rgba(0, 0, 0, 0.6)",
        flexDirection: "row",
        gap: 10,
        maxWidth: "100%",
        paddingHorizontal: space.gutter,
        paddingVertical: 10,
    },
});
