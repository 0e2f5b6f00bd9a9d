import type { ChatSummary, Message } from "@ems/client";
import type { StaticScreenProps } from "@react-navigation/native";

import { noop } from "es-toolkit";
import { type ReactElement, useCallback, useEffect } from "react";
import { StyleSheet } from "react-native";

import { useMessenger, useOwnAccount } from "../../app/hooks";
import {
    Button,
    EmptyState,
    IconButton,
    Identity,
    OfflineBanner,
    Screen,
    Touchable,
} from "../../components";
import { useT } from "../../i18n";
import { useAction } from "../../lib/useAction";
import { useAvatars } from "../../lib/useAvatars";
import { useStack } from "../../navigation/useStack";
import { size } from "../../theme";
import { BotNotice } from "../business/BotNotice";
import { useBotStatus } from "../business/queries";
import { CallButtons } from "../calls/CallButtons";
import { GroupScreen } from "../groups/GroupScreen";
import { ChatThread } from "./ChatThread";
import { BottomBar } from "./timeline";
import { useIsBlocked, useIsTyping } from "./useChat";
import { WithChat } from "./WithChat";

export function ConversationScreen({
    route,
}: StaticScreenProps<{
    chatId: string;
    messageId?: string | undefined;
}>): ReactElement {
    const { chatId, messageId } = route.params;
    return (
        <WithChat chatId={chatId}>
            {(chat) =>
                chat.type === "group" ? (
                    <GroupScreen
                        groupId={chatId}
                        key={`${chatId}/${messageId ?? ""}`}
                        messageId={messageId}
                    />
                ) : (
                    <DirectChat
                        chat={chat}
                        key={`${chatId}/${messageId ?? ""}`}
                        messageId={messageId}
                    />
                )
            }
        </WithChat>
    );
}

function DirectChat({
    chat,
    messageId,
}: {
    chat: ChatSummary;
    messageId: string | undefined;
}): ReactElement {
    const t = useT();
    const stack = useStack();
    const { chats, profile } = useMessenger();
    const account = useOwnAccount();
    const { ofChat, ofPerson } = useAvatars();
    const { avatarId, id: chatId } = chat;
    const isTyping = useIsTyping(chatId);
    const botStatus = useBotStatus(chatId);
    const isBlocked = useIsBlocked(chatId);
    const unblock = useAction(() => profile.setBlocked(chatId, false));
    const person = ofChat(chat);
    const { name } = person;

    // Refreshes their name and key. Offline, those that are stored will do.
    useEffect(() => {
        chats.open(chatId).catch(noop);
    }, [chatId, chats]);

    const authorOf = useCallback(
        ({ authorId }: Message) =>
            ofPerson(
                authorId === account.id
                    ? account
                    : { avatarId, displayName: name, id: chatId },
            ),
        [account, avatarId, chatId, name, ofPerson],
    );
    const openInfo = () => {
        stack.navigate("ChatInfo", { chatId });
    };

    let barrier: ReactElement | undefined;
    if (chat.accountDeleted) {
        barrier = <BottomBar text={t("chats.deletedAccount.notice")} />;
    } else if (isBlocked) {
        barrier = (
            <BottomBar text={t("chats.block.notice", { name })}>
                <Button
                    busy={unblock.pending}
                    compact
                    label={t("chats.block.undo")}
                    onPress={unblock.run}
                    variant="outline"
                />
            </BottomBar>
        );
    } else if (chat.safetyNumberChanged) {
        barrier = (
            <BottomBar text={t("chats.safety.changed", { name })}>
                <Button
                    compact
                    label={t("chats.safety.review")}
                    onPress={() => {
                        stack.navigate("SafetyNumber", { chatId });
                    }}
                />
            </BottomBar>
        );
    }

    return (
        <Screen
            actions={
                <>
                    {!barrier && !botStatus && <CallButtons chatId={chatId} />}
                    <IconButton
                        icon="information-circle-outline"
                        label={t("chats.info.title")}
                        onPress={openInfo}
                    />
                </>
            }
            banner={
                <>
                    <OfflineBanner />
                    {botStatus && <BotNotice status={botStatus} />}
                </>
            }
            scroll={false}
            title={
                <Touchable onPress={openInfo} style={styles.title}>
                    <Identity
                        {...person}
                        compact
                        detail={t(
                            isTyping ? "chats.typing" : "chats.encrypted",
                        )}
                        detailIcon={isTyping ? undefined : "lock-closed"}
                    />
                </Touchable>
            }
        >
            <ChatThread
                authorOf={authorOf}
                barrier={barrier}
                chatId={chatId}
                empty={
                    <EmptyState
                        body={t("chats.first.body", { name })}
                        icon="lock-closed"
                        title={t("chats.first.title")}
                    />
                }
                messageId={messageId}
                moderates
                onTyping={() => {
                    chats.typing.announce(chatId);
                }}
                ownId={account.id}
            />
        </Screen>
    );
}

const styles = StyleSheet.create({
    title: { justifyContent: "center", minHeight: size.target },
});
