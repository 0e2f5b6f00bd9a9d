import type { Notifier } from "./notifier-types";

const PERMISSIONS = {
    default: "askable",
    denied: "blocked",
    granted: "granted",
} as const;

const showing = new Map<string, Notification>();
const tapListeners = new Set<(conversationId: string) => void>();

export const notifier: Notifier = {
    async ask() {
        await Notification.requestPermission();
    },
    dismissAll() {
        for (const notification of showing.values()) notification.close();
        showing.clear();
        return Promise.resolve();
    },
    onTap(listener) {
        tapListeners.add(listener);
        return () => tapListeners.delete(listener);
    },
    permission: () =>
        Promise.resolve(
            "Notification" in globalThis
                ? PERMISSIONS[Notification.permission]
                : "blocked",
        ),
    show({ body = "", conversationId, quiet = false, title }) {
        const earlier = showing.get(conversationId);
        if (quiet && !earlier) return Promise.resolve();
        earlier?.close();
        const notification = new Notification(title, { body, silent: quiet });
        showing.set(conversationId, notification);
        notification.onclose = () => {
            if (showing.get(conversationId) === notification)
                showing.delete(conversationId);
        };
        notification.onclick = () => {
            window.focus();
            for (const listener of tapListeners) listener(conversationId);
        };
        return Promise.resolve();
    },
};
