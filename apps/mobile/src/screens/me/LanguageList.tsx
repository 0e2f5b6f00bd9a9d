import type { ReactElement } from "react";

import { OptionList } from "../../components";
import {
    type Language,
    LANGUAGES,
    setLanguage,
    useLanguage,
    useT,
} from "../../i18n";
import { useAction } from "../../lib/useAction";

const OPTIONS = Object.entries(LANGUAGES).map(([tag, { name }]) => ({
    label: name,
    value: tag as Language,
}));

export function LanguageList(): ReactElement {
    const t = useT();
    const choose = useAction(setLanguage);
    return (
        <OptionList
            label={t("me.language")}
            onChange={choose.run}
            options={OPTIONS}
            paired
            value={useLanguage()}
        />
    );
}
