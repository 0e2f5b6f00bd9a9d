import { pack } from "@ems/crypto";
import { isVoid } from "@ems/protocol";

import type { Core } from "../core.ts";
import type { Pairwise } from "../sessions/pairwise.ts";
import type { Replicas } from "./replicas.ts";
import type { Inlet } from "./transport.ts";

import { chatMessage, reaction } from "../chats/payloads.ts";
import { bodyToResend, keptBodyOf } from "../chats/repair.ts";
import { senderDevice } from "../devices/directory.ts";
import { findKept } from "../sessions/kept.ts";
import { findMessage, findMessages } from "../timeline/messages.ts";
import {
    keyWanted,
    resentEvent,
    resentMessage,
    senderKey,
} from "./payloads.ts";
import { holdersIn, missedIn, ownChains, rosterOf } from "./records.ts";
import { isMember } from "./replicas.ts";

/** A key that went over a broken session is given again, with the messages that it would have opened. */
export function repairLostKeys(
    core: Core,
    pairwise: Pairwise,
    replicas: Replicas,
    inlet: Inlet,
): void {
    pairwise.on(
        keyWanted,
        async (tx, { groupId, ids }, { envelope, sender }) => {
            const { from, fromDevice: onlyDevice } = envelope;
            const replica = replicas.get(groupId);
            if (!isMember(replica) || sender.former) return;
            const own = await ownChains.get(tx, groupId);
            const member = (await rosterOf(groupId).get(tx, from))?.checked;
            if (!own || !member || isVoid(replica.charter, member.admission))
                return;
            // Asking must not be a way in: only a device that the chain was for gets it again.
            const holder = `${member.admission.hash}/${onlyDevice}`;
            const batches = await holdersIn(groupId).all(tx);
            if (!batches.some(({ holders }) => holders.includes(holder)))
                return;
            await pairwise.queue(
                tx,
                senderKey,
                from,
                { chain: own.chain, groupId },
                { onlyDevice },
            );
            const since = Math.max(
                member.knownSince,
                sender.knownSince[onlyDevice] ?? Infinity,
            );
            for (const message of await findMessages(tx, groupId, ids)) {
                const body = bodyToResend(core, message, since);
                if (body)
                    await pairwise.queue(
                        tx,
                        resentMessage,
                        from,
                        { body, groupId },
                        { copyOf: message, id: message.id, onlyDevice },
                    );
            }
            for (const kept of await findKept(tx, groupId, ids)) {
                const { at, id, name } = kept;
                const body = await keptBodyOf(core, tx, kept);
                if (!body || (name === reaction.name && at < since)) continue;
                await pairwise.queue(
                    tx,
                    resentEvent,
                    from,
                    { body, groupId, name },
                    { id, onlyDevice },
                );
            }
        },
    );

    pairwise.on(
        resentEvent,
        async (tx, { body, groupId, name }, { envelope, sender }) => {
            const { from, fromDevice, id } = envelope;
            const sentAt = await missedIn(groupId).get(tx, `${from}/${id}`);
            if (sentAt === undefined || sender.former) return;
            await missedIn(groupId).delete(tx, `${from}/${id}`);
            const signingKey = senderDevice(sender, fromDevice)?.signingKey;
            await inlet.take(
                tx,
                { plaintext: pack([name, body]), shows: false },
                {
                    conversationId: groupId,
                    from,
                    id,
                    sentAt,
                    signingKey,
                    to: groupId,
                },
            );
        },
    );

    pairwise.on(
        resentMessage,
        async (tx, { body, groupId }, { envelope, sender }) => {
            const { from, id } = envelope;
            const gap = await findMessage(tx, groupId, id);
            if (
                gap?.content.kind !== "undecryptable" ||
                gap.authorId !== from ||
                sender.former
            )
                return;
            const source = {
                conversationId: groupId,
                from,
                id,
                sentAt: gap.sentAt,
                signingKey: undefined,
                to: groupId,
            };
            await inlet.take(
                tx,
                { plaintext: pack([chatMessage.name, body]), shows: true },
                source,
            );
        },
    );
}
