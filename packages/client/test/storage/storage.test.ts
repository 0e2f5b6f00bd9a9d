import { CryptoError, randomKey } from "@ems/crypto";
import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { expect, onTestFinished, test } from "vitest";
import { createStore } from "zustand/vanilla";

import { nodePrimitives } from "../../src/node/crypto.ts";
import { nodeSqliteFile } from "../../src/node/sqlite.ts";
import { keepCompacted } from "../../src/storage/compaction.ts";
import { openDatabase } from "../../src/storage/database.ts";
import { defineRecords } from "../../src/storage/records.ts";
import { createStorage } from "../../src/storage/storage.ts";
import { createLifetime } from "../../src/support/lifetime.ts";

const notes = defineRecords("note");

async function open() {
    const folder = await mkdtemp(join(tmpdir(), "ems-storage-"));
    const file = nodeSqliteFile(join(folder, "test.db"));
    const database = await openDatabase(file);
    onTestFinished(async () => {
        await database.close();
        await rm(folder, { recursive: true });
    });
    return {
        database,
        file,
        storage: createStorage(
            database,
            nodePrimitives,
            randomKey(nodePrimitives),
        ),
    };
}

test("a failed transaction leaves nothing, and runs no effect", async () => {
    const { storage } = await open();
    const effects = [];
    const failing = storage.write(async (tx) => {
        await notes.put(tx, "a", "half done");
        tx.afterCommit(() => effects.push("ran"));
        throw new Error("The disk is full");
    });
    await expect(failing).rejects.toThrow("The disk is full");
    expect(await storage.read(notes.all)).toEqual([]);
    expect(effects).toEqual([]);
});

test("a sealed value does not open in another row", async () => {
    const { storage } = await open();
    await storage.write(async (tx) => {
        await notes.put(tx, "a", "mine");
        await tx.sql.updateTable("records").set({ id: "b" }).execute();
    });
    await expect(
        storage.read((reader) => notes.get(reader, "b")),
    ).rejects.toThrow(CryptoError);
});

test("closed storage finishes what was asked, and then has no key", async () => {
    const { storage } = await open();
    const written = storage.write((tx) => notes.put(tx, "a", "in time"));
    await Promise.all([written, storage.close()]);
    await expect(storage.read(notes.all)).rejects.toMatchObject({
        code: "closed",
    });
});

test("a database from a newer app is refused, not changed", async () => {
    const { database, file } = await open();
    await database.close();
    const connection = await file.open();
    await connection.query("PRAGMA user_version = 999", []);
    await connection.close();
    await expect(openDatabase(file)).rejects.toMatchObject({
        code: "storage_too_new",
    });
});

test("writes that share a commit keep their order, and one that fails takes no other with it", async () => {
    const { storage } = await open();
    const append = (letter) => async (tx) => {
        await notes.put(
            tx,
            "log",
            ((await notes.get(tx, "log")) ?? "") + letter,
        );
        if (letter === "!") throw new Error("Refused");
        return tx;
    };
    const [a, b, , d] = await Promise.all([
        storage.writeShared(append("a")),
        storage.writeShared(append("b")),
        storage.write(append("c")),
        storage.writeShared(append("d")),
    ]);
    expect([a === b, a === d]).toEqual([true, false]);

    const outcomes = await Promise.allSettled(
        [..."e!f"].map((letter) => storage.writeShared(append(letter))),
    );
    expect(outcomes.map(({ status }) => status)).toEqual([
        "fulfilled",
        "rejected",
        "fulfilled",
    ]);
    expect(await storage.read(notes.all)).toEqual(["abcdef"]);
});

test("leaving the app rewrites a scrubbed file, with no timer", async () => {
    const { database } = await open();
    const presence = createStore(() => ({
        errands: 0,
        visibility: "foreground",
    }));
    const lifetime = createLifetime(expect.unreachable);
    onTestFinished(lifetime.end);
    keepCompacted(database, { ...lifetime, after: () => undefined }, presence);
    await database.scrub();
    expect(await database.pagesToCompact()).toBeGreaterThan(0);

    presence.setState({ visibility: "background" });

    await expect.poll(() => database.pagesToCompact()).toBe(0);
});
