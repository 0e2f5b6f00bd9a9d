import type { Primitives } from "@ems/crypto";

import { context, toBase64 } from "@ems/crypto";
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
    /** The note's `conversationId` and `ids` have been turned into this device's. */
    on<Body extends Note>(
        kind: PayloadKind<Body>,
        handler: (tx: Transaction, note: Body, origin: Origin) => Promise<void>,
    ): void;
    tellAuthors<Details>(
        tx: Transaction,
        kind: PayloadKind<NoInfer<Details> & Note>,
        conversationId: string,
        messages: readonly Pick<Message, "authorId" | "id" | "proof">[],
        details: Details,
    ): Promise<void>;
}

export function createNotes(
    { crypto, identity }: Core,
    pairwise: Pairwise,
): Notes {
    /** The chat and messages that the note is about, if its sender may speak of them. */
    async function locate(
        tx: Transaction,
        { conversationId, ids }: Note,
        origin: Origin,
    ): Promise<Note | undefined> {
        const { isOwn, peerId } = origin;
        if (isOwn) return { conversationId, ids };
        if (conversationId === identity.get().userId)
            return isFromUnacceptedKey(origin)
                ? undefined
                : { conversationId: peerId, ids };
        const claimed = await findConversation(tx, conversationId);
        return claimed?.type === "group"
            ? {
                  conversationId,
                  ids: ids.map((proof) => idProvedBy(crypto, proof)),
              }
            : undefined;
    }

    return {
        on(kind, handler) {
            pairwise.on(kind, async (tx, note, origin) => {
                const located = await locate(tx, note, origin);
                if (located) await handler(tx, { ...note, ...located }, origin);
            });
        },
        async tellAuthors(tx, kind, conversationId, messages, details) {
            const byAuthor = groupBy(messages, ({ authorId }) => authorId);
            for (const [authorId, theirs] of Object.entries(byAuthor)) {
                for (const some of chunk(theirs, IDS_PER_PAYLOAD)) {
                    await pairwise.queue(tx, kind, authorId, {
                        ...details,
                        conversationId,
                        ids: some.map(({ id, proof }) => proof ?? id),
                    });
                }
            }
        },
    };
}

/** The relay sees a group message's id, so a note shows what it was made from: that it was read. */
export function idProvedBy(crypto: Primitives, proof: string): string {
    const hash = crypto.sha256(context("group-message-id", proof));
    return toBase64(hash.subarray(0, 16));
}
