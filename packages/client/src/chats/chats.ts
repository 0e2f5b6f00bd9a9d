import type { Core } from "../core.ts";
import type { Directory } from "../devices/directory.ts";
import type { OwnProfile } from "../profiles/own-profile.ts";
import type { Pairwise } from "../sessions/pairwise.ts";
import type { ReadonlyStore } from "../support/store.ts";
import type { MessageActions, Messaging } from "./messaging.ts";
import type { SafetyNumber } from "./safety.ts";
import type { Typing } from "./typing.ts";

import { ClientError } from "../errors.ts";
import { followCatchingUp } from "../sessions/catching-up.ts";
import { ensureDirectChat, refreshPerson } from "./direct-chat.ts";
import { createDirectTransport } from "./direct-transport.ts";
import { repairBrokenSessions } from "./repair.ts";
import { followPeople, readSafetyNumber } from "./safety.ts";
import { createTyping } from "./typing.ts";

/** A direct chat's id is the other person's user id. The message actions serve groups too. */
export interface Chats extends MessageActions {
    isCaughtUp: ReadonlyStore<boolean>;
    /** Makes the chat if it is new, and brings the person's name and keys up to date. */
    open(userId: string): Promise<void>;
    safetyNumber(userId: string): Promise<SafetyNumber>;
    typing: Typing;
}

export function createChats(
    core: Core,
    directory: Directory,
    pairwise: Pairwise,
    profile: OwnProfile,
    messaging: Messaging,
): Chats {
    const { clock, identity, lifetime, storage } = core;

    messaging.attach(
        "direct",
        createDirectTransport(core, directory, pairwise, profile),
    );
    repairBrokenSessions(core, pairwise);
    followPeople(core, directory);

    return {
        ...messaging.actions,
        isCaughtUp: followCatchingUp(core, pairwise),
        async open(userId) {
            if (userId === identity.get().userId)
                throw new ClientError("own_handle");
            const known = await storage.read((reader) =>
                directory.find(reader, userId),
            );
            const person = known ?? (await directory.refresh(userId));
            await storage.write((tx) =>
                ensureDirectChat(tx, userId, person, clock.now()),
            );
            if (known)
                lifetime.background(() => refreshPerson(directory, userId));
        },
        safetyNumber: (userId) => readSafetyNumber(core, directory, userId),
        typing: createTyping(core),
    };
}
