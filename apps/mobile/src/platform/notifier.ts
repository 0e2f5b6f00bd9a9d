import notifee, {
    AndroidImportance,
    AndroidVisibility,
    AuthorizationStatus,
    type Event,
    EventType,
} from "@notifee/react-native";
import { escape } from "es-toolkit";
import { Platform } from "react-native";

import type { Notifier } from "./notifier-types";

import { preferences } from "./preferences";
import { onErrand } from "./presence";

const ASKED = "notifications-asked.v1";

/** A drawable, which a config plugin writes. */
export const STATUS_ICON = "ic_notification";

export const notifier: Notifier = {
    async ask() {
        await onErrand(() => notifee.requestPermission());
        await preferences.set(ASKED, "yes");
    },
    dismissAll: () => notifee.cancelDisplayedNotifications(),
    onTap(listener) {
        let isListening = true;
        const tell = (id: string | undefined): void => {
            if (isListening && id !== undefined) listener(id);
        };
        const onEvent = ({ detail, type }: Event): Promise<void> => {
            if (type === EventType.PRESS) tell(detail.notification?.id);
            return Promise.resolve();
        };
        notifee.onBackgroundEvent(onEvent);
        const stop = notifee.onForegroundEvent((event) => void onEvent(event));
        // iOS reports the tap that launched the app as an event.
        if (Platform.OS === "android") {
            void notifee.getInitialNotification().then((initial) => {
                tell(initial?.notification.id);
            });
        }
        return () => {
            isListening = false;
            stop();
        };
    },
    async permission() {
        const { authorizationStatus } = await notifee.getNotificationSettings();
        if (authorizationStatus >= AuthorizationStatus.AUTHORIZED)
            return "granted";
        if (authorizationStatus === AuthorizationStatus.NOT_DETERMINED)
            return "askable";
        // Android says "denied" before it has ever asked.
        const isRefused =
            Platform.OS === "ios" || (await preferences.get(ASKED)) !== null;
        return isRefused ? "blocked" : "askable";
    },
    async show({ body, category, conversationId, quiet = false, title }) {
        if (quiet && !(await isShowing(conversationId))) return;
        const channelId = await notifee.createChannel({
            id: "messages",
            importance: AndroidImportance.HIGH,
            name: category,
        });
        await notifee.displayNotification({
            android: {
                channelId,
                onlyAlertOnce: quiet,
                pressAction: { id: "default" },
                smallIcon: STATUS_ICON,
                visibility: AndroidVisibility.PRIVATE,
            },
            ...(body !== undefined && { body: asPlainText(body) }),
            id: conversationId,
            ios: quiet
                ? { interruptionLevel: "passive" }
                : { sound: "default" },
            title: asPlainText(title),
        });
    },
};

/** On Android, notifee reads its text as HTML. */
export function asPlainText(text: string): string {
    return Platform.OS === "android" ? escape(text) : text;
}

async function isShowing(conversationId: string): Promise<boolean> {
    const showing = await notifee.getDisplayedNotifications();
    return showing.some(({ id }) => id === conversationId);
}
