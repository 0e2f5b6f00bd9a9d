import type { ByteSource } from "@ems/client/platform";

import { File, FileMode } from "expo-file-system";

export interface LocalFile extends ByteSource {
    /** The system's guess, or empty. */
    mime: string;
}

/** A file that a picker, an encoder or the recorder has made. */
export function openLocalFile(made: {
    file?: Blob;
    uri: string;
}): Promise<LocalFile> {
    const file = new File(made.uri);
    return Promise.resolve({
        mime: file.type,
        async read(offset, length) {
            const handle = file.open(FileMode.ReadOnly);
            try {
                handle.offset = offset;
                return await handle.readBytes(length);
            } finally {
                handle.close();
            }
        },
        size: file.size,
    });
}
