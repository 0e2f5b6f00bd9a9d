import { range } from "es-toolkit";
import { expect, test } from "vitest";

import { migrate } from "../../src/database/schema.ts";
import { names, open, put } from "./helpers.ts";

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

test("a snapshot holds every row of one moment, while writes go on", async () => {
    const { snapshot, write } = await open();
    await Promise.all(range(450).map((n) => write((db) => put(db, `${n}`))));
    const counts = [];
    await snapshot(async (pagesOf) => {
        for (const name of ["later", "latest"]) {
            counts.push(
                (await Array.fromAsync(pagesOf("secrets"))).flat().length,
            );
            await write((db) => put(db, name));
        }
    });
    expect(counts).toEqual([450, 450]);
});
