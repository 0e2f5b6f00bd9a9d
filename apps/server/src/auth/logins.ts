import { DAY_MS, ProtocolError } from "@ems/protocol";

import type { Sql } from "../database/database.ts";

import { prepared } from "../database/prepared.ts";

export const LOGIN_IDLE_MS = 180 * DAY_MS;

export interface DeviceLogin extends Login {
    deviceId: string;
}

/** One sign-in. It has a device once it has enrolled or resumed one. */
export interface Login {
    deviceId: null | string;
    loginId: string;
    userId: string;
}

const selectLogin = prepared((sql, { id }: { id: string }) =>
    sql
        .selectFrom("logins")
        .select(["id as loginId", "userId", "deviceId"])
        .where("id", "=", id),
);

export async function addLogin(
    sql: Sql,
    { loginId, userId }: Omit<Login, "deviceId">,
    at: number,
): Promise<void> {
    await sql
        .insertInto("logins")
        .values({ generation: 0, id: loginId, refreshedAt: at, userId })
        .execute();
}

export async function findLogin(
    sql: Sql,
    id: string,
): Promise<Login | undefined> {
    const [login] = await selectLogin(sql, { id });
    return login;
}

export function requireDevice({
    deviceId,
    loginId,
    userId,
}: Login): DeviceLogin {
    if (deviceId === null) {
        throw new ProtocolError(
            "device_required",
            "Enrol or resume a device first",
        );
    }
    return { deviceId, loginId, userId };
}

export function signedOut(): ProtocolError {
    return new ProtocolError(
        "unauthorized",
        "The token is missing, expired or revoked",
    );
}

/** A device has one login, so its earlier one ends. */
export async function tieLogin(
    sql: Sql,
    loginId: string,
    deviceId: string,
): Promise<void> {
    await sql
        .deleteFrom("logins")
        .where("deviceId", "=", deviceId)
        .where("id", "!=", loginId)
        .execute();
    await sql
        .updateTable("logins")
        .set({ deviceId })
        .where("id", "=", loginId)
        .returning("id")
        .executeTakeFirstOrThrow(signedOut);
}
