import type { Sessions } from "@ems/crypto";
import type { ListedDevice } from "@ems/protocol";

import { CryptoError, putAhead, startSession } from "@ems/crypto";
import { deviceRoutes } from "@ems/protocol";

import type { Core } from "../core.ts";

import { mapInSteps } from "../support/steps.ts";
import { cacheSessions } from "./session-cache.ts";

/**
 * A new session with each device, not yet stored. A device that is gone, or whose prekeys are not
 * genuine, gets none, and must not keep a message from its owner's other devices.
 */
export async function handshakesWith(
    { crypto, http, identity }: Core,
    devices: readonly ListedDevice[],
): Promise<Map<ListedDevice, Sessions>> {
    const started = new Map<ListedDevice, Sessions>();
    if (devices.length === 0) return started;
    const { bundles } = await http.call(deviceRoutes.claimPreKeys, {
        deviceIds: devices.map(({ id }) => id),
    });
    const bundleOf = new Map(
        bundles.map((bundle) => [bundle.deviceId, bundle]),
    );
    await mapInSteps(devices, (remote) => {
        const bundle = bundleOf.get(remote.id);
        const pair = { identity: identity.get().identity, remote };
        try {
            if (bundle)
                started.set(remote, startSession(crypto, pair, [], bundle));
        } catch (error) {
            if (!(error instanceof CryptoError)) throw error;
        }
    });
    return started;
}

/** Starts a new session with each device, ahead of any that it has. */
export async function startSessions(
    core: Core,
    devices: readonly ListedDevice[],
): Promise<void> {
    const started = await handshakesWith(core, devices);
    if (started.size === 0) return;
    await core.storage.write(async (tx) => {
        const cache = cacheSessions(tx);
        for (const [device, sessions] of started)
            cache.set(device, putAhead(sessions, await cache.get(device)));
        await cache.flush();
    });
}
