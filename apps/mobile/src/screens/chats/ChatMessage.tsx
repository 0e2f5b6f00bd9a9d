import {
    isUnopened,
    type Message,
    reactionTotals,
    textOf,
    type TimelineMessage,
} from "@ems/client";
import { memo, type ReactElement } from "react";
import { StyleSheet } from "react-native";

import { useMessenger } from "../../app/hooks";
import { type AvatarProps, Text } from "../../components";
import { codeText, useT } from "../../i18n";
import { useAction } from "../../lib/useAction";
import { Translated } from "../ai/Translated";
import { BurnMark } from "../burn/BurnMark";
import { Unopened } from "../burn/Unopened";
import { useMayHaveBurned } from "../burn/useMayHaveBurned";
import { useSecondsLeft } from "../burn/useSecondsLeft";
import { isMedia, MessageMedia } from "../media";
import { ChatNotice } from "./ChatNotice";
import { isNotice, previewOf } from "./preview";
import {
    LinkedText,
    MessageRow,
    Quote,
    ReactionPills,
    SendFailure,
    Ticks,
} from "./timeline";

/** What the rows of one conversation share. It should keep its identity between renders. */
export interface Thread {
    authorOf: (message: Message) => AvatarProps;
    jumpTo: (messageId: string) => void;
    /** Whether the user may delete other people's messages for everyone. */
    moderates: boolean;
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

    const secondsLeft = useSecondsLeft(message.burnAt);
    const mine = message.authorId === thread.ownId;
    const mayHaveBurned = useMayHaveBurned(message);
    const isClosed = mayHaveBurned || isUnopened(message);

    // At its deadline, without waiting for storage to say so.
    const shown: Message =
        secondsLeft === 0
            ? {
                  ...message,
                  burnAfterSec: undefined,
                  content: { kind: "burned" },
              }
            : message;
    if (isNotice(shown))
        return (
            <ChatNotice
                message={shown}
                name={mine ? null : thread.authorOf(message).name}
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

    const text = textOf(content);
    const openMenu = () => {
        thread.openMenu(id);
    };

    return (
        <MessageRow
            above={
                <>
                    {replyTo !== undefined && quote}
                    {!isClosed && (
                        <MessageMedia message={message} onMenu={openMenu} />
                    )}
                </>
            }
            at={message.sentAt}
            author={thread.authorOf(message)}
            below={
                <>
                    {mayHaveBurned ? (
                        <Text tone="secondary" variant="message">
                            {t("chats.burn.unsynced")}
                        </Text>
                    ) : (
                        <>
                            {isClosed && <Unopened message={message} />}
                            <Translated message={message} />
                        </>
                    )}
                    <BurnMark message={message} secondsLeft={secondsLeft} />
                    <ReactionPills
                        onToggle={
                            thread.react &&
                            ((pill) => {
                                react.run(pill.mine ? null : pill.emoji);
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
            mine={mine}
            onMenu={openMenu}
            startsRun={startsRun}
            status={state !== "received" && <Ticks state={state} />}
        >
            {isClosed || (isMedia(content) && !text) ? null : text ? (
                <Text variant="message">
                    <LinkedText text={text} />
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
