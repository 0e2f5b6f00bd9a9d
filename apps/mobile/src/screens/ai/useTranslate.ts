import { type Message, translatableText } from "@ems/client";

import type { SheetAction } from "../../components";

import { useMessenger } from "../../app/hooks";
import { useT } from "../../i18n";
import { useAction } from "../../lib/useAction";
import { useOnline } from "../../lib/useOnline";
import { deviceLanguage } from "./languages";
import { useConsent } from "./useConsent";

export function useTranslate(message: Message): () => void {
    const { translator } = useMessenger();
    const mayLeave = useConsent(translator.consent, "translation");
    return useAction(async () => {
        if (await mayLeave())
            await translator.translate(message, deviceLanguage());
    }).run;
}

/** For a message's long-press card. */
export function useTranslateActions(message: Message): (false | SheetAction)[] {
    const t = useT();
    const { translator } = useMessenger();
    const isOnline = useOnline();
    const translate = useTranslate(message);
    const hide = useAction(() => translator.hide(message));
    return [
        translatableText(message) !== "" && {
            disabled: !isOnline,
            icon: "language-outline",
            label: t("ai.translate"),
            onPress: translate,
        },
        message.translation !== undefined && {
            icon: "close-circle-outline",
            label: t("ai.hide"),
            onPress: hide.run,
        },
    ];
}
