import { SECOND_MS } from "@ems/protocol";

import type { Clock, Platform } from "../platform.ts";
import type { Database, Sql } from "../storage/database.ts";
import type { Transaction } from "../storage/storage.ts";
import type { Subscribe } from "../support/emitter.ts";
import type { Lifetime } from "../support/lifetime.ts";
import type { MessageKey } from "../timeline/messages.ts";

import { removeCopies } from "../outbox/jobs.ts";
import { createEmitter } from "../support/emitter.ts";
import { leastTimeBetween } from "../support/uptime.ts";
import { BURNED_BODY } from "../timeline/messages.ts";

/** Two clocks read a moment apart differ a little, and so does a clock that was corrected. */
const DRIFT_MS = 2 * SECOND_MS;
const SAVE_READING_EVERY_MS = 5 * SECOND_MS;

/** The row stays, with no body, so that no copy of the message can take its place. */
const ASHES = { blob: null, burn_at: null, sealed: BURNED_BODY, unread: 0 };

/** Burns messages when their time comes. It needs no key, so it also runs while the app is locked. */
export interface Burner {
    /** For a message whose time had already passed when this device learned of it. */
    burnNow(tx: Transaction, key: MessageKey): Promise<void>;
    onBurned: Subscribe<MessageKey[]>;
    /** Call in the transaction that sets a `burnAt`, before setting it. */
    prepare(tx: Transaction): Promise<void>;
    /** Burns what is due, and keeps watch over the rest. */
    sweep(): Promise<void>;
}

export function createBurner(
    { clock, presence }: Platform,
    lifetime: Lifetime,
    currentDatabase: () => Database | undefined,
): Burner {
    const burned = createEmitter<MessageKey[]>();
    let cancelWatch: (() => void) | undefined;

    function sweepIn(delayMs: number): void {
        cancelWatch?.();
        cancelWatch = lifetime.after(delayMs, sweep);
    }

    async function sweep(): Promise<void> {
        const database = currentDatabase();
        if (!database) return;
        const keys = await database.write(async (sql) => {
            const next = await nextDeadline(sql);
            if (next === null) return [];
            // At least once a second, since timers do not follow the clock through sleep or changes.
            const leftMs = next - clock.now();
            sweepIn(leftMs > 0 ? Math.min(leftMs, SECOND_MS) : SECOND_MS);
            await checkClock(sql, clock);
            return burnDue(sql, clock.now());
        });
        if (keys.length === 0) return;
        burned.emit(keys);
        sweepIn(0);
        await database.scrub();
    }

    lifetime.onEnd(
        presence.subscribe(() => {
            lifetime.background(sweep);
        }),
    );

    return {
        async burnNow(tx, { conversationId, id }) {
            await tx.sql
                .updateTable("messages")
                .set(ASHES)
                .where("conversation_id", "=", conversationId)
                .where("id", "=", id)
                .execute();
            await removeCopies(tx.sql, { conversationId, id });
            tx.touch(conversationId, id);
            tx.scrub();
        },
        onBurned: burned.on,
        async prepare(tx) {
            await checkClock(tx.sql, clock);
            tx.afterCommit(() => {
                sweepIn(0);
            });
        },
        sweep,
    };
}

async function burnDue(sql: Sql, now: number): Promise<MessageKey[]> {
    const keys = await sql
        .updateTable("messages")
        .set(ASHES)
        .where("burn_at", "<=", now)
        .returning(["conversation_id as conversationId", "id"])
        .execute();
    for (const key of keys) await removeCopies(sql, key);
    return keys;
}

/** If the clock was set back, nothing tells how long the running timers have left, so they end. */
async function checkClock(sql: Sql, clock: Clock): Promise<void> {
    const uptime = await clock.uptime();
    const at = clock.now();
    const last = await sql
        .selectFrom("clock_reading")
        .selectAll()
        .executeTakeFirst();
    if (last) {
        const earlier = { ms: last.uptime_ms, source: last.uptime_source };
        const passedMs = at - last.at;
        if (passedMs < leastTimeBetween(earlier, uptime) - DRIFT_MS) {
            await sql
                .updateTable("messages")
                .set({ burn_at: 0 })
                .where("burn_at", "is not", null)
                .execute();
        } else if (passedMs < SAVE_READING_EVERY_MS) return;
    }
    await sql
        .replaceInto("clock_reading")
        .values({
            at,
            id: 1,
            uptime_ms: uptime.ms,
            uptime_source: uptime.source,
        })
        .execute();
}

async function nextDeadline(sql: Sql): Promise<null | number> {
    const { next } = await sql
        .selectFrom("messages")
        .select(({ fn }) => fn.min<null | number>("burn_at").as("next"))
        .where("burn_at", "is not", null)
        .executeTakeFirstOrThrow();
    return next;
}
