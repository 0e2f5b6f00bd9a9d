import type { OwnAccount, Profile } from "@ems/protocol";
import type { SelectQueryBuilder } from "kysely";

import { ProtocolError } from "@ems/protocol";

import type { Sql } from "../database/database.ts";
import type { Tables } from "../database/schema.ts";

import { indexable } from "../database/search.ts";

export async function findOrCreateUser(
    sql: Sql,
    kind: "email" | "phone",
    address: string,
    newUser: { createdAt: number; id: string; locale: string },
): Promise<string> {
    await sql
        .insertInto("users")
        .values({ ...newUser, [kind]: address, readReceipts: 1 })
        .onConflict((conflict) => conflict.column(kind).doNothing())
        .execute();
    const { id } = await sql
        .selectFrom("users")
        .select("id")
        .where(kind, "=", address)
        .executeTakeFirstOrThrow();
    return id;
}

/** Makes other changes to this account wait until the transaction ends, on whichever node. */
export async function lockUser(sql: Sql, userId: string): Promise<void> {
    await sql
        .updateTable("users")
        .set((row) => ({ createdAt: row.ref("createdAt") }))
        .where("id", "=", userId)
        .execute();
}

export function noSuchPerson(): ProtocolError {
    return new ProtocolError("not_found", "There is no such person");
}

export async function ownAccount(
    sql: Sql,
    userId: string,
): Promise<OwnAccount> {
    const account = await sql
        .selectFrom("users")
        .leftJoin("handles", "handles.ownerId", "users.id")
        .leftJoin("avatarUses", "avatarUses.ownerId", "users.id")
        .select([
            "id",
            "displayName",
            "handle",
            "avatarId",
            "email",
            "phone",
            "locale",
            "readReceipts",
        ])
        .where("id", "=", userId)
        .executeTakeFirstOrThrow(noSuchPerson);
    return { ...account, readReceipts: account.readReceipts === 1 };
}

/** The name and handle of someone who has not set them yet are empty. */
export function selectProfiles(
    sql: Sql,
): SelectQueryBuilder<Tables & { profiles: Profile }, "profiles", Profile> {
    return sql
        .selectFrom(
            sql
                .selectFrom("users")
                .leftJoin("handles", "handles.ownerId", "users.id")
                .leftJoin("avatarUses", "avatarUses.ownerId", "users.id")
                .select((row) => [
                    "id",
                    "avatarId",
                    row.fn
                        .coalesce("displayName", row.val(""))
                        .as("displayName"),
                    row.fn.coalesce("handle", row.val("")).as("handle"),
                ])
                .as("profiles"),
        )
        .selectAll("profiles");
}

/** What finds this account in lists of members. */
export async function setSearchText(
    sql: Sql,
    userId: string,
    handle: null | string,
    displayName: null | string,
): Promise<void> {
    const searchText = indexable(`${handle ?? ""} ${displayName ?? ""}`);
    const changed = await sql
        .updateTable("users")
        .set({ searchText })
        .where("id", "=", userId)
        .where("searchText", "is distinct from", searchText)
        .returning("id")
        .executeTakeFirst();
    if (!changed) return;
    await sql
        .updateTable("members")
        .set({ searchText })
        .where("userId", "=", userId)
        .execute();
}
