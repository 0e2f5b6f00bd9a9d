import { toBase64 } from "@ems/crypto";

import type { Core } from "../core.ts";
import type { KnownPerson } from "../devices/directory.ts";
import type { Transaction } from "../storage/storage.ts";

import { appendMessage, findMessage } from "../timeline/messages.ts";

const ID_BYTES = 16;

/** An admin or a link has vouched for the new key, so messages go on. The group is told once. */
export async function noteKeyChange(
    { clock }: Core,
    tx: Transaction,
    groupId: string,
    { accountKey, former, profile }: KnownPerson,
): Promise<void> {
    if (!former) return;
    // No message can have this id, so nobody can take it first.
    const id = `key/${toBase64(accountKey.subarray(0, ID_BYTES))}`;
    if (await findMessage(tx, groupId, id)) return;
    await appendMessage(tx, {
        authorId: profile.id,
        content: { kind: "safety-number-changed" },
        conversationId: groupId,
        id,
        sentAt: clock.now(),
        state: "received",
        unread: false,
    });
}
