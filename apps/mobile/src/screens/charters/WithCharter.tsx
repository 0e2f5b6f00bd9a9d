import type { Action } from "@ems/client";
import type { ReactElement } from "react";

import { EmptyState, Screen } from "../../components";
import { useT } from "../../i18n";
import { useLiveLists } from "./queries";
import { type Charter, useCharter } from "./useCharter";

interface Props {
    children: (charter: Charter) => ReactElement;
    conversationId: string;
    /** The screen gives way to a notice as soon as the user may no longer do this. */
    needs: Action;
}

/** Gives an admin's screen its conversation, and keeps its lists current. */
export function WithCharter({
    children,
    conversationId,
    needs,
}: Props): ReactElement {
    const t = useT();
    const charter = useCharter(conversationId);
    useLiveLists(conversationId, charter?.members);

    if (charter?.can(needs)) return children(charter);
    return (
        <Screen>
            <EmptyState
                body={t("charters.notAllowed.body")}
                icon="shield-outline"
                title={t("charters.notAllowed.title")}
            />
        </Screen>
    );
}
