import type { Action } from "@ems/protocol";

import { may, rightsOf } from "@ems/protocol";
import { isEqual, omit } from "es-toolkit";
import { createStore } from "zustand/vanilla";

import type { Core } from "../core.ts";
import type { Replica, Replicas } from "./replicas.ts";
import type { Group, Groups } from "./types.ts";

import { linkTo } from "../charters/entrance.ts";
import { isMember } from "./replicas.ts";
import { MODERATE } from "./transport.ts";

interface Views {
    showHandout: (groupId: string, handout: Group["handout"]) => void;
    state: Groups["state"];
}

/** What the screens read of each replica. */
export function createViews(core: Core, replicas: Replicas): Views {
    const state = createStore(() => ({
        byId: new Map(
            replicas
                .all()
                .map((replica) => [
                    replica.charter.id,
                    describe(core, replica, undefined),
                ]),
        ),
    }));

    function update(groupId: string, handout: Group["handout"]): void {
        if (core.lifetime.isOver()) return;
        const replica = replicas.get(groupId);
        const byId = new Map(state.getState().byId);
        if (replica) byId.set(groupId, describe(core, replica, handout));
        else byId.delete(groupId);
        state.setState({ byId });
    }

    const handoutIn = (groupId: string): Group["handout"] =>
        state.getState().byId.get(groupId)?.handout;

    replicas.onChange(({ after, before, id }) => {
        // A new message moves the cursor, and changes nothing that is drawn from here.
        if (
            !after ||
            !before ||
            !isEqual(omit(after, ["seq"]), omit(before, ["seq"]))
        )
            update(id, handoutIn(id));
    });
    core.lifetime.onEnd(() => {
        state.setState({ byId: new Map() });
    });

    return {
        showHandout(groupId, handout) {
            if (handout !== handoutIn(groupId) && !core.lifetime.isOver())
                update(groupId, handout);
        },
        state,
    };
}

function describe(
    core: Core,
    replica: Replica,
    handout: Group["handout"],
): Group {
    const {
        charter,
        ending,
        memberCount,
        memberKey,
        owns,
        requests,
        standing,
    } = replica;
    const { heir, id, owner, profile, visibility } = charter;
    const isIn = isMember(replica);
    const rights = isIn ? rightsOf(charter, memberKey) : [];

    function can(action: Action): boolean {
        // By account, so that an owner who has lost their key can still delete the group.
        if (action.type === "deleteConversation") return owns && !ending;
        if (action.type === "leave") return !owns || !!ending;
        return isIn && may(charter, memberKey, action);
    }

    const offered =
        heir === memberKey ? "offered-to-you" : "offered-to-another";
    const helps = rights.length > 0 ? "admin" : "member";
    return {
        can,
        handout,
        id,
        memberCount,
        memberKey,
        moderates: can(MODERATE),
        ownership: heir && rights.length > 0 ? offered : undefined,
        profile,
        requests,
        rights,
        role: isIn && memberKey === owner ? "owner" : helps,
        shareUrl: visibility === "public" ? linkTo(core, id) : undefined,
        standing: ending ?? standing,
        visibility,
    };
}
