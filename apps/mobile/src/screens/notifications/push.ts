import type { Client, Notice, Ring } from "@ems/client";

import { notifier } from "../../platform/notifier";

/** How the app hears of a message when nobody is looking. A push service would fit behind it. */
export interface Push {
    onMessage(listener: (notice: Notice) => void): () => void;
    /** Gives the call that now rings, or nothing when it stops. */
    onRing(listener: (ring: Ring | undefined) => void): () => void;
    onTap(listener: (conversationId: string) => void): () => void;
    /** Asks for permission. Returns this device's token, or nothing if the user said no. */
    register(): Promise<string | undefined>;
}

/** Fires from the client's own socket, so no third party learns that a message arrived. */
export function createLocalPush({ calls, notifications }: Client): Push {
    return {
        onMessage: notifications.onNotice,
        onRing: (listener) =>
            calls.state.subscribe(({ ring }, before) => {
                if (ring !== before.ring) listener(ring);
            }),
        onTap: (listener) => notifier.onTap(listener),
        async register() {
            await notifier.ask();
            return (await notifier.permission()) === "granted"
                ? "local"
                : undefined;
        },
    };
}
