import type { ReactElement } from "react";

import { Screen } from "../../components";
import { useT } from "../../i18n";
import { LanguageList } from "./LanguageList";

export function LanguageScreen(): ReactElement {
    const t = useT();
    return (
        <Screen title={t("me.language")}>
            <LanguageList />
        </Screen>
    );
}
