import type { Channel } from "@ems/client";

import { type ReactElement } from "react";

import { useMessenger } from "../../app/hooks";
import { Section, SettingsRow, SwitchRow } from "../../components";
import { type Translate, useFormat, useT } from "../../i18n";
import { useAction } from "../../lib/useAction";
import { useStack } from "../../navigation/useStack";
import { InviteLinksRow } from "../charters/InviteLinksRow";
import { type OpenChannel } from "./WithChannel";

const EMOJI_SHOWN = 3;

export function PeopleSection({
    channel,
    charter,
}: Omit<OpenChannel, "chat">): ReactElement {
    const t = useT();
    const stack = useStack();
    const format = useFormat();
    const { adminCount, can, id, memberCount, requests, visibility } = channel;
    const manages = can({ type: "manage" });
    const open = (screen: "Admins" | "JoinRequests" | "Members") => () => {
        stack.navigate(screen, { conversationId: id });
    };
    return (
        <Section label={t("channels.info.people")}>
            {can({ type: "readLog" }) && (
                <SettingsRow
                    icon="shield-checkmark-outline"
                    label={t("charters.admins.title")}
                    onPress={open("Admins")}
                    value={format.number(adminCount)}
                />
            )}
            <SettingsRow
                help={manages ? undefined : t("channels.info.hiddenAudience")}
                icon="people-outline"
                label={t("charters.channel.members")}
                onPress={manages ? open("Members") : undefined}
                value={format.number(memberCount)}
            />
            {manages && visibility === "private" && (
                <>
                    <SettingsRow
                        badge={requests}
                        icon="person-add-outline"
                        label={t("charters.requests.title")}
                        onPress={open("JoinRequests")}
                    />
                    <InviteLinksRow charter={charter} />
                </>
            )}
        </Section>
    );
}

export function PostsSection({ channel }: { channel: Channel }): ReactElement {
    const t = useT();
    const stack = useStack();
    const { channels } = useMessenger();
    const { can, history, id, settings } = channel;
    const canChange = can({ type: "changeSettings" });
    const showAuthors = useAction((shown: boolean) =>
        channels.setSettings(id, { showAuthors: shown }),
    );
    return (
        <Section
            label={t("channels.info.posts")}
            note={t(`channels.history.${history}.fact`)}
        >
            <SettingsRow
                icon="happy-outline"
                label={t("channels.reactions.title")}
                onPress={
                    canChange
                        ? () => {
                              stack.navigate("ChannelReactions", {
                                  channelId: id,
                              });
                          }
                        : undefined
                }
                value={reactionsSummary(t, settings.reactions)}
            />
            {canChange && (
                <SwitchRow
                    disabled={showAuthors.pending}
                    icon="pencil-outline"
                    label={t("channels.info.showAuthors")}
                    onChange={showAuthors.run}
                    value={settings.showAuthors}
                />
            )}
            {can({ type: "readLog" }) && (
                <SettingsRow
                    icon="list-outline"
                    label={t("charters.log.title")}
                    onPress={() => {
                        stack.navigate("AdminLog", { conversationId: id });
                    }}
                />
            )}
        </Section>
    );
}

function reactionsSummary(
    t: Translate,
    reactions: Channel["settings"]["reactions"],
): string {
    if (reactions === "all") return t("channels.reactions.all.label");
    if (reactions.length === 0) return t("common.off");
    const shown = reactions.slice(0, EMOJI_SHOWN).join(" ");
    return reactions.length > EMOJI_SHOWN
        ? `${shown} +${reactions.length - EMOJI_SHOWN}`
        : shown;
}
