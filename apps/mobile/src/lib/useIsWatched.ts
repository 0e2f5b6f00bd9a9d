import { useIsFocused } from "@react-navigation/native";
import { useSyncExternalStore } from "react";
import { AppState } from "react-native";

/** Whether the user can see this screen: it is on top, and the app is in front. */
export function useIsWatched(): boolean {
    const isOnTop = useIsFocused();
    const isInFront = useSyncExternalStore(
        subscribe,
        () => AppState.currentState === "active",
    );
    return isOnTop && isInFront;
}

function subscribe(listener: () => void): () => void {
    const subscription = AppState.addEventListener("change", listener);
    return () => {
        subscription.remove();
    };
}
