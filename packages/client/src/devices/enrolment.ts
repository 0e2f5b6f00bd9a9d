import type { KeyPair } from "@ems/crypto";
import type { DeviceList } from "@ems/protocol";

import {
    agreementKeyPair,
    equalBytes,
    randomId,
    signingKeyPair,
} from "@ems/crypto";
import {
    deviceRoutes,
    LIMITS,
    openDeviceList,
    ProtocolError,
    signDeviceList,
    signLogin,
} from "@ems/protocol";

import type { Login } from "../auth/logins.ts";
import type { Core } from "../core.ts";
import type { Directory } from "./directory.ts";
import type { OwnKeys } from "./identity.ts";

import { ClientError } from "../errors.ts";
import { forgetSessions } from "../sessions/session-cache.ts";
import { forgetUnlessSignedBy } from "./directory.ts";
import { forgetPreKeys, makePreKeys, notePublished } from "./prekeys.ts";

/** The account's key and devices, as the server has them. */
export interface PublishedAccount {
    accountKey: Uint8Array;
    list: DeviceList;
}

/** Makes new device keys and adds them to the account. A different account key starts it afresh. */
export async function enrol(
    core: Core,
    { loginId, userId }: Login,
    account: KeyPair,
    published: PublishedAccount | undefined,
): Promise<OwnKeys> {
    const { crypto, http, identity, platform, storage } = core;
    const startFresh =
        !!published && !equalBytes(published.accountKey, account.publicKey);
    const others = startFresh ? undefined : published?.list;
    if ((others?.devices.length ?? 0) >= LIMITS.devicesPerAccount) {
        throw new ProtocolError("too_many_devices", "Remove a device first");
    }
    const keys: OwnKeys = {
        account,
        deviceId: randomId(crypto),
        identity: agreementKeyPair(crypto),
        signing: signingKeyPair(crypto),
        userId,
    };
    // Stored first: if the reply is lost, the next start finds this device listed and resumes.
    const preKeys = await storage.write(async (tx) => {
        await identity.replace(tx, keys);
        await forgetUnlessSignedBy(tx, userId, account.publicKey);
        await forgetSessions(tx);
        await forgetPreKeys(tx);
        return makePreKeys(tx, core, keys.signing, LIMITS.oneTimePreKeys);
    });
    const listed = {
        id: keys.deviceId,
        identityKey: keys.identity.publicKey,
        signingKey: keys.signing.publicKey,
    };
    await http.call(deviceRoutes.enrol, {
        ...preKeys,
        deviceId: keys.deviceId,
        deviceList: signDeviceList(crypto, userId, account, {
            devices: [...(others?.devices ?? []), listed],
            retired: others?.retired ?? [],
            version: (published?.list.version ?? 0) + 1,
        }),
        loginProof: signLogin(crypto, keys.signing.secretKey, loginId),
        name: platform.deviceName.slice(0, LIMITS.deviceNameLength),
        startFresh,
    });
    await storage.write((tx) => notePublished(tx, preKeys));
    return keys;
}

/** Nothing for an account that has never had a device. */
export async function fetchPublishedAccount(
    { crypto, http, storage }: Core,
    directory: Directory,
    userId: string,
): Promise<PublishedAccount | undefined> {
    const { deviceList } = await http.call(deviceRoutes.deviceList, { userId });
    const list = deviceList && openDeviceList(crypto, userId, deviceList);
    const pinned = await storage.read((reader) =>
        directory.find(reader, userId),
    );
    // Signing the successor of an old list would bring removed devices back.
    if ((list?.version ?? 0) < (pinned?.list.version ?? 0)) {
        throw new ClientError("untrusted_reply");
    }
    return list ? { accountKey: deviceList.accountKey, list } : undefined;
}

/** Ties a new login to this device, which is still on the account. */
export async function resume(
    { crypto, http }: Core,
    { loginId }: Login,
    { deviceId, signing }: OwnKeys,
): Promise<void> {
    const loginProof = signLogin(crypto, signing.secretKey, loginId);
    await http.call(deviceRoutes.resume, { deviceId, loginProof });
}
