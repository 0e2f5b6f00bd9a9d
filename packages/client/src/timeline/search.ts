import { foldText } from "@ems/protocol";
import { delay, noop } from "es-toolkit";

import type { Storage } from "../storage/storage.ts";
import type { Message } from "./messages.ts";

import { concealed } from "../burn/timers.ts";
import { plainTextOf } from "../formatting/plain-text.ts";
import { openMessage } from "./messages.ts";

const ROWS_PER_STEP = 1000;
const MOST_RESULTS = 100;

export interface SearchOptions {
    conversationId?: string;
    /** Called with everything found so far, each time that grows. */
    onProgress?: (found: Message[]) => void;
    signal?: AbortSignal;
}

/** Whether a text holds every word of the query, whatever the case, width or accents. */
export function matcherFor(query: string): (text: string) => boolean {
    const words = foldText(query).split(/\s+/).filter(Boolean);
    return (text) => {
        const folded = foldText(text);
        return words.length > 0 && words.every((word) => folded.includes(word));
    };
}

/** Newest first, up to 100. It opens each message in turn, since an index would give words away. */
export async function searchMessages(
    storage: Storage,
    query: string,
    { conversationId, onProgress, signal }: SearchOptions = {},
): Promise<Message[]> {
    const matches = matcherFor(query);
    // Each scope has an index in its own order.
    const order = conversationId ? "position" : "number";
    let found: Message[] = [];

    const readBefore = (edge: number) => {
        const rows = storage.read(({ sql }) => {
            const all = sql.selectFrom("messages").selectAll();
            return (
                conversationId
                    ? all.where("conversation_id", "=", conversationId)
                    : all
            )
                .where(order, "<", edge)
                .orderBy(order, "desc")
                .limit(ROWS_PER_STEP)
                .execute();
        });
        // A step read ahead may never be wanted.
        rows.catch(noop);
        return rows;
    };

    let step = query.trim() ? readBefore(Number.MAX_SAFE_INTEGER) : undefined;
    while (step && found.length < MOST_RESULTS && !signal?.aborted) {
        const rows = await step;
        const edge = rows[ROWS_PER_STEP - 1]?.[order];
        step = edge === undefined ? undefined : readBefore(edge);
        // Lets the screen draw, and SQLite's thread start on the next step while this one is opened.
        await delay(0);
        const hits = rows
            .map((row) => concealed(openMessage(storage, row)))
            .filter((message) => matches(plainTextOf(message)));
        if (hits.length > 0) {
            found = [...found, ...hits].slice(0, MOST_RESULTS);
            onProgress?.(found);
        }
    }
    return found;
}
