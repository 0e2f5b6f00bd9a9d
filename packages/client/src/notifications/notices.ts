import { createStore } from "zustand/vanilla";

import type { DeviceServices } from "../core.ts";
import type { Messenger } from "../messenger.ts";
import type { Database } from "../storage/database.ts";
import type { Subscribe } from "../support/emitter.ts";
import type { Lifetime } from "../support/lifetime.ts";
import type { ReadonlyStore } from "../support/store.ts";
import type { Message } from "../timeline/messages.ts";

import { createEmitter } from "../support/emitter.ts";

const PREVIEWS_KEY = "notification-previews.v1";

/** Something to tell the user about. */
export interface Notice {
    conversationId: string;
    /** Absent while the app is locked, or if the user turned previews off. */
    preview?: { message: Message; title: string };
    /** The message last previewed has been deleted: take its words back, without a sound. */
    withdraws?: boolean;
}

export interface Notifications {
    /** Leaves out muted chats, silent posts, and whatever arrives while the user is looking. */
    onNotice: Subscribe<Notice>;
    setPreviews(previews: boolean): Promise<void>;
    state: ReadonlyStore<{ previews: boolean }>;
}

interface Sources {
    database(): Database | undefined;
    isLocked(): Promise<boolean>;
}

export function createNotifications(
    { connection, platform }: DeviceServices,
    lifetime: Lifetime,
    sources: Sources,
): {
    follow(messenger: Messenger): void;
    isMuted: (conversationId: string) => Promise<boolean>;
    load(): Promise<void>;
    notifications: Notifications;
} {
    const { clock, preferences, presence } = platform;
    const notices = createEmitter<Notice>();
    /** Since the last unlock. Each new socket is told again of what still waits. */
    const alerted = new Set<string>();
    const state = createStore(() => ({ previews: true }));

    /** Mute times are stored readable, for this. */
    async function isMuted(conversationId: string): Promise<boolean> {
        const row = await sources
            .database()
            ?.read((sql) =>
                sql
                    .selectFrom("conversations")
                    .select("muted_until")
                    .where("id", "=", conversationId)
                    .executeTakeFirst(),
            );
        return (row?.muted_until ?? 0) > clock.now();
    }

    /** A published post's position is its seq. */
    async function hasPost(channelId: string, seq: number): Promise<boolean> {
        const row = await sources
            .database()
            ?.read((sql) =>
                sql
                    .selectFrom("messages")
                    .select("id")
                    .where("conversation_id", "=", channelId)
                    .where("position", ">=", seq)
                    .where("state", "=", "received")
                    .limit(1)
                    .executeTakeFirst(),
            );
        return row !== undefined;
    }

    async function announce(
        conversationId: string,
        preview?: () => Notice["preview"],
    ): Promise<void> {
        const isLocked = await sources.isLocked();
        if (!isLocked && presence.getState().visibility === "foreground")
            return;
        if (await isMuted(conversationId)) return;
        const shown =
            !(await sources.isLocked()) &&
            state.getState().previews &&
            preview?.();
        notices.emit({ conversationId, ...(shown && { preview: shown }) });
    }

    lifetime.onEnd(
        connection.onEvent((event) => {
            if (event.type !== "alert" || event.hint !== "notify") return;
            const { conversationId, seq, waiting } = event;
            lifetime.background(async () => {
                if (seq !== undefined && (await hasPost(conversationId, seq)))
                    return;
                const isOldNews =
                    waiting &&
                    (alerted.has(conversationId) ||
                        presence.getState().visibility === "foreground");
                alerted.add(conversationId);
                if (!isOldNews) await announce(conversationId);
            });
        }),
    );

    return {
        follow({ timeline }) {
            alerted.clear();
            const previewed = new Map<string, string>();

            async function withdrawIfGone(
                conversationId: string,
            ): Promise<void> {
                const id = previewed.get(conversationId);
                if (id === undefined) return;
                const message = await timeline
                    .find(conversationId, id)
                    .catch(() => undefined);
                const isGone = !message || message.content.kind === "deleted";
                if (!isGone || previewed.get(conversationId) !== id) return;
                previewed.delete(conversationId);
                notices.emit({ conversationId, withdraws: true });
            }

            timeline.list.subscribe(({ byId }, before) => {
                for (const id of previewed.keys()) {
                    if (byId.has(id) && byId.get(id) !== before.byId.get(id))
                        lifetime.background(() => withdrawIfGone(id));
                }
            });
            timeline.onArrival((message) => {
                const { conversationId } = message;
                // A first message arrives a moment before its chat is listed.
                const stop = timeline.list.subscribe(announceIfListed);
                function announceIfListed(): void {
                    const chat = timeline.list
                        .getState()
                        .byId.get(conversationId);
                    if (!chat) return;
                    stop();
                    lifetime.background(async () => {
                        await announce(conversationId, () => {
                            previewed.set(conversationId, message.id);
                            return { message, title: chat.title };
                        });
                        await withdrawIfGone(conversationId);
                    });
                }
                announceIfListed();
            });
        },
        isMuted,
        async load() {
            state.setState({
                previews: (await preferences.get(PREVIEWS_KEY)) !== "off",
            });
        },
        notifications: {
            onNotice: notices.on,
            async setPreviews(previews) {
                await preferences.set(PREVIEWS_KEY, previews ? "on" : "off");
                state.setState({ previews });
            },
            state,
        },
    };
}
