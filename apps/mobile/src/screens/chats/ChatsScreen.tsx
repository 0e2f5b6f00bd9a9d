import { type ChatSummary, matcherFor, type Message } from "@ems/client";
import { FlashList } from "@shopify/flash-list";
import { partition } from "es-toolkit";
import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";

import { useMessenger } from "../../app/hooks";
import {
    EmptyState,
    IconButton,
    LoadingState,
    OfflineBanner,
    Screen,
    SearchField,
    SectionLabel,
} from "../../components";
import { type StringKey, useT } from "../../i18n";
import { useStack } from "../../navigation/useStack";
import { space } from "../../theme";
import { useLock } from "../lock/useLock";
import { NotificationInvite } from "../notifications/NotificationInvite";
import { ChatMenu } from "./ChatMenu";
import { ChatRow, HitRow } from "./ChatRow";
import { useMessageSearch } from "./useMessageSearch";

type Line = { chat: ChatSummary; hit?: Message } | { label: StringKey };

export function ChatsScreen(): ReactElement {
    const t = useT();
    const stack = useStack();
    const { lock, phase } = useLock();
    const isEmpty = useStore(
        useMessenger().timeline.list,
        ({ chats }) => chats.length === 0,
    );
    const startChat = () => {
        stack.navigate("NewChat");
    };

    return (
        <Screen
            actions={
                <>
                    {phase !== "off" && (
                        <IconButton
                            icon="lock-closed-outline"
                            label={t("lock.lockNow")}
                            onPress={() => {
                                lock.lockNow();
                            }}
                        />
                    )}
                    <IconButton
                        icon="create-outline"
                        label={t("chats.new")}
                        onPress={startChat}
                    />
                </>
            }
            banner={
                <>
                    <OfflineBanner />
                    {!isEmpty && <NotificationInvite />}
                </>
            }
            scroll={isEmpty}
            title={t("tabs.chats")}
        >
            {isEmpty ? (
                <EmptyState
                    action={{
                        label: t("chats.empty.action"),
                        onPress: startChat,
                    }}
                    body={t("chats.empty.body")}
                    icon="chatbubbles-outline"
                    title={t("chats.empty.title")}
                />
            ) : (
                <ChatList />
            )}
        </Screen>
    );
}

function browsingLines(chats: readonly ChatSummary[]): Line[] {
    const [pinned, others] = partition(
        chats.map((chat) => ({ chat })),
        ({ chat }) => chat.pinnedAt !== null,
    );
    return [
        ...section("chats.pin.section", pinned),
        ...section("chats.all", others),
    ];
}

function ChatList(): ReactElement {
    const t = useT();
    const { byId, chats } = useStore(useMessenger().timeline.list);
    const [query, setQuery] = useState("");
    const [menuChatId, setMenuChatId] = useState("");
    const { hits, running } = useMessageSearch(query);
    const lines =
        query.trim() === ""
            ? browsingLines(chats)
            : searchLines(chats, query, hits, byId);
    const menuChat = byId.get(menuChatId);

    function renderLine(line: Line): ReactElement {
        if ("label" in line)
            return (
                <View style={styles.label}>
                    <SectionLabel label={t(line.label)} />
                </View>
            );
        const { chat, hit } = line;
        return hit ? (
            <HitRow chat={chat} message={hit} query={query} />
        ) : (
            <ChatRow
                chat={chat}
                onMenu={() => {
                    setMenuChatId(chat.id);
                }}
            />
        );
    }

    return (
        <>
            <View style={styles.search}>
                <SearchField onChangeText={setQuery} value={query} />
            </View>
            {lines.length === 0 && !running ? (
                <EmptyState
                    body={t("chats.search.none.body")}
                    icon="search"
                    title={t("chats.search.none.title")}
                />
            ) : (
                <FlashList
                    contentContainerStyle={styles.list}
                    data={lines}
                    getItemType={(line) => ("label" in line ? "label" : "row")}
                    key={query}
                    keyboardShouldPersistTaps="handled"
                    keyExtractor={(line) =>
                        "label" in line
                            ? line.label
                            : line.chat.id + (line.hit?.id ?? "")
                    }
                    ListFooterComponent={
                        running ? (
                            <LoadingState label={t("chats.search.running")} />
                        ) : null
                    }
                    // Otherwise a chat that moves to the top would slip in above the view.
                    maintainVisibleContentPosition={{ disabled: true }}
                    renderItem={({ item }) => (
                        <View style={styles.line}>{renderLine(item)}</View>
                    )}
                />
            )}
            {menuChat && (
                <ChatMenu
                    chat={menuChat}
                    onClose={() => {
                        setMenuChatId("");
                    }}
                />
            )}
        </>
    );
}

function searchLines(
    chats: readonly ChatSummary[],
    query: string,
    hits: readonly Message[],
    byId: ReadonlyMap<string, ChatSummary>,
): Line[] {
    const matches = matcherFor(query);
    const named = chats.filter(({ handle, title }) =>
        matches(handle ? `${title} @${handle}` : title),
    );
    const found = hits.flatMap((hit) => {
        const chat = byId.get(hit.conversationId);
        return chat ? [{ chat, hit }] : [];
    });
    return [
        ...section(
            "chats.search.chats",
            named.map((chat) => ({ chat })),
        ),
        ...section("chats.search.messages", found),
    ];
}

function section(label: StringKey, lines: Line[]): Line[] {
    return lines.length === 0 ? [] : [{ label }, ...lines];
}

const styles = StyleSheet.create({
    label: { paddingTop: space.sm },
    line: { paddingBottom: space.sm },
    list: { paddingBottom: space.sm, paddingHorizontal: space.gutter },
    search: {
        paddingBottom: 6,
        paddingHorizontal: space.gutter,
        paddingTop: space.md,
    },
});
