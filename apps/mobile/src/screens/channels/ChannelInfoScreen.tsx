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
    useConfirm,
    useToast,
} from "../../components";
import { useT } from "../../i18n";
import { useAction } from "../../lib/useAction";
import { useStack } from "../../navigation/useStack";
import { ShareLink } from "../charters/ShareLink";
import { Status } from "../charters/Status";
import { MuteRow } from "../chats/Mute";
import { PinRow } from "../chats/PinRow";
import { ChannelAbout } from "./ChannelIdentity";
import { PeopleSection, PostsSection } from "./InfoSections";
import { ReportRow } from "./ReportRow";
import { useLeave } from "./useLeave";
import { type OpenChannel, WithChannel } from "./WithChannel";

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
                    <PeopleSection channel={channel} charter={charter} />
                    <PostsSection channel={channel} />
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
