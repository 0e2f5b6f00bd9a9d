import type { Message } from "@ems/client";

import { useCallback } from "react";
import { useStore } from "zustand";

import { useMessenger } from "../../app/hooks";
import { useLoad } from "../../lib/useLoad";

/** One stored message, kept current, so that no copy on screen outlives it. */
export function useMessage(
    chatId: string,
    messageId: string | undefined,
): Message | undefined {
    const { timeline } = useMessenger();
    const chat = useStore(timeline.list, ({ byId }) =>
        messageId === undefined ? undefined : byId.get(chatId),
    );
    const { data } = useLoad(
        useCallback(
            async () =>
                chat && messageId
                    ? timeline.find(chat.id, messageId)
                    : undefined,
            [chat, messageId, timeline],
        ),
    );
    return data?.id === messageId ? data : undefined;
}
