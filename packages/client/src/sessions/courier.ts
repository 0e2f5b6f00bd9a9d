import type { ListedDevice, SendEnvelopes } from "@ems/protocol";

import { encryptForDevice } from "@ems/crypto";
import { KIB } from "@ems/protocol";
import { takeWhile } from "es-toolkit";

import type { Core } from "../core.ts";
import type { Directory } from "../devices/directory.ts";
import type { Courier, Delivery } from "../outbox/courier.ts";
import type { Transaction } from "../storage/storage.ts";
import type { Handling } from "./payloads.ts";

import { ClientError, failureCode } from "../errors.ts";
import { noteKeptSent } from "./kept.ts";
import { envelopeContext } from "./payloads.ts";
import { cacheSessions, findSessions } from "./session-cache.ts";
import { startSessions } from "./starting.ts";

// One more envelope, at its largest and for twenty devices, still fits in the frame.
const BATCH_BYTES = 256 * KIB;

/** Refusals that a fresh look at the person may cure, or explain. */
const STALE_DIRECTORY = ["devices_changed", "no_devices", "not_found"];

export interface Parcel extends Handling {
    /** Start a new session first, because the present one is broken. */
    freshSession?: boolean | undefined;
    id: string;
    onlyDevice?: string | undefined;
    plaintext: Uint8Array;
    to: string;
}

/**
 * Encrypts at the moment of sending, for the devices listed then. A retry is encrypted afresh under
 * the same id, and the recipient keeps whichever copy comes first.
 */
export function createSessionCourier(
    core: Core,
    directory: Directory,
): Courier<Parcel> {
    const { clock, connection, crypto, identity, storage } = core;

    async function encrypt(
        tx: Transaction,
        parcels: Parcel[],
        devices: ListedDevice[],
    ): Promise<SendEnvelopes["envelopes"]> {
        const { deviceId: fromDevice, userId: from } = identity.get();
        const cache = cacheSessions(tx);
        const envelopes: SendEnvelopes["envelopes"] = [];
        let bytes = 0;
        for (const parcel of parcels) {
            if (bytes > BATCH_BYTES) break;
            const copies = [];
            for (const device of devices) {
                const { message, sessions } = encryptForDevice(
                    crypto,
                    await cache.get(device),
                    envelopeContext({ ...parcel, from, fromDevice }, device.id),
                    parcel.plaintext,
                );
                cache.set(device, sessions);
                copies.push({ ciphertext: message, deviceId: device.id });
                bytes += message.length;
            }
            if (parcel.hint === "silent" && !parcel.onlyDevice)
                await noteKeptSent(tx, parcel.id, clock.now());
            envelopes.push({ copies, hint: parcel.hint, id: parcel.id });
        }
        await cache.flush();
        return envelopes;
    }

    const withoutSession = (devices: ListedDevice[]): Promise<ListedDevice[]> =>
        storage.read(async (reader) => {
            const missing = [];
            for (const device of devices) {
                if ((await findSessions(reader, device)).length === 0)
                    missing.push(device);
            }
            return missing;
        });

    /** Those of the devices that have a session, once the missing ones have been tried. */
    async function reachable(
        devices: ListedDevice[],
        fresh: boolean | undefined,
    ): Promise<ListedDevice[]> {
        const missing = fresh ? devices : await withoutSession(devices);
        if (missing.length === 0) return devices;
        await startSessions(core, missing);
        const failed = await withoutSession(missing);
        return devices.filter((device) => !failed.includes(device));
    }

    async function send(
        parcels: [Parcel, ...Parcel[]],
        lookUp: Directory["get"],
        isLastTry: boolean,
    ): Promise<Delivery> {
        const [{ audience, freshSession, onlyDevice, to, type }] = parcels;
        const own = identity.get();
        const recipient = await lookUp(to);
        const sender = to === own.userId ? recipient : await lookUp(own.userId);
        if (recipient.former) return "held";

        const theirs = recipient.list.devices;
        const copied =
            audience === "both" && sender !== recipient
                ? sender.list.devices
                : [];
        const devices = await reachable(
            [...theirs, ...copied].filter(
                ({ id }) => id !== own.deviceId && id === (onlyDevice ?? id),
            ),
            freshSession,
        );
        const mustArrive = to !== own.userId && !onlyDevice;
        if (mustArrive && !devices.some((device) => theirs.includes(device))) {
            throw new ClientError("no_devices");
        }
        // With no other device of our own, the relay is still asked: one may have just been added.
        if (devices.length === 0 && isLastTry) return { count: parcels.length };

        const envelopes = await storage.write((tx) =>
            encrypt(tx, parcels, devices),
        );
        await connection.request({
            envelopes,
            listVersions: {
                recipient: recipient.list.version,
                sender: sender.list.version,
            },
            to,
            type,
        });
        return { count: envelopes.length };
    }

    return {
        async deliver([{ payload: first }, ...rest]) {
            const alike = takeWhile(
                rest.map(({ payload }) => payload),
                (parcel) => goTogether(first, parcel),
            );
            try {
                return await send(
                    [first, ...alike],
                    (id) => directory.get(id),
                    false,
                );
            } catch (error) {
                if (!STALE_DIRECTORY.includes(failureCode(error))) throw error;
                return send(
                    [first, ...alike],
                    (id) => directory.refresh(id),
                    true,
                );
            }
        },
        name: "session",
    };
}

function goTogether(first: Parcel, next: Parcel): boolean {
    return (
        !next.freshSession &&
        next.to === first.to &&
        next.type === first.type &&
        next.audience === first.audience &&
        next.onlyDevice === first.onlyDevice
    );
}
