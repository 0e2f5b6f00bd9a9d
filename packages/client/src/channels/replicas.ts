import type { Charter, Ending, Membership } from "@ems/protocol";

import { may } from "@ems/protocol";

import type { Storage, Transaction } from "../storage/storage.ts";
import type { Subscribe } from "../support/emitter.ts";
import type { Serial } from "../support/serial.ts";

import { defineRecords } from "../storage/records.ts";
import { createEmitter } from "../support/emitter.ts";
import { createSerial } from "../support/serial.ts";
import { removeConversation } from "../timeline/conversations.ts";
import { seatEntriesOf } from "./roster.ts";

/** What a device keeps of a channel, apart from its posts. */
export interface Replica {
    /** The account key that `membership.memberKey` was found to come from. */
    accountKey: string | undefined;
    /** How many records of each admin have been seen, so that none can be replayed. */
    chains: Record<string, number>;
    charter: Charter;
    ending: Exclude<Ending, "left"> | undefined;
    /** A private channel's newest key that the device has needed. It opens the earlier ones. */
    epoch: undefined | { key: Uint8Array; number: number };
    membership: Membership;
    pins: { postId: string; seq: number }[];
    seq: number;
}

export interface Replicas {
    all(): Replica[];
    /** Removes the channel from the device, posts and all. */
    forget(tx: Transaction, channelId: string): Promise<void>;
    get(channelId: string): Replica | undefined;
    /** Whatever changes a replica takes its turn here. Channels do not wait for each other. */
    inTurn<T>(channelId: string, task: () => Promise<T>): Promise<T>;
    onChange: Subscribe<ReplicaChange>;
    save(tx: Transaction, replica: Replica): Promise<void>;
}

interface ReplicaChange {
    after: Replica | undefined;
    before: Replica | undefined;
    channelId: string;
}

const stored = defineRecords<Replica>("channel");

export function isMember(replica: Replica | undefined): replica is Replica {
    return replica?.membership.standing === "member" && !replica.ending;
}

export async function loadReplicas(storage: Storage): Promise<Replicas> {
    const saved = await storage.read((reader) => stored.all(reader));
    const byId = new Map(saved.map((replica) => [replica.charter.id, replica]));
    const turns = new Map<string, Serial>();
    const changed = createEmitter<ReplicaChange>();

    function publish(
        tx: Transaction,
        channelId: string,
        after?: Replica,
    ): void {
        tx.afterCommit(() => {
            const before = byId.get(channelId);
            if (after) byId.set(channelId, after);
            else byId.delete(channelId);
            changed.emit({ after, before, channelId });
        });
    }

    return {
        all: () => [...byId.values()],
        async forget(tx, channelId) {
            await stored.delete(tx, channelId);
            await seatEntriesOf(channelId).clear(tx);
            await removeConversation(tx, channelId);
            publish(tx, channelId);
        },
        get: (channelId) => byId.get(channelId),
        inTurn(channelId, task) {
            const turn = turns.get(channelId) ?? createSerial();
            turns.set(channelId, turn);
            return turn(task);
        },
        onChange: changed.on,
        async save(tx, replica) {
            await stored.put(tx, replica.charter.id, replica);
            publish(tx, replica.charter.id, replica);
        },
    };
}

export function manages({ charter, membership }: Replica): boolean {
    return may(charter, membership.memberKey, { type: "manage" });
}
