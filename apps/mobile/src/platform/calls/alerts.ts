import { CALL_LIMITS } from "@ems/client";
import notifee, {
    AndroidCategory,
    AndroidForegroundServiceType,
    AndroidImportance,
    AndroidVisibility,
} from "@notifee/react-native";
import { noop } from "es-toolkit";
import { Platform } from "react-native";
import InCallManager from "react-native-incall-manager";

import type { CallAlerts } from "./system";

import { asPlainText, STATUS_ICON } from "../notifier";

const RING = "call-ring";
const ONGOING = "call-ongoing";
const VIBRATION = [0, 800, 1200];

let playing: Parameters<CallAlerts["sound"]>[0];

// The service's task runs until it is stopped, and keeps the call's timers running.
notifee.registerForegroundService(() => new Promise(noop));

export const callAlerts: CallAlerts = {
    async showOngoing(words) {
        // iOS keeps an app that records sound running, and shows that by itself.
        if (Platform.OS !== "android") return;
        if (!words) return notifee.stopForegroundService();
        const channelId = await notifee.createChannel({
            id: ONGOING,
            importance: AndroidImportance.LOW,
            name: words.category,
        });
        await notifee.displayNotification({
            android: {
                asForegroundService: true,
                category: AndroidCategory.CALL,
                channelId,
                foregroundServiceTypes: [
                    AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_MICROPHONE,
                ],
                ongoing: true,
                pressAction: { id: "default" },
                smallIcon: STATUS_ICON,
            },
            id: ONGOING,
            title: words.title,
        });
    },
    async showRing(words) {
        if (!words) return notifee.cancelNotification(RING);
        const { body, category, title } = words;
        const channelId = await notifee.createChannel({
            id: RING,
            importance: AndroidImportance.HIGH,
            name: category,
        });
        await notifee.displayNotification({
            android: {
                category: AndroidCategory.CALL,
                channelId,
                onlyAlertOnce: true,
                pressAction: { id: "default" },
                smallIcon: STATUS_ICON,
                // Timers are frozen in the background, so the system takes it down.
                timeoutAfter: CALL_LIMITS.ringMs,
                visibility: AndroidVisibility.PRIVATE,
            },
            ...(body !== undefined && { body: asPlainText(body) }),
            id: RING,
            ios: { sound: "default" },
            title: asPlainText(title),
        });
    },
    sound(tone) {
        if (playing === "ringtone") InCallManager.stopRingtone();
        if (playing === "ringback") InCallManager.stopRingback();
        playing = tone;
        if (tone === "ringback") InCallManager.startRingback("_DTMF_");
        if (tone === "ringtone")
            InCallManager.startRingtone(
                "_DEFAULT_",
                VIBRATION,
                "default",
                CALL_LIMITS.ringMs / 1000,
            );
    },
};
