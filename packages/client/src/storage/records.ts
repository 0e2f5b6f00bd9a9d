import { context } from "@ems/crypto";

import type { Reader, Transaction } from "./storage.ts";

/** Sealed values of one kind, found by id. The ids are readable. */
export interface Records<T> {
    all(reader: Reader): Promise<T[]>;
    clear(tx: Transaction): Promise<void>;
    delete(tx: Transaction, id: string): Promise<void>;
    get(reader: Reader, id: string): Promise<T | undefined>;
    put(tx: Transaction, id: string, value: T): Promise<void>;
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
            const [row] = await select(reader).where("id", "=", id).execute();
            return row && open(reader, id, row.sealed);
        },
        async put(tx, id, value) {
            const sealed = tx.seal(context("record", kind, id), value);
            await tx.sql
                .replaceInto("records")
                .values({ id, kind, sealed })
                .execute();
        },
    };
}

export function defineSingleRecord<T>(kind: string): SingleRecord<T> {
    const records = defineRecords<T>(kind);
    return {
        get: (reader) => records.get(reader, ""),
        put: (tx, value) => records.put(tx, "", value),
    };
}
