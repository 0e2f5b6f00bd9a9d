import { ProtocolError } from "@ems/protocol";

import type { Sql } from "../database/database.ts";

export async function findHandleOwner(
    sql: Sql,
    handle: string,
): Promise<string | undefined> {
    const row = await sql
        .selectFrom("handles")
        .select("ownerId")
        .where("handle", "=", handle)
        .executeTakeFirst();
    return row?.ownerId;
}

/** People, channels and groups share one namespace. The owner's earlier handle becomes free. */
export async function setHandle(
    sql: Sql,
    ownerId: string,
    handle: null | string,
): Promise<void> {
    await sql.deleteFrom("handles").where("ownerId", "=", ownerId).execute();
    if (handle === null) return;
    await sql
        .insertInto("handles")
        .values({ handle, ownerId })
        .onConflict((conflict) => conflict.doNothing())
        .returning("handle")
        .executeTakeFirstOrThrow(
            () => new ProtocolError("handle_taken", `@${handle} is taken`),
        );
}
