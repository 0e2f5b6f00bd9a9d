import type { ChatSummary } from "@ems/client";

import { useStore } from "zustand";

import { useMessenger } from "../../app/hooks";

export function useChat(chatId: string): ChatSummary | undefined {
    return useStore(useMessenger().timeline.list, ({ byId }) =>
        byId.get(chatId),
    );
}

export function useIsBlocked(userId: string): boolean {
    return useStore(useMessenger().profile.state, ({ blocked }) =>
        blocked.some(({ id }) => id === userId),
    );
}

export function useIsTyping(userId: string): boolean {
    return useStore(useMessenger().chats.typing.state, ({ userIds }) =>
        userIds.has(userId),
    );
}
