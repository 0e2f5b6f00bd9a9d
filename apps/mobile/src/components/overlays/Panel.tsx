import { type ReactElement, type ReactNode, useId } from "react";
import { Animated, Pressable, StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { KeyboardAvoidingView } from "../../platform/containers";
import { palette, radius, space } from "../../theme";
import { useEntrance } from "./useEntrance";
import { useModalFocus } from "./useModalFocus";

interface Props {
    children: ReactNode;
    label: string;
    onClose: () => void;
    place: "bottom" | "center";
    role?: "alertdialog" | "dialog";
}

/** The raised card over a scrim that sheets and dialogs share. */
export function Panel({
    children,
    label,
    onClose,
    place,
    role = "dialog",
}: Props): ReactElement {
    const id = useId();
    const insets = useSafeAreaInsets();
    const entrance = useEntrance(space.xl);
    useModalFocus(id, onClose);

    return (
        <KeyboardAvoidingView
            behavior="padding"
            style={[styles.scrim, place === "center" && styles.centered]}
        >
            <Pressable
                accessible={false}
                aria-hidden
                onPress={onClose}
                style={StyleSheet.absoluteFill}
                tabIndex={-1}
            />
            <Animated.View
                aria-label={label}
                aria-modal
                id={id}
                onAccessibilityEscape={onClose}
                role={role}
                style={[
                    styles.panel,
                    place === "center" && styles.narrow,
                    {
                        marginBottom: insets.bottom + space.sm,
                        marginTop: insets.top + space.xxl,
                    },
                    entrance,
                ]}
                tabIndex={-1}
            >
                {children}
            </Animated.View>
        </KeyboardAvoidingView>
    );
}

const styles = StyleSheet.create({
    centered: { justifyContent: "center", paddingHorizontal: space.lg },
    narrow: { maxWidth: 380 },
    panel: {
        backgroundColor: palette.panel,
        borderColor: palette.outline,
        borderRadius: radius.panel,
        borderWidth: 1,
        flexShrink: 1,
        maxWidth: 480,
        outlineStyle: "solid",
        outlineWidth: 0,
        overflow: "hidden",
        width: "100%",
    },
    scrim: {
        alignItems: "center",
        backgroundColor: palette.scrim,
        flex: 1,
        justifyContent: "flex-end",
        paddingHorizontal: space.sm,
    },
});
