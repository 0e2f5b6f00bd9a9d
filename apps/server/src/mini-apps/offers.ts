import type { Offer, Point } from "@ems/protocol";

import { demand, distanceKm, MINI_APP_LIMITS } from "@ems/protocol";
import { sql as raw } from "kysely";

import type { Sql } from "../database/database.ts";

/** From the middle of a cell to its corner, at the equator. */
const CELL_REACH_KM = 8;
const KM_PER_DEGREE = 111;
const OFFERS_PER_ANSWER = 200;

export async function addOffer(sql: Sql, offer: Offer): Promise<void> {
    await removeOffer(sql, offer);
    const others = await sql
        .selectFrom("offers")
        .select("id")
        .where("miniAppId", "=", offer.miniAppId)
        .execute();
    demand(
        others.length < MINI_APP_LIMITS.offersPerApp,
        `A mini-app has at most ${MINI_APP_LIMITS.offersPerApp} offers`,
        "too_many_mini_apps",
    );
    await sql.insertInto("offers").values(offer).execute();
}

/** The nearest offers that reach any part of the cell. The device picks those that reach itself. */
export async function offersAround(
    sql: Sql,
    centre: Point,
): Promise<(Offer & { miniAppName: string })[]> {
    const degrees = (MINI_APP_LIMITS.radiusKm + CELL_REACH_KM) / KM_PER_DEGREE;
    // A flat map, on which nothing in the band is further than it really is, picks whom to measure.
    const poleward = Math.min(90, Math.abs(centre.latitude) + degrees);
    const squeeze = Math.cos((poleward * Math.PI) / 180);
    const north = raw`(latitude - ${centre.latitude})`;
    const east = raw`((180 - abs(180 - abs(longitude - ${centre.longitude}))) * ${squeeze})`;
    const squared = raw<number>`(${north} * ${north} + ${east} * ${east}) * ${KM_PER_DEGREE ** 2}`;
    const reach = raw`("radiusKm" + ${CELL_REACH_KM})`;
    const band = await sql
        .selectFrom("offers")
        .innerJoin("miniApps", "miniApps.id", "offers.miniAppId")
        .selectAll("offers")
        .select("name as miniAppName")
        .where("status", "=", "live")
        .where("latitude", ">=", centre.latitude - degrees)
        .where("latitude", "<=", centre.latitude + degrees)
        .where(squared, "<=", raw<number>`${reach} * ${reach}`)
        .orderBy(squared)
        .limit(OFFERS_PER_ANSWER)
        .execute();
    return band
        .map((offer) => ({ ...offer, km: distanceKm(centre, offer) }))
        .filter(({ km, radiusKm }) => km <= radiusKm + CELL_REACH_KM)
        .sort((a, b) => a.km - b.km);
}

export async function removeOffer(
    sql: Sql,
    { id, miniAppId }: Pick<Offer, "id" | "miniAppId">,
): Promise<void> {
    await sql
        .deleteFrom("offers")
        .where((row) => row.and({ id, miniAppId }))
        .execute();
}
