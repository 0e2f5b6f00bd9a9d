import type { Channel, ConversationProfile } from "@ems/client";
import type { StaticScreenProps } from "@react-navigation/native";

import { useStore } from "zustand";

import type { AvatarProps } from "../../components";

import { useAvatarUrl, useMessenger } from "../../app/hooks";

export type ChannelScreenProps<More = unknown> = StaticScreenProps<
    More & { channelId: string }
>;

/** Whether the user is in the channel, or waits to be let in. */
export function isCurrent(
    channel: Pick<Channel, "standing"> | undefined,
): boolean {
    return channel?.standing === "member" || channel?.standing === "requested";
}

export function useChannel(channelId: string): Channel | undefined {
    return useStore(useMessenger().channels.state, ({ byId }) =>
        byId.get(channelId),
    );
}

export function useChannelAvatar(
    id: string,
    { avatarId, name }: ConversationProfile,
): AvatarProps {
    return { id, name, uri: useAvatarUrl(avatarId) };
}
