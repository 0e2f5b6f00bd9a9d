import type { GroupMessage, GroupPage } from "@ems/protocol";

import { CryptoError, decryptFromSender } from "@ems/crypto";
import { groupBy } from "es-toolkit";

import type { Core } from "../core.ts";
import type { Directory, KnownPerson } from "../devices/directory.ts";
import type { Pairwise } from "../sessions/pairwise.ts";
import type { Transaction } from "../storage/storage.ts";
import type { Admissions } from "./admissions.ts";
import type { Replica, Replicas } from "./replicas.ts";
import type { Inlet } from "./transport.ts";

import { senderDevice } from "../devices/directory.ts";
import { ClientError } from "../errors.ts";
import { findSenders } from "../sessions/senders.ts";
import { mapInSteps } from "../support/steps.ts";
import { admissionFor } from "./admissions.ts";
import { noteKeyChange } from "./key-changes.ts";
import { keyWanted, messageContext, senderKey } from "./payloads.ts";
import { chainsIn, missedIn } from "./records.ts";
import { watchStrayKeys } from "./stray-keys.ts";

/** One for each removal that a device slept through, from one sender. */
const MOST_CHAINS = 1000;
const MAILBOX_WAIT = { stepMs: 10, steps: 1000 };

/** Opens a page's messages, and commits them with the chains and the cursor. */
export type TakeMessages = (replica: Replica, page: GroupPage) => Promise<void>;

interface IntakeParts {
    admissions: Admissions;
    directory: Directory;
    inlet: Inlet;
    pairwise: Pairwise;
    replicas: Replicas;
}

interface Vetted extends GroupMessage {
    sender: KnownPerson;
    signingKey: Uint8Array;
}

export function createIntake(
    core: Core,
    { admissions, directory, inlet, pairwise, replicas }: IntakeParts,
): TakeMessages {
    const { crypto, lifetime, storage } = core;

    const noteKey = watchStrayKeys(core, replicas);

    pairwise.on(senderKey, async (tx, { chain, groupId }, { envelope }) => {
        await noteKey(tx, groupId, envelope.id);
        const id = `${envelope.from}/${envelope.fromDevice}`;
        const chains = (await chainsIn(groupId).get(tx, id)) ?? [];
        if (chains.some((known) => known.id === chain.id)) return;
        await chainsIn(groupId).put(
            tx,
            id,
            [...chains, chain].slice(-MOST_CHAINS),
        );
    });

    /** Keys come by the mailbox, which may be a moment behind. */
    async function awaitKeys(mailboxSeq: number): Promise<void> {
        for (let step = 0; pairwise.mailboxCursor() < mailboxSeq; step += 1) {
            if (step === MAILBOX_WAIT.steps) throw new ClientError("timeout");
            await lifetime.sleep(MAILBOX_WAIT.stepMs);
        }
    }

    /** Leaves out whatever is not from a device of an admitted member. */
    async function vet(
        { charter }: Replica,
        messages: GroupMessage[],
    ): Promise<Vetted[]> {
        const senders = await findSenders(core, directory, messages);
        const claims = await mapInSteps(messages, (message) => {
            const sender = senders.get(message.from);
            const signingKey =
                sender && senderDevice(sender, message.fromDevice)?.signingKey;
            if (!signingKey) return [];
            // What a device wrote before its owner started fresh was admitted under the former key.
            const isFormer = sender.former?.some(
                (device) => device.signingKey === signingKey,
            );
            const admission = admissionFor(
                core,
                charter.id,
                message.admission,
                {
                    accountKey: isFormer ? undefined : sender.accountKey,
                    userId: message.from,
                },
            );
            return [{ admission, vetted: { ...message, sender, signingKey } }];
        });
        const honoured = await admissions.honoured(
            charter,
            claims.flat(),
            ({ admission }) => admission,
        );
        return honoured.map(({ vetted }) => vetted);
    }

    async function open(
        tx: Transaction,
        groupId: string,
        message: Vetted,
    ): Promise<Uint8Array | undefined> {
        const { ciphertext, from, fromDevice, signingKey } = message;
        const id = `${from}/${fromDevice}`;
        const known = (await chainsIn(groupId).get(tx, id)) ?? [];
        try {
            const { chains, plaintext } = decryptFromSender(
                crypto,
                known,
                signingKey,
                messageContext(groupId, message),
                ciphertext,
            );
            await chainsIn(groupId).put(tx, id, chains);
            return plaintext;
        } catch (error) {
            if (error instanceof CryptoError) return undefined;
            throw error;
        }
    }

    async function askForKeys(
        tx: Transaction,
        groupId: string,
        unopened: Vetted[],
    ): Promise<void> {
        for (const theirs of Object.values(
            groupBy(unopened, ({ fromDevice }) => fromDevice),
        )) {
            const [first] = theirs;
            const ids = theirs.map(({ id }) => id);
            if (first)
                await pairwise.queue(
                    tx,
                    keyWanted,
                    first.from,
                    { groupId, ids },
                    { onlyDevice: first.fromDevice },
                );
        }
    }

    return async (replica, { mailboxSeq, messages, through }) => {
        const groupId = replica.charter.id;
        const vetted = await vet(replica, messages);
        if (vetted.length > 0) await awaitKeys(mailboxSeq);
        await storage.write(async (tx) => {
            const unopened: Vetted[] = [];
            for (const message of vetted) {
                const { from, hint, id, sender, sentAt, signingKey } = message;
                const plaintext = await open(tx, groupId, message);
                if (!plaintext) unopened.push(message);
                if (!plaintext && hint !== "notify")
                    await missedIn(groupId).put(tx, `${from}/${id}`, sentAt);
                await noteKeyChange(core, tx, groupId, sender);
                const source = {
                    conversationId: groupId,
                    from,
                    id,
                    sentAt,
                    signingKey,
                    to: groupId,
                };
                await inlet.take(
                    tx,
                    { plaintext, shows: hint === "notify" },
                    source,
                );
            }
            await askForKeys(tx, groupId, unopened);
            await inlet.endBatch(tx);
            await replicas.save(tx, { ...replica, seq: through });
        });
    };
}
