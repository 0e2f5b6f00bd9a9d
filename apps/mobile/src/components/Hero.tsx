import type { ReactElement } from "react";

import { StyleSheet, View } from "react-native";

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
    return (
        <View style={styles.hero}>
            <View style={styles.emblem}>
                <Icon name={icon} size={30} tone="accent" />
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
});
