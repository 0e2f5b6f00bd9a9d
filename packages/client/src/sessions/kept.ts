import { LIMITS } from "@ems/protocol";

import type { Reader, Transaction } from "../storage/storage.ts";

import { defineRecords } from "../storage/records.ts";

/** A sent payload that the timeline could not rebuild, in case a device fails to open it. */
export interface Kept {
    at: number;
    body: unknown;
    /** Its envelope's. */
    id: string;
    name: string;
    /** A person or a group. */
    to: string;
}

const kept = defineRecords<Kept>("kept-payload");

export async function findKept(
    reader: Reader,
    to: string,
    ids: readonly string[],
): Promise<Kept[]> {
    const found = await kept.getMany(reader, ids);
    return [...found.values()].filter((payload) => payload.to === to);
}

export function keep(tx: Transaction, payload: Kept): Promise<void> {
    return kept.put(tx, payload.id, payload);
}

export async function removeOldKept(
    tx: Transaction,
    now: number,
): Promise<void> {
    for (const { at, id } of await kept.all(tx))
        if (now - at > LIMITS.relayRetentionMs) await kept.delete(tx, id);
}
