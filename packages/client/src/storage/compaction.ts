import { SECOND_MS } from "@ems/protocol";

import type { Platform } from "../platform.ts";
import type { Lifetime } from "../support/lifetime.ts";
import type { Database } from "./database.ts";

/** Rewriting costs as much as the file is large, so a larger one waits longer: 5 s a megabyte. */
const WAIT_PER_PAGE_MS = 20;
/** For what an earlier run left, which short visits would otherwise never get to. */
const LONGEST_WAIT_AT_START_MS = 15 * SECOND_MS;

/**
 * When SQLite moves rows between pages it leaves pieces of them behind, even with `secure_delete`.
 * So, some time after each scrub, the whole file is written afresh. Leaving the app ends the wait,
 * since a suspended app runs no timers.
 */
export function keepCompacted(
    database: Database,
    lifetime: Lifetime,
    presence: Platform["presence"],
): void {
    let isPlanned = false;

    async function compactIfDue(): Promise<void> {
        if ((await database.pagesToCompact()) > 0) await database.compact();
    }

    async function plan(longestWaitMs: number): Promise<void> {
        const pages = await database.pagesToCompact();
        if (pages === 0 || isPlanned) return;
        isPlanned = true;
        const waitMs = Math.min(pages * WAIT_PER_PAGE_MS, longestWaitMs);
        lifetime.after(waitMs, () => {
            isPlanned = false;
            return compactIfDue();
        });
    }

    lifetime.onEnd(
        presence.subscribe(({ errands, visibility }) => {
            if (visibility !== "background" || errands > 0) return;
            lifetime.background(compactIfDue);
        }),
    );
    database.onScrub(() => {
        lifetime.background(() => plan(Infinity));
    });
    lifetime.background(() => plan(LONGEST_WAIT_AT_START_MS));
}
