import type { ReactElement } from "react";

import { type Message, SECOND_MS } from "@ems/client";
import { StyleSheet, View } from "react-native";

import { Icon, Text } from "../../components";
import { useFormat, useT } from "../../i18n";
import { space } from "../../theme";

/** Under a burn message: how long it will last, or has left. */
export function BurnMark({
    message: { burnAfterSec },
    secondsLeft,
}: {
    message: Message;
    secondsLeft: number | undefined;
}): null | ReactElement {
    const t = useT();
    const format = useFormat();
    if (burnAfterSec === undefined) return null;
    const tone = secondsLeft === undefined ? "secondary" : "accent";
    return (
        <View role="timer" style={styles.mark}>
            <Icon name="flame" size={13} tone={tone} />
            <Text style={styles.text} tone={tone} variant="detail">
                {secondsLeft === undefined
                    ? t("chats.burn.waits", {
                          duration: format.duration(burnAfterSec * SECOND_MS),
                      })
                    : t("chats.burn.left", {
                          time: format.clock(secondsLeft * SECOND_MS),
                      })}
            </Text>
        </View>
    );
}

const styles = StyleSheet.create({
    mark: { alignItems: "center", flexDirection: "row", gap: space.xs },
    text: { flexShrink: 1, fontVariant: ["tabular-nums"] },
});
