import { existsSync } from "node:fs";
import { mkdtemp, rename, rm } from "node:fs/promises";
import { dirname, resolve } from "node:path";

import type { Command } from "./command.ts";

import { copyBlobs, copyRows, listTables } from "../database/copy.ts";
import { blobStoreIn } from "../media/open-store.ts";
import { withDataFolder, withServices } from "./operator.ts";

export const backup: Command = {
    name: "backup",
    async run([name, ...extra]) {
        if (!name || name.startsWith("-") || extra.length > 0)
            throw new Error("Name one new folder: ems backup FOLDER");
        const folder = resolve(name);
        if (existsSync(folder))
            throw new Error(`${folder} exists already. Name a new folder.`);
        if (!existsSync(dirname(folder)))
            throw new Error(`There is no folder ${dirname(folder)}.`);
        await withServices(async ({ blobs, database, print }) => {
            // Only a finished backup gets the name.
            const draft = await mkdtemp(`${folder}.unfinished-`);
            try {
                await withDataFolder(draft, async ({ read, write }) => {
                    const tables = await listTables(read);
                    await write((sql) => copyRows(tables, database, sql));
                    await copyBlobs(read, blobs, blobStoreIn(draft));
                });
                await rename(draft, folder);
            } finally {
                await rm(draft, { force: true, recursive: true });
            }
            print(`Backed up to ${folder}.`);
        });
    },
    summary:
        "Copy the database and the files into a new folder. The server may be running.",
    usage: "FOLDER",
};
