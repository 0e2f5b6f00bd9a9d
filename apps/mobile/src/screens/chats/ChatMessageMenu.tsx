import type { ReactElement } from "react";

import { type Message, textOf } from "@ems/client";

import type { Thread } from "./ChatMessage";

import { useMessenger } from "../../app/hooks";
import { useConfirm } from "../../components";
import { useT } from "../../i18n";
import { useAction } from "../../lib/useAction";
import { useCopy } from "../../lib/useCopy";
import { previewOf } from "./preview";
import { MessageMenu } from "./timeline";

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
    const copy = useCopy();
    const confirm = useConfirm();
    const { timeline } = useMessenger();
    const { conversationId, id, state } = message;
    const text = textOf(message.content);
    const hasFailed = state === "failed";
    const react = useAction(async (emoji: null | string) =>
        thread.react?.(id, emoji),
    );
    const discard = useAction(async () => {
        const sure = await confirm({
            action: t("common.discard.action"),
            body: t("chats.discard.body"),
            danger: true,
            title: t("chats.discard.title"),
        });
        if (sure) await timeline.discard(conversationId, id);
    });

    return (
        <MessageMenu
            actions={[
                onReply !== undefined &&
                    !hasFailed && {
                        icon: "arrow-undo-outline",
                        label: t("timeline.reply"),
                        onPress: onReply,
                    },
                text !== "" && {
                    icon: "copy-outline",
                    label: t("common.copy"),
                    onPress() {
                        copy(text);
                    },
                },
                hasFailed && {
                    danger: true,
                    icon: "trash-outline",
                    label: t("common.discard.action"),
                    onPress: discard.run,
                },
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
