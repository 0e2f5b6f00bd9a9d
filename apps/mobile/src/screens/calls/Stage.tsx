import { type ReactElement, type ReactNode, useId } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import {
    Avatar,
    type AvatarProps,
    Backdrop,
    Column,
    CornerMarks,
    Text,
} from "../../components";
import { useModalFocus } from "../../components/overlays/useModalFocus";
import { palette, space } from "../../theme";

/** Who the call is with, in the middle of the screen. */
export function Portrait({
    avatar,
    children,
}: {
    avatar: AvatarProps;
    children?: ReactNode;
}): ReactElement {
    return (
        <View style={styles.portrait}>
            <View style={styles.frame}>
                <Avatar {...avatar} size={112} />
                <CornerMarks />
            </View>
            <Text centered numberOfLines={2} role="heading" variant="display">
                {avatar.name}
            </Text>
            {children}
        </View>
    );
}

/** The frame of each call screen, which lies over the whole app. */
export function Stage({
    children,
    controls,
    label,
    onLeave,
}: {
    children: ReactNode;
    controls: ReactNode;
    label: string;
    /** For Escape and the back button. */
    onLeave: () => void;
}): ReactElement {
    const id = useId();
    useModalFocus(id, onLeave);
    const { bottom, left, right, top } = useSafeAreaInsets();
    const safeArea = {
        paddingBottom: bottom,
        paddingLeft: left,
        paddingRight: right,
        paddingTop: top,
    };
    return (
        <View
            aria-label={label}
            aria-modal
            id={id}
            onAccessibilityEscape={onLeave}
            role="dialog"
            style={[StyleSheet.absoluteFill, styles.page, safeArea]}
            tabIndex={-1}
        >
            <Backdrop />
            <Column style={styles.fill}>
                {children}
                <View style={styles.controls}>{controls}</View>
            </Column>
        </View>
    );
}

const styles = StyleSheet.create({
    controls: {
        flexDirection: "row",
        justifyContent: "space-evenly",
        paddingBottom: space.xl,
        paddingHorizontal: space.sm,
        paddingTop: space.sm,
    },
    fill: { borderLeftWidth: 0, borderRightWidth: 0, flex: 1 },
    frame: { marginBottom: space.sm, padding: space.lg },
    page: {
        backgroundColor: palette.page,
        outlineStyle: "solid",
        outlineWidth: 0,
    },
    portrait: {
        alignItems: "center",
        flex: 1,
        gap: space.sm,
        justifyContent: "center",
        paddingHorizontal: space.xl,
    },
});
