import type { Kysely } from "kysely";

import type { Tables } from "./schema.ts";

export interface Database {
    close: () => Promise<void>;
    /** Sees committed rows only. */
    read: Sql;
    /** Overwrites what deleted rows left in the database's own log. */
    scrub: () => Promise<void>;
    /**
     * Runs the job atomically, and resolves once it is on disk. A job that throws changes nothing.
     * Jobs take effect in the order of these calls. Others wait for it, so it must do no other I/O.
     */
    write: <Result>(job: (sql: Sql) => Promise<Result>) => Promise<Result>;
}

/** Queries keep to what SQLite and PostgreSQL share. */
export type Sql = Kysely<Tables>;
