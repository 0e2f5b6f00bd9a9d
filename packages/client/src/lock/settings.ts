import { HOUR_MS, MINUTE_MS } from "@ems/protocol";
import { z } from "zod";

export const LOCK_TIMEOUTS_MS = [
    0,
    MINUTE_MS,
    5 * MINUTE_MS,
    15 * MINUTE_MS,
    HOUR_MS,
];

export const lockSettingsSchema = z.object({
    eraseAfterTries: z.boolean(),
    shuffleKeypad: z.boolean(),
    /** How long the user may be away before the app locks. */
    timeoutMs: z.literal(LOCK_TIMEOUTS_MS),
});

export type LockSettings = z.infer<typeof lockSettingsSchema>;

export const DEFAULT_SETTINGS: LockSettings = {
    eraseAfterTries: false,
    shuffleKeypad: false,
    timeoutMs: MINUTE_MS,
};

/** Anything that weakens the lock does, and so does arming the erase, which can destroy chats. */
export function needsPin(before: LockSettings, after: LockSettings): boolean {
    return (
        after.timeoutMs > before.timeoutMs ||
        after.eraseAfterTries !== before.eraseAfterTries ||
        (before.shuffleKeypad && !after.shuffleKeypad)
    );
}
