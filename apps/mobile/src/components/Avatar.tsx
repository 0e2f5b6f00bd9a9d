import type { ReactElement } from "react";

import { Image } from "expo-image";
import { StyleSheet, View } from "react-native";

import { colorForId, radius } from "../theme";
import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";

export interface AvatarProps {
    /** Takes the place of the initial. */
    icon?: IconName | undefined;
    /** Picks the colour behind the initial. */
    id: string;
    name: string;
    size?: number | undefined;
    uri?: null | string | undefined;
}

/** Hidden from screen readers, since the name always stands beside it. */
export function Avatar({
    icon,
    id,
    name,
    size = 42,
    uri,
}: AvatarProps): ReactElement {
    const initial =
        /[\p{L}\p{N}\p{Extended_Pictographic}]/u.exec(name)?.[0] ?? "";
    return (
        <View
            aria-hidden
            style={[
                styles.disc,
                { backgroundColor: colorForId(id), height: size, width: size },
            ]}
        >
            {icon ? (
                <Icon name={icon} size={size / 2} tone="onAccent" />
            ) : (
                <Text
                    allowFontScaling={false}
                    selectable={false}
                    style={{ fontSize: size * 0.4, lineHeight: size }}
                    tone="onAccent"
                    variant="label"
                >
                    {initial.toUpperCase()}
                </Text>
            )}
            {uri ? (
                <Image
                    accessibilityLabel=""
                    cachePolicy="memory"
                    recyclingKey={uri}
                    source={{ uri }}
                    style={styles.picture}
                />
            ) : null}
        </View>
    );
}

const styles = StyleSheet.create({
    disc: {
        alignItems: "center",
        borderRadius: radius.round,
        justifyContent: "center",
        overflow: "hidden",
    },
    picture: { height: "100%", position: "absolute", width: "100%" },
});
