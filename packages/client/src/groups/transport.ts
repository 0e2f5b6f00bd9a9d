import { pack, randomId, toBase64 } from "@ems/crypto";
import { checkInput, GROUP_LIMITS, may } from "@ems/protocol";

import type { Receiver, Transport } from "../chats/transport.ts";
import type { Core } from "../core.ts";
import type { Directory } from "../devices/directory.ts";
import type { Courier } from "../outbox/courier.ts";
import type { Pairwise } from "../sessions/pairwise.ts";
import type { Transaction } from "../storage/storage.ts";
import type { GroupParcel } from "./courier.ts";
import type { Replicas } from "./replicas.ts";

import { keep } from "../sessions/kept.ts";
import { readPlaintext } from "../sessions/payloads.ts";
import { adminKeyOf, requireMember } from "./replicas.ts";

export const MODERATE = { own: false, type: "deletePost" } as const;

/** The other end of the transport: where what has been opened goes in. */
export interface Inlet {
    endBatch(tx: Transaction): Promise<void>;
    /** `shows` is whether something that cannot be read should leave a line in the timeline. */
    take: Receiver<{ plaintext: Uint8Array | undefined; shows: boolean }>;
}

type Unreadable = Parameters<Transport["onUnreadable"]>[0];

/** Many people, on sender keys. Only an admin may delete what someone else wrote. */
export function createGroupTransport(
    { clock, crypto, identity, outbox }: Core,
    directory: Directory,
    pairwise: Pairwise,
    replicas: Replicas,
    courier: Courier<GroupParcel>,
): { inlet: Inlet; transport: Transport } {
    const enqueue = outbox.register(courier);
    const batchListeners: Inlet["endBatch"][] = [];
    const unreadableReceivers: Unreadable[] = [];
    /** Each resolves with whether it could read the body. */
    const receivers = new Map<
        string | undefined,
        (...taken: Parameters<Receiver<unknown>>) => Promise<boolean>
    >();

    return {
        inlet: {
            async endBatch(tx) {
                for (const listener of batchListeners) await listener(tx);
            },
            async take(tx, { plaintext, shows }, source) {
                const [name, body] = plaintext ? readPlaintext(plaintext) : [];
                if ((await receivers.get(name)?.(tx, body, source)) || !shows)
                    return;
                for (const receiver of unreadableReceivers)
                    await receiver(
                        tx,
                        plaintext ? "unsupported" : "undecryptable",
                        source,
                    );
            },
        },
        transport: {
            afterBatch(listener) {
                batchListeners.push(listener);
                // A message that is sent again comes over a session.
                pairwise.afterBatch(listener);
            },
            async broadcast(tx, kind, to, body, messageId) {
                const { hint, name } = kind;
                const id = messageId ?? randomId(crypto);
                await keep(tx, kind, { at: clock.now(), body, id, to });
                await enqueue(tx, {
                    conversationId: to,
                    messageId,
                    payload: { hint, id, plaintext: pack([name, body]) },
                });
            },
            checkCanWrite(_, groupId) {
                requireMember(replicas, groupId);
                return Promise.resolve();
            },
            hasReceipts: (_, groupId) =>
                Promise.resolve(
                    (replicas.get(groupId)?.memberCount ?? Infinity) <=
                        GROUP_LIMITS.smallGroup,
                ),
            async moderates(reader, groupId, userId) {
                const replica = replicas.get(groupId);
                if (!replica) return false;
                if (userId === identity.get().userId)
                    return may(replica.charter, replica.memberKey, MODERATE);
                const person = await directory.find(reader, userId);
                return may(
                    replica.charter,
                    adminKeyOf(
                        replica,
                        userId,
                        person && toBase64(person.accountKey),
                    ),
                    MODERATE,
                );
            },
            on({ name, schema }, receiver) {
                receivers.set(name, async (tx, unchecked, source) => {
                    const body = checkInput(schema, unchecked);
                    if (body.success) await receiver(tx, body.data, source);
                    return body.success;
                });
            },
            onUnreadable: (receiver) => unreadableReceivers.push(receiver),
        },
    };
}
