import type { Card, Right } from "@ems/protocol";

import {
    charterRoutes,
    demand,
    EMPTY_CHAIN,
    profileRoutes,
    requirePermission,
    RIGHTS,
    rightsOf,
} from "@ems/protocol";
import { sortBy } from "es-toolkit";

import type { Core } from "../core.ts";
import type { Acting, CharterHost } from "./host.ts";
import type { Members } from "./members.ts";
import type { Roles } from "./types.ts";

import { ClientError } from "../errors.ts";
import { readLog } from "./log.ts";
import { summarize } from "./members.ts";

export async function changeRole(
    { http }: Core,
    host: CharterHost,
    acting: Acting,
    { memberKey: member, sealingKey }: Pick<Card, "memberKey" | "sealingKey">,
    wanted: readonly Right[],
): Promise<void> {
    const { charter, me } = acting;
    const rights = RIGHTS.filter((right) => wanted.includes(right));
    requirePermission(charter, me.memberKey, {
        rights,
        target: member,
        type: "setRole",
    });
    if (rights.join() === rightsOf(charter, member).join()) return;
    const { admins } = await http.call(charterRoutes.admins, {
        conversationId: charter.id,
    });
    const lastRecord =
        admins.find(({ memberKey }) => memberKey === member)?.lastRecord ??
        EMPTY_CHAIN;
    // Naming an earlier record would void the ones after it, on every device.
    if (lastRecord.length < acting.chainLength(member)) {
        throw new ClientError("untrusted_reply");
    }
    const change = { member, rights, sealingKey };
    const keys = await host.keysForRole(acting, change);
    await acting.append({ ...change, ...keys, lastRecord, type: "role" });
}

export function createRoles(
    core: Core,
    host: CharterHost,
    members: Members,
): Roles {
    const { http } = core;

    return {
        acceptOwnership: (id) =>
            host.act(id, undefined, async (acting) => {
                if (acting.charter.owner === acting.me.memberKey) return;
                await acting.append({ type: "accept" });
            }),
        admins: (conversationId) =>
            host.act(
                conversationId,
                { type: "readLog" },
                async ({ charter, me }) => {
                    const { admins } = await http.call(charterRoutes.admins, {
                        conversationId,
                    });
                    const summaries = Object.entries(charter.admins).map(
                        ([memberKey, { rights }]) => ({
                            isHeir: memberKey === charter.heir,
                            isOwner: memberKey === charter.owner,
                            isYou: memberKey === me.memberKey,
                            memberKey,
                            profile:
                                admins.find(
                                    (admin) => admin.memberKey === memberKey,
                                )?.profile ?? null,
                            rights,
                        }),
                    );
                    return sortBy(summaries, [
                        ({ isOwner }) => Number(!isOwner),
                        ({ profile }) => profile?.handle,
                    ]);
                },
            ),
        appoint: (id, userId, rights, consent) =>
            host.act(id, { type: "findMember" }, async (acting) => {
                const card = await members.verify(
                    acting.charter,
                    userId,
                    "member",
                    consent,
                );
                await changeRole(core, host, acting, card, rights);
            }),
        findMember: (id, handle) =>
            host.act(id, { type: "findMember" }, async ({ charter }) => {
                const profile = await http.call(profileRoutes.findByHandle, {
                    handle,
                });
                const found = await members.find(charter, profile.id);
                demand(
                    found?.row.standing === "member",
                    "That person is not a member",
                    "not_found",
                );
                return summarize(charter, found.card, found.row);
            }),
        log: (id, from) =>
            host.act(id, { type: "readLog" }, ({ charter }) =>
                readLog(core, charter, from),
            ),
        offerOwnership: (id, userId, consent) =>
            host.act(id, { type: "findMember" }, async (acting) => {
                const { charter, me } = acting;
                const card = await members.verify(
                    charter,
                    userId,
                    "member",
                    consent,
                );
                const heir = card.memberKey;
                requirePermission(charter, me.memberKey, {
                    target: heir,
                    type: "offerOwnership",
                });
                await changeRole(core, host, acting, card, RIGHTS);
                await acting.append({ heir, type: "offer" });
            }),
        setRights: (id, { memberKey, profile }, rights, consent) =>
            host.act(
                id,
                { rights, target: memberKey, type: "setRole" },
                async (acting) => {
                    const admin = acting.charter.admins[memberKey];
                    if (!admin && rights.length === 0) return;
                    demand(
                        admin,
                        "That person is no longer an admin",
                        "not_found",
                    );
                    // Whose key this is came from the relay, which must not steer a promotion.
                    if (rights.some((right) => !admin.rights.includes(right))) {
                        demand(profile, "That account is deleted", "not_found");
                        const card = await members.verify(
                            acting.charter,
                            profile.id,
                            "member",
                            consent,
                        );
                        if (card.memberKey !== memberKey)
                            throw new ClientError("safety_number_changed");
                    }
                    await changeRole(
                        core,
                        host,
                        acting,
                        { ...admin, memberKey },
                        rights,
                    );
                },
            ),
        withdrawOffer: (id) =>
            host.act(id, undefined, async (acting) => {
                if (acting.charter.heir === null) return;
                await acting.append({ heir: null, type: "offer" });
            }),
    };
}

/** Does nothing if the key is not an admin's. On your own key, it resigns. */
export async function dismissAdmin(
    core: Core,
    host: CharterHost,
    acting: Acting,
    memberKey: string,
): Promise<void> {
    const admin = acting.charter.admins[memberKey];
    if (admin)
        await changeRole(core, host, acting, { ...admin, memberKey }, []);
}

/** Dismisses the keys that this account was an admin with before "Start fresh". */
export async function dismissFormerKeys(
    core: Core,
    host: CharterHost,
    acting: Acting,
    userId: string,
): Promise<void> {
    const { admins } = await core.http.call(charterRoutes.admins, {
        conversationId: acting.charter.id,
    });
    for (const { memberKey, profile } of admins) {
        if (profile?.id === userId && memberKey !== acting.me.memberKey)
            await dismissAdmin(core, host, acting, memberKey);
    }
}
