import { DAY_MS, MINUTE_MS } from "@ems/protocol";
import { takeWhile } from "es-toolkit";

import type { FailureCode } from "../errors.ts";
import type { Connection } from "../network/connection.ts";
import type { Clock } from "../platform.ts";
import type { Storage, Transaction } from "../storage/storage.ts";
import type { Lifetime } from "../support/lifetime.ts";
import type { MessageKey } from "../timeline/messages.ts";
import type { Courier } from "./courier.ts";
import type { Job, NewJob } from "./jobs.ts";

import { failureCode, isTransient, retryAfterMs } from "../errors.ts";
import { backoffMs } from "../support/backoff.ts";
import { createEmitter } from "../support/emitter.ts";
import {
    appendMessage,
    findMessage,
    removeMessage,
} from "../timeline/messages.ts";
import {
    addJob,
    completeJobs,
    failJob,
    readJobs,
    readWaitingConversations,
    removeJobs,
} from "./jobs.ts";

const JOBS_PER_DELIVERY = 100;
const GATHER_MS = 100;
const GIVE_UP_AFTER_MS = DAY_MS;

/** Everything that waits to be sent. It survives restarts, and keeps each conversation in order. */
export interface Outbox {
    /** Removes a message that has not been sent, with its job. */
    discard(conversationId: string, messageId: string): Promise<void>;
    /** Resolves when nothing is on its way: all is sent, or waits for the network or the user. */
    idle(): Promise<void>;
    /** Runs in the transaction that discards a message. The relay may have it, its answer lost. */
    onDiscard(listener: DiscardListener): void;
    /** Adds a courier, and returns how to queue a job for it. */
    register<Payload>(courier: Courier<Payload>): Enqueue<Payload>;
    /** Queues a failed message again, at the end of its conversation. */
    retry(conversationId: string, messageId: string): Promise<void>;
    /** Call once every courier is registered. */
    start(): void;
    /** Sets what puts a message's blob on the server, just before each try at sending the message. */
    uploadWith(upload: Upload): void;
    wake(conversationId: string): void;
}

type DiscardListener = (tx: Transaction, key: MessageKey) => Promise<void>;

type Enqueue<Payload> = (
    tx: Transaction,
    job: NewJob<Payload>,
) => Promise<void>;

/** A conversation that is being sent, or is waiting out a back-off. */
interface Lane {
    cancelRetry?: (() => void) | undefined;
    failures: number;
    wakes: number;
}

type Upload = (
    blob: string,
    message: { conversationId: string; messageId: string },
) => Promise<void>;

