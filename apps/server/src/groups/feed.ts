import type { End, GroupPage } from "@ems/protocol";

import { LIMITS, may } from "@ems/protocol";
import { takeWhile } from "es-toolkit";

import type { DeviceLogin } from "../auth/logins.ts";
import type { Access } from "../charters/access.ts";
import type { Sql } from "../database/database.ts";
import type { Services } from "../services.ts";

import { approach, findConversation, isInside } from "../charters/access.ts";
import { endOf } from "../charters/ending.ts";
import { readEntries } from "../charters/entries.ts";
import { BATCH_ROWS, pageBudget, readWithin } from "../charters/paging.ts";
import { findMember } from "../charters/roster.ts";
import { mailboxEnd } from "../chats/mailbox.ts";
import { prepared } from "../database/prepared.ts";

const MESSAGES_PER_PAGE = 200;

type Span = Record<"after" | "sentAfter" | "through", number> &
    Record<"deviceId" | "groupId", string>;

/** A device has its own messages already, and no key to those from before it was added. */
const selectMessages = prepared(
    (sql, { after, deviceId, groupId, sentAfter, through }: Span) =>
        sql
            .selectFrom("groupMessages")
            .select([
                "admission",
                "ciphertext",
                "from",
                "fromDevice",
                "hint",
                "id",
                "sentAt",
                "seq as position",
                "version",
            ])
            .where("groupId", "=", groupId)
            .where("seq", ">", after)
            .where("seq", "<=", through)
            .where("sentAt", ">", sentAfter)
            .where("fromDevice", "!=", deviceId)
            .where(
                "sentAt",
                ">=",
                sql
                    .selectFrom("devices")
                    .select("createdAt")
                    .where("id", "=", deviceId),
            )
            .orderBy("seq")
            .limit(BATCH_ROWS),
);

/** The account's groups, with how far this device has acked in each. */
export const selectGroups = prepared(
    (sql, { deviceId, userId }: Pick<DeviceLogin, "deviceId" | "userId">) =>
        sql
            .selectFrom("members")
            .innerJoin("conversations", "conversations.id", "conversationId")
            .leftJoin("groupCursors", (join) =>
                join
                    .onRef("groupId", "=", "conversationId")
                    .on("deviceId", "=", deviceId),
            )
            .select([
                "conversationId as groupId",
                "conversations.revision",
                "lastSeq as seq",
                "version",
                "standing",
                "joinedSeq",
                "groupCursors.seq as acked",
            ])
            .where("userId", "=", userId)
            .where("kind", "=", "group")
            .where("ending", "is", null)
            .where("standing", "in", ["member", "requested"]),
);

export async function hasUnheard(
    sql: Sql,
    groupId: string,
    userId: string,
    after: number,
): Promise<boolean> {
    const message = await sql
        .selectFrom("groupMessages")
        .select("seq")
        .where("groupId", "=", groupId)
        .where("seq", ">", after)
        .where("hint", "=", "notify")
        .where("from", "!=", userId)
        .limit(1)
        .executeTakeFirst();
    return message !== undefined;
}

/** A page stops where the charter changed, so that each message is judged by the roles of its time. */
export async function readPage(
    { database: { read: sql }, now }: Services,
    { deviceId, userId }: DeviceLogin,
    { groupId, ...known }: { groupId: string; seq: number; version: number },
): Promise<End | GroupPage> {
    const found = await findConversation(sql, groupId);
    if (found?.kind !== "group") return { ending: "removed" };
    if (found.ending) return { ending: found.ending };
    const access = await approach(sql, { conversationId: groupId, userId });
    const member = await findMember(access, userId);
    if (!member) return { ending: "removed" };
    const { accountKey, card, joinedSeq, standing } = member;
    if (!isInside(standing))
        return endOf(sql, { conversationId: groupId, userId });

    const { actor, charter, conversation } = access;
    const { lastSeq, memberCount, ownerId, requestCount, revision } =
        conversation;
    const sentAfter = now() - LIMITS.relayRetentionMs;
    const budget = pageBudget();
    const waiting = await readWithin(
        { bytes: budget.bytes / 2 },
        {
            after: actor ? Math.max(known.seq, joinedSeq) : lastSeq,
            through: lastSeq,
        },
        (range) =>
            selectMessages(sql, { ...range, deviceId, groupId, sentAfter }),
        ({ admission, ciphertext }) => admission.length + ciphertext.length,
        MESSAGES_PER_PAGE,
    );
    const version = Math.max(
        known.version,
        waiting.rows[0]?.version ?? conversation.version,
    );
    const { entries, more } = await readEntries(
        sql,
        { id: groupId, version },
        known.version,
        { bytes: budget.bytes / 2 },
    );
    const rows = more
        ? []
        : takeWhile(waiting.rows, (row) => row.version <= version);
    const next = waiting.rows[rows.length];
    const mailboxSeq = await mailboxEnd(sql, deviceId, now());
    return {
        accountKey,
        adminCards: entries.length > 0 ? await adminCardsOf(access) : [],
        entries,
        hasCard: card.length > 0,
        mailboxSeq,
        memberCount,
        messages: rows.map(({ position: seq, version, ...message }) => ({
            ...message,
            seq,
        })),
        more:
            more ||
            waiting.more ||
            next !== undefined ||
            version < conversation.version,
        owns: ownerId === userId,
        requests: may(charter, actor, { type: "manage" }) ? requestCount : 0,
        revision,
        standing,
        through: next ? next.position - 1 : waiting.reached,
    };
}

async function adminCardsOf({
    conversation,
    sql,
}: Access): Promise<Uint8Array[]> {
    const rows = await sql
        .selectFrom("members")
        .select("card")
        .where("conversationId", "=", conversation.id)
        .where(
            "memberKey",
            "in",
            sql
                .selectFrom("admins")
                .select("memberKey")
                .where("conversationId", "=", conversation.id),
        )
        .execute();
    return rows.map(({ card }) => card).filter((card) => card.length > 0);
}
