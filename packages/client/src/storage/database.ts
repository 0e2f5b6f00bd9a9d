import { Kysely } from "kysely";

import type { SqliteConnection, SqliteFile } from "../platform.ts";
import type { Schema } from "./schema.ts";

import { ClientError } from "../errors.ts";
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
    // An earlier run may have died between removing something and scrubbing.
    SCRUB,
];

/** The database without its key, which is all that a locked app has. Work takes turns. */
export interface Database {
    close(): Promise<void>;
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
    let open = true;

    const read: Database["read"] = (work) =>
        inTurn(() => {
            if (!open) throw new ClientError("closed");
            return work(sql);
        });

    return {
        close: () =>
            inTurn(async () => {
                if (open) await connection.close();
                open = false;
            }),
        read,
        scrub: () =>
            inTurn(async () => {
                if (open) await connection.query(`PRAGMA ${SCRUB}`, []);
            }),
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
