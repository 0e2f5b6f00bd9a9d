import type { ReactElement } from "react";

import { StyleSheet, View } from "react-native";

import { Icon, type IconName, Text } from "../../../components";
import { space } from "../../../theme";

/** A line in the timeline that nobody wrote, such as "Message deleted". */
export function Notice({
    icon,
    text,
}: {
    icon?: IconName | undefined;
    text: string;
}): ReactElement {
    return (
        <View style={styles.notice}>
            {icon && <Icon name={icon} size={13} tone="secondary" />}
            <Text centered style={styles.text} variant="detail">
                {text}
            </Text>
        </View>
    );
}

const styles = StyleSheet.create({
    notice: {
        alignItems: "center",
        flexDirection: "row",
        gap: 6,
        justifyContent: "center",
        paddingBottom: space.xs,
        paddingHorizontal: space.xl,
        paddingTop: space.md,
    },
    text: { flexShrink: 1, fontStyle: "italic" },
});
