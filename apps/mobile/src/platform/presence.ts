import type { Platform, Presence } from "@ems/client/platform";

import { MINUTE_MS } from "@ems/client";
import { once } from "es-toolkit";
import { AppState } from "react-native";
import { createStore } from "zustand/vanilla";

/** A picker that never answers must not hold the lock off for good. */
const LONGEST_ERRAND_MS = 5 * MINUTE_MS;

const store = createStore<Presence>(() => ({
    errands: 0,
    visibility: visibilityOf(AppState.currentState),
}));

AppState.addEventListener("change", (status) => {
    store.setState({ visibility: visibilityOf(status) });
});

export const presence: Platform["presence"] = store;

/**
 * Wrap whatever opens a picker, a permission dialog or a share sheet. The system may put the app
 * in the background for it, which the app lock then does not take for the user leaving.
 */
export async function onErrand<T>(task: () => Promise<T>): Promise<T> {
    const finish = once(() => {
        countErrands(-1);
    });
    const timer = setTimeout(finish, LONGEST_ERRAND_MS);
    countErrands(1);
    try {
        return await task();
    } finally {
        clearTimeout(timer);
        finish();
    }
}

function countErrands(change: number): void {
    store.setState(({ errands }) => ({ errands: errands + change }));
}

function visibilityOf(
    status: typeof AppState.currentState,
): Presence["visibility"] {
    return status === "background" || status === "inactive"
        ? status
        : "foreground";
}
