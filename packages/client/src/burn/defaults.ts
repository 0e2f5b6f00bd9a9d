import { randomId } from "@ems/crypto";
import { DAY_MS, parseInput, ProtocolError } from "@ems/protocol";

import type { Source, Transport, TransportOf } from "../chats/transport.ts";
import type { Core } from "../core.ts";
import type { Transaction } from "../storage/storage.ts";
import type { BurnDefault } from "../timeline/conversations.ts";

import { burnDefault } from "../chats/payloads.ts";
import {
    findConversation,
    saveConversation,
} from "../timeline/conversations.ts";
import { appendMessage, findMessage } from "../timeline/messages.ts";

/** Beyond any clock that is merely wrong. A choice dated at the end of time could never be replaced. */
const FURTHEST_AHEAD_MS = 36_500 * DAY_MS;

export interface BurnDefaults {
    listen(transport: Transport): void;
    set: (chatId: string, seconds: null | number) => Promise<void>;
}

/** The timer that a chat's new messages get. Everyone in it shares one, and sees who changed it. */
export function createBurnDefaults(
    { clock, crypto, identity, storage }: Core,
    transportOf: TransportOf,
): BurnDefaults {
    async function apply(
        tx: Transaction,
        choice: BurnDefault,
        {
            conversationId,
            from,
            id,
        }: Pick<Source, "conversationId" | "from" | "id">,
    ): Promise<void> {
        const chat = await findConversation(tx, conversationId);
        if (!chat) return;
        // The later choice wins, and of two at once the shorter, so that devices agree.
        const { at = -1, seconds = null } = chat.burnDefault ?? {};
        const wins =
            choice.at === at
                ? (choice.seconds ?? Infinity) < (seconds ?? Infinity)
                : choice.at > at;
        if (!wins || (await findMessage(tx, conversationId, id))) return;
        await saveConversation(tx, { ...chat, burnDefault: choice });
        await appendMessage(tx, {
            authorId: from,
            content: { kind: "burn-default", seconds: choice.seconds },
            conversationId,
            id,
            sentAt: clock.now(),
            state: "received",
            unread: false,
        });
    }

    return {
        listen(transport) {
            transport.on(burnDefault, async (tx, choice, source) => {
                const { conversationId, from, sentAt } = source;
                if (choice.at > sentAt + FURTHEST_AHEAD_MS) return;
                if (await transport.moderates(tx, conversationId, from))
                    await apply(tx, choice, source);
            });
        },
        set: (chatId, seconds) =>
            storage.write(async (tx) => {
                const { userId } = identity.get();
                const transport = await transportOf(tx, chatId);
                await transport.checkCanWrite(tx, chatId);
                if (!(await transport.moderates(tx, chatId, userId)))
                    throw new ProtocolError("forbidden", "Not an admin");
                const chat = await findConversation(tx, chatId);
                if (seconds === (chat?.burnDefault?.seconds ?? null)) return;
                const earlier = chat?.burnDefault?.at ?? 0;
                const choice = parseInput(burnDefault.schema, {
                    at: Math.max(clock.now(), earlier + 1),
                    seconds,
                });
                await apply(tx, choice, {
                    conversationId: chatId,
                    from: userId,
                    id: randomId(crypto),
                });
                await transport.broadcast(tx, burnDefault, chatId, choice);
            }),
    };
}
