import {
    ASSISTANT_ID,
    type Message,
    plainTextOf,
    type Task,
    textOf,
} from "@ems/client";
import { type ReactElement, useState } from "react";
import { useStore } from "zustand";

import { useMessenger, useOwnAccount } from "../../app/hooks";
import { ListRow, Text } from "../../components";
import { codeText, useFormat, useLanguage, useT } from "../../i18n";
import { useAvatars } from "../../lib/useAvatars";
import { useCopy } from "../../lib/useCopy";
import { useStack } from "../../navigation/useStack";
import { RetryNotice } from "../ai/RetryNotice";
import { Translated } from "../ai/Translated";
import { useTranslateActions } from "../ai/useTranslate";
import { PostText } from "../channels/feed/PostText";
import { previewOf } from "../chats/preview";
import { LinkedText, MessageMenu, MessageRow } from "../chats/timeline";
import { dueText } from "./due";

export function AssistantMessage({
    message,
    startsRun,
}: {
    message: Message;
    startsRun: boolean;
}): ReactElement {
    const t = useT();
    const avatars = useAvatars();
    const self = avatars.ofPerson(useOwnAccount());
    const [hasMenu, setHasMenu] = useState(false);
    const { authorId, content, sentAt, standIn } = message;
    const mine = authorId !== ASSISTANT_ID;
    const text = textOf(content);
    return (
        <>
            <MessageRow
                at={sentAt}
                author={mine ? self : avatars.assistant}
                below={
                    <>
                        {content.kind === "task" && (
                            <TaskCard task={content.task} />
                        )}
                        {standIn && (
                            <Text variant="detail">
                                {t("ai.standIn.reply")}
                            </Text>
                        )}
                        <Translated message={message} />
                    </>
                }
                mine={mine}
                onMenu={
                    text
                        ? () => {
                              setHasMenu(true);
                          }
                        : undefined
                }
                startsRun={startsRun}
            >
                {text !== "" &&
                    (mine ? (
                        <Text variant="message">
                            <LinkedText text={text} />
                        </Text>
                    ) : (
                        <PostText text={text} />
                    ))}
            </MessageRow>
            {hasMenu && (
                <Menu
                    message={message}
                    onClose={() => {
                        setHasMenu(false);
                    }}
                />
            )}
        </>
    );
}

/** Follows a question that has no answer yet: the reply as it is written, or a way to ask again. */
export function NextReply({ at }: { at: number }): ReactElement {
    const t = useT();
    const avatars = useAvatars();
    const locale = useLanguage();
    const { assistant } = useMessenger();
    const { failure, text } = useStore(assistant.state);
    const retry = () => {
        assistant.retry(locale);
    };
    const reason = failure ? codeText(t, failure) : t("assistant.unanswered");
    return (
        <MessageRow
            at={at}
            author={avatars.assistant}
            below={
                text === undefined && (
                    <RetryNotice onRetry={retry} reason={reason} />
                )
            }
            startsRun
        >
            {text !== undefined &&
                (text.trim() ? (
                    <PostText text={text.trim()} />
                ) : (
                    <Text tone="secondary" variant="message">
                        {t("assistant.thinking")}
                    </Text>
                ))}
        </MessageRow>
    );
}

function Menu({
    message,
    onClose,
}: {
    message: Message;
    onClose: () => void;
}): ReactElement {
    const t = useT();
    const copy = useCopy();
    return (
        <MessageMenu
            actions={[
                ...useTranslateActions(message),
                {
                    icon: "copy-outline",
                    label: t("common.copy"),
                    onPress() {
                        copy(plainTextOf(message));
                    },
                },
            ]}
            onClose={onClose}
            preview={previewOf(t, message)}
        />
    );
}

function TaskCard({
    task: { done, due, title },
}: {
    task: Task;
}): ReactElement {
    const t = useT();
    const format = useFormat();
    const stack = useStack();
    const what = t(
        done ? "assistant.tasks.completed" : "assistant.tasks.added",
    );
    return (
        <ListRow
            onPress={() => {
                stack.navigate("AssistantTasks");
            }}
            subtitle={due && !done ? `${what} · ${dueText(format, due)}` : what}
            title={title}
            titleIcon={done ? "checkbox" : "add-circle-outline"}
        />
    );
}
