import type { Profile } from "@ems/protocol";

import { idSchema, profileRoutes, profileSchema } from "@ems/protocol";
import { chunk, once } from "es-toolkit";
import { z } from "zod";
import { createStore } from "zustand/vanilla";

import type { Core } from "../core.ts";
import type { Directory } from "../devices/directory.ts";
import type { Pairwise } from "../sessions/pairwise.ts";
import type { Transaction } from "../storage/storage.ts";
import type { ReadonlyStore } from "../support/store.ts";

import { refreshPerson } from "../chats/direct-chat.ts";
import { ClientError } from "../errors.ts";
import { definePayload, OWN_DEVICES_ONLY } from "../sessions/payloads.ts";
import { defineRecords } from "../storage/records.ts";

const CONTACTS_PER_PAYLOAD = 50;

/** The people you have added. The list stays on your devices: the server never has it. */
export interface Contacts {
    add(profile: Profile): Promise<void>;
    /** Asks your other devices for theirs. */
    fetchFromOwnDevices(): Promise<void>;
    findByHandle(handle: string): Promise<Profile>;
    remove(userId: string): Promise<void>;
    /** Sorted by name. */
    state: ReadonlyStore<{ contacts: readonly Profile[] }>;
}

const contactsChanged = definePayload(
    "contacts",
    z.object({ added: z.array(profileSchema), removed: z.array(idSchema) }),
    OWN_DEVICES_ONLY,
);
const contactsWanted = definePayload(
    "contacts-wanted",
    z.object({}),
    OWN_DEVICES_ONLY,
);

type ContactsChange = z.infer<typeof contactsChanged.schema>;

const stored = defineRecords<Profile>("contact");
/** The ids of contacts whom the relay calls deleted. They come back if that proves untrue. */
const departed = defineRecords<string>("departed-contact");

export async function loadContacts(
    { connection, http, identity, lifetime, storage }: Core,
    directory: Directory,
    pairwise: Pairwise,
): Promise<Contacts> {
    const saved = await storage.read((reader) => stored.all(reader));
    const state = createStore(() => ({ contacts: byName(saved) }));

    async function apply(
        tx: Transaction,
        { added, removed }: ContactsChange,
    ): Promise<void> {
        for (const profile of added) await stored.put(tx, profile.id, profile);
        for (const userId of removed) await stored.delete(tx, userId);
        const replaced = new Set([...removed, ...added.map(({ id }) => id)]);
        for (const userId of replaced) await departed.delete(tx, userId);
        tx.afterCommit(() => {
            const kept = state
                .getState()
                .contacts.filter(({ id }) => !replaced.has(id));
            state.setState({ contacts: byName([...kept, ...added]) });
        });
    }

    const change = (contacts: ContactsChange): Promise<void> =>
        storage.write(async (tx) => {
            await apply(tx, contacts);
            await pairwise.queueForOwnDevices(tx, contactsChanged, contacts);
        });

    pairwise.on(contactsChanged, apply);
    pairwise.on(contactsWanted, async (tx) => {
        for (const added of chunk(await stored.all(tx), CONTACTS_PER_PAYLOAD)) {
            await pairwise.queueForOwnDevices(tx, contactsChanged, {
                added,
                removed: [],
            });
        }
    });
    directory.onDeleted(async (tx, userId) => {
        if (!(await stored.get(tx, userId))) return;
        await apply(tx, { added: [], removed: [userId] });
        await departed.put(tx, userId, userId);
    });
    directory.onUpdate(async (tx, { profile }) => {
        if (
            (await stored.get(tx, profile.id)) ??
            (await departed.get(tx, profile.id))
        ) {
            await apply(tx, { added: [profile], removed: [] });
        }
    });

    lifetime.onEnd(
        connection.onOpen(
            once(() => {
                lifetime.background(async () => {
                    for (const userId of await storage.read((reader) =>
                        departed.all(reader),
                    ))
                        await refreshPerson(directory, userId);
                });
            }),
        ),
    );

    return {
        add: (profile) => change({ added: [profile], removed: [] }),
        fetchFromOwnDevices: () =>
            storage.write((tx) =>
                pairwise.queueForOwnDevices(tx, contactsWanted, {}),
            ),
        async findByHandle(handle) {
            const profile = await http.call(profileRoutes.findByHandle, {
                handle,
            });
            if (profile.id === identity.get().userId)
                throw new ClientError("own_handle");
            return profile;
        },
        remove: (userId) => change({ added: [], removed: [userId] }),
        state,
    };
}

function byName(profiles: Profile[]): Profile[] {
    return profiles.sort((a, b) => a.displayName.localeCompare(b.displayName));
}
