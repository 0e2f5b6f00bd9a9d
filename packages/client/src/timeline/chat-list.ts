import { createStore } from "zustand/vanilla";

import type { Schema } from "../storage/schema.ts";
import type { Reader, Storage } from "../storage/storage.ts";
import type { Lifetime } from "../support/lifetime.ts";
import type { ReadonlyStore } from "../support/store.ts";
import type { Conversation } from "./conversations.ts";
import type { Message, MessageRow } from "./messages.ts";

import { concealed } from "../burn/timers.ts";
import { marksFor, plainQuery } from "../storage/plain-query.ts";
import { openConversation } from "./conversations.ts";
import { openMessage } from "./messages.ts";

/** Past this many changed chats, reading them all is as quick as naming each. */
const MOST_READ_BY_ID = 200;

export interface ChatList {
    byId: ReadonlyMap<string, ChatSummary>;
    /** Latest activity first. */
    chats: readonly ChatSummary[];
}

export interface ChatSummary extends Conversation {
    lastMessage: Message | undefined;
    unreadCount: number;
}

/** Every conversation, kept current. Only those that change are read again. */
export async function loadChatList(
    storage: Storage,
    lifetime: Lifetime,
): Promise<ReadonlyStore<ChatList>> {
    const initial = listOf(await storage.read(readSummaries));
    const store = createStore<ChatList>(() => initial);
    const stale = new Set<string>();

    const refresh = lifetime.coalesce(async () => {
        const ids = new Set(stale);
        stale.clear();
        const readAll = ids.size > MOST_READ_BY_ID;
        const fresh = await storage.read((reader) =>
            readSummaries(reader, readAll ? undefined : [...ids]),
        );
        // A read that outlasts the lock must not bring back what the lock cleared.
        if (lifetime.isOver()) return;
        const { chats } = store.getState();
        const kept = readAll ? [] : chats.filter(({ id }) => !ids.has(id));
        store.setState(listOf([...fresh, ...kept]));
    });

    storage.onChange((changes) => {
        for (const id of changes.keys()) stale.add(id);
        refresh();
    });
    lifetime.onEnd(() => {
        store.setState(listOf([]));
    });
    return store;
}

function listOf(chats: ChatSummary[]): ChatList {
    chats.sort((a, b) => b.activeAt - a.activeAt);
    return { byId: new Map(chats.map((chat) => [chat.id, chat])), chats };
}

async function readSummaries(
    reader: Reader,
    ids?: string[],
): Promise<ChatSummary[]> {
    const chosen = ids ? `WHERE c.id IN ${marksFor(ids)}` : "";
    // `unread = 1` is written out because a bound value would not match the partial index.
    const conversations = await plainQuery<
        Schema["conversations"] & { unread_count: number }
    >(
        reader.sql,
        `SELECT c.*, (SELECT count(*) FROM messages WHERE conversation_id = c.id AND unread = 1) AS unread_count
        FROM conversations c ${chosen}`,
        ...(ids ?? []),
    );
    const lastMessages = await plainQuery<MessageRow>(
        reader.sql,
        `SELECT m.* FROM conversations c JOIN messages m
        ON m.number = (SELECT number FROM messages WHERE conversation_id = c.id ORDER BY position DESC LIMIT 1) ${chosen}`,
        ...(ids ?? []),
    );
    const lastOf = new Map(
        lastMessages.map((row) => [
            row.conversation_id,
            concealed(openMessage(reader, row)),
        ]),
    );
    return conversations.map((row) => ({
        ...openConversation(reader, row),
        lastMessage: lastOf.get(row.id),
        unreadCount: row.unread_count,
    }));
}
