import type { Admission, Charter, Primitives } from "@ems/protocol";

import {
    demand,
    documentHash,
    doorOf,
    markJoins,
    openAdmission,
    sameMark,
    toBase64,
} from "@ems/protocol";

import type { Edit } from "../charters/editing.ts";
import type { Sql } from "../database/database.ts";

/** The founder admits themself, with the owner's key. */
export async function admitFounder(
    edit: Edit,
    crypto: Primitives,
    accountKey: Uint8Array,
    admission: Uint8Array | undefined,
): Promise<void> {
    demand(
        admission &&
            ownAdmission(edit, crypto, accountKey, admission).signer ===
                edit.charter.owner,
        "A group's founder needs an admission, signed by their member key",
    );
    await logJoin(edit, crypto, admission);
}

export async function logJoin(
    { conversation, sql }: Edit,
    crypto: Primitives,
    admission: Uint8Array,
): Promise<void> {
    const groupId = conversation.id;
    const { last } = await sql
        .selectFrom("groupJoins")
        .select(({ fn }) => fn.max<null | number>("position").as("last"))
        .where("groupId", "=", groupId)
        .executeTakeFirstOrThrow();
    const logged = await sql
        .insertInto("groupJoins")
        .values({
            groupId,
            hash: documentHash(crypto, admission),
            position: (last ?? -1) + 1,
        })
        .onConflict((conflict) => conflict.doNothing())
        .returning("position")
        .executeTakeFirst();
    demand(logged, "Each join needs a new admission", "forbidden");
}

export function ownAdmission(
    { charter, userId }: Edit,
    crypto: Primitives,
    accountKey: Uint8Array,
    bytes: Uint8Array,
): Admission {
    const admission = openAdmission(crypto, charter.id, bytes);
    demand(
        admission.userId === userId &&
            admission.accountKey === toBase64(accountKey),
        "The admission is for someone else",
        "bad_signature",
    );
    return admission;
}

export async function readJoins(
    sql: Sql,
    groupId: string,
    from = 0,
    limit = Number.MAX_SAFE_INTEGER,
): Promise<string[]> {
    const rows = await sql
        .selectFrom("groupJoins")
        .select("hash")
        .where("groupId", "=", groupId)
        .where("position", ">=", from)
        .orderBy("position")
        .limit(limit)
        .execute();
    return rows.map(({ hash }) => hash);
}

/** After an entry. An older mark would shut out whoever joined since. */
export async function requireWholeJoinLog(
    { charter, sql }: Edit,
    crypto: Primitives,
    before: Charter,
): Promise<void> {
    if (charter.door?.joins === before.door?.joins) return;
    const joins = markJoins(crypto, await readJoins(sql, charter.id));
    demand(
        sameMark(doorOf(charter).joins, joins),
        "The entry does not name the join log's end",
        "members_changed",
    );
}
