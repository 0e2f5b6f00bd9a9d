import type { DialectAdapter, PostgresPoolClient } from "kysely";
import type { Logger } from "pino";

import { noop } from "es-toolkit";
import { Kysely, PostgresAdapter, PostgresDialect } from "kysely";

import type { Database, Sql } from "./database.ts";
import type { TransactionControl } from "./group-commit.ts";
import type { Connection, Line, Query } from "./postgres-line.ts";

import { ROWS_PER_PAGE } from "./database.ts";
import { createGroupCommit } from "./group-commit.ts";
import { connect, openLine } from "./postgres-line.ts";

/** Other nodes wait for a commit, and past 64 savepoints PostgreSQL slows every reader down. */
const JOBS_PER_COMMIT = 60;
const WRITE_LOCK = 0x656d73;

class Dialect extends PostgresDialect {
    override createAdapter(): DialectAdapter {
        return new UnlockedAdapter();
    }
}

/** The write lock already keeps migrations apart. */
class UnlockedAdapter extends PostgresAdapter {
    override acquireMigrationLock = (): Promise<void> => Promise.resolve();
    override releaseMigrationLock = (): Promise<void> => Promise.resolve();
}

/**
 * Keeps SQLite's promises, so that no feature needs to know which database it is on. Every commit of
 * every node holds one lock, so jobs run one after another and none is ever retried. Reads take no
 * lock and share one connection, so a later read never answers first or with older rows.
 */
export async function openPostgres(
    url: string,
    log: Logger,
): Promise<Database> {
    const reader = openLine(url, log);
    const writer = openLine(url, log);
    await requireFitness(reader).catch(async (error: unknown) => {
        await reader.end();
        throw error;
    });
    const { query, ...control } = controlTransactions(writer);
    const { idle, write } = createGroupCommit(
        withKysely(query),
        control,
        JOBS_PER_COMMIT,
    );

    return {
        async close() {
            await idle();
            await Promise.all([reader.end(), writer.end()]);
        },
        read: withKysely(reader.query),
        // Deleted rows are left to autovacuum.
        scrub: () => Promise.resolve(),
        async snapshot(job) {
            const { end, query } = await connect(url);
            try {
                await query("begin isolation level repeatable read read only");
                await job((table) => pagesOf(query, table));
            } finally {
                await end();
            }
        },
        write,
    };
}

function controlTransactions(
    line: Line,
): TransactionControl & { query: Query } {
    let held: Connection | undefined;
    /** Nobody waits for a savepoint until the commit, which saves two round trips a job. */
    let savepoints: Promise<unknown>[] = [];

    const query: Query = (text, values) =>
        held?.query(text, values) ??
        Promise.reject(new Error("The transaction is over"));

    const sendAhead = (text: string) => (): void => {
        const answer = query(text);
        answer.catch(noop);
        savepoints.push(answer);
    };

    return {
        async begin() {
            held = await line.hold();
            savepoints = [];
            await query(
                `begin isolation level read committed; select pg_advisory_xact_lock(${WRITE_LOCK})`,
            );
        },
        async commit() {
            await Promise.all(savepoints);
            // After a failed statement, PostgreSQL answers a commit with a rollback and no error.
            const { command } = await query("commit");
            if (command !== "COMMIT")
                throw new Error("The transaction was rolled back");
            held = undefined;
        },
        query,
        releaseSavepoint: sendAhead("release job"),
        rollback() {
            // Whatever state the connection is in, ending it undoes the transaction.
            void held?.end();
            held = undefined;
        },
        async rollbackToSavepoint() {
            await query("rollback to job");
        },
        savepoint: sendAhead("savepoint job"),
    };
}

async function* pagesOf(query: Query, table: string): AsyncIterable<object[]> {
    await query(`declare pages cursor for select * from "${table}"`);
    for (;;) {
        const { rows } = await query(`fetch ${ROWS_PER_PAGE} from pages`);
        if (rows.length === 0) break;
        yield rows;
    }
    await query("close pages");
}

async function requireFitness({ query }: Line): Promise<void> {
    const { rows } = await query<{ isDurable: boolean; sortsBytes: boolean }>(
        `select 'B' < 'a' and getdatabaseencoding() = 'UTF8' as "sortsBytes",
            current_setting('synchronous_commit') <> 'off' as "isDurable"`,
    ).catch((cause: unknown) => {
        const { code, message } = cause as NodeJS.ErrnoException;
        throw new Error(`EMS_DATABASE_URL: ${message || code}`, { cause });
    });
    // Paging compares text in SQL and in JavaScript, and the two must agree.
    if (!rows[0]?.sortsBytes) {
        throw new Error(
            "EMS_DATABASE_URL: Make the database with createdb --locale=C --encoding=UTF8 --template=template0",
        );
    }
    if (!rows[0].isDurable) {
        throw new Error(
            "EMS_DATABASE_URL: Turn synchronous_commit on, or a crash would lose acknowledged messages",
        );
    }
}

function withKysely(query: Query): Sql {
    const client = { query, release: noop } as unknown as PostgresPoolClient;
    return new Kysely({
        dialect: new Dialect({
            pool: {
                connect: () => Promise.resolve(client),
                end: () => Promise.resolve(),
                options: {},
            },
        }),
    });
}
