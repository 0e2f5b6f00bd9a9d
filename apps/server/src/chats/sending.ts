import type { Envelope, SendEnvelopes } from "@ems/protocol";

import { KIB, ProtocolError } from "@ems/protocol";
import { sumBy } from "es-toolkit";

import type { DeviceLogin } from "../auth/logins.ts";
import type { Sql } from "../database/database.ts";
import type { Services } from "../services.ts";

import { signedOut } from "../auth/logins.ts";
import { prepared } from "../database/prepared.ts";
import { devicesChanged } from "../devices/lists.ts";
import { RATES } from "../limits/rates.ts";
import { hasBlocked } from "../profiles/blocks.ts";
import { noSuchPerson } from "../profiles/users.ts";
import { accountTopic } from "../socket/signals.ts";
import { together } from "../together.ts";
import { append, mailboxTopic } from "./mailbox.ts";

/** What one send puts in one device's mailbox. */
interface Parcel {
    deviceId: string;
    envelopes: Omit<Envelope, "seq">[];
    userId: string;
}

/** Ordered, so that two sends lock the devices that they share in the same order. */
const selectDevices = prepared(
    (sql, { from, to }: { from: string; to: string }) =>
        sql
            .selectFrom("deviceLists")
            .leftJoin("devices", "devices.userId", "deviceLists.userId")
            .select(["deviceLists.userId", "version", "devices.id as deviceId"])
            .where("deviceLists.userId", "in", [from, to])
            .orderBy("devices.id"),
);

/** Stores every copy or none, and then wakes the devices. */
export async function sendEnvelopes(
    { bus, database, limiter, now }: Services,
    sender: DeviceLogin,
    send: SendEnvelopes,
): Promise<void> {
    const copies = send.envelopes.flatMap((envelope) => envelope.copies);
    const sizeKiB = sumBy(copies, ({ ciphertext }) =>
        Math.ceil(ciphertext.length / KIB),
    );
    const parcels = await database.write(async (sql) => {
        const sentAt = now();
        const [, sorted] = await together([
            limiter.take(RATES.mailKiB, sender.userId, sizeKiB),
            sortCopies(sql, sender, send, sentAt),
        ]);
        await together(
            sorted.map(({ deviceId, envelopes }) =>
                append(sql, deviceId, envelopes, sentAt),
            ),
        );
        return sorted;
    });
    for (const { deviceId, envelopes, userId } of parcels) {
        bus.publish(mailboxTopic(deviceId), null);
        if (userId === sender.userId) continue;
        for (const { hint } of envelopes) {
            if (hint === "silent") continue;
            bus.publish(accountTopic(userId), {
                deviceId,
                event: { conversationId: sender.userId, hint, type: "alert" },
                kind: "event",
            });
        }
    }
}

async function sortCopies(
    sql: Sql,
    { deviceId: fromDevice, userId: from }: DeviceLogin,
    { envelopes, listVersions, to, type }: SendEnvelopes,
    sentAt: number,
): Promise<Parcel[]> {
    const [devices, isBlocked] = await together([
        selectDevices(sql, { from, to }),
        hasBlocked(sql, to, from),
    ]);
    const own = devices.find(({ deviceId }) => deviceId === fromDevice);
    const theirs = devices.find(({ userId }) => userId === to);
    if (!own) throw signedOut();
    if (!theirs) throw noSuchPerson();
    if (
        own.version !== listVersions.sender ||
        theirs.version !== listVersions.recipient
    )
        throw devicesChanged();

    const parcels = devices.flatMap(({ deviceId, userId }): Parcel[] =>
        deviceId === null ? [] : [{ deviceId, envelopes: [], userId }],
    );
    for (const { copies, hint, id } of envelopes) {
        for (const { ciphertext, deviceId } of copies) {
            const parcel = parcels.find(
                (candidate) => candidate.deviceId === deviceId,
            );
            if (!parcel) {
                throw new ProtocolError(
                    "bad_request",
                    "A copy is for a device of neither the recipient nor the sender",
                );
            }
            parcel.envelopes.push({
                ciphertext,
                from,
                fromDevice,
                hint,
                id,
                sentAt,
                to,
                type,
            });
        }
    }
    // A blocked sender is told nothing, and their own devices still get their copies.
    return parcels.filter(
        (parcel) =>
            parcel.envelopes.length > 0 && !(isBlocked && parcel.userId === to),
    );
}
