import { context, fromBase64, toBase64, unlessRefused } from "@ems/crypto";

import type { KeyValueStore } from "../platform.ts";
import type { Sealer } from "./storage.ts";

/** The shape that react-query's persister takes. */
export interface SealedCache {
    getItem(key: string): Promise<null | string>;
    removeItem(key: string): Promise<void>;
    setItem(key: string, value: string): Promise<void>;
}

/** For what can be fetched again: an entry that does not open is a miss. */
export function createSealedCache(
    store: KeyValueStore,
    sealer: Sealer,
): SealedCache {
    const slot = (key: string): string => `cache.${key}`;
    return {
        async getItem(key) {
            const stored = await store.get(slot(key));
            if (stored === null) return null;
            const value = unlessRefused(() =>
                sealer.open(context("cache", key), fromBase64(stored)),
            );
            return typeof value === "string" ? value : null;
        },
        removeItem: (key) => store.delete(slot(key)),
        async setItem(key, value) {
            const sealed = sealer.seal(context("cache", key), value);
            await store.set(slot(key), toBase64(sealed));
        },
    };
}
