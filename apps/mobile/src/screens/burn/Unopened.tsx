import type { Message } from "@ems/client";
import type { ReactElement } from "react";

import { StyleSheet, View } from "react-native";

import { useMessenger } from "../../app/hooks";
import { Button, Text } from "../../components";
import { useT } from "../../i18n";
import { useAction } from "../../lib/useAction";
import { space } from "../../theme";

/** In the place of a burn message whose timer has not started. Text opens by being seen. */
export function Unopened({ message }: { message: Message }): ReactElement {
    const t = useT();
    const { chats, media } = useMessenger();
    const { content, conversationId, id } = message;
    const open = useAction(async () => {
        // The file comes first, or a slow network would use up the time.
        if (content.kind === "attachment") {
            const viewing = media.open(content.attachment);
            await viewing.uri.finally(viewing.close);
        }
        await chats.reveal(conversationId, [id]);
    });

    if (content.kind === "text")
        return (
            <Text tone="secondary" variant="message">
                {t("chats.content.concealed")}
            </Text>
        );
    return (
        <View style={styles.row}>
            <Button
                busy={open.pending}
                compact
                icon="flame-outline"
                label={t("chats.burn.open")}
                onPress={open.run}
                variant="outline"
            />
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: "row", paddingVertical: space.xs },
});
