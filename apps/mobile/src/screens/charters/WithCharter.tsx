import type { Action } from "@ems/client";

import { useQueryClient } from "@tanstack/react-query";
import { throttle } from "es-toolkit";
import { type ReactElement, useEffect } from "react";

import { EmptyState, Screen } from "../../components";
import { useT } from "../../i18n";
import { charterKey } from "./queries";
import { type Charter, useCharter } from "./useCharter";

interface Props {
    children: (charter: Charter) => ReactElement;
    conversationId: string;
    /** The screen gives way to a notice as soon as the user may no longer do this. */
    needs: Action;
}

/** A busy conversation changes many times a second. */
const REFRESH_MS = 1000;

/** Gives an admin's screen its conversation, and keeps its lists current. */
export function WithCharter({
    children,
    conversationId,
    needs,
}: Props): ReactElement {
    const t = useT();
    const queryClient = useQueryClient();
    const charter = useCharter(conversationId);
    const members = charter?.members;

    useEffect(() => {
        const refresh = throttle(
            () =>
                void queryClient.invalidateQueries({
                    queryKey: charterKey(conversationId),
                }),
            REFRESH_MS,
        );
        const stop = members?.onChange((changedId) => {
            if (changedId === conversationId) refresh();
        });
        return () => {
            stop?.();
            refresh.cancel();
        };
    }, [conversationId, members, queryClient]);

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
