import type { Selectable, Updateable } from "kysely";

import type { Schema } from "../storage/schema.ts";
import type { Reader, Transaction } from "../storage/storage.ts";

export type BlobRow = Selectable<Schema["blobs"]>;

export function findBlob(
    { sql }: Reader,
    name: string,
): Promise<BlobRow | undefined> {
    return sql
        .selectFrom("blobs")
        .selectAll()
        .where("name", "=", name)
        .executeTakeFirst();
}

/** Changes the row only if it is still in one of these states. */
export async function updateBlob(
    { sql }: Transaction,
    name: string,
    states: BlobRow["state"][],
    change: Updateable<Schema["blobs"]>,
): Promise<void> {
    await sql
        .updateTable("blobs")
        .set(change)
        .where("name", "=", name)
        .where("state", "in", states)
        .execute();
}
