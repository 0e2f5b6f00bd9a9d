import { deviceRoutes } from "@ems/protocol";
import { range } from "es-toolkit";
import { expect, test } from "vitest";

import { settle, sharedServer } from "../fixtures.ts";
import {
    connect,
    enrol,
    makePreKeys,
    newAccount,
    outcomeOf,
    signIn,
    signUp,
} from "../support/index.ts";

const { claimPreKeys, publishPreKeys } = deviceRoutes;
const server = sharedServer();
const withPreKeys = async (count) =>
    enrol(await signIn(server.url), newAccount(), count);
const claim = async (by, { deviceId }) =>
    (await by.call(claimPreKeys, { deviceIds: [deviceId] })).bundles[0];

test("each one-time prekey is handed out once, and running out stops nothing", async () => {
    const [ann, bob] = [await signUp(server.url), await withPreKeys(3)];
    const bundles = await Promise.all(range(5).map(() => claim(ann, bob)));
    expect(
        bundles.map(({ oneTimePreKey }) => oneTimePreKey?.id).toSorted(),
    ).toEqual([1, 2, 3, undefined, undefined]);
    expect(bundles.map(({ signedPreKey }) => signedPreKey.id)).toEqual([
        1, 1, 1, 1, 1,
    ]);
});

test("a claim skips unknown devices, and takes one key for a device named twice", async () => {
    const [ann, { deviceId }] = [
        await signUp(server.url),
        await withPreKeys(3),
    ];
    const { bundles } = await ann.call(claimPreKeys, {
        deviceIds: ["A".repeat(22), deviceId, deviceId],
    });
    expect(bundles.map((bundle) => bundle.deviceId)).toEqual([deviceId]);
});

test("a device hears its count after hello, and when under half are left", async () => {
    const [ann, bob] = [await signUp(server.url), await withPreKeys(51)];
    const socket = await connect(bob);
    await claim(ann, bob);
    await claim(ann, bob);
    await settle(socket);
    expect(
        socket.of("prekeys.count").map(({ remaining }) => remaining),
    ).toEqual([51, 49]);
});

test("publishing rotates the signed prekey, and keeps the newest 200 one-time keys", async () => {
    const [ann, bob] = [await signUp(server.url), await withPreKeys(100)];
    for (const firstId of [101, 101, 201])
        await bob.call(
            publishPreKeys,
            makePreKeys(bob.signingKey, firstId, 100),
        );
    expect(await claim(ann, bob)).toMatchObject({
        oneTimePreKey: { id: 101 },
        signedPreKey: { id: 201 },
    });
    expect(
        await outcomeOf(
            bob.call(publishPreKeys, makePreKeys(ann.signingKey, 301, 1)),
        ),
    ).toBe("bad_signature");
});
