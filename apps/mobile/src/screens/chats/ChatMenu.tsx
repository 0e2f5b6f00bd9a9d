import type { ChatSummary } from "@ems/client";
import type { ReactElement } from "react";

import { MUTED_FOR_GOOD } from "@ems/client";

import { useMessenger } from "../../app/hooks";
import { ActionSheet } from "../../components";
import { useT } from "../../i18n";
import { useAction } from "../../lib/useAction";
import { isMuted } from "./Mute";

/** What a long press on a row of Chats offers. */
export function ChatMenu({
    chat,
    onClose,
}: {
    chat: ChatSummary;
    onClose: () => void;
}): ReactElement {
    const t = useT();
    const { timeline } = useMessenger();
    const pinned = chat.pinnedAt !== null;
    const muted = isMuted(chat);
    const togglePin = useAction(() => timeline.pin(chat.id, !pinned));
    const toggleMute = useAction(() =>
        timeline.mute(chat.id, muted ? null : MUTED_FOR_GOOD),
    );
    const markRead = useAction(() => timeline.markRead(chat.id));

    return (
        <ActionSheet
            actions={[
                {
                    icon: "bookmark-outline",
                    label: t(pinned ? "chats.pin.undo" : "chats.pin.label"),
                    onPress: togglePin.run,
                },
                {
                    icon: muted
                        ? "notifications-outline"
                        : "notifications-off-outline",
                    label: t(muted ? "chats.mute.undo" : "chats.mute.label"),
                    onPress: toggleMute.run,
                },
                chat.unreadCount > 0 && {
                    icon: "checkmark-done",
                    label: t("chats.markRead"),
                    onPress: markRead.run,
                },
            ]}
            onClose={onClose}
            title={chat.title}
        />
    );
}
