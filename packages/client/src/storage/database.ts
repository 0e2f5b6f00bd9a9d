import { Kysely } from "kysely";

import type { SqliteConnection, SqliteFile } from "../platform.ts";
import type { Subscribe } from "../support/emitter.ts";
import type { Schema } from "./schema.ts";

import { ClientError } from "../errors.ts";
import { createEmitter } from "../support/emitter.ts";
import { createSerial } from "../support/serial.ts";
import { platformDialect } from "./dialect.ts";
import { migrations } from "./migrations/index.ts";

const SCRUB = "wal_checkpoint(TRUNCATE)";

const PRAGMAS = [
    "journal_mode = WAL",
    // Ratchet state must outlive a power cut, or a message key could be used twice.
    "synchronous = FULL",
    "secure_delete = ON",
    "foreign_keys = ON",
    "temp_store = MEMORY",
    // An earlier run may have died between removing something and scrubbing.
    SCRUB,
];

/** The database without its key, which is all that a locked app has. Work takes turns. */
export interface Database {
    close(): Promise<void>;
    /** Writes the file afresh, with only what it holds now. */
    compact(): Promise<void>;
    onScrub: Subscribe<void>;
    /** The size of the file if it has been scrubbed since it was last compacted, or else 0. */
    pagesToCompact(): Promise<number>;
    read<T>(work: (sql: Sql) => Promise<T>): Promise<T>;
    /** Empties the write-ahead log, which holds earlier versions of rows. */
    scrub(): Promise<void>;
    /** All or nothing, and on disk when it resolves. */
    write<T>(work: (sql: Sql) => Promise<T>): Promise<T>;
}

export type Sql = Kysely<Schema>;

export async function openDatabase(file: SqliteFile): Promise<Database> {
    const connection = await file.open();
    try {
        for (const pragma of PRAGMAS) {
            await connection.query(`PRAGMA ${pragma}`, []);
        }
        await migrate(connection);
    } catch (error) {
        await connection.close();
        throw error;
    }

    const sql = new Kysely<Schema>({ dialect: platformDialect(connection) });
    const inTurn = createSerial();
    const scrubbed = createEmitter();
    let open = true;

    const read: Database["read"] = (work) =>
        inTurn(() => {
            if (!open) throw new ClientError("closed");
            return work(sql);
        });

    const runIfOpen = (...statements: string[]): Promise<void> =>
        inTurn(async () => {
            for (const statement of open ? statements : [])
                await connection.query(statement, []);
        });

    return {
        close: () =>
            inTurn(async () => {
                if (open) await connection.close();
                open = false;
            }),
        compact: () =>
            runIfOpen(
                "VACUUM",
                "DELETE FROM compaction_due",
                `PRAGMA ${SCRUB}`,
            ),
        onScrub: scrubbed.on,
        pagesToCompact: () =>
            inTurn(async () => {
                if (!open) return 0;
                const due = await connection.query(
                    "SELECT id FROM compaction_due",
                    [],
                );
                const rows = await connection.query("PRAGMA page_count", []);
                const [{ page_count: pages }] = rows as [
                    { page_count: number },
                ];
                return due.length > 0 ? pages : 0;
            }),
        read,
        async scrub() {
            await runIfOpen(
                "INSERT OR IGNORE INTO compaction_due VALUES (1)",
                `PRAGMA ${SCRUB}`,
            );
            scrubbed.emit();
        },
        write: (work) => read(() => transact(connection, () => work(sql))),
    };
}

async function migrate(connection: SqliteConnection): Promise<void> {
    const rows = await connection.query("PRAGMA user_version", []);
    const [{ user_version: version }] = rows as [{ user_version: number }];
    if (version > migrations.length) throw new ClientError("storage_too_new");
    if (version === migrations.length) return;
    await transact(connection, async () => {
        for (const statement of migrations.slice(version).flat()) {
            await connection.query(statement, []);
        }
        await connection.query(
            `PRAGMA user_version = ${migrations.length}`,
            [],
        );
    });
}

async function transact<T>(
    connection: SqliteConnection,
    work: () => Promise<T>,
): Promise<T> {
    await connection.query("BEGIN", []);
    try {
        const result = await work();
        await connection.query("COMMIT", []);
        return result;
    } catch (error) {
        // After some errors, a full disk among them, SQLite has already rolled back.
        await connection.query("ROLLBACK", []).catch(() => undefined);
        throw error;
    }
}
