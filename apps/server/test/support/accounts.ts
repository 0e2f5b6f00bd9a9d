import type { KeyPair } from "@ems/crypto";
import type {
    DeviceList,
    ListedDevice,
    PublishedPreKeys,
    RouteInput,
    Tokens,
} from "@ems/protocol";

import {
    createNodePrimitives,
    randomId,
    randomKey,
    signingKeyPair,
    signPreKey,
} from "@ems/crypto";
import {
    authRoutes,
    deviceRoutes,
    signDeviceList,
    signLogin,
} from "@ems/protocol";
import * as nodeCrypto from "node:crypto";

import type { Call } from "./api.ts";

import { caller } from "./api.ts";

/*
 * Accounts and devices that speak the wire protocol directly, with no client, storage or sessions.
 * They can say what a real client never would, and are cheap enough to make by the thousand.
 */

export const testCrypto = createNodePrimitives<nodeCrypto.KeyObject, Buffer>(
    nodeCrypto,
    (bytes) => Buffer.from(bytes),
);

/** Shared by an account's devices, and updated as they enrol. */
export interface WireAccount {
    key: KeyPair;
    list: DeviceList;
}

export interface WireDevice extends WireLogin {
    account: WireAccount;
    deviceId: string;
    signingKey: KeyPair;
}

export interface WireLogin extends Tokens {
    call: Call;
    email: string;
    url: string;
}

/** Another device of the same account. */
export async function addDevice({
    account,
    email,
    url,
}: WireDevice): Promise<WireDevice> {
    return enrol(await signIn(url, email), account);
}

/** A valid request to enrol, not yet sent. */
export function draftEnrolment(
    login: WireLogin,
    account: WireAccount,
    preKeyCount = 0,
): {
    device: WireDevice;
    list: DeviceList;
    request: RouteInput<typeof deviceRoutes.enrol>;
} {
    const signingKey = signingKeyPair(testCrypto);
    const listed: ListedDevice = {
        id: randomId(testCrypto),
        identityKey: randomKey(testCrypto),
        signingKey: signingKey.publicKey,
    };
    const list = {
        ...account.list,
        devices: [...account.list.devices, listed],
        version: account.list.version + 1,
    };
    return {
        device: { ...login, account, deviceId: listed.id, signingKey },
        list,
        request: {
            ...makePreKeys(signingKey, 1, preKeyCount),
            deviceId: listed.id,
            deviceList: signDeviceList(
                testCrypto,
                login.userId,
                account.key,
                list,
            ),
            loginProof: signLogin(
                testCrypto,
                signingKey.secretKey,
                login.loginId,
            ),
            name: "Test device",
            startFresh: false,
        },
    };
}

export async function enrol(
    login: WireLogin,
    account = newAccount(),
    preKeyCount = 0,
): Promise<WireDevice> {
    const { device, list, request } = draftEnrolment(
        login,
        account,
        preKeyCount,
    );
    await login.call(deviceRoutes.enrol, request);
    account.list = list;
    return device;
}

export function makePreKeys(
    signingKey: KeyPair,
    firstId: number,
    count: number,
): PublishedPreKeys {
    const preKey = (id: number): { id: number; publicKey: Uint8Array } => ({
        id,
        publicKey: randomKey(testCrypto),
    });
    return {
        oneTimePreKeys: Array.from({ length: count }, (_, index) =>
            preKey(firstId + index),
        ),
        signedPreKey: signPreKey(
            testCrypto,
            signingKey.secretKey,
            preKey(firstId),
        ),
    };
}

export function newAccount(version = 0): WireAccount {
    return {
        key: signingKeyPair(testCrypto),
        list: { devices: [], retired: [], version },
    };
}

export async function signIn(
    url: string,
    email = `${nodeCrypto.randomUUID()}@example.com`,
): Promise<WireLogin> {
    await caller(url)(authRoutes.requestCode, { email });
    const tokens = await caller(url)(authRoutes.verifyCode, {
        code: "000000",
        email,
    });
    return { ...tokens, call: caller(url, tokens.accessToken), email, url };
}

/** A new account with one device. */
export async function signUp(url: string): Promise<WireDevice> {
    return enrol(await signIn(url));
}

/** The same account under another key, which takes only a sign-in code. */
export async function startAfresh(
    { account, email, url }: WireDevice,
    key = signingKeyPair(testCrypto),
): Promise<WireDevice> {
    const login = await signIn(url, email);
    const fresh = { ...newAccount(account.list.version), key };
    const { device, list, request } = draftEnrolment(login, fresh);
    await login.call(deviceRoutes.enrol, { ...request, startFresh: true });
    fresh.list = list;
    return device;
}
