import { useIsFocused } from "@react-navigation/native";
import { createContext, use, useSyncExternalStore } from "react";
import { AppState } from "react-native";

/** Whether something, such as a call, lies over the whole navigator. */
export const CoveredContext = createContext(false);

/** Whether the user can see this screen: it is on top, and the app is in front. */
export function useIsWatched(): boolean {
    const isOnTop = useIsFocused();
    const isInFront = useSyncExternalStore(
        subscribe,
        () => AppState.currentState === "active",
    );
    const isCovered = use(CoveredContext);
    return isOnTop && isInFront && !isCovered;
}

function subscribe(listener: () => void): () => void {
    const subscription = AppState.addEventListener("change", listener);
    return () => {
        subscription.remove();
    };
}
