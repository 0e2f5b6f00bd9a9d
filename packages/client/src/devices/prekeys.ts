import type { Handshake, KeyPair, PreKeySecrets } from "@ems/crypto";
import type { PublishedPreKeys } from "@ems/protocol";

import { agreementKeyPair, signPreKey } from "@ems/crypto";
import { DAY_MS, deviceRoutes, LIMITS } from "@ems/protocol";

import type { Core } from "../core.ts";
import type { Reader, Transaction } from "../storage/storage.ts";

import { defineRecords, defineSingleRecord } from "../storage/records.ts";

const ROTATE_AFTER_MS = 7 * DAY_MS;
// A message made for a replaced key can wait on the relay this long, and some more in an outbox.
const KEEP_REPLACED_MS = LIMITS.relayRetentionMs + 7 * DAY_MS;
// Keys that were claimed and never used must not pile up for ever.
const ONE_TIME_KEYS_KEPT = 2000;

interface PreKeyState {
    nextId: number;
    /** The signed prekey that the server is known to have. */
    publishedId?: number;
    /** Newest first. */
    signed: { createdAt: number; id: number; keys: KeyPair }[];
}

const state = defineSingleRecord<PreKeyState>("prekeys");
const oneTimeKeys = defineRecords<KeyPair>("one-time-prekey");

/** Nothing if a key that the handshake names is gone. */
export async function findPreKeys(
    reader: Reader,
    { oneTimePreKeyId, signedPreKeyId }: Handshake,
): Promise<PreKeySecrets | undefined> {
    const current = await state.get(reader);
    const signed = current?.signed.find(({ id }) => id === signedPreKeyId);
    const oneTimePreKey = await oneTimeKeys.get(
        reader,
        String(oneTimePreKeyId),
    );
    if (!signed || (oneTimePreKeyId !== 0 && !oneTimePreKey)) return undefined;
    return { oneTimePreKey, signedPreKey: signed.keys };
}

export async function forgetPreKeys(tx: Transaction): Promise<void> {
    await state.put(tx, { nextId: 1, signed: [] });
    await oneTimeKeys.clear(tx);
}

/** Refills the one-time prekeys and rotates the signed one, whenever the relay reports its stock. */
export function keepPreKeysStocked(core: Core): void {
    const { clock, connection, http, identity, lifetime, storage } = core;
    let remaining: number = LIMITS.oneTimePreKeys;

    const restock = lifetime.coalesce(async () => {
        const current = await storage.read((reader) => state.get(reader));
        const [newest] = current?.signed ?? [];
        const signedIsGood =
            newest &&
            newest.id === current?.publishedId &&
            clock.now() - newest.createdAt < ROTATE_AFTER_MS;
        if (signedIsGood && remaining >= LIMITS.oneTimePreKeys / 2) return;

        const missing = Math.max(0, LIMITS.oneTimePreKeys - remaining);
        const fresh = await storage.write((tx) =>
            makePreKeys(tx, core, identity.get().signing, missing),
        );
        await http.call(deviceRoutes.publishPreKeys, fresh);
        remaining = LIMITS.oneTimePreKeys;
        await storage.write((tx) => notePublished(tx, fresh));
    });

    lifetime.onEnd(
        connection.onEvent((event) => {
            if (event.type !== "prekeys.count") return;
            remaining = Math.max(0, event.remaining);
            restock();
        }),
    );
}

/** Stores new secrets, and returns the public halves to publish once they are committed. */
export async function makePreKeys(
    tx: Transaction,
    { clock, crypto }: Core,
    signing: KeyPair,
    count: number,
): Promise<PublishedPreKeys> {
    const now = clock.now();
    const current = (await state.get(tx)) ?? { nextId: 1, signed: [] };
    let [newest] = current.signed;
    if (!newest || now - newest.createdAt >= ROTATE_AFTER_MS) {
        const id = (newest?.id ?? 0) + 1;
        newest = { createdAt: now, id, keys: agreementKeyPair(crypto) };
        current.signed.unshift(newest);
    }
    const signed = current.signed.filter(({ id }, index, all) => {
        const replacedAt = all[index - 1]?.createdAt ?? now;
        return (
            id === current.publishedId || now - replacedAt < KEEP_REPLACED_MS
        );
    });
    await state.put(tx, { ...current, nextId: current.nextId + count, signed });

    const oneTimePreKeys = [];
    for (let id = current.nextId; id < current.nextId + count; id += 1) {
        const keys = agreementKeyPair(crypto);
        await oneTimeKeys.put(tx, String(id), keys);
        if (id > ONE_TIME_KEYS_KEPT)
            await spendPreKey(tx, id - ONE_TIME_KEYS_KEPT);
        oneTimePreKeys.push({ id, publicKey: keys.publicKey });
    }
    const { id, keys } = newest;
    return {
        oneTimePreKeys,
        signedPreKey: signPreKey(crypto, signing.secretKey, {
            id,
            publicKey: keys.publicKey,
        }),
    };
}

export async function notePublished(
    tx: Transaction,
    { signedPreKey }: PublishedPreKeys,
): Promise<void> {
    const current = await state.get(tx);
    if (current)
        await state.put(tx, { ...current, publishedId: signedPreKey.id });
}

export function spendPreKey(tx: Transaction, id: number): Promise<void> {
    return oneTimeKeys.delete(tx, String(id));
}
