import type { Sessions } from "@ems/crypto";
import type { ListedDevice } from "@ems/protocol";

import { toBase64 } from "@ems/crypto";

import type { Reader, Transaction } from "../storage/storage.ts";

import { defineRecords } from "../storage/records.ts";

/** Sessions for the length of one transaction: each is read once and written once. */
export interface SessionCache {
    flush(): Promise<void>;
    get(device: ListedDevice): Promise<Sessions>;
    set(device: ListedDevice, sessions: Sessions): void;
}

const stored = defineRecords<Sessions>("sessions");

// With the key in it, a list that reuses a device's id does not inherit that device's sessions.
const recordId = ({ id, identityKey }: ListedDevice): string =>
    `${id}/${toBase64(identityKey)}`;

export function cacheSessions(tx: Transaction): SessionCache {
    const changed = new Map<string, Sessions>();
    return {
        flush: () => stored.putMany(tx, changed),
        get: async (device) =>
            changed.get(recordId(device)) ?? findSessions(tx, device),
        set: (device, sessions) => changed.set(recordId(device), sessions),
    };
}

/** Only for those of the devices that have any. */
export async function findManySessions(
    reader: Reader,
    devices: readonly ListedDevice[],
): Promise<Map<ListedDevice, Sessions>> {
    const byId = new Map(devices.map((device) => [recordId(device), device]));
    const found = new Map<ListedDevice, Sessions>();
    for (const [id, sessions] of await stored.getMany(reader, [
        ...byId.keys(),
    ])) {
        const device = byId.get(id);
        if (device && sessions.length > 0) found.set(device, sessions);
    }
    return found;
}

export async function findSessions(
    reader: Reader,
    device: ListedDevice,
): Promise<Sessions> {
    return (await stored.get(reader, recordId(device))) ?? [];
}

export function forgetSessions(tx: Transaction): Promise<void> {
    return stored.clear(tx);
}
