import { idSchema } from "@ems/protocol";
import { createStore } from "zustand/vanilla";

import type { Core } from "../core.ts";
import type { ReadonlyStore } from "../support/store.ts";

const ANNOUNCE_EVERY_MS = 3000;
const SHOW_FOR_MS = 5000;

export interface Typing {
    /** Call on each keystroke; it is sent at most every few seconds. */
    announce(chatId: string): void;
    /** The chats in which someone is typing now. */
    state: ReadonlyStore<{ userIds: ReadonlySet<string> }>;
}

export function createTyping({ arrivals, connection, lifetime }: Core): Typing {
    const state = createStore(() => ({ userIds: new Set<string>() }));
    const showing = new Map<string, () => void>();
    const announced = new Set<string>();

    function setTyping(chatId: string, typing: boolean): void {
        const cancelExpiry = showing.get(chatId);
        cancelExpiry?.();
        if (typing) {
            const expire = (): void => {
                setTyping(chatId, false);
            };
            showing.set(chatId, lifetime.after(SHOW_FOR_MS, expire));
        } else showing.delete(chatId);
        if (typing !== !!cancelExpiry)
            state.setState({ userIds: new Set(showing.keys()) });
    }

    lifetime.onEnd(
        connection.onEvent((event) => {
            if (event.type === "typing") setTyping(event.from, true);
            if (event.type === "group.typing") setTyping(event.groupId, true);
        }),
    );
    arrivals.on(({ conversationId }) => {
        setTyping(conversationId, false);
    });

    return {
        announce(chatId) {
            if (announced.has(chatId)) return;
            announced.add(chatId);
            lifetime.after(ANNOUNCE_EVERY_MS, () => announced.delete(chatId));
            connection.send(
                idSchema.safeParse(chatId).success
                    ? { to: chatId, type: "typing" }
                    : { groupId: chatId, type: "group.typing" },
            );
        },
        state,
    };
}
