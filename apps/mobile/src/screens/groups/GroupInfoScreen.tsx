import type { StaticScreenProps } from "@react-navigation/native";
import type { ReactElement } from "react";

import { GROUP_LIMITS } from "@ems/client";

import { Screen, Section, SettingsRow } from "../../components";
import { useFormat, useT } from "../../i18n";
import { useStack } from "../../navigation/useStack";
import { TranslationRow } from "../ai/TranslationRow";
import { BurnDefaultRow } from "../burn/BurnChoice";
import { AdminLogRow, EditButton, Exits, ShareRow } from "../charters/InfoRows";
import { InviteLinksRow } from "../charters/InviteLinksRow";
import { Status } from "../charters/Status";
import { MuteRow } from "../chats/Mute";
import { PinRow } from "../chats/PinRow";
import { ThemeRow } from "../themes/ThemeRow";
import { GroupAbout } from "./GroupIdentity";
import { type OpenGroup, WithGroup } from "./WithGroup";

export function GroupInfoScreen({
    route,
}: StaticScreenProps<{ groupId: string }>): ReactElement {
    return (
        <WithGroup {...route.params}>
            {(open) => <GroupInfo {...open} />}
        </WithGroup>
    );
}

function GroupInfo({ charter, chat, group }: OpenGroup): ReactElement {
    const t = useT();
    const limit = GROUP_LIMITS.smallGroup;
    return (
        <Screen
            actions={<EditButton charter={charter} />}
            banner={<Status charter={charter} />}
            title={t("chats.info.title")}
        >
            <GroupAbout group={group} />
            {group.standing === "member" && (
                <People charter={charter} group={group} />
            )}
            <Section
                label={t("chats.info.chat")}
                note={
                    group.memberCount > limit
                        ? t("groups.noReceipts", { limit })
                        : undefined
                }
            >
                <ThemeRow chat={chat} />
                <BurnDefaultRow chat={chat} disabled={!group.moderates} />
                <TranslationRow chat={chat} />
                <MuteRow chat={chat} />
                <PinRow chat={chat} />
            </Section>
            <Exits charter={charter} />
        </Screen>
    );
}

function People({ charter, group }: Omit<OpenGroup, "chat">): ReactElement {
    const t = useT();
    const stack = useStack();
    const format = useFormat();
    const {
        can,
        id: conversationId,
        memberCount,
        requests,
        visibility,
    } = group;
    const manages = can({ type: "manage" });
    const open =
        (screen: "AddMembers" | "Admins" | "JoinRequests" | "Members") =>
        () => {
            stack.navigate(screen, { conversationId });
        };
    return (
        <Section label={t("channels.info.people")}>
            <SettingsRow
                icon="people-outline"
                label={t("charters.group.members")}
                onPress={open("Members")}
                value={format.number(memberCount)}
            />
            {manages && (
                <SettingsRow
                    icon="person-add-outline"
                    label={t("groups.add.title")}
                    onPress={open("AddMembers")}
                />
            )}
            {can({ type: "readLog" }) && (
                <SettingsRow
                    icon="shield-checkmark-outline"
                    label={t("charters.admins.title")}
                    onPress={open("Admins")}
                />
            )}
            <ShareRow charter={charter} />
            {manages && visibility === "private" && (
                <>
                    <InviteLinksRow charter={charter} />
                    <SettingsRow
                        badge={requests}
                        icon="hourglass-outline"
                        label={t("charters.requests.title")}
                        onPress={open("JoinRequests")}
                    />
                </>
            )}
            <AdminLogRow charter={charter} />
        </Section>
    );
}
