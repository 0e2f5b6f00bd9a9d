import type { MiniAppForm, Registration } from "@ems/protocol";

import {
    demand,
    MINI_APP_LIMITS,
    ProtocolError,
    sampleOf,
} from "@ems/protocol";
import { randomBytes } from "node:crypto";

import type { Sql } from "../database/database.ts";
import type { MiniAppRow } from "./tables.ts";

import { lockUser } from "../profiles/users.ts";
import { permissionsOf } from "./catalog.ts";

export async function listRegistrations(
    sql: Sql,
    developerId: string,
): Promise<Registration[]> {
    const rows = await ownRows(sql, developerId);
    const offers = await sql
        .selectFrom("offers")
        .innerJoin("miniApps", "miniApps.id", "offers.miniAppId")
        .selectAll("offers")
        .where("developerId", "=", developerId)
        .orderBy("title")
        .execute();
    return rows.map((row) => ({
        ...row,
        offers: offers.filter(({ miniAppId }) => miniAppId === row.id),
        permissions: permissionsOf(row),
    }));
}

/** Also makes this developer's other changes wait. */
export async function lockOwnApp(
    sql: Sql,
    developerId: string,
    id: string,
): Promise<void> {
    await lockUser(sql, developerId);
    const own = await ownRows(sql, developerId);
    demand(
        own.some((row) => row.id === id),
        "You have no such mini-app",
        "not_found",
    );
}

export async function register(
    sql: Sql,
    developerId: string,
    request: MiniAppForm & { miniAppId: string; submit: boolean },
): Promise<void> {
    const { category, miniAppId: id, name, submit, url } = request;
    const permissions = request.permissions.join(" ");
    await lockUser(sql, developerId);
    const own = await ownRows(sql, developerId);
    const before = own.find((row) => row.id === id);
    const isSame =
        before?.name === name &&
        before.url === url &&
        before.permissions === permissions;
    const isSubmitted =
        before?.status === "in_review" || before?.status === "live";
    const review = {
        name,
        permissions,
        reason: null,
        reviewId: randomBytes(6).toString("hex"),
        status: submit || isSubmitted ? "in_review" : "draft",
        url,
    } as const;

    if (before) {
        // With nothing to review it writes no status, which could undo a verdict given meanwhile.
        const needsReview = !isSame || (submit && !isSubmitted);
        await sql
            .updateTable("miniApps")
            .set({ category, ...(needsReview && review) })
            .where("id", "=", id)
            .execute();
        return;
    }
    demand(
        own.length < MINI_APP_LIMITS.perDeveloper,
        `A developer has at most ${MINI_APP_LIMITS.perDeveloper} mini-apps`,
        "too_many_mini_apps",
    );
    if (sampleOf(id)) throw idTaken();
    await sql
        .insertInto("miniAppIds")
        .values({ id })
        .onConflict((conflict) => conflict.column("id").doNothing())
        .returning("id")
        .executeTakeFirstOrThrow(idTaken);
    await sql
        .insertInto("miniApps")
        .values({ ...review, category, developerId, id })
        .execute();
}

function idTaken(): ProtocolError {
    return new ProtocolError("id_reused", "That id is another mini-app's");
}

function ownRows(sql: Sql, developerId: string): Promise<MiniAppRow[]> {
    return sql
        .selectFrom("miniApps")
        .selectAll()
        .where("developerId", "=", developerId)
        .orderBy("name")
        .execute();
}
