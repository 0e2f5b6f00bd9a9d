import { demand, doorOf } from "@ems/protocol";

import type { Access } from "../charters/access.ts";
import type { Sql } from "../database/database.ts";

import { approach, requireMember } from "../charters/access.ts";

export async function asGroupMember(
    sql: Sql,
    conversationId: string,
    userId: string,
): Promise<Access> {
    const access = await approach(sql, { conversationId, userId });
    requireGroupMember(access);
    return access;
}

export function requireGroupMember(access: Access): void {
    requireMember(access);
    doorOf(access.charter);
    // After "Start fresh" the place is still the account's, but not yet its new key's.
    demand(
        access.actor !== "" || access.charter.visibility === "public",
        "A manager must let your new key in",
        "forbidden",
    );
}
