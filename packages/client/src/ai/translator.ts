import { aiRoutes } from "@ems/protocol";
import { createStore } from "zustand/vanilla";

import type { Core } from "../core.ts";
import type { FailureCode } from "../errors.ts";
import type { ReadonlyStore } from "../support/store.ts";
import type { Message, MessageKey } from "../timeline/messages.ts";
import type { Consent } from "./consent.ts";

import { isUnopened } from "../burn/timers.ts";
import { failureCode } from "../errors.ts";
import { plainTextOf } from "../formatting/plain-text.ts";
import { requestRoute } from "../network/request.ts";
import {
    findConversation,
    updateConversation,
} from "../timeline/conversations.ts";
import { findMessage, updateMessages } from "../timeline/messages.ts";
import { loadConsent } from "./consent.ts";
import { MODEL_PATIENCE_MS } from "./patience.ts";

/** Kept in its message's sealed record, so whatever removes the message removes this. */
export interface Translation {
    lang: string;
    standIn: boolean;
    text: string;
}

export interface Translator {
    consent: Consent;
    /** Removes a message's translation. */
    hide(message: MessageKey): Promise<void>;
    /** Null follows the device. */
    setTarget(conversationId: string, language: null | string): Promise<void>;
    /** By `translationKey`: those under way, and why others failed. */
    state: ReadonlyStore<Record<string, "working" | FailureCode | undefined>>;
    /** Into the chat's language, or else the device's. A failure shows in `state`. */
    translate(message: MessageKey, deviceLanguage: string): Promise<void>;
}

export async function loadTranslator(core: Core): Promise<Translator> {
    const { http, storage } = core;
    const consent = await loadConsent(core, "translation");
    const state = createStore<ReturnType<Translator["state"]["getState"]>>(
        () => ({}),
    );

    async function fetchTranslation(
        { conversationId, id }: MessageKey,
        deviceLanguage: string,
    ): Promise<void> {
        const { chat, message } = await storage.read(async (reader) => ({
            chat: await findConversation(reader, conversationId),
            message: await findMessage(reader, conversationId, id),
        }));
        const text = message && translatableText(message);
        if (!text) return;
        const lang = chat?.translateTo ?? deviceLanguage;
        const result = await http.authorized((login) =>
            requestRoute(
                { ...login, timeoutMs: MODEL_PATIENCE_MS },
                aiRoutes.translate,
                { target: lang, text },
            ),
        );
        await storage.write((tx) =>
            // It may have been edited, deleted or burned meanwhile.
            updateMessages(tx, conversationId, [id], (now) =>
                translatableText(now) === text
                    ? { translation: { ...result, lang } }
                    : undefined,
            ),
        );
    }

    return {
        consent,
        hide: ({ conversationId, id }) =>
            storage.write((tx) =>
                updateMessages(
                    tx,
                    conversationId,
                    [id],
                    ({ translation }) =>
                        translation && { translation: undefined },
                ),
            ),
        setTarget: (conversationId, translateTo) =>
            storage.write((tx) =>
                updateConversation(tx, conversationId, { translateTo }),
            ),
        state,
        async translate(message, deviceLanguage) {
            consent.require();
            const key = translationKey(message);
            if (state.getState()[key] === "working") return;
            state.setState({ [key]: "working" });
            const failure = await fetchTranslation(
                message,
                deviceLanguage,
            ).then(() => undefined, failureCode);
            state.setState({ [key]: failure });
        },
    };
}

/** Empty if there is nothing to translate, or nothing that the user may read yet. */
export function translatableText(message: Message): string {
    return isUnopened(message) ? "" : plainTextOf(message).trim();
}

export function translationKey({ conversationId, id }: MessageKey): string {
    return `${conversationId}/${id}`;
}
