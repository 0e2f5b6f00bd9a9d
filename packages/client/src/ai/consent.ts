import { createStore } from "zustand/vanilla";

import type { Core } from "../core.ts";
import type { ReadonlyStore } from "../support/store.ts";

import { ClientError } from "../errors.ts";
import { defineRecords } from "../storage/records.ts";

/** The user's agreement that one feature sends its text to the model unencrypted. */
export interface Consent {
    give(): Promise<void>;
    /** Fails with `consent_required` until it is given. */
    require(): void;
    state: ReadonlyStore<{ given: boolean }>;
}

const stored = defineRecords<true>("model-consent");

export async function loadConsent(
    { storage }: Core,
    use: "assistant" | "translation",
): Promise<Consent> {
    const given = await storage.read((reader) => stored.get(reader, use));
    const state = createStore(() => ({ given: given === true }));
    return {
        async give() {
            await storage.write((tx) => stored.put(tx, use, true));
            state.setState({ given: true });
        },
        require() {
            if (!state.getState().given)
                throw new ClientError("consent_required");
        },
        state,
    };
}
