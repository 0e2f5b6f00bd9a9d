import type { Consent } from "@ems/client";

import { useConfirm } from "../../components";
import { useT } from "../../i18n";

/** Warns, the first time, that text leaves the device unencrypted. Resolves with whether it may. */
export function useConsent(
    consent: Consent,
    use: "assistant" | "translation",
): () => Promise<boolean> {
    const t = useT();
    const confirm = useConfirm();
    return async () => {
        if (consent.state.getState().given) return true;
        const agrees = await confirm({
            action: t("ai.consent.action"),
            body: t(`ai.consent.${use}`),
            title: t("ai.consent.title"),
        });
        if (agrees) await consent.give();
        return agrees;
    };
}
