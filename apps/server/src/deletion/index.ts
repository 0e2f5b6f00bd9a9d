import type { Holding } from "@ems/protocol";

import { deletionRoutes, demand, verifyAccountDeletion } from "@ems/protocol";

import type { Sql } from "../database/database.ts";
import type { Feature } from "../feature.ts";
import type { Services } from "../services.ts";

import { findDeviceList } from "../devices/lists.ts";
import { endpoint } from "../http/endpoint.ts";
import { lockUser } from "../profiles/users.ts";
import { accountTopic } from "../socket/signals.ts";
import { isDeletedAccount } from "./tables.ts";

/** Deletes accounts, with the help of each feature's `departure`. */
export function createDeletion(
    { bus, crypto, database, log }: Services,
    features: Feature[],
): Feature {
    const departures = features.flatMap(({ departure }) => departure ?? []);

    async function holdingsOf(sql: Sql, userId: string): Promise<Holding[]> {
        const all: Holding[] = [];
        for (const { holdings } of departures)
            all.push(...((await holdings?.(sql, userId)) ?? []));
        return all;
    }

    async function erase(
        sql: Sql,
        userId: string,
        signature: Uint8Array,
    ): Promise<string[]> {
        await lockUser(sql, userId);
        const list = await findDeviceList(sql, userId);
        demand(
            list &&
                verifyAccountDeletion(
                    crypto,
                    list.accountKey,
                    userId,
                    signature,
                ),
            "The account key has not signed this",
            "bad_signature",
        );
        demand(
            (await holdingsOf(sql, userId)).length === 0,
            "Hand over or delete what you own first",
            "still_owner",
        );
        const ids = [userId];
        for (const { dependents } of departures)
            ids.push(...((await dependents?.(sql, userId)) ?? []));
        for (const id of ids) await remove(sql, id);
        return ids;
    }

    async function remove(sql: Sql, userId: string): Promise<void> {
        for (const departure of departures)
            await departure.erase?.(sql, userId);
        await sql.deleteFrom("users").where("id", "=", userId).execute();
        await sql
            .insertInto("deletedAccounts")
            .values({ id: userId, settled: 0 })
            .execute();
    }

    async function settle(id: string): Promise<void> {
        for (const departure of departures) await departure.settle?.(id);
        await database.write((sql) =>
            sql
                .updateTable("deletedAccounts")
                .set({ settled: 1 })
                .where("id", "=", id)
                .execute(),
        );
        await database.scrub();
    }

    return {
        endpoints: [
            endpoint(deletionRoutes.isDeleted, async ({ userId }) => ({
                deleted: await isDeletedAccount(database.read, userId),
            })),
            endpoint(deletionRoutes.holdings, async (_, { userId }) => ({
                holdings: await holdingsOf(database.read, userId),
            })),
            endpoint(
                deletionRoutes.deleteAccount,
                async ({ signature }, { userId }) => {
                    const ids = await database.write((sql) =>
                        erase(sql, userId, signature),
                    );
                    for (const id of ids) {
                        bus.publish(accountTopic(id), {
                            kind: "logins-changed",
                        });
                        // The account is gone either way, and the next sweep tries again.
                        await settle(id).catch((err: unknown) => {
                            log.error(
                                { err },
                                "A deleted account is not yet cleared",
                            );
                        });
                    }
                },
            ),
        ],
        async sweep() {
            const unsettled = await database.read
                .selectFrom("deletedAccounts")
                .select("id")
                .where("settled", "=", 0)
                .execute();
            for (const { id } of unsettled) await settle(id);
        },
    };
}
