import type { storageClaim as onPhones, StorageClaim } from "./storage-claim";

const STORAGE = "messenger-storage";
const WANTED = "messenger-storage-wanted";

export const storageClaim: typeof onPhones = {
    ask: (close) =>
        isSecureContext
            ? hold({ ifAvailable: true }, close)
            : Promise.resolve("unavailable"),
    takeOver(close) {
        // Queue first, so that the other tab cannot win the storage back as it reloads.
        const held = hold({}, close);
        void navigator.locks.request(WANTED, { steal: true }, () => undefined);
        return held;
    },
};

function forever(): Promise<never> {
    return new Promise(() => undefined);
}

/** Keeps the lock for the life of the page. */
function hold(
    options: LockOptions,
    close: () => Promise<void>,
): Promise<StorageClaim> {
    return new Promise((resolve) => {
        navigator.locks
            .request(STORAGE, options, async (lock) => {
                if (!lock) {
                    resolve("elsewhere");
                    return;
                }
                await navigator.locks
                    .request(WANTED, () => {
                        resolve("held");
                        return forever();
                    })
                    // Stolen: another tab is asking. Only a reload makes SQLite's worker free its files.
                    .catch(close)
                    .finally(() => {
                        location.reload();
                    });
                await forever();
            })
            .catch(() => {
                resolve("unavailable");
            });
    });
}
