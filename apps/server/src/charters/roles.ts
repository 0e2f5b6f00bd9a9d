import type { HeldRole } from "@ems/protocol";

import type { Sql } from "../database/database.ts";

import { approach } from "./access.ts";

/** The roles that rest on the account's present key. */
export async function rolesOf(sql: Sql, userId: string): Promise<HeldRole[]> {
    const visits = await sql
        .selectFrom("members")
        .innerJoin("admins", (join) =>
            join
                .onRef("admins.conversationId", "=", "members.conversationId")
                .onRef("admins.memberKey", "=", "members.memberKey"),
        )
        .innerJoin("conversations", "id", "members.conversationId")
        .select(["members.conversationId", "members.userId"])
        .where("members.userId", "=", userId)
        .where("ending", "is", null)
        .execute();
    const roles: HeldRole[] = [];
    for (const visit of visits) {
        const { actor, charter } = await approach(sql, visit);
        if (!Object.hasOwn(charter.admins, actor)) continue;
        roles.push({
            kind: charter.kind,
            name: charter.profile.name,
            role: charter.owner === actor ? "owner" : "admin",
        });
    }
    return roles;
}
