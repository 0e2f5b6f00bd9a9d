import type { Profile } from "@ems/protocol";

import { fromBase64 } from "@ems/crypto";

import type { Conversation, Message } from "../../src/index.ts";

import { nodePrimitives } from "../../src/node/index.ts";
import { nodeSqliteFile } from "../../src/node/sqlite.ts";
import { openDatabase } from "../../src/storage/database.ts";
import { defineRecords } from "../../src/storage/records.ts";
import { createStorage } from "../../src/storage/storage.ts";
import { saveConversation } from "../../src/timeline/conversations.ts";
import { saveMessages } from "../../src/timeline/messages.ts";

/** Adds years of chats to a device's database file, sealed as the app would have sealed them. */
export async function addHistory(
    file: string,
    dataKey: string,
    conversations: Conversation[],
    messages: Message[],
    contacts: Profile[],
): Promise<void> {
    const database = await openDatabase(nodeSqliteFile(file));
    await createStorage(database, nodePrimitives, fromBase64(dataKey)).write(
        async (tx) => {
            for (const conversation of conversations)
                await saveConversation(tx, conversation);
            await saveMessages(tx, messages);
            await defineRecords<Profile>("contact").putMany(
                tx,
                contacts.map((profile) => [profile.id, profile]),
            );
        },
    );
    await database.close();
}
