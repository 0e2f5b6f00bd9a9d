import type { Hint } from "@ems/protocol";

import { encryptForGroup } from "@ems/crypto";
import { demand, KIB } from "@ems/protocol";

import type { Core } from "../core.ts";
import type { Courier, Delivery } from "../outbox/courier.ts";
import type { Job } from "../outbox/jobs.ts";
import type { HandOut } from "./handout.ts";
import type { Replicas } from "./replicas.ts";

import { isConflict } from "../charters/host.ts";
import { ClientError } from "../errors.ts";
import { readJobs } from "../outbox/jobs.ts";
import { noteKeptSent } from "../sessions/kept.ts";
import { messageContext } from "./payloads.ts";
import { ownChains } from "./records.ts";
import { requireMember } from "./replicas.ts";

const BATCH_BYTES = 256 * KIB;
const TRIES_IN_A_ROW = 10;

export interface GroupParcel {
    hint: Hint;
    id: string;
    plaintext: Uint8Array;
}

/** Encrypts at the moment of sending, once, for the members as the relay has them then. */
export function createGroupCourier(
    { clock, connection, crypto, identity, storage }: Core,
    replicas: Replicas,
    handOut: HandOut,
    refresh: (groupId: string) => Promise<void>,
): Courier<GroupParcel> {
    const encrypt = (groupId: string, jobs: Job<GroupParcel>[]) =>
        storage.write(async (tx) => {
            const {
                deviceId: fromDevice,
                signing,
                userId: from,
            } = identity.get();
            const own = await ownChains.get(tx, groupId);
            demand(own, "You have left this group", "forbidden");
            // Handing out keys can take long enough for a message to be discarded.
            const queued = await readJobs(tx, {
                conversationId: groupId,
                failed: false,
                limit: jobs.length,
            });
            const messages = [];
            let bytes = 0;
            for (const [index, { number, payload }] of jobs.entries()) {
                if (bytes > BATCH_BYTES || queued[index]?.number !== number)
                    break;
                const { hint, id, plaintext } = payload;
                const purpose = messageContext(groupId, {
                    from,
                    fromDevice,
                    hint,
                    id,
                });
                const { chain, message } = encryptForGroup(
                    crypto,
                    own.chain,
                    signing.secretKey,
                    purpose,
                    plaintext,
                );
                own.chain = chain;
                if (hint === "silent") await noteKeptSent(tx, id, clock.now());
                messages.push({ ciphertext: message, hint, id });
                bytes += message.length;
            }
            await ownChains.put(tx, groupId, own);
            return messages;
        });

    async function send(
        groupId: string,
        jobs: Job<GroupParcel>[],
    ): Promise<Delivery> {
        const replica = requireMember(replicas, groupId);
        const revision = await handOut(replica);
        const messages = await encrypt(groupId, jobs);
        // The relay must not be trusted to refuse what this device already knows to be stale.
        const { head, version } = requireMember(replicas, groupId).charter;
        demand(
            head === replica.charter.head,
            "The charter has changed",
            "members_changed",
        );
        if (messages.length > 0)
            await connection.request({
                groupId,
                messages,
                revision,
                type: "group.send",
                version,
            });
        return { count: messages.length };
    }

    return {
        async deliver(jobs) {
            const [{ conversationId: groupId }] = jobs;
            for (let tries = 0; tries < TRIES_IN_A_ROW; tries += 1) {
                try {
                    return await send(groupId, jobs);
                } catch (error) {
                    if (!isConflict(error)) throw error;
                }
                await refresh(groupId);
            }
            // People are joining fast. The outbox waits a little and tries again.
            throw new ClientError("timeout");
        },
        name: "group",
    };
}
