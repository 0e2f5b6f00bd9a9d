import type { DeviceList, ListedDevice, Profile } from "@ems/protocol";

import { equalBytes } from "@ems/crypto";
import { deviceRoutes, openDeviceList, profileRoutes } from "@ems/protocol";

import type { Core } from "../core.ts";
import type { Reader, Transaction } from "../storage/storage.ts";

import { ClientError, failureCode } from "../errors.ts";
import { defineRecords } from "../storage/records.ts";

/** People's keys and devices, pinned at first use. The relay can withhold news, but not forge it. */
export interface Directory {
    /** The user has seen that this key replaced the pinned one. */
    accept(
        tx: Transaction,
        userId: string,
        accountKey: Uint8Array,
    ): Promise<void>;
    find(reader: Reader, userId: string): Promise<KnownPerson | undefined>;
    /** What is pinned, fetching it only if nothing is. */
    get(userId: string): Promise<KnownPerson>;
    /** Runs when a refresh finds the account deleted. The refresh then fails with `no_devices`. */
    onDeleted(listener: DeletionListener): void;
    /** Runs in the transaction that stores each fetched or accepted entry. */
    onUpdate(listener: UpdateListener): void;
    /** For lists that came in bulk, signatures checked. Listeners hear only of people already known. */
    pinAll(
        tx: Transaction,
        fetched: readonly FetchedPerson[],
    ): Promise<Map<string, KnownPerson>>;
    refresh(userId: string): Promise<KnownPerson>;
}

export interface KnownPerson {
    accountKey: Uint8Array;
    /** Set while a changed key waits to be accepted: the devices that the former key vouched for. */
    former?: ListedDevice[] | undefined;
    /** When this device first heard of each of theirs. */
    knownSince: Record<string, number>;
    list: DeviceList;
    profile: Profile;
}

type DeletionListener = (tx: Transaction, userId: string) => Promise<void>;

type FetchedPerson = Pick<KnownPerson, "accountKey" | "list" | "profile">;

type UpdateListener = (
    tx: Transaction,
    person: KnownPerson,
    keyChanged: boolean,
) => Promise<void>;

const people = defineRecords<KnownPerson>("person");

export function createDirectory(core: Core): Directory {
    const { clock, crypto, http, identity, storage } = core;
    const listeners: UpdateListener[] = [];
    const deletionListeners: DeletionListener[] = [];

    async function fetchProfile(userId: string): Promise<Profile> {
        try {
            return await http.call(profileRoutes.profile, { userId });
        } catch (error) {
            if (failureCode(error) !== "account_deleted") throw error;
        }
        // The key stays pinned: only the relay's word says that they are gone.
        await storage.write(async (tx) => {
            for (const listener of deletionListeners)
                await listener(tx, userId);
        });
        throw new ClientError("no_devices");
    }

    async function save(
        tx: Transaction,
        person: KnownPerson,
        keyChanged: boolean,
    ): Promise<KnownPerson> {
        await people.put(tx, person.profile.id, person);
        for (const listener of listeners)
            await listener(tx, person, keyChanged);
        return person;
    }

    async function refresh(userId: string): Promise<KnownPerson> {
        const [{ deviceList }, profile] = await Promise.all([
            http.call(deviceRoutes.deviceList, { userId }),
            fetchProfile(userId),
        ]);
        if (!deviceList) throw new ClientError("no_devices");
        const { accountKey } = deviceList;
        const list = openDeviceList(crypto, userId, deviceList);
        const fetched = { accountKey, list, profile };
        if (profile.id !== userId || isImpostor(fetched))
            throw new ClientError("untrusted_reply");
        return storage.write(async (tx) => {
            const { keyChanged, person } = merge(
                await people.get(tx, userId),
                fetched,
            );
            return save(tx, person, keyChanged);
        });
    }

    function isImpostor({ accountKey, profile }: FetchedPerson): boolean {
        const { account, userId } = identity.get();
        return (
            profile.id === userId && !equalBytes(accountKey, account.publicKey)
        );
    }

    function merge(
        pinned: KnownPerson | undefined,
        { accountKey, list, profile }: FetchedPerson,
    ): { keyChanged: boolean; person: KnownPerson } {
        if (pinned && list.version <= pinned.list.version)
            return { keyChanged: false, person: { ...pinned, profile } };
        const keyChanged =
            profile.id !== identity.get().userId &&
            !!pinned &&
            !equalBytes(accountKey, pinned.accountKey);
        // A new key may list an old id, which must not inherit that device's standing.
        const earlier = keyChanged ? {} : (pinned?.knownSince ?? {});
        const knownSince = Object.fromEntries(
            list.devices.map(({ id }) => [id, earlier[id] ?? clock.now()]),
        );
        const former =
            pinned?.former ?? (keyChanged ? pinned.list.devices : undefined);
        return {
            keyChanged,
            person: { accountKey, former, knownSince, list, profile },
        };
    }

    return {
        async accept(tx, userId, accountKey) {
            const person = await people.get(tx, userId);
            if (!person || !equalBytes(person.accountKey, accountKey)) {
                throw new ClientError("safety_number_changed");
            }
            await save(tx, { ...person, former: undefined }, false);
        },
        find: (reader, userId) => people.get(reader, userId),
        get: async (userId) =>
            (await storage.read((reader) => people.get(reader, userId))) ??
            refresh(userId),
        onDeleted: (listener) => deletionListeners.push(listener),
        onUpdate: (listener) => listeners.push(listener),
        async pinAll(tx, fetched) {
            const pinned = await people.getMany(
                tx,
                fetched.map(({ profile }) => profile.id),
            );
            const strangers = new Map<string, KnownPerson>();
            for (const entry of fetched) {
                if (isImpostor(entry)) continue;
                const { id } = entry.profile;
                const { keyChanged, person } = merge(pinned.get(id), entry);
                if (pinned.has(id))
                    pinned.set(id, await save(tx, person, keyChanged));
                else strangers.set(id, person);
            }
            await people.putMany(tx, strangers);
            return new Map([...pinned, ...strangers]);
        },
        refresh,
    };
}

/** For your own entry: a list that an earlier account key signed names devices that must get nothing more. */
export async function forgetUnlessSignedBy(
    tx: Transaction,
    userId: string,
    accountKey: Uint8Array,
): Promise<void> {
    const pinned = await people.get(tx, userId);
    if (pinned && !equalBytes(pinned.accountKey, accountKey))
        await people.delete(tx, userId);
}

/** The device that a message claims to come from, if its owner's key ever vouched for it. */
export function senderDevice(
    { former = [], list }: KnownPerson,
    deviceId: string,
): ListedDevice | undefined {
    return [...list.devices, ...list.retired, ...former].find(
        ({ id }) => id === deviceId,
    );
}
