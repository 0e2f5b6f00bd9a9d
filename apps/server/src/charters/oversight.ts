import type { MemberRow, Profile, RouteInput } from "@ems/protocol";

import {
    CHARTER_LIMITS,
    charterRoutes,
    countSchema,
    may,
    parseInput,
} from "@ems/protocol";
import { sql as raw } from "kysely";

import type { Sql } from "../database/database.ts";
import type { Endpoint } from "../http/endpoint.ts";
import type { Services } from "../services.ts";
import type { Member } from "./tables.ts";

import { matchesQuery } from "../database/search.ts";
import { firstMatches } from "../database/stretches.ts";
import { endpoint } from "../http/endpoint.ts";
import { RATES } from "../limits/rates.ts";
import { selectProfiles } from "../profiles/users.ts";
import { isInside, withRight } from "./access.ts";
import { toPage } from "./paging.ts";
import { memberOrThrow, noSuchMember } from "./roster.ts";

/** What admins can look up. */
export function oversightEndpoints(services: Services): Endpoint[] {
    const { read } = services.database;
    return [
        endpoint(charterRoutes.members, async (request, { userId }) => {
            const { conversationId } = request;
            await withRight(
                read,
                { conversationId, userId },
                { type: "manage" },
            );
            const { next, rows } = await pageOfMembers(
                services,
                userId,
                request,
            );
            return { members: await withProfiles(read, rows), next };
        }),

        endpoint(
            charterRoutes.member,
            async ({ conversationId, userId: subjectId }, { userId }) => {
                const access = await withRight(
                    read,
                    { conversationId, userId },
                    { type: "findMember" },
                );
                const [member] = await withProfiles(read, [
                    await memberOrThrow(access, subjectId),
                ]);
                if (!member) throw noSuchMember();
                return member;
            },
        ),

        endpoint(
            charterRoutes.admins,
            async ({ conversationId }, { userId }) => {
                await withRight(
                    read,
                    { conversationId, userId },
                    { type: "readLog" },
                );
                const rows = await read
                    .selectFrom("admins")
                    .selectAll()
                    .where("conversationId", "=", conversationId)
                    .execute();
                const profiles = await profilesOf(
                    read,
                    rows.map((row) => row.userId),
                );
                return {
                    admins: rows.map((row) => ({
                        lastRecord: {
                            hash: row.recordHash,
                            length: row.recordCount,
                        },
                        memberKey: row.memberKey,
                        profile: profiles.get(row.userId) ?? null,
                    })),
                };
            },
        ),

        endpoint(
            charterRoutes.deeds,
            async (
                { before = Number.MAX_SAFE_INTEGER, conversationId },
                { userId },
            ) => {
                const { actor, charter } = await withRight(
                    read,
                    { conversationId, userId },
                    { type: "readLog" },
                );
                const { more, rows } = toPage(
                    await read
                        .selectFrom("deeds")
                        .selectAll()
                        .where("conversationId", "=", conversationId)
                        .where("id", "<", before)
                        .orderBy("id", "desc")
                        .limit(CHARTER_LIMITS.page + 1)
                        .execute(),
                );
                const named = may(charter, actor, { type: "manage" })
                    ? rows
                    : [];
                const profiles = await profilesOf(
                    read,
                    named.map((row) => row.subjectId),
                );
                return {
                    deeds: rows.map((row) => ({
                        ...row,
                        subject: profiles.get(row.subjectId) ?? null,
                    })),
                    more,
                };
            },
        ),

        endpoint(
            charterRoutes.links,
            async ({ conversationId }, { userId }) => {
                await withRight(
                    read,
                    { conversationId, userId },
                    { type: "manage" },
                );
                const links = read
                    .selectFrom("links")
                    .selectAll()
                    .where("conversationId", "=", conversationId);
                const active = await links
                    .where("revokedAt", "is", null)
                    .orderBy("createdAt", "desc")
                    .execute();
                const revoked = await links
                    .where("revokedAt", "is not", null)
                    .orderBy("revokedAt", "desc")
                    .limit(CHARTER_LIMITS.page)
                    .execute();
                return { links: [...active, ...revoked] };
            },
        ),
    ];
}

export async function pageOfMembers(
    { database: { read }, limiter }: Services,
    userId: string,
    {
        after = "0",
        conversationId,
        query,
        standing,
    }: RouteInput<typeof charterRoutes.members>,
): Promise<{ next: null | string; rows: Member[] }> {
    if (query) await limiter.take(RATES.searches, userId);
    const { more, rows } = toPage(
        await firstMatches(
            read
                .selectFrom("members")
                .selectAll()
                .where("conversationId", "=", conversationId)
                .where("standing", "=", standing),
            { after: [parseInput(countSchema, after)], columns: ["revision"] },
            query ? matchesQuery(raw.ref("searchText"), query) : raw.lit(true),
            CHARTER_LIMITS.page + 1,
        ),
    );
    return { next: more ? String(rows.at(-1)?.revision) : null, rows };
}

export async function profilesOf(
    sql: Sql,
    userIds: (null | string)[],
): Promise<Map<null | string, Profile>> {
    const ids = userIds.filter((id) => id !== null);
    const profiles =
        ids.length > 0
            ? await selectProfiles(sql).where("id", "in", ids).execute()
            : [];
    return new Map(profiles.map((profile) => [profile.id, profile]));
}

/** Leaves out those who have gone without a ban, and those added to a group who have no card yet. */
async function withProfiles(sql: Sql, members: Member[]): Promise<MemberRow[]> {
    const profiles = await profilesOf(
        sql,
        members.map(({ userId }) => userId),
    );
    return members.flatMap(({ admission, card, since, standing, userId }) => {
        const profile = profiles.get(userId);
        const isListed =
            profile &&
            card.length > 0 &&
            (isInside(standing) || standing === "banned");
        return isListed ? [{ admission, card, profile, since, standing }] : [];
    });
}
