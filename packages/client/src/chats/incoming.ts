import { chunk } from "es-toolkit";

import type { Core } from "../core.ts";
import type { Directory } from "../devices/directory.ts";
import type { OwnProfile } from "../profiles/own-profile.ts";
import type { Origin, Pairwise } from "../sessions/pairwise.ts";
import type { Transaction } from "../storage/storage.ts";
import type { Message, MessageState } from "../timeline/messages.ts";

import {
    appendMessage,
    findMessage,
    saveMessages,
    updateMessages,
} from "../timeline/messages.ts";
import { withReaction } from "../timeline/reactions.ts";
import { ensureDirectChat } from "./direct-chat.ts";
import { chatMessage, IDS_PER_PAYLOAD, reaction, receipt } from "./payloads.ts";

const PROGRESS: MessageState[] = [
    "failed",
    "sending",
    "sent",
    "delivered",
    "read",
];

/** What one batch of envelopes has brought, for each chat: the messages to confirm as delivered. */
type Batch = Map<string, string[]>;

/** Puts what arrives for direct chats into the timeline. */
export function receiveDirectChats(
    { arrivals, clock, identity, lifetime }: Core,
    directory: Directory,
    pairwise: Pairwise,
    profile: OwnProfile,
): void {
    const batches = new WeakMap<Transaction, Batch>();

    const isBlocked = ({ isOwn, peerId }: Origin): boolean =>
        !isOwn &&
        profile.state.getState().blocked.some(({ id }) => id === peerId);

    async function enterChat(
        tx: Transaction,
        { peerId }: Origin,
    ): Promise<string[]> {
        const batch = batches.get(tx) ?? new Map<string, string[]>();
        batches.set(tx, batch);
        const entered = batch.get(peerId);
        if (entered) return entered;
        const person = await directory.find(tx, peerId);
        await ensureDirectChat(tx, peerId, person, 0);
        if (!person) {
            tx.afterCommit(() => {
                lifetime.background(() => directory.refresh(peerId));
            });
        }
        const delivered: string[] = [];
        batch.set(peerId, delivered);
        return delivered;
    }

    async function place(
        tx: Transaction,
        body: Pick<Message, "content" | "replyTo" | "wantsReceipt">,
        origin: Origin,
    ): Promise<void> {
        const { envelope, isOwn, peerId } = origin;
        if (isBlocked(origin) || peerId === identity.get().userId) return;
        const delivered = await enterChat(tx, origin);
        const existing = await findMessage(tx, peerId, envelope.id);
        if (existing && existing.authorId !== envelope.from) return;
        if (!isOwn && body.content.kind !== "undecryptable")
            delivered.push(envelope.id);

        if (existing && existing.content.kind !== "undecryptable") return;
        const message = {
            ...body,
            authorId: envelope.from,
            conversationId: peerId,
            id: envelope.id,
            unread: !isOwn,
        };
        if (existing) return saveMessages(tx, [{ ...existing, ...message }]);
        const placed = await appendMessage(tx, {
            ...message,
            sentAt: Math.min(envelope.sentAt, clock.now()),
            state: isOwn ? "sent" : "received",
        });
        if (isOwn) return;
        tx.afterCommit(() => {
            arrivals.emit(placed);
        });
    }

    pairwise.on(chatMessage, place);

    pairwise.onUnreadable(async (tx, kind, origin) => {
        if (origin.envelope.hint === "notify")
            await place(tx, { content: { kind } }, origin);
    });

    pairwise.afterBatch(async (tx) => {
        for (const [peerId, delivered] of batches.get(tx) ?? []) {
            for (const ids of chunk(delivered, IDS_PER_PAYLOAD)) {
                await pairwise.queue(tx, receipt, peerId, {
                    ids,
                    state: "delivered",
                });
            }
        }
    });

    pairwise.on(reaction, async (tx, { messageId, ...choice }, origin) => {
        if (isBlocked(origin)) return;
        await updateMessages(tx, origin.peerId, [messageId], (message) =>
            withReaction(message, origin.envelope.from, choice),
        );
    });

    pairwise.on(
        receipt,
        async (tx, { ids, state: claimed }, { isOwn, peerId }) => {
            if (isOwn) return;
            const seesReads = profile.state.getState().account?.readReceipts;
            await updateMessages(tx, peerId, ids, (message) => {
                const state =
                    seesReads && message.wantsReceipt ? claimed : "delivered";
                const advances =
                    message.state !== "received" &&
                    PROGRESS.indexOf(state) > PROGRESS.indexOf(message.state);
                return advances ? { failure: undefined, state } : undefined;
            });
        },
    );
}
