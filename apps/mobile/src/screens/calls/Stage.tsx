import type { ReactElement, ReactNode } from "react";

import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import {
    Avatar,
    type AvatarProps,
    Backdrop,
    Column,
    Text,
} from "../../components";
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
            <Avatar {...avatar} size={104} />
            <Text centered numberOfLines={2} variant="title">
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
}: {
    children: ReactNode;
    controls: ReactNode;
    label: string;
}): ReactElement {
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
            role="dialog"
            style={[StyleSheet.absoluteFill, styles.page, safeArea]}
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
        paddingBottom: space.lg,
        paddingHorizontal: space.sm,
        paddingTop: space.sm,
    },
    fill: { flex: 1 },
    page: { backgroundColor: palette.page },
    portrait: {
        alignItems: "center",
        flex: 1,
        gap: space.md,
        justifyContent: "center",
        paddingHorizontal: space.xl,
    },
});
