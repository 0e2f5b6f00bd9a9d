import { mediaRoutes } from "@ems/protocol";
import { difference } from "es-toolkit";

import type { Core } from "../core.ts";
import type { BlobRow } from "./blobs.ts";
import type { Transfers } from "./transfers.ts";
import type { Viewings } from "./viewings.ts";

import { failureCode, retryAfterMs } from "../errors.ts";
import { plainQuery } from "../storage/plain-query.ts";
import { backoffMs } from "../support/backoff.ts";
import { parseBlobName } from "./attachment.ts";
import { findBlob, updateBlob } from "./blobs.ts";

/** A download that ends like this is over. Whoever opens the file is told why. */
const FINAL = ["cancelled", "media_damaged", "media_gone"];

/** Does what the `blobs` table says is due: deleting files, fetching them, and telling the server. */
export interface Chores {
    newFolder(): Promise<string>;
    wake: () => void;
}

export function startChores(
    { connection, crypto, http, lifetime, platform, storage }: Core,
    transfers: Transfers,
    viewings: Viewings,
): Chores {
    const { files } = platform;

    const due = (chore?: BlobRow["chore"]): Promise<BlobRow[]> =>
        storage.read(({ sql }) =>
            chore
                ? plainQuery<BlobRow>(
                      sql,
                      "SELECT * FROM blobs WHERE chore = ?",
                      chore,
                  )
                : plainQuery<BlobRow>(
                      sql,
                      "SELECT * FROM blobs WHERE chore IS NOT NULL",
                  ),
        );

    /** Folders with no row: a crash or a lock cut their sealing short, or the device was erased. */
    async function removeStrays(): Promise<void> {
        const folders = await files.listFolders();
        const rows = await storage.read(({ sql }) =>
            sql.selectFrom("blobs").select("folder").execute(),
        );
        const known = rows.map(({ folder }) => folder);
        for (const stray of difference(folders, known))
            await files.removeFolder(stray);
    }

    async function drop({ folder, name }: BlobRow): Promise<void> {
        await transfers.stop(name);
        // A new folder, in case a message brings the blob back while the old one is being deleted.
        const dropped = await storage.write(({ sql }) =>
            sql
                .updateTable("blobs")
                .set({ folder: randomFolder(), sealed: null, state: "dropped" })
                .where("name", "=", name)
                .where("chore", "=", "drop")
                .returning("name")
                .execute(),
        );
        if (dropped.length === 0) return;
        await viewings.end(name);
        await files.removeFolder(folder);
    }

    async function tell({ name, owed, state }: BlobRow): Promise<void> {
        const { id } = parseBlobName(name);
        if (owed) await http.call(mediaRoutes[owed], { id });
        await storage.write(async (tx) => {
            await updateBlob(tx, name, [state], { owed: null });
            await tx.sql
                .deleteFrom("blobs")
                .where("name", "=", name)
                .where("state", "=", "dropped")
                .where("owed", "is", null)
                .execute();
        });
    }

    async function fetchWanted({ name }: BlobRow): Promise<void> {
        await transfers.download(name).catch((error: unknown) => {
            if (!FINAL.includes(failureCode(error))) throw error;
        });
        wake();
    }

    /** Works through one kind of chore while online, and backs off when that fails. */
    function errand(
        chore: BlobRow["chore"],
        work: (blob: BlobRow) => Promise<void>,
    ): () => void {
        let failures = 0;
        let cancelRetry: (() => void) | undefined;
        const run = lifetime.coalesce(async () => {
            if (cancelRetry || connection.state.getState().status !== "online")
                return;
            try {
                for (const { name } of await due(chore)) {
                    // An earlier one may have taken long enough for this one to be cancelled.
                    const blob = await storage.read((r) => findBlob(r, name));
                    if (blob?.chore === chore) await work(blob);
                }
                failures = 0;
            } catch (error) {
                const delayMs = retryAfterMs(error) ?? backoffMs(failures);
                failures += 1;
                cancelRetry = lifetime.after(delayMs, resume);
                throw error;
            }
        });
        function resume(): void {
            cancelRetry?.();
            cancelRetry = undefined;
            run();
        }
        lifetime.onEnd(connection.onOpen(resume));
        return run;
    }

    const errands = {
        fetch: errand("fetch", fetchWanted),
        tell: errand("tell", tell),
    };

    const wake = lifetime.coalesce(async () => {
        const blobs = await due();
        for (const blob of blobs) {
            if (blob.chore === "drop" && !viewings.isBorrowed(blob.name))
                await drop(blob);
        }
        if (blobs.length === 0) return;
        errands.fetch();
        errands.tell();
    });

    const randomFolder = (): string =>
        Array.from(crypto.randomBytes(16), (byte) =>
            byte.toString(16).padStart(2, "0"),
        ).join("");

    const swept = removeStrays();
    lifetime.background(() => swept);
    storage.onChange(wake);
    viewings.onChange(wake);
    wake();

    return {
        async newFolder() {
            await swept.catch(() => undefined);
            return randomFolder();
        },
        wake,
    };
}
