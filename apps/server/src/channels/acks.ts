import { SECOND_MS } from "@ems/protocol";
import { chunk } from "es-toolkit";

import type { Services } from "../services.ts";

import { dropDelivered } from "./retention.ts";

const FLUSH_MS = 2 * SECOND_MS;
const DEVICES_PER_JOB = 500;

export interface Acks {
    flush: () => Promise<void>;
    note: (channelId: string, deviceId: string, seq: number) => void;
}

/**
 * Gathers acks in memory and stores them together. One lost in a crash only keeps records a little
 * longer, since the device's next sync names its cursor again.
 */
export function createAcks(services: Services): Acks {
    const { database, log } = services;
    let pending = new Map<string, Map<string, number>>();
    let timer: NodeJS.Timeout | undefined;
    let lastFlush = Promise.resolve();

    async function store(
        channelId: string,
        deviceIds: string[],
        seq: number,
    ): Promise<void> {
        await database.write((sql) =>
            sql
                .insertInto("cursors")
                .columns(["conversationId", "userId", "deviceId", "seq"])
                .expression(
                    sql
                        .selectFrom("devices")
                        .select((row) => [
                            row.val(channelId).as("conversationId"),
                            "userId",
                            "id",
                            row.cast(row.val(seq), "bigint").as("seq"),
                        ])
                        .where("id", "in", deviceIds)
                        .where((row) =>
                            row.exists(
                                row
                                    .selectFrom("members")
                                    .select("conversationId")
                                    .where("conversationId", "=", channelId)
                                    .whereRef(
                                        "members.userId",
                                        "=",
                                        "devices.userId",
                                    ),
                            ),
                        ),
                )
                .onConflict((conflict) =>
                    conflict
                        .columns(["conversationId", "userId", "deviceId"])
                        .doUpdateSet({ seq })
                        .where("cursors.seq", "<", seq),
                )
                .execute(),
        );
    }

    async function storePending(): Promise<void> {
        clearTimeout(timer);
        timer = undefined;
        const channels = pending;
        pending = new Map();
        for (const [channelId, seqs] of channels) {
            // Most of an audience acks the same seq, so most of it shares a statement.
            const groups = [
                ...Map.groupBy(
                    seqs.keys(),
                    (deviceId) => seqs.get(deviceId) ?? 0,
                ),
            ];
            await Promise.all(
                groups.flatMap(([seq, deviceIds]) =>
                    chunk(deviceIds, DEVICES_PER_JOB).map((some) =>
                        store(channelId, some, seq),
                    ),
                ),
            );
            await dropDelivered(services, channelId);
        }
    }

    function flush(): Promise<void> {
        lastFlush = lastFlush.then(storePending).catch((err: unknown) => {
            log.error({ err }, "Storing channel acks failed");
        });
        return lastFlush;
    }

    return {
        flush,
        note(channelId, deviceId, seq) {
            const seqs = pending.get(channelId) ?? new Map<string, number>();
            pending.set(
                channelId,
                seqs.set(deviceId, Math.max(seq, seqs.get(deviceId) ?? 0)),
            );
            timer ??= setTimeout(() => void flush(), FLUSH_MS);
        },
    };
}
