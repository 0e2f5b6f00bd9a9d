import { demand } from "@ems/protocol";

import type { Transport } from "../chats/transport.ts";
import type { Core } from "../core.ts";
import type { Directory } from "../devices/directory.ts";
import type { Pairwise } from "../sessions/pairwise.ts";
import type { VerifiedMember } from "./roster.ts";
import type { Groups } from "./types.ts";

import { changeProfile } from "../charters/acting.ts";
import { createInvites } from "../charters/invites.ts";
import { createMembers } from "../charters/members.ts";
import { createRoles, dismissAdmin } from "../charters/roles.ts";
import { isTransient } from "../errors.ts";
import { createAdmissions } from "./admissions.ts";
import { createAuthors } from "./authors.ts";
import { createGroupCourier } from "./courier.ts";
import { revokeExpiredLinks } from "./expiry.ts";
import { createCatchUp, followRelay } from "./feed.ts";
import { createHandOut } from "./handout.ts";
import { createHost } from "./host.ts";
import { createIntake } from "./intake.ts";
import { foundGroup, joinGroup } from "./joining.ts";
import { createGroupMembers } from "./members.ts";
import { repairLostKeys } from "./repair.ts";
import { loadReplicas, requireMember } from "./replicas.ts";
import { createRosters } from "./roster.ts";
import { createGroupTransport } from "./transport.ts";
import { createViews } from "./views.ts";

/** `groups` is for the screens, and the rest for other features. */
export interface GroupParts {
    groups: Groups;
    transport: Transport;
    /** As of the last thing heard from the relay, with you among them. */
    verifiedMembers: (groupId: string) => Promise<VerifiedMember[]>;
}

export async function loadGroups(
    core: Core,
    directory: Directory,
    pairwise: Pairwise,
): Promise<GroupParts> {
    const replicas = await loadReplicas(core);
    const views = createViews(core, replicas);
    const admissions = createAdmissions(core);
    const rosters = createRosters(core, directory, admissions);
    const handOut = createHandOut(core, rosters, views.showHandout);
    const { inlet, transport } = createGroupTransport(
        core,
        directory,
        pairwise,
        replicas,
        createGroupCourier(core, replicas, handOut, refresh),
    );
    const catchUp = createCatchUp(
        core,
        replicas,
        createIntake(core, {
            admissions,
            directory,
            inlet,
            pairwise,
            replicas,
        }),
    );
    const host = createHost(core, replicas, admissions, catchUp);
    const cards = createMembers(core, directory);

    followRelay(core, replicas, refresh);
    repairLostKeys(core, pairwise, replicas, inlet);
    revokeExpiredLinks(core, replicas, host);
    replicas.onChange(({ after, id }) => {
        if (!after) rosters.forget(id);
    });

    function refresh(groupId: string): Promise<void> {
        return replicas.inTurn(groupId, () => catchUp(groupId));
    }

    /** The relay has said yes. If the socket is down, the next one brings the group here. */
    const enter = (groupId: string): Promise<void> =>
        refresh(groupId).catch((error: unknown) => {
            if (!isTransient(error)) throw error;
        });

    const groups: Groups = {
        authors: createAuthors(core, directory),
        async create(group) {
            const groupId = await foundGroup(core, group);
            await enter(groupId);
            return groupId;
        },
        delete: (conversationId) => replicas.end(conversationId, "deleted"),
        invites: createInvites(core, host),
        async join(idOrLink) {
            const joined = await joinGroup(core, idOrLink);
            await enter(joined.id);
            return joined;
        },
        async leave(conversationId) {
            const group = views.state.getState().byId.get(conversationId);
            demand(
                group?.can({ type: "leave" }) ?? true,
                "Transfer the ownership or delete the group",
                "owner_cannot_leave",
            );
            if (group?.role === "admin")
                await host.act(conversationId, undefined, (acting) =>
                    dismissAdmin(core, host, acting, group.memberKey),
                );
            await replicas.end(conversationId, "left");
        },
        members: createGroupMembers(core, {
            admissions,
            cards,
            catchUp,
            directory,
            host,
            replicas,
        }),

        profileOf: async (userId) => (await directory.get(userId)).profile,
        refresh,
        roles: createRoles(core, host, cards),
        setProfile: (groupId, change) => changeProfile(host, groupId, change),
        state: views.state,
    };
    return {
        groups,
        transport,
        verifiedMembers: async (groupId) =>
            (await rosters.read(requireMember(replicas, groupId))).members,
    };
}
