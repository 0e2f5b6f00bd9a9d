import type { Charter, End } from "@ems/protocol";

import { unlessRefused } from "@ems/crypto";
import {
    CHARTER_LIMITS,
    charterRoutes,
    openEndProof,
    signEndProof,
} from "@ems/protocol";

import type { Core } from "../core.ts";
import type { Transaction } from "../storage/storage.ts";
import type { Subscribe } from "../support/emitter.ts";
import type { Serial } from "../support/serial.ts";

import { defineRecords } from "../storage/records.ts";
import { createEmitter } from "../support/emitter.ts";
import { createSerial } from "../support/serial.ts";
import { removeConversation } from "../timeline/conversations.ts";
import { ownMember } from "./own-keys.ts";

/** What a device keeps of each channel, or of each group: sealed on disk, and mirrored in memory. */
export interface ReplicaStore<Replica> {
    all(): Replica[];
    /** Deletes or leaves the conversation, unless it has ended, and then forgets it. */
    end(id: string, ending: "deleted" | "left"): Promise<void>;
    /** Removes the conversation from the device, messages and all. */
    forget(tx: Transaction, id: string): Promise<void>;
    get(id: string): Replica | undefined;
    /** Whatever changes a replica takes its turn here. Conversations do not wait for each other. */
    inTurn<T>(id: string, task: () => Promise<T>): Promise<T>;
    /** Whether the owner signed this deletion, or this account this leaving. */
    isSigned(id: string, end: End): boolean;
    onChange: Subscribe<ReplicaChange<Replica>>;
    save(tx: Transaction, replica: Replica): Promise<void>;
}

interface ReplicaChange<Replica> {
    after: Replica | undefined;
    before: Replica | undefined;
    id: string;
}

interface Saved<Replica> {
    replica: Replica;
    savedAt: number;
}

export async function loadReplicaStore<
    Replica extends { charter: Charter; ending: string | undefined },
>(
    core: Core,
    kind: Charter["kind"],
    forgetRest: (tx: Transaction, id: string) => Promise<void>,
): Promise<ReplicaStore<Replica>> {
    const { clock, crypto, http, storage } = core;
    const stored = defineRecords<Saved<Replica>>(kind);
    const all = await storage.read((reader) => stored.all(reader));
    const byId = new Map(all.map((saved) => [saved.replica.charter.id, saved]));
    const turns = new Map<string, Serial>();
    const changed = createEmitter<ReplicaChange<Replica>>();

    function publish(
        tx: Transaction,
        id: string,
        saved?: Saved<Replica>,
    ): void {
        tx.afterCommit(() => {
            const before = byId.get(id)?.replica;
            if (saved) byId.set(id, saved);
            else byId.delete(id);
            changed.emit({ after: saved?.replica, before, id });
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
        all: () => [...byId.values()].map(({ replica }) => replica),
        end: (id, ending) =>
            inTurn(id, async () => {
                const replica = byId.get(id)?.replica;
                if (replica && !replica.ending) {
                    const { signing } = ownMember(core, replica.charter);
                    await http.call(
                        charterRoutes[ending === "left" ? "leave" : "delete"],
                        {
                            conversationId: id,
                            proof: signEndProof(
                                crypto,
                                signing,
                                id,
                                ending,
                                clock.now(),
                            ),
                        },
                    );
                }
                await storage.write((tx) => forget(tx, id));
            }),
        forget,
        get: (id) => byId.get(id)?.replica,
        inTurn,
        isSigned(id, { ending, proof }) {
            const saved = byId.get(id);
            const signed =
                proof &&
                unlessRefused(() => openEndProof(crypto, id, ending, proof));
            if (!saved || !signed) return false;
            const { charter } = saved.replica;
            if (ending === "deleted") return signed.signer === charter.owner;
            // A leaving from before the device last heard from the conversation is being replayed.
            return (
                ending === "left" &&
                signed.signer === ownMember(core, charter).memberKey &&
                saved.savedAt < signed.at + CHARTER_LIMITS.clockSkewMs
            );
        },
        onChange: changed.on,
        async save(tx, replica) {
            const saved = { replica, savedAt: clock.now() };
            await stored.put(tx, replica.charter.id, saved);
            publish(tx, replica.charter.id, saved);
        },
    };
}
