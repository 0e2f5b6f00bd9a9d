import type { ListedDevice, RouteInput } from "@ems/protocol";

import {
    demand,
    deviceRoutes,
    LIMITS,
    ProtocolError,
    verifyLogin,
} from "@ems/protocol";

import type { Login } from "../auth/logins.ts";
import type { Sql } from "../database/database.ts";
import type { Endpoint } from "../http/endpoint.ts";
import type { Services } from "../services.ts";

import { tieLogin } from "../auth/logins.ts";
import { findBot } from "../business/bots.ts";
import { noteNewKey } from "../holds/holds.ts";
import { endpoint } from "../http/endpoint.ts";
import { RATES } from "../limits/rates.ts";
import { lockUser } from "../profiles/users.ts";
import { accountTopic, announceAccountChange } from "../socket/signals.ts";
import {
    advanceDeviceList,
    findDeviceList,
    openProposedList,
} from "./lists.ts";
import { addOneTimePreKeys, signedPreKeyColumns } from "./prekeys.ts";

type Enrolment = RouteInput<typeof deviceRoutes.enrol>;

/** The three ways in which an account's devices and their logins change. */
export function enrolmentEndpoints({
    bus,
    crypto,
    database,
    limiter,
    now,
}: Services): Endpoint[] {
    function checkProof(
        signingKey: Uint8Array,
        { loginId }: Login,
        proof: Uint8Array,
    ): void {
        if (!verifyLogin(crypto, signingKey, loginId, proof)) {
            throw new ProtocolError(
                "bad_signature",
                "The login proof is not signed by this device",
            );
        }
    }

    async function changeDevices(
        userId: string,
        job: (sql: Sql) => Promise<void>,
    ): Promise<void> {
        await database.write(job);
        bus.publish(accountTopic(userId), { kind: "logins-changed" });
        announceAccountChange(bus, userId);
    }

    async function enrol(input: Enrolment, login: Login): Promise<void> {
        const { deviceId, name, startFresh } = input;
        const { loginId, userId } = login;
        await limiter.take(RATES.enrolments, userId);
        const list = openProposedList(crypto, userId, input.deviceList);
        const device = list.devices.find(({ id }) => id === deviceId);
        if (!device)
            throw new ProtocolError(
                "bad_request",
                "The device list lacks this device",
            );
        const { signingKey } = device;
        checkProof(signingKey, login, input.loginProof);
        const preKey = signedPreKeyColumns(
            crypto,
            signingKey,
            input.signedPreKey,
        );

        await changeDevices(userId, async (sql) => {
            await lockUser(sql, userId);
            const before = await findDeviceList(sql, userId);
            const isNew = await advanceDeviceList(sql, crypto, list, {
                expected: (present) =>
                    startFresh ? [device] : withDevice(present, device),
                mayChangeKey: startFresh,
            });
            if (isNew) {
                if (startFresh) await signOthersOut(sql, login);
                // A bot has no address, and so no sign-in code to steal.
                if (
                    startFresh &&
                    before &&
                    !(await findBot(sql, "id", userId))
                ) {
                    const keys = {
                        from: before.accountKey,
                        to: list.signed.accountKey,
                    };
                    await noteNewKey(sql, userId, keys, now());
                }
                await sql
                    .insertInto("devices")
                    .values({
                        ...preKey,
                        createdAt: now(),
                        id: deviceId,
                        lastSeenAt: now(),
                        lastSeq: 0,
                        name,
                        signingKey,
                        userId,
                    })
                    .onConflict((conflict) => conflict.doNothing())
                    .returning("id")
                    .executeTakeFirstOrThrow(
                        () =>
                            new ProtocolError(
                                "forbidden",
                                "This device id is in use",
                            ),
                    );
                await addOneTimePreKeys(sql, deviceId, input.oneTimePreKeys);
            }
            await tieLogin(sql, loginId, deviceId);
            await sql
                .deleteFrom("approvals")
                .where("userId", "=", userId)
                .where("loginId", "=", loginId)
                .execute();
        });
    }

    return [
        endpoint(deviceRoutes.enrol, enrol),

        endpoint(deviceRoutes.resume, ({ deviceId, loginProof }, login) =>
            changeDevices(login.userId, async (sql) => {
                const { signingKey } = await sql
                    .selectFrom("devices")
                    .select("signingKey")
                    .where("id", "=", deviceId)
                    .where("userId", "=", login.userId)
                    .executeTakeFirstOrThrow(noSuchDevice);
                checkProof(signingKey, login, loginProof);
                await tieLogin(sql, login.loginId, deviceId);
            }),
        ),

        endpoint(
            deviceRoutes.remove,
            ({ deviceId, deviceList }, { userId }) => {
                const list = openProposedList(crypto, userId, deviceList);
                return changeDevices(userId, async (sql) => {
                    await advanceDeviceList(sql, crypto, list, {
                        expected: (present) => withoutDevice(present, deviceId),
                        mayChangeKey: false,
                    });
                    if (list.devices.some(({ id }) => id === deviceId)) {
                        throw new ProtocolError(
                            "bad_request",
                            "The device list still holds this device",
                        );
                    }
                    await sql
                        .deleteFrom("devices")
                        .where("id", "=", deviceId)
                        .where("userId", "=", userId)
                        .execute();
                });
            },
        ),
    ];
}

function noSuchDevice(): ProtocolError {
    return new ProtocolError("not_found", "The account has no such device");
}

async function signOthersOut(
    sql: Sql,
    { deviceId, loginId, userId }: Login,
): Promise<void> {
    // Or a stolen device could replace the key with no sign-in code, and vouch for the new one itself.
    demand(deviceId === null, "Sign in again to start fresh", "unauthorized");
    await sql
        .deleteFrom("logins")
        .where("userId", "=", userId)
        .where("id", "!=", loginId)
        .execute();
    await sql.deleteFrom("devices").where("userId", "=", userId).execute();
    await sql.deleteFrom("approvals").where("userId", "=", userId).execute();
}

function withDevice(
    present: ListedDevice[],
    device: ListedDevice,
): ListedDevice[] {
    if (present.length >= LIMITS.devicesPerAccount) {
        throw new ProtocolError(
            "too_many_devices",
            `An account has at most ${LIMITS.devicesPerAccount} devices`,
        );
    }
    if (present.some(({ id }) => id === device.id)) {
        throw new ProtocolError(
            "bad_request",
            "This device is on the account already. Resume it",
        );
    }
    return [...present, device];
}

function withoutDevice(
    present: ListedDevice[],
    deviceId: string,
): ListedDevice[] {
    const others = present.filter(({ id }) => id !== deviceId);
    if (others.length === present.length) throw noSuchDevice();
    return others;
}
