import {
    disableAppSwitcherProtectionAsync,
    enableAppSwitcherProtectionAsync,
} from "expo-screen-capture";
import { Platform } from "react-native";

const FULL_BLUR = 1;

/** iOS takes its picture before JavaScript can draw a cover. Android is seen to by a config plugin. */
export async function hideInAppSwitcher(hidden: boolean): Promise<void> {
    if (Platform.OS !== "ios") return;
    await (hidden
        ? enableAppSwitcherProtectionAsync(FULL_BLUR)
        : disableAppSwitcherProtectionAsync());
}
