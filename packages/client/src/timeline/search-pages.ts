import { context } from "@ems/crypto";
import { foldText, SECOND_MS } from "@ems/protocol";
import { difference, range } from "es-toolkit";

import type { Reader, Storage, Transaction } from "../storage/storage.ts";
import type { Lifetime } from "../support/lifetime.ts";
import type { Message, MessageRow } from "./messages.ts";

import { concealed } from "../burn/timers.ts";
import { plainTextOf } from "../formatting/plain-text.ts";
import { SEARCH_PAGE_SIZE } from "../storage/migrations/search.ts";
import { openMessage } from "./messages.ts";

/*
 * The folded text of a thousand messages, under one seal. Reading that is many times quicker than
 * opening each message and, unlike an index, it gives no words away.
 */

/** Out of the way of unlocking, and of the catching up that follows. */
const FIRST_FILL_MS = 5 * SECOND_MS;
const BETWEEN_PAGES_MS = 20;

type PageContent = [number: number, foldedText: string][];

export function foldedTextOf(message: Message): string {
    return foldText(plainTextOf(message));
}

/** Writes the pages that are missing: soon, and whenever the result is called. */
export function keepSearchPages(
    storage: Storage,
    lifetime: Lifetime,
): () => void {
    const fill = lifetime.coalesce(async () => {
        for (const page of await storage.read(readMissingPages)) {
            await lifetime.sleep(BETWEEN_PAGES_MS);
            await storage.write((tx) => writePage(tx, page));
        }
    });
    lifetime.after(FIRST_FILL_MS, fill);
    return fill;
}

/** The page's messages that may match, newest first. If it is not written, that is all of them. */
export async function readCandidates(
    reader: Reader,
    page: number,
    matches: (foldedText: string) => boolean,
): Promise<MessageRow[]> {
    const written = await reader.sql
        .selectFrom("search_pages")
        .select("sealed")
        .where("page", "=", page)
        .executeTakeFirst();
    if (!written) return readRows(reader, page);
    const content = reader.open(
        context("search-page", page),
        written.sealed,
    ) as PageContent;
    const numbers = content
        .filter(([, text]) => matches(text))
        .map(([number]) => number);
    if (numbers.length === 0) return [];
    return reader.sql
        .selectFrom("messages")
        .selectAll()
        .where("number", "in", numbers)
        .orderBy("number", "desc")
        .execute();
}

/** The one that new messages go to, which is never written. */
export async function readNewestPage({ sql }: Reader): Promise<number> {
    const { newest } = await sql
        .selectFrom("messages")
        .select(({ fn }) => fn.max<null | number>("number").as("newest"))
        .executeTakeFirstOrThrow();
    return Math.floor((newest ?? 0) / SEARCH_PAGE_SIZE);
}

async function readMissingPages(reader: Reader): Promise<number[]> {
    const written = await reader.sql
        .selectFrom("search_pages")
        .select("page")
        .execute();
    return difference(
        range(await readNewestPage(reader)),
        written.map(({ page }) => page),
    );
}

function readRows(
    { sql }: Reader,
    page: number,
): Promise<(MessageRow & { number: number })[]> {
    return sql
        .selectFrom("messages")
        .selectAll()
        .where("number", ">=", page * SEARCH_PAGE_SIZE)
        .where("number", "<", (page + 1) * SEARCH_PAGE_SIZE)
        .orderBy("number", "desc")
        .execute();
}

async function writePage(tx: Transaction, page: number): Promise<void> {
    const content: PageContent = (await readRows(tx, page)).map((row) => [
        row.number,
        foldedTextOf(concealed(openMessage(tx, row))),
    ]);
    await tx.sql
        .insertInto("search_pages")
        .values({
            page,
            sealed: tx.seal(context("search-page", page), content),
        })
        .onConflict((conflict) => conflict.doNothing())
        .execute();
}
