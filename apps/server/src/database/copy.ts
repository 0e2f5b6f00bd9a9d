import { mapValues } from "es-toolkit";
import { sql } from "kysely";

import type { BlobStore } from "../media/blob-store.ts";
import type { Database, Sql } from "./database.ts";
import type { Tables } from "./schema.ts";

export async function copyBlobs(
    listed: Sql,
    from: BlobStore,
    to: BlobStore,
): Promise<void> {
    const blobs = await listed
        .selectFrom("blobs")
        .select(["location", "storedChunks"])
        .execute();
    for (const { location, storedChunks } of blobs) {
        for (let index = 0; index < storedChunks; index++) {
            const chunk = await from.get(location, index);
            // It has been delivered or deleted since the rows were read.
            if (!chunk) break;
            await to.put(location, index, chunk);
        }
    }
}

/** Replaces the rows of these tables with those of one moment in `from`, all or none. */
export function copyRows(
    tables: (keyof Tables)[],
    from: Database,
    to: Sql,
): Promise<void> {
    return from.snapshot(async (pagesOf) => {
        for (const table of tables.toReversed())
            await to.deleteFrom(table).execute();
        for (const table of tables) {
            for await (const rows of pagesOf(table))
                await to
                    .insertInto(table)
                    .values(rows.map(withoutNul))
                    .execute();
        }
    });
}

/** In the order that they were made, which puts each after those that it points to. */
export async function listTables(sqlite: Sql): Promise<(keyof Tables)[]> {
    const { rows } = await sql<{ name: keyof Tables }>`
        select name from sqlite_master
        where type = 'table' and name not like 'kysely%' and name not like 'sqlite%'
        order by rowid`.execute(sqlite);
    return rows.map(({ name }) => name);
}

/** SQLite takes U+0000 in text and PostgreSQL does not. One report's note must not stop a move. */
function withoutNul(row: object): object {
    return mapValues(row, (value: unknown) =>
        typeof value === "string" ? value.replaceAll("\0", "\uFFFD") : value,
    );
}
