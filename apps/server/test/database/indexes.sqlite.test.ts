import Sqlite from "better-sqlite3";
import { expect, test } from "vitest";

import { migrate } from "../../src/database/schema.ts";
import { openSqlite, sqliteFile } from "../../src/database/sqlite.ts";
import { makeDataFolder, removeDataFolder } from "../support/data-folder.ts";

test("whatever names an account or points to another row is found without reading its whole table", async ({
    onTestFinished,
}) => {
    const folder = await makeDataFolder();
    onTestFinished(() => removeDataFolder(folder));
    const database = openSqlite(folder);
    await database.write(migrate);
    await database.close();

    const file = new Sqlite(sqliteFile(folder));
    const pointers = file
        .prepare(
            `select t.name, k."from" from sqlite_schema t, pragma_foreign_key_list(t.name) k where k.seq = 0
            union values ('reactions', 'userId'), ('views', 'userId'), ('records', 'announcerId'), ('members', 'userId')`,
        )
        .raw()
        .all();
    const scans = pointers.filter(([table, column]) =>
        file
            .prepare(
                `explain query plan delete from "${table}" where "${column}" = ?`,
            )
            .get("")
            .detail.startsWith("SCAN"),
    );
    file.close();
    expect(pointers.length).toBeGreaterThan(30);
    expect(scans).toEqual([]);
});
