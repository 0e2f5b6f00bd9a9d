import type { Envelope, ListedDevice } from "@ems/protocol";

import { CryptoError, decryptFromDevice, newHandshakeIn } from "@ems/crypto";

import type { Core } from "../core.ts";
import type { Transaction } from "../storage/storage.ts";
import type { SessionCache } from "./session-cache.ts";

import { findPreKeys, spendPreKey } from "../devices/prekeys.ts";
import { envelopeContext } from "./payloads.ts";

/** The plaintext, or nothing if it is not authentic: then no session moves and no prekey is spent. */
export async function openEnvelope(
    { crypto, identity }: Core,
    tx: Transaction,
    cache: SessionCache,
    envelope: Envelope,
    remote: ListedDevice,
): Promise<Uint8Array | undefined> {
    const own = identity.get();
    const earlier = await cache.get(remote);
    try {
        const handshake = newHandshakeIn(earlier, envelope.ciphertext);
        const { plaintext, sessions } = decryptFromDevice(
            crypto,
            { identity: own.identity, remote },
            earlier,
            envelopeContext(envelope, own.deviceId),
            envelope.ciphertext,
            handshake && (await findPreKeys(tx, handshake)),
        );
        cache.set(remote, sessions);
        if (handshake) await spendPreKey(tx, handshake.oneTimePreKeyId);
        return plaintext;
    } catch (error) {
        if (error instanceof CryptoError) return undefined;
        throw error;
    }
}
