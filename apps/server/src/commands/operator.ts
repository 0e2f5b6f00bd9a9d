import { existsSync } from "node:fs";
import { resolve } from "node:path";

import type { Services } from "../services.ts";

import { sqliteFile } from "../database/sqlite.ts";
import { openServices } from "../services.ts";
import { readSettings } from "../settings.ts";

/** Users' text, quoted so that it cannot steer the operator's terminal. */
export function quote(text: string): string {
    return `"${text.replace(/[\p{Cc}\p{Zl}\p{Zp}\p{Bidi_Control}]+/gu, " ")}"`;
}

/** Works on the server's data, whether or not the server is running. */
export async function withServices(
    job: (services: Services) => Promise<void>,
): Promise<void> {
    const settings = readSettings(process.env);
    if (!existsSync(sqliteFile(settings.EMS_DATA_DIR))) {
        throw new Error(
            `There is no server data in ${resolve(settings.EMS_DATA_DIR)}. Set EMS_DATA_DIR.`,
        );
    }
    const services = await openServices(settings);
    try {
        await job(services);
    } finally {
        await services.database.close();
    }
}
