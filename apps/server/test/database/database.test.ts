import { sql } from "kysely";
import { expect, onTestFinished, test } from "vitest";

import { prepared } from "../../src/database/prepared.ts";
import { migrate } from "../../src/database/schema.ts";
import { openSqlite } from "../../src/database/sqlite.ts";
import { makeDataFolder, removeDataFolder } from "../support/data-folder.ts";

const insert = prepared((db, { name, value }) =>
    db.insertInto("secrets").values({ name, value }),
);
const put = (db, name, value = "") => insert(db, { name, value });
const names = async (db) =>
    (
        await db.selectFrom("secrets").select("name").orderBy("name").execute()
    ).map(({ name }) => name);

async function open() {
    const folder = await makeDataFolder();
    const database = openSqlite(folder);
    onTestFinished(async () => {
        await database.close();
        await removeDataFolder(folder);
    });
    await database.write(migrate);
    return database;
}

test("commits are durable, and deleted rows are overwritten", async () => {
    const { write } = await open();
    const pragma = async (name) =>
        Object.values(
            (await write((db) => sql.raw(`pragma ${name}`).execute(db)))
                .rows[0],
        )[0];
    expect(
        await Promise.all(
            ["journal_mode", "synchronous", "secure_delete"].map(pragma),
        ),
    ).toEqual(["wal", 2, 1]);
});

test("a job that fails is undone, and the others in its commit stay", async () => {
    const { read, write } = await open();
    const outcomes = await Promise.allSettled([
        write((db) => put(db, "a")),
        write((db) => put(db, "b").then(() => put(db, "a"))),
        write((db) => put(db, "c")),
    ]);
    expect(outcomes.map(({ status }) => status)).toEqual([
        "fulfilled",
        "rejected",
        "fulfilled",
    ]);
    expect(await names(read)).toEqual(["a", "c"]);
});

test("until the commit, a write is neither visible nor answered", async () => {
    const { read, write } = await open();
    let isAnswered = false;
    const first = write((db) => put(db, "a")).then(() => (isAnswered = true));
    const seen = await write(async (db) => ({
        inside: await names(db),
        isAnswered,
        outside: await names(read),
    }));
    expect(seen).toEqual({ inside: ["a"], isAnswered: false, outside: [] });
    await first;
    expect(await names(read)).toEqual(["a"]);
});

test("a full disk answers no lost write as done, and writing goes on afterwards", async () => {
    const { read, write } = await open();
    await write((db) => sql`pragma max_page_count = 1`.execute(db));
    const [small, large] = await Promise.allSettled([
        write((db) => put(db, "a")),
        write((db) => put(db, "b", "x".repeat(1e6))),
    ]);
    expect(large.reason.code).toBe("SQLITE_FULL");
    expect(await names(read)).toEqual(
        small.status === "fulfilled" ? ["a"] : [],
    );
    await write((db) => put(db, "c"));
    expect(await names(read)).toContain("c");
});

test("a database from a newer version is refused", async () => {
    const { write } = await open();
    await write((db) =>
        db
            .insertInto("kysely_migration")
            .values({ name: "999-later", timestamp: "9999" })
            .execute(),
    );
    await expect(write(migrate)).rejects.toThrow("999-later");
});

test("scrubbing finishes while writes keep coming", async () => {
    const { scrub, write } = await open();
    let isScrubbed = false;
    const keepWriting = () =>
        write(async () => void (isScrubbed || keepWriting()));
    await keepWriting();
    await expect(scrub()).resolves.toBeUndefined();
    isScrubbed = true;
});
