import { randomId } from "@ems/crypto";
import { parseInput, ProtocolError } from "@ems/protocol";

import type { BurnActions } from "../burn/burning.ts";
import type { Core } from "../core.ts";
import type { OwnProfile } from "../profiles/own-profile.ts";
import type { Pairwise } from "../sessions/pairwise.ts";
import type { Subscribe } from "../support/emitter.ts";
import type { SentContent } from "../timeline/content.ts";
import type { ConversationType } from "../timeline/conversations.ts";
import type { Timeline } from "../timeline/timeline.ts";
import type { DeleteActions } from "./deleting.ts";
import type { Transport, TransportOf } from "./transport.ts";

import { createBurning } from "../burn/burning.ts";
import { createBurnDefaults } from "../burn/defaults.ts";
import { createEmitter } from "../support/emitter.ts";
import { cleanText, isNotice } from "../timeline/content.ts";
import { clearDraft, findConversation } from "../timeline/conversations.ts";
import {
    appendMessage,
    findMessage,
    saveMessages,
    updateMessages,
} from "../timeline/messages.ts";
import { withReaction } from "../timeline/reactions.ts";
import { createDeleting } from "./deleting.ts";
import { createNotes, idProvedBy } from "./notes.ts";
import { chatMessage, reaction } from "./payloads.ts";
import { createReceipts } from "./receipts.ts";
import { receiveMessages } from "./receiving.ts";
import { isInReach } from "./transport.ts";

/** What can be done with messages, alike in direct chats and groups. */
export interface MessageActions extends BurnActions, DeleteActions {
    /** Replaces your reaction; null takes it back. */
    react(
        chatId: string,
        messageId: string,
        emoji: null | string,
    ): Promise<void>;
    /** Resolves, with the message's id, once it is safely queued. */
    send(
        chatId: string,
        content: SentContent,
        options?: SendOptions,
    ): Promise<string>;
    /** As `send`, and clears the draft. */
    sendText(
        chatId: string,
        text: string,
        options?: SendOptions,
    ): Promise<string>;
    /** For everyone in the chat. Null turns it off. */
    setBurnDefault(chatId: string, seconds: null | number): Promise<void>;
}

export interface Messaging {
    actions: MessageActions;
    /** Makes the actions work in conversations of this type. */
    attach(type: ConversationType, transport: Transport): void;
    /** Hears of each transport that is attached from now on. */
    onTransport: Subscribe<Transport>;
    transportOf: TransportOf;
}

export interface SendOptions {
    /** Null for a message that stays. Left out, it is the chat's default. */
    burnAfterSec?: null | number | undefined;
    /** Clears the draft in the same commit. */
    fromDraft?: boolean;
    replyTo?: string | undefined;
}

export function createMessaging(
    core: Core,
    pairwise: Pairwise,
    profile: OwnProfile,
    timeline: Timeline,
): Messaging {
    const { clock, crypto, identity, outbox, storage } = core;
    const transports = new Map<string | undefined, Transport>();
    const attached = createEmitter<Transport>();

    function transportFor(type: ConversationType | undefined): Transport {
        const transport = transports.get(type);
        if (transport) return transport;
        throw new ProtocolError("not_found", "There is no such chat");
    }

    const transportOf: TransportOf = async (reader, chatId) =>
        transportFor((await findConversation(reader, chatId))?.type);

    const notes = createNotes(core, pairwise);
    const receipts = createReceipts(profile, notes, transportOf);
    const burning = createBurning(core, notes);
    const burnDefaults = createBurnDefaults(core, transportOf);
    const deleting = createDeleting(core, pairwise, transportOf);

    outbox.onDiscard(async (tx, key) => {
        const chat = await findConversation(tx, key.conversationId);
        if (transports.has(chat?.type)) await deleting.announce(tx, key);
    });

    const send: MessageActions["send"] = (chatId, content, options = {}) =>
        storage.writeShared(async (tx) => {
            const chat = await findConversation(tx, chatId);
            const transport = transportFor(chat?.type);
            await transport.checkCanWrite(tx, chatId);
            const { burnAfterSec = chat?.burnDefault?.seconds } = options;
            const proof = chat?.type === "group" ? randomId(crypto) : undefined;
            const body = parseInput(chatMessage.schema, {
                burnAfterSec: burnAfterSec ?? undefined,
                content,
                proof,
                replyTo: options.replyTo,
                wantsReceipt: receipts.areOn(),
            });
            const id = proof ? idProvedBy(crypto, proof) : randomId(crypto);
            await appendMessage(tx, {
                ...body,
                authorId: identity.get().userId,
                conversationId: chatId,
                id,
                sentAt: clock.now(),
                state: "sending",
                unread: false,
            });
            await transport.broadcast(tx, chatMessage, chatId, body, id);
            if (options.fromDraft) await clearDraft(tx, chatId);
            return id;
        });

    const react: MessageActions["react"] = (chatId, messageId, emoji) =>
        storage.write(async (tx) => {
            const { userId } = identity.get();
            const transport = await transportOf(tx, chatId);
            await transport.checkCanWrite(tx, chatId);
            const message = await findMessage(tx, chatId, messageId);
            if (!message || isNotice(message.content)) return;
            const earlier = message.reactions?.[userId]?.at ?? 0;
            const choice = { at: Math.max(clock.now(), earlier + 1), emoji };
            const body = parseInput(reaction.schema, { ...choice, messageId });
            await saveMessages(tx, [
                { ...message, ...withReaction(message, userId, choice) },
            ]);
            await transport.broadcast(tx, reaction, chatId, body);
        });

    return {
        actions: {
            ...burning.actions,
            ...deleting.actions,
            react,
            send,
            sendText: async (chatId, text, options) =>
                send(
                    chatId,
                    { kind: "text", text: cleanText(text) },
                    { ...options, fromDraft: true },
                ),
            setBurnDefault: burnDefaults.set,
        },
        attach(type, transport) {
            transports.set(type, transport);
            receiveMessages(core, transport, { burning, deleting, receipts });
            burnDefaults.listen(transport);
            deleting.listen(transport);
            transport.on(reaction, (tx, { messageId, ...choice }, source) =>
                updateMessages(
                    tx,
                    source.conversationId,
                    [messageId],
                    (message) =>
                        isNotice(message.content) || !isInReach(source, message)
                            ? undefined
                            : withReaction(message, source.from, choice),
                ),
            );
            timeline.onRead(type, (tx, chatId, messages) =>
                receipts.confirm(tx, chatId, messages, "read"),
            );
            attached.emit(transport);
        },
        onTransport: attached.on,
        transportOf,
    };
}
