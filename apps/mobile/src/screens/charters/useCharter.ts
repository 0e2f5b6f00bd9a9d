import type { Channel, Channels, Subscribers } from "@ems/client";
import type { StaticScreenProps } from "@react-navigation/native";

import { useMessenger } from "../../app/hooks";
import { useChannel } from "../channels/useChannel";

/** What the screens in this folder know of a conversation, whichever kind it is. */
export interface Charter
    extends
        Pick<
            Channel,
            | "activeLinks"
            | "can"
            | "id"
            | "ownership"
            | "profile"
            | "rekeying"
            | "visibility"
        >,
        Pick<Channels, "invites" | "roles"> {
    /** Names the group of strings under `charters` that holds its own words. */
    kind: "channel";
    members: Subscribers;
}

export type CharterScreenProps<More = unknown> = StaticScreenProps<
    More & { conversationId: string }
>;

/** The target for asking `can` about a member who has not been chosen yet. */
export const SOMEONE_ELSE = "";

export function useCharter(conversationId: string): Charter | undefined {
    const { channels } = useMessenger();
    const channel = useChannel(conversationId);
    return (
        channel && {
            ...channel,
            invites: channels.invites,
            kind: "channel",
            members: channels.subscribers,
            roles: channels.roles,
        }
    );
}
