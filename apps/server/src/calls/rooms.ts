import type { CallSeat, CallStatus } from "@ems/protocol";

import { CALL_LIMITS } from "@ems/protocol";

import type { Sql } from "../database/database.ts";
import type { CallTables } from "./tables.ts";

import { asGroupMember } from "../groups/access.ts";
import { hasBlocked } from "../profiles/blocks.ts";

export type Call = CallTables["calls"];

/** Where a conversation's calls are held, as one account meets it at one moment. */
export interface Room {
    id: string;
    now: number;
    /** The other person, or nobody in a group. */
    peerId: null | string;
    size: number;
    sql: Sql;
    userId: string;
}

/** Requires a group that the account is in, or another person. */
export async function enterRoom(
    sql: Sql,
    userId: string,
    conversationId: string,
    now: number,
): Promise<Room> {
    const person = await sql
        .selectFrom("users")
        .select("id")
        .where("id", "=", conversationId)
        .where("id", "!=", userId)
        .executeTakeFirst();
    if (person) {
        const id = [userId, person.id].sort().join(" ");
        return { id, now, peerId: person.id, size: 2, sql, userId };
    }
    const { conversation } = await asGroupMember(sql, conversationId, userId);
    const { id, memberCount } = conversation;
    return { id, now, peerId: null, size: memberCount, sql, userId };
}

export function findCall({ id, sql }: Room): Promise<Call | undefined> {
    return sql
        .selectFrom("calls")
        .selectAll()
        .where("room", "=", id)
        .executeTakeFirst();
}

/** A blocked caller is told nothing: the call rings out, and the other person never sees it. */
export async function isHiddenFrom(room: Room, call: Call): Promise<boolean> {
    return (
        call.calleeId === room.userId &&
        hasBlocked(room.sql, room.userId, call.callerId)
    );
}

/** Whoever has fallen silent, or is no longer in the group, has no seat. */
export function seatsOf(
    { id, now, peerId, sql }: Room,
    call: Call,
): Promise<CallSeat[]> {
    return sql
        .selectFrom("callSeats")
        .select(["card", "deviceId", "userId"])
        .where("callId", "=", call.id)
        .where("seenAt", ">", now - CALL_LIMITS.seatMs)
        .$if(peerId === null, (seats) =>
            seats.where((row) =>
                row.exists(
                    row
                        .selectFrom("members")
                        .select("standing")
                        .where("conversationId", "=", id)
                        .whereRef("members.userId", "=", "callSeats.userId")
                        .where("standing", "=", "member"),
                ),
            ),
        )
        .orderBy("deviceId")
        .execute();
}

export async function statusOf(room: Room): Promise<CallStatus | null> {
    const { now, sql, userId } = room;
    const call = await findCall(room);
    if (!call || (await isHiddenFrom(room, call))) return null;
    const seats = await seatsOf(room, call);
    const replied = await sql
        .selectFrom("callReplies")
        .select("reply")
        .where("callId", "=", call.id)
        .where("userId", "=", call.calleeId ?? userId)
        .executeTakeFirst();
    const rings =
        call.ringsUntil > now &&
        call.callerId !== userId &&
        seats.length > 0 &&
        !replied &&
        !(await hasBlocked(sql, userId, call.callerId));
    return {
        id: call.id,
        isGroup: call.calleeId === null,
        reply: replied?.reply ?? null,
        ringMs: rings ? call.ringsUntil - now : 0,
        seats,
    };
}
