import type { Selectable } from "kysely";

import { context } from "@ems/crypto";

import type { Schema } from "../storage/schema.ts";
import type { Reader, Transaction } from "../storage/storage.ts";

import { plainQuery } from "../storage/plain-query.ts";

/** A `mutedUntil` that never comes. */
export const MUTED_FOR_GOOD = 8.64e15;

export interface BurnDefault {
    /** When it was chosen. */
    at: number;
    seconds: null | number;
}

export interface Conversation {
    /** The other person deleted their account. */
    accountDeleted?: boolean;
    activeAt: number;
    avatarId: null | string;
    burnDefault?: BurnDefault;
    draft?: Draft | undefined;
    handle: null | string;
    /** For a direct chat, the other person's user id. */
    id: string;
    /** Where the timeline says that the other person's key changed. */
    keyChangePosition?: number;
    mutedUntil: null | number;
    pinnedAt: null | number;
    /** The other person's key changed. Nothing is sent until the user accepts the new one. */
    safetyNumberChanged?: boolean;
    /** A preset's name, or a custom accent as #rrggbb. Only you see it. */
    theme?: null | string;
    title: string;
    /** The language that its messages are translated into, if not the device's. */
    translateTo?: null | string;
    type: ConversationType;
}

export type ConversationType = "assistant" | "channel" | "direct" | "group";

export interface Draft {
    /** Null for none. Left out, it is the chat's default. */
    burnAfterSec?: null | number | undefined;
    replyTo?: string | undefined;
    text: string;
}

export async function clearDraft(tx: Transaction, id: string): Promise<void> {
    const conversation = await findConversation(tx, id);
    if (conversation?.draft)
        await saveConversation(tx, { ...conversation, draft: undefined });
}

export async function findConversation(
    reader: Reader,
    id: string,
): Promise<Conversation | undefined> {
    const [row] = await plainQuery<Selectable<Schema["conversations"]>>(
        reader.sql,
        "SELECT * FROM conversations WHERE id = ?",
        id,
    );
    return row && openConversation(reader, row);
}

export function openConversation(
    reader: Reader,
    row: Selectable<Schema["conversations"]>,
): Conversation {
    const secret = reader.open(context("conversation", row.id), row.sealed);
    return {
        ...(secret as Pick<Conversation, "avatarId" | "handle" | "title">),
        activeAt: row.active_at,
        id: row.id,
        mutedUntil: row.muted_until,
        pinnedAt: row.pinned_at,
        type: row.type as ConversationType,
    };
}

/** Removes the conversation with its messages and whatever it still had to send. */
export async function removeConversation(
    tx: Transaction,
    id: string,
): Promise<void> {
    await tx.sql
        .deleteFrom("outbox")
        .where("conversation_id", "=", id)
        .execute();
    await tx.sql.deleteFrom("conversations").where("id", "=", id).execute();
    tx.touch(id);
}

export async function saveConversation(
    tx: Transaction,
    conversation: Conversation,
): Promise<void> {
    const { activeAt, id, mutedUntil, pinnedAt, type, ...secret } =
        conversation;
    const columns = {
        active_at: activeAt,
        muted_until: mutedUntil,
        pinned_at: pinnedAt,
        sealed: tx.seal(context("conversation", id), secret),
    };
    await tx.sql
        .insertInto("conversations")
        .values({ ...columns, id, type })
        .onConflict((conflict) => conflict.column("id").doUpdateSet(columns))
        .execute();
    tx.touch(id);
}

/** Does nothing if there is no such conversation. */
export async function updateConversation(
    tx: Transaction,
    id: string,
    change: Partial<Conversation>,
): Promise<void> {
    const conversation = await findConversation(tx, id);
    if (conversation)
        await saveConversation(tx, { ...conversation, ...change });
}
