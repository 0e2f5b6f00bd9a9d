import type { SenderChain } from "@ems/crypto";
import type { ListedDevice } from "@ems/protocol";

import type { Records } from "../storage/records.ts";
import type { Transaction } from "../storage/storage.ts";
import type { Signed } from "./admissions.ts";

import { defineRecords } from "../storage/records.ts";

export interface OwnChain {
    chain: SenderChain;
    deviceId: string;
    /** The charter and members for which exactly the right devices hold it. */
    settledAt?: { head: string; revision: number };
}

/** Someone whom the relay lists as a member. */
export interface RosterEntry {
    /** Nothing if a signature was wrong. Whether the charter honours it is asked at each use. */
    checked:
        | undefined
        | {
              admission: Signed;
              devices: ListedDevice[];
              /** When this device first saw this admission. */
              knownSince: number;
          };
    userId: string;
}

/** Some of the devices that this device's chain is for. It is stored before the chain leaves. */
interface HolderBatch {
    delivered: boolean;
    holders: string[];
}

export const ownChains = defineRecords<OwnChain>("group-own-chain");
export const rosterRevisions = defineRecords<number>("group-roster-revision");

/** By `userId/deviceId`, the oldest chain first. */
export function chainsIn(groupId: string): Records<SenderChain[]> {
    return defineRecords(`group-chains/${groupId}`);
}

export async function forgetKeys(
    tx: Transaction,
    groupId: string,
): Promise<void> {
    await ownChains.delete(tx, groupId);
    await rosterRevisions.delete(tx, groupId);
    for (const recordsIn of [chainsIn, holdersIn, missedIn, rosterOf])
        await recordsIn(groupId).clear(tx);
}

export function holdersIn(groupId: string): Records<HolderBatch> {
    return defineRecords(`group-holders/${groupId}`);
}

/** By `userId/id`: when each silent envelope that did not open was sent. */
export function missedIn(groupId: string): Records<number> {
    return defineRecords(`group-missed/${groupId}`);
}

export function rosterOf(groupId: string): Records<RosterEntry> {
    return defineRecords(`group-roster/${groupId}`);
}
