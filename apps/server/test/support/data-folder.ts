import Sqlite from "better-sqlite3";
import { mkdtemp, readdir, readFile, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";

export function makeDataFolder(): Promise<string> {
    return mkdtemp(join(tmpdir(), "ems-server-"));
}

export function queryDataFolder<Row>(
    folder: string,
    text: string,
    values: unknown[],
): Row[] {
    const database = new Sqlite(join(folder, "ems.sqlite"));
    try {
        const statement = database.prepare<unknown[], Row>(text);
        if (statement.reader) return statement.all(...values);
        statement.run(...values);
        return [];
    } finally {
        database.close();
    }
}

/** Every file in the folder, end to end. */
export async function readDataFolder(folder: string): Promise<Buffer> {
    const entries = await readdir(folder, {
        recursive: true,
        withFileTypes: true,
    });
    const files = entries.filter((entry) => entry.isFile());
    return Buffer.concat(
        await Promise.all(
            files.map(({ name, parentPath }) =>
                readFile(join(parentPath, name)),
            ),
        ),
    );
}

export function removeDataFolder(folder: string): Promise<void> {
    return rm(folder, { force: true, recursive: true });
}
