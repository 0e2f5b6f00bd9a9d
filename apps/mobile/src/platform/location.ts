import type { Point } from "@ems/client";

import {
    Accuracy,
    getCurrentPositionAsync,
    requestForegroundPermissionsAsync,
} from "expo-location";

import { onErrand } from "./presence";

/** To about a kilometre. It asks for permission if it has to. */
export function roughLocation(): Promise<"refused" | "unknown" | Point> {
    // Android may also open a dialog to switch location on.
    return onErrand(async () => {
        const { granted } = await requestForegroundPermissionsAsync();
        if (!granted) return "refused";
        return getCurrentPositionAsync({ accuracy: Accuracy.Low }).then(
            ({ coords: { latitude, longitude } }) => ({ latitude, longitude }),
            () => "unknown" as const,
        );
    });
}
