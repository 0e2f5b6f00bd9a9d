import type {
    DeviceList,
    ListedDevice,
    Primitives,
    SignedDeviceList,
} from "@ems/protocol";

import { equalBytes, openDeviceList, ProtocolError } from "@ems/protocol";

import type { Sql } from "../database/database.ts";

import { prepared } from "../database/prepared.ts";
import { noteDeviceChange } from "../groups/roster.ts";
import { lockUser } from "../profiles/users.ts";

/** A list that a client sent, with its signature checked. */
export interface ProposedList extends DeviceList {
    signed: SignedDeviceList;
    userId: string;
}

const selectList = prepared((sql, { userId }: { userId: string }) =>
    sql
        .selectFrom("deviceLists")
        .select(["accountKey", "list", "signature"])
        .where("userId", "=", userId),
);

/**
 * Stores the next version of an account's list, or returns false if this very list is stored already.
 * `expected` says which devices it must hold, given the present ones.
 */
export async function advanceDeviceList(
    sql: Sql,
    crypto: Primitives,
    { devices, signed, userId, version }: ProposedList,
    change: {
        expected: (present: ListedDevice[]) => ListedDevice[];
        mayChangeKey: boolean;
    },
): Promise<boolean> {
    await lockUser(sql, userId);
    const stored = await findDeviceList(sql, userId);
    const sameKey =
        stored !== undefined &&
        equalBytes(stored.accountKey, signed.accountKey);
    if (sameKey && equalBytes(stored.list, signed.list)) return false;

    const present = stored
        ? openDeviceList(crypto, userId, stored)
        : { devices: [], version: 0 };
    if (version !== present.version + 1) throw devicesChanged();
    if (stored && !sameKey && !change.mayChangeKey) {
        throw new ProtocolError(
            "bad_signature",
            "The device list is signed by another account key",
        );
    }
    const expected = change.expected(present.devices);
    const isListed = (device: ListedDevice): boolean =>
        devices.some((listed) => isSameDevice(listed, device));
    if (devices.length !== expected.length || !expected.every(isListed)) {
        throw new ProtocolError(
            "bad_request",
            "The device list changes other devices than the one named",
        );
    }
    await sql
        .insertInto("deviceLists")
        .values({ ...signed, userId, version })
        .onConflict((conflict) =>
            conflict.column("userId").doUpdateSet({ ...signed, version }),
        )
        .execute();
    await noteDeviceChange(sql, userId);
    return true;
}

export function devicesChanged(): ProtocolError {
    return new ProtocolError(
        "devices_changed",
        "A device list has changed. Fetch it again",
    );
}

export async function findDeviceList(
    sql: Sql,
    userId: string,
): Promise<SignedDeviceList | undefined> {
    const [list] = await selectList(sql, { userId });
    return list;
}

export function openProposedList(
    crypto: Primitives,
    userId: string,
    signed: SignedDeviceList,
): ProposedList {
    return { ...openDeviceList(crypto, userId, signed), signed, userId };
}

function isSameDevice(a: ListedDevice, b: ListedDevice): boolean {
    return (
        a.id === b.id &&
        equalBytes(a.identityKey, b.identityKey) &&
        equalBytes(a.signingKey, b.signingKey)
    );
}
