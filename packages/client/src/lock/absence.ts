import { MINUTE_MS, SECOND_MS } from "@ems/protocol";

import type { Clock, Platform, Uptime } from "../platform.ts";
import type { Lifetime } from "../support/lifetime.ts";

const ERRAND_GRACE_MS = 5 * MINUTE_MS;
/** A picker hands over its result a moment before the app is back in front. */
const RETURN_GRACE_MS = 3 * SECOND_MS;
/** Two clocks read a moment apart differ a little, and so does a clock that was corrected. */
const DRIFT_MS = 2 * SECOND_MS;

export interface AbsenceHooks {
    /** Whether the app is out of use, or is back and has not yet been cleared to stay open. */
    cover(covered: boolean): void;
    /** The lock's own prompt counts as an errand. */
    isPrompting(): boolean;
    /** The user went away by themselves. */
    onLeave(): void;
    onOverstay(): void;
    timeoutMs(): number;
}

interface Absence {
    cancelTimer?: () => void;
    graceMs: number;
    leftAt: number;
    uptime: Promise<undefined | Uptime>;
}

/** Times each stay in the background. Returns a check, for when timers may have been frozen. */
export function watchAbsence(
    { clock, presence }: Platform,
    lifetime: Lifetime,
    hooks: AbsenceHooks,
): () => Promise<void> {
    let current: Absence | undefined;

    const allowedMs = ({ graceMs }: Absence): number =>
        Math.max(graceMs, hooks.timeoutMs());

    async function check(absence = current): Promise<void> {
        if (!absence) return;
        absence.cancelTimer?.();
        const leftMs =
            allowedMs(absence) > 0
                ? allowedMs(absence) - (await timeAway(clock, absence))
                : 0;
        if (leftMs <= 0) hooks.onOverstay();
        else if (absence === current)
            absence.cancelTimer = lifetime.after(leftMs, check);
    }

    async function leave(isErrand: boolean): Promise<void> {
        current = {
            graceMs: isErrand ? ERRAND_GRACE_MS : 0,
            leftAt: clock.now(),
            uptime: readUptime(clock),
        };
        if (!isErrand) hooks.onLeave();
        await check();
    }

    /** As after sharing to another app: the errand is over and the user has stayed away. */
    async function endErrand(absence: Absence): Promise<void> {
        const graceMs = clock.now() - absence.leftAt + RETURN_GRACE_MS;
        absence.graceMs = Math.min(absence.graceMs, graceMs);
        await check();
    }

    async function comeBack(): Promise<void> {
        const absence = current;
        current = undefined;
        await check(absence);
        if (presence.getState().visibility === "foreground") hooks.cover(false);
    }

    lifetime.onEnd(
        presence.subscribe(({ errands, visibility }, before) => {
            lifetime.background(async () => {
                if (visibility === "foreground") {
                    if (before.visibility !== "foreground") await comeBack();
                    return;
                }
                hooks.cover(true);
                if (current) {
                    if (errands === 0 && before.errands > 0)
                        await endErrand(current);
                } else if (visibility === "background") {
                    await leave(errands > 0 || hooks.isPrompting());
                }
            });
        }),
    );
    return () => check();
}

function readUptime(clock: Clock): Promise<undefined | Uptime> {
    return clock.uptime().catch(() => undefined);
}

/** The wall clock counts time asleep. Uptime shows whether it was set back, which locks at once. */
async function timeAway(clock: Clock, absence: Absence): Promise<number> {
    const [before, now] = await Promise.all([
        absence.uptime,
        readUptime(clock),
    ]);
    if (!before || !now) return Infinity;
    const awakeMs = now.ms - before.ms;
    const wallMs = clock.now() - absence.leftAt;
    return wallMs < awakeMs - DRIFT_MS ? Infinity : Math.max(wallMs, awakeMs);
}
