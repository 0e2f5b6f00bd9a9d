import type { Client, Notice } from "@ems/client";

import { notifier } from "../../platform/notifier";

/** How the app hears of a message when nobody is looking. A push service would fit behind it. */
export interface Push {
    onMessage(listener: (notice: Notice) => void): () => void;
    onTap(listener: (conversationId: string) => void): () => void;
    /** Asks for permission. Returns this device's token, or nothing if the user said no. */
    register(): Promise<string | undefined>;
}

/** Fires from the client's own socket, so no third party learns that a message arrived. */
export function createLocalPush({ notifications }: Client): Push {
    return {
        onMessage: notifications.onNotice,
        onTap: (listener) => notifier.onTap(listener),
        async register() {
            await notifier.ask();
            return (await notifier.permission()) === "granted"
                ? "local"
                : undefined;
        },
    };
}
