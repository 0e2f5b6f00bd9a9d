import { DAY_MS, FREE_LIMITS } from "@ems/protocol";

import type { Services } from "../services.ts";

import { requirePremium } from "../premium/access.ts";

export async function forgetPastDays({
    database,
    now,
}: Services): Promise<void> {
    await database.write((sql) =>
        sql
            .deleteFrom("assistantUse")
            .where("day", "<", dayOf(now()))
            .execute(),
    );
}

/** Counts one message, or refuses it. Resolves with how to give it back if the model fails. */
export async function spendMessage(
    services: Services,
    userId: string,
): Promise<() => Promise<unknown>> {
    const { database, now } = services;
    const day = dayOf(now());
    await database.write(async (sql) => {
        const { messages } = await sql
            .insertInto("assistantUse")
            .values({ day, messages: 1, userId })
            .onConflict((conflict) =>
                conflict.columns(["userId", "day"]).doUpdateSet((row) => ({
                    messages: row("assistantUse.messages", "+", 1),
                })),
            )
            .returning("messages")
            .executeTakeFirstOrThrow();
        if (messages > FREE_LIMITS.assistantMessagesPerDay)
            await requirePremium(
                services,
                sql,
                userId,
                "Over 50 assistant messages a day",
            );
    });
    return () =>
        database.write((sql) =>
            sql
                .updateTable("assistantUse")
                .set((row) => ({ messages: row("messages", "-", 1) }))
                .where("userId", "=", userId)
                .where("day", "=", day)
                .execute(),
        );
}

function dayOf(time: number): number {
    return Math.floor(time / DAY_MS);
}
