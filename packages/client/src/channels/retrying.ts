import type { Core } from "../core.ts";

import { isConflict } from "../charters/host.ts";
import { failureCode, isTransient, retryAfterMs } from "../errors.ts";
import { backoffMs } from "../support/backoff.ts";

/** The account lost the channel or a right while this ran. The relay says so separately. */
const OVERTAKEN = ["forbidden", "not_found", "taken_down"];

/**
 * Makes a trigger for background work on a channel. The work never runs twice at once for one
 * channel, and is tried again while the socket is open. A new socket starts everything afresh.
 */
export function triggerFor(
    { connection, lifetime }: Core,
    work: (channelId: string) => Promise<void>,
): (channelId: string) => void {
    const triggers = new Map<string, () => void>();

    function make(channelId: string): () => void {
        let failures = 0;
        const trigger = lifetime.coalesce(async () => {
            if (connection.state.getState().status !== "online") return;
            try {
                await work(channelId);
                failures = 0;
            } catch (error) {
                if (OVERTAKEN.includes(failureCode(error))) return;
                if (!isTransient(error) && !isConflict(error)) throw error;
                lifetime.after(
                    retryAfterMs(error) ?? backoffMs(failures),
                    trigger,
                );
                failures += 1;
            }
        });
        triggers.set(channelId, trigger);
        return trigger;
    }

    return (channelId) => {
        (triggers.get(channelId) ?? make(channelId))();
    };
}
