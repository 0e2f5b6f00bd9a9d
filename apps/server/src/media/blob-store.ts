import { randomUUID } from "node:crypto";
import { mkdir, open, readFile, rename, rm, writeFile } from "node:fs/promises";
import { join } from "node:path";

/** Where sealed chunks are kept. Locations are the server's own, never a client's words. */
export interface BlobStore {
    get: (location: string, index: number) => Promise<Uint8Array | undefined>;
    /** Whole or not at all, and durable when it resolves. */
    put: (location: string, index: number, chunk: Uint8Array) => Promise<void>;
    /** Deletes all its chunks, if it has any. */
    remove: (location: string) => Promise<void>;
}

/** A folder for each blob, with a file for each chunk. */
export function createFolderBlobStore(root: string): BlobStore {
    return {
        get: (location, index) =>
            readFile(join(root, location, String(index))).catch(
                (error: unknown) => {
                    if ((error as NodeJS.ErrnoException).code === "ENOENT")
                        return undefined;
                    throw error;
                },
            ),
        async put(location, index, chunk) {
            const folder = join(root, location);
            const draft = join(folder, randomUUID());
            if (await mkdir(folder, { mode: 0o700, recursive: true }))
                await flushFolder(root);
            await writeFile(draft, chunk, { flush: true, mode: 0o600 });
            await rename(draft, join(folder, String(index)));
            await flushFolder(folder);
        },
        remove: (location) =>
            rm(join(root, location), {
                force: true,
                maxRetries: 3,
                recursive: true,
            }),
    };
}

async function flushFolder(path: string): Promise<void> {
    // Windows cannot flush a folder, and journals the names in it anyway.
    if (process.platform === "win32") return;
    const folder = await open(path);
    await folder.sync().finally(() => folder.close());
}
