import type { DatabaseConnection, Dialect, QueryResult } from "kysely";

import {
    DummyDriver,
    SqliteAdapter,
    SqliteIntrospector,
    SqliteQueryCompiler,
} from "kysely";

import type { SqliteConnection, SqliteValue } from "../platform.ts";

/** Kysely over the platform's connection. Turns and transactions are the database's business. */
export function platformDialect(sqlite: SqliteConnection): Dialect {
    const connection: DatabaseConnection = {
        async executeQuery<Row>({
            parameters,
            sql,
        }: {
            parameters: readonly unknown[];
            sql: string;
        }): Promise<QueryResult<Row>> {
            const rows = await sqlite.query(sql, parameters as SqliteValue[]);
            return { rows: rows as Row[] };
        },
        streamQuery() {
            throw new Error("Read in pages instead");
        },
    };

    class PlatformDriver extends DummyDriver {
        override acquireConnection(): Promise<DatabaseConnection> {
            return Promise.resolve(connection);
        }
    }

    return {
        createAdapter: () => new SqliteAdapter(),
        createDriver: () => new PlatformDriver(),
        createIntrospector: (database) => new SqliteIntrospector(database),
        createQueryCompiler: () => new SqliteQueryCompiler(),
    };
}
