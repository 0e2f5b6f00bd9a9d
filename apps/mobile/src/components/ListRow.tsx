import type { ReactElement, ReactNode } from "react";

import { StyleSheet, View } from "react-native";

import { palette, space } from "../theme";
import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";
import { WordGap } from "./WordGap";

interface Props {
    /** Read in place of the row's text, where that leaves something out. */
    accessibleName?: string | undefined;
    /** A control of its own at the end of the card, such as a compact button. */
    action?: ReactNode;
    highlighted?: boolean | undefined;
    leading?: ReactNode;
    onMenu?: (() => void) | undefined;
    onPress?: (() => void) | undefined;
    subtitle?: string | undefined;
    title: string;
    titleIcon?: IconName | undefined;
    /** Whatever only shows something at the end of the row: a time, a badge, a tick. */
    trailing?: ReactNode;
}

const LEADING_WIDTH = 52;

export function ListRow({
    accessibleName,
    action,
    highlighted = false,
    leading,
    onMenu,
    onPress,
    subtitle,
    title,
    titleIcon,
    trailing,
}: Props): ReactElement {
    const main = [styles.main, leading ? styles.underLeading : null];
    const content = (
        <>
            <View style={styles.text}>
                <View style={styles.titleLine}>
                    {titleIcon && (
                        <Icon name={titleIcon} size={14} tone="secondary" />
                    )}
                    <Text numberOfLines={1} style={styles.title} variant="name">
                        {title}
                    </Text>
                </View>
                <WordGap />
                {subtitle ? (
                    <Text numberOfLines={1} variant="preview">
                        {subtitle}
                    </Text>
                ) : null}
            </View>
            <WordGap />
            {trailing}
        </>
    );
    return (
        <View style={[styles.card, highlighted && styles.highlighted]}>
            {/* Over the button and not in it, where an initial would count as part of its label. */}
            {leading ? <View style={styles.leading}>{leading}</View> : null}
            {onPress ? (
                <Touchable
                    aria-label={accessibleName}
                    onMenu={onMenu}
                    onPress={onPress}
                    style={main}
                >
                    {content}
                </Touchable>
            ) : (
                <View style={main}>{content}</View>
            )}
            {action ? <View style={styles.action}>{action}</View> : null}
        </View>
    );
}

/** The space between the rows of a virtual list. */
export function RowGap(): ReactElement {
    return <View style={styles.gap} />;
}

const styles = StyleSheet.create({
    action: { alignItems: "center", flexDirection: "row", paddingRight: 6 },
    card: {
        backgroundColor: palette.card,
        borderColor: palette.cardEdge,
        borderWidth: 1,
        flexDirection: "row",
    },
    gap: { height: space.sm },
    highlighted: {
        backgroundColor: palette.accentWash,
        borderColor: palette.accentEdge,
    },
    leading: {
        alignItems: "center",
        justifyContent: "center",
        minWidth: LEADING_WIDTH,
        paddingLeft: 10,
        paddingVertical: 10,
        pointerEvents: "none",
        zIndex: 1,
    },
    main: {
        alignItems: "center",
        flex: 1,
        flexDirection: "row",
        gap: space.md,
        minHeight: 62,
        padding: 10,
    },
    text: { flex: 1, gap: 1 },
    title: { flexShrink: 1 },
    titleLine: { alignItems: "center", flexDirection: "row", gap: 6 },
    underLeading: {
        marginLeft: -LEADING_WIDTH,
        paddingLeft: LEADING_WIDTH + space.md,
    },
});
