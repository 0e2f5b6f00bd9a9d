import type { Context, Primitives } from "@ems/crypto";

import { pack, seal, unpack, unseal } from "@ems/crypto";

import type { Subscribe } from "../support/emitter.ts";
import type { Database, Sql } from "./database.ts";
import type { Writes } from "./shared-commits.ts";

import { ClientError } from "../errors.ts";
import { createEmitter } from "../support/emitter.ts";
import { shareCommits } from "./shared-commits.ts";

/** For each conversation that a transaction touched, the messages that it touched. */
export type Changes = ReadonlyMap<string, ReadonlySet<string>>;

export interface Reader extends Sealer {
    sql: Sql;
}

/** Seals under the data key. `place` says where the value is kept, so it cannot be moved. */
export interface Sealer {
    open(place: Context, sealed: Uint8Array): unknown;
    seal(place: Context, value: unknown): Uint8Array;
}

/** The database with its key. Never call `read` or `write`, or the network, from inside either. */
export interface Storage extends Sealer, Writes {
    /** Waits for the work already asked for, then wipes its copy of the key. */
    close(): Promise<void>;
    onChange: Subscribe<Changes>;
    read<T>(work: (reader: Reader) => Promise<T>): Promise<T>;
}

export interface Transaction extends Reader {
    afterCommit(effect: () => void): void;
    /** Something private was removed: once committed, no earlier copy may stay in the files. */
    scrub(): void;
    /** Tells the chat list and any open timeline to read this again. */
    touch(conversationId: string, messageId?: string): void;
}

export function createStorage(
    database: Database,
    crypto: Primitives,
    dataKey: Uint8Array,
): Storage {
    const changed = createEmitter<Changes>();
    let ownKey: Uint8Array | undefined = Uint8Array.from(dataKey);

    function key(): Uint8Array {
        if (!ownKey) throw new ClientError("closed");
        return ownKey;
    }

    const sealer: Sealer = {
        open: (place, sealed) => unpack(unseal(crypto, key(), place, sealed)),
        seal: (place, value) => seal(crypto, key(), place, pack(value)),
    };

    function readerOf(sql: Sql): Reader {
        key();
        return { ...sealer, sql };
    }

    async function write<T>(work: (tx: Transaction) => Promise<T>): Promise<T> {
        const effects: (() => void)[] = [];
        const changes = new Map<string, Set<string>>();
        const followUp = { scrub: false };
        const result = await database.write((sql) =>
            work({
                ...readerOf(sql),
                afterCommit: (effect) => effects.push(effect),
                scrub: () => (followUp.scrub = true),
                touch(conversationId, messageId) {
                    const ids = changes.get(conversationId) ?? new Set();
                    if (messageId !== undefined) ids.add(messageId);
                    changes.set(conversationId, ids);
                },
            }),
        );
        for (const effect of effects) effect();
        if (changes.size > 0) changed.emit(changes);
        if (followUp.scrub) await database.scrub();
        return result;
    }

    return {
        ...sealer,
        ...shareCommits(write),
        close: () =>
            database.read(() => {
                ownKey?.fill(0);
                ownKey = undefined;
                return Promise.resolve();
            }),
        onChange: changed.on,
        read: (work) => database.read((sql) => work(readerOf(sql))),
    };
}
