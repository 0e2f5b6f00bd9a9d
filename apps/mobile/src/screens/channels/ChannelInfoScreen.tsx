import type { Channel } from "@ems/client";

import { type ReactElement, useState } from "react";

import type { ChannelScreenProps } from "./useChannel";

import { useMessenger } from "../../app/hooks";
import {
    IconButton,
    Screen,
    Section,
    SettingsRow,
    Sheet,
    SwitchRow,
    useConfirm,
    useToast,
} from "../../components";
import { type Translate, useFormat, useT } from "../../i18n";
import { useAction } from "../../lib/useAction";
import { useStack } from "../../navigation/useStack";
import { ShareLink } from "../charters/ShareLink";
import { Status } from "../charters/Status";
import { MuteRow } from "../chats/Mute";
import { PinRow } from "../chats/PinRow";
import { ChannelAbout } from "./ChannelIdentity";
import { ReportRow } from "./ReportRow";
import { useLeave } from "./useLeave";
import { type OpenChannel, WithChannel } from "./WithChannel";

const EMOJI_SHOWN = 3;

export function ChannelInfoScreen({ route }: ChannelScreenProps): ReactElement {
    return (
        <WithChannel {...route.params}>
            {(open) => <ChannelInfo {...open} />}
        </WithChannel>
    );
}

function ChannelInfo({ channel, charter, chat }: OpenChannel): ReactElement {
    const t = useT();
    const stack = useStack();
    const { can, id: channelId, shareUrl, standing } = channel;
    const isMember = standing === "member";
    return (
        <Screen
            actions={
                can({ type: "changeSettings" }) && (
                    <IconButton
                        icon="create-outline"
                        label={t("channels.edit")}
                        onPress={() => {
                            stack.navigate("EditChannel", { channelId });
                        }}
                    />
                )
            }
            banner={<Status charter={charter} />}
            title={t("channels.info.title")}
        >
            <ChannelAbout channel={channel} />
            {isMember && (
                <>
                    {shareUrl !== undefined && <ShareRow url={shareUrl} />}
                    <People channel={channel} />
                    <Posts channel={channel} />
                    <Section label={t("channels.info.forYou")}>
                        <MuteRow chat={chat} />
                        <PinRow chat={chat} />
                    </Section>
                </>
            )}
            <Exits channel={channel} />
        </Screen>
    );
}

function Exits({ channel }: { channel: Channel }): ReactElement {
    const t = useT();
    const stack = useStack();
    const toast = useToast();
    const confirm = useConfirm();
    const { channels } = useMessenger();
    const {
        can,
        id,
        profile: { name },
        shareUrl,
        standing,
    } = channel;
    const leave = useLeave(channel);
    const canLeave = can({ type: "leave" });
    const erase = useAction(async () => {
        const sure = await confirm({
            action: t("common.delete"),
            body: t("channels.delete.body"),
            danger: true,
            title: t("channels.delete.title", { name }),
        });
        if (!sure) return;
        await channels.delete(id);
        toast(t("channels.delete.done", { name }));
        stack.popToTop();
    });
    return (
        <Section note={canLeave ? undefined : t("channels.leave.owner")}>
            {shareUrl !== undefined && standing === "member" && canLeave && (
                <ReportRow channelId={id} />
            )}
            {canLeave && (
                <SettingsRow
                    danger
                    disabled={leave.pending}
                    icon="exit-outline"
                    label={leave.label}
                    onPress={leave.run}
                />
            )}
            {can({ type: "deleteConversation" }) && (
                <SettingsRow
                    danger
                    disabled={erase.pending}
                    icon="trash-outline"
                    label={t("channels.delete.label")}
                    onPress={erase.run}
                />
            )}
        </Section>
    );
}

function People({ channel }: { channel: Channel }): ReactElement {
    const t = useT();
    const stack = useStack();
    const format = useFormat();
    const {
        activeLinks,
        adminCount,
        can,
        id,
        memberCount,
        requests,
        visibility,
    } = channel;
    const manages = can({ type: "manage" });
    const open =
        (screen: "Admins" | "InviteLinks" | "JoinRequests" | "Members") =>
        () => {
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
                    <SettingsRow
                        icon="link-outline"
                        label={t("charters.links.title")}
                        onPress={open("InviteLinks")}
                        value={
                            activeLinks > 0
                                ? t("channels.info.activeLinks", {
                                      count: activeLinks,
                                  })
                                : undefined
                        }
                    />
                </>
            )}
        </Section>
    );
}

function Posts({ channel }: { channel: Channel }): ReactElement {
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

function ShareRow({ url }: { url: string }): ReactElement {
    const t = useT();
    const [sharing, setSharing] = useState(false);
    return (
        <>
            <SettingsRow
                help={t("channels.share.help")}
                icon="qr-code-outline"
                label={t("channels.share.label")}
                onPress={() => {
                    setSharing(true);
                }}
            />
            {sharing && (
                <Sheet
                    onClose={() => {
                        setSharing(false);
                    }}
                    title={t("channels.share.label")}
                >
                    <ShareLink note={t("channels.share.note")} url={url} />
                </Sheet>
            )}
        </>
    );
}
