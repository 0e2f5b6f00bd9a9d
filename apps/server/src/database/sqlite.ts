import type { DialectAdapter } from "kysely";

import { DAY_MS, SECOND_MS } from "@ems/protocol";
import Sqlite from "better-sqlite3";
import { Kysely, SqliteAdapter, SqliteDialect } from "kysely";
import { LRUCache } from "lru-cache";
import { once } from "node:events";
import { mkdirSync } from "node:fs";
import { join } from "node:path";
import { Worker } from "node:worker_threads";

import type { Database, Sql } from "./database.ts";

import { ROWS_PER_PAGE } from "./database.ts";
import { createGroupCommit } from "./group-commit.ts";

const BUSY_MS = 5 * SECOND_MS;
const CACHED_STATEMENTS = 500;

class Dialect extends SqliteDialect {
    override createAdapter(): DialectAdapter {
        return new UnqueuedAdapter();
    }
}

/** Statements are synchronous, so they need no queue. Kysely's takes the square of its length. */
class UnqueuedAdapter extends SqliteAdapter {
    override get supportsMultipleConnections(): boolean {
        return true;
    }
}

/** Reads have a connection of their own, so they never see a transaction that is still open. */
export function openSqlite(folder: string, now = Date.now): Database {
    mkdirSync(folder, { mode: 0o700, recursive: true });
    const file = sqliteFile(folder);
    const writer = new Sqlite(file, { timeout: BUSY_MS });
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
    const { betweenCommits, idle, write } = createGroupCommit(
        withKysely(writer),
        {
            begin: command("begin immediate"),
            commit: command("commit"),
            releaseSavepoint: command("release job"),
            rollback() {
                if (writer.inTransaction) writer.exec("rollback");
            },
            rollbackToSavepoint: command("rollback to job"),
            savepoint: command("savepoint job"),
        },
    );

    return {
        async close() {
            await idle();
            reader.close();
            writer.close();
        },
        read: withKysely(reader),
        scrub: () =>
            betweenCommits(async () => {
                await vacuumDaily(writer, now()).finally(() => {
                    // A backup's snapshot keeps the log in use, and is not worth stalling for.
                    writer.pragma("busy_timeout = 100");
                    writer.pragma("wal_checkpoint(TRUNCATE)");
                    writer.pragma(`busy_timeout = ${BUSY_MS}`);
                });
            }),
        async snapshot(job) {
            const connection = new Sqlite(file, { readonly: true });
            connection.exec("begin");
            await job((table) => pagesOf(connection, table)).finally(() =>
                connection.close(),
            );
        },
        write,
    };
}

export function sqliteFile(folder: string): string {
    return join(folder, "ems.sqlite");
}

function* pagesOf(
    connection: Sqlite.Database,
    table: string,
): Iterable<object[]> {
    const page: object[] = [];
    for (const row of connection
        .prepare<[], object>(`select * from "${table}"`)
        .iterate()) {
        if (page.push(row) === ROWS_PER_PAGE) yield page.splice(0);
    }
    if (page.length > 0) yield page;
}

/**
 * `secure_delete` misses the stale copies that a row leaves when it moves between pages. Only
 * rewriting the file removes those. `user_version` holds the day on which that was last tried.
 */
async function vacuumDaily(
    writer: Sqlite.Database,
    now: number,
): Promise<void> {
    const today = Math.floor(now / DAY_MS);
    const lastDay = writer.pragma("user_version", { simple: true });
    if (lastDay === today) return;
    writer.pragma(`user_version = ${today}`);
    const isNewFile = lastDay === 0;
    if (isNewFile) return;
    const worker = new Worker(new URL("vacuum.ts", import.meta.url), {
        execArgv: [],
        workerData: writer.name,
    });
    await once(worker, "exit");
}

function withKysely(connection: Sqlite.Database): Sql {
    const statements = new LRUCache<string, Sqlite.Statement>({
        max: CACHED_STATEMENTS,
        memoMethod: (text) => connection.prepare(text),
    });
    return new Kysely({
        dialect: new Dialect({
            database: {
                close: () => connection.close(),
                prepare: (text) => statements.memo(text),
            },
        }),
    });
}
