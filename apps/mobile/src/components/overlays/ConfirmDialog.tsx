import type { ReactElement } from "react";

import { ScrollView, StyleSheet, View } from "react-native";

import type { Question } from "./context";

import { useT } from "../../i18n";
import { space } from "../../theme";
import { Button } from "../Button";
import { Text } from "../Text";
import { Panel } from "./Panel";

export function ConfirmDialog({
    action,
    body,
    danger,
    onAnswer,
    title,
}: Question & { onAnswer: (yes: boolean) => void }): ReactElement {
    const t = useT();
    const decline = () => {
        onAnswer(false);
    };
    return (
        <Panel
            label={title}
            onClose={decline}
            place="center"
            role="alertdialog"
        >
            <ScrollView contentContainerStyle={styles.content}>
                <Text aria-level={2} role="heading" variant="subtitle">
                    {title}
                </Text>
                <Text tone="secondary">{body}</Text>
                <View style={styles.buttons}>
                    <Button
                        label={action}
                        onPress={() => {
                            onAnswer(true);
                        }}
                        variant={danger ? "danger" : "primary"}
                    />
                    <Button
                        label={t("common.cancel")}
                        onPress={decline}
                        variant="quiet"
                    />
                </View>
            </ScrollView>
        </Panel>
    );
}

const styles = StyleSheet.create({
    buttons: {
        gap: space.xs,
        marginHorizontal: -space.xs,
        marginTop: space.md,
    },
    content: { gap: space.sm, padding: 20, paddingBottom: space.sm },
});
