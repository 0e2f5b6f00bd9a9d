import { randomId } from "@ems/crypto";
import { businessRoutes, parseInput } from "@ems/protocol";
import { createStore } from "zustand/vanilla";

import type { Core } from "../core.ts";
import type { Pairwise } from "../sessions/pairwise.ts";
import type { Transaction } from "../storage/storage.ts";
import type { ReadonlyStore } from "../support/store.ts";
import type { CaseLine } from "./payloads.ts";

import { defineRecords } from "../storage/records.ts";
import { cleanText } from "../timeline/content.ts";
import {
    caseChanged,
    lineAdded,
    lineRemoved,
    LINES_PER_CASE,
    operatorMoved,
    operatorWrote,
} from "./payloads.ts";

/** A customer's chat with the bot, which the bot copies to its owner until it is handed back. */
export interface Case extends CaseKey {
    handle: string;
    /** Oldest first. A reply is `pending` until the bot has passed it on. */
    lines: (CaseLine & { pending?: boolean })[];
    name: string;
    status: "taken" | "waiting";
}

export interface Inbox {
    /** The bot answers again, and the copy of the chat is deleted. */
    handBack(key: CaseKey): Promise<void>;
    reply(key: CaseKey, text: string): Promise<void>;
    /** `botId` is whoever sent a case. Until the server has been asked, that may be a stranger. */
    state: ReadonlyStore<{ cases: readonly Case[] }>;
    takeOver(key: CaseKey): Promise<void>;
}

interface CaseKey {
    botId: string;
    customerId: string;
}

const stored = defineRecords<Case>("support-case");

export async function loadInbox(
    { clock, connection, crypto, http, lifetime, storage }: Core,
    pairwise: Pairwise,
): Promise<Inbox> {
    const saved = await storage.read((reader) => stored.all(reader));
    const state = createStore(() => ({ cases: saved }));

    /** `next` returns nothing to remove the case. */
    async function change(
        tx: Transaction,
        key: CaseKey,
        next: (before: Case | undefined) => Case | undefined,
    ): Promise<void> {
        const id = idOf(key);
        const before = await stored.get(tx, id);
        const after = next(before);
        await (after ? stored.put(tx, id, after) : stored.delete(tx, id));
        if ((after?.lines.length ?? 0) < (before?.lines.length ?? 0))
            tx.scrub();
        tx.afterCommit(() => {
            const others = state
                .getState()
                .cases.filter((other) => idOf(other) !== id);
            state.setState({ cases: after ? [...others, after] : others });
        });
    }

    const dropStrangers = lifetime.coalesce(async () => {
        const { cases } = state.getState();
        if (cases.length === 0) return;
        const { bot } = await http.call(businessRoutes.bot, {});
        await storage.write(async (tx) => {
            for (const key of cases) {
                if (key.botId !== bot?.id)
                    await change(tx, key, () => undefined);
            }
        });
    });
    lifetime.onEnd(connection.onOpen(dropStrangers));

    pairwise.on(
        caseChanged,
        async (tx, { status, ...who }, { peerId: botId }) => {
            await change(tx, { ...who, botId }, (before) =>
                status === "closed"
                    ? undefined
                    : { ...who, botId, lines: before?.lines ?? [], status },
            );
            tx.afterCommit(dropStrangers);
        },
    );
    pairwise.on(lineAdded, (tx, { customerId, line }, { peerId: botId }) =>
        change(
            tx,
            { botId, customerId },
            (before) => before && withLine(before, line),
        ),
    );
    pairwise.on(lineRemoved, (tx, { customerId, id }, { peerId: botId }) =>
        change(
            tx,
            { botId, customerId },
            (before) => before && withoutLine(before, id),
        ),
    );

    return {
        handBack: ({ botId, customerId }) =>
            storage.write(async (tx) => {
                await change(tx, { botId, customerId }, () => undefined);
                await pairwise.queue(tx, operatorMoved, botId, {
                    customerId,
                    move: "hand-back",
                });
            }),
        reply: ({ botId, customerId }, typed) =>
            storage.write(async (tx) => {
                const body = parseInput(operatorWrote.schema, {
                    customerId,
                    id: randomId(crypto),
                    text: cleanText(typed),
                });
                await change(
                    tx,
                    { botId, customerId },
                    (before) =>
                        before &&
                        withLine(before, {
                            at: clock.now(),
                            from: "operator",
                            id: body.id,
                            kind: "text",
                            pending: true,
                            position: Number.MAX_SAFE_INTEGER,
                            text: body.text,
                        }),
                );
                await pairwise.queue(tx, operatorWrote, botId, body);
            }),
        state,
        takeOver: ({ botId, customerId }) =>
            storage.write(async (tx) => {
                await change(
                    tx,
                    { botId, customerId },
                    (before) => before && { ...before, status: "taken" },
                );
                await pairwise.queue(tx, operatorMoved, botId, {
                    customerId,
                    move: "take-over",
                });
            }),
    };
}

function idOf({ botId, customerId }: CaseKey): string {
    return `${botId}/${customerId}`;
}

function withLine(before: Case, line: Case["lines"][number]): Case {
    const lines = [...withoutLine(before, line.id).lines, line]
        .sort((a, b) => a.position - b.position)
        .slice(-LINES_PER_CASE);
    return { ...before, lines };
}

function withoutLine(before: Case, id: string): Case {
    return { ...before, lines: before.lines.filter((line) => line.id !== id) };
}
