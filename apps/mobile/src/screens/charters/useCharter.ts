import type { Channel, Channels, Group, Subscribers } from "@ems/client";
import type { StaticScreenProps } from "@react-navigation/native";

import { useMessenger } from "../../app/hooks";
import { useChannel } from "../channels/useChannel";
import { useGroup } from "../groups/useGroup";

/** What the screens in this folder know of a conversation, whichever kind it is. */
export interface Charter
    extends
        Partial<Pick<Channel, "hasLinks" | "rekeying">>,
        Partial<Pick<Group, "handout">>,
        Pick<
            Channel,
            | "can"
            | "history"
            | "id"
            | "ownership"
            | "profile"
            | "shareUrl"
            | "standing"
            | "visibility"
        >,
        Pick<Channels, "invites" | "roles"> {
    actions: Pick<Channels, "delete" | "leave" | "setProfile">;
    /** Its own words are the strings under `charters.${kind}` and `${kind}s`. */
    kind: "channel" | "group";
    members: Subscribers;
    role: (Channel | Group)["role"];
}

export type CharterScreenProps<More = unknown> = StaticScreenProps<
    More & { conversationId: string }
>;

/** The target for asking `can` about a member who has not been chosen yet. */
export const SOMEONE_ELSE = "";

export function useCharter(conversationId: string): Charter | undefined {
    const { channels, groups } = useMessenger();
    const channel = useChannel(conversationId);
    const group = useGroup(conversationId);
    const actions = group ? groups : channels;
    const shared = { actions, invites: actions.invites, roles: actions.roles };
    if (group)
        return {
            ...group,
            ...shared,
            history: "new-posts",
            kind: "group",
            members: groups.members,
        };
    return (
        channel && {
            ...channel,
            ...shared,
            kind: "channel",
            members: channels.subscribers,
        }
    );
}
