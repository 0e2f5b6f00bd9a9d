import { createStore } from "zustand/vanilla";

import type { Core } from "../core.ts";
import type { ReadonlyStore } from "../support/store.ts";

const ANNOUNCE_EVERY_MS = 3000;
const SHOW_FOR_MS = 5000;

export interface Typing {
    /** Call on each keystroke; it is sent at most every few seconds. */
    announce(userId: string): void;
    /** Who is typing to you now. */
    state: ReadonlyStore<{ userIds: ReadonlySet<string> }>;
}

export function createTyping({ arrivals, connection, lifetime }: Core): Typing {
    const state = createStore(() => ({ userIds: new Set<string>() }));
    const showing = new Map<string, () => void>();
    const announced = new Set<string>();

    function setTyping(userId: string, typing: boolean): void {
        const cancelExpiry = showing.get(userId);
        cancelExpiry?.();
        if (typing) {
            const expire = (): void => {
                setTyping(userId, false);
            };
            showing.set(userId, lifetime.after(SHOW_FOR_MS, expire));
        } else showing.delete(userId);
        if (typing !== !!cancelExpiry)
            state.setState({ userIds: new Set(showing.keys()) });
    }

    lifetime.onEnd(
        connection.onEvent((event) => {
            if (event.type === "typing") setTyping(event.from, true);
        }),
    );
    arrivals.on(({ conversationId }) => {
        setTyping(conversationId, false);
    });

    return {
        announce(userId) {
            if (announced.has(userId)) return;
            announced.add(userId);
            lifetime.after(ANNOUNCE_EVERY_MS, () => announced.delete(userId));
            connection.send({ to: userId, type: "typing" });
        },
        state,
    };
}
