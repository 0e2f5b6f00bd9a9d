import type { Directory, KnownPerson } from "../devices/directory.ts";
import type { Transaction } from "../storage/storage.ts";
import type { Conversation } from "../timeline/conversations.ts";

import { failureCode } from "../errors.ts";
import {
    findConversation,
    saveConversation,
} from "../timeline/conversations.ts";

/** How a person appears as a conversation. */
export function describePerson({
    former,
    profile,
}: KnownPerson): Pick<
    Conversation,
    "accountDeleted" | "avatarId" | "handle" | "safetyNumberChanged" | "title"
> {
    return {
        accountDeleted: false,
        avatarId: profile.avatarId,
        handle: profile.handle,
        safetyNumberChanged: former !== undefined,
        title: profile.displayName,
    };
}

/** `person` is missing only for a chat begun on another device; its name is fetched afterwards. */
export async function ensureDirectChat(
    tx: Transaction,
    userId: string,
    person: KnownPerson | undefined,
    activeAt: number,
): Promise<void> {
    if (await findConversation(tx, userId)) return;
    await saveConversation(tx, {
        ...(person
            ? describePerson(person)
            : { avatarId: null, handle: null, title: "" }),
        activeAt,
        id: userId,
        mutedUntil: null,
        pinnedAt: null,
        type: "direct",
    });
}

/** For keeping a chat current, where finding that the person has left is no failure. */
export async function refreshPerson(
    directory: Directory,
    userId: string,
): Promise<void> {
    await directory.refresh(userId).catch((error: unknown) => {
        if (failureCode(error) !== "no_devices") throw error;
    });
}
