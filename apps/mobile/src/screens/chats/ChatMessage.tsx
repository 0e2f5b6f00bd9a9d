import {
    type Message,
    reactionTotals,
    type TimelineMessage,
} from "@ems/client";
import { memo, type ReactElement } from "react";
import { StyleSheet } from "react-native";

import { useMessenger } from "../../app/hooks";
import { type AvatarProps, Text } from "../../components";
import { codeText, useT } from "../../i18n";
import { useAction } from "../../lib/useAction";
import { isNotice, previewOf } from "./preview";
import {
    LinkedText,
    MessageRow,
    Notice,
    Quote,
    ReactionPills,
    SendFailure,
    Ticks,
} from "./timeline";

/** What the rows of one conversation share. It should keep its identity between renders. */
export interface Thread {
    authorOf: (message: Message) => AvatarProps;
    jumpTo: (messageId: string) => void;
    openMenu: (messageId: string) => void;
    ownId: string;
    /** Left out while the user cannot react. */
    react?:
        | ((messageId: string, emoji: null | string) => Promise<void>)
        | undefined;
}

interface Props {
    message: TimelineMessage;
    startsRun: boolean;
    thread: Thread;
}

export const ChatMessage = memo(function ChatMessage({
    message,
    startsRun,
    thread,
}: Props): ReactElement {
    const t = useT();
    const { timeline } = useMessenger();
    const { content, conversationId, failure, id, quoted, replyTo, state } =
        message;
    const retry = useAction(() => timeline.retry(conversationId, id));
    const react = useAction(async (emoji: null | string) =>
        thread.react?.(id, emoji),
    );

    if (isNotice(message))
        return (
            <Notice
                icon={
                    content.kind === "safety-number-changed"
                        ? "shield-half-outline"
                        : undefined
                }
                text={previewOf(t, message)}
            />
        );

    const quote = quoted ? (
        <Quote
            onPress={() => {
                thread.jumpTo(quoted.id);
            }}
            text={t("chats.quote.line", {
                name:
                    quoted.authorId === thread.ownId
                        ? t("common.you")
                        : thread.authorOf(quoted).name,
                text: previewOf(t, quoted),
            })}
        />
    ) : (
        <Quote text={t("chats.quote.missing")} />
    );

    return (
        <MessageRow
            above={replyTo !== undefined && quote}
            at={message.sentAt}
            author={thread.authorOf(message)}
            below={
                <>
                    <ReactionPills
                        onToggle={
                            thread.react &&
                            (({ emoji, mine }) => {
                                react.run(mine ? null : emoji);
                            })
                        }
                        reactions={reactionTotals(message, thread.ownId)}
                    />
                    {state === "failed" && (
                        <SendFailure
                            onRetry={retry.run}
                            reason={failure && codeText(t, failure)}
                        />
                    )}
                </>
            }
            mine={message.authorId === thread.ownId}
            onMenu={() => {
                thread.openMenu(id);
            }}
            startsRun={startsRun}
            status={state !== "received" && <Ticks state={state} />}
        >
            {content.kind === "text" ? (
                <Text variant="message">
                    <LinkedText text={content.text} />
                </Text>
            ) : (
                <Text style={styles.unreadable} variant="preview">
                    {previewOf(t, message)}
                </Text>
            )}
        </MessageRow>
    );
});

const styles = StyleSheet.create({ unreadable: { fontStyle: "italic" } });
