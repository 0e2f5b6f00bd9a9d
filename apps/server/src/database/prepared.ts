import type { Compilable, CompiledQuery } from "kysely";

import type { Sql } from "./database.ts";

/**
 * A query for a hot path, built and compiled once. The builder sees placeholders for the arguments,
 * so it may only pass them on as values, and never branch on them or compute with them.
 */
export function prepared<Args extends object, Row>(
    build: (sql: Sql, args: Args) => Compilable<Row>,
): (sql: Sql, args: Args) => Promise<Row[]> {
    const placeholders = new Proxy({} as Args, {
        get: (_, name) => Symbol(String(name)),
    });
    const compiled = new WeakMap<Sql, CompiledQuery<Row>>();

    return async (sql, args) => {
        let query = compiled.get(sql);
        if (!query) {
            query = build(sql, placeholders).compile();
            compiled.set(sql, query);
        }
        const parameters = query.parameters.map((value) =>
            typeof value === "symbol"
                ? args[value.description as keyof Args]
                : value,
        );
        const { rows } = await sql.executeQuery<Row>({ ...query, parameters });
        return rows;
    };
}
