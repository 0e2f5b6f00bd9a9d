import { doorOf } from "@ems/protocol";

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
}
