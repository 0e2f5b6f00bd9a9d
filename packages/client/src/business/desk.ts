import type { RouteOutput } from "@ems/protocol";

import { botRoutes, demand } from "@ems/protocol";
import { sql } from "kysely";

import type { Chats } from "../chats/chats.ts";
import type { Core } from "../core.ts";
import type { Directory } from "../devices/directory.ts";
import type { Pairwise } from "../sessions/pairwise.ts";
import type { Reader } from "../storage/storage.ts";
import type { Conversation } from "../timeline/conversations.ts";
import type { Message } from "../timeline/messages.ts";
import type { Timeline } from "../timeline/timeline.ts";
import type { Handover } from "./escalations.ts";

import { failureCode } from "../errors.ts";
import { defineRecords } from "../storage/records.ts";
import { backoffMs } from "../support/backoff.ts";
import { textOf } from "../timeline/content.ts";
import { findConversation } from "../timeline/conversations.ts";
import {
    findMessage,
    openMessage,
    saveMessages,
} from "../timeline/messages.ts";
import { createEscalations } from "./escalations.ts";

export interface Answer {
    /** Given to pass the chat to a person. The bot is then silent in it until it is handed back. */
    handover?: Handover;
    texts: string[];
}

export type BotOrders = RouteOutput<typeof botRoutes.orders>;

/** What a client does when its account is a bot. */
export interface Desk {
    orders(): Promise<BotOrders>;
    /** Answers each message in a direct chat once, in order. If `answer` fails, it is asked again. */
    serve(answer: (question: Question) => Promise<Answer>): void;
}

export interface Question {
    customer: Conversation;
    /** The bot has said nothing to this customer yet. */
    isFirst: boolean;
    text: string;
}

const ANSWERABLE = ["attachment", "sticker", "text"];

const greeted = defineRecords<true>("greeted");

export function createDesk(
    core: Core,
    directory: Directory,
    pairwise: Pairwise,
    chats: Chats,
    timeline: Timeline,
): Desk {
    const { http, lifetime, storage } = core;
    const escalations = createEscalations(core, directory, pairwise);
    const orders = (): Promise<BotOrders> => http.call(botRoutes.orders, {});

    /** An unread message is one that has not been dealt with. Clearing that commits with the reply. */
    async function handle(
        customer: Conversation,
        { burnAfterSec, content, id }: Message,
        answer: Parameters<Desk["serve"]>[0],
    ): Promise<void> {
        const chatId = customer.id;
        const { isEscalated, isFirst } = await storage.read(async (reader) => ({
            isEscalated: await escalations.isOpen(reader, chatId),
            isFirst: !(await greeted.get(reader, chatId)),
        }));
        const { handover, texts }: Answer = isEscalated
            ? { texts: [] }
            : await answer({ customer, isFirst, text: textOf(content) });
        await storage.write(async (tx) => {
            const message = await findMessage(tx, chatId, id);
            if (!message?.unread) return;
            await saveMessages(tx, [{ ...message, unread: false }]);
            for (const text of texts)
                await escalations.say(tx, chatId, text, burnAfterSec);
            if (texts.length > 0) await greeted.put(tx, chatId, true);
            if (handover) await escalations.begin(tx, chatId, handover);
        });
        if (burnAfterSec !== undefined) await chats.reveal(chatId, [id]);
    }

    async function attend(
        chatId: string,
        answer: Parameters<Desk["serve"]>[0],
    ): Promise<void> {
        const customer = await storage.read((reader) =>
            findConversation(reader, chatId),
        );
        if (customer?.type !== "direct") return;
        // A bot has nobody to compare numbers with. It answers whoever holds the account now.
        if (customer.safetyNumberChanged) {
            const changed = await chats.safetyNumber(chatId);
            const { isOwnerHeld, ownerId } = await orders();
            // But its owner gets other people's chats, so that key must wait for the hold to end.
            demand(
                chatId !== ownerId || !isOwnerHeld,
                "The owner's account is on hold",
                "account_held",
            );
            await changed.accept();
        }
        const message = await storage.read((reader) =>
            nextQuestion(reader, chatId),
        );
        // Handling it changes the chat, which brings the next round.
        if (message) await handle(customer, message, answer);
        await storage.write((tx) => escalations.mirror(tx, chatId));
    }

    return {
        orders,
        serve(answer) {
            const lines = new Map<string, () => void>();
            function wake(chatId: string): void {
                let failures = 0;
                const line =
                    lines.get(chatId) ??
                    lifetime.coalesce(async () => {
                        try {
                            await attend(chatId, answer);
                            failures = 0;
                        } catch (error) {
                            lifetime.after(backoffMs(failures++), line);
                            if (failureCode(error) !== "account_held")
                                throw error;
                        }
                    });
                lines.set(chatId, line);
                line();
            }
            storage.onChange((changes) => {
                for (const chatId of changes.keys()) wake(chatId);
            });
            for (const { id } of timeline.list.getState().chats) wake(id);
        },
    };
}

/** One that could not be opened waits until it has been sent again. */
async function nextQuestion(
    reader: Reader,
    chatId: string,
): Promise<Message | undefined> {
    for (let after = 0; ;) {
        const row = await reader.sql
            .selectFrom("messages")
            .selectAll()
            .where("conversation_id", "=", chatId)
            .where(sql<boolean>`unread = 1`)
            .where("position", ">", after)
            .orderBy("position")
            .limit(1)
            .executeTakeFirst();
        const message = row && openMessage(reader, row);
        if (!message || ANSWERABLE.includes(message.content.kind))
            return message;
        after = message.position;
    }
}
