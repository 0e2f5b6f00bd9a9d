import type { Charter } from "@ems/protocol";

import { CHARTER_LIMITS } from "@ems/protocol";
import { sql } from "kysely";

import type { Transaction } from "../storage/storage.ts";
import type { Message } from "../timeline/messages.ts";
import type { PostBody, ReceivedRecord } from "./opening.ts";
import type { Replica } from "./replicas.ts";

import { readJobs, removeJobs } from "../outbox/jobs.ts";
import {
    findConversation,
    saveConversation,
} from "../timeline/conversations.ts";
import {
    findMessages,
    noteActivity,
    openMessage,
    removeMessage,
    saveMessages,
} from "../timeline/messages.ts";
import { replayRecords } from "./replay.ts";

/* What a change of a replica does to the timeline, inside the transaction that saves it. */

/** Everything published. What still waits to be sent keeps its text. */
export async function dropPosts(
    tx: Transaction,
    channelId: string,
): Promise<void> {
    const rows = await tx.sql
        .selectFrom("messages")
        .select("id")
        .where("conversation_id", "=", channelId)
        .where("state", "in", ["received", "sent"])
        .execute();
    for (const { id } of rows) await removeMessage(tx, channelId, id);
}

/**
 * A relay that held a demotion back may have passed on posts from after it. Those that were here
 * before it stay, since the relay could also have hidden them from whoever signed it.
 */
export async function dropVoidPosts(
    tx: Transaction,
    replica: Replica,
    before: Charter,
): Promise<Replica> {
    const { id, pastTerms } = replica.charter;
    let { chains, pins } = replica;
    for (const { endedAt, lastRecord, member } of pastTerms.slice(
        before.pastTerms.length,
    )) {
        if ((chains[member] ?? 0) <= lastRecord.length) continue;
        chains = { ...chains, [member]: lastRecord.length };
        const rows = await tx.sql
            .selectFrom("messages")
            .selectAll()
            .where("conversation_id", "=", id)
            .where("author_id", "=", member)
            .execute();
        for (const row of rows) {
            const { chainLength = 0, receivedAt = 0 } =
                openMessage(tx, row).post ?? {};
            const wasHere = receivedAt < endedAt - CHARTER_LIMITS.clockSkewMs;
            if (wasHere || chainLength <= lastRecord.length) continue;
            await removeMessage(tx, id, row.id);
            pins = pins.filter(({ postId }) => postId !== row.id);
        }
    }
    return { ...replica, chains, pins };
}

/** Keeps the channel's row in the list of chats, and what has been read, in step. */
export async function showInTimeline(
    tx: Transaction,
    { charter, membership }: Replica,
    before: Replica | undefined,
    activeAt: number,
): Promise<void> {
    const { avatarId, handle, name: title } = charter.profile;
    const { mutedUntil, readSeq } = membership;
    const shown = await findConversation(tx, charter.id);
    await saveConversation(tx, {
        activeAt,
        mutedUntil,
        pinnedAt: null,
        ...shown,
        // Otherwise this device's own choice stands: it may still be in the outbox.
        ...(mutedUntil !== before?.membership.mutedUntil && { mutedUntil }),
        avatarId,
        handle,
        id: charter.id,
        title,
        type: "channel",
    });
    if (readSeq === before?.membership.readSeq) return;
    const read = await tx.sql
        .updateTable("messages")
        .set({ unread: 0 })
        .where("conversation_id", "=", charter.id)
        .where(sql<boolean>`unread = 1`)
        .where("position", "<=", readSeq)
        .returning("id")
        .execute();
    for (const { id } of read) tx.touch(charter.id, id);
}

/** Gives the replica as it stands after these records, and the posts that are new. */
export async function storeRecords(
    tx: Transaction,
    replica: Replica,
    records: readonly ReceivedRecord[],
    bodies: ReadonlyMap<ReceivedRecord, PostBody>,
    now: number,
): Promise<{ added: Message[]; replica: Replica }> {
    const channelId = replica.charter.id;
    const ids = new Set(records.map(({ postId }) => postId));
    const known = await findMessages(tx, channelId, [...ids]);
    const viewer = { ...replica.membership, channelId, now };
    const posts = replayRecords(viewer, known, records, bodies);
    await saveMessages(tx, posts);

    const changedIds = new Set(posts.map(({ id }) => id));
    for (const { id: messageId, state } of known) {
        // It had been given up on, but the relay did get it: there is nothing to retry.
        if (state !== "failed" || !changedIds.has(messageId)) continue;
        await removeJobs(
            tx,
            await readJobs(tx, { conversationId: channelId, messageId }),
        );
    }
    const knownIds = new Set(known.map(({ id }) => id));
    const added = posts.filter(({ id }) => !knownIds.has(id));
    const newest = added.at(-1);
    if (newest) await noteActivity(tx, channelId, newest.sentAt);

    const pins = [
        ...replica.pins.filter(({ postId }) => !changedIds.has(postId)),
        ...posts
            .filter(({ post }) => post?.pinned)
            .map(({ id, position }) => ({ postId: id, seq: position })),
    ].sort((a, b) => a.seq - b.seq);
    const chains = { ...replica.chains };
    let { membership } = replica;
    for (const { mark, signer } of records) {
        chains[signer] = mark.length;
        if (
            signer === membership.memberKey &&
            mark.length > membership.lastRecord.length
        ) {
            membership = { ...membership, lastRecord: mark };
        }
    }
    return { added, replica: { ...replica, chains, membership, pins } };
}
