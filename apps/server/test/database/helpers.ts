import { pino } from "pino";
import { onTestFinished } from "vitest";

import { openPostgres } from "../../src/database/postgres.ts";
import { prepared } from "../../src/database/prepared.ts";
import { migrate } from "../../src/database/schema.ts";
import { openSqlite } from "../../src/database/sqlite.ts";
import { createDatabase } from "../cluster/own-database.ts";
import { makeDataFolder, removeDataFolder } from "../support/data-folder.ts";

export const silent = pino({ enabled: false });

const insert = prepared((db, { name, value }) =>
    db.insertInto("secrets").values({ name, value }),
);
export const put = (db, name, value = "") => insert(db, { name, value });
export const names = async (db) =>
    (
        await db.selectFrom("secrets").select("name").orderBy("name").execute()
    ).map(({ name }) => name);

export async function open(now) {
    const folder = await makeDataFolder();
    const postgres = await createDatabase();
    const database = postgres
        ? await openPostgres(postgres.url, silent)
        : openSqlite(folder, now);
    onTestFinished(async () => {
        await database.close();
        await postgres?.drop();
        await removeDataFolder(folder);
    });
    await database.write(migrate);
    return { ...database, folder };
}
