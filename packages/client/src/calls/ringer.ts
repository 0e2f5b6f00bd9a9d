import type { Lifetime } from "../support/lifetime.ts";
import type { CallContext } from "./context.ts";
import type { Ring } from "./types.ts";

import { changedCall, currentCall } from "./context.ts";

export interface Incoming extends Ring {
    isGroup: boolean;
}

interface Ringer {
    /** Oldest first. */
    all(): Incoming[];
    clear(): void;
    /** Stops it here at once, whatever the relay still says. */
    silence(ring: Ring): void;
}

interface RingerHooks {
    isMuted(conversationId: string): Promise<boolean>;
    onChange(): void;
    onMissed(conversationId: string): void;
}

/** Follows the calls that ring for this account. It needs no key, so a locked app rings too. */
export function createRinger(
    { services: { connection } }: CallContext,
    lifetime: Lifetime,
    hooks: RingerHooks,
): Ringer {
    const rings = new Map<string, Incoming & { cancelTimer: () => void }>();
    const silenced = new Map<string, string>();

    function stop(conversationId: string, isMissed: boolean): void {
        const ring = rings.get(conversationId);
        if (!ring) return;
        ring.cancelTimer();
        rings.delete(conversationId);
        hooks.onChange();
        if (isMissed) hooks.onMissed(conversationId);
    }

    async function look(conversationId: string): Promise<void> {
        const isMuted = await hooks.isMuted(conversationId);
        const status = await currentCall(connection, {
            conversationId,
            type: "call.look",
        });
        const isSilenced = silenced.get(conversationId) === status?.id;
        if (!isSilenced) silenced.delete(conversationId);
        if (!status?.ringMs || isMuted || isSilenced) {
            stop(conversationId, !status?.reply);
        } else if (rings.get(conversationId)?.callId !== status.id) {
            stop(conversationId, true);
            rings.set(conversationId, {
                callId: status.id,
                cancelTimer: lifetime.after(status.ringMs, () => {
                    stop(conversationId, true);
                }),
                conversationId,
                isGroup: status.isGroup,
            });
            hooks.onChange();
        }
    }

    lifetime.onEnd(
        connection.onEvent((event) => {
            const conversationId = changedCall(event);
            if (conversationId) lifetime.background(() => look(conversationId));
        }),
    );
    lifetime.onEnd(
        connection.onOpen(() => {
            for (const id of rings.keys()) lifetime.background(() => look(id));
        }),
    );

    return {
        all: () => [...rings.values()],
        clear() {
            for (const id of [...rings.keys()]) stop(id, false);
        },
        silence({ callId, conversationId }) {
            silenced.set(conversationId, callId);
            stop(conversationId, false);
        },
    };
}
