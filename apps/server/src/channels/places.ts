import type { Membership } from "@ems/protocol";
import type { Compilable } from "kysely";

import { may } from "@ems/protocol";

import type { Conversation, Member } from "../charters/tables.ts";
import type { Sql } from "../database/database.ts";

import {
    charterOf,
    CONVERSATION_COLUMNS,
    isInside,
} from "../charters/access.ts";
import { lastRecordOf } from "../charters/roster.ts";
import { prepared } from "../database/prepared.ts";

/** A channel together with one account's row in it. */
export type Place = Conversation &
    Pick<
        Member,
        "joinedSeq" | "memberKey" | "mutedUntil" | "readSeq" | "standing"
    >;

const selectAll = prepared((sql, { userId }: { userId: string }) =>
    selectPlaces(sql, userId),
);

const selectOne = prepared(
    (sql, { channelId, userId }: { channelId: string; userId: string }) =>
        selectPlaces(sql, userId, channelId),
);

export function isLive(
    place: Place,
): place is Pick<Membership, "standing"> & Place {
    return place.ending === null && isInside(place.standing);
}

export async function membershipOf(
    sql: Sql,
    place: Pick<Membership, "standing"> & Place,
    userId: string,
): Promise<Membership> {
    const {
        id,
        memberCount,
        memberKey,
        mutedUntil,
        ownerId,
        readSeq,
        requestCount,
        standing,
    } = place;
    const seesRequests =
        requestCount > 0 &&
        may(await charterOf(sql, place), memberKey, { type: "manage" });
    return {
        lastRecord: await lastRecordOf(sql, id, memberKey),
        memberCount,
        memberKey,
        mutedUntil,
        owns: ownerId === userId,
        readSeq,
        requests: seesRequests ? requestCount : 0,
        standing,
    };
}

/** In one channel, or else in all. Those that have ended are included. */
export function placesOf(
    sql: Sql,
    userId: string,
    channelId?: string,
): Promise<Place[]> {
    return channelId
        ? selectOne(sql, { channelId, userId })
        : selectAll(sql, { userId });
}

/** The account is served the records after this seq. */
export function servedAfter({ history, joinedSeq, standing }: Place): number {
    if (standing !== "member") return Infinity;
    return history === "new-posts" ? joinedSeq : 0;
}

function selectPlaces(
    sql: Sql,
    userId: string,
    channelId?: string,
): Compilable<Place> {
    const all = sql
        .selectFrom("members")
        .innerJoin("conversations", "conversations.id", "conversationId")
        .select([
            ...CONVERSATION_COLUMNS,
            "standing",
            "joinedSeq",
            "readSeq",
            "mutedUntil",
            "memberKey",
        ])
        .where("userId", "=", userId)
        .where("kind", "=", "channel");
    return channelId ? all.where("conversationId", "=", channelId) : all;
}
