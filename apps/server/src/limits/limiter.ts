import { ProtocolError } from "@ems/protocol";
import { LRUCache } from "lru-cache";

const KEYS_PER_RATE = 200_000;

export interface Limiter {
    close: () => Promise<void>;
    /** Forgets allowances that have come back in full. */
    sweep: () => Promise<void>;
    /**
     * Spends from the key's allowance, or spends nothing and throws `rate_limited`.
     * Calls are answered in the order that they were made.
     */
    take: (rate: Rate, key: string, cost?: number) => Promise<void>;
}

/** Up to `count` at once, coming back evenly over `perMs`. */
export interface Rate {
    count: number;
    perMs: number;
    /** Each node counts for itself. For what guards only the work of the node that holds a socket. */
    perNode?: true;
    /** What is counted, in the plural. It names the rate, and shows in the refusal. */
    what: string;
}

/** Token buckets in this process's memory. */
export function createLocalLimiter(now: () => number): Limiter {
    const rates = new Map<
        string,
        LRUCache<string, { at: number; spent: number }>
    >();
    return {
        close: () => Promise.resolve(),
        sweep: () => Promise.resolve(),
        take(rate, key, cost = 1) {
            const { count, perMs, what } = rate;
            // Bounded by size, since a cache with `max` allocates all of it at the start.
            const buckets =
                rates.get(what) ??
                new LRUCache({
                    maxSize: KEYS_PER_RATE,
                    sizeCalculation: () => 1,
                });
            rates.set(what, buckets);
            const at = now();
            const last = buckets.get(key) ?? { at, spent: 0 };
            const regained = (Math.max(0, at - last.at) * count) / perMs;
            const spent = Math.max(0, last.spent - regained) + cost;
            if (spent > count) return Promise.reject(tooMany(rate, spent));
            buckets.set(key, { at, spent });
            return Promise.resolve();
        },
    };
}

/** The refusal of a request that would have brought what is spent up to `spent`. */
export function tooMany(
    { count, perMs, what }: Rate,
    spent: number,
): ProtocolError {
    const waitMs = Math.ceil(((spent - count) * perMs) / count);
    return new ProtocolError(
        "rate_limited",
        `Too many ${what}`,
        Math.max(1, waitMs),
    );
}
