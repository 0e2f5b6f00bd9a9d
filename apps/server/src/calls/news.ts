import type { ServerEvent } from "@ems/protocol";

import { CALL_LIMITS } from "@ems/protocol";
import { uniq } from "es-toolkit";

import type { Topic } from "../bus/bus.ts";
import type { Sql } from "../database/database.ts";
import type { Services } from "../services.ts";
import type { Room } from "./rooms.ts";

import { findCall, isHiddenFrom, seatsOf } from "./rooms.ts";

/** For an account's sockets, locked or not. With a `deviceId`, for that device alone. */
export interface CallNews {
    deviceId?: string;
    event: ServerEvent;
}

/** Whoever loses their place in a group loses their seat, and the others must drop them at once. */
export async function announceLostSeats(
    { bus, database }: Pick<Services, "bus" | "database">,
    conversationId: string,
    affected: ReadonlySet<string>,
): Promise<void> {
    const seats = await database.read
        .selectFrom("calls")
        .innerJoin("callSeats", "callSeats.callId", "calls.id")
        .select("callSeats.userId")
        .where("room", "=", conversationId)
        .execute();
    if (!seats.some(({ userId }) => affected.has(userId))) return;
    for (const { userId } of seats)
        bus.publish(callTopic(userId), {
            event: { conversationId, type: "call.changed" },
        });
}

export function callTopic(userId: string): Topic<CallNews> {
    return `calls.${userId}`;
}

/** Who should look at the room again, and by which id they know it. */
export async function concerned(
    room: Room,
): Promise<{ conversationId: string; userId: string }[]> {
    const { id, peerId, size, sql, userId } = room;
    const call = await findCall(room);
    if (!call) return [];
    if (peerId) {
        const own = { conversationId: peerId, userId };
        return (await isHiddenFrom({ ...room, userId: peerId }, call))
            ? [own]
            : [own, { conversationId: userId, userId: peerId }];
    }
    const people =
        size > CALL_LIMITS.ringingGroup
            ? await seatsOf(room, call)
            : await sql
                  .selectFrom("members")
                  .select("userId")
                  .where("conversationId", "=", id)
                  .where("standing", "=", "member")
                  .execute();
    return uniq([userId, ...people.map((person) => person.userId)]).map(
        (each) => ({ conversationId: id, userId: each }),
    );
}

/** The conversations where a call may be ringing for this account. */
export async function ringingFor(
    sql: Sql,
    userId: string,
    now: number,
): Promise<string[]> {
    const calls = await sql
        .selectFrom("calls")
        .select(["calleeId", "callerId", "room"])
        .where("ringsUntil", ">", now)
        .where((row) =>
            row.or([
                row("calleeId", "=", userId).and(
                    "callerId",
                    "not in",
                    row
                        .selectFrom("blocks")
                        .select("blockedId")
                        .where("blocks.userId", "=", userId),
                ),
                row.exists(
                    row
                        .selectFrom("members")
                        .select("standing")
                        .whereRef("conversationId", "=", "calls.room")
                        .where("members.userId", "=", userId)
                        .where("standing", "=", "member"),
                ),
            ]),
        )
        .execute();
    return calls.map(({ calleeId, callerId, room }) =>
        calleeId ? callerId : room,
    );
}
