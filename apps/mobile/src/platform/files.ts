import type { Files } from "@ems/client/platform";

import { randomUUID } from "expo-crypto";
import { Directory, File, Paths } from "expo-file-system";

const OPENED = "opened";

/** In the cache: our own folder, and those that the pickers, the encoder and the recorder write to. */
const PLAINTEXT_FOLDERS = [
    OPENED,
    "Audio",
    "DocumentPicker",
    "ExpoAudio",
    "ImageManipulator",
    "ImagePicker",
];

const sealed = (...path: string[]) =>
    new Directory(Paths.document, "media", ...path);

export const files: Files = {
    clearPlaintext: () =>
        settled(() => {
            for (const name of PLAINTEXT_FOLDERS)
                remove(new Directory(Paths.cache, name));
        }),
    createPlaintext: (name) =>
        settled(() => {
            const folder = new Directory(Paths.cache, OPENED, randomUUID());
            folder.create({ intermediates: true });
            const file = new File(folder, name);
            file.create();
            return {
                append: (bytes) => file.write(bytes, { append: true }),
                finish: () => Promise.resolve(file.uri),
                remove: () =>
                    settled(() => {
                        remove(folder);
                    }),
            };
        }),
    listFolders: () =>
        settled(() =>
            sealed().exists
                ? sealed()
                      .list()
                      .map(({ name }) => name)
                : [],
        ),
    async readChunk(folder, index) {
        const file = new File(sealed(folder), String(index));
        return file.exists ? file.bytes() : undefined;
    },
    removeFolder: (folder) =>
        settled(() => {
            remove(sealed(folder));
        }),
    async writeChunk(folder, index, chunk) {
        sealed(folder).create({ idempotent: true, intermediates: true });
        await new File(sealed(folder), String(index)).write(chunk);
    },
};

function remove(folder: Directory): void {
    if (folder.exists) folder.delete();
}

/** These calls are synchronous, and the client expects a failure as a rejection. */
function settled<T>(work: () => T): Promise<T> {
    return Promise.resolve().then(work);
}
