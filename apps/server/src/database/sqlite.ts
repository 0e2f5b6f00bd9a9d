import Sqlite from "better-sqlite3";
import { Kysely, SqliteDialect } from "kysely";
import { LRUCache } from "lru-cache";
import { mkdirSync } from "node:fs";
import { join } from "node:path";

import type { Database, Sql } from "./database.ts";

import { createGroupCommit } from "./group-commit.ts";

const CACHED_STATEMENTS = 500;

/** Reads have a connection of their own, so they never see a transaction that is still open. */
export function openSqlite(folder: string): Database {
    mkdirSync(folder, { mode: 0o700, recursive: true });
    const file = sqliteFile(folder);
    const writer = new Sqlite(file);
    writer.pragma("journal_mode = WAL");
    writer.pragma("synchronous = FULL");
    writer.pragma("secure_delete = ON");
    writer.pragma("foreign_keys = ON");
    // Savepoints would otherwise spill the pages that they replace into temporary files.
    writer.pragma("temp_store = MEMORY");
    const reader = new Sqlite(file, { readonly: true });

    const command = (text: string): (() => void) => {
        const statement = writer.prepare(text);
        return () => void statement.run();
    };
    const { idle, write } = createGroupCommit(withKysely(writer), {
        begin: command("begin immediate"),
        commit: command("commit"),
        releaseSavepoint: command("release job"),
        rollback() {
            if (writer.inTransaction) writer.exec("rollback");
        },
        rollbackToSavepoint: command("rollback to job"),
        savepoint: command("savepoint job"),
    });

    return {
        async close() {
            await idle();
            reader.close();
            writer.close();
        },
        read: withKysely(reader),
        async scrub() {
            // This resumes between two commits. A busy server might never be idle.
            await write(() => Promise.resolve());
            writer.pragma("wal_checkpoint(TRUNCATE)");
        },
        write,
    };
}

export function sqliteFile(folder: string): string {
    return join(folder, "ems.sqlite");
}

function withKysely(connection: Sqlite.Database): Sql {
    const statements = new LRUCache<string, Sqlite.Statement>({
        max: CACHED_STATEMENTS,
        memoMethod: (text) => connection.prepare(text),
    });
    return new Kysely({
        dialect: new SqliteDialect({
            database: {
                close: () => connection.close(),
                prepare: (text) => statements.memo(text),
            },
        }),
    });
}
