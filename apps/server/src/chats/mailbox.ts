import type { Envelope } from "@ems/protocol";

import { LIMITS } from "@ems/protocol";

import type { Topic } from "../bus/bus.ts";
import type { Sql } from "../database/database.ts";
import type { ChatTables } from "./tables.ts";

import { prepared } from "../database/prepared.ts";
import { devicesChanged } from "../devices/lists.ts";
import { together } from "../together.ts";

export const PAGE_SIZE = 100;

interface Position {
    deviceId: string;
    seq: number;
}

const selectEnd = prepared(
    (sql, { deviceId, sentAfter }: { deviceId: string; sentAfter: number }) =>
        sql
            .selectFrom("mailbox")
            .select("seq")
            .where("deviceId", "=", deviceId)
            .where("sentAt", ">", sentAfter)
            .orderBy("seq", "desc")
            .limit(1),
);

/** The update also locks the device's row, so its seqs are committed in the order given out. */
const reserveSeqs = prepared(
    (sql, { count, deviceId, seq }: Position & { count: number }) =>
        sql
            .updateTable("devices")
            .set((row) => ({
                lastSeq: row(
                    row
                        .case()
                        .when("lastSeq", ">", seq)
                        .then(row.ref("lastSeq"))
                        .else(row.val(seq))
                        .end(),
                    "+",
                    count,
                ),
            }))
            .where("id", "=", deviceId)
            .returning("lastSeq"),
);

const insertCopy = prepared(
    (
        sql,
        {
            ciphertext,
            deviceId,
            from,
            fromDevice,
            hint,
            id,
            sentAt,
            seq,
            to,
            type,
        }: ChatTables["mailbox"],
    ) =>
        sql.insertInto("mailbox").values({
            ciphertext,
            deviceId,
            from,
            fromDevice,
            hint,
            id,
            sentAt,
            seq,
            to,
            type,
        }),
);

export const readPage = prepared(
    (sql, { deviceId, sentAfter, seq }: Position & { sentAfter: number }) =>
        sql
            .selectFrom("mailbox")
            .select([
                "ciphertext",
                "from",
                "fromDevice",
                "hint",
                "id",
                "sentAt",
                "seq",
                "to",
                "type",
            ])
            .where("deviceId", "=", deviceId)
            .where("seq", ">", seq)
            .where("sentAt", ">", sentAfter)
            .orderBy("seq")
            .limit(PAGE_SIZE),
);

/** Who has sent this device something that deserves a notification. */
export const waitingSenders = prepared(
    (sql, { deviceId, userId }: { deviceId: string; userId: string }) =>
        sql
            .selectFrom("mailbox")
            .select("from")
            .distinct()
            .where("deviceId", "=", deviceId)
            .where("hint", "=", "notify")
            .where("from", "!=", userId)
            .limit(PAGE_SIZE),
);

export const dropThrough = prepared((sql, { deviceId, seq }: Position) =>
    sql
        .deleteFrom("mailbox")
        .where("deviceId", "=", deviceId)
        .where("seq", "<=", seq),
);

/** Seqs never fall behind the clock, so they still rise after an older backup is restored. */
export async function append(
    sql: Sql,
    deviceId: string,
    envelopes: Omit<Envelope, "seq">[],
    now: number,
): Promise<void> {
    const count = envelopes.length;
    const [device] = await reserveSeqs(sql, { count, deviceId, seq: now - 1 });
    if (!device) throw devicesChanged();
    const first = device.lastSeq - count + 1;
    await together(
        envelopes.map((envelope, index) =>
            insertCopy(sql, { ...envelope, deviceId, seq: first + index }),
        ),
    );
}

/** The seq of the last envelope that is waiting for the device, or 0. */
export async function mailboxEnd(
    sql: Sql,
    deviceId: string,
    now: number,
): Promise<number> {
    const sentAfter = now - LIMITS.relayRetentionMs;
    const [last] = await selectEnd(sql, { deviceId, sentAfter });
    return last?.seq ?? 0;
}

/** Says that a device's mailbox has grown. */
export function mailboxTopic(deviceId: string): Topic<null> {
    return `mailbox.${deviceId}`;
}

/** Drops what the device has stored, and makes sure that whatever comes next is numbered above it. */
export async function resumeMailbox(
    sql: Sql,
    position: Position,
): Promise<void> {
    await together([
        reserveSeqs(sql, { ...position, count: 0 }),
        dropThrough(sql, position),
    ]);
}
