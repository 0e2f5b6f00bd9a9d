import { idSchema, timeSchema } from "@ems/protocol";
import { chunk } from "es-toolkit";
import { sql } from "kysely";
import { z } from "zod";

import type { Core } from "../core.ts";
import type { Pairwise } from "../sessions/pairwise.ts";
import type { Transaction } from "../storage/storage.ts";
import type { Subscribe } from "../support/emitter.ts";
import type { ReadonlyStore } from "../support/store.ts";
import type { ChatList } from "./chat-list.ts";
import type { Conversation, ConversationType, Draft } from "./conversations.ts";
import type { Message } from "./messages.ts";
import type { SearchOptions } from "./search.ts";
import type { TimelineWindow } from "./window.ts";

import { definePayload, OWN_DEVICES_ONLY } from "../sessions/payloads.ts";
import { loadChatList } from "./chat-list.ts";
import { findConversation, updateConversation } from "./conversations.ts";
import {
    findMessage,
    openMessage,
    saveMessages,
    updateMessages,
} from "./messages.ts";
import { keepSearchPages } from "./search-pages.ts";
import { searchMessages } from "./search.ts";
import { openWindow } from "./window.ts";

const IDS_PER_SYNC = 500;

/** What every kind of conversation shares. */
export interface Timeline {
    /** Removes a message that is still sending, or has failed. */
    discard(conversationId: string, messageId: string): Promise<void>;
    find(
        conversationId: string,
        messageId: string,
    ): Promise<Message | undefined>;
    list: ReadonlyStore<ChatList>;
    /** The user has seen everything up to this position, or else everything. */
    markRead(conversationId: string, upToPosition?: number): Promise<void>;
    /** A time, `MUTED_FOR_GOOD`, or null to unmute. */
    mute(conversationId: string, until: null | number): Promise<void>;
    /** Each new message that deserves a notification, muted or not. */
    onArrival: Subscribe<Message>;
    /** For features: runs in the transaction that mutes or unmutes on this device. */
    onMute(listener: MuteListener): void;
    /** For features: runs in the transaction that marks these messages read on this device. */
    onRead(type: ConversationType, listener: ReadListener): void;
    open(conversationId: string, aroundMessageId?: string): TimelineWindow;
    pin(conversationId: string, pinned: boolean): Promise<void>;
    retry(conversationId: string, messageId: string): Promise<void>;
    saveDraft(conversationId: string, draft: Draft): Promise<void>;
    search(query: string, options?: SearchOptions): Promise<Message[]>;
    setTheme(conversationId: string, theme: null | string): Promise<void>;
}

type Arrangement = Partial<
    Pick<Conversation, "mutedUntil" | "pinnedAt" | "theme">
>;

type MuteListener = (
    tx: Transaction,
    conversationId: string,
    until: null | number,
) => Promise<void>;

type ReadListener = (
    tx: Transaction,
    conversationId: string,
    messages: Message[],
) => Promise<void>;

const readElsewhere = definePayload(
    "read",
    z.object({ conversationId: z.string(), ids: z.array(idSchema) }),
    OWN_DEVICES_ONLY,
);

const arrangedElsewhere = definePayload(
    "arranged",
    z.object({
        change: z.object({
            mutedUntil: timeSchema.nullable().exactOptional(),
            pinnedAt: timeSchema.nullable().exactOptional(),
            theme: z.string().max(32).nullable().exactOptional(),
        }),
        conversationId: z.string(),
    }),
    OWN_DEVICES_ONLY,
);

export async function loadTimeline(
    { arrivals, clock, lifetime, outbox, storage }: Core,
    pairwise: Pairwise,
): Promise<Timeline> {
    const muteListeners: MuteListener[] = [];
    const readListeners: [ConversationType, ReadListener][] = [];
    const fillSearchPages = keepSearchPages(storage, lifetime);

    const arrange = (
        conversationId: string,
        change: Arrangement,
    ): Promise<void> =>
        storage.write(async (tx) => {
            await updateConversation(tx, conversationId, change);
            if (change.mutedUntil !== undefined) {
                for (const listener of muteListeners)
                    await listener(tx, conversationId, change.mutedUntil);
            }
            await pairwise.queueForOwnDevices(tx, arrangedElsewhere, {
                change,
                conversationId,
            });
        });

    async function markRead(
        tx: Transaction,
        conversationId: string,
        upToPosition: number,
    ): Promise<void> {
        const rows = await tx.sql
            .selectFrom("messages")
            .selectAll()
            .where("conversation_id", "=", conversationId)
            .where(sql<boolean>`unread = 1`)
            .where("position", "<=", upToPosition)
            .execute();
        if (rows.length === 0) return;
        const messages = rows.map((row) => ({
            ...openMessage(tx, row),
            unread: false,
        }));
        await saveMessages(tx, messages);
        for (const ids of chunk(
            rows.map(({ id }) => id),
            IDS_PER_SYNC,
        )) {
            await pairwise.queueForOwnDevices(tx, readElsewhere, {
                conversationId,
                ids,
            });
        }
        const conversation = await findConversation(tx, conversationId);
        for (const [type, listener] of readListeners) {
            if (type === conversation?.type)
                await listener(tx, conversationId, messages);
        }
    }

    pairwise.on(readElsewhere, (tx, { conversationId, ids }) =>
        updateMessages(tx, conversationId, ids, () => ({ unread: false })),
    );
    pairwise.on(arrangedElsewhere, (tx, { change, conversationId }) =>
        updateConversation(tx, conversationId, change),
    );

    return {
        discard: (conversationId, messageId) =>
            outbox.discard(conversationId, messageId),
        find: (conversationId, messageId) =>
            storage.read((reader) =>
                findMessage(reader, conversationId, messageId),
            ),
        list: await loadChatList(storage, lifetime),
        markRead: (conversationId, upToPosition = Number.MAX_SAFE_INTEGER) =>
            storage.write((tx) => markRead(tx, conversationId, upToPosition)),
        mute: (conversationId, mutedUntil) =>
            arrange(conversationId, { mutedUntil }),
        onArrival: arrivals.on,
        onMute: (listener) => muteListeners.push(listener),
        onRead: (type, listener) => readListeners.push([type, listener]),
        open: (conversationId, aroundMessageId) =>
            openWindow(storage, lifetime, conversationId, aroundMessageId),
        pin: (conversationId, pinned) =>
            arrange(conversationId, { pinnedAt: pinned ? clock.now() : null }),
        retry: (conversationId, messageId) =>
            outbox.retry(conversationId, messageId),
        saveDraft: (conversationId, draft) =>
            storage.write((tx) =>
                updateConversation(tx, conversationId, {
                    draft: draft.text || draft.replyTo ? draft : undefined,
                }),
            ),
        search: (query, options) =>
            searchMessages(storage, query, options).finally(fillSearchPages),
        setTheme: (conversationId, theme) => arrange(conversationId, { theme }),
    };
}
