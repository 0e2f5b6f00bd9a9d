import { randomId } from "@ems/crypto";
import { createStore } from "zustand/vanilla";

import type { Core } from "../core.ts";
import type { Transaction } from "../storage/storage.ts";
import type { ReadonlyStore } from "../support/store.ts";

import { ClientError } from "../errors.ts";
import { defineRecords } from "../storage/records.ts";

/** A short sealed list that stays on this device: the notes, or the tasks. */
export interface Shelf<Item> {
    remove(id: string): Promise<void>;
    /** With no id, adds it. */
    save(item: Omit<Item, "id"> & { id?: string | undefined }): Promise<void>;
    state: ReadonlyStore<{ items: readonly Item[] }>;
}

interface Rules<Item> {
    compare: (a: Item, b: Item) => number;
    full: ClientError["code"];
    kind: string;
    most: number;
    parse: (item: unknown) => Item;
}

export async function loadShelf<Item extends { id: string }>(
    { crypto, storage }: Core,
    { compare, full, kind, most, parse }: Rules<Item>,
): Promise<
    Shelf<Item> & { put(tx: Transaction, items: Item[]): Promise<void> }
> {
    const stored = defineRecords<Item>(kind);
    const saved = await storage.read((reader) => stored.all(reader));
    const state = createStore(() => ({ items: saved.sort(compare) }));

    async function publish(tx: Transaction): Promise<void> {
        const items = (await stored.all(tx)).sort(compare);
        if (items.length > most) throw new ClientError(full);
        tx.afterCommit(() => {
            state.setState({ items });
        });
    }

    async function put(tx: Transaction, items: Item[]): Promise<void> {
        for (const item of items) await stored.put(tx, item.id, item);
        await publish(tx);
    }

    return {
        put,
        remove: (id) =>
            storage.write(async (tx) => {
                await stored.delete(tx, id);
                tx.scrub();
                await publish(tx);
            }),
        save: (item) =>
            storage.write((tx) =>
                put(tx, [parse({ ...item, id: item.id ?? randomId(crypto) })]),
            ),
        state,
    };
}
