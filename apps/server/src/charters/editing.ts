import type { Deed } from "@ems/protocol";

import type { Bus, Topic } from "../bus/bus.ts";
import type { Sql } from "../database/database.ts";
import type { Services } from "../services.ts";
import type { Access, Visit } from "./access.ts";
import type { Conversation } from "./tables.ts";

import { prepared } from "../database/prepared.ts";
import { announceGroupChange } from "../groups/announcing.ts";
import { accountTopic } from "../socket/signals.ts";
import { approach } from "./access.ts";

/** `feed`: new entries or records, or the end. `roster`: members, requests or seats changed. */
export type ConversationSignal = "feed" | "roster" | { talliesOf: string[] };

/** A conversation while it is locked for a change. Changes to `conversation` are saved at the end. */
export interface Edit extends Access {
    /** The accounts whose membership this changes. */
    affected: Set<string>;
    now: number;
}

const lock = prepared((sql, { id }: { id: string }) =>
    sql
        .updateTable("conversations")
        .set((row) => ({ lastSeq: row.ref("lastSeq") }))
        .where("id", "=", id),
);

const save = prepared(
    (
        sql,
        {
            ending,
            head,
            id,
            lastSeq,
            memberCount,
            ownerId,
            requestCount,
            revision,
            version,
        }: Conversation,
    ) =>
        sql
            .updateTable("conversations")
            .set({
                ending,
                head,
                lastSeq,
                memberCount,
                ownerId,
                requestCount,
                revision,
                version,
            })
            .where("id", "=", id),
);

export function announceMembership(
    bus: Bus,
    { conversationId, userId }: Visit,
    exceptDevice?: string,
): void {
    bus.publish(accountTopic(userId), {
        event: { conversationId, type: "membership.changed" },
        exceptDevice,
        kind: "event",
    });
}

export function conversationTopic(id: string): Topic<ConversationSignal> {
    return `conversation.${id}`;
}

/** One change to a conversation: one transaction under its lock, and then word to its sockets. */
export async function editConversation<Result>(
    { bus, database, now }: Services,
    visit: Visit,
    job: (edit: Edit) => Promise<Result>,
    /** Runs first, in the same transaction. */
    prepare?: (sql: Sql) => Promise<void>,
): Promise<Result> {
    const { conversationId } = visit;
    const affected = new Set<string>();
    const { after, before, result } = await database.write(async (sql) => {
        await prepare?.(sql);
        await lock(sql, { id: conversationId });
        const edit = { ...(await approach(sql, visit)), affected, now: now() };
        const before = { ...edit.conversation };
        const result = await job(edit);
        await save(sql, edit.conversation);
        return { after: edit.conversation, before, result };
    });

    if (after.kind === "group") {
        await announceGroupChange({ bus, database }, before, after, affected);
        return result;
    }
    const topic = conversationTopic(conversationId);
    if (
        after.version > before.version ||
        after.lastSeq > before.lastSeq ||
        after.ending
    )
        bus.publish(topic, "feed");
    if (affected.size > 0) bus.publish(topic, "roster");
    for (const userId of affected)
        announceMembership(bus, { conversationId, userId });
    return result;
}

export function nextRevision({ conversation }: Edit): number {
    conversation.revision += 1;
    return conversation.revision;
}

/** Adds a line to the admin log. */
export async function recordDeed(
    edit: Edit,
    type: Deed["type"],
    about: { postId: string } | { subjectId: string },
): Promise<void> {
    const { actor, conversation, now, sql } = edit;
    await sql
        .insertInto("deeds")
        .values({
            ...about,
            actor,
            at: now,
            conversationId: conversation.id,
            id: nextRevision(edit),
            type,
        })
        .execute();
}
