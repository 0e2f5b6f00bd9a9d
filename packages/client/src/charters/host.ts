import type { Action, Change, ChangeOf, Charter } from "@ems/protocol";

import type { OwnMember } from "./own-keys.ts";

import { failureCode } from "../errors.ts";

/** One member's turn at a conversation. */
export interface Acting {
    append(change: Change, linkName?: string): Promise<void>;
    /** How many of this admin's records the device has seen. */
    chainLength(memberKey: string): number;
    /** Always the latest that the device has. */
    readonly charter: Charter;
    me: OwnMember;
}

/** What the shared actions need from the kind of conversation that keeps the charter. */
export interface CharterHost {
    /**
     * Runs `work` in the conversation's turn, if the user may take this action. When another admin
     * gets there first, it catches up and runs `work` again.
     */
    act<T>(
        conversationId: string,
        action: Action | undefined,
        work: (acting: Acting) => Promise<T>,
    ): Promise<T>;
    /** The key that an open link carries. */
    keyForLink(acting: Acting, sealingKey: string): Promise<null | string>;
    /** What goes with gaining or losing the right to manage. */
    keysForRole(
        acting: Acting,
        change: Pick<ChangeOf<"role">, "member" | "rights" | "sealingKey">,
    ): Promise<Pick<ChangeOf<"role">, "seats" | "seed">>;
}

/** Whether someone else got there first, so that catching up and trying again will do. */
export function isConflict(error: unknown): boolean {
    return [
        "charter_changed",
        "members_changed",
        "posts_changed",
        "seats_changed",
    ].includes(failureCode(error));
}
