import type { CallReply, ClientEvent } from "@ems/protocol";

import { CALL_LIMITS, ProtocolError } from "@ems/protocol";

import type { Call, Room } from "./rooms.ts";

import { findCall, isHiddenFrom, seatsOf, statusOf } from "./rooms.ts";

type Event<Type> = Extract<ClientEvent, { type: Type }>;

export async function decline(
    room: Room,
    { callId, reply }: Event<"call.decline">,
): Promise<void> {
    const status = await statusOf(room);
    if (status?.id !== callId || status.ringMs === 0) return;
    await saveReply(room, callId, reply);
    if (room.peerId)
        await room.sql
            .deleteFrom("callSeats")
            .where("callId", "=", callId)
            .execute();
}

export async function join(
    room: Room,
    { callId, card, opens }: Event<"call.join">,
    deviceId: string,
): Promise<void> {
    const { now, sql, userId } = room;
    const latest = await findCall(room);
    const call =
        latest && !(await isHiddenFrom(room, latest)) ? latest : undefined;
    const seats = call ? await seatsOf(room, call) : [];
    // A seat of this very device was left by an app that has since been restarted.
    const others = seats.filter((seat) => seat.deviceId !== deviceId);

    if (others.some((seat) => seat.userId === userId))
        throw new ProtocolError(
            "call_elsewhere",
            "You are in this call on another device",
        );
    if (opens) {
        if (others.length > 0) return;
        await open(room, callId);
    } else if (call?.id !== callId || others.length === 0) {
        throw new ProtocolError("call_ended", "The call has ended");
    } else if (others.length >= CALL_LIMITS.participants) {
        throw new ProtocolError(
            "call_full",
            `A call holds ${CALL_LIMITS.participants} people`,
        );
    } else await saveReply(room, callId, "answered");

    const seat = { card, deviceId, seenAt: now };
    await sql
        .insertInto("callSeats")
        .values({ ...seat, callId, userId })
        .onConflict((key) =>
            key.columns(["callId", "userId"]).doUpdateSet(seat),
        )
        .execute();
}

/** A direct call ends when either person leaves it. */
export async function leave(
    room: Room,
    { callId }: Event<"call.leave">,
    deviceId: string,
): Promise<void> {
    if (!(await seatedCall(room, callId, deviceId))) return;
    await room.sql
        .deleteFrom("callSeats")
        .where("callId", "=", callId)
        .$if(!room.peerId, (seats) => seats.where("deviceId", "=", deviceId))
        .execute();
}

export async function stay(
    room: Room,
    { callId }: Event<"call.stay">,
    deviceId: string,
): Promise<void> {
    const { now: seenAt, sql } = room;
    if (!(await seatedCall(room, callId, deviceId))) return;
    await sql
        .updateTable("callSeats")
        .set({ seenAt })
        .where("callId", "=", callId)
        .where("deviceId", "=", deviceId)
        .execute();
    await sql
        .updateTable("calls")
        .set({ seenAt })
        .where("id", "=", callId)
        .execute();
}

async function open(
    { id: room, now, peerId, size, sql, userId }: Room,
    id: string,
): Promise<void> {
    await sql.deleteFrom("calls").where("room", "=", room).execute();
    const rings = size <= CALL_LIMITS.ringingGroup;
    const opened = await sql
        .insertInto("calls")
        .values({
            calleeId: peerId,
            callerId: userId,
            id,
            ringsUntil: rings ? now + CALL_LIMITS.ringMs : 0,
            room,
            seenAt: now,
        })
        .onConflict((key) => key.doNothing())
        .returning("id")
        .executeTakeFirst();
    if (!opened)
        throw new ProtocolError("bad_request", "That call id is taken");
}

async function saveReply(
    { sql, userId }: Room,
    callId: string,
    reply: CallReply,
): Promise<void> {
    await sql
        .insertInto("callReplies")
        .values({ callId, reply, userId })
        .onConflict((key) =>
            key.columns(["callId", "userId"]).doUpdateSet({ reply }),
        )
        .execute();
}

async function seatedCall(
    room: Room,
    callId: string,
    deviceId: string,
): Promise<Call | undefined> {
    const call = await findCall(room);
    if (call?.id !== callId) return undefined;
    const seats = await seatsOf(room, call);
    return seats.some((seat) => seat.deviceId === deviceId) ? call : undefined;
}
