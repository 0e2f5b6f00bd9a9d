import type { ReactElement } from "react";

import { StyleSheet, View } from "react-native";

import { useIsShort } from "../lib/useIsShort";
import { space } from "../theme";
import { CornerMarks } from "./CornerMarks";
import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";

interface Props {
    body?: string | undefined;
    icon: IconName;
    /** A smaller title, for use under a screen's own. */
    modest?: boolean | undefined;
    title: string;
}

/** An icon between corner marks, over a title and a line of explanation. */
export function Hero({
    body,
    icon,
    modest = false,
    title,
}: Props): ReactElement {
    const isShort = useIsShort();
    return (
        <View style={styles.hero}>
            <View style={[styles.emblem, isShort && styles.smallEmblem]}>
                <Icon name={icon} size={isShort ? 22 : 30} tone="accent" />
                <CornerMarks />
            </View>
            <Text
                centered
                role="heading"
                variant={modest ? "subtitle" : "display"}
            >
                {title}
            </Text>
            {body !== undefined && (
                <Text aria-live="polite" centered tone="secondary">
                    {body}
                </Text>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    emblem: {
        alignItems: "center",
        alignSelf: "center",
        height: 62,
        justifyContent: "center",
        marginBottom: 14,
        width: 62,
    },
    hero: { gap: space.xs + 2 },
    smallEmblem: { height: 44, marginBottom: 0, width: 44 },
});
