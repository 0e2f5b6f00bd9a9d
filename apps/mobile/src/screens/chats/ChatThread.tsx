import { LIMITS, type Message } from "@ems/client";
import { type ReactElement, useMemo, useRef, useState } from "react";
import { StyleSheet, View } from "react-native";

import type { AvatarProps } from "../../components";

import { useT } from "../../i18n";
import { ChatMessage, type Thread } from "./ChatMessage";
import { ChatMessageMenu } from "./ChatMessageMenu";
import { History, type HistoryHandle } from "./History";
import { isNotice, previewOf } from "./preview";
import { Composer, ComposerContext, type ComposerHandle } from "./timeline";
import { useDraft } from "./useDraft";
import { useMessage } from "./useMessage";

interface Props {
    /** Should keep its identity between renders, as should `react`. */
    authorOf: (message: Message) => AvatarProps;
    /** A `BottomBar` that takes the composer's place, and stops replies and reactions. */
    barrier: ReactElement | undefined;
    chatId: string;
    empty: ReactElement;
    messageId: string | undefined;
    onTyping: () => void;
    ownId: string;
    react: (messageId: string, emoji: null | string) => Promise<void>;
    sendText: (text: string, replyTo: string | undefined) => Promise<unknown>;
}

/** The messages and the composer of a conversation in which everyone writes. */
export function ChatThread({
    authorOf,
    barrier,
    chatId,
    empty,
    messageId,
    onTyping,
    ownId,
    react,
    sendText,
}: Props): ReactElement {
    const t = useT();
    const history = useRef<HistoryHandle>(null);
    const composer = useRef<ComposerHandle>(null);
    const draft = useDraft(chatId);
    const [replyId, setReplyId] = useState(draft.initial.replyTo);
    const [menuId, setMenuId] = useState<string>();
    const answered = useMessage(chatId, replyId);
    const menuMessage = useMessage(chatId, menuId);
    const canWrite = barrier === undefined;

    const thread = useMemo<Thread>(
        () => ({
            authorOf,
            jumpTo: (id) => history.current?.jumpTo(id),
            openMenu: setMenuId,
            ownId,
            react: canWrite ? react : undefined,
        }),
        [authorOf, canWrite, ownId, react],
    );

    function replyTo(id: string | undefined): void {
        setReplyId(id);
        draft.update({ replyTo: id });
    }

    async function send(text: string): Promise<void> {
        replyTo(undefined);
        history.current?.showLatest();
        try {
            await sendText(text, replyId);
        } catch (error) {
            replyTo(replyId);
            throw error;
        }
    }

    return (
        <>
            <History
                chatId={chatId}
                empty={empty}
                messageId={messageId}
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
                <Composer
                    above={
                        answered && (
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
                        )
                    }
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
        </>
    );
}

const styles = StyleSheet.create({ hidden: { display: "none" } });
