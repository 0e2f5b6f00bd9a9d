import type { Action, Charter } from "@ems/protocol";

import { equalBytes, ProtocolError, requirePermission } from "@ems/protocol";
import { LRUCache } from "lru-cache";

import type { Sql } from "../database/database.ts";
import type { Conversation, Standing } from "./tables.ts";

import { prepared } from "../database/prepared.ts";

const CACHED_CHARTER_CHARACTERS = 20_000_000;

export const CONVERSATION_COLUMNS = [
    "conversations.id",
    "conversations.kind",
    "conversations.history",
    "conversations.head",
    "conversations.version",
    "conversations.lastSeq",
    "conversations.revision",
    "conversations.memberCount",
    "conversations.requestCount",
    "conversations.ownerId",
    "conversations.ending",
] as const;

/** A conversation, as one account meets it. */
export interface Access {
    /** The member key whose rights the account has. Empty if there is none. */
    actor: string;
    charter: Charter;
    conversation: Conversation;
    sql: Sql;
    standing: Standing | undefined;
    userId: string;
}

export interface Visit {
    conversationId: string;
    userId: string;
}

/** By head. That is a hash of all the entries, so nothing here can go stale. */
const charters = new LRUCache<string, Charter>({
    maxSize: CACHED_CHARTER_CHARACTERS,
});

const selectConversation = prepared((sql, { id }: { id: string }) =>
    sql
        .selectFrom("conversations")
        .select(CONVERSATION_COLUMNS)
        .where("id", "=", id),
);

const selectStanding = prepared((sql, { conversationId, userId }: Visit) =>
    sql
        .selectFrom("members")
        .innerJoin("deviceLists", "deviceLists.userId", "members.userId")
        .select([
            "standing",
            "memberKey",
            "members.accountKey",
            "deviceLists.accountKey as presentKey",
        ])
        .where("conversationId", "=", conversationId)
        .where("members.userId", "=", userId),
);

/** For whoever knows the id. Every caller goes on to check what this account may do. */
export async function approach(sql: Sql, visit: Visit): Promise<Access> {
    const conversation = await findConversation(sql, visit.conversationId);
    if (conversation?.ending === "taken_down") {
        throw new ProtocolError(
            "taken_down",
            "The server's operator has taken this down",
        );
    }
    if (!conversation || conversation.ending) throw noSuchConversation();
    const [member] = await selectStanding(sql, visit);
    // "Start fresh" takes only a sign-in code, so the earlier card's rights must not come with it.
    const holdsCard =
        member?.standing === "member" &&
        equalBytes(member.accountKey, member.presentKey);
    return {
        actor: holdsCard ? member.memberKey : "",
        charter: await charterOf(sql, conversation),
        conversation,
        sql,
        standing: member?.standing,
        userId: visit.userId,
    };
}

export async function charterOf(
    sql: Sql,
    { head, id }: Pick<Conversation, "head" | "id">,
): Promise<Charter> {
    const cached = charters.get(head);
    if (cached) return cached;
    const { state } = await sql
        .selectFrom("charters")
        .select("state")
        .where("conversationId", "=", id)
        .executeTakeFirstOrThrow(noSuchConversation);
    const charter = JSON.parse(state) as Charter;
    charters.set(charter.head, charter, { size: state.length });
    return charter;
}

export async function findConversation(
    sql: Sql,
    id: string,
): Promise<Conversation | undefined> {
    const [conversation] = await selectConversation(sql, { id });
    return conversation;
}

/** A member, or someone who has asked to be. */
export function isInside(
    standing: Standing | undefined,
): standing is "member" | "requested" {
    return standing === "member" || standing === "requested";
}

export function noSuchConversation(): ProtocolError {
    return new ProtocolError("not_found", "There is no such channel or group");
}

/** Requires a member and, if an action is given, the right to it. */
export function requireMember(access: Access, action?: Action): void {
    requireVisible(access);
    if (access.standing !== "member")
        throw new ProtocolError("forbidden", "Only members can do this");
    if (action) requirePermission(access.charter, access.actor, action);
}

export function requireOwnSignature({ actor }: Access, signer: string): void {
    if (signer !== actor)
        throw new ProtocolError(
            "forbidden",
            "It is not signed by your member key",
        );
}

/** To someone outside it, a private conversation does not exist. */
export function requireVisible({ charter, standing }: Access): void {
    if (charter.visibility === "private" && !isInside(standing))
        throw noSuchConversation();
}

/** Approaches, and requires the right to this action. */
export async function withRight(
    sql: Sql,
    visit: Visit,
    action: Action,
): Promise<Access> {
    const access = await approach(sql, visit);
    requireMember(access, action);
    return access;
}
