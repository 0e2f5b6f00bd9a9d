import type { Selectable } from "kysely";

import { context } from "@ems/crypto";
import { chunk } from "es-toolkit";

import type { Translation } from "../ai/translator.ts";
import type { PostDetails } from "../channels/types.ts";
import type { FailureCode } from "../errors.ts";
import type { Schema } from "../storage/schema.ts";
import type { Reader, Sealer, Transaction } from "../storage/storage.ts";
import type { MessageContent } from "./content.ts";

import { blobNameOf } from "../media/attachment.ts";
import { marksFor, plainInsert, plainQuery } from "../storage/plain-query.ts";

const IDS_PER_QUERY = 500;
const OR_OVERWRITE = `ON CONFLICT (conversation_id, id) DO UPDATE SET
    author_id = excluded.author_id, blob = excluded.blob, burn_at = excluded.burn_at,
    position = excluded.position, sealed = excluded.sealed, sent_at = excluded.sent_at,
    state = excluded.state, unread = excluded.unread`;

/** What a locked app can store for a burned message. Not empty, which a browser binds as NULL. */
export const BURNED_BODY = Uint8Array.of(0);

export interface Message {
    authorId: string;
    /** It burns this long after it is opened. */
    burnAfterSec?: number | undefined;
    /** Set once its timer runs. */
    burnAt?: number | undefined;
    content: MessageContent;
    conversationId: string;
    /** Why the state is `failed`. */
    failure?: FailureCode | undefined;
    id: string;
    /** Its place in the conversation on this device. */
    position: number;
    /** In a channel, where `authorId` is a member key. */
    post?: PostDetails;
    /** In a group: the secret that its id is the hash of, which only its readers know. */
    proof?: string | undefined;
    /** Each person's latest choice; an `emoji` of null was taken back. */
    reactions?: Record<string, { at: number; emoji: null | string }>;
    /** When the relay first took it from this device. */
    relayedAt?: number;
    /** Only the id is kept, so a quote vanishes with its original. */
    replyTo?: string | undefined;
    sentAt: number;
    /** The demo's stand-in wrote it, and no model. */
    standIn?: boolean;
    state: MessageState;
    translation?: Translation | undefined;
    unread: boolean;
    /** Its author had read receipts on. */
    wantsReceipt?: boolean;
}

export type MessageKey = Pick<Message, "conversationId" | "id">;

export type MessageRow = Omit<Selectable<Schema["messages"]>, "number">;

/** Other people's messages are `received`; the rest follow one of your own. */
export type MessageState =
    "delivered" | "failed" | "read" | "received" | "sending" | "sent";

/** Adds a message at the end of a conversation that exists, and brings that to the top of the list. */
export async function appendMessage(
    tx: Transaction,
    message: Omit<Message, "position">,
): Promise<Message> {
    const { conversationId, sentAt } = message;
    const [last] = await plainQuery<{ position: number }>(
        tx.sql,
        "SELECT position FROM messages WHERE conversation_id = ? ORDER BY position DESC LIMIT 1",
        conversationId,
    );
    const placed = { ...message, position: (last?.position ?? 0) + 1 };
    await saveMessages(tx, [placed]);
    await noteActivity(tx, conversationId, sentAt);
    return placed;
}

export async function findMessage(
    reader: Reader,
    conversationId: string,
    id: string,
): Promise<Message | undefined> {
    const [message] = await findMessages(reader, conversationId, [id]);
    return message;
}

export async function findMessages(
    reader: Reader,
    conversationId: string,
    ids: readonly string[],
): Promise<Message[]> {
    const messages: Message[] = [];
    for (const some of chunk(ids, IDS_PER_QUERY)) {
        const rows = await plainQuery<MessageRow>(
            reader.sql,
            `SELECT * FROM messages WHERE conversation_id = ? AND id IN ${marksFor(some)}`,
            conversationId,
            ...some,
        );
        messages.push(...rows.map((row) => openMessage(reader, row)));
    }
    return messages;
}

export async function noteActivity(
    tx: Transaction,
    conversationId: string,
    at: number,
): Promise<void> {
    await plainQuery(
        tx.sql,
        "UPDATE conversations SET active_at = ? WHERE id = ? AND active_at < ?",
        at,
        conversationId,
        at,
    );
}

export function openMessage(reader: Sealer, row: MessageRow): Message {
    const place = context(
        "message",
        row.conversation_id,
        row.id,
        row.author_id,
    );
    const secret =
        row.sealed.length === BURNED_BODY.length
            ? { content: { kind: "burned" } }
            : reader.open(place, row.sealed);
    return {
        ...(secret as Pick<Message, "content">),
        authorId: row.author_id,
        burnAt: row.burn_at ?? undefined,
        conversationId: row.conversation_id,
        id: row.id,
        position: row.position,
        sentAt: row.sent_at,
        state: row.state as MessageState,
        unread: row.unread === 1,
    };
}

export async function removeMessage(
    tx: Transaction,
    conversationId: string,
    id: string,
): Promise<void> {
    await tx.sql
        .deleteFrom("messages")
        .where("conversation_id", "=", conversationId)
        .where("id", "=", id)
        .execute();
    tx.touch(conversationId, id);
    tx.scrub();
}

/** Inserts each message, or overwrites the one with its id. */
export async function saveMessages(
    tx: Transaction,
    messages: readonly Message[],
): Promise<void> {
    for (const some of chunk(messages, IDS_PER_QUERY)) {
        await plainInsert(
            tx.sql,
            (values) => `INSERT INTO messages ${values} ${OR_OVERWRITE}`,
            some.map((message) => toRow(tx, message)),
        );
    }
    for (const { conversationId, id } of messages) tx.touch(conversationId, id);
}

/** Applies `change` to those of the messages that exist. It returns nothing to leave one alone. */
export async function updateMessages(
    tx: Transaction,
    conversationId: string,
    ids: readonly string[],
    change: (message: Message) => Partial<Message> | undefined,
): Promise<void> {
    const messages = await findMessages(tx, conversationId, ids);
    const changed = messages.flatMap((message) => {
        const fields = change(message);
        return fields ? [{ ...message, ...fields }] : [];
    });
    await saveMessages(tx, changed);
}

function toRow(tx: Transaction, message: Message): MessageRow {
    const {
        authorId,
        burnAt,
        conversationId,
        id,
        position,
        sentAt,
        state,
        unread,
        ...secret
    } = message;
    return {
        author_id: authorId,
        blob:
            secret.content.kind === "attachment"
                ? blobNameOf(secret.content.attachment)
                : null,
        burn_at: burnAt ?? null,
        conversation_id: conversationId,
        id,
        position,
        sealed: tx.seal(
            context("message", conversationId, id, authorId),
            secret,
        ),
        sent_at: sentAt,
        state,
        unread: Number(unread),
    };
}
