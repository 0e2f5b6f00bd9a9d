import type { Conversation } from "@ems/client";
import type { ReactElement } from "react";

import { useMessenger } from "../../app/hooks";
import { OptionRow } from "../../components";
import { useT } from "../../i18n";
import { useAction } from "../../lib/useAction";
import { deviceLanguage, languageName, TARGET_LANGUAGES } from "./languages";

export function TranslationRow({ chat }: { chat: Conversation }): ReactElement {
    const t = useT();
    const { translator } = useMessenger();
    const choose = useAction((language: null | string) =>
        translator.setTarget(chat.id, language),
    );
    return (
        <OptionRow
            icon="language-outline"
            label={t("ai.target")}
            onChange={choose.run}
            options={[
                {
                    help: languageName(deviceLanguage()),
                    label: t("ai.deviceLanguage"),
                    value: null,
                },
                ...Array.from(TARGET_LANGUAGES, ([value, label]) => ({
                    label,
                    value,
                })),
            ]}
            value={chat.translateTo ?? null}
        />
    );
}
