import {
    setImmediate as nextTurn,
    setTimeout as sleep,
} from "node:timers/promises";

/**
 * Returns a function that asks for the task to run. Requests that come while it runs, or within
 * `pauseMs` after, are all served by one more run. The task must not reject.
 */
export function coalesce(task: () => Promise<void>, pauseMs = 0): () => void {
    let requests = 0;

    async function run(): Promise<void> {
        do {
            await nextTurn();
            const served = requests;
            await task();
            if (pauseMs > 0) await sleep(pauseMs, undefined, { ref: false });
            requests -= served;
        } while (requests > 0);
    }

    return () => {
        requests += 1;
        if (requests === 1) void run();
    };
}
