import { existsSync } from "node:fs";
import { resolve } from "node:path";

import type { Database } from "../database/database.ts";
import type { Services } from "../services.ts";

import { migrate } from "../database/schema.ts";
import { openSqlite, sqliteFile } from "../database/sqlite.ts";
import { openServices } from "../services.ts";
import { readSettings } from "../settings.ts";

/** Users' text, quoted so that it cannot steer the operator's terminal. */
export function quote(text: string): string {
    return `"${text.replace(/[\p{Cc}\p{Zl}\p{Zp}\p{Bidi_Control}]+/gu, " ")}"`;
}

/** Works on a backup, which has the form of an embedded server's data folder. */
export async function withDataFolder(
    folder: string,
    job: (database: Database) => Promise<void>,
): Promise<void> {
    const database = openSqlite(folder);
    try {
        await database.write(migrate);
        await job(database);
    } finally {
        await database.close();
    }
}

/** Works on the server's data, whether or not the server is running. */
export async function withServices(
    job: (services: Services) => Promise<void>,
): Promise<void> {
    const settings = readSettings(process.env);
    if (
        !settings.EMS_DATABASE_URL &&
        !existsSync(sqliteFile(settings.EMS_DATA_DIR))
    ) {
        throw new Error(
            `There is no server data in ${resolve(settings.EMS_DATA_DIR)}. Set EMS_DATA_DIR.`,
        );
    }
    const services = await openServices(settings);
    try {
        await job(services);
    } finally {
        await services.close();
    }
}
