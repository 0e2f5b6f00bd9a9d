import type {
    SqliteConnection,
    SqliteFile,
    SqliteValue,
} from "@ems/client/platform";
import type { SQLiteDatabase, SQLiteStatement } from "expo-sqlite";

import { retry } from "es-toolkit";
import { deleteDatabaseAsync, openDatabaseAsync } from "expo-sqlite";

const FILE = "messenger.db";

/** Lists of varying length make a statement each, so the least recently used ones are let go. */
const MAX_PREPARED = 200;

// A browser frees the files a moment after the page that held them has gone.
const WHILE_HELD = { delay: 100, retries: 30 };

interface Prepared {
    returnsRows: boolean;
    statement: SQLiteStatement;
}

export const sqlite: SqliteFile = {
    async erase() {
        // Deleting a file that is not there throws on phones, and opening rolls back a journal.
        const database = await openDatabase();
        await database.closeAsync();
        await deleteDatabaseAsync(FILE);
    },
    open: async () => connect(await openDatabase()),
};

function connect(database: SQLiteDatabase): SqliteConnection {
    const prepared = new Map<string, Prepared>();

    async function prepare(sql: string): Promise<Prepared> {
        const statement = await database.prepareAsync(sql);
        const columns = await statement.getColumnNamesAsync();
        return { returnsRows: columns.length > 0, statement };
    }

    async function take(sql: string): Promise<Prepared> {
        const entry = prepared.get(sql) ?? (await prepare(sql));
        prepared.delete(sql);
        prepared.set(sql, entry);
        const [stalest] = prepared.keys();
        if (stalest && prepared.size > MAX_PREPARED) await release(stalest);
        return entry;
    }

    async function release(sql: string): Promise<void> {
        const entry = prepared.get(sql);
        prepared.delete(sql);
        // Finalizing frees the statement, then repeats the error of its last run.
        await entry?.statement.finalizeAsync().catch(() => undefined);
    }

    return {
        close: () => database.closeAsync(),
        async query(sql, parameters) {
            const { returnsRows, statement } = await take(sql);
            try {
                const result = await statement.executeAsync(
                    parameters.map(ownBytes),
                );
                return returnsRows ? await result.getAllAsync() : [];
            } catch (error) {
                await release(sql);
                throw error;
            }
        },
    };
}

function openDatabase(): Promise<SQLiteDatabase> {
    return retry(
        () => openDatabaseAsync(FILE, { useNewConnection: true }),
        WHILE_HELD,
    );
}

/** A view would take the whole buffer behind it across to SQLite's thread. */
function ownBytes(value: SqliteValue): SqliteValue {
    return value instanceof Uint8Array &&
        value.byteLength < value.buffer.byteLength
        ? new Uint8Array(value)
        : value;
}
