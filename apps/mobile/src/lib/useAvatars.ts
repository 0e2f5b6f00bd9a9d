import { ASSISTANT_ID, type Conversation, type Profile } from "@ems/client";
import { useMemo } from "react";

import type { AvatarProps } from "../components";

import { useMessenger } from "../app/hooks";
import { useT } from "../i18n";

export interface Avatars {
    assistant: AvatarProps;
    ofChat: (chat: Conversation) => AvatarProps;
    ofPerson: (
        person: Pick<Profile, "avatarId" | "id"> & {
            displayName: null | string;
        },
    ) => AvatarProps;
}

/** Makes the props of an `Avatar` or an `Identity`. */
export function useAvatars(): Avatars {
    const t = useT();
    const { profile } = useMessenger();
    return useMemo(() => {
        const avatar = (
            id: string,
            name: null | string,
            avatarId: null | string,
        ) => ({
            id,
            name: name || t("chats.unknownName"),
            uri: avatarId && profile.avatarUrl(avatarId),
        });
        const assistant: AvatarProps = {
            icon: "sparkles",
            id: ASSISTANT_ID,
            name: t("assistant.title"),
        };
        return {
            assistant,
            ofChat: ({ accountDeleted, avatarId, id, title }) =>
                id === ASSISTANT_ID
                    ? assistant
                    : avatar(
                          id,
                          accountDeleted
                              ? t("chats.deletedAccount.name")
                              : title,
                          avatarId,
                      ),
            ofPerson: ({ avatarId, displayName, id }) =>
                avatar(id, displayName, avatarId),
        };
    }, [profile, t]);
}
