import type { Envelope } from "@ems/protocol";

import type { Core } from "../core.ts";
import type { Directory, KnownPerson } from "../devices/directory.ts";
import type { Transaction } from "../storage/storage.ts";
import type { Subscribe } from "../support/emitter.ts";

import { senderDevice } from "../devices/directory.ts";
import { defineRecords } from "../storage/records.ts";
import { backoffMs } from "../support/backoff.ts";
import { createEmitter } from "../support/emitter.ts";
import { openEnvelope } from "./opening.ts";
import { findSenders } from "./senders.ts";
import { cacheSessions } from "./session-cache.ts";

const ENVELOPES_PER_COMMIT = 200;

export interface OpenedEnvelope {
    envelope: Envelope;
    /** Nothing if it could not be decrypted. */
    plaintext: Uint8Array | undefined;
    sender: KnownPerson;
}

const cursors = defineRecords<number>("mailbox-cursor");

/**
 * Takes envelopes in order. Sessions, messages and the cursor commit together, and only then is the
 * relay told to delete.
 */
export async function openMailbox(
    core: Core,
    directory: Directory,
    handle: (tx: Transaction, opened: OpenedEnvelope[]) => Promise<void>,
): Promise<{ cursor: () => number; onStored: Subscribe<void> }> {
    const { connection, identity, lifetime, storage } = core;
    const startDevice = identity.find()?.deviceId ?? "";
    const saved = await storage.read((reader) =>
        cursors.get(reader, startDevice),
    );
    let stored = { deviceId: startDevice, seq: saved ?? 0 };
    const waiting: Envelope[] = [];
    const batchStored = createEmitter();
    let failures = 0;

    // A device that enrols again has a new mailbox.
    const cursor = (): number =>
        stored.deviceId === identity.find()?.deviceId ? stored.seq : 0;

    async function store(envelopes: Envelope[], seq: number): Promise<void> {
        const { deviceId, userId } = identity.get();
        const senders = await findSenders(core, directory, envelopes);
        await storage.write(async (tx) => {
            const cache = cacheSessions(tx);
            const opened: OpenedEnvelope[] = [];
            for (const envelope of envelopes) {
                const { from, fromDevice, to } = envelope;
                const sender = senders.get(from);
                if (!sender || (to !== userId && from !== userId)) continue;
                const device = senderDevice(sender, fromDevice);
                const plaintext =
                    device &&
                    (await openEnvelope(core, tx, cache, envelope, device));
                opened.push({ envelope, plaintext, sender });
            }
            await cache.flush();
            await handle(tx, opened);
            await cursors.put(tx, deviceId, seq);
        });
        stored = { deviceId, seq };
        batchStored.emit();
    }

    const drain = lifetime.coalesce(async () => {
        while (waiting.length > 0 && !lifetime.isOver()) {
            const batch = waiting.slice(0, ENVELOPES_PER_COMMIT);
            // After a reconnect the relay repeats whatever was not yet stored.
            let seq = cursor();
            const fresh = batch.filter(
                (next) => next.seq > seq && (seq = next.seq),
            );
            try {
                if (fresh.length > 0) await store(fresh, seq);
            } catch (error) {
                await lifetime.sleep(backoffMs(failures));
                failures += 1;
                drain();
                throw error;
            }
            failures = 0;
            waiting.splice(0, batch.length);
            connection.send({ seq, type: "mailbox.ack" });
        }
    });

    lifetime.onEnd(
        connection.onEvent((event) => {
            if (!("fromDevice" in event && "ciphertext" in event)) return;
            waiting.push(event);
            // The rest of the frame is still to come, and belongs in the same commit.
            if (waiting.length === 1) queueMicrotask(drain);
        }),
    );
    return { cursor, onStored: batchStored.on };
}
