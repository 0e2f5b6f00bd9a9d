import { newSenderChain, pack, randomId } from "@ems/crypto";
import { GROUP_LIMITS } from "@ems/protocol";
import { chunk } from "es-toolkit";

import type { Core } from "../core.ts";
import type { Addressee } from "../sessions/bulk.ts";
import type { OwnChain } from "./records.ts";
import type { Replica } from "./replicas.ts";
import type { Rosters } from "./roster.ts";
import type { Group } from "./types.ts";

import { encryptForEach } from "../sessions/bulk.ts";
import { senderKey } from "./payloads.ts";
import { holdersIn, ownChains } from "./records.ts";

const DEVICES_PER_BATCH = 250;

/** One is encrypted while the relay stores the other. */
const BATCHES_AT_ONCE = 2;

/** Makes sure that every member's devices hold this device's chain, and no others. Resolves with the revision that this is true of. */
export type HandOut = (replica: Replica) => Promise<number>;

interface Recipient extends Addressee {
    /** With the admission in it, someone who left and came back is a new holder. */
    holder: string;
}

export function createHandOut(
    core: Core,
    rosters: Rosters,
    show: (groupId: string, progress: Group["handout"]) => void,
): HandOut {
    const { connection, crypto, identity, storage } = core;

    async function give(
        groupId: string,
        { chain }: OwnChain,
        recipients: Recipient[],
    ): Promise<void> {
        const id = randomId(crypto);
        const holders = recipients.map(({ holder }) => holder);
        const note = (delivered: boolean): Promise<void> =>
            storage.write((tx) =>
                holdersIn(groupId).put(tx, id, { delivered, holders }),
            );
        await note(false);
        const { hint, name, type } = senderKey;
        const copies = await encryptForEach(
            core,
            recipients,
            { hint, id, type },
            pack([name, { chain, groupId }]),
        );
        if (copies.length > 0)
            await connection.request({
                copies,
                groupId,
                id,
                type: "group.keys",
            });
        await note(true);
    }

    /** Replaces the chain if any device that may hold it is no longer a member's. */
    const prepare = (
        groupId: string,
        recipients: Recipient[],
    ): Promise<{ missing: Recipient[]; own: OwnChain }> =>
        storage.write(async (tx) => {
            const { deviceId } = identity.get();
            const own = await ownChains.get(tx, groupId);
            const batches = await holdersIn(groupId).all(tx);
            const rightful = new Set(recipients.map(({ holder }) => holder));
            if (
                own?.deviceId === deviceId &&
                batches.every(({ holders }) =>
                    holders.every((holder) => rightful.has(holder)),
                )
            ) {
                const served = new Set(
                    batches.flatMap(({ delivered, holders }) =>
                        delivered ? holders : [],
                    ),
                );
                return {
                    missing: recipients.filter(
                        ({ holder }) => !served.has(holder),
                    ),
                    own,
                };
            }
            const replacement = { chain: newSenderChain(crypto), deviceId };
            await holdersIn(groupId).clear(tx);
            await ownChains.put(tx, groupId, replacement);
            return { missing: recipients, own: replacement };
        });

    async function handOut(replica: Replica): Promise<number> {
        const {
            charter: { head, id: groupId },
            memberCount,
        } = replica;
        const { deviceId } = identity.get();
        // Checking the members is the first half of the bar, if there are many to check.
        let start = 0;
        const report = (share: number): void => {
            if (memberCount > GROUP_LIMITS.smallGroup)
                show(groupId, {
                    done: Math.floor(Math.min(share, 1) * memberCount),
                    total: memberCount,
                });
        };
        const { members, revision } = await rosters.read(replica, (checked) => {
            start = 1 / 2;
            report(checked / memberCount / 2);
        });
        const recipients = members.flatMap(
            ({ admissionHash, devices, userId }) =>
                devices
                    .filter(({ id }) => id !== deviceId)
                    .map((device) => ({
                        device,
                        holder: `${admissionHash}/${device.id}`,
                        userId,
                    })),
        );
        const { missing, own } = await prepare(groupId, recipients);
        const rounds = chunk(
            chunk(missing, DEVICES_PER_BATCH),
            BATCHES_AT_ONCE,
        );
        for (const [index, round] of rounds.entries()) {
            if (missing.length > GROUP_LIMITS.smallGroup)
                report(start + ((1 - start) * index) / rounds.length);
            const results = await Promise.allSettled(
                round.map((batch) => give(groupId, own, batch)),
            );
            for (const result of results)
                if (result.status === "rejected") throw result.reason;
        }
        await storage.write((tx) =>
            ownChains.put(tx, groupId, {
                ...own,
                settledAt: { head, revision },
            }),
        );
        return revision;
    }

    return async (replica) => {
        const { head, id: groupId } = replica.charter;
        const own = await storage.read((reader) =>
            ownChains.get(reader, groupId),
        );
        const settled =
            own?.deviceId === identity.get().deviceId
                ? own.settledAt
                : undefined;
        if (settled?.head === head && settled.revision >= replica.revision)
            return settled.revision;
        return handOut(replica).finally(() => {
            show(groupId, undefined);
        });
    };
}
