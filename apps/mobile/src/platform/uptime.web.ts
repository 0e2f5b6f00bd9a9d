import type { Uptime } from "@ems/client/platform";

// A page has only its own stopwatch, which says nothing about any other page's.
const source = crypto.randomUUID();

export function uptime(): Promise<Uptime> {
    return Promise.resolve({ ms: performance.now(), source });
}
