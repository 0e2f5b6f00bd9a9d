import type { AssistantRequest, Task } from "@ems/protocol";

import { randomId } from "@ems/crypto";
import {
    ASSISTANT_LIMITS,
    dueSchema,
    noteTextSchema,
    parseInput,
    taskTitleSchema,
} from "@ems/protocol";
import { z } from "zod";
import { createStore } from "zustand/vanilla";

import type { Consent } from "../ai/consent.ts";
import type { Core } from "../core.ts";
import type { FailureCode } from "../errors.ts";
import type { Transaction } from "../storage/storage.ts";
import type { ReadonlyStore } from "../support/store.ts";
import type { Message } from "../timeline/messages.ts";
import type { Reply } from "./request.ts";
import type { Shelf } from "./shelf.ts";

import { loadConsent } from "../ai/consent.ts";
import { MODEL_PATIENCE_MS } from "../ai/patience.ts";
import { ClientError, failureCode } from "../errors.ts";
import { cleanText } from "../timeline/content.ts";
import {
    clearDraft,
    findConversation,
    removeConversation,
    saveConversation,
} from "../timeline/conversations.ts";
import { appendMessage } from "../timeline/messages.ts";
import { readPage } from "../timeline/pages.ts";
import { ASSISTANT_ID } from "./id.ts";
import { requestReply } from "./request.ts";
import { loadShelf } from "./shelf.ts";
import { localTime, recentTurns } from "./turns.ts";

/** Sees its own chat, the notes and the open tasks, and nothing else. */
export interface Assistant {
    /** Resolves once the question is saved. Follow `state` for the reply. */
    ask(text: string, locale: string): Promise<void>;
    consent: Consent;
    /** Deletes its chat. The notes and tasks stay. */
    deleteChat(): Promise<void>;
    notes: Shelf<AssistantNote>;
    /** Makes its conversation, if there is none. */
    open(title: string): Promise<void>;
    /** Asks again, if the last question has no reply. */
    retry(locale: string): void;
    /** `text` is the reply that is being written, and `failure` why the last one stopped. */
    state: ReadonlyStore<AssistantState>;
    stop(): void;
    tasks: Shelf<Task>;
}

export type AssistantNote = z.infer<typeof noteSchema>;

interface AssistantState {
    failure: FailureCode | undefined;
    text: string | undefined;
}

const noteSchema = z.object({
    id: z.string(),
    text: noteTextSchema,
    updatedAt: z.number(),
});
const taskSchema = z.object({
    done: z.boolean(),
    due: dueSchema,
    id: z.string(),
    title: taskTitleSchema,
});

const IDLE: AssistantState = { failure: undefined, text: undefined };

export async function loadAssistant(core: Core): Promise<Assistant> {
    const { clock, crypto, http, identity, lifetime, storage } = core;
    const consent = await loadConsent(core, "assistant");
    const notes = await loadShelf<AssistantNote>(core, {
        compare: (a, b) => b.updatedAt - a.updatedAt,
        full: "too_many_notes",
        kind: "assistant-note",
        most: ASSISTANT_LIMITS.notes,
        parse: (note) => parseInput(noteSchema, note),
    });
    const tasks = await loadShelf<Task>(core, {
        compare: soonestFirst,
        full: "too_many_tasks",
        kind: "assistant-task",
        most: ASSISTANT_LIMITS.tasks,
        parse: (task) => parseInput(taskSchema, task),
    });
    const state = createStore(() => IDLE);
    let running: AbortController | undefined;

    const append = (
        tx: Transaction,
        line: Pick<Message, "authorId" | "content" | "standIn">,
    ) =>
        appendMessage(tx, {
            ...line,
            conversationId: ASSISTANT_ID,
            id: randomId(crypto),
            sentAt: clock.now(),
            state: line.authorId === ASSISTANT_ID ? "received" : "sent",
            unread: false,
        });

    async function gather(
        locale: string,
    ): Promise<AssistantRequest | undefined> {
        const { messages } = await storage.read((reader) =>
            readPage(reader, ASSISTANT_ID, "before", Number.MAX_SAFE_INTEGER),
        );
        if (messages.at(-1)?.state !== "sent") return undefined;
        return {
            locale,
            notes: notes.state.getState().items.map(({ text }) => text),
            now: localTime(clock.now()),
            tasks: tasks.state.getState().items.filter(({ done }) => !done),
            turns: recentTurns(messages),
        };
    }

    async function keep(
        tx: Transaction,
        { changed, standIn, text }: Reply,
    ): Promise<void> {
        const authorId = ASSISTANT_ID;
        if (text)
            await append(tx, {
                authorId,
                content: { kind: "text", text },
                standIn,
            });
        // The user may have edited or deleted a task while the model was completing it.
        const { items } = tasks.state.getState();
        const current = changed.flatMap((task) =>
            task.done
                ? items
                      .filter(({ id }) => id === task.id)
                      .map((own) => ({ ...own, done: true }))
                : task,
        );
        for (const task of current)
            await append(tx, { authorId, content: { kind: "task", task } });
        await tasks.put(tx, current);
    }

    async function answer(
        locale: string,
        { signal }: AbortController,
    ): Promise<void> {
        const request = await gather(locale);
        if (!request) return;
        const reply = await http.authorized((login) =>
            requestReply(login, request, signal, (text) => {
                if (!signal.aborted) state.setState({ text });
            }),
        );
        await storage.write(async (tx) => {
            if (!signal.aborted) await keep(tx, reply);
        });
    }

    function settle(failure?: FailureCode): void {
        running?.abort();
        running = undefined;
        state.setState({ ...IDLE, failure });
    }

    function reply(locale: string): void {
        consent.require();
        running?.abort();
        const attempt = (running = new AbortController());
        state.setState({ failure: undefined, text: "" });
        const finish = (failure?: FailureCode): void => {
            cancelTimer();
            if (running === attempt) settle(failure);
        };
        const cancelTimer = lifetime.after(MODEL_PATIENCE_MS, () => {
            finish("timeout");
        });
        void answer(locale, attempt)
            .then(() => undefined, failureCode)
            .then(finish);
    }

    lifetime.onEnd(settle);

    return {
        async ask(typed, locale) {
            consent.require();
            if (running) throw new ClientError("assistant_busy");
            const text = parseInput(z.string().min(1), cleanText(typed));
            await storage.write(async (tx) => {
                await append(tx, {
                    authorId: identity.get().userId,
                    content: { kind: "text", text },
                });
                await clearDraft(tx, ASSISTANT_ID);
            });
            reply(locale);
        },
        consent,
        async deleteChat() {
            settle();
            await storage.write(async (tx) => {
                await removeConversation(tx, ASSISTANT_ID);
                tx.scrub();
            });
        },
        notes,
        open: (title) =>
            storage.write(async (tx) => {
                await saveConversation(tx, {
                    activeAt: clock.now(),
                    avatarId: null,
                    handle: null,
                    id: ASSISTANT_ID,
                    mutedUntil: null,
                    pinnedAt: null,
                    type: "assistant",
                    ...(await findConversation(tx, ASSISTANT_ID)),
                    title,
                });
            }),
        retry: reply,
        state,
        stop() {
            settle();
        },
        tasks,
    };
}

/** Those with no date come last. */
function soonestFirst(a: Task, b: Task): number {
    return (
        Number(!a.due) - Number(!b.due) ||
        a.due.localeCompare(b.due) ||
        a.title.localeCompare(b.title)
    );
}
