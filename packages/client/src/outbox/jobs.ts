import type { Selectable } from "kysely";

import { context } from "@ems/crypto";

import type { FailureCode } from "../errors.ts";
import type { Sql } from "../storage/database.ts";
import type { Schema } from "../storage/schema.ts";
import type { Reader, Transaction } from "../storage/storage.ts";
import type { MessageKey } from "../timeline/messages.ts";

import { marksFor, plainInsert, plainQuery } from "../storage/plain-query.ts";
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
    await plainInsert(tx.sql, (values) => `INSERT INTO outbox ${values}`, [
        {
            conversation_id: conversationId,
            copy_of: job.copyOf ? nameOf(job.copyOf) : null,
            courier,
            message_id: job.messageId ?? null,
            queued_at: job.queuedAt,
            sealed: tx.seal(context("job", conversationId, courier), payload),
        },
    ]);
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
    const terms = Object.entries({
        "conversation_id = ?": conversationId,
        "failed = ?": failed === undefined ? undefined : Number(failed),
        "message_id = ?": messageId,
        "message_id IS NOT NULL AND queued_at <= ?": messagesQueuedBy,
    }).flatMap(([term, value]) => (value === undefined ? [] : { term, value }));
    const rows = await plainQuery<
        Selectable<Schema["outbox"]> & { blob: null | string }
    >(
        reader.sql,
        `SELECT *, (
            SELECT blob FROM messages m
            WHERE m.conversation_id = outbox.conversation_id AND m.id = outbox.message_id AND state = 'sending'
        ) AS blob
        FROM outbox WHERE ${["true", ...terms.map(({ term }) => term)].join(" AND ")}
        ORDER BY number LIMIT ${limit ?? -1}`,
        ...terms.map(({ value }) => value),
    );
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
    await plainQuery(
        sql,
        `DELETE FROM outbox WHERE number IN ${marksFor(numbers)}`,
        ...numbers,
    );
}

function nameOf({ conversationId, id }: MessageKey): string {
    return `${conversationId}/${id}`;
}
