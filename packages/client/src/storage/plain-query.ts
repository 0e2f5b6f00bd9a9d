import { CompiledQuery } from "kysely";

import type { SqliteValue } from "../platform.ts";
import type { Sql } from "./database.ts";

/** `(?, ?)`, with a mark for each value. */
export function marksFor(values: readonly unknown[]): string {
    return `(${values.map(() => "?").join(", ")})`;
}

/** Inserts rows that have the same keys. `text` gets what follows the table's name. */
export async function plainInsert(
    sql: Sql,
    text: (values: string) => string,
    rows: readonly Record<string, SqliteValue>[],
): Promise<void> {
    const columns = Object.keys(rows[0] ?? {});
    const marks = marksFor(columns);
    await plainQuery(
        sql,
        text(
            `(${columns.join(", ")}) VALUES ${rows.map(() => marks).join(", ")}`,
        ),
        ...rows.flatMap((row) => columns.map((column) => row[column] ?? null)),
    );
}

/** For the few statements that run for every message: building one costs more than running it. */
export async function plainQuery<Row>(
    sql: Sql,
    text: string,
    ...parameters: SqliteValue[]
): Promise<Row[]> {
    const query = CompiledQuery.raw(text, parameters);
    return (await sql.executeQuery<Row>(query)).rows;
}
