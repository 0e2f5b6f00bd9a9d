import { SECOND_MS } from "@ems/protocol";

import type { Notes } from "../chats/notes.ts";
import type { Core } from "../core.ts";
import type { Transaction } from "../storage/storage.ts";
import type { Message, MessageKey } from "../timeline/messages.ts";

import { burnStarted, screenshot } from "../chats/payloads.ts";
import { addTombstone } from "../chats/tombstones.ts";
import {
    appendMessage,
    findMessage,
    findMessages,
    saveMessages,
} from "../timeline/messages.ts";
import { isUnopened } from "./timers.ts";

export interface BurnActions {
    /** Tells the senders of those of these messages that were open and burning. */
    reportScreenshot(chatId: string, messageIds: string[]): Promise<void>;
    /** The user opens these messages. Those that burn start their timers, here and for the sender. */
    reveal(chatId: string, messageIds: string[]): Promise<void>;
}

export interface Burning {
    actions: BurnActions;
    /** This person opened it at that time. */
    start(
        tx: Transaction,
        key: MessageKey,
        userId: string,
        at: number,
    ): Promise<void>;
}

export function createBurning(
    { arrivals, burner, clock, identity, lifetime, storage }: Core,
    notes: Notes,
): Burning {
    const isOwn = ({ authorId }: Message): boolean =>
        authorId === identity.get().userId;

    const start: Burning["start"] = async (tx, key, userId, at) => {
        await burner.prepare(tx);
        const message = await findMessage(tx, key.conversationId, key.id);
        if (!message || message.content.kind === "undecryptable")
            return addTombstone(tx, key, { at, fate: "opened", userId });
        // A reader's copy runs on their own timer, and the sender's from the first reading.
        const isReader = userId === identity.get().userId;
        const { burnAfterSec, burnAt = Infinity } = message;
        if (burnAfterSec === undefined || isReader === isOwn(message)) return;
        const deadline = Math.min(burnAt, at + burnAfterSec * SECOND_MS);
        await (deadline > clock.now()
            ? saveMessages(tx, [{ ...message, burnAt: deadline }])
            : burner.burnNow(tx, key));
    };

    notes.on(burnStarted, async (tx, note, { envelope }) => {
        const { conversationId, ids } = note;
        // No clock that is wrong can make it last longer.
        const at = Math.min(note.at, envelope.sentAt, clock.now());
        for (const id of ids)
            await start(tx, { conversationId, id }, envelope.from, at);
    });

    notes.on(screenshot, async (tx, { conversationId, ids }, { envelope }) => {
        const pictured = await findMessages(tx, conversationId, ids);
        const isRepeat = await findMessage(tx, conversationId, envelope.id);
        if (isRepeat || !pictured.some(isOwn)) return;
        const notice = await appendMessage(tx, {
            authorId: envelope.from,
            content: { kind: "screenshot" },
            conversationId,
            id: envelope.id,
            sentAt: Math.min(envelope.sentAt, clock.now()),
            state: "received",
            unread: true,
        });
        tx.afterCommit(() => {
            arrivals.emit(notice);
        });
    });

    lifetime.onEnd(
        burner.onBurned((keys) => {
            lifetime.background(() =>
                storage.write((tx) => {
                    for (const { conversationId, id } of keys)
                        tx.touch(conversationId, id);
                    return Promise.resolve();
                }),
            );
        }),
    );

    return {
        actions: {
            reportScreenshot: (chatId, ids) =>
                storage.write(async (tx) => {
                    const open = (await findMessages(tx, chatId, ids)).filter(
                        (shown) => !isOwn(shown) && shown.burnAt !== undefined,
                    );
                    await notes.tellAuthors(tx, screenshot, chatId, open, {});
                }),
            reveal: (chatId, ids) =>
                storage.write(async (tx) => {
                    const { userId } = identity.get();
                    const at = clock.now();
                    const waiting = await findMessages(tx, chatId, ids);
                    const opened = waiting.filter(isUnopened);
                    for (const key of opened) await start(tx, key, userId, at);
                    // Your other devices are told as if they had written it.
                    const copies = opened.map(({ id }) => ({
                        authorId: userId,
                        id,
                    }));
                    await notes.tellAuthors(
                        tx,
                        burnStarted,
                        chatId,
                        [...opened, ...copies],
                        { at },
                    );
                }),
        },
        start,
    };
}
