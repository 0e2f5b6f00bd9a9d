export type NotificationPermission = "askable" | "blocked" | "granted";

/** The system's notifications. There is one for each conversation, and none has actions. */
export interface Notifier {
    ask(): Promise<void>;
    dismissAll(): Promise<void>;
    /** Also for the tap that launched the app. Returns how to stop. */
    onTap(listener: (conversationId: string) => void): () => void;
    permission(): Promise<NotificationPermission>;
    show(notification: SystemNotification): Promise<void>;
}

export interface SystemNotification {
    body?: string | undefined;
    /** What Android's settings call this kind of notification. */
    category: string;
    conversationId: string;
    /** Rewords one that is already showing, without a sound. */
    quiet?: boolean | undefined;
    title: string;
}
