import type { ChatSummary, ConversationType, Message } from "@ems/client";
import type { ReactElement } from "react";

import { plainTextOf } from "@ems/client";
import { StyleSheet, View } from "react-native";

import {
    Avatar,
    Badge,
    Icon,
    type IconName,
    ListRow,
    Text,
} from "../../components";
import { type Translate, useFormat, useT } from "../../i18n";
import { useAvatars } from "../../lib/useAvatars";
import { useAuthors } from "../groups/useGroup";
import { isMuted } from "./Mute";
import { excerpt, isNotice, oneLine, previewOf } from "./preview";
import { Ticks } from "./timeline";
import { useIsTyping } from "./useChat";
import { useOpenChat } from "./useOpenChat";

const TYPE_ICONS: Partial<Record<ConversationType, IconName>> = {
    assistant: "sparkles",
    channel: "megaphone",
    group: "people",
};

export function ChatRow({
    chat,
    onMenu,
}: {
    chat: ChatSummary;
    onMenu: () => void;
}): ReactElement {
    const t = useT();
    const format = useFormat();
    const openChat = useOpenChat();
    const avatar = useAvatars().ofChat(chat);
    const profileOf = useAuthors();
    const subtitle = useIsTyping(chat.id)
        ? t("chats.typing")
        : lastLine(t, chat, profileOf);
    const { lastMessage, unreadCount } = chat;
    const muted = isMuted(chat);
    const time = format.recent(chat.activeAt);
    // In the order drawn, so that voice control can match what is on screen.
    const spoken = [
        avatar.name,
        subtitle,
        time,
        unreadCount > 0 &&
            t("chats.unread", {
                count: unreadCount,
                total: format.count(unreadCount),
            }),
        muted && t("chats.mute.muted"),
    ];

    return (
        <ListRow
            accessibleName={spoken.filter(Boolean).join(", ")}
            highlighted={unreadCount > 0 && !muted}
            leading={<Avatar {...avatar} />}
            onMenu={onMenu}
            onPress={() => {
                openChat(chat);
            }}
            subtitle={subtitle}
            title={avatar.name}
            titleIcon={TYPE_ICONS[chat.type]}
            trailing={
                <View aria-hidden style={styles.trailing}>
                    <Text variant="detail">{time}</Text>
                    <View style={styles.marks}>
                        {lastMessage &&
                            lastMessage.state !== "received" &&
                            !isNotice(lastMessage) && (
                                <Ticks state={lastMessage.state} />
                            )}
                        {muted && (
                            <Icon
                                name="notifications-off"
                                size={13}
                                tone="secondary"
                            />
                        )}
                        <Badge count={unreadCount} quiet={muted} />
                    </View>
                </View>
            }
        />
    );
}

/** A message that a search found. It opens its chat at that message. */
export function HitRow({
    chat,
    message,
    query,
}: {
    chat: ChatSummary;
    message: Message;
    query: string;
}): ReactElement {
    const format = useFormat();
    const openChat = useOpenChat();
    const avatar = useAvatars().ofChat(chat);
    return (
        <ListRow
            leading={<Avatar {...avatar} />}
            onPress={() => {
                openChat(chat, message.id);
            }}
            subtitle={excerpt(plainTextOf(message), query)}
            title={avatar.name}
            titleIcon={TYPE_ICONS[chat.type]}
            trailing={
                <Text variant="detail">{format.recent(message.sentAt)}</Text>
            }
        />
    );
}

function lastLine(
    t: Translate,
    { draft, lastMessage, type, unreadCount }: ChatSummary,
    profileOf: ReturnType<typeof useAuthors>,
): string {
    if (draft?.text.trim() && unreadCount === 0)
        return t("chats.draft", { text: oneLine(draft.text) });
    if (!lastMessage) return t("chats.noMessages");
    const text = previewOf(t, lastMessage);
    const isOwn =
        lastMessage.state !== "received" &&
        type !== "channel" &&
        !isNotice(lastMessage);
    if (isOwn) return t("chats.fromYou", { text });
    const author =
        type === "group" &&
        !isNotice(lastMessage) &&
        profileOf(lastMessage.authorId);
    return author ? t("groups.from", { name: author.displayName, text }) : text;
}

const styles = StyleSheet.create({
    marks: {
        alignItems: "center",
        flexDirection: "row",
        gap: 5,
        minHeight: 20,
    },
    trailing: { alignItems: "flex-end", gap: 2 },
});
