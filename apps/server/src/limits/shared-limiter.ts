import { sql } from "kysely";
import { createHmac } from "node:crypto";

import type { Sql } from "../database/database.ts";
import type { Services } from "../services.ts";
import type { Limiter } from "./limiter.ts";

import { openLine } from "../database/postgres-line.ts";
import { createLocalLimiter, tooMany } from "./limiter.ts";

/** Unlogged, so it is in no log, replica or flush to disk. A crash of PostgreSQL empties it. */
const CREATE_TABLE = sql`create unlogged table if not exists allowances (
    key bytea primary key, at float8 not null, spent float8 not null, "fullAt" float8 not null
)`;

/** With $1 the key, $2 the time, $3 the cost, $4 the rate's count and $5 its period. */
const SPENT =
    "greatest(0, old.spent - greatest(0, $2 - old.at) * $4 / $5) + $3";
const TAKE = `with taken as (
    insert into allowances as old
    select $1::bytea, $2::float8, $3::float8, $2 + $5::float8 where $3 <= $4::float8
    on conflict (key) do update
    set at = greatest(old.at, $2), spent = ${SPENT}, "fullAt" = excluded."fullAt"
    where ${SPENT} <= $4
    returning 1
)
select coalesce((select ${SPENT} from allowances old where key = $1), $3) as spent
where not exists (select from taken)`;

/** Two nodes that sweep at once do not wait for each other. */
const SWEEP = `delete from allowances where key in (
    select key from allowances where "fullAt" < $1 for update skip locked
)`;

export async function createAllowances(writer: Sql): Promise<void> {
    await CREATE_TABLE.execute(writer);
}

/**
 * Token buckets in PostgreSQL, which every node spends from. They have a connection of their own and
 * take no part in the write lock, so a job may spend, and what it spent stays spent if it fails.
 */
export function createSharedLimiter(
    url: string,
    { log, now, settings }: Pick<Services, "log" | "now" | "settings">,
): Limiter {
    const { end, query } = openLine(url, log);
    const local = createLocalLimiter(now);
    return {
        close: end,
        async sweep() {
            await query(SWEEP, [now()]);
        },
        async take(rate, key, cost = 1) {
            if (rate.perNode) return local.take(rate, key, cost);
            // Keys are IP addresses and ids.
            const hash = createHmac("sha256", settings.EMS_SECRET ?? "")
                .update(`allowance\n${rate.what}\n${key}`)
                .digest();
            const values = [hash, now(), cost, rate.count, rate.perMs];
            const { rows } = await query<{ spent: number }>(TAKE, values);
            if (rows[0]) throw tooMany(rate, rows[0].spent);
        },
    };
}
