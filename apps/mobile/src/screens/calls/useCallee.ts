import { useStore } from "zustand";

import type { AvatarProps } from "../../components";

import { useMessenger } from "../../app/hooks";
import { useAvatars } from "../../lib/useAvatars";

/** The person or group that a call is with. */
export function useCallee(conversationId: string): AvatarProps {
    const { ofChat, ofPerson } = useAvatars();
    const chat = useStore(useMessenger().timeline.list, ({ byId }) =>
        byId.get(conversationId),
    );
    return chat
        ? ofChat(chat)
        : ofPerson({ avatarId: null, displayName: null, id: conversationId });
}
