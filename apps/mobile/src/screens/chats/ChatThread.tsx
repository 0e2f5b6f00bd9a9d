import { LIMITS, type Message, type SentContent } from "@ems/client";
import { type ReactElement, useMemo, useRef, useState } from "react";
import { StyleSheet, View } from "react-native";

import type { AvatarProps } from "../../components";

import { useMessenger } from "../../app/hooks";
import { useT } from "../../i18n";
import { BurnButton, BurnStrip } from "../burn/BurnChoice";
import { useBurnWatch } from "../burn/useBurnWatch";
import { MediaComposer } from "../media";
import { ChatTheme } from "../themes/ChatTheme";
import { ChatMessage, type Thread } from "./ChatMessage";
import { ChatMessageMenu } from "./ChatMessageMenu";
import { History, type HistoryHandle } from "./History";
import { isNotice, previewOf } from "./preview";
import { ComposerContext, type ComposerHandle } from "./timeline";
import { useChat } from "./useChat";
import { useDraft } from "./useDraft";
import { useMessage } from "./useMessage";

interface Props {
    /** Should keep its identity between renders. */
    authorOf: (message: Message) => AvatarProps;
    /** A `BottomBar` that takes the composer's place, and stops replies and reactions. */
    barrier: ReactElement | undefined;
    chatId: string;
    empty: ReactElement;
    messageId: string | undefined;
    /** Whether the user may delete other people's messages for everyone. */
    moderates: boolean;
    onTyping: () => void;
    ownId: string;
}

/** The messages and the composer of a conversation in which everyone writes. */
export function ChatThread({
    authorOf,
    barrier,
    chatId,
    empty,
    messageId,
    moderates,
    onTyping,
    ownId,
}: Props): ReactElement {
    const t = useT();
    const { chats } = useMessenger();
    const chat = useChat(chatId);
    const watchBurning = useBurnWatch(chatId);
    const history = useRef<HistoryHandle>(null);
    const composer = useRef<ComposerHandle>(null);
    const draft = useDraft(chatId);
    const [replyId, setReplyId] = useState(draft.initial.replyTo);
    const [burnChoice, setBurnChoice] = useState(draft.initial.burnAfterSec);
    const [menuId, setMenuId] = useState<string>();
    const answered = useMessage(chatId, replyId);
    const menuMessage = useMessage(chatId, menuId);
    const canWrite = barrier === undefined;
    const burnDefault = chat?.burnDefault?.seconds ?? null;
    const burn = {
        onChange(seconds: null | number) {
            // Choosing the default goes back to following it.
            const burnAfterSec = seconds === burnDefault ? undefined : seconds;
            setBurnChoice(burnAfterSec);
            draft.update({ burnAfterSec });
        },
        seconds: burnChoice === undefined ? burnDefault : burnChoice,
    };

    const thread = useMemo<Thread>(
        () => ({
            authorOf,
            jumpTo: (id) => history.current?.jumpTo(id),
            moderates,
            openMenu: setMenuId,
            ownId,
            react: canWrite
                ? (id, emoji) => chats.react(chatId, id, emoji)
                : undefined,
        }),
        [authorOf, canWrite, chatId, chats, moderates, ownId],
    );

    function replyTo(id: string | undefined): void {
        setReplyId(id);
        draft.update({ replyTo: id });
    }

    async function send(content: SentContent): Promise<void> {
        replyTo(undefined);
        history.current?.showLatest();
        try {
            await chats.send(chatId, content, {
                // With no timer and no choice, a default that was set this instant still applies.
                burnAfterSec: burn.seconds ?? burnChoice,
                fromDraft: content.kind !== "sticker",
                replyTo: replyId,
            });
        } catch (error) {
            replyTo(replyId);
            throw error;
        }
    }

    return (
        <ChatTheme theme={chat?.theme}>
            <History
                chatId={chatId}
                empty={empty}
                messageId={messageId}
                onSeen={watchBurning}
                ref={history}
                renderMessage={(message, startsRun) => (
                    <ChatMessage
                        message={message}
                        startsRun={startsRun}
                        thread={thread}
                    />
                )}
            />
            {barrier}
            {/* Hidden and not removed, so that what was typed is still there afterwards. */}
            <View style={!canWrite && styles.hidden}>
                <MediaComposer
                    above={
                        <>
                            <BurnStrip {...burn} />
                            {answered && (
                                <ComposerContext
                                    cancelLabel={t("timeline.cancelReply")}
                                    onCancel={() => {
                                        replyTo(undefined);
                                    }}
                                    text={previewOf(t, answered)}
                                    title={t("timeline.replyingTo", {
                                        name: authorOf(answered).name,
                                    })}
                                />
                            )}
                        </>
                    }
                    accessories={<BurnButton {...burn} />}
                    conversationId={chatId}
                    initialText={draft.initial.text}
                    maxLength={LIMITS.messageLength}
                    onChangeText={(text) => {
                        draft.update({ text });
                        if (text !== "") onTyping();
                    }}
                    onSend={send}
                    ref={composer}
                />
            </View>
            {menuMessage && !isNotice(menuMessage) && (
                <ChatMessageMenu
                    message={menuMessage}
                    onClose={() => {
                        setMenuId(undefined);
                    }}
                    onReply={
                        canWrite
                            ? () => {
                                  replyTo(menuMessage.id);
                                  composer.current?.focus();
                              }
                            : undefined
                    }
                    thread={thread}
                />
            )}
        </ChatTheme>
    );
}

const styles = StyleSheet.create({ hidden: { display: "none" } });
