import type { Files } from "@ems/client/platform";

const openUris = new Set<string>();

/**
 * Sealed chunks go in the origin's private file system. Plaintext never does: a closed tab would
 * leave it there. It is a Blob, which the browser keeps outside the page's heap and ends with the page.
 */
export const files: Files = {
    clearPlaintext() {
        for (const uri of openUris) revoke(uri);
        return Promise.resolve();
    },
    createPlaintext(_, type) {
        let parts: Blob[] = [];
        let uri = "";
        return Promise.resolve({
            append(bytes) {
                parts.push(new Blob([bytes as Uint8Array<ArrayBuffer>]));
                return Promise.resolve();
            },
            finish() {
                uri = URL.createObjectURL(new Blob(parts, { type }));
                parts = [];
                openUris.add(uri);
                return Promise.resolve(uri);
            },
            remove() {
                parts = [];
                revoke(uri);
                return Promise.resolve();
            },
        });
    },
    async listFolders() {
        const names = [];
        for await (const name of (await root()).keys()) names.push(name);
        return names;
    },
    readChunk: (folder, index) =>
        unlessMissing(async () => {
            const parent = await (await root()).getDirectoryHandle(folder);
            const handle = await parent.getFileHandle(String(index));
            return new Uint8Array(await (await handle.getFile()).arrayBuffer());
        }),
    removeFolder: (folder) =>
        unlessMissing(async () =>
            (await root()).removeEntry(folder, { recursive: true }),
        ),
    async writeChunk(folder, index, chunk) {
        const create = { create: true };
        const parent = await (await root()).getDirectoryHandle(folder, create);
        const handle = await parent.getFileHandle(String(index), create);
        const writer = await handle.createWritable();
        await writer.write(chunk as Uint8Array<ArrayBuffer>);
        await writer.close();
    },
};

function revoke(uri: string): void {
    openUris.delete(uri);
    URL.revokeObjectURL(uri);
}

async function root(): Promise<FileSystemDirectoryHandle> {
    const origin = await navigator.storage.getDirectory();
    return origin.getDirectoryHandle("media", { create: true });
}

async function unlessMissing<T>(
    work: () => Promise<T>,
): Promise<T | undefined> {
    try {
        return await work();
    } catch (error) {
        if (error instanceof DOMException && error.name === "NotFoundError")
            return undefined;
        throw error;
    }
}
