import type { OwnProfile } from "../profiles/own-profile.ts";
import type { Transaction } from "../storage/storage.ts";
import type { Message, MessageState } from "../timeline/messages.ts";
import type { Notes } from "./notes.ts";
import type { TransportOf } from "./transport.ts";

import { updateMessages } from "../timeline/messages.ts";
import { receipt } from "./payloads.ts";

const PROGRESS: MessageState[] = [
    "failed",
    "sending",
    "sent",
    "delivered",
    "read",
];

export interface Receipts {
    areOn(): boolean;
    /** Reading is confirmed only where both people have read receipts on. */
    confirm(
        tx: Transaction,
        conversationId: string,
        messages: readonly Pick<
            Message,
            "authorId" | "id" | "proof" | "wantsReceipt"
        >[],
        state: "delivered" | "read",
    ): Promise<void>;
}

export function createReceipts(
    profile: OwnProfile,
    notes: Notes,
    transportOf: TransportOf,
): Receipts {
    const areOn = (): boolean =>
        profile.state.getState().account?.readReceipts ?? false;

    notes.on(receipt, async (tx, note, { isOwn }) => {
        if (isOwn) return;
        await updateMessages(tx, note.conversationId, note.ids, (message) => {
            const state =
                areOn() && message.wantsReceipt ? note.state : "delivered";
            const advances =
                message.state !== "received" &&
                PROGRESS.indexOf(state) > PROGRESS.indexOf(message.state);
            return advances ? { failure: undefined, state } : undefined;
        });
    });

    return {
        areOn,
        async confirm(tx, conversationId, messages, state) {
            const transport = await transportOf(tx, conversationId);
            if (!(await transport.hasReceipts(tx, conversationId))) return;
            const wanted = messages.filter(
                ({ wantsReceipt }) =>
                    state === "delivered" || (areOn() && wantsReceipt),
            );
            await notes.tellAuthors(tx, receipt, conversationId, wanted, {
                state,
            });
        },
    };
}
