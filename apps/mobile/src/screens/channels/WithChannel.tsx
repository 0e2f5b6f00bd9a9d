import type { Channel, ChatSummary } from "@ems/client";

import { noop } from "es-toolkit";
import { type ReactElement, useEffect } from "react";

import type { Charter } from "../charters/useCharter";

import { useMessenger } from "../../app/hooks";
import { EmptyState, Screen } from "../../components";
import { useT } from "../../i18n";
import { useIsWatched } from "../../lib/useIsWatched";
import { useCharter } from "../charters/useCharter";
import { WithCharter } from "../charters/WithCharter";
import { useChat } from "../chats/useChat";
import { useChannel } from "./useChannel";

/** One channel: its own state, its place in Chats, and what it has in common with a group. */
export interface OpenChannel {
    channel: Channel;
    charter: Charter;
    chat: ChatSummary;
}

interface Props {
    channelId: string;
    children: (open: OpenChannel) => ReactElement;
}

/** Gives a screen its channel, kept current, or says that it is gone. */
export function WithChannel({ channelId, children }: Props): ReactElement {
    const t = useT();
    const channel = useChannel(channelId);
    const charter = useCharter(channelId);
    const chat = useChat(channelId);
    const { channels } = useMessenger();
    const isWatched = useIsWatched();

    // For the subscriber count. Offline, the stored one will do.
    useEffect(() => {
        if (isWatched) channels.refresh(channelId).catch(noop);
    }, [channelId, channels, isWatched]);

    if (channel && charter && chat) return children({ channel, charter, chat });
    return (
        <Screen>
            <EmptyState
                body={t("chats.gone.body")}
                icon="megaphone-outline"
                title={t("channels.gone")}
            />
        </Screen>
    );
}

/** The same, for as long as the user may change the channel's settings. */
export function WithChannelSettings(props: Props): ReactElement {
    return (
        <WithCharter
            conversationId={props.channelId}
            needs={{ type: "changeSettings" }}
        >
            {() => <WithChannel {...props} />}
        </WithCharter>
    );
}
