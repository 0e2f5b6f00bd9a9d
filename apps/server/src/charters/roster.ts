import type { Mark } from "@ems/protocol";

import {
    demand,
    EMPTY_CHAIN,
    LIMITS,
    ProtocolError,
    requirePermission,
} from "@ems/protocol";

import type { Sql } from "../database/database.ts";
import type { Access, Visit } from "./access.ts";
import type { Edit } from "./editing.ts";
import type { Member, Standing } from "./tables.ts";

import { prepared } from "../database/prepared.ts";
import { isInside } from "./access.ts";
import { nextRevision, recordDeed } from "./editing.ts";

/** What a join brings. */
export type Credentials = Pick<
    Member,
    "accountKey" | "admission" | "card" | "cardHash" | "grant" | "memberKey"
>;

const COUNTERS: Partial<Record<Standing, "memberCount" | "requestCount">> = {
    member: "memberCount",
    requested: "requestCount",
};

const selectMember = prepared((sql, { conversationId, userId }: Visit) =>
    sql
        .selectFrom("members")
        .selectAll()
        .where("conversationId", "=", conversationId)
        .where("userId", "=", userId),
);

const selectLastRecord = prepared(
    (sql, { id, memberKey }: { id: string; memberKey: string }) =>
        sql
            .selectFrom("admins")
            .select(["recordHash as hash", "recordCount as length"])
            .where("conversationId", "=", id)
            .where("memberKey", "=", memberKey),
);

/** Declines a request, removes a member, or bans anyone, as the caller's rights allow. */
export async function dismiss(
    edit: Edit,
    member: Member,
    ban: boolean,
): Promise<void> {
    const { memberKey, standing, userId } = member;
    requirePermission(edit.charter, edit.actor, {
        target: memberKey,
        type: "remove",
    });
    if (standing === "banned" || !(ban || isInside(standing))) return;
    const [ending, deed] = ban
        ? (["banned", "ban"] as const)
        : standing === "member"
          ? (["removed", "remove"] as const)
          : (["declined", "decline"] as const);
    await setStanding(edit, member, ending);
    await recordDeed(edit, deed, { subjectId: userId });
}

/** Gives the caller's account a new card. What it had read and muted carries over. */
export async function enter(
    edit: Edit,
    credentials: Credentials,
    standing: "member" | "requested",
): Promise<void> {
    const { conversation, sql, userId } = edit;
    const earlier = await findMember(edit, userId);
    await requireOwnKey(edit, credentials.memberKey);
    const values = {
        ...transition(edit, earlier, standing),
        ...credentials,
        seatGeneration: null,
    };
    await sql
        .insertInto("members")
        .values({
            joinedSeq: 0,
            readSeq: 0,
            ...values,
            conversationId: conversation.id,
            searchText: sql
                .selectFrom("users")
                .select("searchText")
                .where("id", "=", userId),
            userId,
        })
        .onConflict((conflict) =>
            conflict.columns(["conversationId", "userId"]).doUpdateSet(values),
        )
        .execute();
    edit.affected.add(userId);
}

export function findByKey(
    { conversation, sql }: Access,
    memberKey: string,
): Promise<Pick<Member, "standing" | "userId"> | undefined> {
    return sql
        .selectFrom("members")
        .select(["standing", "userId"])
        .where("conversationId", "=", conversation.id)
        .where("memberKey", "=", memberKey)
        .executeTakeFirst();
}

export async function findMember(
    { conversation, sql }: Access,
    userId: string,
): Promise<Member | undefined> {
    const [member] = await selectMember(sql, {
        conversationId: conversation.id,
        userId,
    });
    return member;
}

export async function lastRecordOf(
    sql: Sql,
    id: string,
    memberKey: string,
): Promise<Mark> {
    const [mark] = await selectLastRecord(sql, { id, memberKey });
    return mark ?? EMPTY_CHAIN;
}

export async function memberOrThrow(
    access: Access,
    userId: string,
): Promise<Member> {
    const member = await findMember(access, userId);
    if (!member) throw noSuchMember();
    return member;
}

export function noSuchMember(): ProtocolError {
    return new ProtocolError("not_found", "There is no such member");
}

/** An admin's key stays their account's after "Start fresh", or whoever stole it could bring it back. */
export async function requireOwnKey(
    edit: Edit,
    memberKey: string,
): Promise<void> {
    const holder = await findByKey(edit, memberKey);
    const admin = await edit.sql
        .selectFrom("admins")
        .select("userId")
        .where("conversationId", "=", edit.conversation.id)
        .where("memberKey", "=", memberKey)
        .executeTakeFirst();
    demand(
        [holder, admin].every((row) => !row || row.userId === edit.userId),
        "This member key is another account's",
        "forbidden",
    );
}

/** Only a member keeps a grant. The leaf stays until a manager vacates it. */
export async function setStanding(
    edit: Edit,
    member: Member,
    standing: Standing,
): Promise<void> {
    await updateMember(edit, member.userId, {
        ...transition(edit, member, standing),
        ...(standing !== "member" && { grant: null, seatGeneration: null }),
    });
}

export async function updateMember(
    edit: Edit,
    userId: string,
    values: Partial<Member>,
): Promise<void> {
    await edit.sql
        .updateTable("members")
        .set(values)
        .where("conversationId", "=", edit.conversation.id)
        .where("userId", "=", userId)
        .execute();
    edit.affected.add(userId);
}

/** The one place where a standing changes, so that the counts stay exact. */
function transition(
    edit: Edit,
    from: Member | undefined,
    standing: Standing,
): Partial<Member> & Pick<Member, "revision" | "since" | "standing"> {
    const { conversation, now } = edit;
    const [leaves, joins] = [
        from && COUNTERS[from.standing],
        COUNTERS[standing],
    ];
    if (leaves) conversation[leaves] -= 1;
    if (joins) conversation[joins] += 1;
    const isAdmitted = standing === "member" && from?.standing !== "member";
    return {
        ...(isAdmitted && {
            joinedSeq: conversation.lastSeq,
            readSeq: conversation.lastSeq,
        }),
        forgetAt:
            joins || standing === "banned"
                ? null
                : now + LIMITS.relayRetentionMs,
        revision: nextRevision(edit),
        since: now,
        standing,
    };
}
