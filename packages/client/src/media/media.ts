import type { Core } from "../core.ts";
import type { ReadonlyStore } from "../support/store.ts";
import type { Attachment } from "./attachment.ts";
import type { Drafts } from "./drafts.ts";
import type { TransferProgress } from "./transfers.ts";
import type { Viewing } from "./viewings.ts";

import { blobNameOf } from "./attachment.ts";
import { findBlob, updateBlob } from "./blobs.ts";
import { startChores } from "./chores.ts";
import { loadDrafts } from "./drafts.ts";
import { createTransfers } from "./transfers.ts";
import { createViewings } from "./viewings.ts";

/**
 * Photos, videos, voice notes and files, for every kind of conversation. To send one, `attach` it
 * and send it as the message's content: the outbox uploads it first. To cancel, discard the message.
 */
export interface Media extends Drafts {
    /** Whether the file opens without the network. */
    isStored(attachment: Attachment): Promise<boolean>;
    /** Fetches the file if need be. Closing the viewing does not stop the download. */
    open(attachment: Attachment): Viewing;
    progress: ReadonlyStore<TransferProgress>;
    /** Keeps what has come, so that opening it again goes on from there. */
    stopDownload(attachment: Attachment): Promise<void>;
}

export async function loadMedia(core: Core): Promise<Media> {
    const { outbox, storage } = core;
    const transfers = createTransfers(core);
    const viewings = createViewings(core, transfers);
    const chores = startChores(core, transfers, viewings);

    outbox.uploadWith(async (name, message) => {
        await storage.write((tx) =>
            updateBlob(tx, name, ["stored"], { owed: "withdraw" }),
        );
        await transfers.upload(name, message);
    });

    return {
        ...(await loadDrafts(core, chores)),
        async isStored(attachment) {
            const name = blobNameOf(attachment);
            const blob = await storage.read((reader) => findBlob(reader, name));
            return blob?.state === "stored";
        },
        open: (attachment) => viewings.open(attachment),
        progress: transfers.progress,
        async stopDownload(attachment) {
            const name = blobNameOf(attachment);
            await storage.write((tx) =>
                updateBlob(tx, name, ["wanted"], { state: "absent" }),
            );
            await transfers.stop(name);
        },
    };
}
