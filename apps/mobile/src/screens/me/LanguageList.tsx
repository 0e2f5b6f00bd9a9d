import type { ReactElement } from "react";

import { useWindowDimensions } from "react-native";

import { OptionList } from "../../components";
import {
    type Language,
    LANGUAGES,
    setLanguage,
    useLanguage,
    useT,
} from "../../i18n";
import { useAction } from "../../lib/useAction";

const LARGE_TEXT = 1.3;

const OPTIONS = Object.entries(LANGUAGES).map(([tag, { name }]) => ({
    label: name,
    value: tag as Language,
}));

export function LanguageList(): ReactElement {
    const t = useT();
    const choose = useAction(setLanguage);
    const { fontScale } = useWindowDimensions();
    return (
        <OptionList
            label={t("me.language")}
            onChange={choose.run}
            options={OPTIONS}
            paired={fontScale < LARGE_TEXT}
            value={useLanguage()}
        />
    );
}
