import type { ColumnBuilderCallback, SchemaModule } from "kysely";

/*
 * Column types that both databases take: `text`, `bytea`, `integer` (also for flags, as 0 or 1),
 * and `bigint` for times and sequence numbers.
 */

export const primaryKey: ColumnBuilderCallback = (column) =>
    column.notNull().primaryKey();

export const required: ColumnBuilderCallback = (column) => column.notNull();

export const unique: ColumnBuilderCallback = (column) => column.unique();

/** The row is deleted with the one that it points to. */
export function belongsTo(
    parent: `${string}.${string}`,
): ColumnBuilderCallback {
    return (column) => column.notNull().references(parent).onDelete("cascade");
}

/** An index of the rows in which the column has a value. */
export function indexBy(
    schema: SchemaModule,
    table: string,
    column: string,
): Promise<void> {
    return schema
        .createIndex(`${table}By_${column}`)
        .on(table)
        .column(column)
        .where(column, "is not", null)
        .execute();
}
