import type { z } from "zod";

import { LIMITS, MINUTE_MS } from "@ems/protocol";
import { chunk } from "es-toolkit";

import type { Core } from "../core.ts";
import type { Kept } from "../sessions/kept.ts";
import type { Origin, Pairwise } from "../sessions/pairwise.ts";
import type { PayloadKind } from "../sessions/payloads.ts";
import type { Reader, Transaction } from "../storage/storage.ts";
import type { Message } from "../timeline/messages.ts";

import { findKept } from "../sessions/kept.ts";
import { sentContentSchema } from "../timeline/content.ts";
import { findMessage } from "../timeline/messages.ts";
import {
    burnDefault,
    burnStarted,
    chatMessage,
    deletedHere,
    deletion,
    IDS_PER_PAYLOAD,
    reaction,
    receipt,
    resendRequest,
    screenshot,
} from "./payloads.ts";

// Two devices that can never read each other would otherwise trade new sessions for ever.
const RESET_INTERVAL_MS = MINUTE_MS;

/** What someone did with a message. Like the message, it is only for the devices of its time. */
const PRIVATE_KINDS: PayloadKind<unknown>[] = [reaction, receipt, screenshot];

const KEPT_KINDS: PayloadKind<unknown>[] = [
    burnDefault,
    burnStarted,
    deletedHere,
    deletion,
    ...PRIVATE_KINDS,
];

interface Breakage {
    messages: { chatId: string; id: string }[];
    userId: string;
}

/** Only for a device that it was written for: asking must not be a way to fetch history. */
export function bodyToResend(
    { clock, identity }: Core,
    message: Message,
    deviceKnownSince: number,
): undefined | z.infer<typeof chatMessage.schema> {
    const {
        authorId,
        burnAfterSec,
        proof,
        relayedAt = -Infinity,
        replyTo,
        wantsReceipt = false,
    } = message;
    const { data: content } = sentContentSchema.safeParse(message.content);
    const isOwed =
        authorId === identity.get().userId &&
        deviceKnownSince <= relayedAt &&
        clock.now() - relayedAt < LIMITS.relayRetentionMs;
    return content && isOwed
        ? { burnAfterSec, content, proof, replyTo, wantsReceipt }
        : undefined;
}

/** A reaction is read from its message as it is now, so that none outlives a deletion. */
export async function keptBodyOf(
    { identity }: Core,
    reader: Reader,
    { body, name, to }: Kept,
): Promise<unknown> {
    if (name !== reaction.name) return body;
    const { messageId } = reaction.schema.parse(body);
    const message = await findMessage(reader, to, messageId);
    const choice = message?.reactions?.[identity.get().userId];
    return choice && { ...choice, messageId };
}

/** When envelopes do not open, starts a new session and has their sender send them again. */
export function repairBrokenSessions(core: Core, pairwise: Pairwise): void {
    const { clock } = core;
    const breakages = new WeakMap<Transaction, Map<string, Breakage>>();
    const lastReset = new Map<string, number>();

    pairwise.onUnreadable(async (tx, reason, { envelope, peerId }) => {
        if (reason !== "undecryptable") return;
        const { from, fromDevice, id, type } = envelope;
        const known = await findMessage(tx, peerId, id);
        // A copy of something that was already read is the relay repeating itself.
        if (known && known.content.kind !== "undecryptable") return;
        const byDevice = breakages.get(tx) ?? new Map<string, Breakage>();
        const breakage = byDevice.get(fromDevice) ?? {
            messages: [],
            userId: from,
        };
        // Asking for a lost request could go on for ever.
        if (type !== resendRequest.type)
            breakage.messages.push({ chatId: peerId, id });
        breakages.set(tx, byDevice.set(fromDevice, breakage));
    });

    pairwise.afterBatch(async (tx) => {
        for (const [onlyDevice, { messages, userId }] of breakages.get(tx) ??
            []) {
            const sinceReset =
                clock.now() - (lastReset.get(onlyDevice) ?? -Infinity);
            const reset = Math.abs(sinceReset) >= RESET_INTERVAL_MS;
            if (reset)
                tx.afterCommit(() => lastReset.set(onlyDevice, clock.now()));
            const requests = chunk(messages, IDS_PER_PAYLOAD / 2);
            if (reset && requests.length === 0) requests.push([]);
            for (const [index, some] of requests.entries()) {
                await pairwise.queue(
                    tx,
                    resendRequest,
                    userId,
                    { messages: some },
                    { freshSession: reset && index === 0, onlyDevice },
                );
            }
        }
    });

    async function resend(
        tx: Transaction,
        chatId: string,
        id: string,
        { envelope, sender }: Origin,
    ): Promise<void> {
        const knownSince = sender.knownSince[envelope.fromDevice] ?? Infinity;
        const [kept] = await findKept(tx, chatId, [id]);
        const kind = KEPT_KINDS.find(({ name }) => name === kept?.name);
        if (
            kept &&
            kind &&
            PRIVATE_KINDS.includes(kind) &&
            kept.at < knownSince
        )
            return;
        const keptBody = kept && (await keptBodyOf(core, tx, kept));
        if (kind && keptBody)
            return pairwise.queue(tx, kind, chatId, keptBody, {
                id,
                onlyDevice: envelope.fromDevice,
            });
        const message = await findMessage(tx, chatId, id);
        const body = message && bodyToResend(core, message, knownSince);
        if (!body) return;
        await pairwise.queue(tx, chatMessage, chatId, body, {
            copyOf: message,
            id,
            onlyDevice: envelope.fromDevice,
        });
    }

    pairwise.on(resendRequest, async (tx, { messages }, origin) => {
        for (const { chatId, id } of messages) {
            await resend(tx, origin.isOwn ? chatId : origin.peerId, id, origin);
        }
    });
}
