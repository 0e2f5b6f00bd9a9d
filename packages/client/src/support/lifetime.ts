import { ClientError, failureCode, isTransient } from "../errors.ts";

/** Owns timers, listeners and background work, and ends them together: on lock, for one. */
export interface Lifetime {
    /** Runs `task` once, and returns how to cancel it. */
    after(delayMs: number, task: () => unknown): () => void;
    /** Runs without being awaited. A failure that waiting would not cure is reported. */
    background(task: () => unknown): void;
    /** Makes a trigger that never runs `task` twice at once, and runs it again if fired meanwhile. */
    coalesce(task: () => Promise<unknown>): () => void;
    end(): void;
    isOver(): boolean;
    onEnd(cleanUp: () => void): void;
    /** Rejects with `closed` if the lifetime ends first. */
    sleep(delayMs: number): Promise<void>;
}

export function createLifetime(report: (error: unknown) => void): Lifetime {
    const cleanUps = new Set<() => void>();
    let over = false;

    async function guarded(task: () => unknown): Promise<void> {
        try {
            if (!over) await task();
        } catch (error) {
            const expected =
                isTransient(error) || failureCode(error) === "unauthorized";
            if (!over && !expected) report(error);
        }
    }

    function onEnd(cleanUp: () => void): void {
        if (over) cleanUp();
        else cleanUps.add(cleanUp);
    }

    function timer(
        delayMs: number,
        onTime: () => void,
        onCancel?: () => void,
    ): () => void {
        const handle = setTimeout(() => {
            cleanUps.delete(cancel);
            onTime();
        }, delayMs);
        function cancel(): void {
            clearTimeout(handle);
            cleanUps.delete(cancel);
            onCancel?.();
        }
        onEnd(cancel);
        return cancel;
    }

    return {
        after: (delayMs, task) => timer(delayMs, () => void guarded(task)),
        background: (task) => void guarded(task),
        coalesce(task) {
            let requests = 0;
            async function serve(): Promise<void> {
                while (requests > 0) {
                    const served = requests;
                    await guarded(task);
                    requests -= served;
                }
            }
            return () => {
                requests += 1;
                if (requests === 1) void serve();
            };
        },
        end() {
            over = true;
            for (const cleanUp of [...cleanUps]) cleanUp();
            cleanUps.clear();
        },
        isOver: () => over,
        onEnd,
        sleep: (delayMs) =>
            new Promise((resolve, reject) => {
                timer(delayMs, resolve, () => {
                    reject(new ClientError("closed"));
                });
            }),
    };
}
