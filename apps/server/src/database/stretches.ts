import type { Expression, SelectQueryBuilder, SqlBool } from "kysely";

import { sql } from "kysely";
import { setImmediate as nextTurn } from "node:timers/promises";

import type { Tables } from "./schema.ts";

export const ROWS_PER_STRETCH = 2000;

/** The columns with which an index orders the rows. Together they are unique. */
interface Order {
    /** Their values in the row before the first that is wanted. */
    after?: unknown[];
    columns: string[];
    direction?: "asc" | "desc";
}

type Rows<Table extends keyof Tables, Row> = SelectQueryBuilder<
    Tables,
    Table,
    Row
>;

/** The first rows that match, however many have to be passed over. */
export async function firstMatches<Table extends keyof Tables, Row>(
    rows: Rows<Table, Row>,
    order: Order,
    matches: Expression<SqlBool>,
    count: number,
): Promise<Row[]> {
    const found: Row[][] = [];
    let wanted = count;
    for await (const stretch of stretchesOf(rows, order)) {
        const some = await stretch.where(matches).limit(wanted).execute();
        found.push(some);
        wanted -= some.length;
        if (wanted === 0) break;
    }
    return found.flat();
}

/**
 * Cuts a query of any size into ordered queries of a bounded size. A query holds up everyone else's,
 * so they get a turn between the stretches.
 */
export async function* stretchesOf<Table extends keyof Tables, Row>(
    rows: Rows<Table, Row>,
    { after, columns, direction = "asc" }: Order,
): AsyncGenerator<Rows<Table, Row>> {
    const key = sql.join(columns.map((column) => sql.ref(column)));
    const [beyond, within] = direction === "asc" ? [">", "<="] : ["<", ">="];
    const is = (operator: string, values: unknown[]): Expression<SqlBool> =>
        sql`(${key}) ${sql.raw(operator)} (${sql.join(values)})`;
    const ordered = columns.reduce(
        (query, column) => query.orderBy(sql.ref(column), direction),
        rows,
    );

    let rest = after ? ordered.where(is(beyond, after)) : ordered;
    for (;;) {
        const last = await rest
            .clearSelect()
            .select(columns.map((column) => sql.ref(column).as(column)))
            .limit(1)
            .offset(ROWS_PER_STRETCH - 1)
            .executeTakeFirst();
        if (!last) break;
        const edge = columns.map((column) => last[column]);
        yield rest.where(is(within, edge));
        rest = ordered.where(is(beyond, edge));
        await nextTurn();
    }
    yield rest;
}