export function createOutbox(
    storage: Storage,
    connection: Connection,
    clock: Clock,
    lifetime: Lifetime,
): Outbox {
    const couriers = new Map<string, Courier<unknown>>();
    const discardListeners: DiscardListener[] = [];
    const lanes = new Map<string, Lane>();
    const gathering = new Set<string>();
    const laneStopped = createEmitter();
    let upload: undefined | Upload;

    async function fail(
        tx: Transaction,
        job: Job,
        reason: FailureCode,
    ): Promise<void> {
        await failJob(tx, job, reason);
        await couriers.get(job.courier)?.onFailed?.(tx, job, reason);
    }

    async function failOverdue(): Promise<void> {
        const overdue = {
            failed: false,
            messagesQueuedBy: clock.now() - GIVE_UP_AFTER_MS,
        };
        await storage.write(async (tx) => {
            for (const job of await readJobs(tx, overdue)) {
                await fail(tx, job, "not_sent_in_time");
            }
        });
    }

    /** False if the message was discarded meanwhile. */
    async function uploadFor({
        blob,
        conversationId,
        messageId,
    }: Job): Promise<boolean> {
        if (!blob || !messageId) return true;
        const message = { conversationId, messageId };
        await upload?.(blob, message);
        const jobs = await storage.read((reader) => readJobs(reader, message));
        return jobs.length > 0;
    }

    /** False when there is nothing more to do for now. */
    async function deliverNext(conversationId: string): Promise<boolean> {
        const [first, ...rest] = await storage.read((reader) =>
            readJobs(reader, {
                conversationId,
                failed: false,
                limit: JOBS_PER_DELIVERY,
            }),
        );
        const courier = first && couriers.get(first.courier);
        if (!courier) return false;
        if (
            first.messageId &&
            first.queuedAt + GIVE_UP_AFTER_MS <= clock.now()
        ) {
            await failOverdue();
            return true;
        }
        // What was read before an upload may have been discarded by its end.
        const more = takeWhile(
            rest,
            (job) => job.courier === first.courier && !job.blob && !first.blob,
        );
        try {
            if (!(await uploadFor(first))) return true;
            const delivery = await courier.deliver([first, ...more]);
            if (delivery === "held") return false;
            const done = [first, ...more].slice(0, delivery.count);
            await storage.write(async (tx) => {
                await completeJobs(tx, conversationId, done, clock.now());
                await delivery.settle?.(tx);
            });
            // Whatever was queued meanwhile wakes the lane itself.
            return (
                done.length <= rest.length || done.length === JOBS_PER_DELIVERY
            );
        } catch (error) {
            if (!isRefusal(error)) throw error;
            await storage.write((tx) => fail(tx, first, failureCode(error)));
            return true;
        }
    }

    async function drain(conversationId: string, lane: Lane): Promise<void> {
        try {
            let seen = -1;
            while (seen !== lane.wakes && isOnline()) {
                seen = lane.wakes;
                if (await deliverNext(conversationId)) lane.wakes += 1;
                lane.failures = 0;
            }
            lanes.delete(conversationId);
        } catch (error) {
            const delayMs = retryAfterMs(error) ?? backoffMs(lane.failures);
            lane.failures += 1;
            lane.cancelRetry = lifetime.after(delayMs, () => {
                lane.cancelRetry = undefined;
                return drain(conversationId, lane);
            });
            throw error;
        } finally {
            laneStopped.emit();
        }
    }

    const isOnline = (): boolean =>
        connection.state.getState().status === "online" && !lifetime.isOver();

    function wake(conversationId: string): void {
        const busy = lanes.get(conversationId);
        if (busy) busy.wakes += 1;
        else if (isOnline()) {
            const lane = { failures: 0, wakes: 0 };
            lanes.set(conversationId, lane);
            lifetime.background(() => drain(conversationId, lane));
        }
    }

    function wakeSoon(conversationId: string): void {
        if (gathering.has(conversationId)) return;
        gathering.add(conversationId);
        lifetime.after(GATHER_MS, () => {
            gathering.delete(conversationId);
            wake(conversationId);
        });
    }

    async function wakeAll(): Promise<void> {
        for (const [conversationId, { cancelRetry }] of lanes) {
            cancelRetry?.();
            if (cancelRetry) lanes.delete(conversationId);
        }
        for (const id of await storage.read(readWaitingConversations)) wake(id);
    }

    async function enqueue(
        tx: Transaction,
        job: NewJob & { courier: string },
    ): Promise<void> {
        await addJob(tx, { ...job, queuedAt: clock.now() });
        tx.afterCommit(() => {
            (job.canWait ? wakeSoon : wake)(job.conversationId);
        });
    }

    function watchForOverdue(): void {
        lifetime.background(failOverdue);
        lifetime.after(MINUTE_MS, watchForOverdue);
    }

    return {
        discard: (conversationId, messageId) =>
            storage.write(async (tx) => {
                const jobs = await readJobs(tx, { conversationId, messageId });
                if (jobs.length === 0) return;
                await removeJobs(tx, jobs);
                await removeMessage(tx, conversationId, messageId);
                for (const listener of discardListeners)
                    await listener(tx, { conversationId, id: messageId });
                tx.afterCommit(() => {
                    wake(conversationId);
                });
            }),
        idle: () =>
            new Promise((resolve) => {
                const stop = laneStopped.on(check);
                function check(): void {
                    if ([...lanes.values()].some((lane) => !lane.cancelRetry))
                        return;
                    stop();
                    resolve();
                }
                check();
            }),
        onDiscard: (listener) => discardListeners.push(listener),
        register(courier) {
            couriers.set(courier.name, courier);
            return (tx, job) => enqueue(tx, { ...job, courier: courier.name });
        },
        retry: (conversationId, messageId) =>
            storage.write(async (tx) => {
                const message = await findMessage(
                    tx,
                    conversationId,
                    messageId,
                );
                const jobs = await readJobs(tx, {
                    conversationId,
                    failed: true,
                    messageId,
                });
                if (!message || jobs.length === 0) return;
                await removeJobs(tx, jobs);
                await appendMessage(tx, {
                    ...message,
                    failure: undefined,
                    sentAt: clock.now(),
                    state: "sending",
                });
                for (const job of jobs) await enqueue(tx, job);
            }),
        start() {
            watchForOverdue();
            lifetime.onEnd(
                connection.onOpen(() => {
                    lifetime.background(wakeAll);
                }),
            );
        },
        uploadWith(given) {
            upload = given;
        },
        wake,
    };
}

/** A definite no. Being signed out, locked or out of disk is not the message's fault. */
function isRefusal(error: unknown): boolean {
    const code = failureCode(error);
    return (
        !isTransient(error) &&
        !["closed", "unauthorized", "unexpected"].includes(code)
    );
}
