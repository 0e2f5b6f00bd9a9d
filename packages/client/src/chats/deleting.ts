import type { Context } from "@ems/crypto";

import { context, sign, utf8ToBytes, verify } from "@ems/crypto";
import { ProtocolError } from "@ems/protocol";

import type { Core } from "../core.ts";
import type { Pairwise } from "../sessions/pairwise.ts";
import type { Transaction } from "../storage/storage.ts";
import type { MessageKey } from "../timeline/messages.ts";
import type { Transport, TransportOf } from "./transport.ts";

import { removeCopies } from "../outbox/jobs.ts";
import { isNotice } from "../timeline/content.ts";
import {
    findMessage,
    removeMessage,
    saveMessages,
} from "../timeline/messages.ts";
import { deletedHere, deletion } from "./payloads.ts";
import { addTombstone, removeOldTombstones } from "./tombstones.ts";
import { isInReach } from "./transport.ts";

export interface DeleteActions {
    /** Leaves "Message deleted" on every device. Your own message, or any if you moderate the chat. */
    deleteForEveryone(chatId: string, messageId: string): Promise<void>;
    /** Removes it from all of your own devices. */
    deleteForMe(chatId: string, messageId: string): Promise<void>;
}

export interface Deleting {
    actions: DeleteActions;
    /** Tells every other device to delete it. One that never got it shows nothing. */
    announce(tx: Transaction, key: MessageKey): Promise<void>;
    /** False if this person may not delete it. */
    apply(tx: Transaction, key: MessageKey, userId: string): Promise<boolean>;
    listen(transport: Transport): void;
}

export function createDeleting(
    { clock, crypto, identity, lifetime, outbox, storage }: Core,
    pairwise: Pairwise,
    transportOf: TransportOf,
): Deleting {
    async function cancelSending(
        tx: Transaction,
        key: MessageKey,
    ): Promise<void> {
        await removeCopies(tx.sql, key);
        tx.afterCommit(() => {
            outbox.wake(key.conversationId);
        });
        tx.scrub();
    }

    const apply: Deleting["apply"] = async (tx, key, userId) => {
        const message = await findMessage(tx, key.conversationId, key.id);
        if (!message) {
            const at = clock.now();
            await addTombstone(tx, key, { at, fate: "deleted", userId });
            return true;
        }
        const { authorId, conversationId, id, position, sentAt } = message;
        if (isNotice(message.content)) return true;
        const transport = await transportOf(tx, conversationId);
        const isAllowed =
            userId === authorId ||
            (await transport.moderates(tx, conversationId, userId));
        if (!isAllowed) return false;
        await saveMessages(tx, [
            {
                authorId,
                content: { kind: "deleted" },
                conversationId,
                id,
                position,
                sentAt,
                state: message.state === "received" ? "received" : "sent",
                unread: false,
            },
        ]);
        await cancelSending(tx, key);
        return true;
    };

    const announce: Deleting["announce"] = async (
        tx,
        { conversationId, id },
    ) => {
        const { signing, userId } = identity.get();
        const signature = sign(
            crypto,
            signing.secretKey,
            deletionContext(userId, conversationId),
            utf8ToBytes(id),
        );
        const transport = await transportOf(tx, conversationId);
        await transport.broadcast(tx, deletion, conversationId, {
            messageId: id,
            signature,
        });
    };

    async function hide(tx: Transaction, key: MessageKey): Promise<void> {
        const { userId } = identity.get();
        await removeMessage(tx, key.conversationId, key.id);
        await addTombstone(tx, key, {
            at: clock.now(),
            fate: "hidden",
            userId,
        });
        await cancelSending(tx, key);
    }

    pairwise.on(deletedHere, (tx, { conversationId, messageId }) =>
        hide(tx, { conversationId, id: messageId }),
    );
    lifetime.background(() =>
        storage.write((tx) => removeOldTombstones(tx, clock.now())),
    );

    return {
        actions: {
            deleteForEveryone: (conversationId, id) =>
                storage.write(async (tx) => {
                    const { userId } = identity.get();
                    if (!(await apply(tx, { conversationId, id }, userId))) {
                        throw new ProtocolError(
                            "forbidden",
                            "Only its sender or an admin can delete it",
                        );
                    }
                    await announce(tx, { conversationId, id });
                }),
            deleteForMe: (conversationId, id) =>
                storage.write(async (tx) => {
                    await hide(tx, { conversationId, id });
                    await pairwise.queueForOwnDevices(tx, deletedHere, {
                        conversationId,
                        messageId: id,
                    });
                }),
        },
        announce,
        apply,
        listen(transport) {
            transport.on(deletion, async (tx, body, source) => {
                const { conversationId, from, signingKey, to } = source;
                const { messageId: id, signature } = body;
                const isSigned =
                    signingKey &&
                    verify(
                        crypto,
                        signingKey,
                        deletionContext(from, to),
                        utf8ToBytes(id),
                        signature,
                    );
                const message = await findMessage(tx, conversationId, id);
                if (isSigned && (!message || isInReach(source, message)))
                    await apply(tx, { conversationId, id }, from);
            });
        },
    };
}

function deletionContext(from: string, to: string): Context {
    return context("message-deletion", from, to);
}
