import type { ReactElement } from "react";

import { OptionList } from "../../components";
import {
    type Language,
    LANGUAGES,
    setLanguage,
    useLanguage,
    useT,
} from "../../i18n";

const OPTIONS = Object.entries(LANGUAGES).map(([tag, { name }]) => ({
    label: name,
    value: tag as Language,
}));

export function LanguageList(): ReactElement {
    const t = useT();
    return (
        <OptionList
            label={t("me.language")}
            onChange={setLanguage}
            options={OPTIONS}
            value={useLanguage()}
        />
    );
}
