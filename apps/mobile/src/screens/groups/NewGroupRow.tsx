import type { ReactElement } from "react";

import { SettingsRow } from "../../components";
import { useT } from "../../i18n";
import { useStack } from "../../navigation/useStack";

export function NewGroupRow(): ReactElement {
    const t = useT();
    const stack = useStack();
    return (
        <SettingsRow
            icon="people-outline"
            label={t("groups.new")}
            onPress={() => {
                stack.replace("NewGroup");
            }}
        />
    );
}
