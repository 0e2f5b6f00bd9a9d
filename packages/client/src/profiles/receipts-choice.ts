import { timeSchema } from "@ems/protocol";
import { z } from "zod";
import { createStore } from "zustand/vanilla";

import type { Core } from "../core.ts";
import type { Pairwise } from "../sessions/pairwise.ts";
import type { Transaction } from "../storage/storage.ts";
import type { ReadonlyStore } from "../support/store.ts";

import { definePayload, OWN_DEVICES_ONLY } from "../sessions/payloads.ts";
import { defineSingleRecord } from "../storage/records.ts";

/** What the user last chose for read receipts, as their own devices tell it, and never the relay. */
export interface ReceiptsChoice {
    choose(on: boolean): Promise<void>;
    fetchFromOwnDevices(): Promise<void>;
    state: ReadonlyStore<Choice>;
}

const chosen = definePayload(
    "receipts-chosen",
    z.object({ at: timeSchema, on: z.boolean() }),
    OWN_DEVICES_ONLY,
);
const wanted = definePayload(
    "receipts-choice-wanted",
    z.object({}),
    OWN_DEVICES_ONLY,
);

type Choice = z.infer<typeof chosen.schema>;

const UNCHOSEN: Choice = { at: 0, on: true };
const stored = defineSingleRecord<Choice>("receipts-choice");

export async function loadReceiptsChoice(
    { clock, storage }: Core,
    pairwise: Pairwise,
): Promise<ReceiptsChoice> {
    const saved = await storage.read((reader) => stored.get(reader));
    const state = createStore(() => saved ?? UNCHOSEN);

    async function apply(tx: Transaction, choice: Choice): Promise<void> {
        const { at } = (await stored.get(tx)) ?? UNCHOSEN;
        // The later choice wins, and of two at once the one that says off.
        if (choice.at < at || (choice.at === at && choice.on)) return;
        await stored.put(tx, choice);
        tx.afterCommit(() => {
            state.setState(choice);
        });
    }

    pairwise.on(chosen, apply);
    pairwise.on(wanted, async (tx) => {
        const choice = await stored.get(tx);
        if (choice) await pairwise.queueForOwnDevices(tx, chosen, choice);
    });

    return {
        choose: (on) =>
            storage.write(async (tx) => {
                const at = Math.max(clock.now(), state.getState().at + 1);
                await apply(tx, { at, on });
                await pairwise.queueForOwnDevices(tx, chosen, { at, on });
            }),
        fetchFromOwnDevices: () =>
            storage.write((tx) => pairwise.queueForOwnDevices(tx, wanted, {})),
        state,
    };
}
