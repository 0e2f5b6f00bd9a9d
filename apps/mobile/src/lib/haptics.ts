import { noop } from "es-toolkit";
import * as Haptics from "expo-haptics";
import { Platform } from "react-native";

const FEEDBACK = {
    error: () =>
        Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error),
    hold: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium),
    key: () => Haptics.selectionAsync(),
    send: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
    success: () =>
        Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
};

export function feel(event: keyof typeof FEEDBACK): void {
    // A browser can only buzz, and some phones have no motor.
    if (Platform.OS !== "web") FEEDBACK[event]().catch(noop);
}
