import type { ChatSummary, Group } from "@ems/client";

import { noop } from "es-toolkit";
import { type ReactElement, useEffect } from "react";

import { useMessenger } from "../../app/hooks";
import { EmptyState, Screen } from "../../components";
import { useT } from "../../i18n";
import { useIsWatched } from "../../lib/useIsWatched";
import { type Charter, useCharter } from "../charters/useCharter";
import { useChat } from "../chats/useChat";
import { useGroup } from "./useGroup";

export interface OpenGroup {
    charter: Charter;
    chat: ChatSummary;
    group: Group;
}

interface Props {
    children: (open: OpenGroup) => ReactElement;
    groupId: string;
}

/** Gives a screen its group, kept current, or says that it is gone. */
export function WithGroup({ children, groupId }: Props): ReactElement {
    const t = useT();
    const { groups } = useMessenger();
    const group = useGroup(groupId);
    const charter = useCharter(groupId);
    const chat = useChat(groupId);
    const isWatched = useIsWatched();

    // For a large group's member count. Offline, the stored one will do.
    useEffect(() => {
        if (isWatched) groups.refresh(groupId).catch(noop);
    }, [groupId, groups, isWatched]);

    if (group && charter && chat) return children({ charter, chat, group });
    return (
        <Screen>
            <EmptyState
                body={t("chats.gone.body")}
                icon="people-outline"
                title={t("chats.gone.title")}
            />
        </Screen>
    );
}
