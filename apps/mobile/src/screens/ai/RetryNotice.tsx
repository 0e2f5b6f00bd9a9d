import type { ReactElement } from "react";

import { StyleSheet, View } from "react-native";

import { Button, Text } from "../../components";
import { useT } from "../../i18n";
import { useOnline } from "../../lib/useOnline";
import { space } from "../../theme";

/** Why the model gave nothing, and a way to ask it again. */
export function RetryNotice({
    onRetry,
    reason,
}: {
    onRetry: () => void;
    reason: string;
}): ReactElement {
    const t = useT();
    return (
        <View style={styles.notice}>
            <Text
                role="alert"
                style={styles.reason}
                tone="danger"
                variant="detail"
            >
                {reason}
            </Text>
            <Button
                compact
                disabled={!useOnline()}
                icon="refresh"
                label={t("common.retry")}
                onPress={onRetry}
                variant="outline"
            />
        </View>
    );
}

const styles = StyleSheet.create({
    notice: { alignItems: "center", flexDirection: "row", gap: space.sm },
    reason: { flexShrink: 1 },
});
