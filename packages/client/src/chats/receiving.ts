import { groupBy } from "es-toolkit";

import type { Burning } from "../burn/burning.ts";
import type { Core } from "../core.ts";
import type { Transaction } from "../storage/storage.ts";
import type { Message } from "../timeline/messages.ts";
import type { Deleting } from "./deleting.ts";
import type { Receipts } from "./receipts.ts";
import type { Receiver, Transport } from "./transport.ts";

import { concealed } from "../burn/timers.ts";
import { isNotice } from "../timeline/content.ts";
import {
    appendMessage,
    findMessage,
    findMessages,
    saveMessages,
} from "../timeline/messages.ts";
import { chatMessage } from "./payloads.ts";
import { findTombstones } from "./tombstones.ts";
import { isInReach } from "./transport.ts";

type Arrival = Omit<Message, "position" | "sentAt" | "state">;

/** What other people's messages in one batch call for, once all of it has been handled. */
interface Batch {
    announce: Arrival[];
    confirm: Arrival[];
}

type Body = Pick<
    Message,
    "burnAfterSec" | "content" | "proof" | "replyTo" | "wantsReceipt"
>;

/** Puts the messages that a transport brings into the timeline, each once. */
export function receiveMessages(
    { arrivals, clock, identity }: Core,
    transport: Transport,
    parts: { burning: Burning; deleting: Deleting; receipts: Receipts },
): void {
    const { burning, deleting, receipts } = parts;
    const batches = new WeakMap<Transaction, Batch>();

    const place: Receiver<Body> = async (tx, body, source) => {
        const { conversationId, from: authorId, id } = source;
        const isOwn = authorId === identity.get().userId;
        const message = {
            ...body,
            authorId,
            conversationId,
            id,
            unread: !isOwn,
        };
        const batch = batches.get(tx) ?? { announce: [], confirm: [] };
        batches.set(tx, batch);

        const existing = await findMessage(tx, conversationId, id);
        if (existing && existing.authorId !== authorId) return;
        if (!isOwn && body.content.kind !== "undecryptable")
            batch.confirm.push(message);
        if (existing && existing.content.kind !== "undecryptable") return;
        const tombstones = await findTombstones(tx, message);
        if (tombstones.some(({ fate }) => fate === "hidden")) return;

        if (existing && isInReach(source, existing))
            await saveMessages(tx, [{ ...existing, ...message }]);
        else {
            await appendMessage(tx, {
                ...message,
                sentAt: Math.min(source.sentAt, clock.now()),
                state: isOwn ? "sent" : "received",
            });
            if (!isOwn) batch.announce.push(message);
        }
        for (const { at, fate, userId } of tombstones) {
            await (fate === "opened"
                ? burning.start(tx, message, userId, Math.min(at, clock.now()))
                : deleting.apply(tx, message, userId));
        }
    };

    transport.on(chatMessage, place);
    transport.onUnreadable((tx, kind, source) =>
        place(tx, { content: { kind } }, source),
    );

    transport.afterBatch(async (tx) => {
        const { announce = [], confirm = [] } = batches.get(tx) ?? {};
        for (const [chatId, messages] of byChat(confirm))
            await receipts.confirm(tx, chatId, messages, "delivered");
        for (const [chatId, messages] of byChat(announce)) {
            // Read again, since the same batch may have deleted or burned some.
            const ids = messages.map(({ id }) => id);
            const left = (await findMessages(tx, chatId, ids))
                .filter(({ content }) => !isNotice(content))
                .sort((a, b) => a.position - b.position);
            tx.afterCommit(() => {
                for (const message of left) arrivals.emit(concealed(message));
            });
        }
    });
}

function byChat(messages: Arrival[]): [string, Arrival[]][] {
    return Object.entries(
        groupBy(messages, ({ conversationId }) => conversationId),
    );
}
