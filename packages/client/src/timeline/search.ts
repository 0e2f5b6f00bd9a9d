import { foldText } from "@ems/protocol";
import { delay, noop } from "es-toolkit";

import type { Reader, Storage } from "../storage/storage.ts";
import type { Message, MessageRow } from "./messages.ts";

import { concealed } from "../burn/timers.ts";
import { openMessage } from "./messages.ts";
import {
    foldedTextOf,
    readCandidates,
    readNewestPage,
} from "./search-pages.ts";

const ROWS_PER_STEP = 1000;
const MOST_RESULTS = 100;

export interface SearchOptions {
    conversationId?: string;
    /** Called with everything found so far, each time that grows. */
    onProgress?: (found: Message[]) => void;
    signal?: AbortSignal;
}

/** Messages that may match, and where the older ones begin. */
interface Step {
    next: number | undefined;
    rows: MessageRow[];
}

/** Whether a text holds every word of the query, whatever the case, width or accents. */
export function matcherFor(query: string): (text: string) => boolean {
    const matches = foldedMatcherFor(query);
    return (text) => matches(foldText(text));
}

/** Newest first, up to 100. */
export async function searchMessages(
    storage: Storage,
    query: string,
    { conversationId, onProgress, signal }: SearchOptions = {},
): Promise<Message[]> {
    const matches = foldedMatcherFor(query);
    let found: Message[] = [];

    function readStep(from?: number): Promise<Step> {
        const step = storage.read((reader) =>
            conversationId
                ? stepInChat(reader, conversationId, from)
                : stepInAll(reader, matches, from),
        );
        // A step read ahead may never be wanted.
        step.catch(noop);
        return step;
    }

    let step = query.trim() ? readStep() : undefined;
    while (step && found.length < MOST_RESULTS && !signal?.aborted) {
        const { next, rows } = await step;
        step = next === undefined ? undefined : readStep(next);
        // Lets the screen draw, and SQLite's thread start on the next step while this one is opened.
        await delay(0);
        const hits = rows
            .map((row) => concealed(openMessage(storage, row)))
            .filter((message) => matches(foldedTextOf(message)));
        if (hits.length > 0) {
            found = [...found, ...hits].slice(0, MOST_RESULTS);
            onProgress?.(found);
        }
    }
    return found;
}

function foldedMatcherFor(query: string): (foldedText: string) => boolean {
    const words = foldText(query).split(/\s+/).filter(Boolean);
    return (text) =>
        words.length > 0 && words.every((word) => text.includes(word));
}

async function stepInAll(
    reader: Reader,
    matches: (foldedText: string) => boolean,
    from: number | undefined,
): Promise<Step> {
    const page = from ?? (await readNewestPage(reader));
    return {
        next: page > 0 ? page - 1 : undefined,
        rows: await readCandidates(reader, page, matches),
    };
}

async function stepInChat(
    { sql }: Reader,
    conversationId: string,
    before = Number.MAX_SAFE_INTEGER,
): Promise<Step> {
    const rows = await sql
        .selectFrom("messages")
        .selectAll()
        .where("conversation_id", "=", conversationId)
        .where("position", "<", before)
        .orderBy("position", "desc")
        .limit(ROWS_PER_STEP)
        .execute();
    return { next: rows[ROWS_PER_STEP - 1]?.position, rows };
}
