import type { Statement } from "better-sqlite3";

import Sqlite from "better-sqlite3";
import { rm } from "node:fs/promises";

import type { SqliteFile } from "../platform.ts";

const STATEMENTS_KEPT = 500;

export function nodeSqliteFile(path: string): SqliteFile {
    return {
        async erase() {
            for (const suffix of ["", "-wal", "-shm"]) {
                await rm(path + suffix, { force: true });
            }
        },
        open() {
            const database = new Sqlite(path);
            const prepared = new Map<string, Statement>();
            return Promise.resolve({
                close() {
                    database.close();
                    return Promise.resolve();
                },
                query: (sql, parameters) =>
                    new Promise((resolve) => {
                        if (prepared.size > STATEMENTS_KEPT) prepared.clear();
                        const statement =
                            prepared.get(sql) ?? database.prepare(sql);
                        prepared.set(sql, statement);
                        if (!statement.reader) statement.run(parameters);
                        resolve(
                            statement.reader ? statement.all(parameters) : [],
                        );
                    }),
            });
        },
    };
}
