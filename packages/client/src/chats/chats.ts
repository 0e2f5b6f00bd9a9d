import { randomId } from "@ems/crypto";
import { parseInput } from "@ems/protocol";
import { chunk } from "es-toolkit";

import type { Core } from "../core.ts";
import type { Directory } from "../devices/directory.ts";
import type { OwnProfile } from "../profiles/own-profile.ts";
import type { Pairwise } from "../sessions/pairwise.ts";
import type { SentContent } from "../timeline/content.ts";
import type { Timeline } from "../timeline/timeline.ts";
import type { SafetyNumber } from "./safety.ts";
import type { Typing } from "./typing.ts";

import { ClientError } from "../errors.ts";
import { cleanText } from "../timeline/content.ts";
import { clearDraft } from "../timeline/conversations.ts";
import {
    appendMessage,
    findMessage,
    saveMessages,
} from "../timeline/messages.ts";
import { withReaction } from "../timeline/reactions.ts";
import { ensureDirectChat } from "./direct-chat.ts";
import { receiveDirectChats } from "./incoming.ts";
import { chatMessage, IDS_PER_PAYLOAD, reaction, receipt } from "./payloads.ts";
import { repairBrokenSessions } from "./repair.ts";
import { followPeople, readSafetyNumber } from "./safety.ts";
import { createTyping } from "./typing.ts";

/** One-to-one chats. A chat's id is the other person's user id. */
export interface Chats {
    /** Makes the chat if it is new, and brings the person's name and keys up to date. */
    open(userId: string): Promise<void>;
    /** Replaces your reaction; null takes it back. */
    react(
        userId: string,
        messageId: string,
        emoji: null | string,
    ): Promise<void>;
    safetyNumber(userId: string): Promise<SafetyNumber>;
    /** Resolves, with the message's id, once it is safely queued. */
    send(
        userId: string,
        content: SentContent,
        options?: SendOptions,
    ): Promise<string>;
    /** As `send`, and clears the draft. */
    sendText(
        userId: string,
        text: string,
        options?: SendOptions,
    ): Promise<string>;
    typing: Typing;
}

export interface SendOptions {
    /** Clears the draft in the same commit. */
    fromDraft?: boolean;
    replyTo?: string | undefined;
}

export function createChats(
    core: Core,
    directory: Directory,
    pairwise: Pairwise,
    profile: OwnProfile,
    timeline: Timeline,
): Chats {
    const { clock, crypto, identity, lifetime, storage } = core;
    const receiptsOn = (): boolean =>
        profile.state.getState().account?.readReceipts ?? false;

    receiveDirectChats(core, directory, pairwise, profile);
    repairBrokenSessions(core, pairwise);
    followPeople(core, directory);

    timeline.onRead("direct", async (tx, userId, messages) => {
        const wanted = receiptsOn()
            ? messages.filter((read) => read.wantsReceipt)
            : [];
        for (const some of chunk(wanted, IDS_PER_PAYLOAD)) {
            const ids = some.map(({ id }) => id);
            await pairwise.queue(tx, receipt, userId, { ids, state: "read" });
        }
    });

    function refuseIfBlocked(userId: string): void {
        const { blocked } = profile.state.getState();
        if (blocked.some(({ id }) => id === userId))
            throw new ClientError("blocked");
    }

    async function send(
        userId: string,
        content: SentContent,
        { fromDraft, replyTo }: SendOptions = {},
    ): Promise<string> {
        refuseIfBlocked(userId);
        const body = parseInput(chatMessage.schema, {
            content,
            replyTo,
            wantsReceipt: receiptsOn(),
        });
        const id = randomId(crypto);
        await storage.write(async (tx) => {
            await appendMessage(tx, {
                ...body,
                authorId: identity.get().userId,
                conversationId: userId,
                id,
                sentAt: clock.now(),
                state: "sending",
                unread: false,
            });
            await pairwise.queue(tx, chatMessage, userId, body, {
                id,
                tracked: true,
            });
            if (fromDraft) await clearDraft(tx, userId);
        });
        return id;
    }

    return {
        async open(userId) {
            if (userId === identity.get().userId)
                throw new ClientError("own_handle");
            const known = await storage.read((reader) =>
                directory.find(reader, userId),
            );
            const person = known ?? (await directory.refresh(userId));
            await storage.write((tx) =>
                ensureDirectChat(tx, userId, person, clock.now()),
            );
            if (known) lifetime.background(() => directory.refresh(userId));
        },
        async react(userId, messageId, emoji) {
            refuseIfBlocked(userId);
            const ownId = identity.get().userId;
            await storage.write(async (tx) => {
                const message = await findMessage(tx, userId, messageId);
                if (!message) return;
                const earlier = message.reactions?.[ownId]?.at ?? 0;
                const choice = {
                    at: Math.max(clock.now(), earlier + 1),
                    emoji,
                };
                const body = parseInput(reaction.schema, {
                    ...choice,
                    messageId,
                });
                await saveMessages(tx, [
                    { ...message, ...withReaction(message, ownId, choice) },
                ]);
                await pairwise.queue(tx, reaction, userId, body);
            });
        },
        safetyNumber: (userId) => readSafetyNumber(core, directory, userId),
        send,
        sendText: async (userId, text, options) =>
            send(
                userId,
                { kind: "text", text: cleanText(text) },
                { ...options, fromDraft: true },
            ),
        typing: createTyping(core),
    };
}
