import type { Action } from "@ems/protocol";

import { may, rightsOf } from "@ems/protocol";
import { isEqual } from "es-toolkit";
import { createStore } from "zustand/vanilla";

import type { Core } from "../core.ts";
import type { Replica, Replicas } from "./replicas.ts";
import type { Channel, Channels } from "./types.ts";

import { linkTo } from "../charters/entrance.ts";
import { isMember } from "./replicas.ts";

export interface Views {
    showProgress: (channelId: string, progress: Channel["rekeying"]) => void;
    state: Channels["state"];
}

/** What the screens read of each replica. */
export function createViews(core: Core, replicas: Replicas): Views {
    const progress = new Map<string, Channel["rekeying"]>();
    const viewOf = (replica: Replica): Channel =>
        describe(core, replica, progress.get(replica.charter.id));
    const state = createStore(() => ({
        byId: new Map(
            replicas
                .all()
                .map((replica) => [replica.charter.id, viewOf(replica)]),
        ),
    }));

    function update(channelId: string): void {
        if (core.lifetime.isOver()) return;
        const replica = replicas.get(channelId);
        if (!replica?.charter.keyring?.reseeding) progress.delete(channelId);
        const byId = new Map(state.getState().byId);
        if (replica) byId.set(channelId, viewOf(replica));
        else byId.delete(channelId);
        state.setState({ byId });
    }

    replicas.onChange(({ after, before, id: channelId }) => {
        if (!after || !before || !looksSame(after, before)) update(channelId);
    });
    core.lifetime.onEnd(() => {
        state.setState({ byId: new Map() });
    });

    return {
        showProgress(channelId, latest) {
            progress.set(channelId, latest);
            update(channelId);
        },
        state,
    };
}

function describe(
    core: Core,
    replica: Replica,
    progress: Channel["rekeying"],
): Channel {
    const { accountKey, charter, ending, membership, pins } = replica;
    const { history, id, profile, settings, visibility } = charter;
    const { memberCount, memberKey, owns, standing } = membership;
    const isIn = isMember(replica) && accountKey !== undefined;
    const rights = isIn ? rightsOf(charter, memberKey) : [];
    const isOwner = isIn && memberKey === charter.owner;

    function can(action: Action): boolean {
        // An owner who has lost their key can still delete the channel, and cannot just leave it.
        if (owns && !ending && rights.length === 0) {
            if (action.type === "deleteConversation") return true;
            if (action.type === "leave") return false;
        }
        return isIn ? may(charter, memberKey, action) : action.type === "leave";
    }

    const offered =
        charter.heir === memberKey ? "offered-to-you" : "offered-to-another";
    const helps = rights.length > 0 ? "admin" : "subscriber";
    return {
        adminCount: Object.keys(charter.admins).length,
        can,
        hasLinks: Object.values(charter.links).some(
            ({ expiresAt }) => (expiresAt ?? Infinity) > core.clock.now(),
        ),
        history,
        id,
        memberCount,
        memberKey,
        ownership: charter.heir && rights.length > 0 ? offered : undefined,
        pinnedIds: pins.map(({ postId }) => postId),
        profile,
        rekeying:
            isIn && charter.keyring?.reseeding
                ? (progress ?? { done: 0, total: 0 })
                : undefined,
        requests: rights.includes("manage") ? membership.requests : 0,
        rights,
        role: isOwner ? "owner" : helps,
        settings,
        shareUrl: visibility === "public" ? linkTo(core, id) : undefined,
        standing: ending ?? standing,
        visibility,
    };
}

/** A new post moves the cursor, and changes nothing that is drawn from here. */
function looksSame(a: Replica, b: Replica): boolean {
    return (
        a.charter === b.charter &&
        a.membership === b.membership &&
        a.accountKey === b.accountKey &&
        a.ending === b.ending &&
        isEqual(a.pins, b.pins)
    );
}
