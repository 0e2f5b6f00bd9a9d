import type { KeyPair, Primitives } from "@ems/crypto";

import { context, pack, sign, utf8ToBytes, verify } from "@ems/crypto";
import { z } from "zod";

import { ProtocolError } from "../errors.ts";
import { KIB, LIMITS } from "../limits.ts";
import {
    base64Of,
    bytesSchema,
    idSchema,
    keySchema,
    parsePacked,
    signatureSchema,
} from "../values.ts";

const listedDeviceSchema = z.object({
    id: idSchema,
    /** X25519, for sessions. */
    identityKey: keySchema,
    /** Ed25519, for prekeys and for proving a login. */
    signingKey: keySchema,
});

export type ListedDevice = z.infer<typeof listedDeviceSchema>;

const deviceListSchema = z
    .object({
        devices: z.array(listedDeviceSchema).max(LIMITS.devicesPerAccount),
        /** Removed lately. Nothing is sent to them, but what they sent earlier still opens. */
        retired: z.array(listedDeviceSchema).max(LIMITS.retiredDevices),
        /** Rises by one with each change, also across a new account key. */
        version: z.int().positive(),
    })
    .refine(({ devices, retired }) => {
        const ids = [...devices, ...retired].map(({ id }) => id);
        return new Set(ids).size === ids.length;
    }, "A device is listed twice");

export type DeviceList = z.infer<typeof deviceListSchema>;

export const signedDeviceListSchema = z.object({
    accountKey: base64Of(keySchema),
    list: base64Of(bytesSchema(8 * KIB)),
    signature: base64Of(signatureSchema),
});

export type SignedDeviceList = z.infer<typeof signedDeviceListSchema>;

/** Checks the signature against the key that came with it. Pinning that key is up to the caller. */
export function openDeviceList(
    crypto: Primitives,
    userId: string,
    { accountKey, list, signature }: SignedDeviceList,
): DeviceList {
    const purpose = context("device-list", userId);
    if (!verify(crypto, accountKey, purpose, list, signature)) {
        throw new ProtocolError(
            "bad_signature",
            "The device list is not signed by its account key",
        );
    }
    return parsePacked(deviceListSchema, list);
}

export function signDeviceList(
    crypto: Primitives,
    userId: string,
    account: KeyPair,
    deviceList: DeviceList,
): SignedDeviceList {
    const list = pack(deviceList);
    const purpose = context("device-list", userId);
    const signature = sign(crypto, account.secretKey, purpose, list);
    return { accountKey: account.publicKey, list, signature };
}

/** Ties a login to a device: anyone can replay a signed list, but only the device can sign this. */
export function signLogin(
    crypto: Primitives,
    signingSecret: Uint8Array,
    loginId: string,
): Uint8Array {
    const purpose = context("device-login");
    return sign(crypto, signingSecret, purpose, utf8ToBytes(loginId));
}

export function verifyLogin(
    crypto: Primitives,
    signingKey: Uint8Array,
    loginId: string,
    proof: Uint8Array,
): boolean {
    const purpose = context("device-login");
    return verify(crypto, signingKey, purpose, utf8ToBytes(loginId), proof);
}
