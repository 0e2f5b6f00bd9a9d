import type { Sql } from "../database/database.ts";

import { belongsTo, required } from "../database/columns.ts";

export interface AssistantTables {
    /** All that the server keeps of the assistant. `day` counts from 1970, in UTC. */
    assistantUse: { day: number; messages: number; userId: string };
}

export async function createAssistantTables({ schema }: Sql): Promise<void> {
    await schema
        .createTable("assistantUse")
        .addColumn("userId", "text", belongsTo("users.id"))
        .addColumn("day", "integer", required)
        .addColumn("messages", "integer", required)
        .addPrimaryKeyConstraint("assistantUseKey", ["userId", "day"])
        .execute();
}
