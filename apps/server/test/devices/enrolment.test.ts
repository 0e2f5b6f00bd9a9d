import { randomKey, signingKeyPair } from "@ems/crypto";
import {
    deviceRoutes,
    LIMITS,
    openDeviceList,
    profileRoutes,
    signDeviceList,
    signLogin,
    SOCKET_CLOSE,
} from "@ems/protocol";
import { describe, expect, test } from "vitest";

import { envelopesOf, sharedServer } from "../fixtures.ts";
import {
    addDevice,
    connect,
    draftEnrolment,
    newAccount,
    outcomeOf,
    signIn,
    signUp,
    testCrypto,
} from "../support/index.ts";

const { deviceList, enrol, ownDevices, remove, resume } = deviceRoutes;
const server = sharedServer();
const deviceIds = async ({ call }) =>
    (await call(ownDevices)).devices.map(({ id }) => id).toSorted();
const signed = ({ account, userId }, list, key = account.key) =>
    signDeviceList(testCrypto, userId, key, list);

function listWithout(device) {
    const { devices, version } = device.account.list;
    const isIt = ({ id }) => id === device.deviceId;
    return {
        devices: devices.filter((listed) => !isIt(listed)),
        retired: devices.filter(isIt),
        version: version + 1,
    };
}

describe("enrolling", () => {
    test("gives the same token a device's access, and can be repeated", async () => {
        const login = await signIn(server.url);
        const stranger = await signUp(server.url);
        const { list, request } = draftEnrolment(login, newAccount());
        expect(await login.call(deviceList, { userId: login.userId })).toEqual({
            deviceList: null,
        });
        expect(
            await outcomeOf(
                login.call(deviceList, { userId: stranger.userId }),
            ),
        ).toBe("device_required");

        await login.call(enrol, request);
        await login.call(enrol, request);
        expect(await deviceIds(login)).toEqual([request.deviceId]);
        const served = await stranger.call(deviceList, {
            userId: login.userId,
        });
        expect(
            openDeviceList(testCrypto, login.userId, served.deviceList).version,
        ).toBe(list.version);
    });

    const otherKey = signingKeyPair(testCrypto);
    const withList = (change) => (device, list) => ({
        deviceList: signed(device, { ...list, ...change(list) }),
    });
    test.each([
        [
            "another account key",
            "bad_signature",
            (device, list) => ({ deviceList: signed(device, list, otherKey) }),
        ],
        [
            "a broken signature",
            "bad_signature",
            (device, list) => ({
                deviceList: {
                    ...signed(device, list),
                    signature: new Uint8Array(64),
                },
            }),
        ],
        [
            "a proof for another login",
            "bad_signature",
            ({ signingKey }) => ({
                loginProof: signLogin(
                    testCrypto,
                    signingKey.secretKey,
                    "other",
                ),
            }),
        ],
        [
            "an unsigned prekey",
            "bad_signature",
            () => ({
                signedPreKey: {
                    id: 1,
                    publicKey: new Uint8Array(32),
                    signature: new Uint8Array(64),
                },
            }),
        ],
        [
            "an old version",
            "devices_changed",
            withList(({ version }) => ({ version: version - 1 })),
        ],
        [
            "a skipped version",
            "devices_changed",
            withList(({ version }) => ({ version: version + 1 })),
        ],
        [
            "a list without this device",
            "bad_request",
            withList(({ devices }) => ({ devices: devices.slice(0, 1) })),
        ],
        [
            "a list that drops a device",
            "bad_request",
            withList(({ devices }) => ({ devices: devices.slice(1) })),
        ],
        [
            "a list with an extra device",
            "bad_request",
            withList(({ devices }) => ({
                devices: [...devices, { ...devices[0], id: "A".repeat(22) }],
            })),
        ],
        [
            "a list that swaps a device's key",
            "bad_request",
            withList(({ devices: [first, own] }) => ({
                devices: [
                    { ...first, identityKey: randomKey(testCrypto) },
                    own,
                ],
            })),
        ],
        [
            "a fresh start that keeps a device",
            "bad_request",
            () => ({ startFresh: true }),
        ],
    ])("with %s is refused as %s", async (_, code, spoil) => {
        const first = await signUp(server.url);
        const login = await signIn(server.url, first.email);
        const { device, list, request } = draftEnrolment(login, first.account);
        expect(
            await outcomeOf(
                login.call(enrol, { ...request, ...spoil(device, list) }),
            ),
        ).toBe(code);
        expect(await deviceIds(first)).toEqual([first.deviceId]);
        expect(await outcomeOf(login.call(ownDevices))).toBe("device_required");
    });

    test("cannot take over another account's device id", async () => {
        const [{ deviceId }, login] = [
            await signUp(server.url),
            await signIn(server.url),
        ];
        const { device, list, request } = draftEnrolment(login, newAccount());
        const taken = signed(device, {
            ...list,
            devices: [{ ...list.devices[0], id: deviceId }],
        });
        expect(
            await outcomeOf(
                login.call(enrol, { ...request, deviceId, deviceList: taken }),
            ),
        ).toBe("forbidden");
        expect(await login.call(deviceList, { userId: login.userId })).toEqual({
            deviceList: null,
        });
    });

    test("two devices at once lets one in", async () => {
        const { account, email } = await signUp(server.url);
        const logins = [
            await signIn(server.url, email),
            await signIn(server.url, email),
        ];
        const outcomes = await Promise.all(
            logins.map((login) =>
                outcomeOf(
                    login.call(enrol, draftEnrolment(login, account).request),
                ),
            ),
        );
        expect(outcomes.toSorted()).toEqual(["devices_changed", "ok"]);
    });

    test("an eleventh device is refused", async () => {
        const first = await signUp(server.url);
        for (let count = 1; count < LIMITS.devicesPerAccount; count += 1)
            await addDevice(first);
        const { list } = first.account;
        const { request } = draftEnrolment(first, {
            ...first.account,
            list: { ...list, devices: list.devices.slice(1) },
        });
        expect(await outcomeOf(first.call(enrol, request))).toBe(
            "too_many_devices",
        );
    });
});

