import { randomKey } from "@ems/crypto";
import { range } from "es-toolkit";
import { expect, onTestFinished, test } from "vitest";

import { nodePrimitives } from "../../src/node/crypto.ts";
import { nodeSqliteFile } from "../../src/node/sqlite.ts";
import { openDatabase } from "../../src/storage/database.ts";
import { SEARCH_PAGE_SIZE } from "../../src/storage/migrations/search.ts";
import { createStorage } from "../../src/storage/storage.ts";
import { createLifetime } from "../../src/support/lifetime.ts";
import {
    removeConversation,
    saveConversation,
} from "../../src/timeline/conversations.ts";
import {
    BURNED_BODY,
    removeMessage,
    saveMessages,
} from "../../src/timeline/messages.ts";
import { keepSearchPages } from "../../src/timeline/search-pages.ts";
import { searchMessages } from "../../src/timeline/search.ts";

const message = (number, text = `Café #${number}.`) => ({
    authorId: "ann",
    burnAfterSec: number === 7 ? 5 : undefined,
    content: { kind: "text", text },
    conversationId: "chat",
    id: String(number),
    position: number,
    sentAt: 0,
    state: "received",
    unread: false,
});

/** Two full pages, both written, and the start of a third. */
async function history() {
    const database = await openDatabase(nodeSqliteFile(":memory:"));
    const storage = createStorage(
        database,
        nodePrimitives,
        randomKey(nodePrimitives),
    );
    const lifetime = createLifetime(expect.unreachable);
    onTestFinished(async () => {
        lifetime.end();
        await database.close();
    });
    await storage.write(async (tx) => {
        await saveConversation(tx, {
            activeAt: 0,
            id: "chat",
            mutedUntil: null,
            pinnedAt: null,
            type: "direct",
        });
        await saveMessages(
            tx,
            range(1, 2 * SEARCH_PAGE_SIZE + 2).map((number) => message(number)),
        );
    });
    const fill = keepSearchPages(storage, lifetime);
    const pages = async () =>
        (
            await database.read((sql) =>
                sql.selectFrom("search_pages").select("page").execute(),
            )
        ).map(({ page }) => page);
    async function filled() {
        fill();
        await expect.poll(pages, { timeout: 20_000 }).toEqual([0, 1]);
    }
    await filled();
    const find = async (query) =>
        (await searchMessages(storage, query)).map(({ position }) => position);
    return { filled, find, pages, storage };
}

test("written pages give what opening each message gives, newest first, and never a message that burns", async () => {
    const { find, storage } = await history();
    const findAll = () =>
        Promise.all(["CAFE 001.", "#1.", "000.", "#7.", "é"].map(find));
    const withPages = await findAll();
    expect(withPages.slice(0, 4)).toEqual([
        [2001, 1001],
        [1],
        [2000, 1000],
        [],
    ]);
    await storage.write(({ sql }) => sql.deleteFrom("search_pages").execute());
    expect(await findAll()).toEqual(withPages);
});

test("a page does not outlive an edit, a deletion or a burn of any message in it", async () => {
    const { filled, find, pages, storage } = await history();
    const changes = [
        (tx) => saveMessages(tx, [message(2, "Edited")]),
        (tx) => removeMessage(tx, "chat", "3"),
        ({ sql }) =>
            sql
                .updateTable("messages")
                .set({ sealed: BURNED_BODY })
                .where("id", "=", "4")
                .execute(),
    ];
    for (const change of changes) {
        await storage.write(change);
        expect(await pages()).toEqual([1]);
        await filled();
    }
    expect(
        await Promise.all(["edited", "#2.", "#3.", "#4."].map(find)),
    ).toEqual([[2], [], [], []]);

    await storage.write((tx) => removeConversation(tx, "chat"));
    expect(await pages()).toEqual([]);
});
