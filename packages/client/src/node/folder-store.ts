import { mkdir, readFile, rename, rm, writeFile } from "node:fs/promises";
import { join } from "node:path";

import type { Platform } from "../platform.ts";

import { createSerial } from "../support/serial.ts";

/** One file for each value, readable by this user alone, and replaced whole or not at all. */
export function folderStore(folder: string): Platform["preferences"] {
    const fileOf = (key: string): string =>
        join(folder, encodeURIComponent(key));
    const inTurn = createSerial();
    return {
        clear: () => inTurn(() => rm(folder, { force: true, recursive: true })),
        delete: (key) => inTurn(() => rm(fileOf(key), { force: true })),
        get: (key) =>
            inTurn(() =>
                readFile(fileOf(key), "utf8").catch((error: unknown) => {
                    if ((error as NodeJS.ErrnoException).code === "ENOENT")
                        return null;
                    throw error;
                }),
            ),
        set: (key, value) =>
            inTurn(async () => {
                const draft = `${fileOf(key)}~`;
                await mkdir(folder, { mode: 0o700, recursive: true });
                await writeFile(draft, value, { flush: true, mode: 0o600 });
                await rename(draft, fileOf(key));
            }),
    };
}
