import type { ReactElement } from "react";

import { StyleSheet, View } from "react-native";

import type { Tone } from "../../../theme";

import { Button, Icon, type IconName, Text } from "../../../components";
import { useT } from "../../../i18n";
import { space } from "../../../theme";

const TICKS = {
    delivered: ["checkmark-done", "secondary"],
    failed: ["alert-circle", "danger"],
    read: ["checkmark-done", "accent"],
    sending: ["time-outline", "secondary"],
    sent: ["checkmark", "secondary"],
} satisfies Record<string, [IconName, Tone]>;

export function SendFailure({
    onRetry,
    reason,
}: {
    onRetry: () => void;
    reason?: string | undefined;
}): ReactElement {
    const t = useT();
    return (
        <View style={styles.failure}>
            <Text style={styles.reason} tone="danger" variant="detail">
                {reason ?? t("timeline.notSent")}
            </Text>
            <Button
                compact
                icon="refresh"
                label={t("timeline.retry")}
                onPress={onRetry}
                variant="danger"
            />
        </View>
    );
}

export function Ticks({ state }: { state: keyof typeof TICKS }): ReactElement {
    const t = useT();
    const [icon, tone] = TICKS[state];
    return (
        <Icon
            label={t(`timeline.state.${state}`)}
            name={icon}
            size={14}
            tone={tone}
        />
    );
}

const styles = StyleSheet.create({
    failure: { alignItems: "center", flexDirection: "row", gap: space.sm },
    reason: { flexShrink: 1 },
});
