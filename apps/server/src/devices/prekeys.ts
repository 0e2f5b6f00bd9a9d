import type { Primitives, PublishedPreKeys, RouteOutput } from "@ems/protocol";

import {
    deviceRoutes,
    LIMITS,
    ProtocolError,
    verifyPreKey,
} from "@ems/protocol";

import type { Sql } from "../database/database.ts";
import type { Endpoint } from "../http/endpoint.ts";
import type { Services } from "../services.ts";
import type { DeviceTables } from "./tables.ts";

import { signedOut } from "../auth/logins.ts";
import { prepared } from "../database/prepared.ts";
import { endpoint } from "../http/endpoint.ts";
import { RATES } from "../limits/rates.ts";
import { accountTopic } from "../socket/signals.ts";

/** Room for a full refill on top of a full stock. Past it, the oldest go. */
const STORED_PREKEYS = 2 * LIMITS.oneTimePreKeys;

interface ByDevice {
    deviceId: string;
}

interface Claim {
    bundle: RouteOutput<typeof deviceRoutes.claimPreKeys>["bundles"][number];
    remaining: number;
    userId: string;
}

const selectSignedPreKey = prepared((sql, { deviceId }: ByDevice) =>
    sql
        .selectFrom("devices")
        .select([
            "userId",
            "preKeyId as id",
            "preKey as publicKey",
            "preKeySignature as signature",
        ])
        .where("id", "=", deviceId),
);

const takeOldest = prepared((sql, { deviceId }: ByDevice) =>
    sql
        .deleteFrom("oneTimePreKeys")
        .where("deviceId", "=", deviceId)
        .where(
            "id",
            "=",
            sql
                .selectFrom("oneTimePreKeys")
                .select("id")
                .where("deviceId", "=", deviceId)
                .orderBy("id")
                .limit(1),
        )
        .returning(["id", "publicKey"]),
);

const selectCount = prepared((sql, { deviceId }: ByDevice) =>
    sql
        .selectFrom("oneTimePreKeys")
        .select(({ fn }) => fn.countAll<number>().as("count"))
        .where("deviceId", "=", deviceId),
);

const insertOneTime = prepared(
    (sql, { deviceId, id, publicKey }: DeviceTables["oneTimePreKeys"]) =>
        sql
            .insertInto("oneTimePreKeys")
            .values({ deviceId, id, publicKey })
            .onConflict((conflict) => conflict.doNothing()),
);

export async function addOneTimePreKeys(
    sql: Sql,
    deviceId: string,
    preKeys: PublishedPreKeys["oneTimePreKeys"],
): Promise<void> {
    for (const preKey of preKeys)
        await insertOneTime(sql, { ...preKey, deviceId });
    const excess = (await countPreKeys(sql, deviceId)) - STORED_PREKEYS;
    for (let dropped = 0; dropped < excess; dropped += 1)
        await takeOldest(sql, { deviceId });
}

export async function countPreKeys(
    sql: Sql,
    deviceId: string,
): Promise<number> {
    const [row] = await selectCount(sql, { deviceId });
    return row?.count ?? 0;
}

export function preKeyEndpoints({
    bus,
    crypto,
    database,
    limiter,
}: Services): Endpoint[] {
    return [
        endpoint(
            deviceRoutes.publishPreKeys,
            ({ oneTimePreKeys, signedPreKey }, { deviceId }) =>
                database.write(async (sql) => {
                    const { signingKey } = await sql
                        .selectFrom("devices")
                        .select("signingKey")
                        .where("id", "=", deviceId)
                        .executeTakeFirstOrThrow(signedOut);
                    await sql
                        .updateTable("devices")
                        .set(
                            signedPreKeyColumns(
                                crypto,
                                signingKey,
                                signedPreKey,
                            ),
                        )
                        .where("id", "=", deviceId)
                        .execute();
                    await addOneTimePreKeys(sql, deviceId, oneTimePreKeys);
                }),
        ),

        endpoint(deviceRoutes.claimPreKeys, async ({ deviceIds }, login) => {
            await limiter.take(
                RATES.preKeyBundles,
                login.userId,
                deviceIds.length,
            );
            const claims = await database.write((sql) =>
                claim(sql, new Set(deviceIds)),
            );
            for (const { bundle, remaining, userId } of claims) {
                if (remaining >= LIMITS.oneTimePreKeys / 2) continue;
                bus.publish(accountTopic(userId), {
                    deviceId: bundle.deviceId,
                    event: { remaining, type: "prekeys.count" },
                    kind: "event",
                });
            }
            return { bundles: claims.map(({ bundle }) => bundle) };
        }),
    ];
}

/** Checks the signature, so that nobody is handed a bundle that they must refuse. */
export function signedPreKeyColumns(
    crypto: Primitives,
    signingKey: Uint8Array,
    preKey: PublishedPreKeys["signedPreKey"],
): Pick<DeviceTables["devices"], "preKey" | "preKeyId" | "preKeySignature"> {
    if (!verifyPreKey(crypto, signingKey, preKey)) {
        throw new ProtocolError(
            "bad_signature",
            "The prekey is not signed by this device",
        );
    }
    return {
        preKey: preKey.publicKey,
        preKeyId: preKey.id,
        preKeySignature: preKey.signature,
    };
}

async function claim(sql: Sql, deviceIds: Set<string>): Promise<Claim[]> {
    const claims = [];
    for (const deviceId of deviceIds) {
        const [device] = await selectSignedPreKey(sql, { deviceId });
        if (!device) continue;
        const { userId, ...signedPreKey } = device;
        const [oneTimePreKey] = await takeOldest(sql, { deviceId });
        const remaining = await countPreKeys(sql, deviceId);
        claims.push({
            bundle: { deviceId, oneTimePreKey, signedPreKey },
            remaining,
            userId,
        });
    }
    return claims;
}
