import type { ReactElement } from "react";

import {
    type Channel,
    type Message,
    postReactions,
    textOf,
    withoutMarks,
} from "@ems/client";

import { useMessenger } from "../../../app/hooks";
import { useConfirm } from "../../../components";
import { useT } from "../../../i18n";
import { useAction } from "../../../lib/useAction";
import { useCopy } from "../../../lib/useCopy";
import { useTranslateActions } from "../../ai/useTranslate";
import { previewOf } from "../../chats/preview";
import { MessageMenu } from "../../chats/timeline";
import { useDiscard } from "../../chats/useDiscard";
import { allowedNow } from "./Post";

interface Props {
    channel: Channel;
    message: Message;
    onClose: () => void;
    onEdit: () => void;
}

export function PostMenu({
    channel,
    message,
    onClose,
    onEdit,
}: Props): ReactElement {
    const t = useT();
    const translating = useTranslateActions(message);
    const copy = useCopy();
    const confirm = useConfirm();
    const {
        channels: { posts },
    } = useMessenger();
    const { id, settings } = channel;
    const allowed = allowedNow(channel, message);
    const text = textOf(message.content);
    const pinned = message.post?.pinned ?? false;
    const hasFailed = message.state === "failed";

    const react = useAction((emoji: null | string) =>
        posts.react(id, message.id, emoji),
    );
    const pin = useAction(() => posts.pin(id, message.id, !pinned));
    const remove = useAction(async () => {
        const sure = await confirm({
            action: t("common.delete"),
            body: t("channels.post.delete.body"),
            danger: true,
            title: t("channels.post.delete.title"),
        });
        if (sure) await posts.delete(id, message.id);
    });
    const discard = useDiscard(message, t("channels.post.discard"));

    return (
        <MessageMenu
            actions={[
                ...translating,
                // A failed post keeps its marks, to be posted again.
                text !== "" && {
                    icon: "copy-outline",
                    label: t("common.copy"),
                    onPress() {
                        copy(hasFailed ? text : withoutMarks(text));
                    },
                },
                allowed.edit && {
                    icon: "pencil-outline",
                    label: t("channels.post.edit"),
                    onPress: onEdit,
                },
                allowed.pin && {
                    icon: "bookmark-outline",
                    label: t(
                        pinned ? "channels.post.unpin" : "channels.post.pin",
                    ),
                    onPress: pin.run,
                },
                allowed.delete && {
                    danger: true,
                    icon: "trash-outline",
                    label: t("channels.post.delete.label"),
                    onPress: remove.run,
                },
                hasFailed && discard,
            ]}
            onClose={onClose}
            preview={previewOf(t, message)}
            reactions={
                allowed.react
                    ? {
                          allowed:
                              settings.reactions === "all"
                                  ? undefined
                                  : settings.reactions,
                          chosen: postReactions(message, settings).find(
                              ({ mine }) => mine,
                          )?.emoji,
                          onReact: react.run,
                      }
                    : undefined
            }
        />
    );
}
