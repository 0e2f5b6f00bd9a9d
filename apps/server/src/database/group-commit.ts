import { ProtocolError } from "@ems/protocol";
import { setImmediate as nextTurn } from "node:timers/promises";

import type { Database, Sql } from "./database.ts";

const JOBS_PER_COMMIT = 1000;

export interface TransactionControl {
    begin: Step;
    commit: Step;
    releaseSavepoint: () => void;
    /** Does nothing if the database has already rolled back by itself. */
    rollback: () => void;
    rollbackToSavepoint: Step;
    savepoint: () => void;
}

interface Job {
    reject: (error: unknown) => void;
    /** Resolves to what tells the caller, which must wait for the commit. */
    run: () => Promise<() => void>;
}

type Step = () => Promise<void> | void;

/** The jobs of one turn of the event loop share a transaction, and so one flush to disk. */
export function createGroupCommit(
    sql: Sql,
    control: TransactionControl,
    jobsPerCommit = JOBS_PER_COMMIT,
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
        const settle = await run().catch(async (error: unknown) => {
            try {
                await control.rollbackToSavepoint();
            } catch (lost) {
                // Every job is told this. A full disk's error is worth it, but a refusal is one caller's.
                throw error instanceof ProtocolError ? lost : error;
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
            await control.begin();
            const outcomes = [];
            for (const job of jobs) outcomes.push(await attempt(job));
            await control.commit();
            for (const settle of outcomes) settle();
        } catch (error) {
            // Those that wait behind them fail too, so that none overtakes one that is tried again.
            for (const { reject } of [...jobs, ...queue.splice(0)])
                reject(error);
            control.rollback();
        }
    }

    async function drain(): Promise<void> {
        do {
            await nextTurn();
            for (const task of tasks.splice(0)) await task();
            if (queue.length > 0) await commit(queue.splice(0, jobsPerCommit));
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
