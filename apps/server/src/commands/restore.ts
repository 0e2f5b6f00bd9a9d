import { existsSync } from "node:fs";
import { resolve } from "node:path";

import type { Sql } from "../database/database.ts";
import type { Command } from "./command.ts";

import { copyBlobs, copyRows, listTables } from "../database/copy.ts";
import { sqliteFile } from "../database/sqlite.ts";
import { blobStoreIn } from "../media/open-store.ts";
import { openServices } from "../services.ts";
import { readSettings } from "../settings.ts";
import { withDataFolder } from "./operator.ts";

export const restore: Command = {
    name: "restore",
    async run([name, ...extra]) {
        if (!name || extra.length > 0)
            throw new Error("Name one backup: ems restore FOLDER");
        const folder = resolve(name);
        if (!existsSync(sqliteFile(folder)))
            throw new Error(`There is no backup or server data in ${folder}.`);
        const { blobs, close, database, print } = await openServices(
            readSettings(process.env),
        );
        await withDataFolder(folder, async (source) => {
            await requireNoAccounts(database.read);
            // The files go first, so that a restore which stops halfway can be run again.
            await copyBlobs(source.read, blobStoreIn(folder), blobs);
            const tables = await listTables(source.read);
            await database.write(async (sql) => {
                await requireNoAccounts(sql);
                await copyRows(tables, source, sql);
            });
        }).finally(close);
        print(`Restored from ${folder}.`);
    },
    summary:
        "Fill an empty server from a backup, or from a stopped server's data folder.",
    usage: "FOLDER",
};

async function requireNoAccounts(sql: Sql): Promise<void> {
    if (
        await sql.selectFrom("users").select("id").limit(1).executeTakeFirst()
    ) {
        throw new Error(
            "This server has accounts already. Restore into a new EMS_DATA_DIR or EMS_DATABASE_URL.",
        );
    }
}
