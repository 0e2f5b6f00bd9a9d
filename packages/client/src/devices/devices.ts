import type { OwnDevice } from "@ems/protocol";

import { writeRecoveryCode } from "@ems/crypto";
import {
    approvalRoutes,
    deviceRoutes,
    LIMITS,
    signDeviceList,
} from "@ems/protocol";
import { partition } from "es-toolkit";

import type { Core } from "../core.ts";
import type { OpenApproval } from "./approval.ts";
import type { Directory } from "./directory.ts";

import { answerApproval } from "./approval.ts";

/** With a lock set, `approve` and `recoveryCode` need the PIN: both give away the account key. */
export interface Devices {
    /** Resolves once the new device shows its code, for the user to type here. */
    approve(approvalId: string, signal?: AbortSignal): Promise<OpenApproval>;
    list(): Promise<(OwnDevice & { isThisDevice: boolean })[]>;
    pendingApprovals(): Promise<PendingApproval[]>;
    recoveryCode(): string;
    refuse(approvalId: string): Promise<void>;
    /** Removing this device signs it out; `client.erase` then clears it. */
    remove(deviceId: string): Promise<void>;
}

export interface PendingApproval {
    createdAt: number;
    deviceName: string;
    id: string;
}

export function createDevices(core: Core, directory: Directory): Devices {
    const { crypto, http, identity, logins } = core;
    return {
        async approve(approvalId, signal) {
            core.requireOwner();
            return answerApproval(core, approvalId, signal);
        },
        async list() {
            const { deviceId, userId } = identity.get();
            const [{ devices }, { list }] = await Promise.all([
                http.call(deviceRoutes.ownDevices, {}),
                directory.refresh(userId),
            ]);
            // The signed list decides what gets messages, so the relay cannot hide a device from it.
            return list.devices.map(({ id }) => ({
                ...(devices.find((device) => device.id === id) ?? {
                    createdAt: 0,
                    id,
                    lastSeenAt: 0,
                    name: id,
                }),
                isThisDevice: id === deviceId,
            }));
        },
        async pendingApprovals() {
            const { approvals } = await http.call(approvalRoutes.pending, {});
            return approvals
                .filter(({ sealedAccountKey }) => !sealedAccountKey)
                .map(({ createdAt, deviceName, id }) => ({
                    createdAt,
                    deviceName,
                    id,
                }));
        },
        recoveryCode() {
            core.requireOwner();
            return writeRecoveryCode(crypto, identity.get().account.secretKey);
        },
        async refuse(approvalId) {
            await http.call(approvalRoutes.end, { approvalId });
        },
        async remove(deviceId) {
            const own = identity.get();
            const { list } = await directory.refresh(own.userId);
            const [removed, devices] = partition(
                list.devices,
                ({ id }) => id === deviceId,
            );
            if (removed.length === 0) return;
            await http.call(deviceRoutes.remove, {
                deviceId,
                deviceList: signDeviceList(crypto, own.userId, own.account, {
                    devices,
                    retired: [...list.retired, ...removed].slice(
                        -LIMITS.retiredDevices,
                    ),
                    version: list.version + 1,
                }),
            });
            if (deviceId === own.deviceId) await logins.replace(undefined);
            else await directory.refresh(own.userId);
        },
    };
}
