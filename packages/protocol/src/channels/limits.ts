import { DAY_MS, MIB, SECOND_MS } from "../limits.ts";

export const CHANNEL_LIMITS = {
    /** Tokens sent for one post, the most used first. */
    reactionKinds: 64,
    recordHeaderBytes: 1024,
    recordsPerPage: 500,
    recordsPerPublish: 25,
    /** The least time between re-keys that only tidy up after leavers and ended links. */
    routineRekeyMs: DAY_MS,
    seatsPerEntry: 250,
    /** Posts in one request for totals, or one report of views. */
    talliesPerRequest: 100,
    tallyIntervalMs: SECOND_MS,
    wrapsBytes: 16 * MIB,
} as const;
