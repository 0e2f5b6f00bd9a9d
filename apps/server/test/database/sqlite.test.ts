import { DAY_MS } from "@ems/protocol";
import { sql } from "kysely";
import { expect, test } from "vitest";

import { readDataFolder } from "../support/data-folder.ts";
import { names, open, put } from "./helpers.ts";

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

test("the file is rewritten once a day, which leaves no fragment of a deleted row", async () => {
    let time = Date.UTC(2030, 0, 1);
    const { folder, read, scrub, write } = await open(() => time);
    const hasFragment = async () =>
        (await readDataFolder(folder)).includes("a-fragment");
    await scrub();
    await write(async (db) => {
        // A sure way to leave what moving a row between pages leaves now and then.
        await sql`pragma secure_delete = off`.execute(db);
        await put(db, "gone", "a-fragment".repeat(2000));
    });
    await write((db) =>
        db.deleteFrom("secrets").where("name", "=", "gone").execute(),
    );
    await scrub();
    expect(await hasFragment()).toBe(true);

    time += DAY_MS;
    await Promise.all([scrub(), write((db) => put(db, "meanwhile"))]);
    expect(await hasFragment()).toBe(false);
    expect(await names(read)).toEqual(["meanwhile"]);
});
