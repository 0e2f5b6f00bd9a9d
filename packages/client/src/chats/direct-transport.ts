import { ProtocolError } from "@ems/protocol";

import type { Core } from "../core.ts";
import type { Directory } from "../devices/directory.ts";
import type { OwnProfile } from "../profiles/own-profile.ts";
import type { Origin, Pairwise } from "../sessions/pairwise.ts";
import type { Transaction } from "../storage/storage.ts";
import type { Source, Transport } from "./transport.ts";

import { callInvitation } from "../calls/payloads.ts";
import { senderDevice } from "../devices/directory.ts";
import { ClientError } from "../errors.ts";
import { findConversation } from "../timeline/conversations.ts";
import { ensureDirectChat, refreshPerson } from "./direct-chat.ts";
import { burnDefault, chatMessage } from "./payloads.ts";
import { isFromUnacceptedKey } from "./safety.ts";

/** The payloads that leave a line in the timeline, and so begin a chat. */
const OPENERS = [chatMessage.name, burnDefault.name, callInvitation.name];

/** Two people, over their sessions. Either may delete anything. */
export function createDirectTransport(
    { identity, lifetime }: Core,
    directory: Directory,
    pairwise: Pairwise,
    profile: OwnProfile,
): Transport {
    const hasBlocked = (userId: string): boolean =>
        profile.state.getState().blocked.some(({ id }) => id === userId);

    async function admit(
        tx: Transaction,
        origin: Origin,
        opensChat: boolean,
    ): Promise<Source | undefined> {
        const { envelope, isOwn, peerId, sender } = origin;
        const { from, fromDevice, id, sentAt, to } = envelope;
        if (peerId === identity.get().userId) return;
        if (!isOwn && hasBlocked(peerId)) return;
        const chat = await findConversation(tx, peerId);
        if (chat && chat.type !== "direct") return;
        if (!chat && opensChat) {
            const person = await directory.find(tx, peerId);
            await ensureDirectChat(tx, peerId, person, 0);
            tx.afterCommit(() => {
                if (!person)
                    lifetime.background(() => refreshPerson(directory, peerId));
            });
        }
        const signingKey = senderDevice(sender, fromDevice)?.signingKey;
        const reach = isFromUnacceptedKey(origin)
            ? chat?.keyChangePosition
            : undefined;
        return {
            conversationId: peerId,
            from,
            id,
            reach,
            sentAt,
            signingKey,
            to,
        };
    }

    return {
        afterBatch(listener) {
            pairwise.afterBatch(listener);
        },
        broadcast: (tx, kind, userId, body, id) =>
            pairwise.queue(
                tx,
                kind,
                userId,
                body,
                id ? { id, tracked: true } : {},
            ),
        async checkCanWrite(reader, userId) {
            if (hasBlocked(userId)) throw new ClientError("blocked");
            if ((await findConversation(reader, userId))?.accountDeleted)
                throw new ProtocolError("account_deleted", "Nobody is there");
        },
        hasReceipts: () => Promise.resolve(true),
        moderates: () => Promise.resolve(true),
        on(kind, receiver) {
            pairwise.on(kind, async (tx, body, origin) => {
                const source = await admit(
                    tx,
                    origin,
                    OPENERS.includes(kind.name),
                );
                if (source) await receiver(tx, body, source);
            });
        },
        onUnreadable(receiver) {
            pairwise.onUnreadable(async (tx, reason, origin) => {
                if (origin.envelope.hint !== "notify") return;
                const source = await admit(tx, origin, true);
                if (source) await receiver(tx, reason, source);
            });
        },
    };
}