test("starting fresh signs every other login out", async () => {
    const old = await signUp(server.url);
    const socket = await connect(old);
    const [waiting, login] = [
        await signIn(server.url, old.email),
        await signIn(server.url, old.email),
    ];
    const { request } = draftEnrolment(
        login,
        newAccount(old.account.list.version),
    );
    await login.call(enrol, { ...request, startFresh: true });
    await login.call(enrol, { ...request, startFresh: true });

    expect(await socket.closed).toBe(SOCKET_CLOSE.unauthorized);
    for (const { call } of [old, waiting])
        expect(await outcomeOf(call(profileRoutes.me))).toBe("unauthorized");
    expect(await deviceIds(login)).toEqual([request.deviceId]);
});

test("a device cannot start fresh with its own token, in place of a sign-in code", async () => {
    const stolen = await signUp(server.url);
    const { request } = draftEnrolment(
        stolen,
        newAccount(stolen.account.list.version),
    );
    expect(
        await outcomeOf(stolen.call(enrol, { ...request, startFresh: true })),
    ).toBe("unauthorized");
    expect(await deviceIds(stolen)).toEqual([stolen.deviceId]);
});

describe("removing a device", () => {
    test("ends its login, empties its mailbox, and can be repeated", async () => {
        const phone = await signUp(server.url);
        const laptop = await addDevice(phone);
        const socket = await connect(laptop);
        await (
            await connect(phone)
        ).request(envelopesOf(phone, phone, ["waiting"]));
        const request = {
            deviceId: laptop.deviceId,
            deviceList: signed(phone, listWithout(laptop)),
        };
        await phone.call(remove, request);
        await phone.call(remove, request);

        expect(await socket.closed).toBe(SOCKET_CLOSE.unauthorized);
        expect(await outcomeOf(laptop.call(profileRoutes.me))).toBe(
            "unauthorized",
        );
        expect(await deviceIds(phone)).toEqual([phone.deviceId]);
        expect(
            await server.query(
                "select * from mailbox where deviceId = ?",
                laptop.deviceId,
            ),
        ).toEqual([]);
    });

    test("needs a new list without it, and works within the account only", async () => {
        const [phone, stranger] = [
            await signUp(server.url),
            await signUp(server.url),
        ];
        const laptop = await addDevice(phone);
        const attempt = ({ deviceId }, list) =>
            outcomeOf(
                phone.call(remove, {
                    deviceId,
                    deviceList: signed(phone, list),
                }),
            );
        expect(await attempt(laptop, phone.account.list)).toBe("bad_request");
        expect(await attempt(laptop, listWithout(phone))).toBe("bad_request");
        expect(await attempt(stranger, listWithout(laptop))).toBe("not_found");
        await attempt(stranger, phone.account.list);
        expect(await deviceIds(phone)).toHaveLength(2);
        expect(await deviceIds(stranger)).toHaveLength(1);
    });
});

test("resuming takes the device's own proof, and ends its earlier login", async () => {
    const [device, stranger] = [
        await signUp(server.url),
        await signUp(server.url),
    ];
    const socket = await connect(device);
    const login = await signIn(server.url, device.email);
    const attempt = ({ deviceId }, { signingKey }) =>
        outcomeOf(
            login.call(resume, {
                deviceId,
                loginProof: signLogin(
                    testCrypto,
                    signingKey.secretKey,
                    login.loginId,
                ),
            }),
        );

    expect(await attempt(stranger, stranger)).toBe("not_found");
    expect(await attempt(device, stranger)).toBe("bad_signature");
    expect(await attempt(device, device)).toBe("ok");
    expect(await socket.closed).toBe(SOCKET_CLOSE.unauthorized);
    expect(await deviceIds(login)).toEqual([device.deviceId]);
});
