import type { Plan, PremiumStatus } from "@ems/protocol";

import { demand, premiumRoutes } from "@ems/protocol";

import type { Sql } from "../database/database.ts";
import type { Feature } from "../feature.ts";
import type { Services } from "../services.ts";

import { endpoint } from "../http/endpoint.ts";
import { RATES } from "../limits/rates.ts";
import { lockUser } from "../profiles/users.ts";
import { findSubscription, hasLocalBilling, hasPremium } from "./access.ts";
import { periodEnd, PLAN_MONTHS } from "./periods.ts";

export function createPremium(services: Services): Feature {
    const { database, limiter, now, settings } = services;

    async function statusOf(sql: Sql, userId: string): Promise<PremiumStatus> {
        const row = await findSubscription(services, sql, userId);
        return {
            billing: hasLocalBilling(settings) ? "local" : "off",
            hasPremium: await hasPremium(services, sql, userId),
            promotion: settings.EMS_PREMIUM_PROMOTION,
            subscription: row
                ? {
                      expiresAt: row.expiresAt,
                      isActive: row.expiresAt > now(),
                      plan: row.plan,
                      receiptId: row.receiptId,
                      renewing: row.renewing === 1,
                  }
                : null,
        };
    }

    /** Resolves to when the account is free to start another plan. */
    async function stopRenewing(sql: Sql, userId: string): Promise<number> {
        const row = await findSubscription(services, sql, userId);
        if (!row) return now();
        await sql
            .updateTable("subscriptions")
            .set({ expiresAt: row.expiresAt, renewing: 0 })
            .where("receiptId", "=", row.receiptId)
            .execute();
        return Math.max(now(), row.expiresAt);
    }

    async function grant(
        sql: Sql,
        userId: string,
        { id, plan, renewing }: { id: string; plan: Plan; renewing: boolean },
    ): Promise<void> {
        const receiptId = `local-${id}`;
        const repeat = await sql
            .selectFrom("subscriptions")
            .select("userId")
            .where("receiptId", "=", receiptId)
            .executeTakeFirst();
        if (repeat) {
            demand(repeat.userId === userId, "That id is taken", "id_reused");
            return;
        }
        const startsAt = await stopRenewing(sql, userId);
        await sql
            .insertInto("subscriptions")
            .values({
                expiresAt: periodEnd(plan, startsAt, startsAt),
                plan,
                receiptId,
                renewing: Number(renewing),
                startsAt,
                userId,
            })
            .execute();
    }

    const change = (
        userId: string,
        job: (sql: Sql) => Promise<unknown>,
    ): Promise<PremiumStatus> =>
        database.write(async (sql) => {
            await lockUser(sql, userId);
            await job(sql);
            return statusOf(sql, userId);
        });

    return {
        endpoints: [
            endpoint(premiumRoutes.status, (_, { userId }) =>
                statusOf(database.read, userId),
            ),
            endpoint(premiumRoutes.plans, () =>
                Promise.resolve({
                    plans: Object.entries(PLAN_MONTHS).map(
                        ([plan, months]) => ({ months, plan: plan as Plan }),
                    ),
                }),
            ),
            endpoint(premiumRoutes.purchase, async (order, { userId }) => {
                demand(
                    hasLocalBilling(settings),
                    "This server sells no plans",
                    "billing_off",
                );
                await limiter.take(RATES.purchases, userId);
                return change(userId, (sql) => grant(sql, userId, order));
            }),
            endpoint(premiumRoutes.cancel, (_, { userId }) =>
                change(userId, (sql) => stopRenewing(sql, userId)),
            ),
        ],
    };
}
