import type { Charter, End, Membership } from "@ems/protocol";

import { toBase64 } from "@ems/crypto";
import { vetRecords } from "@ems/protocol";
import { isEqual } from "es-toolkit";

import type { Core } from "../core.ts";
import type { PostBody, ReceivedRecord } from "./opening.ts";
import type { Replica, Replicas } from "./replicas.ts";

import { ownMember } from "../charters/own-keys.ts";
import { currentKey } from "./epoch-keys.ts";
import { openBodies } from "./opening.ts";
import { awaitsBody } from "./replay.ts";
import {
    dropPosts,
    dropVoidPosts,
    showInTimeline,
    storeRecords,
} from "./storing.ts";

/** Puts what the relay sent into a replica. Call each of these in the channel's turn. */
export interface Intake {
    takeCharter(
        charter: Charter,
        membership: Membership,
        activeAt?: number,
    ): Promise<Replica>;
    takeEnding(channelId: string, end: End): Promise<void>;
    /**
     * Stores the records that count, and moves the cursor to `seq`. If `mayWait` and later records
     * are needed to make sense of these, it stores nothing and gives false.
     */
    takeRecords(
        charter: Charter,
        records: readonly ReceivedRecord[],
        cursor: { mayWait: boolean; seq: number },
    ): Promise<boolean>;
}

export function createIntake(core: Core, replicas: Replicas): Intake {
    const { arrivals, clock, crypto, identity, storage } = core;

    /** Nothing if the card is from before "Start fresh". */
    function accountKeyBehind(
        charter: Charter,
        { memberKey }: Membership,
        before: Replica | undefined,
    ): string | undefined {
        const accountKey = toBase64(identity.get().account.publicKey);
        const isKnown =
            before?.accountKey === accountKey &&
            before.membership.memberKey === memberKey;
        return isKnown || ownMember(core, charter).memberKey === memberKey
            ? accountKey
            : undefined;
    }

    return {
        async takeCharter(charter, membership, activeAt = clock.now()) {
            const before = replicas.get(charter.id);
            const accountKey = accountKeyBehind(charter, membership, before);
            if (
                before?.charter === charter &&
                before.accountKey === accountKey &&
                !before.ending &&
                isEqual(before.membership, membership)
            ) {
                return before;
            }
            return storage.write(async (tx) => {
                const changed = {
                    accountKey,
                    charter,
                    ending: undefined,
                    membership,
                };
                const replica = before
                    ? await dropVoidPosts(
                          tx,
                          { ...before, ...changed },
                          before.charter,
                      )
                    : {
                          ...changed,
                          chains: {},
                          epoch: undefined,
                          pins: [],
                          seq: 0,
                      };
                await showInTimeline(tx, replica, before, activeAt);
                await replicas.save(tx, replica);
                return replica;
            });
        },
        async takeEnding(channelId, end) {
            const { ending } = end;
            const replica = replicas.get(channelId);
            if (!replica || replica.ending) return;
            const isGone = replicas.isSigned(channelId, end);
            await storage.write(async (tx) => {
                if (isGone && (ending === "left" || replica.membership.owns))
                    return replicas.forget(tx, channelId);
                if (isGone) await dropPosts(tx, channelId);
                const pins = isGone ? [] : replica.pins;
                await replicas.save(tx, {
                    ...replica,
                    ending,
                    epoch: undefined,
                    pins,
                });
            });
        },
        async takeRecords(charter, received, { mayWait, seq }) {
            const before = replicas.get(charter.id);
            if (!before || seq <= before.seq) return true;
            const { unproven, valid } = vetRecords(charter, received);
            const records = withoutReplays(
                before,
                received.filter((record) => valid.has(record)),
            );
            if (mayWait && (unproven || awaitsBody(records))) return false;
            const bodies = records.some(({ body }) => body)
                ? openBodies(
                      crypto,
                      charter,
                      await currentKey(core, replicas, charter),
                      records,
                  )
                : new Map<ReceivedRecord, PostBody>();
            await storage.write(async (tx) => {
                const withKey = replicas.get(charter.id) ?? before;
                const { added, replica } = await storeRecords(
                    tx,
                    withKey,
                    records,
                    bodies,
                    clock.now(),
                );
                await replicas.save(tx, { ...replica, seq });
                const loud = added.findLast(
                    ({ post, unread }) => unread && !post?.silent,
                );
                if (loud)
                    tx.afterCommit(() => {
                        arrivals.emit(loud);
                    });
            });
            return true;
        },
    };
}

function withoutReplays(
    { chains, seq }: Replica,
    records: ReceivedRecord[],
): ReceivedRecord[] {
    const seen = { ...chains };
    return records.filter((record) => {
        if (
            record.seq <= seq ||
            record.mark.length <= (seen[record.signer] ?? 0)
        )
            return false;
        seen[record.signer] = record.mark.length;
        return true;
    });
}
