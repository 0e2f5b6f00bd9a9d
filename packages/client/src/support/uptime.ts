import type { Uptime } from "../platform.ts";

/** The time that has certainly passed. After a reboot, that is the time since the reboot. */
export function leastTimeBetween(earlier: Uptime, later: Uptime): number {
    if (earlier.source !== later.source) return 0;
    return later.ms >= earlier.ms ? later.ms - earlier.ms : later.ms;
}
