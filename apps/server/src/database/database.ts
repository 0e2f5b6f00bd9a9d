import type { Kysely } from "kysely";

import type { Tables } from "./schema.ts";

/** Small enough for one statement to insert, and for a page of pictures to fit in memory. */
export const ROWS_PER_PAGE = 200;

export interface Database {
    close: () => Promise<void>;
    /** Sees committed rows only. */
    read: Sql;
    /** Overwrites what deleted rows left in the database's own files. */
    scrub: () => Promise<void>;
    /** Lets the job read whole tables as they were at one moment, while writes go on. */
    snapshot: (
        job: (
            pagesOf: (
                table: keyof Tables,
            ) => AsyncIterable<object[]> | Iterable<object[]>,
        ) => Promise<void>,
    ) => Promise<void>;
    /**
     * Runs the job atomically, and resolves once it is on disk. A job that throws changes nothing.
     * Jobs take effect in the order of these calls, one at a time across all nodes.
     * Others wait for it, so it must do no other I/O.
     */
    write: <Result>(job: (sql: Sql) => Promise<Result>) => Promise<Result>;
}

/** Queries keep to what SQLite and PostgreSQL share. */
export type Sql = Kysely<Tables>;
