import type { Network } from "@ems/client/platform";

/** NetInfo polls the server on the web, and in Chromium does not listen for these events. */
export const network: Network = {
    watch(listener) {
        const watching = new AbortController();
        for (const change of ["online", "offline"]) {
            addEventListener(
                change,
                () => {
                    listener(navigator.onLine);
                },
                { signal: watching.signal },
            );
        }
        return () => {
            watching.abort();
        };
    },
};
