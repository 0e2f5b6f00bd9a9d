import type { MiniApp, MiniAppPermission } from "@ems/protocol";

import { demand, MINI_APP_PERMISSIONS } from "@ems/protocol";

import type { Sql } from "../database/database.ts";
import type { Settings } from "../settings.ts";
import type { MiniAppRow } from "./tables.ts";

import { liveSamples } from "./samples.ts";

/** A sample has no developer. */
type LiveApp = MiniApp & { developerId?: string };

/** Every live mini-app, or only the one with this id. */
export async function listLive(
    settings: Settings,
    sql: Sql,
    id?: string,
): Promise<LiveApp[]> {
    const rows = await sql
        .selectFrom("miniApps")
        .leftJoin("handles", "handles.ownerId", "miniApps.developerId")
        .selectAll("miniApps")
        .select("handle")
        .where((row) =>
            row.and({ ...(id !== undefined && { id }), status: "live" }),
        )
        .orderBy("name")
        .execute();
    return [
        ...rows.map((row) => ({
            ...row,
            developer: row.handle ?? "",
            permissions: permissionsOf(row),
        })),
        ...liveSamples(settings).filter((each) => each.id === (id ?? each.id)),
    ];
}

export function permissionsOf(row: MiniAppRow): MiniAppPermission[] {
    const declared = row.permissions.split(" ");
    return MINI_APP_PERMISSIONS.filter((each) => declared.includes(each));
}

/** Refuses a mini-app that is not live, or that has not declared the permission. */
export async function requireLive(
    settings: Settings,
    sql: Sql,
    id: string,
    permission?: MiniAppPermission,
): Promise<LiveApp> {
    const [app] = await listLive(settings, sql, id);
    demand(app, "That mini-app is not live", "mini_app_not_live");
    demand(
        !permission || app.permissions.includes(permission),
        `The mini-app has not declared ${permission ?? ""}`,
        "method_undeclared",
    );
    return app;
}
