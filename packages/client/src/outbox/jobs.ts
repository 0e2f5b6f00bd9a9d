import { context } from "@ems/crypto";

import type { FailureCode } from "../errors.ts";
import type { Sql } from "../storage/database.ts";
import type { Reader, Transaction } from "../storage/storage.ts";
import type { MessageKey } from "../timeline/messages.ts";

import { updateMessages } from "../timeline/messages.ts";

export interface Job<Payload = unknown> extends NewJob<Payload> {
    /** The blob of its message, which has to be uploaded first. */
    blob?: string | undefined;
    courier: string;
    number: number;
    queuedAt: number;
}

export interface NewJob<Payload = unknown> {
    /** Does not start a send at once, in case more follow. */
    canWait?: boolean | undefined;

    /** Jobs of one conversation go out in order; conversations do not wait for each other. */
    conversationId: string;
    /** A message that this job sends again. The job goes when the message does. */
    copyOf?: MessageKey | undefined;
    /** The timeline message whose state follows this job. */
    messageId?: string | undefined;
    payload: Payload;
}

export async function addJob(
    tx: Transaction,
    job: Omit<Job, "number">,
): Promise<void> {
    const { conversationId, courier, payload } = job;
    await tx.sql
        .insertInto("outbox")
        .values({
            conversation_id: conversationId,
            copy_of: job.copyOf ? nameOf(job.copyOf) : null,
            courier,
            message_id: job.messageId ?? null,
            queued_at: job.queuedAt,
            sealed: tx.seal(context("job", conversationId, courier), payload),
        })
        .execute();
}

export async function completeJobs(
    tx: Transaction,
    conversationId: string,
    jobs: readonly Job[],
    now: number,
): Promise<void> {
    await removeJobs(tx, jobs);
    const ids = jobs.flatMap(({ messageId }) => messageId ?? []);
    // A receipt can overtake the relay's own answer.
    await updateMessages(tx, conversationId, ids, ({ state }) => ({
        failure: undefined,
        relayedAt: now,
        state: state === "sending" || state === "failed" ? "sent" : state,
    }));
}

/** A message's job is kept for its retry button. Any other is dropped. */
export async function failJob(
    tx: Transaction,
    job: Job,
    failure: FailureCode,
): Promise<void> {
    if (!job.messageId) return removeJobs(tx, [job]);
    await tx.sql
        .updateTable("outbox")
        .set({ failed: 1 })
        .where("number", "=", job.number)
        .execute();
    await updateMessages(
        tx,
        job.conversationId,
        [job.messageId],
        ({ state }) =>
            state === "sending" ? { failure, state: "failed" } : undefined,
    );
}

export async function readJobs(
    reader: Reader,
    filter: {
        conversationId?: string;
        failed?: boolean;
        limit?: number;
        messageId?: string;
        messagesQueuedBy?: number;
    },
): Promise<Job[]> {
    const { conversationId, failed, limit, messageId, messagesQueuedBy } =
        filter;
    let query = reader.sql
        .selectFrom("outbox")
        .selectAll()
        .select((job) =>
            job
                .selectFrom("messages")
                .select("blob")
                .whereRef(
                    "messages.conversation_id",
                    "=",
                    "outbox.conversation_id",
                )
                .whereRef("messages.id", "=", "outbox.message_id")
                .where("state", "=", "sending")
                .as("blob"),
        )
        .orderBy("number");
    if (conversationId)
        query = query.where("conversation_id", "=", conversationId);
    if (failed !== undefined)
        query = query.where("failed", "=", Number(failed));
    if (messageId) query = query.where("message_id", "=", messageId);
    if (messagesQueuedBy !== undefined) {
        query = query
            .where("message_id", "is not", null)
            .where("queued_at", "<=", messagesQueuedBy);
    }
    const rows = await (limit ? query.limit(limit) : query).execute();
    return rows.map((row) => ({
        blob: row.blob ?? undefined,
        conversationId: row.conversation_id,
        courier: row.courier,
        messageId: row.message_id ?? undefined,
        number: row.number,
        payload: reader.open(
            context("job", row.conversation_id, row.courier),
            row.sealed,
        ),
        queuedAt: row.queued_at,
    }));
}

export async function readWaitingConversations({
    sql,
}: Reader): Promise<string[]> {
    const rows = await sql
        .selectFrom("outbox")
        .select("conversation_id")
        .distinct()
        .where("failed", "=", 0)
        .execute();
    return rows.map((row) => row.conversation_id);
}

/** Removes every job that holds this message's content. It needs no key. */
export async function removeCopies(sql: Sql, key: MessageKey): Promise<void> {
    await sql
        .deleteFrom("outbox")
        .where((job) =>
            job.or([
                job.and({
                    conversation_id: key.conversationId,
                    message_id: key.id,
                }),
                job("copy_of", "=", nameOf(key)),
            ]),
        )
        .execute();
}

export async function removeJobs(
    { sql }: Transaction,
    jobs: readonly Job[],
): Promise<void> {
    const numbers = jobs.map(({ number }) => number);
    await sql.deleteFrom("outbox").where("number", "in", numbers).execute();
}

function nameOf({ conversationId, id }: MessageKey): string {
    return `${conversationId}/${id}`;
}
