import type { ReactElement } from "react";

import { SettingsRow } from "../../components";
import { useT } from "../../i18n";
import { useStack } from "../../navigation/useStack";

export function NewChannelRow(): ReactElement {
    const t = useT();
    const stack = useStack();
    return (
        <SettingsRow
            icon="megaphone-outline"
            label={t("channels.new")}
            onPress={() => {
                stack.replace("NewChannel");
            }}
        />
    );
}
