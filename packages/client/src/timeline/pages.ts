import { sql } from "kysely";

import type { Reader } from "../storage/storage.ts";
import type { Message } from "./messages.ts";

import { concealed } from "../burn/timers.ts";
import { findMessages, openMessage } from "./messages.ts";

const PAGE_SIZE = 50;

export interface Page {
    hasMore: boolean;
    /** Oldest first. */
    messages: Message[];
}

export interface TimelineMessage extends Message {
    /** What it replies to, if this device has that. */
    quoted?: Message | undefined;
}

export async function readFirstUnread(
    reader: Reader,
    conversationId: string,
): Promise<undefined | { count: number; id: string; position: number }> {
    // With min(), SQLite takes `id` from the row that holds the minimum.
    const { rows } = await sql<{ count: number; id: string; position: number }>`
        SELECT count(*) AS count, id, min(position) AS position FROM messages
        WHERE conversation_id = ${conversationId} AND unread = 1
    `.execute(reader.sql);
    return rows.find(({ count }) => count > 0);
}

/** The messages next to a position, itself left out. */
export async function readPage(
    reader: Reader,
    conversationId: string,
    side: "after" | "before",
    position: number,
): Promise<Page> {
    const before = side === "before";
    const rows = await reader.sql
        .selectFrom("messages")
        .selectAll()
        .where("conversation_id", "=", conversationId)
        .where("position", before ? "<" : ">", position)
        .orderBy("position", before ? "desc" : "asc")
        .limit(PAGE_SIZE + 1)
        .execute();
    const messages = rows
        .slice(0, PAGE_SIZE)
        .map((row) => openMessage(reader, row));
    return {
        hasMore: rows.length > PAGE_SIZE,
        messages: before ? messages.reverse() : messages,
    };
}

export async function withQuotes(
    reader: Reader,
    conversationId: string,
    messages: Message[],
): Promise<TimelineMessage[]> {
    const ids = messages.flatMap(({ replyTo }) => replyTo ?? []);
    const originals = await findMessages(reader, conversationId, ids);
    const byId = new Map(
        originals.map((message) => [message.id, concealed(message)]),
    );
    return messages.map((message) =>
        message.replyTo
            ? { ...message, quoted: byId.get(message.replyTo) }
            : message,
    );
}
