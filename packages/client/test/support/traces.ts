import { context, fromBase64, pack } from "@ems/crypto";
import { join } from "node:path";

import type { DeviceOptions, TestDevice } from "./device.ts";

import { vaultSlot } from "../../src/lock/vault.ts";
import { folderStore } from "../../src/node/folder-store.ts";
import { nodePrimitives } from "../../src/node/index.ts";
import { nodeSqliteFile } from "../../src/node/sqlite.ts";
import { readJobs } from "../../src/outbox/jobs.ts";
import { openDatabase } from "../../src/storage/database.ts";
import { createStorage } from "../../src/storage/storage.ts";
import { openConversation } from "../../src/timeline/conversations.ts";
import { openMessage } from "../../src/timeline/messages.ts";

const PIECE_BYTES = 24;

/** Opens every row of a device that has no lock with its own key, and gives all that they hold. */
export async function readWithKey({ folder }: TestDevice): Promise<Buffer> {
    const vault = await vaultSlot(folderStore(join(folder, "secrets"))).read();
    if (!vault || !("dataKey" in vault)) throw new Error("It has a lock");
    const database = await openDatabase(
        nodeSqliteFile(join(folder, "messages.db")),
    );
    const key = fromBase64(vault.dataKey);
    const rows = await createStorage(database, nodePrimitives, key).read(
        async (reader) => {
            const { sql } = reader;
            const chats = await sql
                .selectFrom("conversations")
                .selectAll()
                .execute();
            const messages = await sql
                .selectFrom("messages")
                .selectAll()
                .execute();
            const records = await sql
                .selectFrom("records")
                .selectAll()
                .where("kind", "!=", "install")
                .execute();
            const pages = await sql
                .selectFrom("search_pages")
                .selectAll()
                .execute();
            const kept = await sql.selectFrom("kept").selectAll().execute();
            return [
                kept.map(({ id, sealed }) =>
                    reader.open(context("kept", id), sealed),
                ),
                pages.map(({ page, sealed }) =>
                    reader.open(context("search-page", page), sealed),
                ),
                chats.map((row) => openConversation(reader, row)),
                messages.map((row) => openMessage(reader, row)),
                records.map(({ id, kind, sealed }) =>
                    reader.open(context("record", kind, id), sealed),
                ),
                await readJobs(reader, {}),
            ];
        },
    );
    await database.close();
    return Buffer.from(pack(rows));
}

/**
 * Remembers every ciphertext in which a watched device ever seals the secret, to look for pieces of
 * them in raw files: the log, free pages and all, where no query reaches.
 */
export function traceSecret(secret: string): {
    isIn: (bytes: Buffer) => boolean;
    watched: DeviceOptions;
} {
    const pieces = [Buffer.from(secret)];
    return {
        isIn: (bytes) => pieces.some((piece) => bytes.includes(piece)),
        watched: {
            adapt: (platform) => ({
                ...platform,
                crypto: {
                    ...platform.crypto,
                    chachaEncrypt(input, plaintext) {
                        const at = Buffer.from(plaintext).indexOf(secret);
                        const sealed = platform.crypto.chachaEncrypt(
                            input,
                            plaintext,
                        );
                        if (at >= 0)
                            pieces.push(
                                Buffer.from(sealed.slice(at, at + PIECE_BYTES)),
                            );
                        return sealed;
                    },
                },
            }),
        },
    };
}
