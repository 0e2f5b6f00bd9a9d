import { toBase64 } from "@ems/crypto";
import {
    charterRoutes,
    demand,
    GROUP_LIMITS,
    groupRoutes,
    rightsOf,
    signAdmission,
} from "@ems/protocol";

import type { Acting } from "../charters/host.ts";
import type { Members } from "../charters/members.ts";
import type { KeyConsent, MemberPage, MemberQuery } from "../charters/types.ts";
import type { Core } from "../core.ts";
import type { Directory } from "../devices/directory.ts";
import type { Admissions } from "./admissions.ts";
import type { CatchUp } from "./feed.ts";
import type { GroupHost } from "./host.ts";
import type { Replicas } from "./replicas.ts";
import type { GroupMembers } from "./types.ts";

import { dismissAdmin, dismissFormerKeys } from "../charters/roles.ts";
import { ClientError } from "../errors.ts";
import { mapInSteps } from "../support/steps.ts";
import { admissionFor } from "./admissions.ts";
import { adminKeyOf, requireMember } from "./replicas.ts";

const MANAGE = { type: "manage" } as const;

interface MemberParts {
    admissions: Admissions;
    cards: Members;
    catchUp: CatchUp;
    directory: Directory;
    host: GroupHost;
    replicas: Replicas;
}

export function createGroupMembers(
    core: Core,
    { admissions, cards, catchUp, directory, host, replicas }: MemberParts,
): GroupMembers {
    const { crypto, http, identity, storage } = core;

    async function keyToAdmit(
        userId: string,
        consent: KeyConsent | undefined,
    ): Promise<string> {
        const { accountKey, former } = await directory.refresh(userId);
        if (former) {
            if (!consent?.acceptNewKey)
                throw new ClientError("safety_number_changed");
            await storage.write((tx) =>
                directory.accept(tx, userId, accountKey),
            );
        }
        return toBase64(accountKey);
    }

    const manage = (
        groupId: string,
        work: (acting: Acting) => Promise<unknown>,
    ): Promise<void> =>
        host.act(groupId, MANAGE, async (acting) => {
            await work(acting);
            await catchUp(groupId);
        });

    const add: GroupMembers["add"] = async (
        conversationId,
        userIds,
        consent,
    ) => {
        demand(
            userIds.length <= GROUP_LIMITS.addedAtOnce,
            `At most ${GROUP_LIMITS.addedAtOnce} people can be added at once`,
            "too_large",
        );
        if (userIds.length === 0) return;
        const people = await Promise.all(
            userIds.map(async (userId) => ({
                accountKey: await keyToAdmit(userId, consent),
                userId,
            })),
        );
        await manage(conversationId, async ({ charter, me }) =>
            http.call(groupRoutes.add, {
                admissions: await mapInSteps(people, (person) =>
                    signAdmission(crypto, me.signing, charter, person),
                ),
                conversationId,
            }),
        );
    };

    async function listAdmitted(
        conversationId: string,
        { after, query }: MemberQuery,
    ): Promise<MemberPage> {
        const { members, next } = await http.call(groupRoutes.members, {
            after,
            conversationId,
            query,
        });
        // Afterwards, so that the charter has every key that admitted one of them.
        await replicas.inTurn(conversationId, () => catchUp(conversationId));
        const replica = requireMember(replicas, conversationId);
        const { charter } = replica;
        const claims = await mapInSteps(members, (row) => ({
            ...row,
            admission: admissionFor(core, conversationId, row.admission, {
                userId: row.profile.id,
            }),
        }));
        const honoured = await admissions.honoured(
            charter,
            claims,
            ({ admission }) => admission,
        );
        return {
            members: honoured.map(({ admission, hasCard, profile, since }) => {
                // Only an admin's member key is of any use, and only those are handed round.
                const memberKey = adminKeyOf(
                    replica,
                    profile.id,
                    admission?.accountKey,
                );
                return {
                    awaited: !hasCard,
                    isOwner: memberKey === charter.owner,
                    memberKey,
                    newKey: false,
                    profile,
                    rights: rightsOf(charter, memberKey),
                    since,
                };
            }),
            next: next ?? undefined,
        };
    }

    return {
        add,
        async approve(groupId, userId, consent) {
            await cards.verify(
                requireMember(replicas, groupId).charter,
                userId,
                "requested",
                consent,
            );
            await add(groupId, [userId]);
        },
        decline: (conversationId, userId, { ban = false } = {}) =>
            manage(conversationId, () =>
                http.call(charterRoutes.dismiss, {
                    ban,
                    conversationId,
                    userId,
                }),
            ),
        async includes(conversationId, userId) {
            const { members } = await http.call(groupRoutes.members, {
                conversationId,
                userId,
            });
            return members.length > 0;
        },
        list: (groupId, query) =>
            query.standing === "member"
                ? listAdmitted(groupId, query)
                : host.act(groupId, MANAGE, ({ charter }) =>
                      cards.list(charter, query),
                  ),
        onChange: (listener) =>
            replicas.onChange(({ after, before, id }) => {
                if (
                    after?.revision !== before?.revision ||
                    after?.charter !== before?.charter
                )
                    listener(id);
            }),
        remove: (conversationId, userId, { ban = false } = {}) =>
            manage(conversationId, async (acting) => {
                demand(
                    userId !== identity.get().userId,
                    "Leave instead",
                    "forbidden",
                );
                const admin = requireMember(replicas, conversationId).admins[
                    userId
                ];
                if (admin)
                    await dismissAdmin(core, host, acting, admin.memberKey);
                await dismissFormerKeys(core, host, acting, userId);
                // Even if the relay says that they have gone: they may have left to keep their admission.
                await host.expel(acting, userId, ban);
            }),
        unban: (conversationId, userId) =>
            manage(conversationId, () =>
                http.call(charterRoutes.unban, { conversationId, userId }),
            ),
    };
}
