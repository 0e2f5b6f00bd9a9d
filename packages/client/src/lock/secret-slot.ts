import type { z } from "zod";

import type { KeyValueStore } from "../platform.ts";

import { ClientError } from "../errors.ts";

/** One value in the secure store, replaced whole or not at all. */
export interface SecretSlot<T> {
    delete(): Promise<void>;
    /** Nothing only if it is truly absent. A failed or garbled read throws. */
    read(): Promise<T | undefined>;
    write(value: T): Promise<void>;
}

export function secretSlot<T>(
    secrets: KeyValueStore,
    name: string,
    schema: z.ZodType<T>,
): SecretSlot<T> {
    return {
        delete: () => orStoreFailure(() => secrets.delete(name)),
        read: () =>
            orStoreFailure(async () => {
                const stored = await secrets.get(name);
                return stored === null
                    ? undefined
                    : schema.parse(JSON.parse(stored));
            }),
        write: (value) =>
            orStoreFailure(() => secrets.set(name, JSON.stringify(value))),
    };
}

async function orStoreFailure<T>(work: () => Promise<T>): Promise<T> {
    try {
        return await work();
    } catch {
        // The cause stays behind: a parser's message would quote the secret.
        throw new ClientError("secure_store_failed");
    }
}
