import type { ChatSummary } from "@ems/client";
import type { StaticScreenProps } from "@react-navigation/native";
import type { ReactElement } from "react";

import { useMessenger } from "../../app/hooks";
import {
    Identity,
    Screen,
    Section,
    SettingsRow,
    useConfirm,
} from "../../components";
import { useT } from "../../i18n";
import { useAction } from "../../lib/useAction";
import { useAvatars } from "../../lib/useAvatars";
import { useStack } from "../../navigation/useStack";
import { TranslationRow } from "../ai/TranslationRow";
import { BurnDefaultRow } from "../burn/BurnChoice";
import { ContactRow } from "../contacts/ContactRow";
import { ThemeRow } from "../themes/ThemeRow";
import { MuteRow } from "./Mute";
import { PinRow } from "./PinRow";
import { useIsBlocked } from "./useChat";
import { WithChat } from "./WithChat";

export function ChatInfoScreen({
    route,
}: StaticScreenProps<{ chatId: string }>): ReactElement {
    return (
        <WithChat chatId={route.params.chatId}>
            {(chat) => <ChatInfo chat={chat} />}
        </WithChat>
    );
}

function BlockRow({
    name,
    userId,
}: {
    name: string;
    userId: string;
}): ReactElement {
    const t = useT();
    const confirm = useConfirm();
    const { profile } = useMessenger();
    const isBlocked = useIsBlocked(userId);
    const toggle = useAction(async () => {
        const sure =
            isBlocked ||
            (await confirm({
                action: t("chats.block.action"),
                body: t("chats.block.body"),
                danger: true,
                title: t("chats.block.title", { name }),
            }));
        if (sure) await profile.setBlocked(userId, !isBlocked);
    });
    return (
        <SettingsRow
            danger={!isBlocked}
            icon="ban-outline"
            label={t(isBlocked ? "chats.block.undo" : "chats.block.action")}
            onPress={toggle.run}
        />
    );
}

function ChatInfo({ chat }: { chat: ChatSummary }): ReactElement {
    const t = useT();
    const stack = useStack();
    const person = useAvatars().ofChat(chat);
    const { avatarId, handle, id, title } = chat;

    return (
        <Screen title={t("chats.info.title")}>
            <Identity
                {...person}
                detail={handle === null ? undefined : `@${handle}`}
            />
            <Section label={t("chats.info.chat")}>
                <ThemeRow chat={chat} />
                <BurnDefaultRow chat={chat} disabled={chat.accountDeleted} />
                <TranslationRow chat={chat} />
                <MuteRow chat={chat} />
                <PinRow chat={chat} />
            </Section>
            {!chat.accountDeleted && (
                <Section label={t("chats.info.person")}>
                    <SettingsRow
                        danger={chat.safetyNumberChanged}
                        help={t(
                            chat.safetyNumberChanged
                                ? "chats.content.safetyNumberChanged"
                                : "chats.safety.help",
                        )}
                        icon="shield-checkmark-outline"
                        label={t("chats.safety.title")}
                        onPress={() => {
                            stack.navigate("SafetyNumber", { chatId: id });
                        }}
                    />
                    {handle !== null && (
                        <ContactRow
                            person={{
                                avatarId,
                                displayName: title,
                                handle,
                                id,
                            }}
                        />
                    )}
                    <BlockRow name={person.name} userId={id} />
                </Section>
            )}
        </Screen>
    );
}
