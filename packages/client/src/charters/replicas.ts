import type { Charter } from "@ems/protocol";

import type { Storage, Transaction } from "../storage/storage.ts";
import type { Subscribe } from "../support/emitter.ts";
import type { Serial } from "../support/serial.ts";

import { defineRecords } from "../storage/records.ts";
import { createEmitter } from "../support/emitter.ts";
import { createSerial } from "../support/serial.ts";
import { removeConversation } from "../timeline/conversations.ts";

/** What a device keeps of each channel, or of each group: sealed on disk, and mirrored in memory. */
export interface ReplicaStore<Replica> {
    all(): Replica[];
    /** Removes the conversation from the device, messages and all. */
    forget(tx: Transaction, id: string): Promise<void>;
    /** Makes the request, unless the conversation has ended, and then forgets it. */
    forgetAfter(id: string, request: () => Promise<unknown>): Promise<void>;
    get(id: string): Replica | undefined;
    /** Whatever changes a replica takes its turn here. Conversations do not wait for each other. */
    inTurn<T>(id: string, task: () => Promise<T>): Promise<T>;
    onChange: Subscribe<ReplicaChange<Replica>>;
    save(tx: Transaction, replica: Replica): Promise<void>;
}

interface ReplicaChange<Replica> {
    after: Replica | undefined;
    before: Replica | undefined;
    id: string;
}

export async function loadReplicaStore<
    Replica extends { charter: Charter; ending: string | undefined },
>(
    storage: Storage,
    kind: Charter["kind"],
    forgetRest: (tx: Transaction, id: string) => Promise<void>,
): Promise<ReplicaStore<Replica>> {
    const stored = defineRecords<Replica>(kind);
    const saved = await storage.read((reader) => stored.all(reader));
    const byId = new Map(saved.map((replica) => [replica.charter.id, replica]));
    const turns = new Map<string, Serial>();
    const changed = createEmitter<ReplicaChange<Replica>>();

    function publish(tx: Transaction, id: string, after?: Replica): void {
        tx.afterCommit(() => {
            const before = byId.get(id);
            if (after) byId.set(id, after);
            else byId.delete(id);
            changed.emit({ after, before, id });
        });
    }

    async function forget(tx: Transaction, id: string): Promise<void> {
        await stored.delete(tx, id);
        await forgetRest(tx, id);
        await removeConversation(tx, id);
        publish(tx, id);
    }

    function inTurn<T>(id: string, task: () => Promise<T>): Promise<T> {
        const turn = turns.get(id) ?? createSerial();
        turns.set(id, turn);
        return turn(task);
    }

    return {
        all: () => [...byId.values()],
        forget,
        forgetAfter: (id, request) =>
            inTurn(id, async () => {
                const replica = byId.get(id);
                if (replica && !replica.ending) await request();
                await storage.write((tx) => forget(tx, id));
            }),
        get: (id) => byId.get(id),
        inTurn,
        onChange: changed.on,
        async save(tx, replica) {
            await stored.put(tx, replica.charter.id, replica);
            publish(tx, replica.charter.id, replica);
        },
    };
}
