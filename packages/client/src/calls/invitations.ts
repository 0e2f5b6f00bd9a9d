import type { CallSecret } from "@ems/crypto";
import type { CallStatus } from "@ems/protocol";

import { SECOND_MS } from "@ems/protocol";
import { createStore } from "zustand/vanilla";

import type { Core } from "../core.ts";
import type { Transaction } from "../storage/storage.ts";
import type { CallResult } from "./lines.ts";
import type { CallLog, LiveCall } from "./types.ts";

import { ClientError } from "../errors.ts";
import { defineRecords } from "../storage/records.ts";
import { waitFor } from "../support/waiting.ts";
import { findConversation } from "../timeline/conversations.ts";
import { appendMessage, findMessage } from "../timeline/messages.ts";
import { changedCall, currentCall } from "./context.ts";
import { settleLine } from "./lines.ts";

const INVITATION_WAIT_MS = 15 * SECOND_MS;
const WATCH_EVERY_MS = 15 * SECOND_MS;

interface Invitation extends CallSecret {
    conversationId: string;
    from: string;
    video: boolean;
}

/** The keys of calls that may still be joined. Each is deleted once its call is found to be over. */
interface Invitations {
    /** Also writes the call's line. */
    add(tx: Transaction, invitation: Invitation, sentAt: number): Promise<void>;
    log: CallLog;
    secretOf: (conversationId: string, callId: string) => Promise<CallSecret>;
    settle(
        tx: Transaction,
        conversationId: string,
        callId: string,
        result: CallResult,
    ): Promise<void>;
}

const stored = defineRecords<Invitation>("call-invitation");

export async function loadInvitations(core: Core): Promise<Invitations> {
    const { arrivals, clock, connection, identity, lifetime, storage } = core;
    const held = createStore(() => [] as Invitation[]);
    held.setState(await storage.read((reader) => stored.all(reader)), true);
    const state = createStore(() => ({ live: new Map<string, LiveCall>() }));
    const ringTimers = new Map<string, () => void>();

    const settle: Invitations["settle"] = async (tx, ...line) => {
        const missed = await settleLine(tx, ...line);
        if (missed)
            tx.afterCommit(() => {
                arrivals.emit(missed);
            });
    };

    /** The relay's word decides, so an invitation that comes late is a missed call whatever the clocks say. */
    async function review(conversationId: string): Promise<void> {
        const here = held
            .getState()
            .filter((each) => each.conversationId === conversationId);
        if (here.length === 0) return;
        const status = await currentCall(connection, {
            conversationId,
            type: "call.look",
        });
        const live = here.find(
            ({ callId }) => callId === status?.id && status.seats.length > 0,
        );
        await storage.write(async (tx) => {
            for (const invitation of here) {
                const { callId, from } = invitation;
                const own = callId === status?.id ? status : undefined;
                const result = resultSoFar(own, from === identity.get().userId);
                if (result) await settle(tx, conversationId, callId, result);
                if (invitation !== live) await stored.delete(tx, callId);
            }
        });
        held.setState(
            (all) =>
                all.filter((each) => each === live || !here.includes(each)),
            true,
        );

        const next = new Map(state.getState().live);
        if (live && status)
            next.set(conversationId, { status, video: live.video });
        else next.delete(conversationId);
        state.setState({ live: next });

        ringTimers.get(conversationId)?.();
        ringTimers.delete(conversationId);
        if (status?.ringMs)
            ringTimers.set(
                conversationId,
                lifetime.after(status.ringMs, () => review(conversationId)),
            );
    }

    function reviewSoon(conversationId: string | undefined): void {
        if (conversationId) lifetime.background(() => review(conversationId));
    }

    lifetime.onEnd(
        connection.onEvent((event) => {
            reviewSoon(changedCall(event));
        }),
    );
    lifetime.onEnd(
        connection.onOpen(() => {
            for (const { conversationId } of held.getState())
                reviewSoon(conversationId);
        }),
    );

    return {
        async add(tx, invitation, sentAt) {
            const { callId, conversationId, from, video } = invitation;
            if (!(await findConversation(tx, conversationId))) return;
            if (await findMessage(tx, conversationId, callId)) return;
            if (await stored.get(tx, callId)) return;
            const isOwn = from === identity.get().userId;
            await stored.put(tx, callId, invitation);
            await appendMessage(tx, {
                authorId: from,
                content: { isOwn, kind: "call", video },
                conversationId,
                id: callId,
                sentAt: Math.min(sentAt, clock.now()),
                state: isOwn ? "sent" : "received",
                unread: false,
            });
            tx.afterCommit(() => {
                held.setState((all) => [...all, invitation], true);
                reviewSoon(conversationId);
            });
        },
        log: {
            state,
            watch(conversationId) {
                let cancel: () => void;
                (function again(): void {
                    reviewSoon(conversationId);
                    cancel = lifetime.after(WATCH_EVERY_MS, again);
                })();
                return () => {
                    cancel();
                };
            },
        },
        async secretOf(conversationId, callId) {
            const invitation = await waitFor(
                held,
                (all) => all.find((each) => each.callId === callId),
                lifetime,
                INVITATION_WAIT_MS,
            );
            // The relay names the call, and must not get to choose who is on the other end.
            if (invitation?.conversationId !== conversationId)
                throw new ClientError("call_key_missing");
            return { callId, key: Uint8Array.from(invitation.key) };
        },
        settle,
    };
}

/** What the relay can tell of a call. Those who were in it send a fuller result when they leave. */
function resultSoFar(
    status: CallStatus | undefined,
    isOwn: boolean,
): CallResult | undefined {
    if (status?.reply) return { outcome: status.reply };
    if (!status?.seats.length) return { outcome: "missed" };
    const canBeTaken = isOwn || status.isGroup || status.ringMs > 0;
    return canBeTaken ? undefined : { outcome: "missed" };
}
