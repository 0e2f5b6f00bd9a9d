import type { Envelope, ListedDevice } from "@ems/protocol";

import { encryptForDevice } from "@ems/crypto";

import type { Core } from "../core.ts";

import { mapInSteps } from "../support/steps.ts";
import { envelopeContext } from "./payloads.ts";
import { cacheSessions, findManySessions } from "./session-cache.ts";
import { handshakesWith } from "./starting.ts";

export interface Addressee {
    device: ListedDevice;
    userId: string;
}

/** One payload for the devices of many people. One that no session can be started with gets no copy. */
export async function encryptForEach(
    core: Core,
    addressees: readonly Addressee[],
    label: Pick<Envelope, "hint" | "id" | "type">,
    plaintext: Uint8Array,
): Promise<{ ciphertext: Uint8Array; deviceId: string }[]> {
    const { crypto, identity, storage } = core;
    const { deviceId: fromDevice, userId: from } = identity.get();
    const devices = addressees.map(({ device }) => device);
    const known = await storage.read((reader) =>
        findManySessions(reader, devices),
    );
    const started = await handshakesWith(
        core,
        devices.filter((device) => !known.has(device)),
    );
    return storage.write(async (tx) => {
        // Read again, since one of them may have written meanwhile.
        const present = await findManySessions(tx, devices);
        const cache = cacheSessions(tx);
        const copies = await mapInSteps(
            addressees,
            ({ device, userId: to }) => {
                const earlier = present.get(device) ?? started.get(device);
                if (!earlier) return [];
                const purpose = envelopeContext(
                    { ...label, from, fromDevice, to },
                    device.id,
                );
                const { message, sessions } = encryptForDevice(
                    crypto,
                    earlier,
                    purpose,
                    plaintext,
                );
                cache.set(device, sessions);
                return [{ ciphertext: message, deviceId: device.id }];
            },
        );
        await cache.flush();
        return copies.flat();
    });
}
