import { context } from "@ems/crypto";
import { BLOB_MIME, MEDIA_LIMITS, parseInput } from "@ems/protocol";
import { createStore } from "zustand/vanilla";

import type { Core } from "../core.ts";
import type { Transaction } from "../storage/storage.ts";
import type { ReadonlyStore } from "../support/store.ts";
import type { Attachment } from "./attachment.ts";
import type { Chores } from "./chores.ts";
import type { ByteSource } from "./files.ts";

import { ClientError } from "../errors.ts";
import { attachmentSchema, blobNameOf, mimeSchema } from "./attachment.ts";
import { withoutLocation } from "./location/index.ts";
import { sealFile } from "./sealing.ts";

export interface AttachOptions {
    onProgress?: (fraction: number) => void;
    signal?: AbortSignal;
}

/** Each conversation's attachment that has been chosen and not yet sent. It outlives a lock or a restart. */
export interface Drafts {
    /** Strips the file's location and seals it, in place of the conversation's last draft. The source is then not needed. */
    attach(
        conversationId: string,
        file: NewAttachment,
        options?: AttachOptions,
    ): Promise<Attachment>;
    detach(conversationId: string): Promise<void>;
    /** By conversation. Sending an attachment ends its time as a draft. */
    drafts: ReadonlyStore<ReadonlyMap<string, Attachment>>;
}

export interface NewAttachment extends Omit<
    Attachment,
    "blobId" | "key" | "size"
> {
    source: ByteSource;
}

const detailsSchema = attachmentSchema.omit({
    blobId: true,
    key: true,
    size: true,
});

export async function loadDrafts(core: Core, chores: Chores): Promise<Drafts> {
    const { crypto, lifetime, platform, storage } = core;
    const { files } = platform;
    const drafts = createStore<ReadonlyMap<string, Attachment>>(
        () => new Map(),
    );

    const refresh = (): Promise<void> =>
        storage.read(async (reader) => {
            const rows = await reader.sql
                .selectFrom("blobs")
                .select(["draft_of", "name", "sealed"])
                .where("draft_of", "is not", null)
                .$narrowType<{ draft_of: string; sealed: Uint8Array }>()
                .execute();
            const entries = rows.map(({ draft_of, name, sealed }) => {
                const draft = reader.open(context("draft-blob", name), sealed);
                return [draft_of, draft as Attachment] as const;
            });
            if (!lifetime.isOver()) drafts.setState(new Map(entries), true);
        });

    async function change(
        conversationId: string,
        add?: (tx: Transaction) => Promise<unknown>,
    ): Promise<void> {
        await storage.write(async (tx) => {
            await tx.sql
                .updateTable("blobs")
                .set({ draft_of: null, sealed: null })
                .where("draft_of", "=", conversationId)
                .execute();
            await add?.(tx);
            tx.afterCommit(chores.wake);
        });
        await refresh();
    }

    await refresh();
    const refreshSoon = lifetime.coalesce(refresh);
    storage.onChange((changes) => {
        if ([...drafts.getState().keys()].some((id) => changes.has(id)))
            refreshSoon();
    });
    lifetime.onEnd(() => {
        drafts.setState(new Map(), true);
    });

    return {
        async attach(conversationId, { source, ...given }, options = {}) {
            if (source.size > MEDIA_LIMITS.fileBytes)
                throw new ClientError("file_too_large");
            const details = parseInput(detailsSchema, tidy(given));
            const folder = await chores.newFolder();
            function onStep(fraction: number): void {
                if (lifetime.isOver()) throw new ClientError("closed");
                if (options.signal?.aborted) throw new ClientError("cancelled");
                options.onProgress?.(fraction);
            }
            let attachment: Attachment;
            try {
                const clean = await withoutLocation(source);
                const tools = { crypto, files, onStep };
                attachment = {
                    ...details,
                    ...(await sealFile(tools, clean, folder)),
                };
                const name = blobNameOf(attachment);
                await change(conversationId, (tx) =>
                    tx.sql
                        .insertInto("blobs")
                        .values({
                            draft_of: conversationId,
                            folder,
                            name,
                            sealed: tx.seal(
                                context("draft-blob", name),
                                attachment,
                            ),
                            state: "stored",
                        })
                        .execute(),
                );
            } catch (error) {
                // After a lock the row may be in; the next start removes the folder if it is not.
                if (!lifetime.isOver()) await files.removeFolder(folder);
                throw error;
            }
            return attachment;
        },
        detach: (conversationId) => change(conversationId),
        drafts,
    };
}

/** Pickers give what the system tells them. Whatever a message cannot carry is left out. */
function tidy(given: Omit<NewAttachment, "source">): object {
    const { shape } = detailsSchema;
    const mime = given.mime.replace(/;.*/, "").trim().toLowerCase();
    const whole = (value: number | undefined) =>
        value === undefined ? undefined : Math.round(value);
    return {
        durationMs: shape.durationMs.safeParse(whole(given.durationMs)).data,
        height: shape.height.safeParse(whole(given.height)).data,
        mime: mimeSchema.safeParse(mime).data ?? BLOB_MIME,
        name: given.name.slice(-MEDIA_LIMITS.nameLength),
        thumbnail: shape.thumbnail.safeParse(given.thumbnail).data,
        type: given.type,
        width: shape.width.safeParse(whole(given.width)).data,
    };
}
