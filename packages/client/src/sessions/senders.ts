import type { Envelope } from "@ems/protocol";

import { uniq } from "es-toolkit";

import type { Core } from "../core.ts";
import type { Directory, KnownPerson } from "../devices/directory.ts";

import { senderDevice } from "../devices/directory.ts";
import { failureCode } from "../errors.ts";

/** The sender's keys cannot be had, now or later. Any other failure is waited out. */
const SENDER_UNKNOWABLE = [
    "bad_request",
    "bad_signature",
    "no_devices",
    "not_found",
];

/** Who sent each, fetching anyone who is new or has a new device. */
export async function findSenders(
    { storage }: Core,
    directory: Directory,
    envelopes: Pick<Envelope, "from" | "fromDevice">[],
): Promise<Map<string, KnownPerson | undefined>> {
    const senders = new Map<string, KnownPerson | undefined>();
    const lookUps = uniq(envelopes.map(({ from }) => from)).map(
        async (userId) => {
            const known = await storage.read((reader) =>
                directory.find(reader, userId),
            );
            senders.set(userId, known);
            const knowsEveryDevice =
                known &&
                envelopes.every(
                    ({ from, fromDevice }) =>
                        from !== userId || senderDevice(known, fromDevice),
                );
            if (knowsEveryDevice) return;
            try {
                senders.set(userId, await directory.refresh(userId));
            } catch (error) {
                if (!SENDER_UNKNOWABLE.includes(failureCode(error)))
                    throw error;
            }
        },
    );
    await Promise.all(lookUps);
    return senders;
}
