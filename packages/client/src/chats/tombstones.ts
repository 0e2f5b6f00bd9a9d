import { LIMITS } from "@ems/protocol";
import { sql } from "kysely";

import type { Schema } from "../storage/schema.ts";
import type { Reader, Transaction } from "../storage/storage.ts";
import type { MessageKey } from "../timeline/messages.ts";

import { plainQuery } from "../storage/plain-query.ts";

/** For each person in each conversation, so that nobody can push out another's. */
export const MOST_TOMBSTONES = 1000;

/** A message can be sent again for as long as the relay keeps one, and then wait there as long. */
const KEPT_FOR_MS = 2 * LIMITS.relayRetentionMs;

/** What became of a message that is not here, in case it still comes. */
export interface Tombstone {
    at: number;
    fate: Schema["tombstones"]["fate"];
    userId: string;
}

export async function addTombstone(
    tx: Transaction,
    { conversationId, id }: MessageKey,
    { at, fate, userId }: Tombstone,
): Promise<void> {
    await tx.sql
        .insertInto("tombstones")
        .values({
            at,
            conversation_id: conversationId,
            fate,
            message_id: id,
            user_id: userId,
        })
        .onConflict((conflict) => conflict.doNothing())
        .execute();
    await sql`
        DELETE FROM tombstones WHERE rowid IN (
            SELECT rowid FROM tombstones
            WHERE conversation_id = ${conversationId} AND user_id = ${userId}
            ORDER BY rowid DESC LIMIT -1 OFFSET ${MOST_TOMBSTONES}
        )
    `.execute(tx.sql);
}

export function findTombstones(
    reader: Reader,
    { conversationId, id }: MessageKey,
): Promise<Tombstone[]> {
    return plainQuery(
        reader.sql,
        "SELECT at, fate, user_id AS userId FROM tombstones WHERE conversation_id = ? AND message_id = ?",
        conversationId,
        id,
    );
}

export async function removeOldTombstones(
    tx: Transaction,
    now: number,
): Promise<void> {
    await tx.sql
        .deleteFrom("tombstones")
        .where("at", "<", now - KEPT_FOR_MS)
        .execute();
}
