import type { RouteInput } from "@ems/protocol";

import {
    demand,
    doorOf,
    equalBytes,
    fromBase64,
    groupRoutes,
    isVoid,
    openAdmission,
    personIn,
} from "@ems/protocol";
import { compact } from "es-toolkit";

import type { Edit } from "../charters/editing.ts";
import type { Credentials } from "../charters/roster.ts";
import type { Endpoint } from "../http/endpoint.ts";
import type { Services } from "../services.ts";

import {
    isInside,
    requireMember,
    requireOwnSignature,
    requireVisible,
} from "../charters/access.ts";
import { editConversation } from "../charters/editing.ts";
import { appendEntry, newEntryOf } from "../charters/entries.ts";
import {
    credentialsOf,
    isReturningManager,
    requireNotBanned,
    requireRoom,
    spendLink,
} from "../charters/joining.ts";
import { pageOfMembers, profilesOf } from "../charters/oversight.ts";
import {
    dismiss,
    enter,
    findMember,
    memberOrThrow,
    requireOwnKey,
    updateMember,
} from "../charters/roster.ts";
import { findDeviceList } from "../devices/lists.ts";
import { endpoint } from "../http/endpoint.ts";
import { RATES } from "../limits/rates.ts";
import { hasBlocked } from "../profiles/blocks.ts";
import { lockUser, noSuchPerson } from "../profiles/users.ts";
import { asGroupMember } from "./access.ts";
import { requirePlace } from "./capacity.ts";
import { logJoin, ownAdmission } from "./joins.ts";

export function membershipEndpoints(services: Services): Endpoint[] {
    const { crypto, database, limiter } = services;
    return [
        endpoint(
            groupRoutes.add,
            async ({ admissions, conversationId }, { userId }) => {
                await limiter.take(
                    RATES.groupAdditions,
                    userId,
                    admissions.length,
                );
                await editConversation(
                    services,
                    { conversationId, userId },
                    async (edit) => {
                        requireMember(edit, { type: "manage" });
                        doorOf(edit.charter);
                        for (const admission of admissions)
                            await add(edit, services, admission);
                    },
                );
            },
        ),

        endpoint(groupRoutes.join, async (request, { userId }) => {
            await limiter.take(RATES.joins, userId);
            const standing = await editConversation(
                services,
                { conversationId: request.conversationId, userId },
                (edit) => join(edit, services, request),
                (sql) => lockUser(sql, userId),
            );
            return { standing };
        }),

        endpoint(groupRoutes.members, async (request, { userId }) => {
            const access = await asGroupMember(
                database.read,
                request.conversationId,
                userId,
            );
            const { next, rows } = request.userId
                ? {
                      next: null,
                      rows: compact([await findMember(access, request.userId)]),
                  }
                : await pageOfMembers(services, userId, {
                      ...request,
                      standing: "member",
                  });
            const profiles = await profilesOf(
                database.read,
                rows.map((row) => row.userId),
            );
            const members = rows.flatMap(
                ({ admission, card, since, standing, userId }) => {
                    const profile = profiles.get(userId);
                    return profile && admission && standing === "member"
                        ? [
                              {
                                  admission,
                                  hasCard: card.length > 0,
                                  profile,
                                  since,
                              },
                          ]
                        : [];
                },
            );
            return { members, next };
        }),

        endpoint(
            groupRoutes.remove,
            async (
                { ban, conversationId, entry, userId: subjectId },
                { userId },
            ) => {
                await limiter.take(RATES.charterEntries, userId);
                await editConversation(
                    services,
                    { conversationId, userId },
                    async (edit) => {
                        const change = newEntryOf(edit, crypto, entry)?.change;
                        if (!change) return;
                        demand(
                            change.type === "expel",
                            "The entry is not a removal",
                        );
                        await appendEntry(edit, crypto, entry);
                        const member = await memberOrThrow(edit, subjectId);
                        demand(
                            personIn(crypto, conversationId, subjectId) ===
                                change.person,
                            "The entry removes someone else",
                        );
                        await dismiss(edit, member, ban);
                    },
                );
            },
        ),
    ];
}

/** Until one of their devices hands in a card, the admission's hash stands in for a member key. */
async function add(
    edit: Edit,
    services: Services,
    bytes: Uint8Array,
): Promise<void> {
    const { hash, signer, userId, ...named } = openAdmission(
        services.crypto,
        edit.charter.id,
        bytes,
    );
    requireOwnSignature(edit, signer);
    const accountKey = fromBase64(named.accountKey);
    const list = await findDeviceList(edit.sql, userId);
    if (!list) throw noSuchPerson();
    demand(
        equalBytes(list.accountKey, accountKey),
        "The person has a new account key",
        "devices_changed",
    );
    const earlier = await findMember(edit, userId);
    const kept =
        isInside(earlier?.standing) &&
        equalBytes(earlier.accountKey, accountKey)
            ? earlier
            : undefined;
    if (kept?.standing === "member") return;
    // As with messages, whoever is blocked is told nothing.
    if (!kept && (await hasBlocked(edit.sql, userId, edit.userId))) return;
    const theirs = { ...edit, userId };
    if (!isInside(earlier?.standing)) await requireRoom(theirs);
    await takePlace(theirs, services, {
        accountKey,
        admission: bytes,
        card: kept?.card ?? new Uint8Array(),
        cardHash: kept?.cardHash ?? hash,
        grant: null,
        memberKey: kept?.memberKey ?? hash,
    });
}

async function handInCard(
    edit: Edit,
    { card, cardHash, memberKey }: Credentials,
): Promise<void> {
    await requireOwnKey(edit, memberKey);
    await updateMember(edit, edit.userId, { card, cardHash, memberKey });
}

async function join(
    edit: Edit,
    services: Services,
    request: RouteInput<typeof groupRoutes.join>,
): Promise<"member" | "requested"> {
    const { charter, userId } = edit;
    const credentials = await credentialsOf(edit, services.crypto, request);
    doorOf(charter);
    requireNotBanned(edit);
    const earlier = await findMember(edit, userId);
    if (!isInside(earlier?.standing)) await requireRoom(edit);
    else if (equalBytes(earlier.accountKey, credentials.accountKey)) {
        if (earlier.card.length === 0) await handInCard(edit, credentials);
        return earlier.standing;
    }

    const { admission } = request;
    // With no admission, someone inside has started fresh, and a manager must vouch for the new key.
    if (!admission) requireVisible(edit);
    else {
        const { signer } = ownAdmission(
            edit,
            services.crypto,
            credentials.accountKey,
            admission,
        );
        const isLetIn =
            charter.visibility === "public" ||
            (signer === credentials.memberKey && isInside(edit.standing)
                ? await isReturningManager(edit, signer)
                : !(await spendLink(edit, signer)).approval);
        if (isLetIn) {
            await takePlace(edit, services, { ...credentials, admission });
            return "member";
        }
    }
    demand(charter.visibility === "private", "Joining needs an admission");
    await enter(edit, credentials, "requested");
    return "requested";
}

async function takePlace(
    edit: Edit,
    services: Services,
    credentials: Credentials & { admission: Uint8Array },
): Promise<void> {
    if ((await findMember(edit, edit.userId))?.standing !== "member")
        await requirePlace(services, edit);
    demand(
        !isVoid(
            edit.charter,
            openAdmission(
                services.crypto,
                edit.charter.id,
                credentials.admission,
            ),
        ),
        "The admission is from before a removal",
        "charter_changed",
    );
    await logJoin(edit, services.crypto, credentials.admission);
    await enter(edit, credentials, "member");
}
