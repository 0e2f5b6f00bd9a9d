import type { StoreApi } from "zustand/vanilla";

/** State that screens read with zustand's `useStore`, and cannot write. */
export type ReadonlyStore<T> = Pick<
    StoreApi<T>,
    "getInitialState" | "getState" | "subscribe"
>;
