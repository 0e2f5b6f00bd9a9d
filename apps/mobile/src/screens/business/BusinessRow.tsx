import type { ReactElement } from "react";

import { SettingsRow } from "../../components";
import { useT } from "../../i18n";
import { useStack } from "../../navigation/useStack";
import { isWaiting, useCases } from "./queries";

export function BusinessRow(): ReactElement {
    const t = useT();
    const stack = useStack();
    return (
        <SettingsRow
            badge={useCases().filter(isWaiting).length}
            help={t("business.help")}
            icon="briefcase-outline"
            label={t("business.title")}
            onPress={() => {
                stack.navigate("Business");
            }}
        />
    );
}
