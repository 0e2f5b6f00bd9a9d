import { randomUUID } from "node:crypto";
import { inject } from "vitest";

import { connect } from "../../src/database/postgres-line.ts";

/** A database on the run's PostgreSQL, or nothing if this run is on SQLite. */
export async function createDatabase(options = "strategy file_copy") {
    const server = inject("postgresUrl");
    if (!server) return undefined;
    const name = `ems_${randomUUID().replaceAll("-", "")}`;
    const url = new URL(name, server).href;
    await withConnection(server, (query) =>
        query(`create database ${name} ${options}`),
    );
    return {
        drop: () =>
            withConnection(server, (query) =>
                query(`drop database if exists ${name} with (force)`),
            ),
        /** Takes SQL as it is written for SQLite: `?` for values, and names without quotes. */
        query: async (text, ...values) =>
            (
                await withConnection(url, (query) =>
                    query(translate(text), values),
                )
            ).rows,
        /** Every value of every row, end to end. */
        storedBytes: () => withConnection(url, readEverything),
        url,
    };
}

async function readEverything(query) {
    const tables = await query(
        "select tablename from pg_tables where schemaname = 'public'",
    );
    const answers = await Promise.all(
        tables.rows.map(({ tablename }) =>
            query(`select * from "${tablename}"`),
        ),
    );
    return Buffer.concat(
        answers
            .flatMap(({ rows }) => rows.flatMap(Object.values))
            .map((value) =>
                Buffer.isBuffer(value) ? value : Buffer.from(String(value)),
            ),
    );
}

function translate(text) {
    let count = 0;
    return text.replace(/'[^']*'|"[^"]*"|\?|\b[a-z]+[A-Z]\w*/g, (word) => {
        if (word === "?") return `$${++count}`;
        return /^['"]/.test(word) ? word : `"${word}"`;
    });
}

async function withConnection(url, job) {
    const { end, query } = await connect(url);
    return job(query).finally(end);
}
