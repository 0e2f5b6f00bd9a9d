import type { Lifetime } from "./lifetime.ts";
import type { ReadonlyStore } from "./store.ts";

/** Resolves with what `find` first finds in the state, or with nothing if time or the lifetime runs out. */
export function waitFor<State, Found>(
    store: ReadonlyStore<State>,
    find: (state: State) => false | Found | undefined,
    lifetime: Lifetime,
    timeoutMs: number,
): Promise<Found | undefined> {
    const present = find(store.getState());
    if (present) return Promise.resolve(present);
    return new Promise((resolve) => {
        const stop = store.subscribe((state) => {
            const found = find(state);
            if (found) settle(found);
        });
        function settle(found?: Found): void {
            stop();
            resolve(found);
        }
        const giveUp = (): void => {
            settle();
        };
        lifetime.sleep(timeoutMs).then(giveUp, giveUp);
    });
}
