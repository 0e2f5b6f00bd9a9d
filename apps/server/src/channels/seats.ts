import type { Primitives, RouteInput } from "@ems/protocol";
import type { SelectQueryBuilder } from "kysely";

import {
    CHANNEL_LIMITS,
    channelRoutes,
    demand,
    documentHash,
    requireKeyring,
} from "@ems/protocol";
import { sql as expression } from "kysely";

import type { Access } from "../charters/access.ts";
import type { Edit } from "../charters/editing.ts";
import type { Member } from "../charters/tables.ts";
import type { Tables } from "../database/schema.ts";
import type { Endpoint } from "../http/endpoint.ts";
import type { Services } from "../services.ts";

import { isInside, requireMember, withRight } from "../charters/access.ts";
import { editConversation, recordDeed } from "../charters/editing.ts";
import { findMember, setStanding, updateMember } from "../charters/roster.ts";
import { endpoint } from "../http/endpoint.ts";
import { appendSeatEntry, readSeatLog, seatHeadOf } from "./seat-log.ts";

/** A literal and no parameter, or the partial index on departed members would go unused. */
const MEMBER = expression.lit("member" as const);

type MemberQuery = SelectQueryBuilder<Tables, "members", object>;
type Seating = RouteInput<typeof channelRoutes.seat>;

/** The work of a private channel's managers between re-keys. */
export function seatEndpoints(services: Services): Endpoint[] {
    const { crypto, database } = services;
    return [
        endpoint(
            channelRoutes.seatLog,
            async ({ after, conversationId }, { userId }) => {
                const access = await withRight(
                    database.read,
                    { conversationId, userId },
                    { type: "manage" },
                );
                requireKeyring(access.charter);
                return readSeatLog(access, after);
            },
        ),

        endpoint(
            channelRoutes.chores,
            async ({ conversationId }, { userId }) => {
                const access = await withRight(
                    database.read,
                    { conversationId, userId },
                    { type: "manage" },
                );
                const { seatsPerEntry } = CHANNEL_LIMITS;
                const { staleCount } = await staleMembers(access)
                    .select(({ fn }) => fn.countAll<number>().as("staleCount"))
                    .executeTakeFirstOrThrow();
                const departed = await access.sql
                    .selectFrom("members")
                    .select("userId")
                    .where("conversationId", "=", conversationId)
                    .where("standing", "!=", MEMBER)
                    .where("leaf", ">=", 0)
                    .orderBy("leaf")
                    .limit(seatsPerEntry)
                    .execute();
                return {
                    departed: departed.map((row) => row.userId),
                    stale: await staleMembers(access)
                        .select(["admission", "card"])
                        .limit(seatsPerEntry)
                        .execute(),
                    staleCount,
                    unseated: await unseatedMembers(access)
                        .select(["admission", "card"])
                        .orderBy("revision")
                        .limit(seatsPerEntry)
                        .execute(),
                };
            },
        ),

        endpoint(channelRoutes.seat, (seating, { userId }) =>
            editConversation(
                services,
                { conversationId: seating.conversationId, userId },
                (edit) => seat(edit, crypto, seating),
            ),
        ),
    ];
}

/** Seated under an earlier seed. */
export function staleMembers(access: Access): MemberQuery {
    return membersOf(access).where(
        "seatGeneration",
        "<",
        requireKeyring(access.charter).seed.generation,
    );
}

export function unseatedMembers(access: Access): MemberQuery {
    return membersOf(access).where("seatGeneration", "is", null);
}

function membersOf({ conversation, sql }: Access): MemberQuery {
    return sql
        .selectFrom("members")
        .where("conversationId", "=", conversation.id)
        .where("standing", "=", "member");
}

async function presentHolder(
    edit: Edit,
    { card, userId }: { card: string; userId: string },
): Promise<Member> {
    const member = await findMember(edit, userId);
    demand(
        member && isInside(member.standing) && member.cardHash === card,
        "A card is no longer a member's or a requester's",
        "seats_changed",
    );
    return member;
}

async function seat(
    edit: Edit,
    crypto: Primitives,
    { charterHead, grants, seatEntry }: Seating,
): Promise<void> {
    requireMember(edit, { type: "manage" });
    const seatGeneration = requireKeyring(edit.charter).seed.generation;
    if (
        seatEntry &&
        documentHash(crypto, seatEntry) === (await seatHeadOf(edit)).hash
    )
        return;
    demand(
        charterHead === edit.charter.head,
        "The grants were made for an older charter",
        "charter_changed",
    );

    if (!seatEntry) {
        for (const renewal of grants) {
            const member = await presentHolder(edit, renewal);
            demand(
                member.seatGeneration !== null,
                "A card has no seat to renew",
                "seats_changed",
            );
            await updateMember(edit, member.userId, {
                grant: renewal.grant,
                seatGeneration,
            });
        }
        return;
    }

    const { firstLeaf, seat: seats } = await appendSeatEntry(
        edit,
        crypto,
        seatEntry,
    );
    for (const [index, { card, memberKey, userId }] of seats.entries()) {
        const member = await presentHolder(edit, { card, userId });
        const grant = grants.find(
            (given) => given.card === card && given.userId === userId,
        )?.grant;
        demand(
            grant &&
                member.memberKey === memberKey &&
                member.seatGeneration === null,
            "A card has a seat already, or no grant",
            "seats_changed",
        );
        if (member.standing === "requested") {
            await setStanding(edit, member, "member");
            await recordDeed(edit, "approve", { subjectId: userId });
        }
        await updateMember(edit, userId, {
            grant,
            leaf: firstLeaf + index,
            seatGeneration,
        });
    }
}
