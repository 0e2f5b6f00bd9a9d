import type { ReactElement } from "react";

import { concealed, type Message, textOf } from "@ems/client";

import type { Thread } from "./ChatMessage";

import { useMessenger } from "../../app/hooks";
import { type SheetAction, useConfirm } from "../../components";
import { useT } from "../../i18n";
import { useAction } from "../../lib/useAction";
import { useCopy } from "../../lib/useCopy";
import { useTranslateActions } from "../ai/useTranslate";
import { previewOf } from "./preview";
import { MessageMenu } from "./timeline";
import { useDiscard } from "./useDiscard";

interface Props {
    message: Message;
    onClose: () => void;
    /** Left out while the user cannot write. */
    onReply: (() => void) | undefined;
    thread: Thread;
}

export function ChatMessageMenu({
    message,
    onClose,
    onReply,
    thread,
}: Props): ReactElement {
    const t = useT();
    const translating = useTranslateActions(message);
    const copy = useCopy();
    const confirm = useConfirm();
    const { chats } = useMessenger();
    const { conversationId, id, state } = message;
    const text = textOf(concealed(message).content);
    const hasFailed = state === "failed";
    const react = useAction(async (emoji: null | string) =>
        thread.react?.(id, emoji),
    );
    const discard = useDiscard(message, t("chats.discard.title"));
    const remove = useAction(async (scope: "forEveryone" | "forMe") => {
        const sure = await confirm({
            action: t(`chats.delete.${scope}.action`),
            body: t(`chats.delete.${scope}.body`),
            danger: true,
            title: t("chats.delete.title"),
        });
        if (!sure) return;
        await (scope === "forMe"
            ? chats.deleteForMe(conversationId, id)
            : chats.deleteForEveryone(conversationId, id));
    });
    const deletion = (scope: "forEveryone" | "forMe"): SheetAction => ({
        danger: true,
        icon: scope === "forMe" ? "trash-outline" : "trash-bin-outline",
        label: t(`chats.delete.${scope}.action`),
        onPress() {
            remove.run(scope);
        },
    });
    const mayDeleteForAll =
        thread.moderates || message.authorId === thread.ownId;

    return (
        <MessageMenu
            actions={[
                onReply !== undefined &&
                    !hasFailed && {
                        icon: "arrow-undo-outline",
                        label: t("timeline.reply"),
                        onPress: onReply,
                    },
                ...translating,
                text !== "" && {
                    icon: "copy-outline",
                    label: t("common.copy"),
                    onPress() {
                        copy(text);
                    },
                },
                !hasFailed && deletion("forMe"),
                !hasFailed && mayDeleteForAll && deletion("forEveryone"),
                hasFailed && discard,
            ]}
            onClose={onClose}
            preview={previewOf(t, message)}
            reactions={
                thread.react && !hasFailed
                    ? {
                          chosen: message.reactions?.[thread.ownId]?.emoji,
                          onReact: react.run,
                      }
                    : undefined
            }
        />
    );
}
