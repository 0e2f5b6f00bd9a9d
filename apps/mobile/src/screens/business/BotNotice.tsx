import type { ReactElement } from "react";

import { Banner } from "../../components";
import { useT } from "../../i18n";

/** Tells a customer, before they write, that this account is a bot and who reads the chat. */
export function BotNotice({ status }: { status: "off" | "on" }): ReactElement {
    const t = useT();
    return (
        <Banner
            icon="hardware-chip-outline"
            text={t(`business.notice.${status}`)}
        />
    );
}
