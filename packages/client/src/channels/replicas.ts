import type { Charter, Ending, Membership } from "@ems/protocol";

import { may } from "@ems/protocol";

import type { ReplicaStore } from "../charters/replicas.ts";
import type { Core } from "../core.ts";

import { loadReplicaStore } from "../charters/replicas.ts";
import { seatEntriesOf } from "./roster.ts";

/** What a device keeps of a channel, apart from its posts. */
export interface Replica {
    /** The account key that `membership.memberKey` was found to come from. */
    accountKey: string | undefined;
    /** How many records of each admin have been seen, so that none can be replayed. */
    chains: Record<string, number>;
    charter: Charter;
    ending: Ending | undefined;
    /** A private channel's newest key that the device has needed. It opens the earlier ones. */
    epoch: undefined | { key: Uint8Array; number: number };
    membership: Membership;
    pins: { postId: string; seq: number }[];
    seq: number;
}

export type Replicas = ReplicaStore<Replica>;

export function isMember(replica: Replica | undefined): replica is Replica {
    return replica?.membership.standing === "member" && !replica.ending;
}

export function loadReplicas(core: Core): Promise<Replicas> {
    return loadReplicaStore(core, "channel", (tx, channelId) =>
        seatEntriesOf(channelId).clear(tx),
    );
}

export function manages({ charter, membership }: Replica): boolean {
    return may(charter, membership.memberKey, { type: "manage" });
}
