import { randomId } from "@ems/crypto";

import type { Core } from "../core.ts";
import type { Directory } from "../devices/directory.ts";
import type { Pairwise } from "../sessions/pairwise.ts";
import type { Reader, Transaction } from "../storage/storage.ts";
import type { Message } from "../timeline/messages.ts";
import type { CaseLine } from "./payloads.ts";

import { concealed } from "../burn/timers.ts";
import { ensureDirectChat } from "../chats/direct-chat.ts";
import { chatMessage } from "../chats/payloads.ts";
import { isFromUnacceptedKey } from "../chats/safety.ts";
import { defineRecords } from "../storage/records.ts";
import { textOf } from "../timeline/content.ts";
import { findConversation } from "../timeline/conversations.ts";
import {
    appendMessage,
    findMessage,
    findMessages,
} from "../timeline/messages.ts";
import { readPage } from "../timeline/pages.ts";
import {
    caseChanged,
    lineAdded,
    lineRemoved,
    LINES_PER_CASE,
    operatorMoved,
    operatorWrote,
} from "./payloads.ts";

const EARLIER_LINES = 20;

/** The bot's side of the inbox. */
export interface Escalations {
    begin(
        tx: Transaction,
        customerId: string,
        handover: Handover,
    ): Promise<void>;
    isOpen(reader: Reader, customerId: string): Promise<boolean>;
    /** Brings the owner's copy of an escalated chat up to date. */
    mirror(tx: Transaction, customerId: string): Promise<void>;
    /** Queues one of the bot's messages in this transaction. */
    say(
        tx: Transaction,
        chatId: string,
        text: string,
        burnAfterSec?: number,
    ): Promise<void>;
}

/** Who takes a chat over, and what is said on the way. */
export interface Handover {
    /** To the customer. */
    handedBack: string;
    ownerId: string;
    /** To the customer. */
    takenOver: string;
    /** To the owner, as a message, so that they are notified. */
    waiting: string;
}

interface Escalation extends Handover {
    /** The ids that the owner has, so that a deletion can follow them. */
    copied: string[];
    copiedUpTo: number;
    isTaken: boolean;
    operatorIds: string[];
    /** Whether the owner knows that the customer is waiting. */
    wasNotified: boolean;
}

const stored = defineRecords<Escalation>("escalation");

export function createEscalations(
    { clock, crypto, identity }: Core,
    directory: Directory,
    pairwise: Pairwise,
): Escalations {
    async function say(
        tx: Transaction,
        chatId: string,
        text: string,
        burnAfterSec?: number,
        id = randomId(crypto),
    ): Promise<void> {
        const body = {
            burnAfterSec,
            content: { kind: "text" as const, text },
            wantsReceipt: false,
        };
        await ensureDirectChat(
            tx,
            chatId,
            await directory.find(tx, chatId),
            clock.now(),
        );
        await appendMessage(tx, {
            ...body,
            authorId: identity.get().userId,
            conversationId: chatId,
            id,
            sentAt: clock.now(),
            state: "sending",
            unread: false,
        });
        await pairwise.queue(tx, chatMessage, chatId, body, {
            id,
            tracked: true,
        });
    }

    async function announce(
        tx: Transaction,
        ownerId: string,
        customerId: string,
        status: "closed" | "taken" | "waiting",
    ): Promise<void> {
        const chat = await findConversation(tx, customerId);
        await pairwise.queue(tx, caseChanged, ownerId, {
            customerId,
            handle: chat?.handle ?? "",
            name: chat?.title ?? "",
            status,
        });
    }

    async function mirror(tx: Transaction, customerId: string): Promise<void> {
        const open = await stored.get(tx, customerId);
        if (!open) return;
        const { ownerId } = open;
        const earlier = await findMessages(tx, customerId, open.copied);
        const kept = new Set(
            earlier.filter((message) => kindOf(message)).map(({ id }) => id),
        );
        for (const id of open.copied) {
            if (!kept.has(id))
                await pairwise.queue(tx, lineRemoved, ownerId, {
                    customerId,
                    id,
                });
        }
        const { hasMore, messages } = await readPage(
            tx,
            customerId,
            "after",
            open.copiedUpTo,
        );
        // Only the owner can end a case, and theirs may be a device that has never heard of it.
        if (messages.some(({ authorId }) => authorId === customerId))
            await announce(
                tx,
                ownerId,
                customerId,
                open.isTaken ? "taken" : "waiting",
            );
        for (const message of messages) {
            const { authorId, id, position, sentAt: at } = message;
            const kind = kindOf(message);
            if (!kind) continue;
            const from =
                authorId === customerId
                    ? "customer"
                    : open.operatorIds.includes(id)
                      ? "operator"
                      : "bot";
            const text = textOf(concealed(message).content);
            await pairwise.queue(tx, lineAdded, ownerId, {
                customerId,
                line: { at, from, id, kind, position, text },
            });
            kept.add(id);
            if (from === "operator") open.wasNotified = false;
            if (from !== "customer" || open.wasNotified) continue;
            await say(tx, ownerId, open.waiting);
            open.wasNotified = true;
        }
        await stored.put(tx, customerId, {
            ...open,
            copied: [...kept].slice(-LINES_PER_CASE),
            copiedUpTo: messages.at(-1)?.position ?? open.copiedUpTo,
        });
        if (hasMore) await mirror(tx, customerId);
    }

    pairwise.on(operatorMoved, async (tx, { customerId, move }, origin) => {
        const { peerId } = origin;
        const open = await stored.get(tx, customerId);
        if (open?.ownerId !== peerId || isFromUnacceptedKey(origin)) return;
        if (move === "hand-back") {
            await stored.delete(tx, customerId);
            await say(tx, customerId, open.handedBack);
            await announce(tx, peerId, customerId, "closed");
        } else if (!open.isTaken) {
            await stored.put(tx, customerId, { ...open, isTaken: true });
            await say(tx, customerId, open.takenOver);
            await announce(tx, peerId, customerId, "taken");
        }
    });
    pairwise.on(operatorWrote, async (tx, { customerId, id, text }, origin) => {
        const open = await stored.get(tx, customerId);
        if (
            open?.ownerId !== origin.peerId ||
            isFromUnacceptedKey(origin) ||
            (await findMessage(tx, customerId, id))
        )
            return;
        await stored.put(tx, customerId, {
            ...open,
            operatorIds: [...open.operatorIds, id].slice(-LINES_PER_CASE),
        });
        const chat = await findConversation(tx, customerId);
        await say(
            tx,
            customerId,
            text,
            chat?.burnDefault?.seconds ?? undefined,
            id,
        );
    });

    return {
        async begin(tx, customerId, handover) {
            const { messages } = await readPage(
                tx,
                customerId,
                "before",
                Number.MAX_SAFE_INTEGER,
            );
            await stored.put(tx, customerId, {
                ...handover,
                copied: [],
                copiedUpTo: messages.at(-EARLIER_LINES - 1)?.position ?? 0,
                isTaken: false,
                operatorIds: [],
                wasNotified: false,
            });
            await announce(tx, handover.ownerId, customerId, "waiting");
            await mirror(tx, customerId);
        },
        isOpen: async (reader, customerId) =>
            (await stored.get(reader, customerId)) !== undefined,
        mirror,
        say,
    };
}

/** Nothing for a notice, such as "Message deleted". */
function kindOf(message: Message): CaseLine["kind"] | undefined {
    const { kind } = concealed(message).content;
    if (kind === "attachment" || kind === "sticker") return "media";
    return kind === "text" || kind === "concealed" ? kind : undefined;
}
