import { CompiledQuery } from "kysely";

import type { SqliteValue } from "../platform.ts";
import type { Sql } from "./database.ts";

/** For the few statements that run for every message: building one costs more than running it. */
export async function plainQuery<Row>(
    sql: Sql,
    text: string,
    ...parameters: SqliteValue[]
): Promise<Row[]> {
    const query = CompiledQuery.raw(text, parameters);
    return (await sql.executeQuery<Row>(query)).rows;
}
