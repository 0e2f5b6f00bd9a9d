import type { FailureCode } from "../errors.ts";
import type { Transaction } from "../storage/storage.ts";
import type { Job } from "./jobs.ts";

/**
 * Carries one kind of job to the server. After a crash or a lost reply a job is delivered again,
 * so doing it twice must be harmless.
 */
export interface Courier<Payload> {
    /**
     * Sends the first job, and as many after it as suits. A transient error is retried with
     * back-off; a refusal fails the first job, with its code as the reason.
     */
    deliver(jobs: [Job<Payload>, ...Job<Payload>[]]): Promise<Delivery>;
    /** Stored with each job. */
    name: string;
    /** Undoes whatever was shown in advance. */
    onFailed?(
        tx: Transaction,
        job: Job<Payload>,
        reason: FailureCode,
    ): Promise<void>;
}

export type Delivery =
    /** Nothing can go until something changes. Whatever changes it calls `outbox.wake`. */
    | "held"
    | {
          /** How many of the jobs, from the first, the server now has. */
          count: number;
          /** Runs in the transaction that removes them. */
          settle?(tx: Transaction): Promise<void>;
      };
