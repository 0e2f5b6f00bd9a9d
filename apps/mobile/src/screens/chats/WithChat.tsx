import type { ChatSummary } from "@ems/client";
import type { ReactElement } from "react";

import { EmptyState, Screen } from "../../components";
import { useT } from "../../i18n";
import { useChat } from "./useChat";

/** Gives a screen its chat, kept current, or says that it is gone. */
export function WithChat({
    chatId,
    children,
}: {
    chatId: string;
    children: (chat: ChatSummary) => ReactElement;
}): ReactElement {
    const t = useT();
    const chat = useChat(chatId);
    if (chat) return children(chat);
    return (
        <Screen>
            <EmptyState
                body={t("chats.gone.body")}
                icon="chatbubble-outline"
                title={t("chats.gone.title")}
            />
        </Screen>
    );
}
