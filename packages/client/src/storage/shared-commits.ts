import type { Transaction } from "./storage.ts";

// Small enough that the first are on their way while the rest are stored.
const WRITES_PER_COMMIT = 50;

export interface Writes {
    write: Write;
    /**
     * As `write`, but those that wait next to each other share one flush to disk. The work may run
     * twice, and must not rely on the after-commit effects of its neighbours.
     */
    writeShared: Write;
}

interface Batch {
    committed: boolean;
    finished: Promise<void>;
    works: Work<void>[];
}

type Work<T> = (tx: Transaction) => Promise<T>;

type Write = <T>(work: Work<T>) => Promise<T>;

export function shareCommits(writeAlone: Write): Writes {
    /** The last in the queue, while it has not begun. Joining any other would change the order. */
    let joinable: Batch | undefined;

    const write: Write = (work) => {
        joinable = undefined;
        return writeAlone(work);
    };

    function openBatch(): Batch {
        const batch: Batch = {
            committed: false,
            finished: write(async (tx) => {
                if (joinable === batch) joinable = undefined;
                tx.afterCommit(() => (batch.committed = true));
                for (const work of batch.works) await work(tx);
            }).finally(() => {
                if (joinable === batch) joinable = undefined;
            }),
            works: [],
        };
        return batch;
    }

    return {
        write,
        async writeShared<T>(work: Work<T>): Promise<T> {
            if (joinable?.works.length === WRITES_PER_COMMIT)
                joinable = undefined;
            const batch = (joinable ??= openBatch());
            let result: T | undefined;
            batch.works.push(async (tx) => {
                result = await work(tx);
            });
            try {
                await batch.finished;
                return result as T;
            } catch (error) {
                if (batch.committed || batch.works.length === 1) throw error;
                // One of them was at fault, and must not take the others with it.
                return write(work);
            }
        },
    };
}
