import type { ReactElement } from "react";

import { useMessenger } from "../../app/hooks";
import { SettingsRow } from "../../components";
import { useT } from "../../i18n";
import { useAction } from "../../lib/useAction";
import { useStack } from "../../navigation/useStack";

/** Opens the assistant, which from then on has a row in Chats. */
export function AssistantRow(): ReactElement {
    const t = useT();
    const stack = useStack();
    const { assistant } = useMessenger();
    const open = useAction(async () => {
        await assistant.open(t("assistant.title"));
        stack.popTo("Tabs", { screen: "Chats" });
        stack.navigate("Assistant", {});
    });
    return (
        <SettingsRow
            help={t("assistant.help")}
            icon="sparkles-outline"
            label={t("assistant.title")}
            onPress={open.run}
        />
    );
}
