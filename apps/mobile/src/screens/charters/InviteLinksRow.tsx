import type { ReactElement } from "react";

import type { Charter } from "./useCharter";

import { SettingsRow } from "../../components";
import { useT } from "../../i18n";
import { useStack } from "../../navigation/useStack";
import { useLinks, useLiveLists } from "./queries";

/** It asks the relay, since the charter does not know which links are used up. */
export function InviteLinksRow({
    charter,
}: {
    charter: Charter;
}): ReactElement {
    const t = useT();
    const stack = useStack();
    useLiveLists(charter.id, charter.members);
    const count = useLinks(charter).data?.filter(
        ({ status }) => status === "active",
    ).length;
    return (
        <SettingsRow
            icon="link-outline"
            label={t("charters.links.title")}
            onPress={() => {
                stack.navigate("InviteLinks", { conversationId: charter.id });
            }}
            value={count ? t("charters.links.count", { count }) : undefined}
        />
    );
}
