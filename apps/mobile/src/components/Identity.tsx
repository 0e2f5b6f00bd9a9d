import type { ReactElement, ReactNode } from "react";

import { StyleSheet, View } from "react-native";

import { space } from "../theme";
import { Avatar, type AvatarProps } from "./Avatar";
import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";

interface Props extends Omit<AvatarProps, "size"> {
    /** Small enough for a header. */
    compact?: boolean | undefined;
    detail?: string | undefined;
    detailIcon?: IconName | undefined;
    /** Follows the name. */
    tag?: ReactNode;
}

/** Who or what a screen is about: an avatar, a name and one line. */
export function Identity({
    compact = false,
    detail,
    detailIcon,
    tag,
    ...avatar
}: Props): ReactElement {
    return (
        <View style={[styles.row, { gap: compact ? 10 : space.gutter }]}>
            <Avatar {...avatar} size={compact ? 34 : 64} />
            <View style={styles.text}>
                <View style={styles.row}>
                    <Text
                        numberOfLines={compact ? 1 : 3}
                        role="heading"
                        style={styles.text}
                        variant={compact ? "heading" : "subtitle"}
                    >
                        {avatar.name}
                    </Text>
                    {tag}
                </View>
                {detail !== undefined && (
                    <View style={styles.row}>
                        {detailIcon && (
                            <Icon
                                name={detailIcon}
                                size={11}
                                tone="secondary"
                            />
                        )}
                        <Text
                            numberOfLines={compact ? 1 : 2}
                            style={styles.text}
                            variant="detail"
                        >
                            {detail}
                        </Text>
                    </View>
                )}
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    row: { alignItems: "center", flexDirection: "row", gap: 5 },
    text: { flexShrink: 1 },
});
