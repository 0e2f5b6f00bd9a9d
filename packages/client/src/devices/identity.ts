import type { KeyPair } from "@ems/crypto";

import { ProtocolError } from "@ems/protocol";

import type { Storage, Transaction } from "../storage/storage.ts";

import { defineSingleRecord } from "../storage/records.ts";

/** Who this device is. */
export interface Identity {
    /** Nothing until the device has first been given an account key. */
    find(): OwnKeys | undefined;
    get(): OwnKeys;
    replace(tx: Transaction, keys: OwnKeys): Promise<void>;
}

export interface OwnKeys {
    /** Ed25519, shared by all of the person's devices. Its secret is the recovery code. */
    account: KeyPair;
    deviceId: string;
    /** X25519, for sessions. */
    identity: KeyPair;
    /** Ed25519, for prekeys and logins. */
    signing: KeyPair;
    userId: string;
}

const stored = defineSingleRecord<OwnKeys>("identity");

export async function loadIdentity(storage: Storage): Promise<Identity> {
    let current = await storage.read((reader) => stored.get(reader));
    return {
        find: () => current,
        get() {
            if (current) return current;
            throw new ProtocolError("unauthorized", "This device has no keys");
        },
        async replace(tx, keys) {
            await stored.put(tx, keys);
            tx.afterCommit(() => (current = keys));
        },
    };
}
