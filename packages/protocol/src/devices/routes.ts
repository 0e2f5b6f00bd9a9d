import { z } from "zod";

import type { Route } from "../routes.ts";

import { LIMITS } from "../limits.ts";
import { nameSchema } from "../typed-input.ts";
import {
    base64Of,
    idSchema,
    keySchema,
    signatureSchema,
    timeSchema,
} from "../values.ts";
import { signedDeviceListSchema } from "./device-list.ts";

export const deviceNameSchema = nameSchema(LIMITS.deviceNameLength);

const preKeySchema = z.object({
    id: z.uint32().positive(),
    publicKey: base64Of(keySchema),
});

const signedPreKeySchema = preKeySchema.extend({
    signature: base64Of(signatureSchema),
});

const preKeysSchema = z.object({
    oneTimePreKeys: z.array(preKeySchema).max(LIMITS.oneTimePreKeys),
    signedPreKey: signedPreKeySchema,
});

export type PublishedPreKeys = z.infer<typeof preKeysSchema>;

const ownDeviceSchema = z.object({
    createdAt: timeSchema,
    id: idSchema,
    lastSeenAt: timeSchema,
    name: z.string(),
});

export type OwnDevice = z.infer<typeof ownDeviceSchema>;

export const deviceRoutes = {
    claimPreKeys: {
        access: "device",
        input: z.object({
            deviceIds: z.array(idSchema).min(1).max(500),
        }),
        method: "POST",
        output: z.object({
            bundles: z.array(
                z.object({
                    deviceId: idSchema,
                    oneTimePreKey: preKeySchema.optional(),
                    signedPreKey: signedPreKeySchema,
                }),
            ),
        }),
        path: "/prekeys/claim",
        summary: "Take a prekey bundle for each of these devices that exists",
    },
    deviceList: {
        access: "login",
        input: z.object({ userId: idSchema }),
        method: "GET",
        output: z.object({ deviceList: signedDeviceListSchema.nullable() }),
        path: "/users/:userId/devices",
        summary:
            "An account's signed device list. Without a device, only your own",
    },
    enrol: {
        access: "login",
        input: preKeysSchema.extend({
            deviceId: idSchema,
            /** The next version, with this device added. */
            deviceList: signedDeviceListSchema,
            loginProof: base64Of(signatureSchema),
            name: deviceNameSchema,
            /** Replace the account key, and sign every other device out. */
            startFresh: z.boolean(),
        }),
        method: "POST",
        output: z.object({}),
        path: "/devices",
        summary: "Add this device to the account and tie this login to it",
    },
    ownDevices: {
        access: "device",
        input: z.object({}),
        method: "GET",
        output: z.object({ devices: z.array(ownDeviceSchema) }),
        path: "/devices",
        summary: "Your devices",
    },
    publishPreKeys: {
        access: "device",
        input: preKeysSchema,
        method: "PUT",
        output: z.object({}),
        path: "/prekeys",
        summary: "Set the signed prekey, and add one-time prekeys",
    },
    remove: {
        access: "device",
        input: z.object({
            deviceId: idSchema,
            /** The next version, with that device retired. */
            deviceList: signedDeviceListSchema,
        }),
        method: "POST",
        output: z.object({}),
        path: "/devices/:deviceId/remove",
        summary: "Remove a device, ending its login and emptying its mailbox",
    },
    resume: {
        access: "login",
        input: z.object({
            deviceId: idSchema,
            loginProof: base64Of(signatureSchema),
        }),
        method: "POST",
        output: z.object({}),
        path: "/devices/:deviceId/resume",
        summary: "Tie this login to a device that is still on the account",
    },
} as const satisfies Record<string, Route>;
