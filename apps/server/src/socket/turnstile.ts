/** Runs a task when its turn comes, and settles as the task does. */
export type Turnstile = (task: () => Promise<void>) => Promise<void>;

/**
 * Lets a few tasks run at once, and takes the newest of those that wait. When a crowd comes back
 * faster than it can be let in, the oldest are about to give up: served in order, each would leave
 * just as its turn came, and nobody would get in.
 */
export function createTurnstile(atOnce: number): Turnstile {
    const waiting: (() => void)[] = [];
    let free = atOnce;
    return async (task) => {
        if (free > 0) free -= 1;
        else await new Promise<void>((resolve) => waiting.push(resolve));
        try {
            await task();
        } finally {
            const next = waiting.pop();
            if (next) next();
            else free += 1;
        }
    };
}
