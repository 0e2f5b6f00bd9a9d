import type { Offer, Registration } from "@ems/protocol";

import type { Sql } from "../database/database.ts";

import { belongsTo, primaryKey, required } from "../database/columns.ts";

export interface MiniAppRow extends Omit<
    Registration,
    "offers" | "permissions"
> {
    developerId: string;
    /** Separated by spaces. */
    permissions: string;
    /** New with each change that needs a review. A verdict names it, and so holds only for what was seen. */
    reviewId: string;
}

export interface MiniAppTables {
    /** Outlives the mini-app, so that no other inherits its orders or the trust of its backend. */
    miniAppIds: { id: string };
    miniApps: MiniAppRow;
    offers: Offer;
}

export async function createMiniAppTables({ schema }: Sql): Promise<void> {
    await schema
        .createTable("miniAppIds")
        .addColumn("id", "text", primaryKey)
        .execute();
    await schema
        .createTable("miniApps")
        .addColumn("id", "text", primaryKey)
        .addColumn("developerId", "text", belongsTo("users.id"))
        .addColumn("name", "text", required)
        .addColumn("category", "text", required)
        .addColumn("url", "text", required)
        .addColumn("permissions", "text", required)
        .addColumn("status", "text", required)
        .addColumn("reason", "text")
        .addColumn("reviewId", "text", (column) => column.notNull().unique())
        .execute();
    await schema
        .createIndex("miniAppsByDeveloper")
        .on("miniApps")
        .column("developerId")
        .execute();
    await schema
        .createTable("offers")
        .addColumn("miniAppId", "text", belongsTo("miniApps.id"))
        .addColumn("id", "text", required)
        .addColumn("title", "text", required)
        .addColumn("place", "text", required)
        .addColumn("latitude", "double precision", required)
        .addColumn("longitude", "double precision", required)
        .addColumn("radiusKm", "integer", required)
        .addPrimaryKeyConstraint("offersKey", ["miniAppId", "id"])
        .execute();
    await schema
        .createIndex("offersByLatitude")
        .on("offers")
        .column("latitude")
        .execute();
}
