import { SECOND_MS } from "@ems/protocol";
import { z } from "zod";

import type { Platform } from "../platform.ts";

import { leastTimeBetween } from "../support/uptime.ts";
import { secretSlot } from "./secret-slot.ts";

/** This wrong try starts the first wait. */
export const TRIES_BEFORE_WAIT = 5;
export const TRIES_BEFORE_ERASE = 10;
const FIRST_WAIT_MS = 30 * SECOND_MS;

const recordSchema = z.object({
    at: z.object({ ms: z.number(), source: z.string() }),
    /** What was left to wait at that uptime. */
    waitMs: z.number(),
    wrongTries: z.int(),
});

/** The count of wrong tries and the wait, kept in the secure store. It never reads the wall clock. */
export interface BackOff {
    /** Records a try as wrong. Call it before checking, so that killing the app takes nothing back. */
    charge(before: Standing): Promise<Standing>;
    /** Also saves how much of the wait has been served. */
    read(): Promise<Standing>;
    reset(): Promise<Standing>;
}

export interface Standing {
    waitMs: number;
    wrongTries: number;
}

export const CLEAN_STANDING: Standing = { waitMs: 0, wrongTries: 0 };

export function createBackOff({ clock, secrets }: Platform): BackOff {
    const slot = secretSlot(secrets, "tries.v1", recordSchema);
    return {
        async charge(before) {
            const wrongTries = before.wrongTries + 1;
            const standing = { waitMs: waitAfter(wrongTries), wrongTries };
            await slot.write({ ...standing, at: await clock.uptime() });
            return standing;
        },
        async read() {
            const saved = await slot.read();
            if (!saved) return CLEAN_STANDING;
            const at = await clock.uptime();
            const standing = {
                waitMs: Math.max(
                    0,
                    saved.waitMs - leastTimeBetween(saved.at, at),
                ),
                wrongTries: saved.wrongTries,
            };
            if (saved.waitMs > 0) await slot.write({ ...standing, at });
            return standing;
        },
        async reset() {
            await slot.delete();
            return CLEAN_STANDING;
        },
    };
}

export function waitAfter(wrongTries: number): number {
    const doublings = wrongTries - TRIES_BEFORE_WAIT;
    return doublings < 0 ? 0 : FIRST_WAIT_MS * 2 ** doublings;
}
