import { SECOND_MS } from "@ems/client";
import { noop } from "es-toolkit";
import { useCallback, useSyncExternalStore } from "react";

import { presence } from "../../platform/presence";

const TICK_MS = 200;

/** Counts down to a deadline. It reads the clock at each render, so it is never behind. */
export function useSecondsLeft(
    deadline: number | undefined,
): number | undefined {
    const subscribe = useCallback(
        (update: () => void) => {
            if (deadline === undefined) return noop;
            const timer = setInterval(update, TICK_MS);
            const stop = presence.subscribe(update);
            return () => {
                clearInterval(timer);
                stop();
            };
        },
        [deadline],
    );
    return useSyncExternalStore(subscribe, () =>
        deadline === undefined
            ? undefined
            : Math.max(0, Math.ceil((deadline - Date.now()) / SECOND_MS)),
    );
}
