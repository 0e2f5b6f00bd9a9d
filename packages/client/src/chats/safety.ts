import { randomId, safetyNumber } from "@ems/crypto";

import type { Core } from "../core.ts";
import type { Directory } from "../devices/directory.ts";
import type { Origin } from "../sessions/pairwise.ts";

import { senderDevice } from "../devices/directory.ts";
import {
    findConversation,
    saveConversation,
    updateConversation,
} from "../timeline/conversations.ts";
import { appendMessage } from "../timeline/messages.ts";
import { describePerson } from "./direct-chat.ts";

export interface SafetyNumber {
    /** Lets messages go to this key. Fails if it has changed again since it was shown. */
    accept(): Promise<void>;
    /** Groups of five digits, the same on both people's screens. */
    groups: string[];
}

/** Keeps each direct chat's name current, and marks it when the person's key changes or they leave. */
export function followPeople(
    { clock, crypto }: Core,
    directory: Directory,
): void {
    directory.onDeleted((tx, userId) =>
        updateConversation(tx, userId, {
            accountDeleted: true,
            avatarId: null,
            handle: null,
            safetyNumberChanged: false,
            title: "",
        }),
    );
    directory.onUpdate(async (tx, person, keyChanged) => {
        const userId = person.profile.id;
        const chat = await findConversation(tx, userId);
        if (!chat) return;
        await saveConversation(tx, { ...chat, ...describePerson(person) });
        if (!keyChanged) return;
        const { position } = await appendMessage(tx, {
            authorId: userId,
            content: { kind: "safety-number-changed" },
            conversationId: userId,
            id: randomId(crypto),
            sentAt: clock.now(),
            state: "received",
            unread: false,
        });
        if (!chat.safetyNumberChanged)
            await updateConversation(tx, userId, {
                keyChangePosition: position,
            });
    });
}

/** The relay, or anyone with a sign-in code, can make such a key. So it may change nothing from before it. */
export function isFromUnacceptedKey({ envelope, sender }: Origin): boolean {
    const device = senderDevice(sender, envelope.fromDevice);
    return !!device && !!sender.former && !sender.former.includes(device);
}

export async function readSafetyNumber(
    { crypto, identity, outbox, storage }: Core,
    directory: Directory,
    userId: string,
): Promise<SafetyNumber> {
    const { accountKey } = await directory.get(userId);
    const own = identity.get();
    return {
        async accept() {
            await storage.write((tx) =>
                directory.accept(tx, userId, accountKey),
            );
            outbox.wake(userId);
        },
        groups: safetyNumber(crypto, [
            { accountKey, userId },
            { accountKey: own.account.publicKey, userId: own.userId },
        ]),
    };
}
