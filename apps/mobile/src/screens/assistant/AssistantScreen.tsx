import type { StaticScreenProps } from "@react-navigation/native";

import {
    ASSISTANT_ID,
    type ChatSummary,
    ClientError,
    LIMITS,
} from "@ems/client";
import { type ReactElement, useRef } from "react";
import { View } from "react-native";
import { useStore } from "zustand";

import { useMessenger } from "../../app/hooks";
import {
    EmptyState,
    IconButton,
    Identity,
    OfflineBanner,
    Screen,
} from "../../components";
import { useLanguage, useT } from "../../i18n";
import { useAvatars } from "../../lib/useAvatars";
import { useStack } from "../../navigation/useStack";
import { useConsent } from "../ai/useConsent";
import { History, type HistoryHandle } from "../chats/History";
import { Composer } from "../chats/timeline";
import { useDraft } from "../chats/useDraft";
import { WithChat } from "../chats/WithChat";
import { AssistantMessage, NextReply } from "./AssistantMessage";

export function AssistantScreen({
    route,
}: StaticScreenProps<{ messageId?: string | undefined }>): ReactElement {
    return (
        <WithChat chatId={ASSISTANT_ID}>
            {(chat) => (
                <AssistantChat chat={chat} messageId={route.params.messageId} />
            )}
        </WithChat>
    );
}

function AssistantChat({
    chat: { lastMessage },
    messageId,
}: {
    chat: ChatSummary;
    messageId: string | undefined;
}): ReactElement {
    const t = useT();
    const stack = useStack();
    const avatars = useAvatars();
    const locale = useLanguage();
    const { assistant } = useMessenger();
    const mayLeave = useConsent(assistant.consent, "assistant");
    const isWriting = useStore(
        assistant.state,
        ({ text }) => text !== undefined,
    );
    const history = useRef<HistoryHandle>(null);
    const draft = useDraft(ASSISTANT_ID);
    const unansweredId = lastMessage?.state === "sent" && lastMessage.id;

    /** The list sticks to its end when a row is added, but not when one grows. */
    function follow(): void {
        if (isWriting)
            requestAnimationFrame(() => history.current?.showLatest());
    }

    async function ask(text: string): Promise<void> {
        if (!(await mayLeave())) throw new ClientError("consent_required");
        history.current?.showLatest();
        await assistant.ask(text, locale);
    }

    return (
        <Screen
            actions={
                <>
                    <IconButton
                        icon="checkbox-outline"
                        label={t("assistant.tasks.title")}
                        onPress={() => {
                            stack.navigate("AssistantTasks");
                        }}
                    />
                    <IconButton
                        icon="school-outline"
                        label={t("assistant.training.title")}
                        onPress={() => {
                            stack.navigate("AssistantTraining");
                        }}
                    />
                </>
            }
            banner={<OfflineBanner text={t("assistant.offline")} />}
            scroll={false}
            title={
                <Identity
                    {...avatars.assistant}
                    compact
                    detail={t("assistant.unencrypted")}
                    detailIcon="eye-outline"
                />
            }
        >
            <History
                chatId={ASSISTANT_ID}
                empty={
                    <EmptyState
                        body={t("assistant.empty.body")}
                        icon="sparkles-outline"
                        title={t("assistant.empty.title")}
                    />
                }
                messageId={messageId}
                ref={history}
                renderMessage={(message, startsRun) => (
                    <>
                        <AssistantMessage
                            message={message}
                            startsRun={startsRun}
                        />
                        {message.id === unansweredId && (
                            <View onLayout={follow}>
                                <NextReply at={message.sentAt} />
                            </View>
                        )}
                    </>
                )}
            />
            <Composer
                idleAction={
                    isWriting && (
                        <IconButton
                            icon="stop"
                            label={t("assistant.stop")}
                            onPress={() => {
                                assistant.stop();
                            }}
                            variant="outline"
                        />
                    )
                }
                initialText={draft.initial.text}
                maxLength={LIMITS.messageLength}
                onChangeText={(text) => {
                    draft.update({ text });
                }}
                onSend={ask}
            />
        </Screen>
    );
}
