import { LIMITS, MIB } from "@ems/protocol";

import type { Services } from "../services.ts";
import type { Connection } from "../socket/connection.ts";

import { dropThrough, mailboxTopic, PAGE_SIZE, readPage } from "./mailbox.ts";

/** How much may be sent and not yet acked. The rest waits in the database, and not in memory. */
const WINDOW = { bytes: 2 * MIB, envelopes: 1000 };

export interface Delivery {
    ack: (seq: number) => Promise<void>;
    /** Sends whatever the window has room for. */
    pump: () => Promise<void>;
    stop: () => void;
}

/** Streams a device's mailbox down its socket, in order. */
export function startDelivery(
    { bus, database, now }: Services,
    connection: Connection,
    resumeAfter: number,
): Delivery {
    const { deviceId } = connection;
    let sentThrough = resumeAfter;
    let unacked: { bytes: number; seq: number }[] = [];
    let unackedBytes = 0;
    let mayHaveMore = false;
    let isPumping = false;
    let isStopped = false;

    const hasRoom = (): boolean =>
        unacked.length < WINDOW.envelopes && unackedBytes < WINDOW.bytes;

    async function sendPage(): Promise<void> {
        mayHaveMore = false;
        const sentAfter = now() - LIMITS.relayRetentionMs;
        const page = await readPage(database.read, {
            deviceId,
            sentAfter,
            seq: sentThrough,
        });
        if (page.length === PAGE_SIZE) mayHaveMore = true;
        for (const envelope of page) {
            if (!hasRoom()) {
                mayHaveMore = true;
                return;
            }
            connection.send(envelope);
            sentThrough = envelope.seq;
            unacked.push({
                bytes: envelope.ciphertext.length,
                seq: envelope.seq,
            });
            unackedBytes += envelope.ciphertext.length;
        }
    }

    async function fillWindow(): Promise<void> {
        if (isPumping) return;
        isPumping = true;
        try {
            while (mayHaveMore && hasRoom() && !isStopped) await sendPage();
        } catch (error) {
            connection.fail(error);
        }
        isPumping = false;
    }

    function pump(): Promise<void> {
        mayHaveMore = true;
        return fillWindow();
    }

    const unsubscribe = bus.subscribe(
        mailboxTopic(deviceId),
        () => void pump(),
    );

    return {
        async ack(claimed) {
            // What was never sent cannot have been stored, whatever the client says.
            const seq = Math.min(claimed, sentThrough);
            unacked = unacked.filter((envelope) => envelope.seq > seq);
            unackedBytes = unacked.reduce((sum, { bytes }) => sum + bytes, 0);
            void fillWindow();
            await database.write((sql) => dropThrough(sql, { deviceId, seq }));
        },
        pump,
        stop() {
            isStopped = true;
            unsubscribe();
        },
    };
}
