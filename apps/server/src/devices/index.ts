import { deviceRoutes } from "@ems/protocol";

import type { Feature } from "../feature.ts";
import type { Services } from "../services.ts";
import type { Connection } from "../socket/connection.ts";

import { requireDevice } from "../auth/logins.ts";
import { prepared } from "../database/prepared.ts";
import { endpoint } from "../http/endpoint.ts";
import { createApprovals } from "./approvals.ts";
import { enrolmentEndpoints } from "./enrolment.ts";
import { findDeviceList } from "./lists.ts";
import { countPreKeys, preKeyEndpoints } from "./prekeys.ts";

const updateLastSeen = prepared(
    (sql, { at, deviceId }: { at: number; deviceId: string }) =>
        sql
            .updateTable("devices")
            .set({ lastSeenAt: at })
            .where("id", "=", deviceId),
);

export function createDevices(services: Services): Feature {
    const { database, now } = services;
    const approvals = createApprovals(services);

    async function markSeen({ deviceId }: Connection): Promise<void> {
        await database.write((sql) =>
            updateLastSeen(sql, { at: now(), deviceId }),
        );
    }

    return {
        endpoints: [
            ...approvals.endpoints,
            ...enrolmentEndpoints(services),
            ...preKeyEndpoints(services),

            endpoint(deviceRoutes.deviceList, async ({ userId }, login) => {
                if (userId !== login.userId) requireDevice(login);
                return {
                    deviceList:
                        (await findDeviceList(database.read, userId)) ?? null,
                };
            }),

            endpoint(deviceRoutes.ownDevices, async (_, { userId }) => ({
                devices: await database.read
                    .selectFrom("devices")
                    .select(["id", "name", "createdAt", "lastSeenAt"])
                    .where("userId", "=", userId)
                    .orderBy("createdAt")
                    .execute(),
            })),
        ],
        socket: {
            close: markSeen,
            async greet(connection) {
                if (connection.isLocked) return;
                const remaining = await countPreKeys(
                    database.read,
                    connection.deviceId,
                );
                connection.send({ remaining, type: "prekeys.count" });
            },
            open: markSeen,
        },
        sweep: approvals.sweep,
    };
}
