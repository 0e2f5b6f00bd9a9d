import type { ByteSource } from "@ems/client/platform";

import { getDocumentAsync } from "expo-document-picker";

import { openLocalFile } from "./local-file";
import { onErrand } from "./presence";
import { discardTemporaryFile } from "./temporary-file";

/** Has the user choose a file, and deletes the picker's copy once `read` is done with it. */
export async function readChosenFile(
    read: (file: ByteSource, name: string) => Promise<void>,
): Promise<void> {
    // Any type, since systems disagree on Markdown's. The server says what it cannot read.
    const { assets } = await onErrand(() => getDocumentAsync());
    const asset = assets?.[0];
    if (!asset) return;
    try {
        await read(await openLocalFile(asset), asset.name);
    } finally {
        discardTemporaryFile(asset.uri);
    }
}
