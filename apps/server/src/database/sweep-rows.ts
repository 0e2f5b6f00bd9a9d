import type { Expression, ExpressionBuilder, SqlBool } from "kysely";

import { expressionBuilder, sql } from "kysely";

import type { Database } from "./database.ts";
import type { Tables } from "./schema.ts";

/** A row may touch a page of its own in each of its indexes. */
const ROWS_PER_JOB = 250;

/** Deletes any number of rows, a batch at a time, so that other writes never wait for long. */
export async function sweepRows<Table extends keyof Tables>(
    database: Database,
    table: Table,
    primaryKey: (keyof Tables[Table] & string)[],
    where: (row: ExpressionBuilder<Tables, Table>) => Expression<SqlBool>,
): Promise<void> {
    const key = sql.join(primaryKey.map((column) => sql.ref(column)));
    const query = sql`delete from ${sql.table(table)} where (${key}) in (
        select ${key} from ${sql.table(table)} where ${where(expressionBuilder())} limit ${ROWS_PER_JOB}
    )`;
    for (;;) {
        const { numAffectedRows = 0 } = await database.write((writer) =>
            query.execute(writer),
        );
        if (numAffectedRows < ROWS_PER_JOB) return;
    }
}
