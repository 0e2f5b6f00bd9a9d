import { demand } from "@ems/protocol";

import type { Sql } from "../database/database.ts";
import type { Services } from "../services.ts";
import type { Settings } from "../settings.ts";
import type { SubscriptionRow } from "./tables.ts";

import { periodEnd } from "./periods.ts";

type Terms = Pick<Services, "now" | "settings">;

/** The latest plan, as the local billing has renewed it by now. It may have lapsed. */
export async function findSubscription(
    { now, settings }: Terms,
    sql: Sql,
    userId: string,
): Promise<SubscriptionRow | undefined> {
    const row = await sql
        .selectFrom("subscriptions")
        .selectAll()
        .where("userId", "=", userId)
        .orderBy("expiresAt", "desc")
        .limit(1)
        .executeTakeFirst();
    if (!row?.renewing) return row;
    return hasLocalBilling(settings)
        ? { ...row, expiresAt: periodEnd(row.plan, row.startsAt, now()) }
        : { ...row, renewing: 0 };
}

export function hasLocalBilling({ demo, EMS_BILLING }: Settings): boolean {
    return (EMS_BILLING ?? (demo ? "local" : "off")) === "local";
}

export async function hasPremium(
    terms: Terms,
    sql: Sql,
    userId: string,
): Promise<boolean> {
    if (terms.settings.EMS_PREMIUM_PROMOTION) return true;
    const subscription = await findSubscription(terms, sql, userId);
    return subscription !== undefined && subscription.expiresAt > terms.now();
}

/** Call it only when something grows past `FREE_LIMITS`: a lapsed plan takes nothing away. */
export async function requirePremium(
    terms: Terms,
    sql: Sql,
    userId: string,
    what: string,
): Promise<void> {
    demand(
        await hasPremium(terms, sql, userId),
        `${what}: this needs premium`,
        "premium_required",
    );
}
