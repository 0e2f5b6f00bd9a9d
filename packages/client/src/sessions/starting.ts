import type { ListedDevice } from "@ems/protocol";

import { CryptoError, startSession } from "@ems/crypto";
import { deviceRoutes } from "@ems/protocol";

import type { Core } from "../core.ts";

import { cacheSessions } from "./session-cache.ts";

/**
 * Starts a new session with each device, ahead of any that it has. A device that is gone, or whose
 * prekeys are not genuine, gets none, and must not keep a message from its owner's other devices.
 */
export async function startSessions(
    { crypto, http, identity, storage }: Core,
    devices: readonly ListedDevice[],
): Promise<void> {
    if (devices.length === 0) return;
    const { bundles } = await http.call(deviceRoutes.claimPreKeys, {
        deviceIds: devices.map(({ id }) => id),
    });
    const bundleOf = new Map(
        bundles.map((bundle) => [bundle.deviceId, bundle]),
    );
    await storage.write(async (tx) => {
        const cache = cacheSessions(tx);
        for (const remote of devices) {
            const bundle = bundleOf.get(remote.id);
            if (!bundle) continue;
            const pair = { identity: identity.get().identity, remote };
            const earlier = await cache.get(remote);
            try {
                cache.set(remote, startSession(crypto, pair, earlier, bundle));
            } catch (error) {
                if (!(error instanceof CryptoError)) throw error;
            }
        }
        await cache.flush();
    });
}
