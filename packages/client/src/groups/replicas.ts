import type { Card, Charter, Ending, GroupPage } from "@ems/protocol";

import { demand } from "@ems/protocol";

import type { ReplicaStore } from "../charters/replicas.ts";
import type { Core } from "../core.ts";

import { loadReplicaStore } from "../charters/replicas.ts";
import { forgetKeys } from "./records.ts";

/** What a device keeps of a group, apart from its messages, members and keys. */
export interface Replica extends Pick<
    GroupPage,
    "memberCount" | "owns" | "requests" | "revision" | "standing"
> {
    /** By user id: the card of each account that is or was an admin. */
    admins: Record<string, Pick<Card, "accountKey" | "memberKey">>;
    charter: Charter;
    ending: Ending | undefined;
    /** This account's. */
    memberKey: string;
    seq: number;
}

export type Replicas = ReplicaStore<Replica>;

/** Empty if there is none. Starting fresh takes only a sign-in code, so the role must not come with it. */
export function adminKeyOf(
    { admins }: Replica,
    userId: string,
    accountKey: string | undefined,
): string {
    const card = admins[userId];
    return card && card.accountKey === accountKey ? card.memberKey : "";
}

export function isMember(replica: Replica | undefined): replica is Replica {
    return replica?.standing === "member" && !replica.ending;
}

export function loadReplicas(core: Core): Promise<Replicas> {
    return loadReplicaStore(core, "group", forgetKeys);
}

export function requireMember(replicas: Replicas, groupId: string): Replica {
    const replica = replicas.get(groupId);
    demand(replica, "This device does not have that group", "not_found");
    demand(isMember(replica), "You are not in this group", "forbidden");
    return replica;
}
