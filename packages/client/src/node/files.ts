import {
    appendFile,
    mkdir,
    mkdtemp,
    open,
    readdir,
    readFile,
    rm,
    stat,
    writeFile,
} from "node:fs/promises";
import { join } from "node:path";
import { pathToFileURL } from "node:url";

import type { ByteSource, Files } from "../media/files.ts";

const PRIVATE_FOLDER = { mode: 0o700, recursive: true };

/** A file on disk, to attach. */
export async function fileSource(path: string): Promise<ByteSource> {
    const { size } = await stat(path);
    return {
        async read(position, length) {
            const file = await open(path);
            const { buffer, bytesRead } = await file
                .read(new Uint8Array(length), { position })
                .finally(() => file.close());
            return buffer.subarray(0, bytesRead);
        },
        size,
    };
}

export function nodeFiles(root: string): Files {
    const sealed = join(root, "media");
    const plaintext = join(root, "plaintext");
    return {
        clearPlaintext: () => remove(plaintext),
        async createPlaintext(name) {
            await mkdir(plaintext, PRIVATE_FOLDER);
            const folder = await mkdtemp(join(plaintext, "file-"));
            const path = join(folder, name);
            return {
                append: (bytes) => appendFile(path, bytes),
                finish: () => Promise.resolve(pathToFileURL(path).href),
                remove: () => remove(folder),
            };
        },
        listFolders: async () => (await unlessMissing(readdir(sealed))) ?? [],
        readChunk: (folder, index) =>
            unlessMissing(readFile(join(sealed, folder, String(index)))),
        removeFolder: (folder) => remove(join(sealed, folder)),
        async writeChunk(folder, index, chunk) {
            await mkdir(join(sealed, folder), PRIVATE_FOLDER);
            await writeFile(join(sealed, folder, String(index)), chunk, {
                flush: true,
            });
        },
    };
}

function remove(path: string): Promise<void> {
    return rm(path, { force: true, maxRetries: 3, recursive: true });
}

function unlessMissing<T>(reading: Promise<T>): Promise<T | undefined> {
    return reading.catch((error: unknown) => {
        if ((error as NodeJS.ErrnoException).code === "ENOENT")
            return undefined;
        throw error;
    });
}
