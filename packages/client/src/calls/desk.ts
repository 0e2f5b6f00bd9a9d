import { isCallCardSignedBy, sealCallCard } from "@ems/crypto";

import type { Messaging } from "../chats/messaging.ts";
import type { Core } from "../core.ts";
import type { Directory, KnownPerson } from "../devices/directory.ts";
import type { Pairwise } from "../sessions/pairwise.ts";
import type { CallDesk } from "./context.ts";
import type { CallLog } from "./types.ts";

import { ClientError, isTransient } from "../errors.ts";
import { findConversation } from "../timeline/conversations.ts";
import { loadInvitations } from "./invitations.ts";
import { callInvitation, callReport } from "./payloads.ts";

/** Invitations travel as messages do, so only those who can read the chat get a call's key. */
export async function openCallDesk(
    core: Core,
    directory: Directory,
    pairwise: Pairwise,
    messaging: Messaging,
): Promise<CallLog & { desk: CallDesk }> {
    const { clock, crypto, identity, storage } = core;
    const invitations = await loadInvitations(core);

    messaging.onTransport((transport) => {
        transport.on(
            callInvitation,
            (tx, body, { conversationId, from, sentAt }) =>
                invitations.add(tx, { ...body, conversationId, from }, sentAt),
        );
    });
    pairwise.on(callReport, (tx, report, { isOwn, peerId }) =>
        invitations.settle(
            tx,
            isOwn ? report.conversationId : peerId,
            report.callId,
            report.result,
        ),
    );

    const desk: CallDesk = {
        checkCanCall: (conversationId) =>
            storage.read(async (reader) => {
                const transport = await messaging.transportOf(
                    reader,
                    conversationId,
                );
                await transport.checkCanWrite(reader, conversationId);
                const chat = await findConversation(reader, conversationId);
                if (chat?.safetyNumberChanged)
                    throw new ClientError("safety_number_changed");
            }),
        async identify(callId, seat, card) {
            const deviceIn = ({ list }: KnownPerson) =>
                list.devices.find(({ id }) => id === seat.deviceId);
            try {
                const known = await directory.get(seat.userId);
                const person = deviceIn(known)
                    ? known
                    : await directory.refresh(seat.userId);
                const key = deviceIn(person)?.signingKey;
                return key &&
                    isCallCardSignedBy(crypto, key, callId, seat, card)
                    ? person.profile
                    : undefined;
            } catch (error) {
                if (isTransient(error) || core.lifetime.isOver())
                    throw new ClientError("offline");
                return undefined;
            }
        },
        invite: (conversationId, { callId, key }, video) =>
            storage.write(async (tx) => {
                const body = { callId, key: Uint8Array.from(key), video };
                const from = identity.get().userId;
                const transport = await messaging.transportOf(
                    tx,
                    conversationId,
                );
                await invitations.add(
                    tx,
                    { ...body, conversationId, from },
                    clock.now(),
                );
                await transport.broadcast(
                    tx,
                    callInvitation,
                    conversationId,
                    body,
                );
            }),
        makeSeat(secret, publicKey) {
            const own = identity.get();
            const card = sealCallCard(crypto, secret, own, publicKey);
            return { card, deviceId: own.deviceId, userId: own.userId };
        },
        report: (conversationId, callId, result) =>
            storage.write(async (tx) => {
                const chat = await findConversation(tx, conversationId);
                if (!chat) return;
                await invitations.settle(tx, conversationId, callId, result);
                const to =
                    chat.type === "direct"
                        ? conversationId
                        : identity.get().userId;
                await pairwise.queue(tx, callReport, to, {
                    callId,
                    conversationId,
                    result,
                });
            }),
        secretOf: invitations.secretOf,
    };
    return { ...invitations.log, desk };
}
