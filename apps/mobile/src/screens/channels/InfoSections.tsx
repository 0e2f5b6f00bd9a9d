import type { Channel } from "@ems/client";

import { type ReactElement } from "react";

import { useMessenger } from "../../app/hooks";
import { Section, SettingsRow, SwitchRow } from "../../components";
import { useFormat, useT } from "../../i18n";
import { useAction } from "../../lib/useAction";
import { useStack } from "../../navigation/useStack";
import { AdminLogRow } from "../charters/InfoRows";
import { InviteLinksRow } from "../charters/InviteLinksRow";
import { reactionsSummary } from "./reactions-summary";
import { type OpenChannel } from "./WithChannel";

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
            <AdminLogRow charter={channel} />
        </Section>
    );
}
