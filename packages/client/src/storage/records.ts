import { context } from "@ems/crypto";
import { chunk } from "es-toolkit";

import type { Reader, Transaction } from "./storage.ts";

import { plainInsert, plainQuery } from "./plain-query.ts";

const ROWS_PER_QUERY = 250;

/** Sealed values of one kind, found by id. The ids are readable. */
export interface Records<T> {
    all(reader: Reader): Promise<T[]>;
    clear(tx: Transaction): Promise<void>;
    delete(tx: Transaction, id: string): Promise<void>;
    get(reader: Reader, id: string): Promise<T | undefined>;
    getMany(reader: Reader, ids: readonly string[]): Promise<Map<string, T>>;
    put(tx: Transaction, id: string, value: T): Promise<void>;
    putMany(
        tx: Transaction,
        entries: Iterable<[id: string, value: T]>,
    ): Promise<void>;
}

export interface SingleRecord<T> {
    get(reader: Reader): Promise<T | undefined>;
    put(tx: Transaction, value: T): Promise<void>;
}

export function defineRecords<T>(kind: string): Records<T> {
    const open = (reader: Reader, id: string, sealed: Uint8Array): T =>
        reader.open(context("record", kind, id), sealed) as T;
    const select = ({ sql }: Reader) =>
        sql
            .selectFrom("records")
            .select(["id", "sealed"])
            .where("kind", "=", kind);
    const remove = ({ sql }: Transaction) =>
        sql.deleteFrom("records").where("kind", "=", kind);

    const putMany: Records<T>["putMany"] = async (tx, entries) => {
        for (const some of chunk([...entries], ROWS_PER_QUERY)) {
            const rows = some.map(([id, value]) => ({
                id,
                kind,
                sealed: tx.seal(context("record", kind, id), value),
            }));
            await plainInsert(
                tx.sql,
                (values) => `REPLACE INTO records ${values}`,
                rows,
            );
        }
    };

    return {
        async all(reader) {
            const rows = await select(reader).execute();
            return rows.map(({ id, sealed }) => open(reader, id, sealed));
        },
        async clear(tx) {
            await remove(tx).execute();
        },
        async delete(tx, id) {
            await remove(tx).where("id", "=", id).execute();
        },
        async get(reader, id) {
            const [row] = await plainQuery<{ sealed: Uint8Array }>(
                reader.sql,
                "SELECT sealed FROM records WHERE kind = ? AND id = ?",
                kind,
                id,
            );
            return row && open(reader, id, row.sealed);
        },
        async getMany(reader, ids) {
            const found = new Map<string, T>();
            for (const some of chunk(ids, ROWS_PER_QUERY)) {
                const rows = await select(reader)
                    .where("id", "in", some)
                    .execute();
                for (const { id, sealed } of rows)
                    found.set(id, open(reader, id, sealed));
            }
            return found;
        },
        put: (tx, id, value) => putMany(tx, [[id, value]]),
        putMany,
    };
}

export function defineSingleRecord<T>(kind: string): SingleRecord<T> {
    const records = defineRecords<T>(kind);
    return {
        get: (reader) => records.get(reader, ""),
        put: (tx, value) => records.put(tx, "", value),
    };
}
