import type { Core } from "../core.ts";

import { failureCode, isTransient, retryAfterMs } from "../errors.ts";
import { backoffMs } from "../support/backoff.ts";
import { isConflict } from "./host.ts";

/** The account lost its place or a right while this ran. The relay says so separately. */
const OVERTAKEN = ["forbidden", "not_found", "taken_down"];

/**
 * Makes a trigger for background work on a conversation. The work never runs twice at once for one
 * conversation, and is tried again while the socket is open. A new socket starts everything afresh.
 */
export function triggerFor(
    { connection, lifetime }: Core,
    work: (id: string) => Promise<void>,
): (id: string) => void {
    const triggers = new Map<string, () => void>();

    function make(id: string): () => void {
        let failures = 0;
        const trigger = lifetime.coalesce(async () => {
            if (connection.state.getState().status !== "online") return;
            try {
                await work(id);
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
        triggers.set(id, trigger);
        return trigger;
    }

    return (id) => {
        (triggers.get(id) ?? make(id))();
    };
}
