import { createStore } from "zustand/vanilla";

import type { Reader, Storage } from "../storage/storage.ts";
import type { Lifetime } from "../support/lifetime.ts";
import type { ReadonlyStore } from "../support/store.ts";
import type { TimelineMessage } from "./pages.ts";

import { findMessage, findMessages } from "./messages.ts";
import { readFirstUnread, readPage, withQuotes } from "./pages.ts";

const END = Number.MAX_SAFE_INTEGER;

export interface TimelineState {
    /** Where the unread messages began when the conversation was opened. */
    firstUnread: undefined | { count: number; id: string };
    hasNewer: boolean;
    hasOlder: boolean;
    /** Oldest first. A message keeps its identity until it changes. */
    messages: readonly TimelineMessage[];
    status: "error" | "loading" | "ready";
}

/** A run of one conversation's messages, kept current while it is open. */
export interface TimelineWindow {
    close(): void;
    /** Loads the run around a message. False if this device does not have it. */
    jumpTo(messageId: string): Promise<boolean>;
    jumpToLatest(): Promise<void>;
    loadNewer(): Promise<void>;
    loadOlder(): Promise<void>;
    state: ReadonlyStore<TimelineState>;
}

/** Opens at the given message, else at the first unread one, else at the end. */
export function openWindow(
    storage: Storage,
    lifetime: Lifetime,
    conversationId: string,
    aroundId?: string,
): TimelineWindow {
    const state = createStore<TimelineState>(() => ({
        firstUnread: undefined,
        hasNewer: false,
        hasOlder: false,
        messages: [],
        status: "loading",
    }));
    const quote = (reader: Reader, messages: TimelineMessage[]) =>
        withQuotes(reader, conversationId, messages);

    // Each of these reads and sets the state within one turn at the database, so none can race.
    async function showAround(reader: Reader, position: number): Promise<void> {
        const older = await readPage(
            reader,
            conversationId,
            "before",
            position,
        );
        const newer =
            position === END
                ? { hasMore: false, messages: [] }
                : await readPage(reader, conversationId, "after", position - 1);
        state.setState({
            hasNewer: newer.hasMore,
            hasOlder: older.hasMore,
            messages: await quote(reader, [
                ...older.messages,
                ...newer.messages,
            ]),
            status: "ready",
        });
    }

    async function extend(
        reader: Reader,
        side: "after" | "before",
    ): Promise<void> {
        const { hasNewer, hasOlder, messages } = state.getState();
        const older = side === "before";
        if (!(older ? hasOlder : hasNewer)) return;
        const edge = messages.at(older ? 0 : -1);
        if (!edge) return showAround(reader, END);
        const page = await readPage(
            reader,
            conversationId,
            side,
            edge.position,
        );
        const more = await quote(reader, page.messages);
        state.setState(
            older
                ? { hasOlder: page.hasMore, messages: [...more, ...messages] }
                : { hasNewer: page.hasMore, messages: [...messages, ...more] },
        );
    }

    async function reread(
        reader: Reader,
        changed: ReadonlySet<string>,
    ): Promise<void> {
        const { hasNewer, hasOlder, messages } = state.getState();
        const stale = new Set(changed);
        for (const { id, replyTo } of messages) {
            if (replyTo && changed.has(replyTo)) stale.add(id);
        }
        const from = hasOlder ? (messages[0]?.position ?? 0) : -Infinity;
        const to = hasNewer ? (messages.at(-1)?.position ?? 0) : Infinity;
        const found = await findMessages(reader, conversationId, [...stale]);
        const fresh = await quote(
            reader,
            found.filter(({ position }) => position >= from && position <= to),
        );
        const kept = messages.filter(({ id }) => !stale.has(id));
        state.setState({
            messages: [...kept, ...fresh].sort(
                (a, b) => a.position - b.position,
            ),
        });
    }

    lifetime.background(() =>
        storage
            .read(async (reader) => {
                const firstUnread = await readFirstUnread(
                    reader,
                    conversationId,
                );
                const target = aroundId
                    ? await findMessage(reader, conversationId, aroundId)
                    : undefined;
                state.setState({ firstUnread });
                await showAround(
                    reader,
                    (target ?? firstUnread)?.position ?? END,
                );
            })
            .catch((error: unknown) => {
                state.setState({ status: "error" });
                throw error;
            }),
    );

    return {
        close: storage.onChange((changes) => {
            const changed = changes.get(conversationId);
            if (!changed?.size) return;
            lifetime.background(() =>
                storage.read((reader) => reread(reader, changed)),
            );
        }),
        jumpTo: (messageId) =>
            storage.read(async (reader) => {
                const { messages } = state.getState();
                if (messages.some(({ id }) => id === messageId)) return true;
                const target = await findMessage(
                    reader,
                    conversationId,
                    messageId,
                );
                if (target) await showAround(reader, target.position);
                return target !== undefined;
            }),
        jumpToLatest: () =>
            storage.read(async (reader) => {
                if (state.getState().hasNewer) await showAround(reader, END);
            }),
        loadNewer: () => storage.read((reader) => extend(reader, "after")),
        loadOlder: () => storage.read((reader) => extend(reader, "before")),
        state,
    };
}
