import { chunk, groupBy } from "es-toolkit";

import type { Core } from "../core.ts";
import type { Origin, Pairwise } from "../sessions/pairwise.ts";
import type { PayloadKind } from "../sessions/payloads.ts";
import type { Transaction } from "../storage/storage.ts";
import type { Message } from "../timeline/messages.ts";
import type { Note } from "./payloads.ts";

import { findConversation } from "../timeline/conversations.ts";
import { IDS_PER_PAYLOAD } from "./payloads.ts";
import { isFromUnacceptedKey } from "./safety.ts";

/** What a reader tells an author. Nobody else hears it, so a group's traffic stays linear. */
export interface Notes {
    /** The note's `conversationId` has been turned into this device's. */
    on<Body extends Note>(
        kind: PayloadKind<Body>,
        handler: (tx: Transaction, note: Body, origin: Origin) => Promise<void>,
    ): void;
    tellAuthors<Details>(
        tx: Transaction,
        kind: PayloadKind<NoInfer<Details> & Note>,
        conversationId: string,
        messages: readonly Pick<Message, "authorId" | "id">[],
        details: Details,
    ): Promise<void>;
}

export function createNotes({ identity }: Core, pairwise: Pairwise): Notes {
    async function locate(
        tx: Transaction,
        claimedId: string,
        origin: Origin,
    ): Promise<string | undefined> {
        const { isOwn, peerId } = origin;
        if (isOwn) return claimedId;
        if (claimedId === identity.get().userId)
            return isFromUnacceptedKey(origin) ? undefined : peerId;
        const claimed = await findConversation(tx, claimedId);
        return claimed?.type === "group" ? claimedId : undefined;
    }

    return {
        on(kind, handler) {
            pairwise.on(kind, async (tx, note, origin) => {
                const conversationId = await locate(
                    tx,
                    note.conversationId,
                    origin,
                );
                if (conversationId)
                    await handler(tx, { ...note, conversationId }, origin);
            });
        },
        async tellAuthors(tx, kind, conversationId, messages, details) {
            const byAuthor = groupBy(messages, ({ authorId }) => authorId);
            for (const [authorId, theirs] of Object.entries(byAuthor)) {
                for (const some of chunk(theirs, IDS_PER_PAYLOAD)) {
                    await pairwise.queue(tx, kind, authorId, {
                        ...details,
                        conversationId,
                        ids: some.map(({ id }) => id),
                    });
                }
            }
        },
    };
}
