import type { Core } from "../core.ts";
import type { Subscribe } from "../support/emitter.ts";
import type { Attachment } from "./attachment.ts";
import type { PlaintextFile } from "./files.ts";
import type { Transfers } from "./transfers.ts";

import { ClientError } from "../errors.ts";
import { createEmitter } from "../support/emitter.ts";
import { blobNameOf, fileNameOf, inertMimeOf } from "./attachment.ts";
import { findBlob } from "./blobs.ts";
import { unsealFile } from "./sealing.ts";

/** Plaintext that lasts until it is closed, its message is removed, or the app locks. */
export interface Viewing {
    close: () => void;
    /** Resolves once the file has been fetched, checked and opened. */
    uri: Promise<string>;
}

export interface Viewings {
    /** Deletes whatever plaintext the blob has. */
    end(name: string): Promise<void>;
    /** Whether the blob is being shown with no stored message, as in a channel's preview. */
    isBorrowed(name: string): boolean;
    /** A blob has been fetched, or is no longer borrowed. */
    onChange: Subscribe<void>;
    open(attachment: Attachment): Viewing;
}

interface Open {
    borrowed: boolean;
    file?: PlaintextFile;
    name: string;
}

export function createViewings(
    { crypto, lifetime, platform: { files }, storage }: Core,
    transfers: Transfers,
): Viewings {
    const open = new Set<Open>();
    const changed = createEmitter();

    /** Gives the folder that holds the whole blob. */
    async function obtain(viewing: Open): Promise<string> {
        const { name } = viewing;
        const known = await storage.read((reader) => findBlob(reader, name));
        viewing.borrowed = !known?.uses && !known?.draft_of;
        if (known?.state === "stored") return known.folder;
        const { folder } = await storage.write(({ sql }) =>
            sql
                .insertInto("blobs")
                .values({ name, state: "wanted" })
                .onConflict((conflict) =>
                    conflict.column("name").doUpdateSet((row) => ({
                        state: row
                            .case("state")
                            .when("stored")
                            .then("stored" as const)
                            .else("wanted" as const)
                            .end(),
                    })),
                )
                .returning("folder")
                .executeTakeFirstOrThrow(),
        );
        // If this fails for want of a network, the chores carry on with it.
        await transfers.download(name).finally(changed.emit);
        return folder;
    }

    async function show(
        viewing: Open,
        attachment: Attachment,
    ): Promise<string> {
        function onStep(): void {
            if (lifetime.isOver()) throw new ClientError("closed");
            if (!open.has(viewing)) throw new ClientError("cancelled");
        }
        const folder = await obtain(viewing);
        onStep();
        const file = await files.createPlaintext(
            fileNameOf(attachment),
            inertMimeOf(attachment),
        );
        try {
            await unsealFile(
                { crypto, files, onStep },
                attachment,
                folder,
                file,
            );
            const uri = await file.finish();
            onStep();
            viewing.file = file;
            return uri;
        } catch (error) {
            await file.remove();
            throw error;
        }
    }

    async function close(viewing: Open): Promise<void> {
        if (!open.delete(viewing)) return;
        await viewing.file?.remove();
        if (viewing.borrowed) changed.emit();
    }

    const of = (name: string): Open[] =>
        [...open].filter((viewing) => viewing.name === name);

    return {
        async end(name) {
            await Promise.all(of(name).map(close));
        },
        isBorrowed: (name) => of(name).some(({ borrowed }) => borrowed),
        onChange: changed.on,
        open(attachment) {
            const viewing = { borrowed: false, name: blobNameOf(attachment) };
            open.add(viewing);
            return {
                close: () => {
                    lifetime.background(() => close(viewing));
                },
                uri: show(viewing, attachment),
            };
        },
    };
}
