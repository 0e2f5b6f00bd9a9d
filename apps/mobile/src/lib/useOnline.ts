import { onlineManager } from "@tanstack/react-query";
import { useSyncExternalStore } from "react";

/** Whether the server can be reached. */
export function useOnline(): boolean {
    return useSyncExternalStore(subscribe, () => onlineManager.isOnline());
}

function subscribe(listener: () => void): () => void {
    return onlineManager.subscribe(listener);
}
