import { CELLS_PER_DEGREE, miniAppRoutes } from "@ems/protocol";

import type { Sql } from "../database/database.ts";
import type { Feature } from "../feature.ts";
import type { Services } from "../services.ts";

import { endpoint } from "../http/endpoint.ts";
import { RATES } from "../limits/rates.ts";
import { ownAccount } from "../profiles/users.ts";
import { listLive, requireLive } from "./catalog.ts";
import { addOffer, offersAround, removeOffer } from "./offers.ts";
import { mountPages } from "./pages.ts";
import { listRegistrations, lockOwnApp, register } from "./registry.ts";

export function createMiniApps(services: Services): Feature {
    const { database, limiter, settings } = services;
    const { read } = database;

    async function change(
        userId: string,
        job: (sql: Sql) => Promise<unknown>,
    ): Promise<void> {
        await limiter.take(RATES.miniAppChanges, userId);
        await database.write(job);
    }

    return {
        endpoints: [
            endpoint(miniAppRoutes.gallery, async () => ({
                miniApps: await listLive(settings, read),
            })),
            endpoint(miniAppRoutes.open, ({ miniAppId }) =>
                requireLive(settings, read, miniAppId),
            ),
            endpoint(
                miniAppRoutes.shareProfile,
                async ({ miniAppId }, { userId }) => {
                    await requireLive(settings, read, miniAppId, "profile");
                    const own = await ownAccount(read, userId);
                    return {
                        displayName: own.displayName ?? "",
                        handle: own.handle ?? "",
                        locale: own.locale,
                    };
                },
            ),
            endpoint(miniAppRoutes.nearbyOffers, async (cell) => ({
                offers: await offersAround(read, {
                    latitude: cell.latitudeCell / CELLS_PER_DEGREE,
                    longitude: cell.longitudeCell / CELLS_PER_DEGREE,
                }),
            })),
            endpoint(miniAppRoutes.registrations, async (_, { userId }) => ({
                registrations: await listRegistrations(read, userId),
            })),
            endpoint(miniAppRoutes.register, (request, { userId }) =>
                change(userId, (sql) => register(sql, userId, request)),
            ),
            endpoint(miniAppRoutes.unregister, ({ miniAppId }, { userId }) =>
                change(userId, (sql) =>
                    sql
                        .deleteFrom("miniApps")
                        .where("id", "=", miniAppId)
                        .where("developerId", "=", userId)
                        .execute(),
                ),
            ),
            endpoint(miniAppRoutes.addOffer, (offer, { userId }) =>
                change(userId, async (sql) => {
                    await lockOwnApp(sql, userId, offer.miniAppId);
                    await addOffer(sql, offer);
                }),
            ),
            endpoint(miniAppRoutes.removeOffer, (offer, { userId }) =>
                change(userId, async (sql) => {
                    await lockOwnApp(sql, userId, offer.miniAppId);
                    await removeOffer(sql, offer);
                }),
            ),
        ],
        mount(app) {
            mountPages(app, services);
        },
    };
}
