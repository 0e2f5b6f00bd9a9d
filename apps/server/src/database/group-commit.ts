import { setImmediate as nextTurn } from "node:timers/promises";

import type { Database, Sql } from "./database.ts";

const JOBS_PER_COMMIT = 1000;

export interface TransactionControl {
    begin: () => void;
    commit: () => void;
    releaseSavepoint: () => void;
    /** Does nothing if the database has already rolled back by itself. */
    rollback: () => void;
    rollbackToSavepoint: () => void;
    savepoint: () => void;
}

interface Job {
    reject: (error: unknown) => void;
    /** Resolves to what tells the caller, which must wait for the commit. */
    run: () => Promise<() => void>;
}

/** The jobs of one turn of the event loop share a transaction, and so one flush to disk. */
export function createGroupCommit(
    sql: Sql,
    control: TransactionControl,
): Pick<Database, "write"> & {
    /** Runs the task outside any transaction, and holds later jobs back until it ends. */
    betweenCommits: (task: () => Promise<void>) => Promise<void>;
    idle: () => Promise<void>;
} {
    const tasks: (() => Promise<void>)[] = [];
    const queue: Job[] = [];
    let draining: Promise<void> | undefined;

    async function attempt({ reject, run }: Job): Promise<() => void> {
        control.savepoint();
        const settle = await run().catch((error: unknown) => {
            try {
                control.rollbackToSavepoint();
            } catch {
                // A full disk ends the whole transaction, and its error is the one worth reporting.
                throw error;
            }
            return () => {
                reject(error);
            };
        });
        control.releaseSavepoint();
        return settle;
    }

    async function commit(jobs: Job[]): Promise<void> {
        try {
            control.begin();
            const outcomes = [];
            for (const job of jobs) outcomes.push(await attempt(job));
            control.commit();
            for (const settle of outcomes) settle();
        } catch (error) {
            for (const { reject } of jobs) reject(error);
            control.rollback();
        }
    }

    async function drain(): Promise<void> {
        do {
            await nextTurn();
            for (const task of tasks.splice(0)) await task();
            if (queue.length > 0)
                await commit(queue.splice(0, JOBS_PER_COMMIT));
        } while (queue.length + tasks.length > 0);
        draining = undefined;
    }

    return {
        betweenCommits: (task) =>
            new Promise((resolve, reject) => {
                tasks.push(() => task().then(resolve, reject));
                draining ??= drain();
            }),
        async idle() {
            while (draining) await draining;
        },
        write: (job) =>
            new Promise((resolve, reject) => {
                queue.push({
                    reject,
                    async run() {
                        const result = await job(sql);
                        return () => {
                            resolve(result);
                        };
                    },
                });
                draining ??= drain();
            }),
    };
}
